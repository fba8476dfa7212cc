/** Opens a PDF: its index, repaired if need be, then its encryption, then its pages. */
import { type PDFDict, PDFRef } from "@cantoo/pdf-lib";
import { checkSourceSize } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { Ports, ReadableFile } from "@/types/ports";
import { latin1, withReadCache } from "./bytes";
import { type IndexSource, readIndex } from "./crossReference";
import type { PdfDocument } from "./document";
import type { FileIndex } from "./fileIndex";
import { walk } from "./graph";
import { OBJECT_HEADER } from "./indirectObject";
import { ObjectReader } from "./objectReader";
import { ObjectSet } from "./objectSet";
import { ObjectStore } from "./objectStore";
import { asDict, dictAt, isString, itemsAt, key, nameAt, numberAt } from "./objects";
import type { Pacer } from "./pacer";
import { readPages } from "./pageTree";
import { rebuildIndex } from "./repair";
import { openSecurity, type Security } from "./security/handler";
import { paced, type Task } from "./task";

const HEADER_SEARCH_BYTES = 16_384;
/** The header, or else the first object: viewers draw a file that has lost its first line. */
const FIRST_SIGN = new RegExp(`%PDF-(\\d\\.\\d)?|${OBJECT_HEADER.source}`);
/** What a wrong index can cause, and a rebuilt one may cure. */
const STRUCTURE_ERRORS = ["NotAPdf", "NoPages", "PageMissing"];

export interface Opening {
  password: string | undefined;
  randomBytes: Ports["randomBytes"];
  pacer: Pacer;
}

interface Source extends IndexSource {
  hasHeader: boolean;
  version: string;
  wasRepaired: boolean;
}

export async function readDocument(file: ReadableFile, opening: Opening): Promise<PdfDocument> {
  checkSourceSize(file.size);
  const source = recognize(file);
  const index = await paced(readIndex(source), opening.pacer);
  if (index) {
    try {
      return await assemble(source, index, opening);
    } catch (error) {
      if (!isStructureError(error)) {
        throw error;
      }
    }
  }
  return readRebuilt(source, opening).catch((error: unknown) => {
    // With neither a header nor an end, it is more likely a text that quotes some PDF syntax.
    const isOther = !source.hasHeader && PrepError.from(error).name === "Incomplete";
    throw isOther ? new PrepError("NotAPdf") : error;
  });
}

/** Reads through the file's own index alone. Undefined unless that is right in every byte. */
export async function readExactly(
  file: ReadableFile,
  opening: Opening,
): Promise<PdfDocument | undefined> {
  const source = recognize(file);
  const index = await paced(readIndex(source), opening.pacer);
  const pdf = index && (await assemble(source, index, opening));
  return index?.isExact ? pdf : undefined;
}

function recognize(file: ReadableFile): Source {
  if (file.size === 0) {
    throw new PrepError("EmptyFile");
  }
  const sign = FIRST_SIGN.exec(latin1(file.read(0, HEADER_SEARCH_BYTES)));
  if (!sign) {
    throw new PrepError("NotAPdf");
  }
  const hasHeader = sign[0].startsWith("%");
  const source: Source = {
    file: withReadCache(file),
    hasHeader,
    headerOffset: hasHeader ? sign.index : 0,
    version: sign[1] ?? "1.7",
    wasRepaired: sign.index > 0 || !sign[1],
    onRepair() {
      source.wasRepaired = true;
    },
  };
  return source;
}

async function readRebuilt(source: Source, opening: Opening): Promise<PdfDocument> {
  source.onRepair();
  const { index, endIsMissing } = await paced(rebuildIndex(source), opening.pacer);
  try {
    const pdf = await assemble(source, index, opening);
    if (endIsMissing) {
      await checkNothingIsLost(pdf);
    }
    return pdf;
  } catch (error) {
    throw endIsMissing && isStructureError(error) ? new PrepError("Incomplete") : error;
  }
}

function isStructureError(error: unknown): boolean {
  return error instanceof PrepError && STRUCTURE_ERRORS.includes(error.name);
}

async function assemble(source: Source, index: FileIndex, opening: Opening): Promise<PdfDocument> {
  const { file, version, onRepair } = source;
  const { pacer } = opening;
  const reader = new ObjectReader(source, index);
  await paced(reader.measure(), pacer);
  const store = new ObjectStore(reader, index);
  const { context } = store;
  const mainTrailers = index.trailers.filter((section) => section.has(key("Root")));
  const trailer = context.obj({});
  for (const name of ["Root", "Info", "ID", "Encrypt"]) {
    // Properties that the last revision dropped must not come back from an earlier one.
    const sections = name === "Info" ? mainTrailers.slice(0, 1) : index.trailers;
    const value = sections.find((section) => section.has(key(name)))?.get(key(name));
    if (value) {
      const isRef = value instanceof PDFRef;
      trailer.set(
        key(name),
        isRef ? store.refTo(value.objectNumber, value.generationNumber) : value,
      );
    }
  }
  const security = await unlock(trailer, opening, onRepair);
  await paced(store.open(security), pacer);
  // New objects are numbered far above, where no dangling reference will find them.
  context.largestObjectNumber = index.largestNumber + 1e9;

  if (!dictAt(dictAt(trailer, "Root"), "Pages")) {
    onRepair();
    trailer.set(key("Root"), await paced(findCatalog(store, index), pacer));
  }
  const catalog = dictAt(trailer, "Root") ?? context.obj({});
  const pages = await readPages(catalog, pacer, { wasRebuilt: index.wasRebuilt, onRepair });
  // A form's templates are pages outside the tree by design.
  await walk(
    { context, pacer, discarded: new ObjectSet(context) },
    [dictAt(catalog, "Names")?.get(key("Templates"))],
    {},
  );
  store.hasAllPages = true;
  const isLinearized = latin1(file.read(0, 1024)).includes("/Linearized");
  return {
    context,
    pacer,
    trailer,
    catalog,
    version,
    security,
    discarded: new ObjectSet(context),
    pages,
    isClassic: false,
    isArchival: false,
    sizeBytes: file.size,
    hasEarlierRevisions:
      mainTrailers.length > (isLinearized || numberAt(index.trailers[0], "XRefStm") ? 2 : 1),
    get wasRepaired() {
      return source.wasRepaired;
    },
    replace: (object, successor) => void store.successors.set(object, successor),
    restore: (object) => void store.successors.delete(object),
    isLost: (value) => store.isLost(value),
    isDestroyed: (value) =>
      value instanceof PDFRef &&
      store.isLost(value) &&
      (index.wasRebuilt || index.has(value.objectNumber)),
  };
}

async function unlock(
  trailer: PDFDict,
  opening: Opening,
  onRepair: () => void,
): Promise<Security | undefined> {
  if (!trailer.has(key("Encrypt"))) {
    return undefined;
  }
  const encrypt = dictAt(trailer, "Encrypt");
  if (!encrypt) {
    throw new PrepError("NotAPdf");
  }
  const [id] = itemsAt(trailer, "ID");
  // Its strings, and the ID's, are not encrypted, so all of them are loaded before the key is known.
  const { context } = trailer;
  await walk({ context, pacer: opening.pacer, discarded: new ObjectSet(context) }, [encrypt], {});
  const fileId = isString(id) ? id.asBytes() : new Uint8Array(0);
  return openSecurity({ ...opening, encrypt, fileId, onRepair });
}

/** The one that comes last in the file. */
function* findCatalog(store: ObjectStore, index: FileIndex): Task<PDFRef> {
  let last: { number: number; offset: number } | undefined;
  for (const table of [index.containers, index.offsets]) {
    for (const batch of table.batches()) {
      for (const [number] of batch) {
        const offset = index.offsets.get(index.containers.get(number) ?? number) ?? 0;
        const dict = asDict(store.peek(number));
        const isCatalog = nameAt(dict, "Type") === "Catalog" && dictAt(dict, "Pages");
        if (isCatalog && offset >= (last?.offset ?? 0)) {
          last = { number, offset };
        }
        yield;
      }
    }
  }
  if (!last) {
    throw new PrepError("NotAPdf");
  }
  return store.refTo(last.number, index.generationOf(last.number));
}

async function checkNothingIsLost(pdf: PdfDocument): Promise<void> {
  await walk(pdf, [pdf.trailer], {
    pass() {},
    onMissing(ref) {
      if (pdf.isLost(ref)) {
        throw new PrepError("Incomplete");
      }
    },
  });
}

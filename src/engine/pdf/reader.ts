/** Opens a PDF: its index, repaired if need be, then its encryption, then its pages. */
import { type PDFDict, PDFRef } from "@cantoo/pdf-lib";
import { checkSourceSize } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { Ports, ReadableFile } from "@/types/ports";
import { latin1, withReadCache } from "./bytes";
import { type FileIndex, readIndex } from "./crossReference";
import type { PdfDocument } from "./document";
import { walk } from "./graph";
import { ObjectStore } from "./objectStore";
import { asDict, dictAt, isString, itemsAt, key, nameAt, numberAt } from "./objects";
import type { Pacer } from "./pacer";
import { readPages } from "./pageTree";
import { type RebuiltIndex, rebuildIndex } from "./repair";
import { openSecurity } from "./security/handler";

const HEADER_SEARCH_BYTES = 16_384;
/** What a wrong index can cause, and a rebuilt one may cure. */
const STRUCTURE_ERRORS = ["NotAPdf", "NoPages", "PageMissing"];

interface Opening {
  password: string | undefined;
  randomBytes: Ports["randomBytes"];
  pacer: Pacer;
}

export async function readDocument(source: ReadableFile, opening: Opening): Promise<PdfDocument> {
  checkSourceSize(source.size);
  const file = withReadCache(source);
  const header = /%PDF-(\d\.\d)?/.exec(latin1(file.read(0, HEADER_SEARCH_BYTES)));
  if (!header) throw new PrepError("NotAPdf");
  const indexSource = { file, headerOffset: header.index, pacer: opening.pacer };
  const version = header[1] ?? "1.7";

  const index = await readIndex(indexSource);
  if (index) {
    try {
      return await assemble(file, { index }, version, opening);
    } catch (error) {
      if (!isStructureError(error)) throw error;
    }
  }
  const rebuilt = await rebuildIndex(indexSource);
  try {
    const pdf = await assemble(file, rebuilt, version, opening);
    if (rebuilt.endIsMissing) await checkNothingIsLost(pdf);
    return pdf;
  } catch (error) {
    throw rebuilt.endIsMissing && isStructureError(error) ? new PrepError("Incomplete") : error;
  }
}

function isStructureError(error: unknown): boolean {
  return error instanceof PrepError && STRUCTURE_ERRORS.includes(error.name);
}

async function assemble(
  file: ReadableFile,
  { index, objectStreams }: Partial<RebuiltIndex> & { index: FileIndex },
  version: string,
  opening: Opening,
): Promise<PdfDocument> {
  const { pacer } = opening;
  const store = new ObjectStore(file, index);
  const { context } = store;
  const trailer = context.obj({});
  const mainTrailers = index.trailers.filter((section) => section.has(key("Root")));
  for (const name of ["Root", "Info", "ID", "Encrypt"]) {
    // Properties that the last revision dropped must not come back from an earlier one.
    const sections = name === "Info" ? mainTrailers.slice(0, 1) : index.trailers;
    const value = sections.find((section) => section.has(key(name)))?.get(key(name));
    if (value) trailer.set(key(name), value);
  }
  await unlock(store, trailer, opening);

  for (const container of new Set(index.containers.values())) await store.unpack(container, pacer);
  for (const container of objectStreams ?? [])
    listMembers(index, container, await store.unpack(container, pacer));
  for (const numbers of [index.offsets.keys(), index.containers.keys()]) {
    for (const number of numbers)
      context.largestObjectNumber = Math.max(context.largestObjectNumber, number);
  }
  // New objects are numbered far above, where no dangling reference will find them.
  context.largestObjectNumber += 1e9;

  if (!dictAt(dictAt(trailer, "Root"), "Pages"))
    trailer.set(key("Root"), await findCatalog(store, index, pacer));
  const catalog = dictAt(trailer, "Root") ?? context.obj({});
  const wasRebuilt = objectStreams !== undefined;
  const pages = await readPages(catalog, pacer, wasRebuilt);
  // A form's templates are pages outside the tree by design.
  await walk(
    { context, pacer, discarded: new Set() },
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
    security: store.security,
    discarded: new Set(),
    pages,
    isClassic: false,
    sizeBytes: file.size,
    hasEarlierRevisions:
      mainTrailers.length > (isLinearized || numberAt(index.trailers[0], "XRefStm") ? 2 : 1),
    replace: (object, successor) => void store.successors.set(object, successor),
    restore: (object) => void store.successors.delete(object),
    isLost: (value) => store.isLost(value),
    isDestroyed: (value) =>
      value instanceof PDFRef &&
      store.isLost(value) &&
      (wasRebuilt || index.has(value.objectNumber)),
  };
}

async function unlock(store: ObjectStore, trailer: PDFDict, opening: Opening): Promise<void> {
  if (!trailer.has(key("Encrypt"))) return;
  const encrypt = dictAt(trailer, "Encrypt");
  if (!encrypt) throw new PrepError("NotAPdf");
  const [id] = itemsAt(trailer, "ID");
  // Its strings, and the ID's, are not encrypted, so all of them are loaded before the key is known.
  await walk({ context: store.context, pacer: opening.pacer, discarded: new Set() }, [encrypt], {});
  store.security = await openSecurity({
    ...opening,
    encrypt,
    fileId: isString(id) ? id.asBytes() : new Uint8Array(0),
  });
}

/** In a rebuilt index, a member of an object stream replaces whatever came before that stream. */
function listMembers(index: FileIndex, container: number, members: Iterable<number>): void {
  const containerOffset = index.offsets.get(container) ?? 0;
  for (const number of members) {
    if ((index.offsets.get(number) ?? -1) >= containerOffset) continue;
    index.offsets.delete(number);
    index.containers.set(number, container);
  }
  index.checkSize();
}

async function findCatalog(
  { context }: ObjectStore,
  index: FileIndex,
  pacer: Pacer,
): Promise<PDFRef> {
  for (const number of [...index.containers.keys(), ...index.offsets.keys()].reverse()) {
    const dict = asDict(context.lookup(PDFRef.of(number)));
    if (nameAt(dict, "Type") === "Catalog" && dictAt(dict, "Pages")) return PDFRef.of(number);
    if (pacer.isDue) await pacer.rest();
  }
  throw new PrepError("NotAPdf");
}

async function checkNothingIsLost(pdf: PdfDocument): Promise<void> {
  await walk(pdf, [pdf.trailer], {
    onMissing(ref) {
      if (pdf.isLost(ref)) throw new PrepError("Incomplete");
    },
  });
}

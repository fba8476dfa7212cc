/** Deflates streams that are stored raw or under a weak filter. Deflating Flate again gains too little. */
import { PDFStream } from "@cantoo/pdf-lib";
import { type Chunks, head } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import {
  deflated,
  type Filter,
  filtersOf,
  UndecodableStream,
  withFilters,
  withoutFilter,
} from "@/engine/pdf/filters";
import { walk } from "@/engine/pdf/graph";
import { key, nameAt, streamAt } from "@/engine/pdf/objects";
import { hasPredictor } from "@/engine/pdf/predictor";
import { FileStream, plainChunks } from "@/engine/pdf/streams";
import type { Workbench } from "@/engine/workbench/workbench";

const WEAK_FILTERS = ["ASCIIHexDecode", "ASCII85Decode", "RunLengthDecode", "LZWDecode"];
const FILTER_ENTRY_BYTES = "/Filter/FlateDecode".length;
const WORTH_DEFLATING_BYTES = 100;

interface Recoding {
  /** The filters to take off, the outermost first. */
  peeled: Filter[];
  filters: Filter[];
  deflates: boolean;
}

export async function compressRawStreams({ pdf, scratch, report }: Workbench): Promise<void> {
  const todo: { stream: PDFStream; recoding: Recoding }[] = [];
  await walk(pdf, [pdf.catalog], {
    pass() {},
    enter({ object, via }) {
      const recoding =
        object instanceof PDFStream && !staysReadable(pdf, object, via) && recodingOf(object);
      if (recoding) {
        todo.push({ stream: object, recoding });
      }
      return true;
    },
  });
  if (todo.length === 0) {
    return;
  }

  await scratch.spool(async (append) => {
    for (const [done, { stream, recoding }] of todo.entries()) {
      report(done / todo.length);
      const range = await append(recoded(stream, recoding)).catch((error: unknown) => {
        if (!(error instanceof UndecodableStream)) {
          throw error;
        }
      });
      const overhead = recoding.peeled.length === 0 ? FILTER_ENTRY_BYTES : 0;
      if (!range || range.length + overhead >= stream.getContentsSize()) {
        continue;
      }
      pdf.replace(stream, new FileStream(withFilters(stream.dict, recoding.filters), range));
    }
  });
}

/**
 * The document's XMP is there for programs that search a file's bytes and know nothing of PDF. That
 * of its images may be deflated, unless PDF/A-1 or the file's encryption keeps it in clear text.
 */
function staysReadable(pdf: PdfDocument, stream: PDFStream, via: string): boolean {
  const isXmp = via === "Metadata" || nameAt(stream.dict, "Type") === "Metadata";
  return isXmp && (pdf.isClassic || !!pdf.security || stream === streamAt(pdf.catalog, "Metadata"));
}

function recodingOf(stream: PDFStream): Recoding | undefined {
  const isExternal = stream.dict.has(key("F"));
  if (isExternal || stream.getContentsSize() < WORTH_DEFLATING_BYTES) {
    return undefined;
  }

  const filters = filtersOf(stream.dict);
  const firstStrong = filters.findIndex(({ name }) => !WEAK_FILTERS.includes(name));
  const peeled =
    firstStrong < 0 || isStoredFlate(stream, filters) ? filters : filters.slice(0, firstStrong);
  const deflates = peeled.length === filters.length;
  const predicted = peeled.findIndex(({ parameters }) => hasPredictor(parameters));
  if (predicted >= 0 && predicted < filters.length - 1) {
    return undefined;
  }
  if (!deflates) {
    return peeled.length > 0
      ? { peeled, filters: filters.slice(peeled.length), deflates }
      : undefined;
  }
  return {
    peeled,
    filters: [{ name: "FlateDecode", parameters: peeled[predicted]?.parameters }],
    deflates,
  };
}

/** Some writers wrap raw bytes in Flate at level 0. */
function isStoredFlate(stream: PDFStream, filters: Filter[]): boolean {
  if (
    filters.length !== 1 ||
    filters[0]?.name !== "FlateDecode" ||
    stream.getContentsSize() < 1024
  ) {
    return false;
  }
  const [, levelFlags = 0, block = 0] = head(plainChunks(stream), 3);
  return levelFlags >> 6 === 0 && (block & 0b110) === 0;
}

function recoded(stream: PDFStream, { peeled, deflates }: Recoding): Chunks {
  const bare = peeled.reduce(
    (chunks, filter) => withoutFilter(chunks, filter, stream.dict.context),
    plainChunks(stream),
  );
  return deflates ? deflated(bare) : bare;
}

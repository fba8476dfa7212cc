/** Decodes and deflates streams a chunk at a time (ISO 32000-2, 7.4). Image codecs are left alone. */
import {
  decodePDFRawStream,
  mergeUint8Arrays,
  type PDFContext,
  type PDFDict,
  type PDFStream,
} from "@cantoo/pdf-lib";
import { Inflate, Zlib, zlibSync } from "fflate";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import { type Chunks, inPieces } from "./bytes";
import { asDict, asName, itemsAt, key, removeEntries } from "./objects";
import { hasPredictor, unpredicted } from "./predictor";
import { plainChunks } from "./streams";

export interface Filter {
  name: string;
  parameters?: PDFDict | undefined;
}

/** A stream's bytes do not follow its filter. */
export class UndecodableStream extends Error {}

const FULL_NAMES = new Map([
  ["AHx", "ASCIIHexDecode"],
  ["A85", "ASCII85Decode"],
  ["LZW", "LZWDecode"],
  ["Fl", "FlateDecode"],
  ["RL", "RunLengthDecode"],
  ["CCF", "CCITTFaxDecode"],
  ["DCT", "DCTDecode"],
]);
const ZLIB_HEADER_BYTES = 2;
const DEFLATE_METHOD = 8;
const DEFLATE_LEVEL = 5;
/**
 * Each takes some tens of milliseconds at most without a JIT. Past 256 kB inflated at a time, fflate
 * has to grow its buffer anew for each.
 */
const INFLATE_PIECE_BYTES = { first: 1024, least: 128, most: 4096, inflated: 131_072 };
const DEFLATE_PIECE_BYTES = 8192;
const CODEC_PIECE_BYTES = 16_384;

/** Crypt is left out: it is the security handler's. */
export function filtersOf(dict: PDFDict): Filter[] {
  const parameters = itemsAt(dict, "DecodeParms");
  return itemsAt(dict, "Filter")
    .map((item, index) => {
      const name = asName(item) ?? "";
      return { name: FULL_NAMES.get(name) ?? name, parameters: asDict(parameters[index]) };
    })
    .filter(({ name }) => name !== "Crypt");
}

/** A copy of the dictionary that names these filters. */
export function withFilters(dict: PDFDict, filters: Filter[]): PDFDict {
  const copy = dict.clone();
  removeEntries(copy, "Filter", "DecodeParms", "DL");
  const names = filters.map(({ name }) => key(name));
  const parameters = filters.map((filter) => filter.parameters ?? dict.context.obj(null));
  if (names[0]) {
    copy.set(key("Filter"), names[1] ? dict.context.obj(names) : names[0]);
  }
  if (parameters[0] && filters.some((filter) => filter.parameters)) {
    copy.set(key("DecodeParms"), parameters[1] ? dict.context.obj(parameters) : parameters[0]);
  }
  return copy;
}

/** Throws UndecodableStream, or StreamTooLarge, while it is being read. */
export function decodedChunks(stream: PDFStream, filters = filtersOf(stream.dict)): Chunks {
  return filters.reduce((chunks, filter) => {
    const decoded = withoutFilter(chunks, filter, stream.dict.context);
    if (!hasPredictor(filter.parameters)) {
      return decoded;
    }
    return unpredicted(inPieces(decoded, CODEC_PIECE_BYTES), filter.parameters);
  }, plainChunks(stream));
}

/** Takes one filter off, and leaves its predictor on. */
export function* withoutFilter(chunks: Chunks, filter: Filter, context: PDFContext): Chunks {
  let total = 0;
  try {
    for (const chunk of filter.name === "FlateDecode"
      ? inflated(chunks)
      : decodedByLibrary(chunks, filter, context)) {
      total += chunk.length;
      if (total > LIMITS.inflatedStreamBytes) {
        throw new PrepError("StreamTooLarge");
      }
      yield chunk;
    }
  } catch (error) {
    throw error instanceof PrepError ? error : new UndecodableStream(String(error));
  }
}

/** Like viewers, asks for neither the checksum nor the last block, which many writers leave out. */
function* inflated(chunks: Chunks): Chunks {
  const ready: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => ready.push(chunk));
  const { first, least, most, inflated: wanted } = INFLATE_PIECE_BYTES;
  let headerLeft = ZLIB_HEADER_BYTES;
  let size = first;
  for (const chunk of chunks) {
    if (
      headerLeft === ZLIB_HEADER_BYTES &&
      chunk.length > 0 &&
      ((chunk[0] ?? 0) & 0x0f) !== DEFLATE_METHOD
    ) {
      throw new Error("No zlib header");
    }
    for (let start = headerLeft; start < chunk.length;) {
      inflater.push(chunk.subarray(start, (start += size)));
      // The white of a screenshot inflates a thousandfold.
      const length = ready.reduce((sum, piece) => sum + piece.length, 1);
      size = Math.max(least, Math.min(most, Math.floor((size * wanted) / length)));
      yield* ready.splice(0);
    }
    headerLeft = Math.max(0, headerLeft - chunk.length);
  }
}

function* decodedByLibrary(
  chunks: Chunks,
  { name, parameters }: Filter,
  context: PDFContext,
): Chunks {
  const encoded = context.stream(mergeUint8Arrays([...chunks]), {
    Filter: name,
    DecodeParms: parameters,
  });
  const decoder = decodePDFRawStream(encoded);
  for (let piece; (piece = decoder.getBytes(CODEC_PIECE_BYTES)).length > 0;) {
    yield new Uint8Array(piece);
  }
}

export function* deflated(chunks: Chunks): Chunks {
  const ready: Uint8Array[] = [];
  let deflater: Zlib | undefined;
  let held: Uint8Array = new Uint8Array(0);
  // One piece is held back, so that a short stream is spared a streaming deflater's large buffers.
  for (const piece of inPieces(chunks, DEFLATE_PIECE_BYTES)) {
    if (deflater) {
      deflater.push(held);
    } else if (held.length > 0) {
      deflater = new Zlib({ level: DEFLATE_LEVEL, mem: 4 }, (chunk) => ready.push(chunk));
      deflater.push(held);
      // Until it is flushed once, fflate saves up 96 kB and then works on all of it at a stretch.
      deflater.flush();
    }
    yield* ready.splice(0);
    held = piece;
  }
  deflater?.push(held, true);
  yield* deflater ? ready : [zlibSync(held, { level: DEFLATE_LEVEL })];
}

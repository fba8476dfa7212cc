/** Follows the cross-reference tables and streams from the end of the file (ISO 32000-2, 7.5.4–8). */
import { PDFContext, PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { ReadableFile } from "@/types/ports";
import { collect, latin1 } from "./bytes";
import { decodedChunks, UndecodableStream } from "./filters";
import { readHeader, readIndirectObject, readValue } from "./indirectObject";
import { nameAt, numberAt, numbersAt } from "./objects";
import type { Pacer } from "./pacer";

/** Transfers and mail programs may pad a file after its end. */
const TAIL_SIZES = [2048, 262_144];
const TABLE_ROW = /^[\0\s]*(?:(\d+) +(\d+)(?: +([nf]))?|trailer)/;
const ROW_BYTES = 64;

/** Where each object is, by its number. */
export class FileIndex {
  readonly offsets = new Map<number, number>();
  /** For an object in an object stream, the number of that stream. */
  readonly containers = new Map<number, number>();
  readonly freed = new Set<number>();
  /** The newest first. */
  readonly trailers: PDFDict[] = [];

  has(number: number): boolean {
    return this.offsets.has(number) || this.containers.has(number) || this.freed.has(number);
  }

  checkSize(): void {
    if (this.offsets.size + this.containers.size > LIMITS.objects)
      throw new PrepError("TooManyObjects");
  }
}

export interface IndexSource {
  file: ReadableFile;
  /** Offsets count from the header, which junk may precede. */
  headerOffset: number;
  pacer: Pacer;
}

/** Undefined when the index is broken, or any entry does not lead to its object. */
export async function readIndex(source: IndexSource): Promise<FileIndex | undefined> {
  const { file, headerOffset, pacer } = source;
  const start = lastStartXref(file);
  if (start === undefined) return undefined;

  const index = new FileIndex();
  const sections = new Set([start]);
  for (const offset of sections) {
    const trailer = await readSection(source, headerOffset + offset, index);
    if (!trailer) return undefined;
    index.trailers.push(trailer);
    for (const next of [numberAt(trailer, "XRefStm"), numberAt(trailer, "Prev")]) {
      if (next) sections.add(next);
    }
  }
  for (const [number, offset] of index.offsets) {
    if (readHeader(file, offset)?.ref.objectNumber !== number) return undefined;
    if (pacer.isDue) await pacer.rest();
  }
  return index;
}

function lastStartXref(file: ReadableFile): number | undefined {
  for (const size of TAIL_SIZES) {
    const tail = latin1(file.read(Math.max(0, file.size - size), size));
    const at = tail.lastIndexOf("startxref");
    if (at < 0) continue;
    // Objects after it are a revision that was cut short.
    const offset = /^startxref\s*(\d+)(?![^]*\d\s*obj)/.exec(tail.slice(at))?.[1];
    return offset === undefined ? undefined : Number(offset);
  }
  return undefined;
}

async function readSection(
  source: IndexSource,
  offset: number,
  index: FileIndex,
): Promise<PDFDict | undefined> {
  const { file } = source;
  const keyword = /^\s*xref/.exec(latin1(file.read(offset, ROW_BYTES)));
  if (keyword) return readTable(source, offset + keyword[0].length, index);
  const stream = readIndirectObject({ file, offset, limit: file.size }, PDFContext.create())?.value;
  if (!(stream instanceof PDFStream) || nameAt(stream.dict, "Type") !== "XRef") return undefined;
  try {
    return (await readRows(source, stream, index)) ? stream.dict : undefined;
  } catch (error) {
    if (error instanceof UndecodableStream) return undefined;
    throw error;
  }
}

async function readTable(
  { file, headerOffset, pacer }: IndexSource,
  start: number,
  index: FileIndex,
): Promise<PDFDict | undefined> {
  const freed: number[] = [];
  let offset = start;
  for (let number = 0; ;) {
    const row = TABLE_ROW.exec(latin1(file.read(offset, ROW_BYTES)));
    if (!row) return undefined;
    offset += row[0].length;
    if (!row[1]) break;
    if (!row[3]) {
      number = Number(row[1]);
      continue;
    }
    // Some writers mark unused numbers "n" with an offset of 0.
    if (row[3] === "f" || Number(row[1]) === 0) freed.push(number);
    else if (!index.has(number)) index.offsets.set(number, headerOffset + Number(row[1]));
    number++;
    index.checkSize();
    if (pacer.isDue) await pacer.rest();
  }
  const trailer = readValue({ file, offset, limit: file.size }, PDFContext.create())?.value;
  if (!(trailer instanceof PDFDict)) return undefined;
  // A hybrid file marks as free the objects that its cross-reference stream goes on to list.
  if (!numberAt(trailer, "XRefStm")) for (const number of freed) index.freed.add(number);
  return trailer;
}

async function readRows(
  { headerOffset, pacer }: IndexSource,
  stream: PDFStream,
  index: FileIndex,
): Promise<boolean> {
  const [typeWidth = 0, placeWidth = 0, lastWidth = 0] = numbersAt(stream.dict, "W");
  if (placeWidth < 1 || typeWidth < 0 || lastWidth < 0) return false;
  const rows = await collect(decodedChunks(stream), pacer);
  const listed = numbersAt(stream.dict, "Index");
  const runs = listed.length > 0 ? listed : [0, numberAt(stream.dict, "Size") ?? 0];

  let at = 0;
  function field(width: number): number {
    let value = 0;
    for (const end = at + width; at < end; at++) value = value * 256 + (rows[at] ?? 0);
    return value;
  }
  for (let run = 0; run < runs.length; run += 2) {
    const [first = 0, count = 0] = runs.slice(run, run + 2);
    if (at + count * (typeWidth + placeWidth + lastWidth) > rows.length) return false;
    for (let number = first; number < first + count; number++) {
      const type = typeWidth > 0 ? field(typeWidth) : 1;
      const place = field(placeWidth);
      at += lastWidth;
      if (pacer.isDue) await pacer.rest();
      if (index.has(number)) continue;
      if (type === 1 && place > 0) index.offsets.set(number, headerOffset + place);
      else if (type === 2) index.containers.set(number, place);
      else if (index.freed.size < 4 * LIMITS.objects) index.freed.add(number);
      index.checkSize();
    }
  }
  return true;
}

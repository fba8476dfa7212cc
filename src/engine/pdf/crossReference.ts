/** Follows the cross-reference tables and streams from the end of the file (ISO 32000-2, 7.5.4–8). */
import { PDFContext, PDFDict, PDFStream } from "@cantoo/pdf-lib";
import type { ReadableFile } from "@/types/ports";
import { gathered, latin1 } from "./bytes";
import { FileIndex } from "./fileIndex";
import { decodedChunks, UndecodableStream } from "./filters";
import { FIRST_WINDOW_BYTES, GAP, readIndirectObject, readValue } from "./indirectObject";
import { newRef } from "./libraryInternals";
import { nameAt, numberAt, numbersAt } from "./objects";
import { ObjectParser, type Parsing } from "./parser";
import type { Task } from "./task";

/** Viewers look for the index this near the end. Transfers and mail programs may pad a file further. */
const NEAR_END_BYTES = 1024;
const TAIL_SIZES = [2 * NEAR_END_BYTES, 262_144];
/** Objects after it are a revision that was cut short. */
const START = new RegExp(`^startxref${GAP}*(\\d+)(?![^]*\\d\\s*obj)`);
const TABLE_WINDOW_BYTES = 16_384;
const TABLE_ROW_BYTES = 20;
const ROWS_AT_A_TIME = 1000;

export interface IndexSource {
  file: ReadableFile;
  /** Offsets count from the header, which junk may precede. */
  headerOffset: number;
  onRepair(): void;
}

/** For what is read before there is an index: no reference leads anywhere yet. */
export function withoutIndex(): Parsing {
  return { context: PDFContext.create(), refTo: newRef };
}

/** Undefined when the index is broken, or any entry does not lead to its object. */
export function* readIndex(source: IndexSource): Task<FileIndex | undefined> {
  const start = lastStartXref(source);
  if (start === undefined) {
    return undefined;
  }
  const reader = new IndexReader(source);
  const { index } = reader;
  const sections = new Set([start]);
  for (const offset of sections) {
    const trailer = yield* reader.readSection(source.headerOffset + offset);
    if (!trailer) {
      return undefined;
    }
    index.trailers.push(trailer);
    for (const next of [numberAt(trailer, "XRefStm"), numberAt(trailer, "Prev")]) {
      if (next) {
        sections.add(next);
      }
    }
    yield;
  }
  if (!index.trailers.some((trailer) => (numberAt(trailer, "Size") ?? 0) > index.largestNumber)) {
    source.onRepair();
  }
  return (yield* reader.leadsToEachObject()) ? index : undefined;
}

function lastStartXref({ file, onRepair }: IndexSource): number | undefined {
  for (const size of TAIL_SIZES) {
    const tail = latin1(file.read(Math.max(0, file.size - size), size));
    const at = tail.lastIndexOf("startxref");
    if (at >= 0) {
      if (tail.length - at > NEAR_END_BYTES || !tail.includes("%%EOF", at)) {
        onRepair();
      }
      const offset = START.exec(tail.slice(at))?.[1];
      return offset === undefined ? undefined : Number(offset);
    }
  }
  return undefined;
}

class IndexReader {
  readonly index = new FileIndex();
  private readonly parsing = withoutIndex();

  constructor(private readonly source: IndexSource) {}

  /** Returns its trailer. */
  *readSection(offset: number): Task<PDFDict | undefined> {
    const { file, onRepair } = this.source;
    const parser = this.parserAt(offset, FIRST_WINDOW_BYTES);
    if (parser.skip("xref")) {
      return yield* this.readTable(offset + parser.offset);
    }
    const object = yield* readIndirectObject({ file, offset, limit: file.size }, this.parsing);
    const stream = object?.value;
    if (!(stream instanceof PDFStream) || nameAt(stream.dict, "Type") !== "XRef") {
      return undefined;
    }
    if (object?.wasRepaired) {
      onRepair();
    }
    try {
      return (yield* this.readRows(stream)) ? stream.dict : undefined;
    } catch (error) {
      if (error instanceof UndecodableStream) {
        return undefined;
      }
      throw error;
    }
  }

  *leadsToEachObject(): Task<boolean> {
    const { index } = this;
    for (const batch of index.offsets.batches()) {
      for (const [number, offset] of batch) {
        const parser = this.parserAt(offset, FIRST_WINDOW_BYTES);
        parser.nextByte();
        index.isExact &&= parser.offset === 0;
        const ref = parser.readHeader();
        if (ref?.objectNumber !== number) {
          return false;
        }
        if (ref.generationNumber !== index.generationOf(number)) {
          index.setGeneration(number, ref.generationNumber);
          this.source.onRepair();
        }
      }
      yield;
    }
    return true;
  }

  private parserAt(offset: number, length: number): ObjectParser {
    return new ObjectParser(this.source.file.read(offset, length), this.parsing.context);
  }

  private *readTable(start: number): Task<PDFDict | undefined> {
    const { file, headerOffset } = this.source;
    const { index } = this;
    const freed: number[] = [];
    let offset = start;
    let parser = this.parserAt(offset, TABLE_WINDOW_BYTES);
    for (let number = 0; !parser.skip("trailer");) {
      const rowStart = parser.offset;
      const place = parser.readInteger();
      const generation = parser.readInteger();
      if (place === undefined || generation === undefined) {
        return undefined;
      }
      const isInUse = parser.skip("n");
      if (isInUse || parser.skip("f")) {
        parser.nextByte();
        index.isExact &&= parser.offset - rowStart === TABLE_ROW_BYTES;
        // Some writers mark unused numbers "n" with an offset of 0.
        if (!isInUse || place === 0) {
          freed.push(number);
        } else if (!index.has(number)) {
          index.addAtOffset(number, headerOffset + place, generation);
        }
        number++;
      } else {
        // Two numbers alone open a subsection.
        number = place;
      }
      if (parser.offset > TABLE_WINDOW_BYTES - FIRST_WINDOW_BYTES) {
        offset += parser.offset;
        parser = this.parserAt(offset, TABLE_WINDOW_BYTES);
        yield;
      }
    }

    const place = { file, offset: offset + parser.offset, limit: file.size };
    const { value: trailer } = yield* readValue(place, this.parsing);
    if (!(trailer instanceof PDFDict)) {
      return undefined;
    }
    // A hybrid file marks as free the objects that its cross-reference stream goes on to list.
    for (const number of numberAt(trailer, "XRefStm") ? [] : freed) {
      index.addFree(number);
      yield;
    }
    return trailer;
  }

  private *readRows(stream: PDFStream): Task<boolean> {
    const { index } = this;
    const [typeWidth = 0, placeWidth = 0, lastWidth = 0] = numbersAt(stream.dict, "W");
    if (placeWidth < 1 || typeWidth < 0 || lastWidth < 0) {
      return false;
    }
    const rows = yield* gathered(decodedChunks(stream));
    const listed = numbersAt(stream.dict, "Index");
    const runs = listed.length > 0 ? listed : [0, numberAt(stream.dict, "Size") ?? 0];

    let at = 0;
    function field(width: number): number {
      let value = 0;
      for (const end = at + width; at < end; at++) {
        value = value * 256 + (rows[at] ?? 0);
      }
      return value;
    }
    for (let run = 0; run < runs.length; run += 2) {
      const [first = 0, count = 0] = runs.slice(run, run + 2);
      if (at + count * (typeWidth + placeWidth + lastWidth) > rows.length) {
        return false;
      }
      for (let row = 0; row < count; row++) {
        const number = first + row;
        const type = typeWidth > 0 ? field(typeWidth) : 1;
        const place = field(placeWidth);
        const last = field(lastWidth);
        if (row % ROWS_AT_A_TIME === 0) {
          yield;
        }
        if (index.has(number)) {
          continue;
        } else if (type === 1 && place > 0) {
          index.addAtOffset(number, this.source.headerOffset + place, last);
        } else if (type === 2) {
          index.addPacked(number, place, last);
        } else {
          index.addFree(number);
        }
      }
    }
    index.isExact &&= at === rows.length;
    return true;
  }
}

/** Parses an object, by its number, from the file or from its object stream (ISO 32000-2, 7.5.7). */
import { PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import { gathered } from "./bytes";
import type { IndexSource } from "./crossReference";
import type { FileIndex } from "./fileIndex";
import { decodedChunks, filtersOf, UndecodableStream } from "./filters";
import { isBarePage, parsing, readIndirectObject } from "./indirectObject";
import { entriesOf } from "./libraryInternals";
import { key, nameAt, numberAt } from "./objects";
import { ObjectParser, type Parsing } from "./parser";
import { SortedOffsets } from "./sortedOffsets";
import { Table } from "./table";
import type { Task } from "./task";

/** Parsing this much takes some tens of milliseconds without a JIT. */
const LARGE_OBJECT_BYTES = 65_536;
const MEMBERS_AT_A_TIME = 1000;

export class ObjectReader {
  /** The objects that may be too large to parse without a rest. Complete after `unpack`. */
  readonly large = new Set<number>();
  private readonly sortedOffsets: SortedOffsets;
  private readonly unpacked = new Map<number, Uint8Array>();
  /** Where each member starts in its object stream. */
  private readonly starts = new Table<number>();
  private unpackedBytes = 0;

  constructor(
    private readonly source: IndexSource,
    private readonly index: FileIndex,
  ) {
    this.sortedOffsets = new SortedOffsets(source.file.size);
  }

  /** Comes before any `read`. */
  *measure(): Task {
    const { offsets } = this.index;
    yield* this.sortedOffsets.fill(offsets);
    for (const batch of offsets.batches()) {
      for (const [number, offset] of batch) {
        if (this.sortedOffsets.after(offset) - offset > LARGE_OBJECT_BYTES) {
          this.large.add(number);
        }
      }
      yield;
    }
  }

  /** Inflating may take long, so it is done ahead of the lookups, which cannot rest. */
  *unpack(options: Parsing): Task {
    for (const container of [...this.index.objectStreams]) {
      const stream = this.index.offsets.has(container) && (yield* this.read(container, options));
      if (stream instanceof PDFStream) {
        yield* this.listMembers(container, stream, yield* this.inflate(stream));
      }
    }
    if (this.starts.size < this.index.containers.size) {
      this.source.onRepair();
    }
  }

  /** Parses it anew at each call. Undefined when it is not listed, or broken. */
  *read(number: number, options: Parsing): Task<PDFObject | undefined> {
    const { file, onRepair } = this.source;
    const offset = this.index.offsets.get(number);
    let value: PDFObject | undefined;
    let wasRepaired: boolean | undefined;
    if (offset !== undefined) {
      const limit = this.sortedOffsets.after(offset);
      const object = yield* readIndirectObject({ file, offset, limit }, options);
      value = object?.value;
      wasRepaired = object?.wasRepaired;
    } else {
      const bytes = this.unpacked.get(this.index.containers.get(number) ?? NaN);
      const start = this.starts.get(number);
      if (!bytes || start === undefined) {
        return undefined;
      }
      const parser = new ObjectParser(bytes, options.context, options);
      parser.offset = start;
      value = yield* parsing(parser);
      wasRepaired = parser.wasLoose;
    }
    const isBroken =
      value instanceof PDFDict && (lacksItsData(value) || (wasRepaired && isBarePage(value)));
    const isWhole = value && !isBroken;
    if (wasRepaired || !isWhole) {
      onRepair();
    }
    return isWhole ? value : undefined;
  }

  private *inflate(stream: PDFStream): Task<Uint8Array> {
    try {
      const bytes = yield* gathered(decodedChunks(stream));
      this.unpackedBytes += bytes.length;
      if (this.unpackedBytes > LIMITS.inflatedStreamBytes) {
        throw new PrepError("StreamTooLarge");
      }
      return bytes;
    } catch (error) {
      if (error instanceof UndecodableStream) {
        return new Uint8Array(0);
      }
      throw error;
    }
  }

  private *listMembers(container: number, { dict }: PDFStream, bytes: Uint8Array): Task {
    const { index } = this;
    this.unpacked.set(container, bytes);
    const first = numberAt(dict, "First") ?? 0;
    const header = new ObjectParser(bytes.subarray(0, first), dict.context);
    let position = 0;
    let number = header.readInteger();
    let start = first + (header.readInteger() ?? bytes.length);
    for (; number !== undefined; position++) {
      const nextNumber = header.readInteger();
      const nextStart = first + (header.readInteger() ?? bytes.length - first);
      if (index.wasRebuilt) {
        index.addIfNewer(number, container);
      }
      if (index.containers.get(number) === container) {
        this.starts.set(number, start);
        index.isExact &&= index.positions.get(number) === position && start < nextStart;
        if (nextStart - start > LARGE_OBJECT_BYTES) {
          this.large.add(number);
        }
      }
      number = nextNumber;
      start = nextStart;
      if (position % MEMBERS_AT_A_TIME === 0) {
        yield;
      }
    }
    if (position !== numberAt(dict, "N")) {
      this.source.onRepair();
    }
  }
}

/** Only a stream has such entries, so this dictionary has lost its data. */
function lacksItsData(dict: PDFDict): boolean {
  if (!dict.has(key("Length"))) {
    return dict.has(key("Width")) && nameAt(dict, "Subtype") === "Image";
  }
  const isOfStream =
    entriesOf(dict).size === 1 ||
    ["Image", "Form"].includes(nameAt(dict, "Subtype") ?? "") ||
    ["BBox", "Length1"].some((name) => dict.has(key(name))) ||
    filtersOf(dict).some(({ name }) => name.endsWith("Decode"));
  return isOfStream && (numberAt(dict, "Length") ?? 0) > 0;
}

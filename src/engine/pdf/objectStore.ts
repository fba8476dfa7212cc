/** Loads each object from the file, or from its object stream, when it is first looked up. */
import { type PDFContext, PDFNull, type PDFObject, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { ReadableFile } from "@/types/ports";
import { collect } from "./bytes";
import type { FileIndex } from "./crossReference";
import { decodedChunks, UndecodableStream } from "./filters";
import { parseOrUndefined, readIndirectObject } from "./indirectObject";
import { createLazyContext, ObjectParser } from "./libraryInternals";
import { asDict, nameAt, numberAt } from "./objects";
import type { Pacer } from "./pacer";
import type { Security } from "./security/handler";

interface ObjectStream {
  bytes: Uint8Array;
  /** Where each member starts, by its object number. */
  members: Map<number, number>;
}

export class ObjectStore {
  readonly successors = new Map<PDFObject, PDFObject>();
  readonly context: PDFContext = createLazyContext((ref) => this.load(ref), this.successors);
  /** Set before any object but the Encrypt dictionary is looked up. */
  security: Security | undefined;
  /**
   * Set once the page tree is loaded. A page that turns up later was deleted from it, and only some
   * link or bookmark still names it: it reads as null, so that no copy carries it along.
   */
  hasAllPages = false;
  private readonly objectStreams = new Map<number, ObjectStream>();
  private readonly sortedOffsets: Uint32Array;
  private unpackedBytes = 0;
  private depth = 0;

  constructor(
    private readonly file: ReadableFile,
    private readonly index: FileIndex,
  ) {
    this.sortedOffsets = new Uint32Array([...index.offsets.values()]).sort();
  }

  /** The object should be there and is not: unlike one that was freed, it is damage. */
  isLost(value: PDFObject | undefined): boolean {
    return (
      value instanceof PDFRef &&
      !this.context.lookup(value) &&
      !this.index.freed.has(value.objectNumber)
    );
  }

  /** Inflating may take long, so it is done ahead of the lookups, which cannot yield. */
  async unpack(container: number, pacer: Pacer): Promise<Iterable<number>> {
    const stream = this.readStored(container)?.value;
    if (!(stream instanceof PDFStream)) return [];
    const bytes = await collect(decodedChunks(stream), pacer).catch((error: unknown) => {
      if (error instanceof UndecodableStream) return new Uint8Array(0);
      throw error;
    });
    this.unpackedBytes += bytes.length;
    if (this.unpackedBytes > LIMITS.inflatedStreamBytes) throw new PrepError("StreamTooLarge");

    const members = new Map<number, number>();
    const first = numberAt(stream.dict, "First") ?? 0;
    const header = new ObjectParser(bytes.subarray(0, first), this.context);
    for (let word; (word = header.readWord()) !== "";) {
      const [number, start] = [Number(word), first + Number(header.readWord())];
      if (Number.isInteger(number) && Number.isInteger(start)) members.set(number, start);
      if (members.size > LIMITS.objects) throw new PrepError("TooManyObjects");
      if (pacer.isDue) await pacer.rest();
    }
    this.objectStreams.set(container, { bytes, members });
    return members.keys();
  }

  private load(ref: PDFRef): PDFObject | undefined {
    if (++this.depth > LIMITS.nesting) throw new PrepError("NestedTooDeep");
    try {
      const value = this.read(ref);
      if (this.hasAllPages && nameAt(asDict(value), "Type") === "Page") return PDFNull;
      return value instanceof PDFRef ? this.context.lookup(value) : value;
    } finally {
      this.depth--;
    }
  }

  private read({ objectNumber, generationNumber }: PDFRef): PDFObject | undefined {
    const container = this.index.containers.get(objectNumber);
    if (container === undefined) {
      const stored = this.readStored(objectNumber);
      // A reference to an older generation means an object that is gone, not its successor.
      return stored && stored.ref.generationNumber <= generationNumber ? stored.value : undefined;
    }
    const stream = this.objectStreams.get(container);
    const start = stream?.members.get(objectNumber);
    if (!stream || start === undefined) return undefined;
    return parseOrUndefined(new ObjectParser(stream.bytes.subarray(start), this.context));
  }

  private readStored(objectNumber: number): ReturnType<typeof readIndirectObject> {
    const offset = this.index.offsets.get(objectNumber);
    if (offset === undefined) return undefined;
    return readIndirectObject(
      { file: this.file, offset, limit: this.offsetAfter(offset) },
      this.context,
      this.security,
    );
  }

  private offsetAfter(offset: number): number {
    let [low, high] = [0, this.sortedOffsets.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.sortedOffsets[middle] ?? 0) <= offset) low = middle + 1;
      else high = middle;
    }
    return this.sortedOffsets[low] ?? this.file.size;
  }
}

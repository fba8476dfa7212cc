/** Where each object of a file is, by its number. */
import type { PDFDict, PDFRef } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import { Table } from "./table";

export class FileIndex {
  readonly offsets = new Table<number>();
  /** For an object in an object stream, the number of that stream. */
  readonly containers = new Table<number>();
  /** For the same, its place among that stream's members. A rebuilt index has none. */
  readonly positions = new Table<number>();
  readonly freed = new Table<true>();
  /** In a rebuilt index, in the file's order. */
  readonly objectStreams = new Set<number>();
  /** The newest first. */
  readonly trailers: PDFDict[] = [];
  /** Of the objects in use. */
  largestNumber = 0;
  wasRebuilt = false;
  /** False for a slip that needs no repair, such as an offset that leads to white space first. */
  isExact = true;
  /** Only those above 0. */
  private readonly generations = new Table<number>();

  isInUse(number: number): boolean {
    return this.offsets.has(number) || this.containers.has(number);
  }

  has(number: number): boolean {
    return this.isInUse(number) || this.freed.has(number);
  }

  generationOf(number: number): number {
    return this.generations.size > 0 ? (this.generations.get(number) ?? 0) : 0;
  }

  /** A reference to an older generation means an object that is gone, not its successor. */
  isStale({ objectNumber, generationNumber }: PDFRef): boolean {
    return this.generations.size > 0 && generationNumber < this.generationOf(objectNumber);
  }

  addAtOffset(number: number, offset: number, generation: number): void {
    this.offsets.set(number, offset);
    this.setGeneration(number, generation);
    this.count(number);
  }

  addPacked(number: number, container: number, position?: number): void {
    this.containers.set(number, container);
    this.positions.set(number, position);
    this.objectStreams.add(container);
    this.count(number);
  }

  /** In a rebuilt index, a member of an object stream replaces whatever came before that stream. */
  addIfNewer(number: number, container: number): void {
    if ((this.offsets.get(number) ?? -1) < (this.offsets.get(container) ?? 0)) {
      this.offsets.set(number, undefined);
      this.setGeneration(number, 0);
      this.addPacked(number, container);
    }
  }

  addFree(number: number): void {
    if (this.freed.size < 2 * LIMITS.objects) {
      this.freed.set(number, true);
    }
  }

  setGeneration(number: number, generation: number): void {
    if (generation !== this.generationOf(number)) {
      this.generations.set(number, generation || undefined);
    }
  }

  private count(number: number): void {
    this.largestNumber = Math.max(this.largestNumber, number);
    if (this.offsets.size + this.containers.size > LIMITS.objects) {
      throw new PrepError("TooManyObjects");
    }
  }
}

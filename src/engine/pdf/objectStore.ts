/**
 * A document's indirect objects. Each is read when it is first looked up. The first ones stay in
 * memory, which is all of most files. Any later one stays for as long as it, or anything inside it,
 * is held or has been changed; otherwise it is read again, and nobody can tell.
 */
import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFNull,
  type PDFObject,
  PDFRef,
  PDFStream,
} from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { FileIndex } from "./fileIndex";
import { contextOver, entriesOf, type IndirectObjects, itemsOf, newRef } from "./libraryInternals";
import type { ObjectReader } from "./objectReader";
import { hasIdentity, nameAt } from "./objects";
import type { Parsing } from "./parser";
import type { Security } from "./security/handler";
import { Table } from "./table";
import { atOnce, type Task } from "./task";
import { WeakTable } from "./weakTable";

/** At about a kilobyte each. */
export const ALWAYS_KEPT_OBJECTS = 25_000;
const LINKS_PER_BLOCK = 65_536;

/** Borne by an object that may be dropped, and by all inside it, so that any part holds the whole. */
interface Origin {
  store: ObjectStore;
  number: number;
  whole: PDFObject;
}
type Droppable = PDFObject & { origin?: Origin };

const stores = new WeakMap<PDFContext, ObjectStore>();

/** None for a context that was not read from a file. */
export function storeOf(context: PDFContext): ObjectStore | undefined {
  return stores.get(context);
}

/** An object, or the source's number for one that need not stay in memory. */
export type Identity = PDFObject | number;

/** Stands for the object in a table without holding it, and is the same once it is read again. */
export function identityIn(context: PDFContext, object: Droppable | number): Identity {
  const origin = typeof object === "number" ? undefined : object.origin;
  return origin?.whole === object && origin.store.context === context ? origin.number : object;
}

/**
 * A lookup for a pass over very many dictionaries, which spares Hermes a weak reference to each. It may
 * give a copy, which must not be changed. The copy has the right identity, and its parts have their own.
 */
export function glance(context: PDFContext, value: PDFObject | undefined): PDFObject | undefined {
  const store = storeOf(context);
  if (value instanceof PDFRef && store?.isUnloaded(value)) {
    const copy = store.peek(value.objectNumber);
    if (copy instanceof PDFDict) {
      return Object.assign(copy, { origin: { store, number: value.objectNumber, whole: copy } });
    }
  }
  return context.lookup(value);
}

export class ObjectStore implements IndirectObjects {
  readonly context: PDFContext = contextOver(this);
  readonly successors = new Map<PDFObject, PDFObject>();
  /**
   * Set once the page tree is loaded. A page that turns up later was deleted from it, and only some
   * link or bookmark still names it: it reads as null, so that no copy carries it along.
   */
  hasAllPages = false;
  /** Null for one that cannot be read. */
  private readonly kept = new Table<PDFObject | null>();
  private readonly droppable = new WeakTable<PDFObject>();
  private readonly readAhead = new Map<number, PDFObject | undefined>();
  private readonly refs = new Table<PDFRef>();
  /** Where in `links` an object's list starts: its length, then the numbers that it names. */
  private readonly linkStarts = new Table<number | false>();
  private readonly links: number[][] = [[]];
  private readonly forSteps: Parsing = {
    context: this.context,
    refTo: (number, generation) => this.refTo(number, generation),
  };
  private readonly forPeeks: Parsing = { context: this.context, refTo: newRef };
  private loadedCount = 0;
  private depth = 0;

  constructor(
    private readonly reader: ObjectReader,
    private readonly index: FileIndex,
  ) {
    stores.set(this.context, this);
  }

  /** Comes before any object but the Encrypt dictionary is looked up. */
  *open(security: Security | undefined): Task {
    this.forSteps.security = this.forPeeks.security = security;
    yield* this.reader.unpack(this.forSteps);
    // A lookup cannot rest, so what would take long is parsed now.
    for (const number of this.reader.large) {
      this.readAhead.set(number, yield* this.reader.read(number, this.forSteps));
      yield;
    }
  }

  /** The same reference each time, as steps compare them. */
  refTo(number: number, generation: number): PDFRef {
    if (generation !== 0) {
      return PDFRef.of(number, generation);
    }
    let ref = this.refs.get(number);
    if (!ref) {
      this.refs.set(number, (ref = newRef(number)));
    }
    return ref;
  }

  /** Gives an object's successor in its place, by whichever reference it is asked for. */
  get(ref: PDFRef): PDFObject | undefined {
    if (this.index.isStale(ref)) {
      return undefined;
    }
    const known = this.inMemory(ref.objectNumber);
    let object = known === undefined ? this.load(ref.objectNumber) : known;
    for (let next; object && (next = this.successors.get(object));) {
      object = next;
    }
    return object ?? undefined;
  }

  set(ref: PDFRef, object: PDFObject): void {
    this.kept.set(ref.objectNumber, object);
  }

  delete({ objectNumber }: PDFRef): boolean {
    const wasThere = this.kept.has(objectNumber);
    this.kept.set(objectNumber, undefined);
    return wasThere;
  }

  noteChange({ origin }: Droppable): void {
    if (origin && !this.kept.has(origin.number)) {
      this.kept.set(origin.number, origin.whole);
    }
  }

  /** The object should be there and is not: unlike one that was freed, it is damage. */
  isLost(value: PDFObject | undefined): boolean {
    return value instanceof PDFRef && !this.get(value) && !this.index.freed.has(value.objectNumber);
  }

  /** It is only in the file, so it is neither changed nor replaced, and its identity is its number. */
  isUnloaded(ref: PDFRef): boolean {
    return (
      this.loadedCount >= ALWAYS_KEPT_OBJECTS &&
      this.hasAllPages &&
      this.inMemory(ref.objectNumber) === undefined &&
      !this.readAhead.has(ref.objectNumber) &&
      !this.index.isStale(ref)
    );
  }

  /** The object for a look that neither holds nor changes it, which spares loading it. */
  peek(number: number): PDFObject | undefined {
    const known = this.inMemory(number);
    return known === undefined ? this.read(number, this.forPeeks) : (known ?? undefined);
  }

  /**
   * The numbers that an unloaded dictionary or array names, in order. They are remembered, so later
   * walks parse nothing. Undefined for any other object, which must be looked up.
   */
  linksOf(number: number): number[] | undefined {
    let start = this.linkStarts.get(number);
    if (start === undefined) {
      this.linkStarts.set(number, (start = this.listLinks(number)));
    }
    if (start === false) {
      return undefined;
    }
    const block = this.links[Math.floor(start / LINKS_PER_BLOCK)] ?? [];
    const at = start % LINKS_PER_BLOCK;
    return block.slice(at + 1, at + 1 + (block[at] ?? 0));
  }

  private listLinks(number: number): number | false {
    const object = this.peek(number);
    if (!(object instanceof PDFDict || object instanceof PDFArray)) {
      return false;
    }
    if ((this.links[this.links.length - 1]?.length ?? 0) >= LINKS_PER_BLOCK) {
      this.links.push([]);
    }
    const named: number[] = [];
    let allAreFirstGeneration = true;
    forEachPart(object, (part) => {
      if (part instanceof PDFRef) {
        named.push(part.objectNumber);
        allAreFirstGeneration &&= part.generationNumber === 0;
      }
    });
    const block = this.links[this.links.length - 1] ?? [];
    const start = (this.links.length - 1) * LINKS_PER_BLOCK + block.length;
    block.push(named.length);
    named.forEach((link) => block.push(link));
    return allAreFirstGeneration && start;
  }

  private inMemory(number: number): PDFObject | null | undefined {
    const kept = this.kept.get(number);
    return kept === undefined ? this.droppable.get(number) : kept;
  }

  private load(number: number): PDFObject | undefined {
    if (!this.index.isInUse(number)) {
      return undefined;
    }
    // An object that needs itself in order to load, such as its own Length, finds nothing.
    this.kept.set(number, null);
    const value = this.read(number, this.forSteps);
    const mayBeDropped =
      this.loadedCount++ >= ALWAYS_KEPT_OBJECTS && this.hasAllPages && !this.readAhead.has(number);
    if (value && mayBeDropped && hasIdentity(value)) {
      const origin = { store: this, number, whole: value };
      forEachPart(value, (part: Droppable) => {
        if (hasIdentity(part)) {
          part.origin = origin;
        }
      });
      this.droppable.set(number, value);
      this.kept.set(number, undefined);
      return value;
    }
    const object = value instanceof PDFRef ? this.nested(() => this.get(value)) : value;
    this.kept.set(number, object ?? null);
    return object;
  }

  private read(number: number, options: Parsing): PDFObject | undefined {
    return this.nested(() => {
      const value = this.readAhead.has(number)
        ? this.readAhead.get(number)
        : atOnce(this.reader.read(number, options));
      const isDeletedPage =
        this.hasAllPages && value instanceof PDFDict && nameAt(value, "Type") === "Page";
      return isDeletedPage ? PDFNull : value;
    });
  }

  /** Reading one object may need another, and so on without end. */
  private nested(work: () => PDFObject | undefined): PDFObject | undefined {
    if (++this.depth > LIMITS.nesting) {
      throw new PrepError("NestedTooDeep");
    }
    try {
      return work();
    } finally {
      this.depth--;
    }
  }
}

/** The object itself and everything written inside it. References are not followed. */
function forEachPart(object: PDFObject, visit: (part: PDFObject) => void): void {
  visit(object);
  if (object instanceof PDFDict) {
    for (const value of entriesOf(object).values()) {
      forEachPart(value, visit);
    }
  } else if (object instanceof PDFArray) {
    for (const item of itemsOf(object)) {
      forEachPart(item, visit);
    }
  } else if (object instanceof PDFStream) {
    forEachPart(object.dict, visit);
  }
}

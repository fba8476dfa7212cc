/** Walks the objects that can be reached from some roots, without recursion and yielding as it goes. */
import {
  PDFArray,
  PDFDict,
  type PDFName,
  type PDFObject,
  PDFRef,
  PDFStream,
} from "@cantoo/pdf-lib";
import type { Writable } from "./document";
import { entriesOf, newRef } from "./libraryInternals";
import { type Identity, identityIn, storeOf } from "./objectStore";
import { asName, hasIdentity, isString } from "./objects";
import { Table } from "./table";

/** Between looks at the clock, while nothing is being read or visited. */
const IDLE_TURNS = 256;

export interface Reached {
  object: PDFObject;
  /** The reference by which it was first reached; none for an object inside another. */
  ref: PDFRef | undefined;
  /** The key of the nearest dictionary entry on the way to it. */
  via: string;
}

export interface Visitor {
  /** Called once for each dictionary, array, stream and indirect string. False stays out of it. */
  enter?(reached: Reached): boolean;
  /** Called for each indirect object after those that it names, cycles aside. */
  leave?(object: PDFObject): void;
  onMissing?(ref: PDFRef): void;
  /**
   * Makes the walk of a very large file cheap. A dictionary or array that is only in the file is not
   * entered: this gets its number, and the walk goes on to what it names, with an empty `via`.
   */
  pass?(objectNumber: number): void;
}

export type Graph = Pick<Writable, "context" | "pacer" | "discarded">;

export function dictOf(object: PDFObject | undefined): PDFDict | undefined {
  if (object instanceof PDFStream) {
    return object.dict;
  }
  return object instanceof PDFDict ? object : undefined;
}

interface Frame {
  /** Set when the object is indirect. */
  object: PDFObject | undefined;
  /** Those of an object that was passed are object numbers. */
  children: (PDFObject | number | undefined)[];
  /** A dictionary's keys, in the order of its values. */
  keys: PDFName[] | undefined;
  via: string;
  next: number;
}

/** Depth first, in the order of the roots. */
export async function walk(
  { context, pacer, discarded }: Graph,
  roots: (PDFObject | undefined)[],
  { enter, leave, onMissing, pass }: Visitor,
): Promise<void> {
  const store = storeOf(context);
  const entered = new Table<true, Identity>();
  const stack = [frameOf(undefined, roots, undefined, "")];
  for (let frame, turns = 0; (frame = stack[stack.length - 1]);) {
    if (++turns >= IDLE_TURNS) {
      turns = 0;
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    if (frame.next === frame.children.length) {
      stack.pop();
      if (frame.object && leave) {
        leave(frame.object);
        turns = IDLE_TURNS;
      }
      continue;
    }
    const child = frame.children[frame.next++];
    const value = typeof child === "number" ? newRef(child) : child;
    const ref = value instanceof PDFRef ? value : undefined;
    if (ref && store?.isUnloaded(ref)) {
      const number = ref.objectNumber;
      if (entered.has(number) || discarded.has(number)) {
        continue;
      }
      const links = pass && store.linksOf(number);
      if (links) {
        entered.set(number, true);
        pass(number);
        stack.push(frameOf(undefined, links, undefined, ""));
        turns = IDLE_TURNS;
        continue;
      }
    }

    const object = ref ? context.lookup(ref) : value;
    if (ref) {
      turns = IDLE_TURNS;
      if (!object) {
        onMissing?.(ref);
      }
    }
    if (!object || !hasIdentity(object) || (!ref && isString(object)) || discarded.has(object)) {
      continue;
    }
    const identity = identityIn(context, object);
    if (entered.has(identity)) {
      continue;
    }
    if (ref) {
      entered.set(identity, true);
    }
    turns = IDLE_TURNS;
    const via = asName(frame.keys?.[frame.next - 1]) ?? frame.via;
    if (!enter || enter({ object, ref, via })) {
      stack.push(frameInside(object, ref && object, via));
    }
  }
}

function frameInside(object: PDFObject, indirect: Frame["object"], via: string): Frame {
  if (object instanceof PDFArray) {
    return frameOf(indirect, object.asArray(), undefined, via);
  }
  const dict = dictOf(object);
  const children: PDFObject[] = [];
  const keys: PDFName[] = [];
  if (dict) {
    entriesOf(dict).forEach((value, name) => {
      children.push(value);
      keys.push(name);
    });
  }
  return frameOf(indirect, children, keys, via);
}

function frameOf(
  object: Frame["object"],
  children: Frame["children"],
  keys: Frame["keys"],
  via: string,
): Frame {
  return { object, children, keys, via, next: 0 };
}

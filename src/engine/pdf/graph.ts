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
import { entriesOf, itemsOf, newRef } from "./libraryInternals";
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
  /**
   * Makes a search of one cheap. Such an object is loaded and entered only if this is true of a dictionary
   * in it, itself included; otherwise the walk goes on to all that it names. This gets a copy, which is of
   * no use to hold or to change.
   */
  mayMatter?(dict: PDFDict, via: string): boolean;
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
  keys: (PDFName | undefined)[] | undefined;
  via: string;
  next: number;
}

/** Depth first, in the order of the roots. */
export async function walk(
  { context, pacer, discarded }: Graph,
  roots: (PDFObject | undefined)[],
  { enter, leave, onMissing, pass, mayMatter }: Visitor,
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
      const onward = mayMatter && frameBeyond(store.peek(number), viaOf(frame), mayMatter);
      if (onward) {
        entered.set(number, true);
        stack.push(onward);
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
    const via = viaOf(frame);
    if (!enter || enter({ object, ref, via })) {
      stack.push(frameInside(object, ref && object, via));
    }
  }
}

/** Of the child that was taken last. */
function viaOf({ keys, next, via }: Frame): string {
  return asName(keys?.[next - 1]) ?? via;
}

/** The references in a dictionary or array, or undefined if it has to be entered. */
function frameBeyond(
  object: PDFObject | undefined,
  via: string,
  mayMatter: NonNullable<Visitor["mayMatter"]>,
): Frame | undefined {
  const refs: PDFRef[] = [];
  const keys: (PDFName | undefined)[] = [];
  let matters = !(object instanceof PDFDict || object instanceof PDFArray);
  function look(part: PDFObject | undefined, key: PDFName | undefined): void {
    if (part instanceof PDFRef) {
      refs.push(part);
      keys.push(key);
    } else if (part instanceof PDFDict) {
      matters ||= mayMatter(part, asName(key) ?? via);
      entriesOf(part).forEach(look);
    } else if (part instanceof PDFArray) {
      itemsOf(part).forEach((item) => look(item, key));
    }
  }
  look(object, undefined);
  return matters ? undefined : frameOf(undefined, refs, keys, via);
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

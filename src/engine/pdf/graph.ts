/** Walks the objects that can be reached from some roots, without recursion and yielding as it goes. */
import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFStream,
} from "@cantoo/pdf-lib";
import type { Writable } from "./document";
import { asName, isString } from "./objects";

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
}

export type Graph = Pick<Writable, "context" | "pacer" | "discarded">;

/** Numbers, names and the like have no identity: they are written in place, even if indirect. */
export function hasIdentity(object: PDFObject): boolean {
  return (
    object instanceof PDFDict ||
    object instanceof PDFArray ||
    object instanceof PDFStream ||
    isString(object)
  );
}

export function dictOf(object: PDFObject | undefined): PDFDict | undefined {
  if (object instanceof PDFStream) return object.dict;
  return object instanceof PDFDict ? object : undefined;
}

interface Frame {
  /** Set when the object is indirect. */
  object?: PDFObject | undefined;
  children: (PDFObject | undefined)[];
  /** A dictionary's keys, in the order of its values. */
  keys?: PDFName[] | undefined;
  via: string;
  next: number;
}

/** Depth first, in the order of the roots. */
export async function walk(
  { context, pacer, discarded }: Graph,
  roots: (PDFObject | undefined)[],
  { enter, leave, onMissing }: Visitor,
): Promise<void> {
  const entered = new Set<PDFObject>();
  const stack: Frame[] = [{ children: roots, via: "", next: 0 }];
  for (let frame; (frame = stack.at(-1));) {
    if (frame.next === frame.children.length) {
      stack.pop();
      if (frame.object) leave?.(frame.object);
      continue;
    }
    const value = frame.children[frame.next++];
    if (value instanceof PDFNumber || value instanceof PDFName) continue;
    if (pacer.isDue) await pacer.rest();
    const ref = value instanceof PDFRef ? value : undefined;
    const object = ref ? context.lookup(ref) : value;
    if (ref && !object) onMissing?.(ref);
    if (!object || !hasIdentity(object) || (!ref && isString(object))) continue;
    if (discarded.has(object) || entered.has(object)) continue;
    if (ref) entered.add(object);

    const via = asName(frame.keys?.[frame.next - 1]) ?? frame.via;
    if (enter && !enter({ object, ref, via })) continue;
    const dict = dictOf(object);
    const children = dict?.values() ?? (object instanceof PDFArray ? object.asArray() : []);
    stack.push({ object: ref && object, children, keys: dict?.keys(), via, next: 0 });
  }
}

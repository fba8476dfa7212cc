/** Walks the objects that can be reached from some roots, without recursion and yielding as it goes. */
import { PDFArray, PDFDict, type PDFObject, PDFRef, PDFStream } from "@cantoo/pdf-lib";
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

/** Depth first. Returns the indirect objects, each after those that it names, cycles aside. */
export async function walk(
  { context, pacer, discarded }: Graph,
  roots: (PDFObject | undefined)[],
  { enter, onMissing }: Visitor = {},
): Promise<Set<PDFObject>> {
  const finished = new Set<PDFObject>();
  const entered = new Set<PDFObject>();
  const stack: { value: PDFObject; via: string; finishes?: true }[] = [];
  function push(value: PDFObject | undefined, via: string): void {
    if (
      value instanceof PDFRef ||
      value instanceof PDFDict ||
      value instanceof PDFArray ||
      value instanceof PDFStream
    ) {
      stack.push({ value, via });
    }
  }
  for (const root of [...roots].reverse()) push(root, "");

  for (let next; (next = stack.pop());) {
    if (pacer.isDue) await pacer.rest();
    const { value, via, finishes } = next;
    if (finishes) {
      finished.add(value);
      continue;
    }
    const ref = value instanceof PDFRef ? value : undefined;
    const object = ref ? context.lookup(ref) : value;
    if (ref && !object) onMissing?.(ref);
    if (!object || discarded.has(object) || (ref && (entered.has(object) || !hasIdentity(object))))
      continue;
    if (ref) entered.add(object);
    if (enter && !enter({ object, ref, via })) continue;
    if (ref) stack.push({ value: object, via, finishes: true });

    if (object instanceof PDFArray)
      for (let at = object.size() - 1; at >= 0; at--) push(object.get(at), via);
    for (const [name, child] of dictOf(object)?.entries().reverse() ?? [])
      push(child, asName(name) ?? "");
  }
  return finished;
}

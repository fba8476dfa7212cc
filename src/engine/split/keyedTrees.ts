/** Name trees and number trees (ISO 32000-2, 7.9.6 and 7.9.7). */
import {
  type PDFContext,
  type PDFDict,
  PDFNumber,
  type PDFObject,
  typedArrayFor,
} from "@cantoo/pdf-lib";
import { latin1 } from "@/engine/pdf/bytes";
import type { Graph } from "@/engine/pdf/graph";
import { eachDictAt, isString, literalString } from "@/engine/pdf/objects";
import { listedAt } from "./tree";

/** A name's bytes, one character each. Names are compared and sorted by those. */
export function spellingOf(name: PDFObject | undefined): string | undefined {
  return isString(name) ? latin1(name.asBytes()) : undefined;
}

export function readNameTree(
  graph: Graph,
  root: PDFDict | undefined,
): Promise<Map<string, PDFObject>> {
  return readTree(graph, root, "Names", spellingOf);
}

export function readNumberTree(
  graph: Graph,
  root: PDFDict | undefined,
): Promise<Map<number, PDFObject>> {
  return readTree(graph, root, "Nums", (id) =>
    id instanceof PDFNumber ? id.asNumber() : undefined,
  );
}

/** Undefined when there are no entries. */
export function nameTree(
  context: PDFContext,
  entries: Map<string, PDFObject>,
): PDFDict | undefined {
  const Names = [...entries.keys()]
    .sort()
    .flatMap((name) => [literalString(typedArrayFor(name)), entries.get(name)]);
  return entries.size > 0 ? context.obj({ Names }) : undefined;
}

export function numberTree(context: PDFContext, entries: Map<number, PDFObject>): PDFDict {
  const numbers = [...new Float64Array([...entries.keys()]).sort()];
  return context.obj({ Nums: numbers.flatMap((number) => [number, entries.get(number)]) });
}

async function readTree<Key>(
  { context, pacer }: Graph,
  root: PDFDict | undefined,
  listName: string,
  keyOf: (id: PDFObject | undefined) => Key | undefined,
): Promise<Map<Key, PDFObject>> {
  const entries = new Map<Key, PDFObject>();
  // A set is visited as it grows, and meets each node once.
  const nodes = new Set(root && [root]);
  for (const node of nodes) {
    for (const kid of eachDictAt(node, "Kids")) {
      nodes.add(kid);
    }
    const list = listedAt(node, listName);
    for (let at = 0, value; (value = list[at + 1]); at += 2) {
      const id = keyOf(context.lookup(list[at]));
      if (id !== undefined && !entries.has(id)) {
        entries.set(id, value);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
  return entries;
}

/** Finds the page of each tag. */
import { PDFArray, PDFDict, PDFNumber, type PDFObject } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { dictOf } from "@/engine/pdf/graph";
import { glance, type Identity, identityIn } from "@/engine/pdf/objectStore";
import { dictAt, key, nameAt, numberAt } from "@/engine/pdf/objects";
import { Table } from "@/engine/pdf/table";
import type { Places } from "./places";
import { listedAt, type Node, type Tree, type Visit } from "./tree";

/** Puts each piece of content on its page, and an empty element, such as a cell, beside its like. */
export async function tagPlacer(
  pdf: PdfDocument,
  tree: Tree,
  places: Places,
  parents: Map<number, PDFObject>,
): Promise<Visit> {
  const listedPages = await pagesByElement(pdf, parents);
  const pagesByOrder = new Table<number>();
  let last: { order: number; page: number } | undefined;
  let waiting: Node[] = [];
  function settle(node: Node, page: number): PDFObject[] {
    for (const leaf of [...waiting, node]) {
      tree.place(leaf, page);
    }
    waiting = [];
    last = { order: node.order, page };
    return [];
  }
  return (node, dict) => {
    const { identity, parent, order } = node;
    const kids = listedAt(dict, "K");
    const named = places.pageOf(taggedObject(dict)) ?? places.pageOf(dictAt(dict, "Pg"));
    const page =
      named ?? listedPages.get(identity ?? NaN) ?? pagesByOrder.get(parent?.order ?? NaN);
    if (node.isRepeat || kids.length > 0 || !parent) {
      pagesByOrder.set(order, page);
      // Most elements only mark content of one page. That stays whole, and needs no nodes of its own.
      const only = parent && !node.isRepeat ? pageOfMarks(kids, page, places) : undefined;
      return only === undefined ? kids : settle(node, only);
    }
    const isElement = !!nameAt(dict, "S");
    const own = isElement ? named : page;
    if (own !== undefined) {
      settle(node, own);
    } else if (isElement && last && last.order > parent.order) {
      tree.place(node, last.page);
    } else if (isElement) {
      waiting.push(node);
    }
    return [];
  };
}

/** Undefined unless every kid is marked content, on one and the same page. */
function pageOfMarks(
  kids: PDFObject[],
  parentPage: number | undefined,
  places: Places,
): number | undefined {
  const pages = kids.map((kid) => {
    if (
      kid instanceof PDFDict &&
      kid.has(key("MCID")) &&
      !kid.has(key("Stm")) &&
      !kid.has(key("K"))
    ) {
      return places.pageOf(dictAt(kid, "Pg")) ?? parentPage;
    }
    return kid instanceof PDFNumber ? parentPage : undefined;
  });
  return pages.every((page) => page === pages[0]) ? pages[0] : undefined;
}

/** For elements that do not name their page: each page lists the elements of its content. */
async function pagesByElement(
  { pages, context, pacer }: PdfDocument,
  parents: Map<number, PDFObject>,
): Promise<Table<number, Identity>> {
  const found = new Table<number, Identity>();
  for (const { dict, index } of pages) {
    const elements = context.lookup(parents.get(numberAt(dict, "StructParents") ?? NaN));
    for (const value of new Set(elements instanceof PDFArray ? elements.asArray() : [])) {
      const element = dictOf(glance(context, value));
      if (element && !element.has(key("Pg"))) {
        found.set(identityIn(context, element), index);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
  return found;
}

/** Some writers list an annotation itself, in place of a reference to it. */
export function taggedObject(dict: PDFDict | undefined): PDFDict | undefined {
  return dictAt(dict, "Obj") ?? dict;
}

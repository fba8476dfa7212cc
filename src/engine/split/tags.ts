/** A part keeps the tags of its own content, with their ancestors (ISO 32000-2, 14.7). */
import { PDFArray, type PDFDict, PDFNull, type PDFObject } from "@cantoo/pdf-lib";
import { annotationsOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { dictOf } from "@/engine/pdf/graph";
import { dictAt, key, nameAt, numberAt, valueAt } from "@/engine/pdf/objects";
import { nameTree, numberTree, readNumberTree, spellingOf } from "./keyedTrees";
import { type Part, setEntry, type Withheld } from "./part";
import type { Places } from "./places";
import { listedAt, type Node, Tree } from "./tree";

/** These stand for all of an element's content, that on other pages too. */
const REPLACEMENT_TEXTS = ["ActualText", "E"];

/** Resolves to false where the tags are sound, but no longer what PDF/UA asks of them. */
export async function divideTags(
  pdf: PdfDocument,
  places: Places,
  withheld: Withheld,
): Promise<(part: Part) => Promise<boolean>> {
  const { catalog, context, pacer } = pdf;
  const root = dictAt(catalog, "StructTreeRoot");
  const listedRoot = catalog.get(key("StructTreeRoot"));
  const markInfo = catalog.get(key("MarkInfo"));
  if (!root || !listedRoot) {
    return async () => true;
  }
  const parents = await readNumberTree(pdf, dictAt(root, "ParentTree"));
  const tree = new Tree(pdf, withheld);
  await tree.grow(listedRoot, placer(tree, places, await pagesByElement(pdf, parents)));
  const parentTreeRef = context.nextRef();
  setEntry(root, "ParentTree", parentTreeRef);
  const wholeElements = new Map<PDFDict, PDFDict>();

  function setReplacementTexts(element: PDFDict, isCut: boolean): void {
    if (isCut && !wholeElements.has(element)) {
      wholeElements.set(element, element.clone());
    }
    const whole = wholeElements.get(element);
    for (const name of whole ? REPLACEMENT_TEXTS : []) {
      setEntry(element, name, !isCut && whole?.get(key(name)));
    }
  }

  return async (part) => {
    const branches = await tree.branches(part, ({ dict }) => {
      const tagged = taggedObject(dict);
      return !tagged || places.pageOf(tagged) === undefined || !pdf.discarded.has(tagged);
    });
    const cut = new Set<Node>();
    const ids = new Map<string, PDFObject>();
    const holders = new Set(part.pdf.pages.map(({ dict }) => dict));
    let [firstHeading, hasCutTable] = ["H1", false];
    for (const [node, kids] of [...branches].reverse()) {
      const { dict, value } = node;
      if (pacer.isDue) {
        await pacer.rest();
      }
      if (!dict) {
        continue;
      }
      part.admit(dict);
      if (kids.length > 0) {
        const values = kids.map((kid) => kid.value);
        setEntry(dict, "K", values.length === 1 ? values[0] : context.obj(values));
      }
      if (kids.length < node.kidCount || kids.some((kid) => cut.has(kid))) {
        cut.add(node);
      }
      setReplacementTexts(dict, cut.has(node));
      const id = spellingOf(valueAt(dict, "ID"));
      if (id !== undefined) {
        ids.set(id, value);
      }
      const holder = dictOf(valueAt(dict, "Obj") ?? valueAt(dict, "Stm"));
      if (holder) {
        holders.add(holder);
      }
      const role = roleOf(dict, root);
      firstHeading = /^H\d+$/.test(role) ? role : firstHeading;
      hasCutTable ||= role === "Table" && cut.has(node);
    }
    setEntry(catalog, "StructTreeRoot", branches.size > 0 && listedRoot);
    setEntry(catalog, "MarkInfo", branches.size > 0 && markInfo);
    setEntry(root, "IDTree", nameTree(context, ids));
    context.assign(parentTreeRef, await parentTree(part.pdf, parents, holders));
    // Headings must start at the first level, and a table's cells need their headers.
    return firstHeading === "H1" && !hasCutTable;
  };
}

/** Puts each piece of content on its page, and an empty element, such as a cell, beside its like. */
function placer(
  tree: Tree,
  places: Places,
  listedPages: Map<PDFObject | undefined, number>,
): (node: Node) => PDFObject[] {
  const pages = new Map<Node | undefined, number | undefined>();
  let last: { order: number; page: number } | undefined;
  let waiting: Node[] = [];
  return (node) => {
    const { dict, parent, order } = node;
    const kids = listedAt(dict, "K");
    const named = places.pageOf(taggedObject(dict)) ?? places.pageOf(dictAt(dict, "Pg"));
    const page = named ?? listedPages.get(dict) ?? pages.get(parent);
    if (node.isRepeat || kids.length > 0 || !parent) {
      pages.set(node, page);
      return kids;
    }
    const isElement = !!nameAt(dict, "S");
    const own = isElement ? named : page;
    if (own !== undefined) {
      for (const leaf of [...waiting, node]) {
        tree.place(leaf, own);
      }
      waiting = [];
      last = { order, page: own };
    } else if (isElement && last && last.order > parent.order) {
      tree.place(node, last.page);
    } else if (isElement) {
      waiting.push(node);
    }
    return [];
  };
}

/** For elements that do not name their page: each page lists the elements of its content. */
async function pagesByElement(
  { pages, context, pacer }: PdfDocument,
  parents: Map<number, PDFObject>,
): Promise<Map<PDFObject | undefined, number>> {
  const found = new Map<PDFObject | undefined, number>();
  for (const { dict, index } of pages) {
    const elements = context.lookup(parents.get(numberAt(dict, "StructParents") ?? NaN));
    for (const value of elements instanceof PDFArray ? elements.asArray() : []) {
      const element = dictOf(context.lookup(value));
      if (element && !element.has(key("Pg"))) {
        found.set(element, index);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
  return found;
}

/** The way from each page, annotation and form back to its tags. */
async function parentTree(
  pdf: PdfDocument,
  parents: Map<number, PDFObject>,
  holders: Set<PDFDict>,
): Promise<PDFDict> {
  const { context, discarded, pacer } = pdf;
  const isKept = (value: PDFObject): boolean => {
    const element = context.lookup(value);
    return !!element && !discarded.has(element);
  };
  const own = new Map<number, PDFObject>();
  const annotations = pdf.pages.flatMap((page) => [...annotationsOf(pdf, page)]);
  for (const holder of [...holders, ...annotations]) {
    const number = numberAt(holder, "StructParents") ?? numberAt(holder, "StructParent") ?? NaN;
    const value = parents.get(number);
    const list = context.lookup(value);
    if (list instanceof PDFArray) {
      // An element is found by its position, so one that is left out leaves a null.
      own.set(number, context.obj(list.asArray().map((item) => (isKept(item) ? item : PDFNull))));
    } else if (value && isKept(value)) {
      own.set(number, value);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return numberTree(context, own);
}

/** Some writers list an annotation itself, in place of a reference to it. */
function taggedObject(dict: PDFDict | undefined): PDFDict | undefined {
  return dictAt(dict, "Obj") ?? dict;
}

function roleOf(element: PDFDict, root: PDFDict): string {
  const roles = new Set<string>();
  let role = nameAt(element, "S");
  for (; role !== undefined && !roles.has(role); role = nameAt(dictAt(root, "RoleMap"), role)) {
    roles.add(role);
  }
  return [...roles].at(-1) ?? "";
}

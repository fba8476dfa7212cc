/** A part keeps the tags of its own content, with their ancestors (ISO 32000-2, 14.7). */
import { PDFArray, type PDFDict, PDFNull, type PDFObject } from "@cantoo/pdf-lib";
import { annotationsOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { dictOf } from "@/engine/pdf/graph";
import { glance } from "@/engine/pdf/objectStore";
import { dictAt, key, nameAt, numberAt, removeEntries, valueAt } from "@/engine/pdf/objects";
import { pacedEach } from "@/engine/pdf/paced";
import { nameTree, numberTree, readNumberTree, spellingOf } from "./keyedTrees";
import { type Part, setEntry, type Withheld } from "./part";
import type { Places } from "./places";
import { taggedObject, tagPlacer } from "./tagPlaces";
import { type Node, Tree, type Visit, withKids } from "./tree";

/** These stand for all of an element's content, that on other pages too. */
const REPLACEMENT_TEXTS = ["ActualText", "E"];
const NOTABLE_ENTRIES = ["ID", "Obj", "Stm"].map(key);
const HEADING = /^H\d+$/;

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
  const place = await tagPlacer(pdf, tree, places, parents);
  // A part reads these and the tags that it cuts. The others go into it unread.
  const notable = new Set<Node>();
  const visit: Visit = (node, dict) => {
    if (dict && isNotable(dict, root, places)) {
      notable.add(node);
    }
    return place(node, dict);
  };
  // Copies will do: a tag that loses any kid is given the others anew.
  await tree.grow(listedRoot, visit, (value) => glance(context, value));
  const parentTreeRef = context.nextRef();
  setEntry(root, "ParentTree", parentTreeRef);
  const wholeElements = new Map<PDFDict, PDFDict>();

  function cutDown(element: PDFDict, kids: Node[]): void {
    wholeElements.set(element, element.clone());
    const values = kids.map((kid) => kid.value);
    if (values.length > 0) {
      setEntry(element, "K", values.length === 1 ? values[0] : context.obj(values));
    }
    removeEntries(element, ...REPLACEMENT_TEXTS);
  }

  return async (part) => {
    await pacedEach(pacer, wholeElements, ([element, whole]) =>
      ["K", ...REPLACEMENT_TEXTS].forEach((name) => setEntry(element, name, whole.get(key(name)))),
    );
    wholeElements.clear();
    const branches = await tree.branches(part, (node) => {
      const tagged = notable.has(node) && taggedObject(tree.dictOf(node));
      return !tagged || places.pageOf(tagged) === undefined || !pdf.discarded.has(tagged);
    });
    const cut = new Set<Node>();
    const ids = new Map<string, PDFObject>();
    const holders = new Set(part.pdf.pages.map(({ dict }) => dict));
    let [firstHeading, hasCutTable] = ["H1", false];
    await pacedEach(pacer, withKids(branches), ([node, kids]) => {
      if (node.identity === undefined) {
        return;
      }
      part.admit(node.identity);
      const isCut = kids.length < node.kidCount || kids.some((kid) => cut.has(kid));
      const dict = (isCut || notable.has(node)) && tree.dictOf(node);
      if (!dict) {
        return;
      }
      if (isCut) {
        cut.add(node);
        cutDown(dict, kids);
      }
      const id = spellingOf(valueAt(dict, "ID"));
      if (id !== undefined) {
        ids.set(id, node.value);
      }
      const holder = dictOf(valueAt(dict, "Obj") ?? valueAt(dict, "Stm"));
      if (holder) {
        holders.add(holder);
      }
      const role = roleOf(dict, root);
      firstHeading = HEADING.test(role) ? role : firstHeading;
      hasCutTable ||= role === "Table" && isCut;
    });
    setEntry(catalog, "StructTreeRoot", branches.length > 0 && listedRoot);
    setEntry(catalog, "MarkInfo", branches.length > 0 && markInfo);
    setEntry(root, "IDTree", nameTree(context, ids));
    context.assign(parentTreeRef, await parentTree(part.pdf, parents, holders));
    // Headings must start at the first level, and a table's cells need their headers.
    return firstHeading === "H1" && !hasCutTable;
  };
}

function isNotable(tag: PDFDict, root: PDFDict, places: Places): boolean {
  return (
    NOTABLE_ENTRIES.some((name) => tag.has(name)) ||
    places.pageOf(tag) !== undefined ||
    HEADING.test(roleOf(tag, root))
  );
}

/** The way from each page, annotation and form back to its tags. */
async function parentTree(
  pdf: PdfDocument,
  parents: Map<number, PDFObject>,
  holders: Set<PDFDict>,
): Promise<PDFDict> {
  const { context, discarded, pacer } = pdf;
  const isKept = (value: PDFObject): boolean => !discarded.hasTarget(value);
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

function roleOf(element: PDFDict, root: PDFDict): string {
  const roles = new Set<string>();
  let role = nameAt(element, "S");
  for (; role !== undefined && !roles.has(role); role = nameAt(dictAt(root, "RoleMap"), role)) {
    roles.add(role);
  }
  return [...roles].at(-1) ?? "";
}

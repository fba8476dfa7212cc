/** A part has the bookmarks of its own pages (ISO 32000-2, 12.3.3). */
import { type PDFDict, type PDFObject, PDFRef } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { asDict, key, numberAt } from "@/engine/pdf/objects";
import { holds, setEntry, type Trim, type Withheld } from "./part";
import type { Places } from "./places";
import { type Node, Tree } from "./tree";

interface Bookmark {
  ref: PDFRef;
  dict: PDFDict;
  page: number | undefined;
  isOpen: boolean;
}

export async function divideBookmarks(
  pdf: PdfDocument,
  places: Places,
  withheld: Withheld,
): Promise<Trim> {
  const { catalog, context, pacer } = pdf;
  const tree = new Tree(pdf, withheld);
  const bookmarks = new Map<Node, Bookmark>();
  let lastPage = 0;
  await tree.grow(catalog.get(key("Outlines")) ?? context.obj({}), (node, dict) => {
    const { value, parent } = node;
    if (!dict || node.isRepeat) {
      return [];
    }
    const kids = kidsOf(dict);
    const page = places.pageOpenedBy(dict);
    const ref = value instanceof PDFRef ? value : context.register(dict);
    bookmarks.set(node, { ref, dict, page, isOpen: !parent || (numberAt(dict, "Count") ?? 0) > 0 });
    lastPage = page ?? lastPage;
    // One that opens no page, such as a web address, stays with the bookmark before it.
    if (parent && (page !== undefined || kids.length === 0)) {
      tree.place(node, lastPage);
    }
    return kids;
  });

  return async (part) => {
    const kept = new Map<Bookmark, Bookmark[]>();
    const listOf = new Map<Node | undefined, Bookmark[]>();
    for (const node of await tree.branches(part)) {
      const bookmark = bookmarks.get(node);
      let list = listOf.get(node.parent) ?? [];
      // A chapter that starts in another part gives its place to its sections.
      if (bookmark && (!node.parent || holds(part, bookmark.page ?? part.start))) {
        list.push(bookmark);
        kept.set(bookmark, (list = []));
      }
      listOf.set(node, list);
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    for (const [bookmark, kids] of [...kept].reverse()) {
      part.admit(bookmark.dict);
      link(bookmark, kids);
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    const [root] = kept.keys();
    setEntry(catalog, "Outlines", root?.ref);
  };
}

function kidsOf(parent: PDFDict): PDFObject[] {
  const kids = new Map<PDFDict, PDFObject>();
  let value = parent.get(key("First"));
  for (let kid; value && (kid = asDict(parent.context.lookup(value))) && !kids.has(kid);) {
    kids.set(kid, value);
    value = kid.get(key("Next"));
  }
  return [...kids.values()];
}

/** The kids' own counts must be set already. A closed bookmark's count is negative. */
function link({ ref, dict, isOpen }: Bookmark, kids: Bookmark[]): void {
  let shown = kids.length;
  for (const [index, kid] of kids.entries()) {
    setEntry(kid.dict, "Parent", ref);
    setEntry(kid.dict, "Prev", kids[index - 1]?.ref);
    setEntry(kid.dict, "Next", kids[index + 1]?.ref);
    shown += Math.max(0, numberAt(kid.dict, "Count") ?? 0);
  }
  setEntry(dict, "First", kids[0]?.ref);
  setEntry(dict, "Last", kids.at(-1)?.ref);
  setEntry(dict, "Count", shown > 0 && dict.context.obj(isOpen ? shown : -shown));
}

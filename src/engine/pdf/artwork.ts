/** The objects that pages are drawn from: content, fonts, images and the like. */
import { PDFArray, type PDFDict, type PDFObject, type PDFRef } from "@cantoo/pdf-lib";
import type { Page } from "./document";
import { dictOf, type Graph, type Reached, walk } from "./graph";
import { dictAt, key, nameAt } from "./objects";

/** These have an identity of their own, and lead on to the rest of the document. */
const NOT_ARTWORK = new Set(["Page", "Pages", "Catalog", "Annot", "StructElem", "OCG", "OCMD"]);

export function artworkRoots({ dict }: Page): (PDFObject | undefined)[] {
  return [dict.get(key("Contents")), dict.get(key("Resources"))];
}

export function walkArtwork(
  graph: Graph,
  roots: (PDFObject | undefined)[],
  visit?: (reached: Reached) => void,
): Promise<Set<PDFObject>> {
  return walk(graph, roots, {
    enter(reached) {
      if (NOT_ARTWORK.has(nameAt(dictOf(reached.object), "Type") ?? "")) return false;
      visit?.(reached);
      // A composite font's widths are thousands of small arrays with nothing in them to find.
      return !(reached.via === "W" && reached.object instanceof PDFArray && !reached.ref);
    },
  });
}

/** A copy of the page's resources that also holds `object`, and the name that it got there. */
export function resourcesWith(
  resources: PDFDict,
  object: PDFRef,
): { resources: PDFDict; name: string } {
  const objects = dictAt(resources, "XObject")?.clone() ?? resources.context.obj({});
  let number = 0;
  while (objects.has(key(`Layer${number}`))) number++;
  objects.set(key(`Layer${number}`), object);
  const copy = resources.clone();
  copy.set(key("XObject"), objects);
  return { resources: copy, name: `/Layer${number}` };
}

export function resourcesOf({ dict }: Page): PDFDict {
  return dictAt(dict, "Resources") ?? dict.context.obj({});
}

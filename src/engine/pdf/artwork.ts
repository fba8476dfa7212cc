/** The objects that pages are drawn from: content, fonts, images and the like. */
import {
  PDFArray,
  type PDFDict,
  type PDFObject,
  type PDFRef,
  type PDFStream,
} from "@cantoo/pdf-lib";
import { allAnnotations } from "./annotations";
import { collect, textChunks } from "./bytes";
import type { Page, PdfDocument } from "./document";
import { pageBox } from "./geometry";
import { dictOf, type Graph, type Reached, type Visitor, walk } from "./graph";
import { dictAt, key, nameAt } from "./objects";

/** These have an identity of their own, and lead on to the rest of the document. */
const NOT_ARTWORK = new Set(["Page", "Pages", "Catalog", "Annot", "StructElem", "OCG", "OCMD"]);

export function artworkRoots({ dict }: Page): (PDFObject | undefined)[] {
  return [dict.get(key("Contents")), dict.get(key("Resources"))];
}

export async function appearanceRoots(
  pdf: PdfDocument,
  pages = pdf.pages,
): Promise<(PDFObject | undefined)[]> {
  return (await allAnnotations(pdf, pages)).map((annotation) => annotation.get(key("AP")));
}

export function walkArtwork(
  graph: Graph,
  roots: (PDFObject | undefined)[],
  { visit, leave }: { visit?(reached: Reached): void; leave?: Visitor["leave"] },
): Promise<void> {
  return walk(graph, roots, {
    leave,
    enter(reached) {
      if (NOT_ARTWORK.has(nameAt(dictOf(reached.object), "Type") ?? "")) {
        return false;
      }
      visit?.(reached);
      // A composite font's widths are thousands of small arrays with nothing in them to find.
      return !(reached.via === "W" && reached.object instanceof PDFArray && !reached.ref);
    },
  });
}

export function resourcesOf({ dict }: Page): PDFDict {
  return dictAt(dict, "Resources") ?? dict.context.obj({});
}

/** A form that draws what the page does. Nothing that its content leaves undone can reach outside it. */
export async function pageAsForm(
  { context, pacer }: Graph,
  page: Page,
  content: string,
): Promise<PDFStream> {
  const dict = {
    Subtype: "Form",
    BBox: pageBox(page.dict, "MediaBox"),
    Resources: resourcesOf(page),
  };
  return context.stream(await collect(textChunks(content), pacer), dict);
}

/** The operators that draw these forms in order, and `base` with the forms added to it. */
export function layered(base: PDFDict, forms: PDFRef[]): { resources: PDFDict; drawing: string } {
  const objects = dictAt(base, "XObject")?.clone() ?? base.context.obj({});
  let number = 0;
  const draws = forms.map((form) => {
    while (objects.has(key(`Layer${number}`))) {
      number++;
    }
    objects.set(key(`Layer${number}`), form);
    return `q /Layer${number} Do Q`;
  });
  const resources = base.clone();
  resources.set(key("XObject"), objects);
  return { resources, drawing: draws.join(" ") };
}

/** Puts pictures in place of pages' content. Boxes and rotation stay, so bookmarks and live notes fit. */
import type { PDFDict, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { annotationsOf, kindOf } from "@/engine/pdf/annotations";
import { artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { concatenate, fit, type Matrix, pageBox, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { dictOf } from "@/engine/pdf/graph";
import { asDict, dictAt, key, nameAt, removeEntries, valuesOf } from "@/engine/pdf/objects";
import { holdsComment, removeAnnotations } from "@/engine/steps/removeAnnotations";
import type { Workbench } from "@/engine/workbench/workbench";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import type { Candidate } from "./candidates";
import { lossesOf } from "./losses";

export interface Picture {
  /** An image, or a form that fills the unit square. */
  object: PDFStream;
  /** Places it, where it does not simply fill the visible page. */
  matrix?: Matrix;
}

export async function replacePages(
  bench: Workbench,
  pictures: Map<Candidate, Picture>,
): Promise<void> {
  if (pictures.size === 0) {
    return;
  }
  const { pdf, limitations } = bench;
  if (await anyHasLayers(pdf, [...pictures.keys()])) {
    limitations.add("layersLost");
  }
  const contents = new Map<string, PDFRef>();
  const retired: PDFDict[] = [];
  for (const [candidate, picture] of pictures) {
    for (const [page, overlay] of candidate.alike) {
      for (const loss of lossesOf(bench, page, overlay, candidate.survey)) {
        bench.pictures.losses.add(loss);
      }
      showPicture(pdf, page, picture, contents);
      for (const annotation of annotationsOf(pdf, page)) {
        if (kindOf(annotation) === "link") {
          retired.push(annotation);
        }
      }
      for (const annotation of overlay.baked) {
        retired.push(annotation);
      }
      if (overlay.baked.some(holdsComment)) {
        limitations.add("commentsLost");
      }
      for (const annotation of overlay.live) {
        bench.leftLive.add(annotation);
      }
      bench.pictures.pageCount++;
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  }

  if (bench.pictures.pageCount === pdf.pages.length) {
    removeEntries(pdf.catalog, "StructTreeRoot", "MarkInfo");
    if (bench.leftLive.size === 0) {
      removeEntries(pdf.catalog, "OCProperties");
    }
  }
  await removeAnnotations(bench, retired);
  for (const loss of PICTURE_LOSSES) {
    limitations.add(loss);
  }
}

/** Changes the page's own dictionary alone. Pages of one size share their `contents`. */
export function showPicture(
  { context }: PdfDocument,
  page: Page,
  { object, matrix = fit(UNIT_SQUARE, pageBox(page.dict)) }: Picture,
  contents = new Map<string, PDFRef>(),
): void {
  const drawing = `q ${concatenate(matrix)} /Picture Do Q`;
  const content = contents.get(drawing) ?? context.register(context.stream(drawing));
  contents.set(drawing, content);
  removeEntries(page.dict, "Group", "StructParents", "Thumb", "PieceInfo");
  page.dict.set(key("Contents"), content);
  page.dict.set(key("Resources"), context.obj({ XObject: { Picture: context.register(object) } }));
}

async function anyHasLayers(pdf: PdfDocument, candidates: Candidate[]): Promise<boolean> {
  let hasLayers = false;
  const roots = dictAt(pdf.catalog, "OCProperties")
    ? candidates.flatMap(({ page, overlay }) => [...artworkRoots(page), overlay.form])
    : [];
  await walkArtwork(pdf, roots, {
    visit({ object, via }) {
      const dict = dictOf(object);
      hasLayers ||=
        !!dict?.has(key("OC")) ||
        (via === "Properties" &&
          valuesOf(dict).some((value) => nameAt(asDict(value), "Type")?.startsWith("OC")));
    },
  });
  return hasLayers;
}

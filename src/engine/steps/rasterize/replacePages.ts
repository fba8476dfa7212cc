/** Puts pictures in place of pages' content. Boxes and rotation stay, so bookmarks and live notes fit. */
import type { PDFDict, PDFRef } from "@cantoo/pdf-lib";
import { annotationsOf, kindOf } from "@/engine/pdf/annotations";
import { concatenate } from "@/engine/pdf/geometry";
import { key, removeEntries } from "@/engine/pdf/objects";
import { type FileRange, FileStream } from "@/engine/pdf/streams";
import { holdsComment, removeAnnotations } from "@/engine/steps/removeAnnotations";
import type { Workbench } from "@/engine/steps/workbench";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import type { Candidate } from "./candidates";
import type { PictureLayout } from "./picture";

export interface StoredPicture {
  range: FileRange;
  layout: PictureLayout;
}

export async function replacePages(
  bench: Workbench,
  pictures: Map<Candidate, StoredPicture>,
): Promise<void> {
  if (pictures.size === 0) return;
  const { pdf, limitations } = bench;
  const { context } = pdf;
  const contents = new Map<string, PDFRef>();
  const retired: PDFDict[] = [];

  for (const [{ alike, hasLayers }, { range, layout }] of pictures) {
    const image = context.obj({
      Type: "XObject",
      Subtype: "Image",
      Width: layout.width,
      Height: layout.height,
      ColorSpace: layout.components === 1 ? "DeviceGray" : "DeviceRGB",
      BitsPerComponent: 8,
      Filter: "DCTDecode",
    });
    const Picture = context.register(new FileStream(image, range));
    const drawing = `q ${concatenate(layout.matrix)} /Picture Do Q`;
    const content = contents.get(drawing) ?? context.register(context.stream(drawing));
    contents.set(drawing, content);
    if (hasLayers) limitations.add("layersLost");

    for (const [page, { baked, live }] of alike) {
      removeEntries(page.dict, "Group", "StructParents", "Thumb", "PieceInfo");
      page.dict.set(key("Contents"), content);
      page.dict.set(key("Resources"), context.obj({ XObject: { Picture } }));
      for (const annotation of annotationsOf(pdf, page))
        if (kindOf(annotation) === "link") retired.push(annotation);
      for (const annotation of baked) retired.push(annotation);
      if (baked.some(holdsComment)) limitations.add("commentsLost");
      for (const annotation of live) bench.leftLive.add(annotation);
      bench.pictures.pageCount++;
      if (pdf.pacer.isDue) await pdf.pacer.rest();
    }
  }

  await removeAnnotations(bench, retired);
  if (bench.pictures.pageCount === pdf.pages.length) {
    removeEntries(pdf.catalog, "StructTreeRoot", "MarkInfo");
    if (bench.leftLive.size === 0) removeEntries(pdf.catalog, "OCProperties");
  }
  for (const loss of PICTURE_LOSSES) limitations.add(loss);
}

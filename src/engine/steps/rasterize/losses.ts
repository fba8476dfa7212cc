/** What one page really has to lose by becoming a picture. */
import { annotationsOf, kindOf } from "@/engine/pdf/annotations";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { dictAt, key } from "@/engine/pdf/objects";
import type { Survey } from "@/engine/pdf/survey";
import type { Overlay } from "@/engine/steps/bakeAppearances";
import type { Workbench } from "@/engine/workbench/workbench";
import { PICTURE_LOSSES, type PictureLoss } from "@/types/vocabulary";

export function lossesOf(
  { pdf, limitations }: Workbench,
  page: Page,
  { baked }: Overlay,
  survey: Survey | undefined,
): PictureLoss[] {
  const resources = dictAt(page.dict, "Resources");
  const isLost: Record<PictureLoss, boolean> = {
    // A page without a survey has no image, and keeps only the fonts and forms that it names.
    textLost: survey
      ? survey.characters > 0
      : ["Font", "XObject"].some((kind) => dictAt(resources, kind)?.keys().length),
    linksLost: [...annotationsOf(pdf, page)].some((annotation) => kindOf(annotation) === "link"),
    formsLost: baked.some((annotation) => kindOf(annotation) === "widget"),
    annotationsLost: baked.some((annotation) => kindOf(annotation) === "markup"),
    accessibilityLost: isTagged(pdf),
    signaturesLost: limitations.has("signaturesRemoved"),
  };
  return PICTURE_LOSSES.filter((loss) => isLost[loss]);
}

/** Careless writers leave out a page's StructParents, so any page of a tagged document counts. */
export function isTagged({ catalog }: PdfDocument): boolean {
  return !!dictAt(catalog, "StructTreeRoot")?.has(key("K"));
}

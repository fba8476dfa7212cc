/** Tells the pages that lose nothing as pictures, and those that are one already. */
import { annotationsOf } from "@/engine/pdf/annotations";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import {
  type Box,
  heightOf,
  pageBox,
  transformBox,
  UNIT_SQUARE,
  widthOf,
} from "@/engine/pdf/geometry";
import { asName, dictAt, key } from "@/engine/pdf/objects";
import { type SoleJpeg, soleJpeg } from "@/engine/pdf/pageKinds";
import type { Survey } from "@/engine/pdf/survey";
import type { Candidate } from "@/engine/steps/rasterize/candidates";
import { isTagged } from "@/engine/steps/rasterize/losses";

/** Scanners round the page and the image differently. */
const EDGE_TOLERANCE = 0.005;
const CHANGES_THE_LOOK = ["SMask", "Mask", "OC"].map(key);

/** It has no text, not even invisible text, and no link, field, markup or tag. */
export function hasOnlyImages(pdf: PdfDocument, page: Page, survey: Survey | undefined): boolean {
  const [annotation] = annotationsOf(pdf, page);
  return (
    !!survey?.isOnlyImages &&
    survey.images.length > 0 &&
    survey.characters === 0 &&
    !annotation &&
    !isTagged(pdf)
  );
}

/** The JPEG that fills the page and is all that shows. Once shrunk, it is the page's picture. */
export function wholePageJpeg({ page, survey, overlay }: Candidate): SoleJpeg | undefined {
  const jpeg = survey && !overlay.form ? soleJpeg(survey) : undefined;
  if (!jpeg) {
    return undefined;
  }
  const { stream, matrix, box } = jpeg;
  const area = pageBox(page.dict);
  const isSquareToPage =
    (matrix[1] === 0 && matrix[2] === 0) || (matrix[0] === 0 && matrix[3] === 0);
  const fillsPage =
    isSquareToPage && isAbout(transformBox(UNIT_SQUARE, matrix), area) && isAbout(box, area);
  const hasOwnDefaults = dictAt(dictAt(page.dict, "Resources"), "ColorSpace")
    ?.keys()
    .some((name) => asName(name)?.startsWith("Default"));
  return fillsPage && !hasOwnDefaults && !CHANGES_THE_LOOK.some((name) => stream.dict.has(name))
    ? jpeg
    : undefined;
}

function isAbout(box: Box, area: Box): boolean {
  const slack = [widthOf(area) * EDGE_TOLERANCE, heightOf(area) * EDGE_TOLERANCE];
  return box.every((edge, side) => Math.abs(edge - (area[side] ?? 0)) <= (slack[side % 2] ?? 0));
}

/** What kind of file this is, and what pictures of its pages would cost. */
import type { Inspection } from "@/types/engine";
import type { ContentType, PictureLoss } from "@/types/vocabulary";

/** The first rule that matches wins. */
export function contentType(file: Inspection): ContentType {
  if (file.formFieldCount > 0 && file.imagePageRatio < 0.5) return "form";
  if (file.annotationCount > 0) return "annotated";
  if (file.imagePageRatio >= 0.8 && file.textCharsPerPage < 50) return "scanned";
  if (file.imagePageRatio <= 0.2) return "textVector";
  return "mixed";
}

/** The verdict, or a sharper one where the file allows it. It picks the advisor's sentence. */
export type Portrait =
  ContentType | "phonePhotos" | "blackAndWhiteScan" | "searchableScan" | "textWithHeavyPictures";

export function portrait(file: Inspection): Portrait {
  if (file.traits.isPhonePhotos) return "phonePhotos";
  if (file.traits.isBlackAndWhiteScan) return "blackAndWhiteScan";
  if (file.traits.isSearchableScan) return "searchableScan";
  const type = contentType(file);
  const picturesDominate = file.traits.bytes.pictures > file.sizeBytes / 2;
  return type === "textVector" && picturesDominate ? "textWithHeavyPictures" : type;
}

/** Those of the six losses that touch this file. */
export function lossesThatMatter(file: Inspection): PictureLoss[] {
  const touched: Record<PictureLoss, boolean> = {
    textLost: file.textCharsPerPage > 0,
    linksLost: file.traits.hasLinks,
    formsLost: file.formFieldCount > 0,
    annotationsLost: file.annotationCount > 0,
    accessibilityLost: file.traits.isTagged,
    signaturesLost: file.hasSignature,
  };
  return (Object.keys(touched) as PictureLoss[]).filter((loss) => touched[loss]);
}

/** What kind of file this is. */
import type { Inspection } from "@/types/engine";
import type { ContentType } from "@/types/vocabulary";

/** The first rule that matches wins. */
export function contentType(file: Inspection): ContentType {
  if (file.formFieldCount > 0 && file.imagePageRatio < 0.5) {
    return "form";
  }
  if (file.annotationCount > 0) {
    return "annotated";
  }
  if (file.imagePageRatio >= 0.8 && file.textCharsPerPage < 50) {
    return "scanned";
  }
  if (file.imagePageRatio <= 0.2) {
    return "textVector";
  }
  return "mixed";
}

/** The verdict, or a sharper one where the file allows it. It picks the advisor's sentence. */
export type ContentKind =
  ContentType | "phonePhotos" | "blackAndWhiteScan" | "searchableScan" | "textWithHeavyImages";

export function contentKind(file: Inspection): ContentKind {
  if (file.traits.isPhonePhotos) {
    return "phonePhotos";
  }
  if (file.traits.isBlackAndWhiteScan) {
    return "blackAndWhiteScan";
  }
  if (file.traits.isSearchableScan) {
    return "searchableScan";
  }
  const type = contentType(file);
  const imagesDominate = file.traits.bytes.pictures > file.sizeBytes / 2;
  return type === "textVector" && imagesDominate ? "textWithHeavyImages" : type;
}

/** What the size alone says, before anything is measured. */
import type { Preset, SizeHint } from "@/types/vocabulary";
import { exceeds, MB, type SizeLimits } from "./sizes";

/** Base64 and its line breaks add this much to an attachment. */
const MAIL_ENCODING_FACTOR = 1.37;

export function sizeHints(sizeBytes: number, pageCount: number, limits: SizeLimits): SizeHint[] {
  const hints: SizeHint[] = [];
  if (exceeds(sizeBytes, limits.emailLimitMB)) {
    hints.push("overEmailLimit");
  }
  if (exceeds(sizeBytes, limits.uploadLimitMB)) {
    hints.push("overUploadLimit");
  }
  if (sizeBytes / pageCount > MB) {
    hints.push("heavyPages");
  }
  return hints;
}

export function recommendedPreset(sizeBytes: number, { emailLimitMB }: SizeLimits): Preset {
  if (!exceeds(sizeBytes, emailLimitMB)) {
    return "best";
  }
  if (!exceeds(sizeBytes, 2 * emailLimitMB)) {
    return "balanced";
  }
  if (!exceeds(sizeBytes, 5 * emailLimitMB)) {
    return "smallLegible";
  }
  return "smallest";
}

/** Within the e-mail limit as a file, but over it once encoded for mail. */
export function mailEncodingMayExceed(sizeBytes: number, { emailLimitMB }: SizeLimits): boolean {
  return (
    !exceeds(sizeBytes, emailLimitMB) && exceeds(sizeBytes * MAIL_ENCODING_FACTOR, emailLimitMB)
  );
}

import type { ErrorName } from "@/types/errors";
import type { Shell } from "@/types/vocabulary";

/** Why a file may not be split, or null. A shell's content is not on its pages. */
export function splitRefusal(
  file: { hasSignature: boolean; shell: Shell | null },
  signatureWarningAccepted: boolean,
): ErrorName | null {
  if (file.shell) {
    return file.shell === "portfolio" ? "Portfolio" : "DynamicXfa";
  }
  return file.hasSignature && !signatureWarningAccepted ? "SignatureWarningRequired" : null;
}

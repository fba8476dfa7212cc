import type { Inspection } from "@/types/engine";
import type { Traits } from "@/types/records";

/** What the engine finds in a plain page of 1 kB, but for the facts and traits given. */
export function inspection(
  facts: Partial<Inspection> = {},
  traits: Partial<Traits> = {},
): Inspection {
  const sizeBytes = facts.sizeBytes ?? 1_000;
  return {
    sizeBytes,
    pageCount: 1,
    isEncrypted: false,
    needsOpenPassword: false,
    hasRestrictions: false,
    hasSignature: false,
    formFieldCount: 0,
    annotationCount: 0,
    imagePageRatio: 0,
    textCharsPerPage: 0,
    traits: {
      bytes: { pictures: 0, fonts: 0, content: sizeBytes, other: 0 },
      isSearchableScan: false,
      isBlackAndWhiteScan: false,
      isPhonePhotos: false,
      hasLinks: false,
      isTagged: false,
      emptyFieldCount: 0,
      emptySignatureCount: 0,
      shell: null,
      ...traits,
    },
    ...facts,
  };
}

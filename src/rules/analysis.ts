/** Between what the engine measures and the two records of the data model. */
import type { Inspection } from "@/types/engine";
import type { Analysis, SourceDocument } from "@/types/records";
import { contentType } from "./contentAdvisor";
import { recommendedPreset, sizeHints } from "./sizeAdvisor";
import type { SizeLimits } from "./sizes";

type Identity = Pick<SourceDocument, "id" | "originalName" | "sandboxPath" | "importedAt">;

export interface AnalysedSource {
  source: SourceDocument;
  analysis: Analysis;
}

/** The hints and the recommendation follow the limits, so call it again when those change. */
export function describeSource(
  identity: Identity,
  file: Inspection,
  limits: SizeLimits,
): AnalysedSource {
  const { imagePageRatio, textCharsPerPage, traits, ...counts } = file;
  const analysis: Analysis = {
    sourceId: identity.id,
    contentType: contentType(file),
    imagePageRatio,
    textCharsPerPage,
    sizeHints: sizeHints(file.sizeBytes, file.pageCount, limits),
    recommendedPreset: recommendedPreset(file.sizeBytes, limits),
    traits,
  };
  return { source: { ...identity, ...counts }, analysis };
}

export function inspectionOf({ source, analysis }: AnalysedSource): Inspection {
  const { imagePageRatio, textCharsPerPage, traits } = analysis;
  return { ...source, imagePageRatio, textCharsPerPage, traits };
}

/** What a run will do to a file, and whether it may start. Options shows it; the engine obeys it. */
import type { Inspection } from "@/types/engine";
import type { ErrorName } from "@/types/errors";
import type { ChoiceForecast } from "@/types/forecast";
import type { JobOptions } from "@/types/records";
import type { ContentType, Shell, Workflow } from "@/types/vocabulary";
import type { AnalysedSource } from "./analysis";
import { forecastFor, makesPictures, type Outlook } from "./forecastAdvice";
import { presetSettings } from "./presets";
import { choiceIn, picturesEveryPage } from "./target";

export interface Plan {
  workflow: Workflow;
  options: JobOptions;
}

function mayRasterize({ workflow, options }: Plan): boolean {
  if (workflow === "correction") {
    return options.allowRasterize;
  }
  return (
    workflow === "compress" &&
    options.preset !== null &&
    presetSettings({ preset: options.preset, keepSmallerPages: false }).pictures !== "none"
  );
}

/** The pictures to warn of: as they are measured, or as possible until they are. Null for none. */
export function picturesAhead(
  plan: Plan,
  contentType: ContentType,
  outlook: Outlook | null,
): ChoiceForecast | "possible" | null {
  if (!mayRasterize(plan)) {
    return null;
  }
  const choice = choiceIn(plan.options);
  if (choice && outlook) {
    return makesPictures(outlook, choice) ? forecastFor(outlook.forecast, choice) : null;
  }
  // Balanced makes pictures only of pages that are nothing but images.
  return !choice || picturesEveryPage(choice.preset) || contentType === "scanned"
    ? "possible"
    : null;
}

export type ProtectionFate =
  "unprotected" | "passwordKept" | "restrictionsKept" | "protectionRemoved";

export function protectionFate(
  file: Pick<Inspection, "isEncrypted" | "needsOpenPassword">,
  { workflow, options }: Plan,
): ProtectionFate {
  if (!file.isEncrypted) {
    return "unprotected";
  }
  if (workflow === "correction") {
    return "protectionRemoved";
  }
  if (file.needsOpenPassword) {
    return "passwordKept";
  }
  return workflow === "signingReady" && options.removeRestrictions
    ? "protectionRemoved"
    : "restrictionsKept";
}

/** Why the run may not start, or null. */
export function refusal(
  file: { hasSignature: boolean; shell: Shell | null },
  plan: Plan,
): ErrorName | null {
  const { workflow, options } = plan;
  // Only the lossless preset leaves XFA alone, and only while there is no signature to remove.
  const keepsXfa = workflow === "compress" && !mayRasterize(plan) && !file.hasSignature;
  if (file.shell === "dynamicXfa" && !keepsXfa) {
    return "DynamicXfa";
  }
  const dropsAttachments =
    workflow === "metadata" || (workflow === "signingReady" && options.stripMetadata);
  if (file.shell === "portfolio" && dropsAttachments) {
    return "Portfolio";
  }
  if (file.hasSignature && !options.signatureWarningAccepted) {
    return "SignatureWarningRequired";
  }
  return null;
}

/** Whether compress would run with these options, once a signature warning is accepted. */
export function canCompress({ source, analysis }: AnalysedSource, options: JobOptions): boolean {
  return !refusal(
    { ...source, ...analysis.traits },
    { workflow: "compress", options: { ...options, signatureWarningAccepted: true } },
  );
}

import type { JobOptions } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import type { Settings } from "./settings";

export const DEFAULT_SETTINGS: Settings = {
  suffix: "-ready",
  defaultPreset: "balanced",
  emailLimitMB: 10,
  uploadLimitMB: 20,
};

export function defaultOptions(workflow: Workflow, settings: Settings): JobOptions {
  return {
    preset: workflow === "compress" ? settings.defaultPreset : null,
    target: null,
    fitsTarget: false,
    keepSmallerPages: false,
    flatten: true,
    stripMetadata: true,
    removeRestrictions: true,
    includeAnnotations: true,
    allowRasterize: false,
    signatureWarningAccepted: false,
  };
}

import type { Preset, Workflow } from "@/types/vocabulary";

export const workflows: Record<Workflow, { name: string; purpose: string; done: string }> = {
  signingReady: {
    name: "Signing-Ready",
    purpose: "Fix a PDF that a signing service or portal rejects",
    done: "Signing-ready copy made",
  },
  correction: {
    name: "Correction Copy",
    purpose: "Reopen a signed or locked PDF to correct and sign again",
    done: "Correction copy made",
  },
  compress: {
    name: "Compress",
    purpose: "Shrink it to fit an e-mail or upload limit",
    done: "Compressed copy made",
  },
  flatten: {
    name: "Flatten",
    purpose: "Fix form values and markups onto the page",
    done: "Flattened copy made",
  },
  metadata: {
    name: "Remove Metadata",
    purpose: "Clear the author and other hidden details",
    done: "Metadata removed",
  },
};

export const presets: Record<Preset, { name: string; effect: string }> = {
  best: { name: "Best Quality", effect: "Tidies the file. Every page stays as it is." },
  balanced: { name: "Balanced", effect: "Resamples scans and photos. Text pages stay text." },
  smallLegible: {
    name: "Small but Legible",
    effect: "Every page becomes a picture. Small print stays clear.",
  },
  smallest: {
    name: "Smallest File",
    effect: "Every page becomes a coarse picture. Small print blurs.",
  },
};

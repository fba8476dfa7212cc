import type { Preset, Workflow } from "@/types/vocabulary";

export const workflows: Record<Workflow, { name: string; purpose: string; done: string }> = {
  signingReady: {
    name: "Signing-Ready",
    purpose: "Fix a PDF that a portal rejects",
    done: "Signing-ready copy made",
  },
  correction: {
    name: "Correction Copy",
    purpose: "Reopen a signed or locked PDF",
    done: "Correction copy made",
  },
  compress: {
    name: "Compress",
    purpose: "Fit an e-mail or upload limit",
    done: "Compressed copy made",
  },
  flatten: {
    name: "Flatten",
    purpose: "Lock in form values and markups",
    done: "Flattened copy made",
  },
  metadata: {
    name: "Remove Metadata",
    purpose: "Clear the author and hidden details",
    done: "Metadata removed",
  },
};

export const presets: Record<Preset, { name: string; effect: string }> = {
  best: { name: "Best Quality", effect: "Tidies the file. Pages stay as they are." },
  balanced: { name: "Balanced", effect: "Shrinks picture pages. Text pages stay." },
  smallLegible: {
    name: "Small but Legible",
    effect: "All pages as pictures. Small print is clear.",
  },
  smallest: {
    name: "Smallest File",
    effect: "All pages as pictures. Small print blurs.",
  },
};

import type { Workflow } from "@/types/vocabulary";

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

/** Each workflow as its list of steps. Whatever they leave is then written as one fresh revision. */
import { type Plan, protectionFate, type ProtectionFate } from "@/rules/beforeRun";
import { PRESET_RULES } from "@/rules/presets";
import type { JobOptions } from "@/types/records";
import type { PdfDocument } from "./pdf/document";
import { allFields } from "./pdf/fields";
import { compressRawStreams } from "./steps/compressRawStreams";
import { refuseDamagedPages } from "./steps/damagedPages";
import { deduplicate } from "./steps/deduplicate";
import { flatten } from "./steps/flatten";
import { forgetFileId } from "./steps/forgetFileId";
import { keepArchivalLayout } from "./steps/keepArchivalLayout";
import { noteActiveContent } from "./steps/metadata/noteActiveContent";
import { stripMetadata } from "./steps/metadata/stripMetadata";
import { pruneResources } from "./steps/pruneResources";
import { rasterize, rasterizeDamagedPages } from "./steps/rasterize/rasterize";
import { removeProtection } from "./steps/removeProtection";
import { removeSignatureFields, removeSignatures } from "./steps/removeSignatures";
import { withdrawBrokenClaims } from "./steps/withdrawBrokenClaims";
import type { Step, Workbench } from "./steps/workbench";

const OPEN = [keepArchivalLayout, pruneResources, refuseDamagedPages, removeSignatures];

/** Best Quality, which every other preset includes. */
export const LOSSLESS = [...OPEN, deduplicate, compressRawStreams];

export interface Recipe {
  steps: Step[];
  /** The step that renders page after page, and so takes nearly all of the time. */
  slowStep?: Step;
}

export function recipeFor(pdf: PdfDocument, plan: Plan): Recipe {
  const { workflow, options } = plan;
  const unprotect = fateOf(pdf, plan) === "protectionRemoved" ? [removeProtection] : [];
  switch (workflow) {
    case "compress":
      return compress(pdf, options);
    case "flatten":
      return { steps: [...OPEN, flatten(options), withdrawBrokenClaims, compressRawStreams] };
    case "metadata":
      return { steps: [...OPEN, stripMetadata({ keepsInvoice: false })] };
    case "signingReady": {
      const flattening = options.flatten ? [flatten(options)] : [];
      const stripping = options.stripMetadata
        ? stripMetadata({ keepsInvoice: true })
        : noteActiveContent;
      return {
        steps: [
          ...OPEN,
          ...unprotect,
          ...flattening,
          stripping,
          noteFields,
          withdrawBrokenClaims,
          compressRawStreams,
        ],
      };
    }
    case "correction":
      return {
        steps: [
          keepArchivalLayout,
          pruneResources,
          ...unprotect,
          removeSignatureFields,
          rasterizeDamagedPages(options),
          withdrawBrokenClaims,
          forgetFileId,
        ],
      };
  }
}

function compress(pdf: PdfDocument, { preset, keepSmallerPages }: JobOptions): Recipe {
  const rule = preset && PRESET_RULES[preset].picture;
  if (!rule) return { steps: LOSSLESS };
  const slowStep = rasterize({ rule, keepSmallerPages, budgetBytes: pdf.sizeBytes });
  // Deflating a page is wasted on one that becomes a picture, unless the two are to be compared.
  const steps = keepSmallerPages
    ? [...LOSSLESS, slowStep]
    : [...OPEN, deduplicate, slowStep, compressRawStreams];
  return { steps, slowStep };
}

export function fateOf({ security }: PdfDocument, plan: Plan): ProtectionFate {
  return protectionFate(
    { isEncrypted: !!security, needsOpenPassword: !!security?.needsOpenPassword },
    plan,
  );
}

async function noteFields({ pdf, limitations }: Workbench): Promise<void> {
  if ((await allFields(pdf)).length > 0) limitations.add("fieldsKept");
}

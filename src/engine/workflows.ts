/** Each workflow as its list of steps. Whatever they leave is then written as one fresh revision. */
import { type Plan, protectionFate, type ProtectionFate } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { compressGoal } from "@/rules/target";
import type { JobOptions } from "@/types/records";
import { losslessStepsLeft, shrink } from "./compress/compress";
import type { PdfDocument } from "./pdf/document";
import { allFields } from "./pdf/fields";
import { compressRawStreams } from "./steps/compressRawStreams";
import { flatten } from "./steps/flatten";
import { forgetFileId } from "./steps/forgetFileId";
import { keepArchivalLayout } from "./steps/keepArchivalLayout";
import { noteActiveContent } from "./steps/metadata/noteActiveContent";
import { stripMetadata } from "./steps/metadata/stripMetadata";
import { OPENING_STEPS } from "./steps/opening";
import { pruneResources } from "./steps/pruneResources";
import { rasterizeDamagedPages } from "./steps/rasterize/rasterizeDamagedPages";
import { removeProtection } from "./steps/removeProtection";
import { removeSignatureFields } from "./steps/removeSignatures";
import { withdrawBrokenClaims } from "./steps/withdrawBrokenClaims";
import type { Step, Workbench } from "./workbench/workbench";

export interface Recipe {
  steps: Step[];
  /** The step that renders page after page, and so takes nearly all of the time. */
  slowStep?: Step;
}

export function recipeFor(bench: Workbench, plan: Plan): Recipe {
  const { workflow, options } = plan;
  const unprotect = fateOf(bench.pdf, plan) === "protectionRemoved" ? [removeProtection] : [];
  switch (workflow) {
    case "compress":
      return compress(bench, options);
    case "flatten":
      return {
        steps: [...OPENING_STEPS, flatten(options), withdrawBrokenClaims, compressRawStreams],
      };
    case "metadata":
      return { steps: [...OPENING_STEPS, stripMetadata({ keepsInvoice: false })] };
    case "signingReady": {
      const flattening = options.flatten ? [flatten(options)] : [];
      const stripping = options.stripMetadata
        ? stripMetadata({ keepsInvoice: true })
        : noteActiveContent;
      return {
        steps: [
          ...OPENING_STEPS,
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

function compress(bench: Workbench, options: JobOptions): Recipe {
  const lossless = losslessStepsLeft(bench);
  if (options.preset === "best") {
    return { steps: lossless };
  }
  const slowStep = shrink(compressGoal(options, DEFAULT_SETTINGS));
  return { steps: [...lossless, slowStep], slowStep };
}

export function fateOf({ security }: PdfDocument, plan: Plan): ProtectionFate {
  return protectionFate(
    { isEncrypted: !!security, needsOpenPassword: !!security?.needsOpenPassword },
    plan,
  );
}

async function noteFields({ pdf, limitations }: Workbench): Promise<void> {
  if ((await allFields(pdf)).length > 0) {
    limitations.add("fieldsKept");
  }
}

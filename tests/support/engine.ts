/** The real engine on Node's ports, for one test file. */
import { join } from "node:path";
import { afterAll } from "vitest";
import { createPdfEngine } from "@/engine/pdfEngine";
import { createNodePorts } from "@/platform/node/ports";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import type { EngineJob } from "@/types/engine";
import type { JobOptions } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import { newFolder } from "./fixtures";

export const ports = createNodePorts();
export const engine = createPdfEngine(ports);
export const NEVER = new AbortController().signal;
afterAll(() => ports.dispose());

type Choices = Partial<JobOptions> & { password?: string };

/** With the default options, and the signature warning accepted. */
export function jobFor(
  path: string,
  workflow: Workflow,
  { password, ...options }: Choices = {},
): EngineJob {
  const folder = newFolder();
  return {
    source: { path, password },
    workflow,
    options: {
      ...defaultOptions(workflow, DEFAULT_SETTINGS),
      signatureWarningAccepted: true,
      ...options,
    },
    partialPath: join(folder, "copy.partial"),
    outputPath: join(folder, "copy.pdf"),
  };
}

export async function run(path: string, workflow: Workflow, choices?: Choices) {
  const job = jobFor(path, workflow, choices);
  const outcome = await engine.run(job, () => {}, NEVER);
  if (outcome.state !== "succeeded") {
    throw new Error("The job was cancelled");
  }
  return { ...outcome.copy, path: job.outputPath };
}

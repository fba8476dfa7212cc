/** What the test files share: a scenario must end on Hermes exactly as it ends in Node. */
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import type { JobOptions } from "@/types/records";
import type { Workflow } from "@/types/vocabulary";
import { save } from "../../support/fixtures";
import type { Call } from "../scenarios/engine";
import type { Request } from "../vm/perform";
import { type Harness, openHarness } from "./harness";
import { vm } from "./vm";

/** With nothing cached, Babel goes through every library. */
const FIRST_BUILD_TIMEOUT_MS = 600_000;

export const SOURCE = "source.pdf";
export const testOnHermes = test.skipIf(!vm);

/** Bytes as a checksum, so that a difference is quick to find and short to read. */
function summary(value) {
  if (value instanceof Uint8Array) {
    return `${value.length} bytes, ${createHash("sha256").update(value).digest("hex")}`;
  }
  if (Array.isArray(value)) {
    return value.map(summary);
  }
  return value instanceof Object
    ? Object.fromEntries(Object.entries(value).map(([key, item]) => [key, summary(item)]))
    : value;
}

/** Gives a function that runs a scenario of this file, checks it, and returns Hermes's outcome. */
export function scenariosIn(module: string) {
  let harness: Harness;
  beforeAll(async () => {
    harness = await openHarness(module);
    return harness.dispose;
  }, FIRST_BUILD_TIMEOUT_MS);
  return async (request: Request) => {
    const { node, hermes, timing, unrecorded } = await harness.run(request);
    const clues = unrecorded.map((key) => `, only Hermes asked for ${key}`).join("");
    expect(summary(hermes), `Hermes against Node${clues}`).toEqual(summary(node));
    return { ...hermes, timing };
  };
}

type Choices = Partial<JobOptions> & { password?: string };

/** A `run` of SOURCE to `outputPath`, with the default options and the signature warning accepted. */
export function job(outputPath: string, workflow: Workflow, choices: Choices = {}): Call {
  const { password, ...chosen } = choices;
  const defaults = defaultOptions(workflow, DEFAULT_SETTINGS);
  const options = { ...defaults, signatureWarningAccepted: true, ...chosen };
  const source = { path: SOURCE, password };
  const partialPath = "scratch/copy.partial";
  return ["run", { source, workflow, options, partialPath, outputPath }, "$progress", "$signal"];
}

/**
 * Gives a function that makes calls of PdfEngine with a PDF, bytes or a path, at SOURCE. It returns
 * Hermes's answers, and where its copies are on disk, for outside readers.
 */
export function engineOnHermes() {
  const run = scenariosIn("engine");
  return async (pdf: Uint8Array | string, calls: Call[], { scalesJpeg = false } = {}) => {
    const files = { [SOURCE]: typeof pdf === "string" ? readFileSync(pdf) : pdf };
    const outcome = await run({ scenario: "calls", input: calls, files, scalesJpeg });
    const made = Object.entries(outcome.files);
    expect(made.map(([path]) => path).filter((path) => path.startsWith("scratch/"))).toEqual([]);
    return {
      answers: outcome.result,
      copies: Object.fromEntries(made.map(([path, bytes]) => [path, save(bytes)])),
      timing: outcome.timing,
    };
  };
}

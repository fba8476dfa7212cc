/** Runs a damaged file through its workflow, and has qpdf and poppler judge what comes out. */
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import type { PdfEngine } from "@/types/engine";
import { type ErrorName, PrepError } from "@/types/errors";
import type { Mutation } from "./mutations";

/** These name a fault of ours, not of the file. */
const OUR_FAULTS: ErrorName[] = ["Unexpected", "OutputInvalid"];
const textsOfOriginals = new WeakMap<Uint8Array, string[]>();

/** An error's name, "copied", or a line that starts with "FAULT". */
export async function outcomeOf(
  engine: PdfEngine,
  { original, bytes, workflow }: Mutation,
): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), "pdfprep-mutation-"));
  const [path, partialPath, outputPath] = ["source", "partial", "copy"].map((name) =>
    join(folder, name),
  ) as [string, string, string];
  writeFileSync(path, bytes);
  const options = {
    ...defaultOptions(workflow, DEFAULT_SETTINGS),
    preset: "best" as const,
    signatureWarningAccepted: true,
  };
  try {
    await engine.analyze(path);
    const outcome = await engine.run(
      { source: { path }, workflow, options, partialPath, outputPath },
      () => {},
      new AbortController().signal,
    );
    const isSourceItself = outcome.state === "succeeded" && outcome.copy.sizeBytes === bytes.length;
    return (isSourceItself ? undefined : faultOf(original, path, outputPath)) ?? "copied";
  } catch (thrown) {
    const { name, message } = PrepError.from(thrown);
    if (readdirSync(folder).length > 1) {
      return `FAULT: a file was left after ${name}`;
    }
    return OUR_FAULTS.includes(name) ? `FAULT: ${message}` : name;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function faultOf(original: Uint8Array, source: string, copy: string): string | undefined {
  const { status, stderr } = qpdfCheck(copy);
  if (status !== 0 && !cameWithSource(String(stderr), source)) {
    return `FAULT: ${String(stderr).slice(0, 300)}`;
  }

  const all = textsOfOriginals.get(original) ?? pageTexts("-", original);
  textsOfOriginals.set(original, all);
  const after = pageTexts(copy);
  if (after.length === all.length && !after.includes("")) {
    return undefined;
  }
  const before = pageTexts(source);
  if (after.length !== all.length && after.length !== before.length) {
    return `FAULT: ${after.length} pages`;
  }
  const blank = after.findIndex((text, index) => text === "" && all[index] && before[index]);
  return blank < 0 ? undefined : `FAULT: page ${blank + 1} is blank`;
}

function qpdfCheck(path: string): ReturnType<typeof spawnSync> {
  return spawnSync("qpdf", ["--check", "--warning-exit-0", path]);
}

/** A stream is copied with whatever flaw it came with. */
function cameWithSource(complaint: string, source: string): boolean {
  // qpdf repairs the source in its own way, and may then stop short of a number in garbled content.
  const number = /overflow\/underflow converting (\d+)/.exec(complaint)?.[1];
  const isInContent =
    number !== undefined && (readFileSync(source).includes(number) || hasGarbledContent(source));
  return isInContent || qpdfCheck(source).status !== 0;
}

function hasGarbledContent(path: string): boolean {
  const { stderr } = spawnSync("pdftotext", [path, "-"]);
  return /Unknown operator|Illegal character/.test(String(stderr));
}

function pageTexts(path: string, input?: Uint8Array): string[] {
  return String(spawnSync("pdftotext", [path, "-"], { input }).stdout)
    .split("\f")
    .slice(0, -1)
    .map((text) => text.trim());
}

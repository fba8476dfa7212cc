/** Runs a damaged file through its workflow, and has qpdf and poppler judge what comes out. */
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import type { PdfEngine } from "@/types/engine";
import { type ErrorName, PrepError } from "@/types/errors";
import type { Mutation } from "./mutations";

/** These name a fault of ours, not of the file. */
const OUR_FAULTS: ErrorName[] = ["Unexpected", "OutputInvalid"];

/** An error's name, "copied", or a line that starts with "FAULT". */
export async function outcomeOf(
  engine: PdfEngine,
  { original, bytes, workflow }: Mutation,
): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), "pdfprep-mutation-"));
  const [whole, path, partialPath, outputPath] = ["whole", "source", "partial", "copy"].map(
    (name) => join(folder, name),
  ) as [string, string, string, string];
  writeFileSync(path, bytes);
  writeFileSync(whole, original);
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
    return (isSourceItself ? undefined : faultOf(whole, path, outputPath)) ?? "copied";
  } catch (thrown) {
    const { name, message } = PrepError.from(thrown);
    if (readdirSync(folder).length > 2) return `FAULT: a file was left after ${name}`;
    return OUR_FAULTS.includes(name) ? `FAULT: ${message}` : name;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function faultOf(whole: string, source: string, copy: string): string | undefined {
  const check = (path: string): ReturnType<typeof spawnSync> =>
    spawnSync("qpdf", ["--check", "--warning-exit-0", path]);
  const { status, stderr } = check(copy);
  // A stream that we never decode, such as a font, is copied with whatever flaw it came with.
  if (status !== 0 && check(source).status === 0) return `FAULT: ${String(stderr).slice(0, 300)}`;

  const [all, before, after] = [whole, source, copy].map(pageTexts) as [
    string[],
    string[],
    string[],
  ];
  if (after.length !== all.length && after.length !== before.length)
    return `FAULT: ${after.length} pages`;
  const blank = after.findIndex((text, index) => text === "" && all[index] && before[index]);
  return blank < 0 ? undefined : `FAULT: page ${blank + 1} is blank`;
}

function pageTexts(path: string): string[] {
  return String(spawnSync("pdftotext", [path, "-"]).stdout)
    .split("\f")
    .slice(0, -1)
    .map((text) => text.trim());
}

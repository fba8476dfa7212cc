/** The two verbs that write nothing. */
import { once } from "node:events";
import { basename } from "node:path";
import { describeSource } from "@/rules/analysis";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { PrepError } from "@/types/errors";
import type { Answer, Session } from "./session";
import { analysisLines, forecastLines } from "./text";

export async function analyze({ engine, source, file, signal }: Session): Promise<Answer> {
  // The engine's analysis takes no signal. It writes nothing, so it can be left behind.
  const cancelled = once(signal, "abort").then(() => Promise.reject(new PrepError("Cancelled")));
  const inspection = await Promise.race([engine.analyze(source.path, source.password), cancelled]);
  file.checkUnchanged();
  const identity = {
    id: crypto.randomUUID(),
    originalName: basename(source.path),
    sandboxPath: source.path,
    importedAt: new Date().toISOString(),
  };
  const described = describeSource(identity, inspection, DEFAULT_SETTINGS);
  return { json: described, lines: () => analysisLines(described) };
}

export async function forecast({ engine, source, file, signal }: Session): Promise<Answer> {
  const measured = await engine.forecast(source, signal);
  file.checkUnchanged();
  const outlook = { sourceBytes: file.sizeBytes, forecast: measured };
  const documented = Object.entries(measured).map(([preset, sizes]) => [
    preset,
    { ...sizes, bytesKeepingSmallerPages: sizes.keepingSmallerPages.bytes },
  ]);
  return {
    json: { forecast: Object.fromEntries(documented) },
    lines: () => forecastLines(outlook),
  };
}

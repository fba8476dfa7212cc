import { statSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { engine, NEVER, run } from "../support/engine";
import { checksum } from "../support/fixtures";
import { corpus, heavy, isAbsent } from "./corpus";

const CHOICES = [
  { preset: "best" },
  { preset: "balanced" },
  { preset: "smallest", keepSmallerPages: true },
  { preset: "smallLegible" },
] as const;

describe.skipIf(isAbsent)("on real files", () => {
  // No two copies of an encrypted file have the same bytes.
  const plain = [...corpus.filter(({ encrypted }) => encrypted !== "1"), ...heavy];
  test.each(
    plain
      .filter(({ isShell }) => !isShell)
      .map((file, index) => ({ ...file, choice: CHOICES[index % CHOICES.length] })),
  )("forecasts leave no trace in the copy of $file", async ({ path, choice }) => {
    const fresh = await run(path, "compress", choice);
    const source = { path, staysPrepared: true };
    await engine.forecast(source, NEVER);
    await engine.forecastFit(source, Math.round(statSync(path).size / 3), NEVER);
    const kept = await run(path, "compress", choice);
    expect({ ...kept, path: checksum(kept.path) }).toEqual({
      ...fresh,
      path: checksum(fresh.path),
    });
  });
});

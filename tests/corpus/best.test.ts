import { spawnSync } from "node:child_process";
import { describe, expect, test } from "vitest";
import { engine, run } from "../support/engine";
import { encryptionOf, qpdfSeverity, textOf, worstDifference } from "../support/readers";
import { corpus, isAbsent } from "./corpus";

describe.skipIf(isAbsent)("the corpus", () => {
  test.each(corpus)("analyze agrees with the manifest on $file", async (file) => {
    expect(await engine.analyze(file.path, file.password)).toMatchObject({
      pageCount: Number(file.pages),
      isEncrypted: file.encrypted === "1",
      needsOpenPassword: !!file.password,
      hasRestrictions: file.restricted === "1",
      hasSignature: file.signed === "1",
      formFieldCount: Number(file.fields),
      annotationCount: Number(file.markups),
    });
  });

  test.each(corpus)("Best loses nothing of $file", async ({ path, password }) => {
    const copy = await run(path, "compress", { preset: "best", password });
    expect(qpdfSeverity(copy.path, password)).toBeLessThanOrEqual(qpdfSeverity(path, password));
    expect(worstDifference(path, copy.path, { password, size: 200 })).toBe(0);
    expect(textOf(copy.path, password)).toBe(textOf(path, password));
    expect(encryptionOf(copy.path, password)).toBe(encryptionOf(path, password));
  });

  test("Best is smaller than qpdf at its strongest", async () => {
    const flags = ["--object-streams=generate", "--recompress-flate", "--compression-level=9"];
    const plain = corpus.filter(({ encrypted }) => encrypted === "0");
    let logSum = 0;
    for (const { path } of plain) {
      const rival = spawnSync("qpdf", [...flags, path, "-"], { maxBuffer: 1 << 30 }).stdout.length;
      logSum += Math.log((await run(path, "compress", { preset: "best" })).sizeBytes / rival);
    }
    const ratio = Math.exp(logSum / plain.length);
    console.info(`Best ÷ qpdf, geometric mean of ${plain.length} files: ${ratio.toFixed(3)}`);
    expect(ratio).toBeLessThanOrEqual(0.97);
  });
});

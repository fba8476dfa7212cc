/** Real files on Hermes. tests/corpus shows Node's copies right, and these must equal them. */
import { describe, expect } from "vitest";
import { corpus, isAbsent } from "../corpus/corpus";
import { infoOf, qpdfSeverity } from "../support/readers";
import { engineOnHermes, job, SOURCE, testOnHermes as test } from "./support/suite";

const onHermes = engineOnHermes();

describe.skipIf(isAbsent)("the corpus", { timeout: 600_000 }, () => {
  test.concurrent.each(corpus)("$file", async ({ path, password, pages, isShell }) => {
    const jobs = {
      best: job("best", "compress", { preset: "best", password }),
      balanced: job("balanced", "compress", { preset: "balanced", password }),
      // It has the steps of Flatten and of Remove Metadata.
      signingReady: job("signingReady", "signingReady", { password }),
      correction: job("correction", "correction", { password }),
    };
    const { copies } = await onHermes(path, [
      ["analyze", SOURCE, password],
      ...Object.values(jobs),
    ]);
    expect(Object.keys(copies)).toEqual(
      isShell ? expect.arrayContaining(["best"]) : Object.keys(jobs),
    );
    for (const [name, copy] of Object.entries(copies)) {
      const severity = qpdfSeverity(copy, password);
      expect(severity === 0 || severity <= qpdfSeverity(path, password), name).toBe(true);
      expect(infoOf(copy, password).Pages, name).toBe(pages);
    }
  });
});

import { describe, expect, test } from "vitest";
import { withBallast } from "../support/ballast";
import { run } from "../support/engine";
import { worstDifference } from "../support/readers";
import { corpus, isAbsent } from "./corpus";

const KINDS = /^(form|annotated|signed|scan|geometry)\//;

describe.skipIf(isAbsent)("the corpus", () => {
  test.each(corpus.filter(({ file, isShell }) => !isShell && KINDS.test(file)))(
    "the pictures of $file look like its pages",
    async ({ path, password }) => {
      const copy = await run(withBallast(path, 20_000_000), "compress", {
        preset: "smallLegible",
        password,
      });
      // Poppler and PDFium weigh thin lines and stand-in fonts differently.
      expect(worstDifference(path, copy.path, { password, size: 600, tile: 15 })).toBeLessThan(45);
    },
  );
});

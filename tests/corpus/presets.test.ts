import { statSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import { withBallast } from "../support/ballast";
import { run } from "../support/engine";
import { checksum } from "../support/fixtures";
import { encryptionOf, imagesOf, qpdfSeverity, textOf, worstDifference } from "../support/readers";
import { corpus, isAbsent } from "./corpus";

const CHOICES = ["balanced", "smallLegible", "smallest"].flatMap((preset) =>
  [false, true].map((keepSmallerPages) => ({ preset, keepSmallerPages })),
);

describe.skipIf(isAbsent)("the corpus", () => {
  test.each(corpus.filter(({ isShell }) => !isShell))(
    "no preset makes $file worse",
    async ({ path, password, pages }) => {
      for (const choice of CHOICES) {
        const copy = await run(path, "compress", { ...choice, password });
        expect(copy.pageCount).toBe(Number(pages));
        expect(PICTURE_LOSSES.filter((loss) => copy.limitations.includes(loss))).toHaveLength(
          copy.rasterized ? 6 : 0,
        );
        if (statSync(copy.path).size >= statSync(path).size) {
          expect([checksum(copy.path), copy.rasterized]).toEqual([checksum(path), false]);
          continue;
        }
        expect(qpdfSeverity(copy.path, password)).toBe(0);
        expect(encryptionOf(copy.path, password)).toBe(encryptionOf(path, password));
        if (copy.rasterized)
          expect(imagesOf(copy.path, password).length).toBeGreaterThanOrEqual(
            copy.picturePageCount,
          );
        else expect(textOf(copy.path, password)).toBe(textOf(path, password));
      }
    },
  );

  test.each(corpus.filter(({ file }) => /^(form|annotated|signed|scan|geometry)\//.test(file)))(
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

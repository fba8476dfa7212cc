import { statSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { forecastFor } from "@/rules/forecastAdvice";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import { engine, NEVER, run } from "../support/engine";
import { encryptionOf, qpdfSeverity, textOf } from "../support/readers";
import { corpus, heavy, isAbsent } from "./corpus";

const CHOICES = [
  { preset: "best", keepSmallerPages: false },
  { preset: "balanced", keepSmallerPages: false },
  ...["smallLegible", "smallest"].flatMap((preset) =>
    [false, true].map((keepSmallerPages) => ({ preset, keepSmallerPages })),
  ),
];
const errors: number[] = [];

describe.skipIf(isAbsent)("on real files", () => {
  test.each([...corpus, ...heavy].filter(({ isShell }) => !isShell))(
    "each preset does to $file what was forecast",
    async ({ path, password }) => {
      const sourceBytes = statSync(path).size;
      const forecast = await engine.forecast({ path, password }, NEVER);
      const [text, encryption] = [textOf(path, password), encryptionOf(path, password)];
      const sizes = [];
      for (const choice of CHOICES) {
        const { bytes, marginBytes, isExact } = forecastFor(forecast, choice);
        const copy = await run(path, "compress", { ...choice, password });
        const label = JSON.stringify(choice);
        sizes.push(copy.sizeBytes);
        expect(PICTURE_LOSSES.filter((loss) => copy.limitations.includes(loss))).toHaveLength(
          copy.rasterized ? 6 : 0,
        );
        expect(copy.sizeBytes).toBeLessThanOrEqual(sourceBytes);
        if (
          !copy.pictureLosses.includes("textLost") &&
          !copy.pictureLosses.includes("formsLost") &&
          !copy.pictureLosses.includes("annotationsLost")
        ) {
          expect(textOf(copy.path, password), label).toBe(text);
        }
        if (copy.sizeBytes === sourceBytes || bytes - marginBytes >= sourceBytes) {
          continue;
        }
        expect([qpdfSeverity(copy.path, password), encryptionOf(copy.path, password)]).toEqual([
          0,
          encryption,
        ]);
        // Encrypted strings are spelt a few bytes longer or shorter each time.
        expect
          .soft(copy.sizeBytes, label)
          .toBeLessThanOrEqual(Math.min(bytes * 1.1, bytes + marginBytes + 100));
        const error = Math.abs(bytes / copy.sizeBytes - 1);
        if (isExact) {
          expect.soft(error, label).toBeLessThan(0.01);
        } else {
          errors.push(error);
        }
      }
      expect(sizes[1], "Balanced against Best").toBeLessThanOrEqual(
        sizes[0] + (password === undefined && encryption.includes("not encrypted") ? 0 : 100),
      );
    },
    600_000,
  );

  test("the forecasts that sample are close", () => {
    const [median, ninetieth, worst] = [0.5, 0.9, 0.999].map(
      (share) => errors.toSorted((a, b) => a - b)[Math.floor(share * errors.length)],
    );
    console.info(
      `Forecast error in ${errors.length} sampled cases: median ${median.toFixed(3)}, 90th percentile ${ninetieth.toFixed(3)}, worst ${worst.toFixed(3)}`,
    );
    expect(median).toBeLessThanOrEqual(0.04);
  });
});

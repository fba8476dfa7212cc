import { statSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { run } from "../support/engine";
import { qpdfSeverity, textOf } from "../support/readers";
import { corpus, heavy, isAbsent } from "./corpus";

describe.skipIf(isAbsent)("on real files", () => {
  test.each([...corpus, ...heavy].filter(({ isShell }) => !isShell))(
    "Fit keeps $file within each target, with all its text",
    async ({ path, password }) => {
      const fit = (bytes: number) =>
        run(path, "compress", {
          password,
          preset: null,
          fitsTarget: true,
          target: { kind: "custom", bytes },
        });
      const leastBytes = await fit(1).then(expect.unreachable, ({ name, detail }) => {
        expect(name).toBe("CannotFit");
        return Number(detail);
      });
      const sourceBytes = statSync(path).size;
      const text = textOf(path, password);
      const between = Math.round(Math.sqrt(leastBytes * sourceBytes));
      let lastBytes = 0;
      for (const target of leastBytes < sourceBytes ? [leastBytes, between] : []) {
        const copy = await fit(target);
        expect(statSync(copy.path).size).toBeLessThanOrEqual(target);
        // Encrypted strings are spelt a few bytes longer or shorter each time.
        expect(copy.sizeBytes).toBeGreaterThanOrEqual(lastBytes - 100);
        expect([copy.rasterized, qpdfSeverity(copy.path, password)]).toEqual([false, 0]);
        expect(textOf(copy.path, password)).toBe(text);
        lastBytes = copy.sizeBytes;
      }
      expect((await fit(sourceBytes)).limitations).not.toContain("imagesShrunk");
    },
    600_000,
  );
});

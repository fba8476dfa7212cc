import { describe, expect, test } from "vitest";
import { run } from "../support/engine";
import { fieldsOf, qpdfJson, textOf, worstDifference } from "../support/readers";
import { corpus, heavy, isAbsent } from "./corpus";

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

describe.skipIf(isAbsent)("on real files", () => {
  test.each([...corpus, ...heavy].filter(({ isShell }) => !isShell))(
    "Balanced keeps every word, link, field, tag and colour of $file",
    async ({ path, password }) => {
      const best = await run(path, "compress", { preset: "best", password });
      const copy = await run(path, "compress", { preset: "balanced", password });
      const [before, after] = [best, copy].map((each) => {
        const objects = JSON.stringify(qpdfJson(each.path, password).qpdf);
        return {
          text: textOf(each.path, password),
          fields: fieldsOf(each.path, password).map(({ fullname, value }) => [
            fullname,
            typeof value === "string" && !/ R$/.test(value) && value,
          ]),
          links: count(objects, /"\/Subtype":"\/Link"/g),
          tags: count(objects, /"\/Pg":/g),
        };
      });
      expect(after).toEqual(before);
      // Trimmed fonts draw exactly as they did.
      const isLossy = copy.rasterized || copy.limitations.includes("imagesShrunk");
      expect(
        worstDifference(best.path, copy.path, { password, size: 300, tile: 20 }),
      ).toBeLessThanOrEqual(isLossy ? 25 : 0);
    },
    600_000,
  );
});

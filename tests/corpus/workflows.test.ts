import { describe, expect, test } from "vitest";
import { run } from "../support/engine";
import {
  difference,
  fieldsOf,
  infoOf,
  laidBare,
  qpdfSeverity,
  render,
  textOf,
} from "../support/readers";
import { corpus, isAbsent } from "./corpus";

const VIEW = { size: 300 };
/** Where we draw an appearance, poppler draws its own a little differently. */
const DRAWN =
  /no-appearance|without-appearance|every-markup|need-appearances|ukrainian|filled-chinese/;
const letters = (text: string) => text.replace(/[\s\ufffd]/g, "");

function missingFrom(after: string, before: string): string {
  const counts = new Map<string, number>();
  for (const letter of after) {
    counts.set(letter, (counts.get(letter) ?? 0) + 1);
  }
  return [...before]
    .filter((letter) => counts.set(letter, (counts.get(letter) ?? 0) - 1).get(letter) < 0)
    .join("");
}

describe.skipIf(isAbsent)("the corpus", () => {
  test.each(corpus)(
    "each workflow keeps the pages of $file",
    async ({ file, path, password, isShell, signed }) => {
      const before = {
        pages: render(path, { password, ...VIEW }),
        text: letters(textOf(path, password)),
      };
      for (const workflow of ["flatten", "metadata", "signingReady", "correction"]) {
        if (isShell) {
          await expect(run(path, workflow)).rejects.toThrow("DynamicXfa");
          continue;
        }
        const copy = await run(path, workflow, { password });
        const kept = workflow === "correction" ? undefined : password;
        const flattens = workflow === "flatten" || workflow === "signingReady";
        const strips = workflow === "metadata" || workflow === "signingReady";
        expect(qpdfSeverity(copy.path, kept)).toBe(0);
        const info = infoOf(copy.path, kept);
        if (workflow === "correction" || (workflow === "signingReady" && !password)) {
          expect(info.Encrypted).toBe("no");
        }
        if (kept) {
          expect(infoOf(copy.path).Pages).toBeUndefined();
        }
        if (workflow === "correction") {
          expect(laidBare(copy.path)).not.toMatch(/\/FT \/Sig/);
        }
        if (flattens && !copy.limitations.includes("someStayLive")) {
          expect(fieldsOf(copy.path, kept)).toEqual([]);
        }
        if (strips) {
          expect(info).toMatchObject({ Producer: "", JavaScript: "no", "Metadata Stream": "no" });
        }

        if (strips) {
          expect(laidBare(copy.path, kept)).not.toMatch(
            /^ *\/(Author|Creator|ModDate) [(<]|[A-Z]:\\\\Users/m,
          );
        }

        const losesSealOrIcon =
          (workflow === "correction" && signed === "1") ||
          (strips && file.includes("attachment-annotation"));
        if (losesSealOrIcon) {
          continue;
        }
        const after = render(copy.path, { password: kept, ...VIEW });
        expect(after).toHaveLength(before.pages.length);
        const worst = Math.max(
          ...after.map((page, index) => difference(page, before.pages[index])),
        );
        expect(worst, workflow).toBeLessThan(flattens && DRAWN.test(file) ? 45 : 3);
        expect(missingFrom(letters(textOf(copy.path, kept)), before.text), workflow).toBe("");
      }
    },
  );
});

/** Fonts are trimmed on Hermes to the very bytes that Node gives. */
import { statSync } from "node:fs";
import { expect } from "vitest";
import { cmapStream, hex, withCompositeFont, withSimpleFont } from "../engine/fonts/documents";
import { cffFont, cidOfGlyph } from "../engine/fonts/programs";
import { worstDifference } from "../support/readers";
import { engineOnHermes, job, testOnHermes as test } from "./support/suite";

const onHermes = engineOnHermes();
const ACCENTED = { text: "(D\\351j\\340\\301)", font: "/Encoding/WinAnsiEncoding" };
const CMAP = cmapStream(
  "1 begincodespacerange <00> <ff> endcodespacerange 1 begincidrange <41> <5a> 100 endcidrange",
);

test.each([
  ["a simple TrueType font", () => withSimpleFont(ACCENTED)],
  [
    "a TrueType font with a CMap",
    () => withCompositeFont({ text: "(AZ)", encoding: "12 0 R", objects: { 12: CMAP } }),
  ],
  ["a simple CFF font", () => withSimpleFont({ ...ACCENTED, kind: "Type1C", program: cffFont() })],
  [
    "a CID-keyed CFF font",
    () =>
      withCompositeFont({
        text: hex(cidOfGlyph(7)),
        kind: "CIDFontType0C",
        program: cffFont({ isCidKeyed: true }),
      }),
  ],
])("Balanced trims %s", async (_, make) => {
  const source = make();
  const { copies } = await onHermes(source, [job("copy", "compress", { preset: "balanced" })]);
  expect(statSync(copies.copy).size).toBeLessThan(10_000);
  expect(worstDifference(source, copies.copy)).toBe(0);
});

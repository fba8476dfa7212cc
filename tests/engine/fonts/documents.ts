/** One-page documents around an embedded font. The font is object 5, its descriptor 10 and its program 11. */
import { onePage, stream } from "../../support/rawPdf";
import { MONTSERRAT } from "./programs";

type Parts = NonNullable<Parameters<typeof onePage>[0]>;

export interface Embedding extends Parts {
  /** The string operands to show. */
  text: string;
  program?: Buffer;
  /** The Subtype of a FontFile3. */
  kind?: "Type1C" | "CIDFontType0C" | "OpenType";
  isSymbolic?: boolean;
  /** More entries of the font's dictionary. */
  font?: string;
}

export const hex = (...codes: number[]) =>
  `<${codes.map((code) => code.toString(16).padStart(4, "0")).join("")}>`;

export const simpleFont = (subtype: string, entries = "") =>
  `<</Type/Font/Subtype/${subtype}/BaseFont/Sample/FontDescriptor 10 0 R/FirstChar 0/LastChar 255/Widths[${"700 ".repeat(256)}]${entries}>>`;

function embed(
  font: string,
  { text, program = MONTSERRAT, kind, isSymbolic, ...parts }: Embedding,
): string {
  const metrics =
    "/FontBBox[-500 -500 1500 1500]/ItalicAngle 0/Ascent 900/Descent -200/CapHeight 700/StemV 80";
  return onePage({
    content: `BT /F 24 Tf 10 200 Td [${text}] TJ ET`,
    ...parts,
    objects: {
      5: font,
      10: `<</Type/FontDescriptor/FontName/Sample/Flags ${isSymbolic ? 4 : 32}${metrics}/FontFile${kind ? 3 : 2} 11 0 R>>`,
      11: stream(program, kind ? `/Subtype/${kind}` : `/Length1 ${program.length}`),
      ...parts.objects,
    },
  });
}

export function withSimpleFont(embedding: Embedding): string {
  return embed(simpleFont(embedding.kind ? "Type1" : "TrueType", embedding.font), embedding);
}

export function withCompositeFont({
  descendant = "",
  encoding = "/Identity-H",
  ...embedding
}: Embedding & { descendant?: string; encoding?: string }): string {
  const collection = "/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>";
  const glyphs = `<</Type/Font/Subtype/CIDFontType${embedding.kind ? 0 : 2}/BaseFont/Sample${collection}/FontDescriptor 10 0 R${descendant}>>`;
  return embed(
    `<</Type/Font/Subtype/Type0/BaseFont/Sample/Encoding ${encoding}/DescendantFonts[${glyphs}]${embedding.font ?? ""}>>`,
    embedding,
  );
}

export function cmapStream(sections: string): string {
  const opening = "/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Own def";
  return stream(
    `${opening}\n${sections}\nendcmap CMapName currentdict /CMap defineresource pop end end`,
    "/Type/CMap/CMapName/Own",
  );
}

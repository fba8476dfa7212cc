/** Reads a default appearance string, and rich text's default style (ISO 32000-2, 12.7.4.3). */
import { type Color, type PDFDict, rgb, StandardFonts } from "@cantoo/pdf-lib";
import { dictAt, nameAt } from "@/engine/pdf/objects";
import { BLACK, colorOf } from "@/engine/steps/appearances/drawing/pen";

export interface TextStyle {
  font: StandardFonts;
  /** The font that is really named, for which `font` stands in. */
  ownFont?: PDFDict;
  /** Zero asks for the size that suits the box. */
  size: number;
  color: Color;
  /** The share of a line's spare room that lies left of it: 0, 0.5 or 1. */
  alignment: number;
}

const COLOR_OPERANDS = new Map([
  ["g", 1],
  ["rg", 3],
  ["k", 4],
]);
const ALIGNMENTS = ["left", "center", "right"];

/** Regular, bold, italic, and both. */
const FAMILIES = {
  sans: ["Helvetica", "HelveticaBold", "HelveticaOblique", "HelveticaBoldOblique"],
  serif: ["TimesRoman", "TimesRomanBold", "TimesRomanItalic", "TimesRomanBoldItalic"],
  mono: ["Courier", "CourierBold", "CourierOblique", "CourierBoldOblique"],
} as const;

export function readStyle(
  defaultAppearance: string | undefined,
  quadding: number | undefined,
  resources: PDFDict | undefined,
): TextStyle {
  const style: TextStyle = {
    font: StandardFonts.Helvetica,
    size: 0,
    color: BLACK,
    alignment: quadding === 1 || quadding === 2 ? quadding / 2 : 0,
  };
  const tokens = defaultAppearance?.match(/\/?[^\s/]+/g) ?? [];
  tokens.forEach((token, at) => {
    const operands = (count: number): number[] =>
      tokens
        .slice(Math.max(0, at - count), at)
        .map(Number)
        .filter(Number.isFinite);
    const colorOperands = COLOR_OPERANDS.get(token);
    if (colorOperands) {
      style.color = colorOf(operands(colorOperands)) ?? style.color;
    }
    if (token !== "Tf") {
      return;
    }
    const resourceName = tokens[at - 2]?.slice(1) ?? "";
    const font = dictAt(dictAt(resources, "Font"), resourceName);
    style.font = nearestStandardFont(nameAt(font, "BaseFont") ?? resourceName);
    style.ownFont = font;
    style.size = Math.abs(operands(1)[0] ?? 0);
  });
  return style;
}

/** Lays the CSS of a DS entry over a style. */
export function withCss(style: TextStyle, css: string | undefined): TextStyle {
  const valuesOf = (property: string): string =>
    (css ?? "")
      .split(";")
      .map((declaration) => declaration.split(":").map((part) => part.trim()))
      .flatMap(([name, value]) => (name?.startsWith(property) ? [value] : []))
      .join(" ");
  const font = valuesOf("font");
  const size = /(\d{1,4}(?:\.\d+)?)p[tx]/.exec(font)?.[1];
  const hex = /#(\w\w)(\w\w)(\w\w)/.exec(valuesOf("color"));
  const channel = (at: number): number => (parseInt(hex?.[at] ?? "", 16) || 0) / 255;
  const quadding = ALIGNMENTS.indexOf(valuesOf("text-align"));
  return {
    font: /[a-z]{3}/i.test(font) ? nearestStandardFont(font) : style.font,
    size: size ? Number(size) : style.size,
    color: hex ? rgb(channel(1), channel(2), channel(3)) : style.color,
    alignment: quadding < 0 ? style.alignment : quadding / 2,
  };
}

/** Knows Acrobat's four-letter resource names too, since forms use them without defining them. */
export function nearestStandardFont(name: string): StandardFonts {
  if (/dingbats|^ZaDb$/i.test(name)) {
    return StandardFonts.ZapfDingbats;
  }
  const isMono = /cour|mono(?!type)|consol|^Co(Bo|Ob)$/i.test(name);
  const isSerif = /times|georgia|garamond|minion|cambria|(?<!sans.?)serif|^Ti(Ro|Bo|It|BI)$/i.test(
    name,
  );
  const isBold = /bold|black|^(He|Ti|Co)B[oi]$/i.test(name);
  const isItalic = /[Ii]talic|[Oo]blique|^(He|Ti|Co)(Ob|It|BO|BI)$/.test(name);
  const [regular, bold, italic, both] = FAMILIES[isMono ? "mono" : isSerif ? "serif" : "sans"];
  if (isBold) {
    return StandardFonts[isItalic ? both : bold];
  }
  return StandardFonts[isItalic ? italic : regular];
}

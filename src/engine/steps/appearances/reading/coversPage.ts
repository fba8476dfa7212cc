/** Tells whether an annotation may hide what is under it, as a box drawn to black something out does. */
import { type PDFDict, type PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { UndecodableStream } from "@/engine/pdf/filters";
import { type Box, heightOf, widthOf } from "@/engine/pdf/geometry";
import { nameAt } from "@/engine/pdf/objects";
import { fileToolsOf } from "@/engine/steps/appearances/appearance";
import { boxIn } from "@/engine/steps/appearances/drawing/shapes";
import { type LookContent, readLook } from "./readLook";

/** In points: a short word of small print. */
const [WORD_WIDTH, WORD_HEIGHT] = [12, 4.5];

export async function anyCoversPage(
  pdf: PdfDocument,
  looks: Map<PDFDict, PDFRef>,
): Promise<boolean> {
  const tools = fileToolsOf(pdf);
  for (const [annotation, form] of looks) {
    await pdf.pacer.rest();
    try {
      if (coversPage(annotation, await readLook(pdf.context.lookup(form, PDFStream), tools))) {
        return true;
      }
    } catch (error) {
      if (!(error instanceof UndecodableStream)) {
        throw error;
      }
    }
  }
  return false;
}

function coversPage(annotation: PDFDict, look: LookContent): boolean {
  const rect = boxIn(annotation, "Rect");
  const scale =
    Math.hypot(widthOf(rect), heightOf(rect)) / Math.hypot(widthOf(look.box), heightOf(look.box)) ||
    1;
  const couldHideWord = (box: Box): boolean => {
    const sides = [widthOf(box) * scale, heightOf(box) * scale];
    return Math.max(...sides) >= WORD_WIDTH && Math.min(...sides) >= WORD_HEIGHT;
  };
  const patches = look.patches.filter(({ box }) => couldHideWord(box));
  if (kindOf(annotation) === "widget") {
    // Fields have pale backgrounds as a rule, and ticks and captioned buttons are dark.
    const isBlank = look.lines.length === 0 && !look.hasFreehand;
    const isBar = widthOf(rect) > 2 * heightOf(rect);
    return isBlank && isBar && patches.at(-1)?.isDark === true;
  }
  const isIcon = nameAt(annotation, "Subtype") === "Text";
  return !isIcon && (look.hasImage || patches.some(({ isDark, isOpaque }) => isDark || isOpaque));
}

/** The appearance of any annotation that is not a widget (ISO 32000-2, 12.5.6). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { type Box, isEmpty } from "@/engine/pdf/geometry";
import { boolAt, dictAt, nameAt, numberAt, textAt, valueAt } from "@/engine/pdf/objects";
import { clampToUnit } from "@/engine/steps/appearances/drawing/pen";
import { boxAround, boxIn, cornersOf } from "@/engine/steps/appearances/drawing/shapes";
import { Drawing } from "@/engine/steps/appearances/drawing/drawing";
import { asStored, statesOf, storedForm } from "@/engine/steps/appearances/stored";
import {
  type Appearance,
  BLANK,
  type DrawingTools,
  UNDRAWABLE,
} from "@/engine/steps/appearances/appearance";
import { drawCircle, drawInk, drawLine, drawPolygon, drawPolyLine, drawSquare } from "./figures";
import { drawFreeText } from "./freeText";
import { drawHighlight, drawSquiggly, drawStrikeOut, drawUnderline } from "./textMarkup";

/** A routine that meets something it cannot draw returns "undrawable". */
type Routine = (markup: PDFDict, drawing: Drawing, tools: DrawingTools) => unknown;

const ROUTINES = new Map<string | undefined, Routine>([
  ["Highlight", drawHighlight],
  ["Underline", drawUnderline],
  ["Squiggly", drawSquiggly],
  ["StrikeOut", drawStrikeOut],
  ["Ink", drawInk],
  ["Line", drawLine],
  ["Square", drawSquare],
  ["Circle", drawCircle],
  ["Polygon", drawPolygon],
  ["PolyLine", drawPolyLine],
  ["FreeText", drawFreeText],
]);

export async function markupAppearance(markup: PDFDict, tools: DrawingTools): Promise<Appearance> {
  const subtype = nameAt(markup, "Subtype");
  const stored = storedForm(markup);
  if (stored) {
    // An isolated group cannot blend with the page, so once baked it would cover the marked text.
    const isIsolated = boolAt(dictAt(stored.stream.dict, "Group"), "I");
    return asStored(stored, tools, { dropsGroup: subtype === "Highlight" && isIsolated });
  }
  if (nameAt(markup, "AS") && statesOf(markup).length > 0) {
    return BLANK;
  }

  const draw = ROUTINES.get(subtype);
  if (!draw || hasOrnament(markup)) {
    return UNDRAWABLE;
  }
  const drawing = new Drawing();
  drawing.opacity = clampToUnit(numberAt(markup, "CA") ?? 1);
  if ((await draw(markup, drawing, tools)) === "undrawable") {
    return UNDRAWABLE;
  }

  return drawing.toAppearance(tools.context, rectHolding(markup, drawing.box));
}

/** A cloudy border, a line's caption or a curved path: to leave one out would change the markup. */
function hasOrnament(markup: PDFDict): boolean {
  const effect = dictAt(markup, "BE");
  if (nameAt(effect, "S") === "C" && (numberAt(effect, "I") ?? 0) > 0) {
    return true;
  }
  if (boolAt(markup, "Cap") && (textAt(markup, "Contents") || valueAt(markup, "RC"))) {
    return true;
  }
  return valueAt(markup, "Path") !== undefined;
}

/** Writers that store no appearance often leave Rect empty, or forget the width of the stroke. */
function rectHolding(markup: PDFDict, drawn: Box): Box {
  return boxAround(
    [boxIn(markup, "Rect"), drawn].filter((box) => !isEmpty(box)).flatMap(cornersOf),
  );
}

/** The appearance of any annotation that is not a widget (ISO 32000-2, 12.5.6). */
import type { PDFDict } from "@cantoo/pdf-lib";
import {
  boolAt,
  dictAt,
  key,
  nameAt,
  numberAt,
  removeEntries,
  textAt,
  valueAt,
} from "@/engine/pdf/objects";
import { clampToUnit } from "@/engine/steps/appearances/drawing/pen";
import {
  type Bounds,
  boundsOf,
  boundsAt,
  cornersOf,
  hasArea,
} from "@/engine/steps/appearances/drawing/shapes";
import { Sketch } from "@/engine/steps/appearances/drawing/sketch";
import { asStored, statesOf, storedForm } from "@/engine/steps/appearances/stored";
import { type Appearance, BLANK, type Studio, UNDRAWABLE } from "@/engine/steps/appearances/studio";
import { drawCircle, drawInk, drawLine, drawPolygon, drawPolyLine, drawSquare } from "./figures";
import { drawFreeText } from "./freeText";
import { drawHighlight, drawSquiggly, drawStrikeOut, drawUnderline } from "./textMarkup";

/** A routine that meets something it cannot draw returns "undrawable". */
type Routine = (markup: PDFDict, sketch: Sketch, studio: Studio) => unknown;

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

export async function markupAppearance(markup: PDFDict, studio: Studio): Promise<Appearance> {
  const subtype = nameAt(markup, "Subtype");
  const stored = storedForm(markup);
  if (stored) {
    // An isolated group cannot blend with the page, so once baked it would cover the marked text.
    const { dict } = stored.stream;
    if (subtype === "Highlight" && boolAt(dictAt(dict, "Group"), "I")) removeEntries(dict, "Group");
    return asStored(stored);
  }
  if (nameAt(markup, "AS") && statesOf(markup).length > 0) return BLANK;

  const draw = ROUTINES.get(subtype);
  if (!draw || hasOrnament(markup)) return UNDRAWABLE;
  const sketch = new Sketch();
  sketch.opacity = clampToUnit(numberAt(markup, "CA") ?? 1);
  if ((await draw(markup, sketch, studio)) === "undrawable") return UNDRAWABLE;

  const rect = rectHolding(markup, sketch.bounds);
  const appearance = sketch.toAppearance(studio.context, rect);
  if (appearance.kind === "drawn") {
    const { x, y, width, height } = rect;
    markup.set(key("Rect"), studio.context.obj([x, y, x + width, y + height]));
  }
  return appearance;
}

/** A cloudy border, a line's caption or a curved path: to leave one out would change the markup. */
function hasOrnament(markup: PDFDict): boolean {
  const effect = dictAt(markup, "BE");
  if (nameAt(effect, "S") === "C" && (numberAt(effect, "I") ?? 0) > 0) return true;
  if (boolAt(markup, "Cap") && (textAt(markup, "Contents") || valueAt(markup, "RC"))) return true;
  return valueAt(markup, "Path") !== undefined;
}

/** Writers that store no appearance often leave Rect empty, or forget the width of the stroke. */
function rectHolding(markup: PDFDict, drawing: Bounds): Bounds {
  return boundsOf([boundsAt(markup, "Rect"), drawing].filter(hasArea).flatMap(cornersOf));
}

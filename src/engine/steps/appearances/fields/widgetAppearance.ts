/** Decides between a widget's stored appearance and a new one (ISO 32000-2, 12.7.4.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { isEmpty } from "@/engine/pdf/geometry";
import { asName, dictAt, valueAt } from "@/engine/pdf/objects";
import { boxIn } from "@/engine/steps/appearances/drawing/shapes";
import { asStored, statesOf, storedForm } from "@/engine/steps/appearances/stored";
import {
  type Appearance,
  BLANK,
  type DrawingTools,
  UNDRAWABLE,
} from "@/engine/steps/appearances/appearance";
import { drawPushButton, drawToggle } from "./button";
import { OFF, stateOf } from "./buttonState";
import { displayedValue, hasFlag, inherited, needsAppearances, fieldValues } from "./entries";
import { drawFrame } from "./frame";
import { freshnessOf, overlaps } from "./freshness";
import { storedLook } from "./storedLook";
import { drawListBox, drawTextField } from "./textField";

export async function widgetAppearance(widget: PDFDict, tools: DrawingTools): Promise<Appearance> {
  if (isEmpty(boxIn(widget, "Rect"))) {
    return BLANK;
  }
  const type = asName(inherited(widget, "FT"));
  if (type === "Btn") {
    return (hasFlag(widget, "pushButton") ? pushButton : toggle)(widget, tools);
  }
  if (type === "Ch" && !hasFlag(widget, "combo")) {
    return listBox(widget, tools);
  }
  if (type === "Tx" || type === "Ch") {
    return textField(widget, tools);
  }
  const stored = storedForm(widget);
  return stored ? asStored(stored, tools) : drawFrame(widget).finish();
}

async function textField(widget: PDFDict, tools: DrawingTools): Promise<Appearance> {
  const value = await displayedValue(widget, tools);
  const stored = await storedLook(widget, tools);
  if (!stored) {
    return drawTextField(widget, value, tools);
  }

  const isFormatted = hasFormatScript(widget);
  if (stored.isEmpty) {
    // Format scripts often hide a zero.
    const shown = isFormatted && Number(value) === 0 ? "" : value;
    if (shown.trim()) {
      return drawTextField(widget, shown, tools);
    }
    const frame = needsAppearances(tools) ? await drawTextField(widget, "", tools) : BLANK;
    return frame.kind === "drawn" ? frame : stored.keep();
  }

  const freshness = freshnessOf(stored.text, value, isFormatted);
  // Unasked, only a value that the appearance plainly contradicts is drawn again.
  const isContradicted =
    freshness === "stale" && !hasFlag(widget, "password") && !overlaps(stored.text, value);
  if (freshness === "current" || !(needsAppearances(tools) || isContradicted)) {
    return stored.keep();
  }
  const drawn = await drawTextField(widget, value, tools);
  return drawn.kind === "undrawable" && freshness === "unknown" ? stored.keep() : drawn;
}

/** A list's text does not tell which rows are marked, so it is never known to be current. */
async function listBox(widget: PDFDict, tools: DrawingTools): Promise<Appearance> {
  const stored = await storedLook(widget, tools);
  if (!stored) {
    return drawListBox(widget, tools);
  }
  const lacksValue = stored.isEmpty && (await fieldValues(widget, tools)).some(Boolean);
  if (!lacksValue && !needsAppearances(tools)) {
    return stored.keep();
  }
  const drawn = await drawListBox(widget, tools);
  return drawn.kind === "undrawable" && !stored.isEmpty ? stored.keep() : drawn;
}

async function toggle(widget: PDFDict, tools: DrawingTools): Promise<Appearance> {
  const state = stateOf(widget);
  const stored = await storedLook(widget, tools, state);
  if (!stored) {
    if (state === undefined) {
      return UNDRAWABLE;
    }
    const showsNothing = state === OFF && statesOf(widget).length > 0 && !needsAppearances(tools);
    return showsNothing ? BLANK : drawToggle(widget, state !== OFF, tools);
  }
  const lacksMark = stored.isBare && state !== undefined && state !== OFF;
  return lacksMark ? drawToggle(widget, true, tools) : stored.keep();
}

async function pushButton(widget: PDFDict, tools: DrawingTools): Promise<Appearance> {
  const stored = await storedLook(widget, tools);
  if (!stored) {
    return drawPushButton(widget, tools);
  }
  return stored.isBare && needsAppearances(tools) ? drawPushButton(widget, tools) : stored.keep();
}

/** A widget has actions of its own, which do not hide those of its field. */
function hasFormatScript(widget: PDFDict): boolean {
  return [widget, dictAt(widget, "Parent")].some((dict) => valueAt(dictAt(dict, "AA"), "F"));
}

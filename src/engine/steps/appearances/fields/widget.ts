/** Decides between a widget's stored appearance and a new one (ISO 32000-2, 12.7.4.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { asName, dictAt, valueAt } from "@/engine/pdf/objects";
import { boundsAt, hasArea } from "@/engine/steps/appearances/drawing/shapes";
import { asStored, statesOf, storedForm } from "@/engine/steps/appearances/stored";
import { type Appearance, BLANK, type Studio, UNDRAWABLE } from "@/engine/steps/appearances/studio";
import { drawPushButton, drawToggle } from "./button";
import { OFF, stateOf } from "./buttonState";
import { displayedValue, hasFlag, inherited, needsAppearances, fieldValues } from "./field";
import { drawFrame } from "./frame";
import { freshnessOf, overlaps } from "./freshness";
import { storedField } from "./storedField";
import { drawListBox, drawTextField } from "./textField";

export async function widgetAppearance(widget: PDFDict, studio: Studio): Promise<Appearance> {
  if (!hasArea(boundsAt(widget, "Rect"))) return BLANK;
  const type = asName(inherited(widget, "FT"));
  if (type === "Btn") return (hasFlag(widget, "pushButton") ? pushButton : toggle)(widget, studio);
  if (type === "Ch" && !hasFlag(widget, "combo")) return listBox(widget, studio);
  if (type === "Tx" || type === "Ch") return textField(widget, studio);
  const stored = storedForm(widget);
  return stored ? asStored(stored) : drawFrame(widget).finish();
}

async function textField(widget: PDFDict, studio: Studio): Promise<Appearance> {
  const value = await displayedValue(widget, studio);
  const stored = await storedField(widget, studio);
  if (!stored) return drawTextField(widget, value, studio);

  const isFormatted = hasFormatScript(widget);
  if (stored.isEmpty) {
    // Format scripts often hide a zero.
    const shown = isFormatted && Number(value) === 0 ? "" : value;
    if (shown.trim()) return drawTextField(widget, shown, studio);
    const frame = needsAppearances(studio) ? await drawTextField(widget, "", studio) : BLANK;
    return frame.kind === "drawn" ? frame : stored.keep();
  }

  const freshness = freshnessOf(stored.text, value, isFormatted);
  // Unasked, only a value that the appearance plainly contradicts is drawn again.
  const isContradicted =
    freshness === "stale" && !hasFlag(widget, "password") && !overlaps(stored.text, value);
  if (freshness === "current" || !(needsAppearances(studio) || isContradicted))
    return stored.keep();
  const drawn = await drawTextField(widget, value, studio);
  return drawn.kind === "undrawable" && freshness === "unknown" ? stored.keep() : drawn;
}

/** A list's text does not tell which rows are marked, so it is never known to be current. */
async function listBox(widget: PDFDict, studio: Studio): Promise<Appearance> {
  const stored = await storedField(widget, studio);
  if (!stored) return drawListBox(widget, studio);
  const lacksValue = stored.isEmpty && (await fieldValues(widget, studio)).some(Boolean);
  if (!lacksValue && !needsAppearances(studio)) return stored.keep();
  const drawn = await drawListBox(widget, studio);
  return drawn.kind === "undrawable" && !stored.isEmpty ? stored.keep() : drawn;
}

async function toggle(widget: PDFDict, studio: Studio): Promise<Appearance> {
  const state = stateOf(widget);
  const stored = await storedField(widget, studio, state);
  if (!stored) {
    if (state === undefined) return UNDRAWABLE;
    const showsNothing = state === OFF && statesOf(widget).length > 0 && !needsAppearances(studio);
    return showsNothing ? BLANK : drawToggle(widget, state !== OFF, studio);
  }
  const lacksMark = stored.isBare && state !== undefined && state !== OFF;
  return lacksMark ? drawToggle(widget, true, studio) : stored.keep();
}

async function pushButton(widget: PDFDict, studio: Studio): Promise<Appearance> {
  const stored = await storedField(widget, studio);
  if (!stored) return drawPushButton(widget, studio);
  return stored.isBare && needsAppearances(studio) ? drawPushButton(widget, studio) : stored.keep();
}

/** A widget has actions of its own, which do not hide those of its field. */
function hasFormatScript(widget: PDFDict): boolean {
  return [widget, dictAt(widget, "Parent")].some((dict) => valueAt(dictAt(dict, "AA"), "F"));
}

/** Decides whether a text field or a combo box keeps its stored appearance, and what it shows if not. */
import { heightOf, widthOf } from "@/engine/pdf/geometry";
import type { Widget } from "@/engine/pdf/fields";
import {
  type Appearance,
  BLANK,
  type DrawingTools,
  UNDRAWABLE,
  withChange,
} from "@/engine/steps/appearances/appearance";
import { applyFormat } from "@/engine/steps/appearances/formats/formatScript";
import { UNKNOWN_LETTER } from "@/engine/steps/appearances/reading/fontReader";
import { printable } from "@/engine/steps/appearances/text/plainText";
import { overBackdrop } from "./backdrop";
import { displayedValue, formatScriptOf, hasFlag, needsAppearances } from "./entries";
import { freshnessOf } from "./freshness";
import { judgeText, textOf, type Value } from "./judgeText";
import { storedLook, type StoredLook } from "./storedLook";
import { drawTextField } from "./textField";

/** Fewer narrow bars than this are a border, or the ticks between cells. */
const BARCODE_BARS = 20;

export async function textAppearance(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  const value = await readValue(widget, tools);
  const stored = await storedLook(widget, tools);
  if (!stored) {
    return drawValue(widget, value, tools);
  }
  if (stored.lines.length === 0) {
    return isArtwork(widget, stored) ? stored.keep() : fillEmptyLook(widget, value, stored, tools);
  }

  const { lines, freshness } = judgeText(widget, stored, value, tools);
  const redraw = async (wanted: Value): Promise<Appearance> =>
    overBackdrop(
      await drawValue(widget, wanted, tools),
      { widget, stored, oldValue: lines },
      tools,
    );
  const shown = textOf(lines);
  if (stored.hasImage || stored.hasFreehand) {
    // A signature with its caption. To draw the field again would erase it.
    const isCaption =
      !value.typed.trim() || (/[^\d\s.,-]/.test(value.typed) && shown.includes(value.typed));
    if (freshness !== "stale" || isCaption) {
      return stored.keep();
    }
    if (stored.hasImage) {
      return UNDRAWABLE;
    }
  }
  if (freshness === "stale") {
    const drawn = await redraw(value);
    const wasScrolled = drawn.change === "shrunk" && value.typed.includes(lines[0]?.text ?? "");
    return wasScrolled
      ? drawn
      : withChange(drawn, lacksFormat(value) ? "unformatted" : "corrected");
  }
  if (lines.some(({ isCut }) => isCut) && value.typed.trim()) {
    const isScripted =
      freshnessOf(shown, value.typed) === "stale" && !shown.includes(UNKNOWN_LETTER);
    const formatted = isScripted
      ? { text: printable(shown), isRed: lines[0]?.isRed || undefined }
      : value.formatted;
    const drawn = await redraw({ ...value, formatted });
    return withChange(drawn, freshness === "doubtful" ? "corrected" : (drawn.change ?? "shrunk"));
  }
  if (freshness === "current" || (freshness === "likely" && !needsAppearances(tools))) {
    return stored.keep();
  }
  const drawn = await redraw(value);
  if (drawn.kind === "undrawable") {
    return stored.keep();
  }
  return freshness === "doubtful" ? withChange(drawn, "corrected") : drawn;
}

async function readValue(widget: Widget, tools: DrawingTools): Promise<Value> {
  const typed = await displayedValue(widget, tools);
  const script = hasFlag(widget, "password") ? undefined : await formatScriptOf(widget, tools);
  const formatted = script === undefined ? undefined : applyFormat(script, typed);
  return {
    typed,
    script,
    formatted: formatted && { ...formatted, text: printable(formatted.text) },
  };
}

function lacksFormat({ typed, script, formatted }: Value): boolean {
  return script !== undefined && !formatted && typed.trim() !== "";
}

async function drawValue(widget: Widget, value: Value, tools: DrawingTools): Promise<Appearance> {
  const drawn = await drawTextField(widget, value.formatted ?? { text: value.typed }, tools);
  return lacksFormat(value) ? withChange(drawn, "unformatted") : drawn;
}

/** A signature, a photo or a barcode, which no text can stand in for. */
function isArtwork(widget: Widget, { hasImage, hasFreehand, patches, box }: StoredLook): boolean {
  const bars = patches.filter(
    (patch) => widthOf(patch.box) < Math.min(widthOf(box), heightOf(box)) / 4,
  );
  return hasImage || hasFreehand || (bars.length >= BARCODE_BARS && !hasFlag(widget, "comb"));
}

async function fillEmptyLook(
  widget: Widget,
  value: Value,
  stored: StoredLook,
  tools: DrawingTools,
): Promise<Appearance> {
  // Scripts of a form's own often hide a zero.
  const isHiddenZero = lacksFormat(value) && Number(value.typed) === 0;
  if (value.typed.trim() && !isHiddenZero) {
    const drawn = await overBackdrop(
      await drawValue(widget, value, tools),
      { widget, stored, oldValue: [] },
      tools,
    );
    return needsAppearances(tools) || lacksFormat(value) ? drawn : withChange(drawn, "corrected");
  }
  const frame = needsAppearances(tools) ? await drawTextField(widget, { text: "" }, tools) : BLANK;
  return frame.kind === "drawn" ? frame : stored.keep();
}

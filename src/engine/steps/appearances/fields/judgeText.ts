/** Judges whether the text that a field shows is its value, as the form would format it. */
import type { Widget } from "@/engine/pdf/fields";
import { valueAt } from "@/engine/pdf/objects";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { couldShow } from "@/engine/steps/appearances/formats/couldShow";
import { monthNamedIn } from "@/engine/steps/appearances/formats/dates";
import { digitsOf, type Formatted } from "@/engine/steps/appearances/formats/numbers";
import { UNKNOWN_LETTER } from "@/engine/steps/appearances/reading/fontReader";
import type { ShownLine } from "@/engine/steps/appearances/reading/readLook";
import { hasFlag, inherited, needsAppearances } from "./entries";
import { type Freshness, freshnessOf } from "./freshness";
import type { StoredLook } from "./storedLook";

export interface Value {
  typed: string;
  script: string | undefined;
  /** Undefined when there is no script, or we cannot tell what it makes of the value. */
  formatted: Formatted | undefined;
}

/** Text outside the marked content may be a caption or a drop-down arrow, or else the value itself. */
export function judgeText(
  widget: Widget,
  { lines }: StoredLook,
  value: Value,
  tools: DrawingTools,
): { lines: ShownLine[]; freshness: Freshness } {
  const marked = lines.filter(({ isValue }) => isValue);
  const freshness = judgeLines(widget, lines, value, tools);
  const mayHaveCaption = freshness === "stale" && marked.length > 0 && marked.length < lines.length;
  return mayHaveCaption
    ? { lines: marked, freshness: judgeLines(widget, marked, value, tools) }
    : { lines, freshness };
}

function judgeLines(
  widget: Widget,
  lines: ShownLine[],
  { typed, script, formatted }: Value,
  tools: DrawingTools,
): Freshness {
  const shown = { text: textOf(lines), isRed: lines.some(({ isRed }) => isRed) };
  // A field that never had a value is not a cleared one: some programs write only the appearance.
  if (!typed && inherited(widget, "V") === undefined && !needsAppearances(tools)) {
    return "current";
  }
  if (hasFlag(widget, "password") && typed && new Set(shown.text).size === 1) {
    return "current";
  }
  if (formatted?.isRed !== undefined && formatted.isRed !== shown.isRed) {
    return "stale";
  }
  const freshness = freshnessOf(shown.text, formatted?.text ?? typed);
  if (formatted) {
    return freshness !== "current" && isVariant(shown, typed, formatted) ? "current" : freshness;
  }
  // An XFA form keeps its formats in its own template.
  const isFormattedByXfa = valueAt(tools.acroForm, "XFA") !== undefined && /\d/.test(typed);
  if (freshness === "current" || (script === undefined && !isFormattedByXfa)) {
    return freshness;
  }
  const isLegible = [...shown.text].some((letter) => letter.trim() && letter !== UNKNOWN_LETTER);
  return !isLegible || couldShow(shown, typed, script ?? "") ? "current" : "stale";
}

/** Viewers differ in where they put a sign, how they round a half, and the language of a month. */
function isVariant(
  shown: { text: string; isRed: boolean },
  typed: string,
  formatted: Formatted,
): boolean {
  if (!typed.trim()) {
    return /^\W*[0.,]*\W*$/.test(shown.text) && /[0%]/.test(shown.text);
  }
  const [seen, wanted] = [digitsOf(shown.text), digitsOf(formatted.text)];
  const isRoundedDown = /[.,]\d*5$/.test(typed) && Number(wanted) - Number(seen) === 1;
  const isBare = freshnessOf(shown.text, typed) === "current";
  const isSameStyle =
    marksOf(shown.text) === marksOf(formatted.text) || monthNamedIn(formatted.text) !== undefined;
  return (
    !isBare && isSameStyle && (seen === wanted || isRoundedDown) && couldShow(shown, typed, "")
  );
}

/** A currency or a unit, and the separators. */
function marksOf(text: string): string {
  return text.toLowerCase().replace(/[-−–\d\s()]/g, "");
}

export function textOf(lines: ShownLine[]): string {
  return lines.map(({ text }) => text).join("\n");
}

/** Decides whether a list box keeps its stored appearance: it must mark the chosen rows, and no others. */
import type { Widget } from "@/engine/pdf/fields";
import { heightOf } from "@/engine/pdf/geometry";
import {
  type Appearance,
  type DrawingTools,
  withChange,
} from "@/engine/steps/appearances/appearance";
import { holds } from "@/engine/steps/appearances/drawing/shapes";
import type { ShownLine } from "@/engine/steps/appearances/reading/readLook";
import { inherited, needsAppearances, readList } from "./entries";
import { freshnessOf } from "./freshness";
import { storedLook, type StoredLook } from "./storedLook";
import { drawListBox } from "./textField";

export async function listAppearance(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  const stored = await storedLook(widget, tools);
  if (!stored) {
    return drawListBox(widget, tools);
  }
  const { options, chosen } = await readList(widget, tools);
  const labels = chosen.map((at) => options[at]?.label ?? "");
  const marked = markedRows(stored);
  const isRight =
    inherited(widget, "V") === undefined ||
    (marked.length === labels.length &&
      labels.every((label) =>
        marked.some(({ text, isCut }) => !isCut && freshnessOf(text, label) !== "stale"),
      ));
  if (isRight && !needsAppearances(tools)) {
    return stored.keep();
  }
  const drawn = await drawListBox(widget, tools);
  if (!isRight) {
    return withChange(drawn, "corrected");
  }
  return drawn.kind === "undrawable" ? stored.keep() : drawn;
}

/** The rows that lie on a patch other than the background. */
function markedRows({ lines, patches, box }: StoredLook): ShownLine[] {
  const bands = patches.filter((patch) => heightOf(patch.box) < 0.9 * heightOf(box));
  return lines.filter(({ start }) => bands.some((band) => holds(band.box, start)));
}

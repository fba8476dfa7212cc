/** Decides between a widget's stored appearance and a new one (ISO 32000-2, 12.7.4.3). */
import type { Widget } from "@/engine/pdf/fields";
import { isEmpty } from "@/engine/pdf/geometry";
import { asName } from "@/engine/pdf/objects";
import { boxIn } from "@/engine/steps/appearances/drawing/shapes";
import { asStored, statesOf, storedForm } from "@/engine/steps/appearances/stored";
import {
  type Appearance,
  BLANK,
  type DrawingTools,
  UNDRAWABLE,
  withChange,
} from "@/engine/steps/appearances/appearance";
import { drawPushButton, drawToggle } from "./button";
import { currentState, OFF, stateOf } from "./buttonState";
import { hasFlag, inherited, needsAppearances } from "./entries";
import { drawFrame } from "./frame";
import { listAppearance } from "./listValue";
import { storedLook } from "./storedLook";
import { textAppearance } from "./textValue";

export async function widgetAppearance(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  if (isEmpty(boxIn(widget.dict, "Rect"))) {
    return BLANK;
  }
  const type = asName(inherited(widget, "FT"));
  if (type === "Btn") {
    return (hasFlag(widget, "pushButton") ? pushButton : toggle)(widget, tools);
  }
  if (type === "Ch" && !hasFlag(widget, "combo")) {
    return listAppearance(widget, tools);
  }
  if (type === "Tx" || type === "Ch") {
    return textAppearance(widget, tools);
  }
  const stored = storedForm(widget.dict);
  return stored ? asStored(stored, tools) : drawFrame(widget.dict).finish();
}

async function toggle(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  const state = stateOf(widget);
  const appearance = await toggleIn(state, widget, tools);
  const shownState = currentState(widget.dict);
  const wasWrong = shownState !== undefined && (shownState === OFF) !== (state === OFF);
  return wasWrong ? withChange(appearance, "corrected") : appearance;
}

async function toggleIn(
  state: string | undefined,
  widget: Widget,
  tools: DrawingTools,
): Promise<Appearance> {
  const stored = await storedLook(widget, tools, state);
  if (!stored) {
    if (state === undefined) {
      return UNDRAWABLE;
    }
    const showsNothing =
      state === OFF && statesOf(widget.dict).length > 0 && !needsAppearances(tools);
    return showsNothing ? BLANK : drawToggle(widget, state !== OFF, tools);
  }
  const lacksMark = stored.isBare && state !== undefined && state !== OFF;
  return lacksMark ? drawToggle(widget, true, tools) : stored.keep();
}

async function pushButton(widget: Widget, tools: DrawingTools): Promise<Appearance> {
  const stored = await storedLook(widget, tools);
  if (!stored) {
    return drawPushButton(widget, tools);
  }
  return stored.isBare && needsAppearances(tools) ? drawPushButton(widget, tools) : stored.keep();
}

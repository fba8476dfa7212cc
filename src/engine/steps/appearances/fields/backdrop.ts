/** Keeps the border, background and captions of a stored appearance under a value that is drawn anew. */
import { PDFStream } from "@cantoo/pdf-lib";
import type { Widget } from "@/engine/pdf/fields";
import { concatenate, fit, isEmpty, toMatrix, transformBox } from "@/engine/pdf/geometry";
import { dictAt, numbersAt } from "@/engine/pdf/objects";
import type { Appearance, DrawingTools } from "@/engine/steps/appearances/appearance";
import { colorAt } from "@/engine/steps/appearances/drawing/pen";
import { boxIn } from "@/engine/steps/appearances/drawing/shapes";
import type { ShownLine } from "@/engine/steps/appearances/reading/readLook";
import type { StoredLook } from "./storedLook";

/** A widget that states its border or background has had them drawn already. */
export async function overBackdrop(
  drawn: Appearance,
  { widget, stored, oldValue }: { widget: Widget; stored: StoredLook; oldValue: ShownLine[] },
  { context }: DrawingTools,
): Promise<Appearance> {
  const looks = dictAt(widget.dict, "MK");
  const hasFrame = colorAt(looks, "BC") ?? colorAt(looks, "BG");
  const hasBackdrop = stored.paintsPath || oldValue.length < stored.lines.length;
  const canErase = oldValue.every(({ isNested }) => !isNested);
  if (drawn.kind === "undrawable" || hasFrame || !hasBackdrop || !canErase) {
    return drawn;
  }
  const backdrop = await stored.keep(oldValue.flatMap(({ spans }) => spans));
  const { dict } = context.lookup(backdrop.form, PDFStream);
  const box = transformBox(stored.box, toMatrix(numbersAt(dict, "Matrix")));
  if (isEmpty(box)) {
    return drawn;
  }
  const rect = boxIn(widget.dict, "Rect");
  const value = "form" in drawn ? drawn.form : undefined;
  const content = `q ${concatenate(fit(box, rect))} /Backdrop Do Q${value ? " /Value Do" : ""}`;
  const form = context.stream(content, {
    Subtype: "Form",
    BBox: rect,
    Resources: { XObject: { Backdrop: backdrop.form, Value: value } },
  });
  return { kind: "drawn", form: context.register(form), rect, change: drawn.change };
}

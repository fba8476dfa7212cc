/** Plans the baking of every field, as a run does, and lists those that will not look as they do. */
import { kindOf } from "@/engine/pdf/annotations";
import { allFields, type Field, fieldsByWidget, labelOf, signatureOf } from "@/engine/pdf/fields";
import type { BakeTarget, FieldChange } from "@/types/fieldChanges";
import { planOverlays } from "./bakeAppearances";
import type { Workbench } from "@/engine/workbench/workbench";

export async function findFieldChanges(
  bench: Workbench,
  target: BakeTarget,
): Promise<FieldChange[]> {
  // Every run takes the signatures out first.
  const fields = (await allFields(bench.pdf)).filter((field) => !signatureOf(field));
  const owners = fieldsByWidget(fields);
  const overlays = await planOverlays(bench, bench.pdf.pages, {
    isWanted: (annotation) => kindOf(annotation) === "widget" && owners.has(annotation),
    keepsPrintOnly: target === "pageContent",
  });
  return [...overlays].flatMap(([page, { changes }]) => {
    // A field with several widgets on a page is named once, as live if any of them is.
    const byField = new Map<Field, FieldChange>();
    for (const [widget, kind] of changes) {
      const field = owners.get(widget);
      if (field && byField.get(field)?.kind !== "staysLive") {
        byField.set(field, { kind, name: labelOf(field), page: page.index + 1 });
      }
    }
    return [...byField.values()];
  });
}

/** Makes field values, and markups if asked, part of the page. Text stays text, and links stay. */
import { kindOf } from "@/engine/pdf/annotations";
import { allFields, type Field } from "@/engine/pdf/fields";
import { nameAt, removeEntries } from "@/engine/pdf/objects";
import { anyCoversPage } from "./appearances/reading/coversPage";
import { bakeIntoPages } from "./bakeIntoPages";
import { holdsComment, removeAnnotations } from "./removeAnnotations";
import { removeXfa } from "./removeXfa";
import type { Step } from "@/engine/workbench/workbench";

export function flatten({ includeAnnotations }: { includeAnnotations: boolean }): Step {
  return async (bench) => {
    const { pdf, limitations } = bench;
    const { baked, live, looks } = await bakeIntoPages(bench, (annotation) => {
      const kind = kindOf(annotation);
      return kind === "widget" || (includeAnnotations && kind === "markup");
    });
    const fields = await allFields(pdf);
    const staying = new Set(live);
    const staysLive = ({ widgets }: Field): boolean =>
      widgets.some((widget) => staying.has(widget));
    await removeAnnotations(bench, baked, (field) => !staysLive(field), fields);
    removeXfa(bench);

    if (!fields.some(staysLive)) {
      removeEntries(pdf.catalog, "AcroForm");
    }
    if (!fields.every(staysLive)) {
      limitations.add("fieldsFlattened");
    }
    if (baked.some((annotation) => kindOf(annotation) === "markup")) {
      limitations.add("markupsFlattened");
    }
    if (baked.some(holdsComment)) {
      limitations.add("commentsLost");
    }
    const hasRedactionMarks = live.some((annotation) => nameAt(annotation, "Subtype") === "Redact");
    if (hasRedactionMarks || (await anyCoversPage(pdf, looks))) {
      limitations.add("notRedaction");
    }
    for (const annotation of live) {
      bench.leftLive.add(annotation);
    }
  };
}

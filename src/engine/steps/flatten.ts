/** Makes field values, and markups if asked, part of the page. Text stays text, and links stay. */
import type { PDFDict } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { allFields } from "@/engine/pdf/fields";
import { removeEntries } from "@/engine/pdf/objects";
import { planOverlays } from "./bakeAppearances";
import { drawOverPage } from "./drawOverPage";
import { holdsComment, removeAnnotations, removeXfa } from "./removeAnnotations";
import type { Step, Workbench } from "./workbench";

export function flatten({ includeAnnotations }: { includeAnnotations: boolean }): Step {
  return async (bench) => {
    const { pdf, limitations } = bench;
    const { baked, live } = await bakeIntoPages(bench, (annotation) => {
      const kind = kindOf(annotation);
      return kind === "widget" || (includeAnnotations && kind === "markup");
    });
    const fields = await allFields(pdf);
    const staying = new Set(live);
    const staysLive = ({ widgets }: { widgets: PDFDict[] }): boolean =>
      widgets.some((widget) => staying.has(widget));
    await removeAnnotations(bench, baked, (field) => !staysLive(field));
    removeXfa(bench);

    if (!fields.some(staysLive)) removeEntries(pdf.catalog, "AcroForm");
    if (!fields.every(staysLive)) limitations.add("fieldsFlattened");
    if (baked.some((annotation) => kindOf(annotation) === "markup"))
      limitations.add("markupsFlattened");
    if (baked.some(holdsComment)) limitations.add("commentsLost");
    if (live.length > 0) limitations.add("someStayLive");
  };
}

/** The annotations themselves are left for the caller to remove. */
export async function bakeIntoPages(
  bench: Workbench,
  isWanted: (annotation: PDFDict) => boolean,
): Promise<{ baked: PDFDict[]; live: PDFDict[] }> {
  const { pdf } = bench;
  const overlays = await planOverlays(bench, pdf.pages, isWanted);
  for (const [page, { form }] of overlays) {
    if (form) await drawOverPage(pdf, page, form);
    bench.report((page.index + 1) / pdf.pages.length);
  }
  const all = [...overlays.values()];
  return { baked: all.flatMap(({ baked }) => baked), live: all.flatMap(({ live }) => live) };
}

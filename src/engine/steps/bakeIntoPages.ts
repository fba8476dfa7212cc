import type { PDFDict } from "@cantoo/pdf-lib";
import { type Overlay, planOverlays } from "./bakeAppearances";
import { drawOverPage } from "./drawOverPage";
import { listPrintLayer } from "./printLayer";
import type { Workbench } from "@/engine/workbench/workbench";

/** Makes annotations part of their pages. They themselves are left for the caller to remove. */
export async function bakeIntoPages(
  bench: Workbench,
  isWanted: (annotation: PDFDict) => boolean,
): Promise<Pick<Overlay, "baked" | "live" | "looks">> {
  const { pdf } = bench;
  const overlays = await planOverlays(bench, pdf.pages, { isWanted, keepsPrintOnly: true });
  for (const [page, { form }] of overlays) {
    if (form) {
      await drawOverPage(pdf, page, form);
    }
    bench.report((page.index + 1) / pdf.pages.length);
  }
  const all = [...overlays.values()];
  const printLayer = all.find((overlay) => overlay.printLayer)?.printLayer;
  if (printLayer) {
    listPrintLayer(pdf, printLayer);
  }
  return {
    baked: all.flatMap(({ baked }) => baked),
    live: all.flatMap(({ live }) => live),
    looks: new Map(all.flatMap(({ looks }) => [...looks])),
  };
}

import { writeDocument } from "@/engine/pdf/writer";
import { rasterize } from "@/engine/steps/rasterize/rasterize";
import { limitationsOf, openWorkbench, withScratch } from "@/engine/steps/workbench";
import { LOSSLESS } from "@/engine/workflows";
import { PRESET_RULES } from "@/rules/presets";
import type { PdfSource } from "@/types/engine";
import type { Ports } from "@/types/ports";
import type { Preset } from "@/types/vocabulary";
import { newFolder } from "./fixtures";

/** What a preset writes when no size stops it. On a small file, the no-gain copy would hide that. */
export function pictured(
  ports: Ports,
  source: PdfSource,
  preset: Preset,
  keepSmallerPages = false,
) {
  return withScratch(ports, undefined, async (scratch) => {
    const bench = await openWorkbench(ports, scratch, source);
    const rule = PRESET_RULES[preset].picture!;
    for (const step of [...LOSSLESS, rasterize({ rule, keepSmallerPages, budgetBytes: Infinity })])
      await step(bench);
    const path = `${newFolder()}/pictured.pdf`;
    const sizeBytes = await scratch.write(path, (file) => writeDocument(bench.pdf, file));
    return {
      path,
      sizeBytes,
      limitations: [...limitationsOf(bench)],
      picturePageCount: bench.pictures.pageCount,
    };
  });
}

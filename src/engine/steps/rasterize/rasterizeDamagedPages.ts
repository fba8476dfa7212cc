/** Keeps what can still be seen of damaged pages, as pictures. */
import type { Page } from "@/engine/pdf/document";
import { type Survey, surveyPage } from "@/engine/pdf/survey";
import { storeImages } from "@/engine/steps/images/imageSet";
import type { Step } from "@/engine/workbench/workbench";
import { BALANCED_IMAGES } from "@/rules/presets";
import { PrepError } from "@/types/errors";
import { type Candidate, findCandidates } from "./candidates";
import { drawPicture } from "./picture";
import { type Picture, replacePages } from "./replacePages";
import { sideBySide } from "./sideBySide";

export function rasterizeDamagedPages({ allowRasterize }: { allowRasterize: boolean }): Step {
  return async (bench) => {
    const { pdf, damagedPages } = bench;
    const [first] = damagedPages;
    if (!first) {
      return;
    }
    const pageNumber = String(first.index + 1);
    if (!allowRasterize) {
      throw new PrepError("RasterizeNotAllowed", pageNumber);
    }
    const surveys = new Map<Page, Survey>();
    for (const page of damagedPages) {
      surveys.set(page, await surveyPage(pdf, page));
    }
    const candidates = await findCandidates(bench, damagedPages, surveys);
    const pictures = new Map<Candidate, Picture>();
    await bench.scratch.spool((append) =>
      sideBySide(bench, candidates, async (candidate, signal) => {
        const encoded = await drawPicture(bench, candidate, BALANCED_IMAGES, signal);
        pictures.set(candidate, { object: await storeImages(pdf, encoded, append) });
        bench.report(pictures.size / candidates.length);
      }),
    );
    await replacePages(bench, pictures);
    if (bench.pictures.pageCount < damagedPages.length) {
      throw new PrepError("PageDamaged", pageNumber);
    }
    bench.mostChangedPage = first.index;
    bench.limitations.add("damagedPagesPictured");
  };
}

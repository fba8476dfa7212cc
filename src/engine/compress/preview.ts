/** Shows the pages of a copy that has not been made yet, by encoding only the page that is asked for. */
import type { Page } from "@/engine/pdf/document";
import { showPicture } from "@/engine/steps/rasterize/replacePages";
import { drawWholePage } from "@/engine/steps/rasterize/wholePage";
import type { Workbench } from "@/engine/workbench/workbench";
import { isNoGain } from "@/rules/forecastAdvice";
import { presetSettings } from "@/rules/presets";
import type { Detail, PageImage } from "@/types/comparison";
import type { CompressGoal } from "@/types/compressGoal";
import { PrepError } from "@/types/errors";
import { prepare } from "./compress";
import { withDraft } from "./draft";
import { Fitter } from "./fit";
import { LookAhead } from "./lookAhead";
import { mostChangedPage } from "./selection";

export interface CopyPages {
  mostChangedPage: number | null;
  /** Takes the original's page. */
  draw(page: Page, detail: Detail, signal: AbortSignal): Promise<PageImage>;
  /** Resolves once no work goes on between the draws. */
  idle?(): Promise<unknown>;
}

export async function previewCopy(bench: Workbench, goal: CompressGoal): Promise<CopyPages> {
  const compressor = await prepare(bench);
  const prediction =
    "targetBytes" in goal
      ? (await new Fitter(bench, compressor, goal.targetBytes).search()).prediction
      : (await compressor.predict([presetSettings(goal)]))[0];
  const changed = mostChangedPage(prediction);
  if (
    changed === null ||
    isNoGain(bench.pdf.sizeBytes, (await compressor.measure(prediction)).bytes)
  ) {
    return {
      mostChangedPage: null,
      draw: (page, detail, signal) => drawWholePage(bench, page, detail, signal),
    };
  }
  const ahead = new LookAhead(bench, compressor, prediction.scope);
  return {
    mostChangedPage: changed,
    idle: () => ahead.stop(),
    async draw(page, detail, signal) {
      await ahead.stop(page);
      const { images, pictures } = await compressor.encodePage(prediction, page);
      if (signal.aborted) {
        throw new PrepError("Cancelled");
      }
      ahead.startAround(page);
      const picture = [...pictures].find(([{ alike }]) => alike.has(page));
      return withDraft(bench, (draft) => {
        for (const [{ image, pages }, { object }] of images) {
          if (pages.includes(page)) {
            draft.pdf.replace(image.stream, object);
          }
        }
        if (picture) {
          showPicture(draft.pdf, page, picture[1]);
          for (const annotation of picture[0].alike.get(page)?.baked ?? []) {
            draft.pdf.discarded.add(annotation);
          }
        }
        return drawWholePage(draft, page, detail, signal);
      });
    },
  };
}

/** Draws a page for the screen, as a viewer shows it: upright, cropped, with its fields and markups. */
import { latin1 } from "@/engine/pdf/bytes";
import type { Page } from "@/engine/pdf/document";
import {
  areaOf,
  fit,
  heightOf,
  multiply,
  pageBox,
  quarterTurns,
  transformBox,
  turnClockwise,
  widthOf,
} from "@/engine/pdf/geometry";
import type { Workbench } from "@/engine/workbench/workbench";
import type { Detail, PageImage } from "@/types/comparison";
import { planPictureOverlays } from "./candidates";
import { renderView } from "./staging";

/** In full, A4 at 200 dpi: finer than any preset, so zooming in shows what the copy lost. */
const PIXELS: Record<Detail, number> = { sketch: 800_000, full: 3_900_000 };
/** The largest texture that every phone takes. */
const MAX_SIDE = 8192;
const QUALITY = 0.9;

export async function drawWholePage(
  bench: Workbench,
  page: Page,
  detail: Detail,
  signal: AbortSignal,
): Promise<PageImage> {
  const turn = turnClockwise(quarterTurns(page.dict));
  const shown = transformBox(pageBox(page.dict), turn);
  const scale = Math.min(
    Math.sqrt(PIXELS[detail] / areaOf(shown)),
    MAX_SIDE / Math.max(widthOf(shown), heightOf(shown)),
  );
  const [width, height] = [Math.ceil(widthOf(shown) * scale), Math.ceil(heightOf(shown) * scale)];
  const overlay = (await planPictureOverlays(bench, [page])).get(page)?.form;
  const matrix = multiply(turn, fit(shown, [0, 0, width, height]));
  const jpeg = await renderView(
    bench,
    { page, overlay, width, height, quality: QUALITY, matrix },
    signal,
  );
  return { width, height, uri: `data:image/jpeg;base64,${btoa(latin1(jpeg))}` };
}

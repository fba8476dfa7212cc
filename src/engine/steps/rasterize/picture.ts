/** Makes the picture of one page, by scaling its JPEG where that is enough and by rendering otherwise. */
import { fit, type Matrix, pageBox, UNIT_SQUARE } from "@/engine/pdf/geometry";
import { frameOf, type JpegFrame } from "@/engine/pdf/jpeg";
import type { Workbench } from "@/engine/steps/workbench";
import type { PictureRule } from "@/rules/presets";
import { PrepError } from "@/types/errors";
import type { Candidate } from "./candidates";
import { pixelsFor } from "./pixels";
import { scalableJpeg } from "./scalableJpeg";
import { renderView } from "./staging";

/** All of a picture but its bytes. */
export interface PictureLayout extends Omit<JpegFrame, "isProgressive"> {
  /** Places the image's unit square on the page. */
  matrix: Matrix;
}

export interface Picture {
  jpeg: Uint8Array;
  layout: PictureLayout;
}

export async function makePicture(
  bench: Workbench,
  candidate: Candidate,
  rule: PictureRule,
  signal: AbortSignal,
): Promise<Picture> {
  return (
    (await scale(bench, candidate, rule, signal)) ?? (await render(bench, candidate, rule, signal))
  );
}

async function scale(
  { pdf, ports, scratch }: Workbench,
  candidate: Candidate,
  { dpi, quality }: PictureRule,
  signal: AbortSignal,
): Promise<Picture | undefined> {
  if (!ports.rasterizer.scaleJpeg) return undefined;
  const source = await scalableJpeg(pdf, candidate);
  const matrix = candidate.soleJpeg?.matrix;
  if (!source || !matrix) return undefined;
  const pixels = pixelsFor(candidate, dpi);
  const isSideways = matrix[0] === 0;
  const size = isSideways ? { width: pixels.height, height: pixels.width } : pixels;
  const path = scratch.newPath("jpg");
  await scratch.write(path, (file) => scratch.pour(source, file));
  try {
    return laidOut(await ports.rasterizer.scaleJpeg({ path, ...size, quality }, signal), matrix);
  } catch (error) {
    // Image codecs refuse a flawed JPEG that PDF renderers still draw.
    if (PrepError.from(error).name === "RasterizerFailed") return undefined;
    throw error;
  } finally {
    await ports.files.remove(path);
  }
}

async function render(
  bench: Workbench,
  candidate: Candidate,
  { dpi, quality }: PictureRule,
  signal: AbortSignal,
): Promise<Picture> {
  const { page, overlay } = candidate;
  const size = pixelsFor(candidate, dpi);
  const area = pageBox(page.dict);
  const view = {
    page,
    overlay: overlay.form,
    ...size,
    quality,
    matrix: fit(area, [0, 0, size.width, size.height]),
  };
  return laidOut(await renderView(bench, view, signal), fit(UNIT_SQUARE, area));
}

function laidOut(jpeg: Uint8Array, matrix: Matrix): Picture {
  const frame = frameOf(jpeg);
  if (!frame) throw new PrepError("RasterizerFailed", "The renderer returned no JPEG");
  return { jpeg, layout: { ...frame, matrix } };
}

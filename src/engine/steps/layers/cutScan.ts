/** All the work on a scan's pixels. It needs no document, so it can run on a thread of its own. */
import { encodeGroup4 } from "@/engine/pdf/group4";
import type { Pacer } from "@/engine/pdf/pacer";
import type { Bitmap, Ink, Photo, Pixels, RgbImage, ScanCut } from "@/types/scanCut";
import { type Area, CELL, eachRow, enlarged } from "./grid";
import { separate } from "./separate";
import { cutStrip } from "./trialStrip";

/** Undefined for a page with no ink, or that is mostly photographs. */
export async function cutScan(bitmap: Bitmap, pacer: Pacer): Promise<ScanCut | undefined> {
  const separation = await separate(bitmap, pacer);
  const strip = separation && (await cutStrip(bitmap, separation, pacer));
  if (!separation || !strip) {
    return undefined;
  }
  const { width, height } = bitmap;
  const inks: Ink[] = [];
  for (const { mask, colours } of separation.inks) {
    inks.push({ colours, group4: await encodeGroup4(mask, width, height, pacer) });
  }
  // From the pixels at hand, as drawing the scan again would decode all of it for each photograph.
  const photos: Photo[] = [];
  for (const cells of separation.photos) {
    const area = enlarged(cells, CELL);
    photos.push({
      ...(await cutOut(bitmap, area, pacer)),
      // The unit square's rows count from the bottom.
      box: [area.left / width, 1 - area.bottom / height, area.right / width, 1 - area.top / height],
    });
  }
  const { paper } = separation;
  const all = { left: 0, top: 0, right: paper.width, bottom: paper.height };
  return { paper: await cutOut(paper, all, pacer), inks, photos, strip };
}

/** The area's width is a multiple of 4. */
async function cutOut(
  source: Pixels,
  { left, top, right, bottom }: Area,
  pacer: Pacer,
): Promise<RgbImage> {
  const [width, height] = [right - left, bottom - top];
  const rowWords = (width / 4) * 3;
  const words = new Int32Array(rowWords * height);
  await eachRow(height, pacer, (y) => {
    packRgb(
      source.pixels,
      (top + y) * source.width + left,
      words.subarray(y * rowWords, (y + 1) * rowWords),
    );
  });
  return { width, height, samples: new Uint8Array(words.buffer) };
}

/** Four pixels fill three words. */
function packRgb(pixels: Int32Array, first: number, words: Int32Array): void {
  for (let from = first, to = 0, end = words.length; to < end; from += 4, to += 3) {
    const second = pixels[from + 1] as number;
    const third = pixels[from + 2] as number;
    words[to] = ((pixels[from] as number) & 0xffffff) | (second << 24);
    words[to + 1] = ((second >> 8) & 0xffff) | (third << 16);
    words[to + 2] = ((third >> 16) & 0xff) | ((pixels[from + 3] as number) << 8);
  }
}

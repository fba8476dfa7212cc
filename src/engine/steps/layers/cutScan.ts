/** All the work on a scan's pixels. It needs no document, so it can run on a thread of its own. */
import { encodeGroup4 } from "@/engine/pdf/group4";
import type { Pacer } from "@/engine/pdf/pacer";
import type { Bitmap, Ink, Photo, Pixels, ScanCut } from "@/types/scanCut";
import { type Area, CELL, eachRow, enlarged } from "./grid";
import { padded } from "./padding";
import { separate } from "./separate";
import { cutStrip } from "./trialStrip";

/** Undefined for a page with no ink, or that is mostly photographs. */
export async function cutScan(scan: Bitmap, pacer: Pacer): Promise<ScanCut | undefined> {
  const bitmap = await padded(scan, pacer);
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
  return { paper: separation.paper, inks, photos, strip };
}

async function cutOut(
  source: Pixels,
  { left, top, right, bottom }: Area,
  pacer: Pacer,
): Promise<Pixels> {
  const [width, height] = [right - left, bottom - top];
  const pixels = new Int32Array(width * height);
  await eachRow(height, pacer, (y) => {
    const first = (top + y) * source.width + left;
    pixels.set(source.pixels.subarray(first, first + width), y * width);
  });
  return { width, height, pixels };
}

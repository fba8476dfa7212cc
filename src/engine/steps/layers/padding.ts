/**
 * The loops want whole tiles. Scaling a scan only for that would blur it and take longer than its decoding,
 * so its last column and row are repeated, and that rim is later drawn outside the form's box.
 */
import type { Pacer } from "@/engine/pdf/pacer";
import type { PixelSize } from "@/types/ports";
import type { Bitmap } from "@/types/scanCut";
import { eachRow, TILE } from "./grid";

export function inWholeTiles({ width, height }: PixelSize): PixelSize {
  return { width: Math.ceil(width / TILE) * TILE, height: Math.ceil(height / TILE) * TILE };
}

export async function padded(scan: Bitmap, pacer: Pacer): Promise<Bitmap> {
  const { width, height } = inWholeTiles(scan);
  const isWhole = width === scan.width && height === scan.height;
  return isWhole ? scan : paddedCopy(scan, pacer, (length) => new Int32Array(length));
}

export async function paddedCopy(
  scan: Bitmap,
  pacer: Pacer,
  roomFor: (pixelCount: number) => Int32Array,
): Promise<Bitmap> {
  const { width, height } = inWholeTiles(scan);
  const pixels = roomFor(width * height);
  await eachRow(height, pacer, (y) => {
    const first = Math.min(y, scan.height - 1) * scan.width;
    const row = scan.pixels.subarray(first, first + scan.width);
    pixels.set(row, y * width);
    pixels.fill(row[scan.width - 1] as number, y * width + scan.width, (y + 1) * width);
  });
  return { width, height, pixels, dpi: scan.dpi };
}

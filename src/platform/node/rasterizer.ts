/** Node's rasterizer: PDFium in worker threads, which Cancel can end, and sharp for JPEG. */
import { createRequire } from "node:module";
import sharp, { type Sharp } from "sharp";
import Tinypool from "tinypool";
import type { JpegRequest, PixelRequest, Rasterizer } from "@/types/ports";

// Each file is read once, and pages already run side by side.
sharp.cache(false);
sharp.concurrency(1);

/** Progressive scans, whose Huffman tables are always optimised, save 8% for 20 ms a page. */
function encode(image: Sharp, quality: number): Promise<Uint8Array> {
  return image.jpeg({ quality: Math.round(quality * 100), progressive: true }).toBuffer();
}

function scaled({ path, width, height }: PixelRequest): Sharp {
  return sharp(path).resize(width, height, { fit: "fill", kernel: "cubic" });
}

async function scaleJpeg(request: JpegRequest): Promise<Uint8Array> {
  const image = scaled(request);
  const { channels } = await image.metadata();
  return encode(image.toColourspace(channels === 1 ? "b-w" : "srgb"), request.quality);
}

export interface NodeRasterizer extends Required<Omit<Rasterizer, "concurrency">> {
  dispose(): Promise<void>;
}

export function createNodeRasterizer(maxThreads: number): NodeRasterizer {
  const filename = createRequire(import.meta.url).resolve("#render-worker");
  const pool = new Tinypool({ filename, minThreads: 0, maxThreads, idleTimeout: 10_000 });
  const renderPixels: NodeRasterizer["renderPixels"] = async (request, signal) =>
    new Uint8Array(await pool.run(request, { signal }));
  return {
    renderPixels,
    async renderPage(request, signal) {
      const { width, height, quality } = request;
      const image = sharp(await renderPixels(request, signal), {
        raw: { width, height, channels: 4 },
      });
      return encode(image.removeAlpha(), quality);
    },
    scaleJpeg,
    decodeJpeg: (request) => scaled(request).toColourspace("srgb").ensureAlpha().raw().toBuffer(),
    cutScan(bitmap, signal) {
      // sharp's memory cannot be handed to another thread.
      const pixels = bitmap.pixels.slice();
      return pool.run(
        { ...bitmap, pixels },
        { name: "cut", signal, transferList: [pixels.buffer] },
      );
    },
    dispose: () => pool.destroy(),
  };
}

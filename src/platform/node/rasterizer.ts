/** Node's rasterizer: PDFium in worker threads, which Cancel can end, and sharp for JPEG. */
import { createRequire } from "node:module";
import type { default as Library, Sharp } from "sharp";
import Tinypool from "tinypool";
import { Pacer } from "@/engine/pdf/pacer";
import { paddedCopy } from "@/engine/steps/layers/padding";
import type {
  EncodingRequest,
  JpegFile,
  JpegRequest,
  PixelRequest,
  PixelSize,
  Rasterizer,
} from "@/types/ports";

const require = createRequire(import.meta.url);
// Its many small files load a third faster this way.
const sharp = require("sharp") as typeof Library;

// Each file is read once, and pages already run side by side.
sharp.cache(false);
sharp.concurrency(1);

/** Progressive scans, whose Huffman tables are always optimised, save 8% for 20 ms a page. */
function encode(image: Sharp, quality: number): Promise<Uint8Array> {
  return image.jpeg({ quality: Math.round(quality * 100), progressive: true }).toBuffer();
}

function scaled(image: Sharp, { width, height }: PixelSize): Sharp {
  return image.resize(width, height, { fit: "fill", kernel: "cubic" });
}

/**
 * Decodes at a half, a quarter or an eighth, through libvips's options in a file's name. sharp does
 * so itself, but not at the commonest ratios, such as 300 dpi to 150. Sides that do not divide
 * would lose their last pixels.
 */
function scaledFile(request: PixelRequest & JpegFile): Sharp {
  const { path, ownSize, width, height } = request;
  const ratio = Math.min(ownSize.width / width, ownSize.height / height);
  const shrink = [2, 4, 8].find(
    (whole) =>
      ratio >= whole &&
      ratio < 2 * whole &&
      ownSize.width % whole === 0 &&
      ownSize.height % whole === 0,
  );
  return scaled(sharp(shrink ? `${path}[shrink=${shrink}]` : path), request);
}

async function scaleJpeg(request: JpegRequest & JpegFile): Promise<Uint8Array> {
  const image = scaledFile(request);
  const { channels } = await image.metadata();
  return encode(image.toColourspace(channels === 1 ? "b-w" : "srgb"), request.quality);
}

/** In two steps, since sharp would scale before it drops the fourth bytes, and take them for alpha. */
async function encodeJpeg({ source, quality, ...size }: EncodingRequest): Promise<Uint8Array> {
  const { width, height, pixels } = source;
  const bytes = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  const opaque = await sharp(bytes, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .raw()
    .toBuffer();
  return encode(scaled(sharp(opaque, { raw: { width, height, channels: 3 } }), size), quality);
}

export interface NodeRasterizer extends Required<Omit<Rasterizer, "concurrency" | "inputs">> {
  dispose(): Promise<void>;
}

export function createNodeRasterizer(maxThreads: number): NodeRasterizer {
  const filename = require.resolve("#render-worker");
  const poolOf = (threads: number): Tinypool =>
    new Tinypool({ filename, minThreads: 0, maxThreads: threads, idleTimeout: 10_000 });
  const pool = poolOf(maxThreads);
  // Each thread compiles the loops anew, and decoding keeps the other cores busy.
  const cutters = poolOf(Math.ceil(maxThreads / 2));
  const spareMemory: ArrayBufferLike[] = [];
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
    encodeJpeg,
    decodeJpeg: (request) =>
      scaledFile(request).toColourspace("srgb").ensureAlpha().raw().toBuffer(),
    async cutScan(bitmap, signal) {
      // sharp's memory cannot go to another thread, and fresh memory takes six times as long to fill.
      const shared = await paddedCopy(bitmap, Pacer.alone(), (length) => {
        const bytes = length * Int32Array.BYTES_PER_ELEMENT;
        const spare = spareMemory.pop();
        const memory = spare && spare.byteLength >= bytes ? spare : new SharedArrayBuffer(bytes);
        return new Int32Array(memory, 0, length);
      });
      const cut = await cutters.run(shared, { name: "cut", signal });
      spareMemory.push(shared.pixels.buffer);
      return cut;
    },
    async dispose() {
      await Promise.all([pool.destroy(), cutters.destroy()]);
    },
  };
}

/** A worker that makes one image at a time: PDFium for a page, the browser's codec for JPEG. */
import "./importMeta"; // First: PDFium needs it as it loads.
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { expose, transfer } from "comlink";
import { Pacer } from "@/engine/pdf/pacer";
import { cutScan } from "@/engine/steps/layers/cutScan";
import { drawOnlyPage, rehearse, type RgbaBytes, startPdfium } from "@/platform/pdfium";
import type {
  EncodingRequest,
  JpegFile,
  JpegRequest,
  PixelRequest,
  PixelSize,
} from "@/types/ports";
import type { Bitmap, ScanCut } from "@/types/scanCut";

/** Up to here the quick filter skips no pixel. */
const MAX_BILINEAR_REDUCTION = 1.5;
/**
 * A JPEG can be decoded at so many eighths of its size, which saves most of the time. Three is left out,
 * as it makes a scan at 72 dpi 4% larger.
 */
const EIGHTHS = [1, 2, 4, 5, 6, 7];
/** A last reduction by less than this would leave some thin lines sharp and others blurred. */
const HEADROOM = 1.3;

let pdfium: Promise<WrappedPdfiumModule> | undefined;

/** A request with the bytes of the file that it names. */
export type Loaded<Request> = Request & { bytes: Uint8Array<ArrayBuffer> };

type Surface = OffscreenCanvasRenderingContext2D;

function newSurface({ width, height }: PixelSize): Surface {
  // The pixels are read back, so they stay off the graphics card.
  const surface = new OffscreenCanvas(width, height).getContext("2d", {
    alpha: false,
    willReadFrequently: true,
  });
  if (!surface) {
    throw new Error("The browser has no memory for the image");
  }
  return surface;
}

async function scaled(request: Loaded<PixelRequest & JpegFile>): Promise<Surface> {
  const { bytes, ownSize } = request;
  const needed = 8 * Math.max(request.width / ownSize.width, request.height / ownSize.height);
  const share = (EIGHTHS.find((some) => some === needed || some >= needed * HEADROOM) ?? 8) / 8;
  const desiredWidth = Math.ceil(ownSize.width * share);
  const decoder = new ImageDecoder({
    type: "image/jpeg",
    data: bytes,
    transfer: [bytes.buffer],
    desiredWidth,
    desiredHeight: Math.ceil(ownSize.height * share),
  });
  const { image } = await decoder.decode();
  // The decoder pads it to whole pixels, and is free to take another size.
  const taken = image.displayWidth === desiredWidth ? share : image.displayWidth / ownSize.width;
  const shown = { width: ownSize.width * taken, height: ownSize.height * taken };
  const surface = await stretched(image, shown, request);
  image.close();
  decoder.close();
  return surface;
}

async function stretched(
  image: CanvasImageSource,
  from: PixelSize,
  to: PixelSize,
): Promise<Surface> {
  const surface = newSurface(to);
  const reduction = Math.max(from.width / to.width, from.height / to.height);
  // Chromium smooths a bitmap as it is told to, but not a decoder's frame.
  const bitmap = reduction > MAX_BILINEAR_REDUCTION ? await createImageBitmap(image) : undefined;
  surface.imageSmoothingQuality = bitmap ? "high" : "low";
  surface.drawImage(bitmap ?? image, 0, 0, from.width, from.height, 0, 0, to.width, to.height);
  bitmap?.close();
  return surface;
}

function surfaceOf(bytes: RgbaBytes, size: PixelSize): Surface {
  const surface = newSurface(size);
  surface.putImageData(new ImageData(bytes, size.width), 0, 0);
  return surface;
}

const handOver = (buffer: ArrayBuffer): Uint8Array => transfer(new Uint8Array(buffer), [buffer]);

async function encode({ canvas }: Surface, quality: number): Promise<Uint8Array> {
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
  canvas.width = 0;
  return handOver(await jpeg.arrayBuffer());
}

function loadPdfium(wasm: Blob): Promise<WrappedPdfiumModule> {
  return (pdfium ??= wasm.arrayBuffer().then(startPdfium));
}

async function draw(
  { bytes, width, height }: Loaded<PixelRequest>,
  wasm: Blob,
): Promise<RgbaBytes> {
  return drawOnlyPage(await loadPdfium(wasm), bytes, width, height);
}

const renderer = {
  async warmUp(wasm: Blob): Promise<void> {
    rehearse(await loadPdfium(wasm));
  },

  async renderPage(request: Loaded<JpegRequest>, wasm: Blob): Promise<Uint8Array> {
    return encode(surfaceOf(await draw(request, wasm), request), request.quality);
  },

  async renderPixels(request: Loaded<PixelRequest>, wasm: Blob): Promise<Uint8Array> {
    return handOver((await draw(request, wasm)).buffer);
  },

  async scaleJpeg(request: Loaded<JpegRequest & JpegFile>): Promise<Uint8Array> {
    return encode(await scaled(request), request.quality);
  },

  async decodeJpeg(request: Loaded<PixelRequest & JpegFile>): Promise<Uint8Array> {
    const surface = await scaled(request);
    const { data } = surface.getImageData(0, 0, request.width, request.height);
    surface.canvas.width = 0;
    return handOver(data.buffer);
  },

  async encodeJpeg({ source, quality, ...size }: EncodingRequest): Promise<Uint8Array> {
    const opaque = source.pixels.map((pixel) => pixel | 0xff000000);
    const { canvas } = surfaceOf(new Uint8ClampedArray(opaque.buffer), source);
    return encode(await stretched(canvas, source, size), quality);
  },

  cutScan: (bitmap: Bitmap): Promise<ScanCut | undefined> => cutScan(bitmap, Pacer.alone()),
};

export type RenderWorker = typeof renderer;

expose(renderer);

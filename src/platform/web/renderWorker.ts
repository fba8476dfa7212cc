/** A worker that makes one image at a time: PDFium for a page, the browser's codec for JPEG. */
import "./importMeta"; // First: PDFium needs it as it loads.
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { expose, transfer } from "comlink";
import { drawOnlyPage, type RgbaBytes, startPdfium } from "@/platform/pdfium";
import type { JpegRequest, PixelRequest, PixelSize } from "@/types/ports";
import { blobAt } from "./files";

let pdfium: Promise<WrappedPdfiumModule> | undefined;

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

async function scaled(request: PixelRequest): Promise<Surface> {
  const bitmap = await createImageBitmap(await blobAt(request.path), {
    resizeWidth: request.width,
    resizeHeight: request.height,
    resizeQuality: "high",
  });
  const surface = newSurface(request);
  surface.drawImage(bitmap, 0, 0);
  bitmap.close();
  return surface;
}

const handOver = (buffer: ArrayBuffer): Uint8Array => transfer(new Uint8Array(buffer), [buffer]);

async function encode({ canvas }: Surface, quality: number): Promise<Uint8Array> {
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
  canvas.width = 0;
  return handOver(await jpeg.arrayBuffer());
}

async function draw({ path, width, height }: PixelRequest, wasm: Blob): Promise<RgbaBytes> {
  const library = await (pdfium ??= wasm.arrayBuffer().then(startPdfium));
  const pdf = new Uint8Array(await (await blobAt(path)).arrayBuffer());
  return drawOnlyPage(library, pdf, width, height);
}

const renderer = {
  async renderPage(request: JpegRequest, wasm: Blob): Promise<Uint8Array> {
    const surface = newSurface(request);
    surface.putImageData(new ImageData(await draw(request, wasm), request.width), 0, 0);
    return encode(surface, request.quality);
  },

  async renderPixels(request: PixelRequest, wasm: Blob): Promise<Uint8Array> {
    return handOver((await draw(request, wasm)).buffer);
  },

  async scaleJpeg(request: JpegRequest): Promise<Uint8Array> {
    return encode(await scaled(request), request.quality);
  },

  async decodeJpeg(request: PixelRequest): Promise<Uint8Array> {
    const surface = await scaled(request);
    const { data } = surface.getImageData(0, 0, request.width, request.height);
    surface.canvas.width = 0;
    return handOver(data.buffer);
  },
};

export type RenderWorker = typeof renderer;

expose(renderer);

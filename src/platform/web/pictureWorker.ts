/** A worker that makes one picture at a time: PDFium for a page, the browser's codec for JPEG. */
import "./importMeta"; // First: PDFium needs it as it loads.
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { expose, transfer } from "comlink";
import { drawOnlyPage, type Pixels, startPdfium } from "@/platform/pdfium";
import type { PictureRequest, PixelRequest } from "@/types/ports";
import { blobAt } from "./files";

let pdfium: Promise<WrappedPdfiumModule> | undefined;

async function encode(
  { width, height, quality }: PictureRequest,
  paint: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  // Encoding reads the pixels back, so they stay off the graphics card.
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  if (!context) throw new Error("The browser has no memory for the picture");
  paint(context);
  const jpeg = await (await canvas.convertToBlob({ type: "image/jpeg", quality })).arrayBuffer();
  canvas.width = 0;
  return transfer(new Uint8Array(jpeg), [jpeg]);
}

async function draw({ path, width, height }: PixelRequest, wasm: Blob): Promise<Pixels> {
  const library = await (pdfium ??= wasm.arrayBuffer().then(startPdfium));
  const pdf = new Uint8Array(await (await blobAt(path)).arrayBuffer());
  return drawOnlyPage(library, pdf, width, height);
}

const pictures = {
  async renderPage(request: PictureRequest, wasm: Blob): Promise<Uint8Array> {
    const image = new ImageData(await draw(request, wasm), request.width, request.height);
    return encode(request, (context) => context.putImageData(image, 0, 0));
  },

  async renderPixels(request: PixelRequest, wasm: Blob): Promise<Uint8Array> {
    const { buffer } = await draw(request, wasm);
    return transfer(new Uint8Array(buffer), [buffer]);
  },

  async scaleJpeg(request: PictureRequest): Promise<Uint8Array> {
    const bitmap = await createImageBitmap(await blobAt(request.path), {
      resizeWidth: request.width,
      resizeHeight: request.height,
      resizeQuality: "high",
    });
    return encode(request, (context) => {
      context.drawImage(bitmap, 0, 0);
      bitmap.close();
    });
  },
};

export type PictureWorker = typeof pictures;

expose(pictures);

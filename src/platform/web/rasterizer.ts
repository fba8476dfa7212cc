/** Hands each picture to a worker of its own, which Cancel ends. Idle workers are used again. */
import type { Remote } from "comlink";
import { pictureCall } from "@/platform/failures";
import type { Rasterizer } from "@/types/ports";
import type { PictureWorker } from "./pictureWorker";
import { type RunningWorker, startWorker } from "./startWorker";

/** Each worker holds a page's pixels, and PDFium's memory never shrinks. */
const MAX_CONCURRENCY = 4;

export function createWebRasterizer(script: Blob, wasm: Blob): Rasterizer {
  const concurrency = Math.min(navigator.hardwareConcurrency, MAX_CONCURRENCY);
  const idle: RunningWorker<PictureWorker>[] = [];

  async function inWorker(
    signal: AbortSignal,
    work: (api: Remote<PictureWorker>) => Promise<Uint8Array>,
  ): Promise<Uint8Array> {
    const worker = idle.pop() ?? startWorker<PictureWorker>(script);
    signal.addEventListener("abort", worker.end);
    try {
      const bytes = await worker.call(work);
      if (idle.length < concurrency && !signal.aborted) idle.push(worker);
      else worker.end();
      return bytes;
    } catch (thrown) {
      // WebAssembly that has trapped is not safe to use again.
      worker.end();
      throw thrown;
    } finally {
      signal.removeEventListener("abort", worker.end);
    }
  }

  return {
    concurrency,
    renderPage: pictureCall((request, signal) =>
      inWorker(signal, (api) => api.renderPage(request, wasm)),
    ),
    renderPixels: pictureCall((request, signal) =>
      inWorker(signal, (api) => api.renderPixels(request, wasm)),
    ),
    decodeJpeg: pictureCall((request, signal) =>
      inWorker(signal, (api) => api.decodeJpeg(request)),
    ),
    scaleJpeg: pictureCall((request, signal) => inWorker(signal, (api) => api.scaleJpeg(request))),
  };
}

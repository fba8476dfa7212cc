/** Hands each image to a worker of its own, which Cancel ends. Idle workers are used again. */
import { concatBytes } from "@noble/hashes/utils.js";
import { type Remote, transfer } from "comlink";
import { rasterizerCall } from "@/platform/failures";
import type { PixelRequest, Rasterizer } from "@/types/ports";
import type { Loaded, RenderWorker } from "./renderWorker";
import { startWorker } from "./startWorker";

/** Each worker holds a page's pixels, and PDFium's memory never shrinks. */
const MAX_CONCURRENCY = 4;
/** After Cancel. A worker that is done by then is spared, as a new one is slow to start. */
const GRACE_MS = 300;

export function createWebRasterizer(script: Blob, wasm: Blob): Rasterizer {
  const concurrency = Math.min(navigator.hardwareConcurrency, MAX_CONCURRENCY);
  const idle = Array.from({ length: concurrency }, () => startWorker<RenderWorker>(script));
  // While the user chooses a file. A call that finds no worker starts one, and hears of its failure.
  for (const worker of idle) {
    worker
      .call((api) => api.warmUp(wasm))
      .catch(() => {
        if (idle.includes(worker)) {
          idle.splice(idle.indexOf(worker), 1);
          worker.end();
        }
      });
  }

  async function inWorker<Result>(
    signal: AbortSignal,
    work: (api: Remote<RenderWorker>) => Promise<Result>,
  ): Promise<Result> {
    const worker = idle.pop() ?? startWorker<RenderWorker>(script);
    let ending: ReturnType<typeof setTimeout> | undefined;
    const endSoon = (): unknown => (ending = setTimeout(worker.end, GRACE_MS));
    signal.addEventListener("abort", endSoon);
    try {
      const result = await worker.call(work);
      if (idle.length < concurrency) {
        idle.push(worker);
      } else {
        worker.end();
      }
      return result;
    } catch (thrown) {
      // WebAssembly that has trapped is not safe to use again.
      worker.end();
      throw thrown;
    } finally {
      clearTimeout(ending);
      signal.removeEventListener("abort", endSoon);
    }
  }

  // A file in the browser's storage takes longer to make and remove than a small image to draw.
  const inputs = new Map<string, Uint8Array[]>();
  function loaded<Request extends PixelRequest>(request: Request): Loaded<Request> {
    const bytes = concatBytes(...(inputs.get(request.path) ?? []));
    return transfer({ ...request, bytes }, [bytes.buffer]);
  }

  const codec: Pick<Rasterizer, "decodeJpeg" | "scaleJpeg"> = {
    decodeJpeg: rasterizerCall((request, signal) =>
      inWorker(signal, (api) => api.decodeJpeg(loaded(request))),
    ),
    scaleJpeg: rasterizerCall((request, signal) =>
      inWorker(signal, (api) => api.scaleJpeg(loaded(request))),
    ),
  };

  return {
    concurrency,
    inputs: {
      async openWrite(path) {
        const chunks: Uint8Array[] = [];
        inputs.set(path, chunks);
        return { write: (bytes) => void chunks.push(bytes), close() {} };
      },
      remove: async (path) => void inputs.delete(path),
    },
    renderPage: rasterizerCall((request, signal) =>
      inWorker(signal, (api) => api.renderPage(loaded(request), wasm)),
    ),
    renderPixels: rasterizerCall((request, signal) =>
      inWorker(signal, (api) => api.renderPixels(loaded(request), wasm)),
    ),
    ...("ImageDecoder" in globalThis && codec),
    encodeJpeg: rasterizerCall((request, signal) =>
      inWorker(signal, (api) => api.encodeJpeg(request)),
    ),
    cutScan: rasterizerCall((bitmap, signal) =>
      inWorker(signal, (api) => api.cutScan(transfer(bitmap, [bitmap.pixels.buffer]))),
    ),
  };
}

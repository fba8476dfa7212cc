/** The worker that holds the engine and the files, since only a worker can read synchronously. */
import { expose, proxy, type ProxyMarked } from "comlink";
import { createPdfEngine } from "@/engine/pdfEngine";
import { SCRATCH_FOLDER } from "@/types/device";
import type { PdfEngine } from "@/types/engine";
import { PrepError } from "@/types/errors";
import { blobAt, saveBlob, webFiles } from "./files";
import { createWebRasterizer } from "./rasterizer";
import "./signals";

/** After a reload, the last page's worker takes a moment to let go. */
const LOCK_PATIENCE_MS = 5000;

export interface Downloads {
  renderScript: Blob;
  wasm: Blob;
  font: Blob;
}

/** Held while this worker lives: a second tab would sweep away this one's running job. */
function claimFiles(): Promise<void> {
  return new Promise((claimed, refused) => {
    navigator.locks
      .request("pdf-prep", { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, () => {
        claimed();
        return new Promise(() => {});
      })
      .catch(() => refused(new PrepError("OpenInAnotherTab")));
  });
}

async function launch({ renderScript, wasm, font }: Downloads): Promise<PdfEngine & ProxyMarked> {
  await claimFiles();
  await webFiles.remove(SCRATCH_FOLDER);
  const engine = createPdfEngine({
    files: webFiles,
    rasterizer: createWebRasterizer(renderScript, wasm),
    scratchFolder: SCRATCH_FOLDER,
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    loadFont: async () => new Uint8Array(await font.arrayBuffer()),
  });
  return proxy({
    ...engine,
    openComparison: (...call) => engine.openComparison(...call).then(proxy),
  } satisfies PdfEngine);
}

const api = { ...webFiles, blobAt, saveBlob, launch };

export type EngineWorker = typeof api;

expose(api);

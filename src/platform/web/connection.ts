/** The page's side of the engine's worker. */
import wasmAsset from "@embedpdf/pdfium/pdfium.wasm";
import fontAsset from "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";
import type { Remote } from "comlink";
import { Asset } from "expo-asset";
import type { PdfEngine } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { EngineWorker } from "./engineWorker";
import "./signals";
import { type RunningWorker, startWorker } from "./startWorker";

interface Connection {
  worker: RunningWorker<EngineWorker>;
  engine: Remote<PdfEngine>;
}

async function download(address: string): Promise<Blob> {
  const response = await fetch(address);
  if (!response.ok) {
    throw new Error(`${address}: ${response.status}`);
  }
  return response.blob();
}

/** Fetches all that any workflow needs, so that from then on the network may be off. */
async function connect(): Promise<Connection> {
  const [engineScript, renderScript, wasm, font] = await Promise.all([
    download(require.unstable_resolveWorker("./engineWorker")),
    download(require.unstable_resolveWorker("./renderWorker")),
    download(Asset.fromModule(wasmAsset).uri),
    download(Asset.fromModule(fontAsset).uri),
  ]);
  const worker = startWorker<EngineWorker>(engineScript);
  try {
    const engine = await worker.call((api) => api.launch({ renderScript, wasm, font }));
    return { worker, engine };
  } catch (thrown) {
    worker.end();
    throw thrown;
  }
}

let connection: Promise<Connection> | undefined;

/** Errors cross as messages, and get their names back here. A failed launch can be tried again. */
export async function inWorker<T>(
  work: (files: Remote<EngineWorker>, engine: Remote<PdfEngine>) => Promise<T>,
): Promise<T> {
  try {
    connection ??= connect().catch((thrown: unknown) => {
      connection = undefined;
      throw thrown;
    });
    const { worker, engine } = await connection;
    return await worker.call((files) => work(files, engine));
  } catch (thrown) {
    throw PrepError.from(thrown);
  }
}

import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { availableParallelism, tmpdir } from "node:os";
import { rasterizerCall } from "@/platform/failures";
import type { Ports } from "@/types/ports";
import { nodeFiles } from "./files";
import type { NodeRasterizer } from "./rasterizer";
import { makePrivateFolder } from "./privateFolders";

/** sharp works in libuv's pool, which has four threads. */
const MAX_CONCURRENCY = 4;
const FONT = "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";

export type NodePorts = Ports & { dispose(): Promise<void> };

export function createNodePorts(): NodePorts {
  const scratchFolder = makePrivateFolder(tmpdir());
  const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY);
  // Loaded for the first rendering, so that lossless work starts fast and needs no WebAssembly.
  let rasterizer: Promise<NodeRasterizer> | undefined;
  const load = (): Promise<NodeRasterizer> =>
    (rasterizer ??= import("./rasterizer").then((module) =>
      module.createNodeRasterizer(concurrency),
    ));

  return {
    files: nodeFiles,
    rasterizer: {
      concurrency,
      renderPage: rasterizerCall(async (...call) => (await load()).renderPage(...call)),
      renderPixels: rasterizerCall(async (...call) => (await load()).renderPixels(...call)),
      decodeJpeg: rasterizerCall(async (...call) => (await load()).decodeJpeg(...call)),
      scaleJpeg: rasterizerCall(async (...call) => (await load()).scaleJpeg(...call)),
      encodeJpeg: rasterizerCall(async (...call) => (await load()).encodeJpeg(...call)),
      cutScan: rasterizerCall(async (...call) => (await load()).cutScan(...call)),
    },
    scratchFolder,
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    loadFont: async () =>
      new Uint8Array(await readFile(createRequire(import.meta.url).resolve(FONT))),
    async dispose() {
      // A failure to load has already been reported to the call that needed it.
      await Promise.allSettled([rasterizer?.then((loaded) => loaded.dispose())]);
      await nodeFiles.remove(scratchFolder);
    },
  };
}

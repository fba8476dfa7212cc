/** The browser's ports, in a worker as in the app. */
import { expose } from "comlink";
import { webFiles } from "@/platform/web/files";
import { createWebRasterizer } from "@/platform/web/rasterizer";
import { type Trials, trialsOn } from "./trials";

const download = async (name: string) => (await fetch(name)).blob();

const trials = Promise.all([download("renderWorker.js"), download("pdfium.wasm")]).then((blobs) =>
  trialsOn({ files: webFiles, rasterizer: createWebRasterizer(...blobs), scratchFolder: "trials" }),
);

expose({
  files: async (index) => (await trials).files(index),
  encoded: async (...size) => (await trials).encoded(...size),
  masks: async () => (await trials).masks(),
  picture: async (trial) => (await trials).picture(trial),
} satisfies Trials);

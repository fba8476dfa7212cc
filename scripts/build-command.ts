/** Bundles the command and its render worker into dist/cli. */
import { buildSync } from "esbuild";

buildSync({
  entryPoints: { renderWorker: "src/platform/node/renderWorker.ts" },
  outdir: "dist/cli",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  // These find their own binaries and worker files.
  external: ["sharp", "tinypool", "@embedpdf/pdfium"],
});

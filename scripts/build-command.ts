/** Bundles the command and its render worker into dist/cli. */
import { build, type Plugin } from "esbuild";

/** pdf-lib does not say that its modules are pure, so its HTML and colour parsers would come too. */
const shakePdfLib: Plugin = {
  name: "shake-pdf-lib",
  setup({ onResolve, resolve }) {
    onResolve({ filter: /./ }, async ({ path, importer, kind, resolveDir }) => {
      if (!/@cantoo[/\\]pdf-lib/.test(importer)) {
        return undefined;
      }
      return { ...(await resolve(path, { kind, resolveDir })), sideEffects: false };
    });
  },
};

// esbuild prints its own errors.
build({
  entryPoints: { pdfprep: "src/cli/main.ts", renderWorker: "src/platform/node/renderWorker.ts" },
  outdir: "dist/cli",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  // What is imported on demand stays off the start-up path.
  splitting: true,
  minifyWhitespace: true,
  format: "esm",
  platform: "node",
  target: "node20",
  // These find their own binaries and worker files, and fontkit would double what is read at the start.
  external: ["sharp", "tinypool", "@embedpdf/pdfium", "@cantoo/fontkit"],
  // commander is CommonJS, and requires Node's own modules.
  banner: {
    js: 'import { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
  },
  plugins: [shakePdfLib],
}).catch(() => process.exit(1));

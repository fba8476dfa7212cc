/** Bundles the browser's ports, and runs trials on them in Chromium with the network off. */
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { chromium } from "playwright-core";
import { serveFolder } from "../../../scripts/serveFolder";
import { findProgram } from "../../../scripts/setup/programs.mjs";
import type { Trials } from "./trials";

declare const trials: Trials;

export async function browserTrials(): Promise<Trials & { dispose(): Promise<void> }> {
  const site = mkdtempSync(join(tmpdir(), "web-ports-"));
  buildSync({
    entryPoints: ["src/platform/web/renderWorker.ts", "tests/platform/support/trialWorker.ts"],
    entryNames: "[name]",
    bundle: true,
    outdir: site,
    logLevel: "error",
  });
  copyFileSync("node_modules/@embedpdf/pdfium/dist/pdfium.wasm", join(site, "pdfium.wasm"));
  copyFileSync("node_modules/comlink/dist/umd/comlink.js", join(site, "comlink.js"));
  writeFileSync(
    join(site, "index.html"),
    `<script src="comlink.js"></script><script>trials = Comlink.wrap(new Worker("trialWorker.js"))</script>`,
  );

  const server = await serveFolder(site);
  const browser = await chromium.launch({ executablePath: findProgram("chromium") });
  const page = await browser.newPage();
  await page.goto(server.url);
  await page.evaluate(() => trials.files(0));
  server.close();
  return {
    files: (index) => page.evaluate((index) => trials.files(index), index),
    encoded: (...size) => page.evaluate((size) => trials.encoded(...size), size),
    masks: () => page.evaluate(() => trials.masks()),
    // Playwright carries a long array slowly, and a long string quickly.
    picture: (trial) =>
      page.evaluate((json) => trials.picture(JSON.parse(json)), JSON.stringify(trial)),
    async dispose() {
      await browser.close();
      rmSync(site, { recursive: true });
    },
  };
}

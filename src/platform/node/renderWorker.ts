/** A worker thread's task. Node cannot run TypeScript, so threads load the built copy. */
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import Tinypool from "tinypool";
import { drawOnlyPage, startPdfium } from "@/platform/pdfium";
import type { PixelRequest } from "@/types/ports";

const wasmPath = createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm");
const library = await startPdfium(readFileSync(wasmPath).buffer);

export default function render({ path, width, height }: PixelRequest): unknown {
  return Tinypool.move(drawOnlyPage(library, readFileSync(path), width, height).buffer);
}

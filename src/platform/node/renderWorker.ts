/** A worker thread's tasks. Node cannot run TypeScript, so threads load the built copy. */
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import Tinypool from "tinypool";
import { Pacer } from "@/engine/pdf/pacer";
import { cutScan } from "@/engine/steps/layers/cutScan";
import { drawOnlyPage, startPdfium } from "@/platform/pdfium";
import type { PixelRequest } from "@/types/ports";
import type { Bitmap, ScanCut } from "@/types/scanCut";

const wasmPath = createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm");
let starting: ReturnType<typeof startPdfium> | undefined;

export default async function render({ path, width, height }: PixelRequest): Promise<unknown> {
  const library = await (starting ??= startPdfium(readFileSync(wasmPath).buffer));
  return Tinypool.move(drawOnlyPage(library, readFileSync(path), width, height).buffer);
}

export function cut(bitmap: Bitmap): Promise<ScanCut | undefined> {
  return cutScan(bitmap, Pacer.alone());
}

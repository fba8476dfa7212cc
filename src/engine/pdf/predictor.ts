/** Undoes the PNG and TIFF predictors (ISO 32000-2, 7.4.4.4), which pdf-lib's decoder ignores. */
import { mergeUint8Arrays, type PDFDict } from "@cantoo/pdf-lib";
import type { Chunks } from "./bytes";
import { numberAt } from "./objects";

const TIFF_PREDICTOR = 2;
const [SUB, UP, AVERAGE, PAETH] = [1, 2, 3, 4];

export function hasPredictor(parameters: PDFDict | undefined): boolean {
  return (numberAt(parameters, "Predictor") ?? 1) > 1;
}

export function* unpredicted(chunks: Chunks, parameters: PDFDict | undefined): Chunks {
  const pixelBits =
    (numberAt(parameters, "Colors") ?? 1) * (numberAt(parameters, "BitsPerComponent") ?? 8);
  const rowBytes = Math.max(1, Math.ceil((pixelBits * (numberAt(parameters, "Columns") ?? 1)) / 8));
  const pixelBytes = Math.ceil(pixelBits / 8);
  const tagBytes = numberAt(parameters, "Predictor") === TIFF_PREDICTOR ? 0 : 1;
  const stride = rowBytes + tagBytes;

  let above: Uint8Array = new Uint8Array(0);
  let pending: Uint8Array = new Uint8Array(0);
  for (const chunk of chunks) {
    const input = mergeUint8Arrays([pending, chunk]);
    const rowCount = Math.floor(input.length / stride);
    const output = new Uint8Array(rowCount * rowBytes);
    for (let index = 0; index < rowCount; index++) {
      const row = output.subarray(index * rowBytes, (index + 1) * rowBytes);
      row.set(input.subarray(index * stride + tagBytes, (index + 1) * stride));
      restoreRow(row, above, tagBytes ? (input[index * stride] ?? 0) : SUB, pixelBytes);
      above = row;
    }
    pending = input.subarray(rowCount * stride);
    yield output;
  }
}

function restoreRow(row: Uint8Array, above: Uint8Array, method: number, pixelBytes: number): void {
  for (let x = 0; x < row.length; x++) {
    const left = x < pixelBytes ? 0 : (row[x - pixelBytes] ?? 0);
    const up = above[x] ?? 0;
    let guess = 0;
    if (method === UP) guess = up;
    else if (method === SUB) guess = left;
    else if (method === AVERAGE) guess = (left + up) >> 1;
    else if (method === PAETH) guess = paeth(left, up, above[x - pixelBytes] ?? 0);
    row[x] = (row[x] ?? 0) + guess;
  }
}

function paeth(left: number, up: number, corner: number): number {
  const distance = (value: number): number => Math.abs(left + up - corner - value);
  return [left, up, corner].reduce((best, value) =>
    distance(value) < distance(best) ? value : best,
  );
}

/** Undoes the PNG and TIFF predictors (ISO 32000-2, 7.4.4.4), which pdf-lib's decoder ignores. */
import { mergeUint8Arrays, type PDFDict } from "@cantoo/pdf-lib";
import type { Chunks } from "./bytes";
import { numberAt } from "./objects";

const TIFF_PREDICTOR = 2;
const [SUB, UP, AVERAGE, PAETH] = [1, 2, 3, 4];

interface RowLayout {
  colors: number;
  bits: number;
  columns: number;
}

export function hasPredictor(parameters: PDFDict | undefined): boolean {
  return (numberAt(parameters, "Predictor") ?? 1) > 1;
}

export function* unpredicted(chunks: Chunks, parameters: PDFDict | undefined): Chunks {
  const whole = (name: string, usual: number): number =>
    Math.max(1, Math.floor(numberAt(parameters, name) ?? usual));
  const layout = {
    colors: whole("Colors", 1),
    bits: whole("BitsPerComponent", 8),
    columns: whole("Columns", 1),
  };
  const pixelBytes = Math.ceil((layout.colors * layout.bits) / 8);
  const rowBytes = Math.ceil((layout.colors * layout.bits * layout.columns) / 8);
  const isTiff = numberAt(parameters, "Predictor") === TIFF_PREDICTOR;
  // Each row of PNG's opens with a byte that names its method.
  const stride = isTiff ? rowBytes : rowBytes + 1;

  let above: Uint8Array | undefined;
  for (const input of inWholeRows(chunks, stride)) {
    const rowCount = input.length / stride;
    const output = new Uint8Array(rowCount * rowBytes);
    for (let index = 0; index < rowCount; index++) {
      const row = output.subarray(index * rowBytes, (index + 1) * rowBytes);
      row.set(input.subarray((index + 1) * stride - rowBytes, (index + 1) * stride));
      if (isTiff) {
        restoreTiffRow(row, layout);
      } else {
        restorePngRow(row, above ?? new Uint8Array(rowBytes), input[index * stride], pixelBytes);
      }
      above = row;
    }
    yield output;
  }
}

function* inWholeRows(chunks: Chunks, stride: number): Chunks {
  let waiting: Uint8Array[] = [];
  let length = 0;
  for (const chunk of chunks) {
    waiting.push(chunk);
    length += chunk.length;
    const bytes = length < stride ? new Uint8Array(0) : mergeUint8Arrays(waiting);
    if (bytes.length > 0) {
      length %= stride;
      waiting = [bytes.subarray(bytes.length - length)];
    }
    // An empty chunk too, so that the reader can rest within a long row.
    yield bytes.subarray(0, bytes.length - (bytes.length % stride));
  }
}

/** Each component is stored as its difference from the same one of the pixel before. */
function restoreTiffRow(row: Uint8Array, { colors, bits, columns }: RowLayout): void {
  if (bits === 8) {
    addLeft(row, colors);
  } else if (bits === 16) {
    for (let x = 2 * colors, left = 0; x < row.length; x += 2, left += 2) {
      const low = (row[x + 1] ?? 0) + (row[left + 1] ?? 0);
      row[x] = (row[x] ?? 0) + (row[left] ?? 0) + (low >> 8);
      row[x + 1] = low;
    }
  } else {
    const mask = (1 << bits) - 1;
    const end = columns * colors * bits;
    for (let at = colors * bits, left = 0; at < end; at += bits, left += bits) {
      const shift = 8 - bits - (at & 7);
      const byte = row[at >> 3] ?? 0;
      const sum = (byte >> shift) + ((row[left >> 3] ?? 0) >> (8 - bits - (left & 7)));
      row[at >> 3] = (byte & ~(mask << shift)) | ((sum & mask) << shift);
    }
  }
}

/** Each method has a loop of its own, with no call in it: without a JIT, calls take the time. */
function restorePngRow(
  row: Uint8Array,
  above: Uint8Array,
  method: number | undefined,
  pixelBytes: number,
): void {
  const { length } = row;
  if (method === SUB) {
    addLeft(row, pixelBytes);
  } else if (method === UP) {
    for (let x = 0; x < length; x++) {
      row[x] = (row[x] ?? 0) + (above[x] ?? 0);
    }
  } else if (method === AVERAGE) {
    for (let first = 0; first < pixelBytes; first++) {
      for (let x = first, left = 0; x < length; x += pixelBytes) {
        row[x] = left = ((row[x] ?? 0) + ((left + (above[x] ?? 0)) >> 1)) & 0xff;
      }
    }
  } else if (method === PAETH) {
    addNearest(row, above, pixelBytes);
  }
}

function addLeft(row: Uint8Array, pixelBytes: number): void {
  const { length } = row;
  for (let first = 0; first < pixelBytes; first++) {
    for (let x = first, left = 0; x < length; x += pixelBytes) {
      row[x] = left = ((row[x] ?? 0) + left) & 0xff;
    }
  }
}

/** Paeth's guess is whichever of three neighbours is nearest to left + up − corner. */
function addNearest(row: Uint8Array, above: Uint8Array, pixelBytes: number): void {
  const { length } = row;
  for (let first = 0; first < pixelBytes; first++) {
    for (let x = first, left = 0, corner = 0; x < length; x += pixelBytes) {
      const up = above[x] ?? 0;
      let guess = left;
      if (up !== corner) {
        const sum = up + left - 2 * corner;
        const toLeft = up > corner ? up - corner : corner - up;
        const toUp = left > corner ? left - corner : corner - left;
        const toCorner = sum < 0 ? -sum : sum;
        if (toLeft > toUp || toLeft > toCorner) {
          guess = toUp <= toCorner ? up : corner;
        }
      }
      row[x] = left = ((row[x] ?? 0) + guess) & 0xff;
      corner = up;
    }
  }
}

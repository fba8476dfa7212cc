/** Our Group 4 is judged by what poppler and libtiff make of it. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PDFDocument } from "@cantoo/pdf-lib";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { encodeGroup4 } from "@/engine/pdf/group4";
import { Pacer } from "@/engine/pdf/pacer";
import { newFolder, save } from "../support/fixtures";

/** Rows of 0 and 1. */
type Bitmap = number[][];

const sizeOf = (bitmap: Bitmap) => ({ width: bitmap[0]!.length, height: bitmap.length });

function packed(bitmap: Bitmap, padding = 0): Buffer {
  const rowBytes = Math.ceil(sizeOf(bitmap).width / 8);
  const bytes = Buffer.alloc(rowBytes * bitmap.length);
  bitmap.forEach((row, y) => {
    for (let x = 0; x < rowBytes * 8; x++) {
      bytes[y * rowBytes + (x >> 3)]! |= (row[x] ?? padding) << (7 - (x & 7));
    }
  });
  return bytes;
}

function encoded(bitmap: Bitmap, padding = 0, pacer = new Pacer()) {
  const { width, height } = sizeOf(bitmap);
  return encodeGroup4(packed(bitmap, padding), width, height, pacer);
}

async function decodedByPoppler(bitmaps: Bitmap[]): Promise<Buffer[]> {
  const pdf = await PDFDocument.create();
  for (const bitmap of bitmaps) {
    const { width, height } = sizeOf(bitmap);
    const image = pdf.context.stream(await encoded(bitmap), {
      Subtype: "Image",
      Width: width,
      Height: height,
      ColorSpace: "DeviceGray",
      BitsPerComponent: 1,
      Filter: "CCITTFaxDecode",
      DecodeParms: { K: -1, BlackIs1: true, Columns: width, Rows: height },
    });
    const page = pdf.addPage();
    const name = page.node.newXObject("I", pdf.context.register(image));
    page.node.addContentStream(pdf.context.register(pdf.context.stream(`${name} Do`)));
  }
  const folder = newFolder();
  execFileSync("pdfimages", ["-png", save(await pdf.save()), join(folder, "image")]);
  const files = readdirSync(folder).sort();
  return Promise.all(
    files.map((file) =>
      sharp(readFileSync(join(folder, file)))
        .extractChannel(0)
        .raw()
        .toBuffer(),
    ),
  );
}

const asGrey = (bitmap: Bitmap) => Buffer.from(bitmap.flat().map((bit) => bit * 255));

/** The one strip of a Group 4 TIFF, in which a 1 is black. */
async function encodedByLibtiff(bitmap: Bitmap): Promise<Buffer> {
  const tiff = await sharp(asGrey(bitmap), { raw: { ...sizeOf(bitmap), channels: 1 } })
    .toColourspace("b-w")
    .tiff({ compression: "ccittfax4", bitdepth: 1, predictor: "none" })
    .toBuffer();
  const directory = tiff.readUInt32LE(4);
  const tags = new Map<number, number>();
  for (let index = 0; index < tiff.readUInt16LE(directory); index++) {
    const at = directory + 2 + index * 12;
    tags.set(tiff.readUInt16LE(at), tiff.readUInt32LE(at + 8));
  }
  const [offset, length] = [tags.get(273)!, tags.get(279)!];
  return tiff.subarray(offset, offset + length);
}

/** Each row is the one above, shifted a little and with some stretches flipped, as print is. */
const bitmaps = fc
  .record({
    width: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 41, max: 700 })),
    rows: fc.array(
      fc.record({
        shift: fc.integer({ min: -4, max: 4 }),
        flips: fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(3), fc.nat(700))), { maxLength: 8 }),
      }),
      { minLength: 1, maxLength: 12 },
    ),
  })
  .map(({ width, rows }): Bitmap => {
    let row = new Array<number>(width).fill(0);
    return rows.map(({ shift, flips }) => {
      row = row.map((bit, x, above) => above[x + shift] ?? bit);
      for (const [start, length] of flips) {
        for (let x = start % width; x <= (start % width) + length && x < width; x++) {
          row[x]! ^= 1;
        }
      }
      return row;
    });
  });

test("poppler gets back the bits of any image", async () => {
  const samples = fc.sample(bitmaps, { seed: 4, numRuns: 150 });
  const decoded = await decodedByPoppler(samples);
  expect(samples.filter((bitmap, index) => !asGrey(bitmap).equals(decoded[index]!))).toEqual([]);
});

test("the bytes are libtiff's, whatever the padding holds", async () => {
  await fc.assert(
    fc.asyncProperty(bitmaps, fc.nat(1), async (bitmap, padding) => {
      expect(Buffer.from(await encoded(bitmap, padding))).toEqual(await encodedByLibtiff(bitmap));
    }),
    { seed: 6, numRuns: 100 },
  );
});

test("every run length has its code, in both colours and past the longest code", async () => {
  const lengths = [
    ...Array(64).keys(),
    ...Array.from({ length: 42 }, (_, n) => 65 * (n + 1)),
    5200,
  ];
  const rowOf = (length: number) =>
    Array.from({ length: 10_500 }, (_, x) => Number(x >= length && x < Math.max(1, 2 * length)));
  const blank = rowOf(10_500);
  const bitmap = lengths.flatMap((length) => [rowOf(length), blank]);
  const [decoded] = await decodedByPoppler([bitmap]);
  expect(decoded!.equals(asGrey(bitmap))).toBe(true);
});

test("a checkerboard, which grows most, comes back whole", async () => {
  const bitmap = Array.from({ length: 300 }, (_, y) =>
    Array.from({ length: 501 }, (_, x) => (x + y) & 1),
  );
  const [decoded] = await decodedByPoppler([bitmap]);
  expect(decoded!.equals(asGrey(bitmap))).toBe(true);
});

test("Cancel stops it", async () => {
  const pacer = new Pacer(AbortSignal.abort());
  await expect.poll(() => pacer.isDue).toBe(true);
  await expect(encoded([[1]], 0, pacer)).rejects.toMatchObject({ name: "Cancelled" });
});

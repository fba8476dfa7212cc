import { execFileSync } from "node:child_process";
import { deflateSync } from "node:zlib";
import { PDFContext } from "@cantoo/pdf-lib";
import fc from "fast-check";
import { expect, test } from "vitest";
import { inPieces } from "@/engine/pdf/bytes";
import { unpredicted } from "@/engine/pdf/predictor";
import { onePage, stream } from "../support/rawPdf";

const ROWS = 20;
const COLUMNS = 11;

test.each(
  [2, 15].flatMap((Predictor) =>
    [1, 2, 4, 8, 16].flatMap((BitsPerComponent) =>
      [1, 3].map((Colors) => ({ Predictor, BitsPerComponent, Colors, Columns: COLUMNS })),
    ),
  ),
)("predictor $Predictor, $Colors × $BitsPerComponent bits, is undone as qpdf does", (layout) => {
  const rowBits = layout.Colors * layout.BitsPerComponent * COLUMNS;
  const length = Math.ceil(rowBits / 8);
  const noise = fc.noBias(fc.uint8Array({ minLength: length, maxLength: length }));
  const rows = fc.sample(noise, { seed: 1, numRuns: ROWS }).map((row, index) => {
    row[length - 1]! &= 0xff << (8 * length - rowBits);
    return layout.Predictor === 2 ? row : Uint8Array.of((index + 4) % 5, ...row);
  });
  const parameters = PDFContext.create().obj(layout);
  const stored = stream(
    deflateSync(Buffer.concat(rows)),
    `/Filter/FlateDecode/DecodeParms${parameters}`,
  );
  const expected = execFileSync("qpdf", [
    onePage({ objects: { 10: stored } }),
    "--show-object=10",
    "--filtered-stream-data",
  ]);

  expect(expected).toHaveLength(ROWS * length);
  for (const size of [1, 50, 10_000]) {
    const chunks = inPieces([Buffer.concat(rows)], size);
    expect(Buffer.concat([...unpredicted(chunks, parameters)])).toEqual(expected);
  }
});

import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { newFolder } from "./fixtures";

/** The sum of the luminance table of ITU-T T.81, annex K, which libjpeg scales by quality. */
const STANDARD_SUM = 3688;

/** The libjpeg quality of each JPEG that poppler takes out of a PDF. */
export function jpegQualities(path: string): number[] {
  const folder = newFolder();
  execFileSync("pdfimages", ["-j", path, `${folder}/image`]);
  return readdirSync(folder)
    .filter((name) => name.endsWith(".jpg"))
    .map((name) => {
      const jpeg = readFileSync(`${folder}/${name}`);
      const table = jpeg.indexOf(Buffer.of(0xff, 0xdb)) + 5;
      const scale =
        (100 * jpeg.subarray(table, table + 64).reduce((sum, step) => sum + step, 0)) /
        STANDARD_SUM;
      return Math.round(scale <= 100 ? (200 - scale) / 2 : 5000 / scale);
    });
}

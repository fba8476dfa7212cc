/** A PDF whose pages can be told apart by their bytes, and weigh what they are told to. */
import { createHash } from "node:crypto";
import { HELVETICA, rawPdf, stream } from "./rawPdf";

export const noise = (seed: number, outputLength: number) =>
  createHash("shake256", { outputLength }).update(String(seed)).digest();

export interface Book {
  /** Of each page's image, in kB. */
  weights?: number[];
  page?: (number: number) => string;
  content?: (number: number) => string;
  resources?: string;
  catalog?: string;
  objects?: Record<number, string>;
}

/** Page N is object 1N, says "PageN" and draws an image. All pages share one set of resources. */
export function book({ weights = [10, 10, 10, 10], page, content, ...parts }: Book = {}): Buffer {
  const numbers = weights.map((_, index) => index + 1);
  const objects: Record<number, string> = {
    1: `<</Type/Catalog/Pages 2 0 R${parts.catalog ?? ""}>>`,
    2: `<</Type/Pages/Count ${numbers.length}/Kids[${numbers.map((n) => `1${n} 0 R`).join(" ")}]/MediaBox[0 0 200 300]/Resources 3 0 R>>`,
    3: `<</Font<</F ${HELVETICA}>>/XObject<<${numbers.map((n) => `/I${n} 3${n} 0 R`).join("")}>>${parts.resources ?? ""}>>`,
  };
  for (const n of numbers) {
    const height = weights[n - 1]! * 10;
    objects[10 + n] = `<</Type/Page/Parent 2 0 R/Contents 2${n} 0 R${page?.(n) ?? ""}>>`;
    objects[20 + n] = stream(
      `/P<</MCID 0>>BDC BT /F 20 Tf 20 250 Td (Page${n}) Tj ET EMC q 99 0 0 99 9 9 cm /I${n} Do Q ${content?.(n) ?? ""}`,
    );
    objects[30 + n] = stream(
      noise(n, 100 * height),
      `/Subtype/Image/Width 100/Height ${height}/BitsPerComponent 8/ColorSpace/DeviceGray/Name/Image${n}`,
    );
  }
  return rawPdf({ ...objects, ...parts.objects });
}

/** Trims a composite font's list of widths (ISO 32000-2, 9.7.4.3). */
import { PDFArray, PDFNumber, type PDFObject } from "@cantoo/pdf-lib";
import type { Graph } from "@/engine/pdf/graph";
import { ensure } from "./program/binary";
import { SortedNumbers } from "./sortedNumbers";

/** The entries stay in their order, as viewers differ on which of two for one CID counts. */
export async function trimWidths(
  widths: PDFArray,
  cids: Set<number>,
  { context, pacer }: Graph,
): Promise<PDFArray> {
  const sorted = new SortedNumbers(cids);
  const kept = PDFArray.withContext(context);
  const keep = (...items: PDFObject[]): void => items.forEach((item) => kept.push(item));
  for (let at = 0; at < widths.size();) {
    const [first, second] = [widths.lookup(at++), widths.lookup(at++)];
    ensure(first instanceof PDFNumber && Number.isInteger(first.asNumber()), "a CID");
    const start = first.asNumber();
    if (second instanceof PDFArray) {
      let [run, previous] = [PDFArray.withContext(context), NaN];
      for (const cid of sorted.between(start, start + second.size() - 1)) {
        if (cid !== previous + 1) {
          keep(PDFNumber.of(cid), (run = PDFArray.withContext(context)));
        }
        run.push(second.get(cid - start));
        previous = cid;
        if (pacer.isDue) {
          await pacer.rest();
        }
      }
    } else {
      const width = widths.lookup(at++);
      ensure(second instanceof PDFNumber && width instanceof PDFNumber, "a range and its width");
      if (sorted.between(start, second.asNumber()).length > 0) {
        keep(first, second, width);
      }
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return kept;
}

/** How many numbers the list holds. */
export function widthCount(widths: PDFArray): number {
  return widths
    .asArray()
    .reduce((count, item) => count + (item instanceof PDFArray ? item.size() : 1), 0);
}

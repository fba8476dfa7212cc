/** A page keeps its label, such as "iv" or "A-3", in whichever part it is (ISO 32000-2, 12.4.2). */
import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { asDict, dictAt, numberAt } from "@/engine/pdf/objects";
import { numberTree, readNumberTree } from "./keyedTrees";
import { setEntry, type Trim } from "./part";

export async function dividePageLabels(pdf: PdfDocument): Promise<Trim> {
  const { catalog, context } = pdf;
  const styles = await readNumberTree(pdf, dictAt(catalog, "PageLabels"));
  let run: { start: number; style: PDFDict } = { start: 0, style: context.obj({ S: "D" }) };
  const runs = pdf.pages.map(({ index }) => {
    const style = asDict(context.lookup(styles.get(index)));
    return (run = style ? { start: index, style } : run);
  });
  return async (part) => {
    const own = new Map<number, PDFObject>();
    for (const [index, { start, style }] of runs.slice(part.start, part.end).entries()) {
      const pagesBefore = part.start + index - start;
      if (index === 0 || pagesBefore === 0) {
        const continued = style.clone();
        setEntry(continued, "St", context.obj((numberAt(style, "St") ?? 1) + pagesBefore));
        own.set(index, continued);
      }
    }
    setEntry(catalog, "PageLabels", styles.size > 0 && numberTree(context, own));
  };
}

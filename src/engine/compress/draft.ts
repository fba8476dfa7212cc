/** Lets a selection be applied, looked at, and taken back. */
import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import { acroFormOf } from "@/engine/pdf/fields";
import { ObjectSet } from "@/engine/pdf/objectSet";
import { pacedEach } from "@/engine/pdf/paced";
import type { Workbench } from "@/engine/workbench/workbench";

/**
 * `work` may replace and discard objects, and edit the catalog, the form and the pages. Nothing else
 * may use the document until it is done.
 */
export async function withDraft<Result>(
  bench: Workbench,
  work: (draft: Workbench) => Promise<Result>,
): Promise<Result> {
  const { pdf } = bench;
  const edited = [pdf.catalog, acroFormOf(pdf) ?? [], pdf.pages.map(({ dict }) => dict)].flat();
  const entries = new Map<PDFDict, ReturnType<PDFDict["entries"]>>();
  await pacedEach(pdf.pacer, edited, (dict) => entries.set(dict, dict.entries()));
  const replaced: PDFObject[] = [];
  function replace(object: PDFObject, successor: PDFObject): void {
    replaced.push(object);
    pdf.replace(object, successor);
  }
  try {
    return await work({
      ...bench,
      pdf: { ...pdf, discarded: new ObjectSet(pdf.context, pdf.discarded), replace },
      limitations: new Set(bench.limitations),
      leftLive: new Set(bench.leftLive),
      pictures: { pageCount: 0, losses: new Set() },
    });
  } finally {
    for (const object of replaced) {
      pdf.restore(object);
    }
    // Cancel can stop this half-way, and the document is not used after that.
    await pacedEach(pdf.pacer, entries, ([dict, before]) => {
      for (const name of dict.keys()) {
        dict.delete(name);
      }
      for (const [name, value] of before) {
        dict.set(name, value);
      }
    });
  }
}

/** Lets a selection be applied, looked at, and taken back. */
import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import { acroFormOf } from "@/engine/pdf/fields";
import type { Workbench } from "@/engine/steps/workbench";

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
  const entries = new Map<PDFDict, ReturnType<PDFDict["entries"]>>(
    edited.map((dict) => [dict, dict.entries()]),
  );
  const replaced: PDFObject[] = [];
  function replace(object: PDFObject, successor: PDFObject): void {
    replaced.push(object);
    pdf.replace(object, successor);
  }
  try {
    return await work({
      ...bench,
      pdf: { ...pdf, discarded: new Set(pdf.discarded), replace },
      limitations: new Set(bench.limitations),
      leftLive: new Set(bench.leftLive),
      pictures: { pageCount: 0, losses: new Set() },
    });
  } finally {
    for (const object of replaced) {
      pdf.restore(object);
    }
    for (const [dict, before] of entries) {
      for (const name of dict.keys()) {
        dict.delete(name);
      }
      for (const [name, value] of before) {
        dict.set(name, value);
      }
    }
  }
}

/** Which page a page object, an annotation or a destination stands for (ISO 32000-2, 12.3.2). */
import { PDFArray, type PDFDict, PDFName, PDFNumber, type PDFObject } from "@cantoo/pdf-lib";
import { annotationsOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { asDict, asName, dictAt, key, nameAt, removeEntries, valueAt } from "@/engine/pdf/objects";
import { readNameTree, spellingOf } from "./keyedTrees";

export class Places {
  private constructor(
    private readonly pdf: PdfDocument,
    private readonly pages: Map<PDFObject | undefined, number>,
    /** Destinations by the string that names them. */
    readonly named: Map<string, PDFObject>,
  ) {}

  static async of(pdf: PdfDocument): Promise<Places> {
    const pages = new Map<PDFObject | undefined, number>();
    for (const page of pdf.pages) {
      pages.set(page.dict, page.index);
      for (const annotation of annotationsOf(pdf, page)) {
        pages.set(annotation, page.index);
        if (pdf.pacer.isDue) {
          await pdf.pacer.rest();
        }
      }
    }
    const named = await readNameTree(pdf, dictAt(dictAt(pdf.catalog, "Names"), "Dests"));
    return new Places(pdf, pages, named);
  }

  /** Of a page itself, or of an annotation. */
  pageOf(object: PDFObject | undefined): number | undefined {
    return this.pages.get(object);
  }

  /** Of a link, a button or a bookmark. */
  pageOpenedBy(dict: PDFDict): number | undefined {
    const action = dictAt(dict, "A");
    const ofAction = nameAt(action, "S") === "GoTo" ? valueAt(action, "D") : undefined;
    return this.settle(valueAt(dict, "Dest") ?? ofAction);
  }

  /** Gives a destination's page, and rids the destination of what would be wrong in a part. */
  settle(destination: PDFObject | undefined): number | undefined {
    const { context, pages } = this.pdf;
    const found = context.lookup(this.explicit(context.lookup(destination)));
    // Beside its page, it may name a tag, which need not be in the same part.
    removeEntries(asDict(found), "SD");
    const view = valueAt(asDict(found), "D") ?? found;
    if (!(view instanceof PDFArray)) {
      return undefined;
    }
    const target = context.lookup(view.get(0));
    // Some writers give a page's index, which counts from another page in a part.
    const counted = target instanceof PDFNumber ? pages[target.asNumber()] : undefined;
    if (counted) {
      view.set(0, counted.ref);
    }
    return counted?.index ?? this.pageOf(target);
  }

  /** Viewers look for either kind of name in both lists. */
  private explicit(destination: PDFObject | undefined): PDFObject | undefined {
    const name = asName(destination) ?? spellingOf(destination);
    if (name === undefined) {
      return destination;
    }
    const inTree = this.named.get(name);
    const spelt = destination instanceof PDFName ? destination : key(name);
    const inCatalog = dictAt(this.pdf.catalog, "Dests")?.get(spelt);
    return destination instanceof PDFName ? (inCatalog ?? inTree) : (inTree ?? inCatalog);
  }
}

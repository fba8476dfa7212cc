/** What lies over a page: links, widgets and markups (ISO 32000-2, 12.5). */
import { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import type { Page, PdfDocument } from "./document";
import { arrayAt, asDict, dictAt, eachDictAt, key, nameAt, valuesOf } from "./objects";
import { isPageOrResource } from "./pageTree";

export function* annotationsOf(pdf: PdfDocument, page: Page): Iterable<PDFDict> {
  for (const annotation of eachDictAt(page.dict, "Annots")) {
    if (!pdf.discarded.has(annotation) && !isPageOrResource(annotation)) {
      yield annotation;
    }
  }
}

export async function allAnnotations(pdf: PdfDocument, pages = pdf.pages): Promise<PDFDict[]> {
  const all: PDFDict[] = [];
  for (const page of pages) {
    for (const annotation of annotationsOf(pdf, page)) {
      all.push(annotation);
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  }
  return all;
}

export function kindOf(annotation: PDFDict): "link" | "widget" | "popup" | "markup" {
  const subtype = nameAt(annotation, "Subtype");
  if (subtype === "Link") {
    return "link";
  }
  if (subtype === "Popup") {
    return "popup";
  }
  // Some form writers leave the subtype out.
  return subtype === "Widget" || (!subtype && annotation.has(key("FT"))) ? "widget" : "markup";
}

/** Every stored appearance, of every state. */
export function appearancesOf(annotation: PDFDict): PDFStream[] {
  return valuesOf(dictAt(annotation, "AP"))
    .flatMap((entry) => (entry instanceof PDFDict ? valuesOf(entry) : [entry]))
    .filter((entry) => entry instanceof PDFStream);
}

/** A field or markup of the page, its appearance or that appearance's font can no longer be read. */
export async function hasDestroyedAnnotation(pdf: PdfDocument, page: Page): Promise<boolean> {
  for (const listed of arrayAt(page.dict, "Annots")?.asArray() ?? []) {
    const annotation = asDict(pdf.context.lookup(listed));
    const appearances = annotation ? appearancesOf(annotation) : [];
    const fonts = appearances.flatMap(
      ({ dict }) => dictAt(dictAt(dict, "Resources"), "Font")?.values() ?? [],
    );
    if ([listed, dictAt(annotation, "AP")?.get(key("N")), ...fonts].some(pdf.isDestroyed)) {
      return true;
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  return false;
}

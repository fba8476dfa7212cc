/** A part lists only the layers that its pages use (ISO 32000-2, 8.11). */
import type { PDFObject } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { walk } from "@/engine/pdf/graph";
import { dictAt, dictsAt, key, removeEntries } from "@/engine/pdf/objects";
import { setEntry, type Trim } from "./part";

/** Its trim comes after those that decide what else the part holds. */
export function divideLayers({ catalog }: PdfDocument): Trim {
  const properties = catalog.get(key("OCProperties"));
  const layers = dictsAt(dictAt(catalog, "OCProperties"), "OCGs");
  return async ({ pdf }) => {
    if (layers.length === 0) {
      return;
    }
    const unused = new Set<PDFObject>(layers);
    for (const layer of layers) {
      pdf.discarded.delete(layer);
    }
    removeEntries(catalog, "OCProperties");
    await walk(pdf, [catalog], { pass() {}, enter: ({ object }) => !unused.delete(object) });
    for (const layer of unused) {
      pdf.discarded.add(layer);
    }
    setEntry(catalog, "OCProperties", unused.size < new Set(layers).size && properties);
  };
}

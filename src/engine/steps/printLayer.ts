/** A layer that prints and does not show (ISO 32000-2, 8.11.4.4), for annotations that do the same. */
import { type PDFArray, type PDFDict, type PDFRef, PDFString } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { arrayAt, dictAt, key } from "@/engine/pdf/objects";

export function newPrintLayer({ context }: PdfDocument): PDFRef {
  const Usage = { Print: { PrintState: "ON" }, View: { ViewState: "OFF" } };
  return context.register(context.obj({ Type: "OCG", Name: PDFString.of("Print only"), Usage }));
}

export function listPrintLayer({ context, catalog }: PdfDocument, layer: PDFRef): void {
  function ensured<Value extends PDFDict | PDFArray>(
    dict: PDFDict,
    name: string,
    found: Value | undefined,
    empty: Value,
  ): Value {
    if (!found) {
      dict.set(key(name), empty);
    }
    return found ?? empty;
  }
  const dictIn = (dict: PDFDict, name: string): PDFDict =>
    ensured(dict, name, dictAt(dict, name), context.obj({}));
  const arrayIn = (dict: PDFDict, name: string): PDFArray =>
    ensured(dict, name, arrayAt(dict, name), context.obj([]));

  const layers = dictIn(catalog, "OCProperties");
  const defaults = dictIn(layers, "D");
  arrayIn(layers, "OCGs").push(layer);
  arrayIn(defaults, "OFF").push(layer);
  arrayIn(defaults, "AS").push(context.obj({ Event: "Print", Category: ["Print"], OCGs: [layer] }));
}

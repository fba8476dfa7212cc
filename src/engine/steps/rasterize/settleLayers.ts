/**
 * Renderers each follow their own part of the rules for layers. So a staged page is given two
 * plain layers, one on and one off, in place of the document's own.
 */
import { type PDFDict, type PDFObject, type PDFRef, PDFStream, PDFString } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { dictOf } from "@/engine/pdf/graph";
import { Layers } from "@/engine/pdf/layers";
import { dictAt } from "@/engine/pdf/objects";
import { isPageNode } from "@/engine/pdf/pageTree";
import { withDict } from "@/engine/pdf/withDict";

interface Settling {
  /** For an image on its own, whose pixels are wanted even if its layer is off. */
  showsAll: boolean;
  register(object: PDFObject): PDFRef;
}

/**
 * Points the staged page at copies of its resources, since other pages are being staged from the
 * originals. Returns the OCProperties that go with them.
 */
export async function settleLayers(
  { context, catalog, pacer, discarded }: PdfDocument,
  staged: PDFDict,
  { showsAll, register }: Settling,
): Promise<PDFDict | undefined> {
  const properties = dictAt(catalog, "OCProperties");
  if (!properties) {
    return undefined;
  }
  const layers = new Layers(properties);
  const layerNamed = (name: string): PDFRef =>
    register(context.obj({ Type: "OCG", Name: PDFString.of(name) }));
  const [shown, hidden] = [layerNamed("Shown"), layerNamed("Hidden")];
  const copies = new Map<PDFObject, PDFObject>();
  const unsettled = [staged];

  function settled(value: PDFObject): PDFObject {
    const object = context.lookup(value);
    const dict = dictOf(object);
    if (!object || !dict || discarded.has(object) || isPageNode(dict)) {
      return value;
    }
    if (layers.isCondition(dict)) {
      return showsAll || layers.shows(dict) ? shown : hidden;
    }
    let copy = copies.get(object);
    if (!copy) {
      const clone = dict.clone();
      copy = register(object instanceof PDFStream ? withDict(object, clone) : clone);
      copies.set(object, copy);
      unsettled.push(clone);
    }
    return copy;
  }

  for (let dict; (dict = unsettled.pop());) {
    for (const [name, value] of dict.entries()) {
      dict.set(name, settled(value));
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return context.obj({ OCGs: [shown, hidden], D: { ON: [shown], OFF: [hidden] } });
}

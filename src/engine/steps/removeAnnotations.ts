/** Takes annotations and fields out of the document, with all that hangs on them. */
import type { PDFDict } from "@cantoo/pdf-lib";
import { allAnnotations, annotationsOf, kindOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { allFields, type Field } from "@/engine/pdf/fields";
import { walk } from "@/engine/pdf/graph";
import { asDict, dictAt, key, nameAt, removeEntries, streamAt, textAt } from "@/engine/pdf/objects";
import { isPageNode, isPageOrResource } from "@/engine/pdf/pageTree";
import { removeXfa } from "./removeXfa";
import type { Workbench } from "@/engine/workbench/workbench";

/**
 * A field goes with its last widget, and so does any for which `alsoGoes` holds. A caller that has
 * the list of all fields passes it.
 */
export async function removeAnnotations(
  bench: Workbench,
  annotations: PDFDict[],
  alsoGoes: (field: Field) => boolean = () => false,
  knownFields?: Field[],
): Promise<void> {
  const { pdf } = bench;
  const { discarded, pacer } = pdf;
  const fields = knownFields ?? (await allFields(pdf));
  for (const annotation of annotations) {
    discarded.add(annotation);
  }

  const stillNeeded = new Set<PDFDict>();
  const touched: PDFDict[] = [];
  for (const field of fields) {
    const nodes = [field.dict, ...field.ancestors];
    if (alsoGoes(field)) {
      for (const widget of field.widgets) {
        discarded.add(widget);
      }
    }
    if (field.widgets.some((widget) => discarded.has(widget))) {
      touched.push(...nodes);
    }
    if (field.widgets.some((widget) => !discarded.has(widget))) {
      for (const node of nodes) {
        stillNeeded.add(node);
      }
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  for (const node of touched) {
    if (!stillNeeded.has(node)) {
      discarded.add(node);
    }
  }
  if (touched.length > 0) {
    removeXfa(bench);
  }
  if (touched.length > 0 && stillNeeded.size === 0) {
    removeEntries(pdf.catalog, "AcroForm");
  }

  for (const annotation of await allAnnotations(pdf)) {
    const parent = kindOf(annotation) === "popup" && dictAt(annotation, "Parent");
    if (parent && discarded.has(parent)) {
      discarded.add(annotation);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  for (const annotation of annotations) {
    const popup = dictAt(annotation, "Popup");
    if (popup && !isPageOrResource(popup)) {
      discarded.add(popup);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  if (annotations.length + touched.length > 0) {
    await removeTheirTags(pdf);
  }
  for (const page of pdf.pages) {
    const [remaining] = annotationsOf(pdf, page);
    if (!remaining) {
      removeEntries(page.dict, "Annots");
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
}

/** A tag that points at an annotation is invalid without it (ISO 32000-2, 14.7.5.3). */
async function removeTheirTags(pdf: PdfDocument): Promise<void> {
  await walk(pdf, [pdf.catalog.get(key("StructTreeRoot"))], {
    mayMatter: (dict) => dict.has(key("Obj")),
    enter({ object }) {
      const dict = asDict(object);
      const target = dictAt(dict, "Obj");
      if (target && pdf.discarded.has(target)) {
        pdf.discarded.add(object);
      }
      // Not only kids: a tag that has lost its parent may still be in the parent tree.
      return !dict || !isPageNode(dict);
    },
  });
}

/** Words that open from a markup. Free text shows its own, so they survive as page content. */
export function holdsComment(annotation: PDFDict): boolean {
  const isHidden = kindOf(annotation) === "markup" && nameAt(annotation, "Subtype") !== "FreeText";
  const richText = textAt(annotation, "RC")?.replace(/<[^>]*>/g, "");
  const hasWords = [textAt(annotation, "Contents"), richText].some((text) => text?.trim());
  return isHidden && (hasWords || !!streamAt(annotation, "RC"));
}

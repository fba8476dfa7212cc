/** A widget that the form does not list is shown, but many viewers neither fill nor save it. */
import type { PDFObject } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf, type Field } from "@/engine/pdf/fields";
import { walk } from "@/engine/pdf/graph";
import { arrayAt, dictAt, dictsAt, holderOf, key } from "@/engine/pdf/objects";
import { isPageOrResource } from "@/engine/pdf/pageTree";

/** Lists each such widget in its parent, and so on up to the form. */
export async function listStrayFields(pdf: PdfDocument, fields: Field[]): Promise<void> {
  const { context, catalog, discarded, pacer } = pdf;
  const form = acroFormOf(pdf) ?? context.obj({});
  const listed = new Set<PDFObject>([form]);
  await walk(pdf, [form.get(key("Fields"))], {
    enter({ object, via }) {
      const isMember = via === "" || via === "Kids";
      if (isMember) {
        listed.add(object);
      }
      return isMember;
    },
  });

  for (const widget of fields.flatMap(({ widgets }) => widgets)) {
    if (listed.has(widget) || discarded.has(widget) || !holderOf(widget, "FT")) {
      continue;
    }
    for (let node = widget; !listed.has(node);) {
      const parent = dictAt(node, "Parent");
      const owner = parent && !isPageOrResource(parent) && !discarded.has(parent) ? parent : form;
      if (owner === form || !dictsAt(owner, "Kids").includes(node)) {
        const entry = owner === form ? "Fields" : "Kids";
        const members = arrayAt(owner, entry) ?? context.obj([]);
        members.push(context.register(node));
        owner.set(key(entry), members);
      }
      listed.add(node);
      node = owner;
    }
    if (!acroFormOf(pdf)) {
      catalog.set(key("AcroForm"), form);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
}

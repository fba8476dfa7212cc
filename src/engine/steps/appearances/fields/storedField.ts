/** A widget's stored appearance, made to stand without its form (ISO 32000-2, 12.7.4.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { dictAt, key } from "@/engine/pdf/objects";
import { asStored, storedForm } from "@/engine/steps/appearances/stored";
import type { Appearance, Studio } from "@/engine/steps/appearances/studio";
import { nearestStandardFont } from "@/engine/steps/appearances/text/style";
import { type Inspection, inspectForm } from "./inspectForm";

export interface StoredField extends Inspection {
  keep(): Appearance;
}

export async function storedField(
  widget: PDFDict,
  studio: Studio,
  state?: string,
): Promise<StoredField | undefined> {
  const form = storedForm(widget, state);
  if (!form) return undefined;
  const inspection = await inspectForm(form.stream, studio);
  return {
    ...inspection,
    keep() {
      for (const name of inspection.missingFonts) supplyFont(form.stream.dict, name, studio);
      return asStored(form);
    },
  };
}

/** Some writers leave an appearance's fonts to the form's default resources, which a page lacks. */
function supplyFont(form: PDFDict, name: string, { acroForm, typefaces }: Studio): void {
  const font =
    dictAt(dictAt(acroForm, "DR"), "Font")?.get(key(name)) ??
    typefaces.standard(nearestStandardFont(name)).ref;
  ensureDict(ensureDict(form, "Resources"), "Font").set(key(name), font);
}

function ensureDict(parent: PDFDict, name: string): PDFDict {
  const known = dictAt(parent, name);
  if (known) return known;
  const created = parent.context.obj({});
  parent.set(key(name), created);
  return created;
}

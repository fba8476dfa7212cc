/** A widget's stored appearance, made to stand without its form (ISO 32000-2, 12.7.4.3). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { asStored, storedForm } from "@/engine/steps/appearances/stored";
import type { Appearance, DrawingTools } from "@/engine/steps/appearances/appearance";
import { type LookContent, inspectForm } from "./inspectForm";

export interface StoredLook extends LookContent {
  keep(): Promise<Appearance>;
}

export async function storedLook(
  widget: PDFDict,
  tools: DrawingTools,
  state?: string,
): Promise<StoredLook | undefined> {
  const form = storedForm(widget, state);
  if (!form) {
    return undefined;
  }
  const content = await inspectForm(form.stream, tools);
  return {
    ...content,
    keep: () => asStored(form, tools, { missingFonts: [...content.missingFonts] }),
  };
}

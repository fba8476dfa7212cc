/** Finds what an annotation looks like, and draws it where the file does not say (ISO 32000-2, 12.5.5). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { type Field, fieldsByWidget, unlistedField } from "@/engine/pdf/fields";
import type { Appearance, DrawingTools, FileTools } from "./appearance";
import { widgetAppearance } from "./fields/widgetAppearance";
import { markupAppearance } from "./markups/markup";
import { Typefaces } from "./text/typefaces";

export interface AppearancePainter {
  appearanceOf(annotation: PDFDict): Promise<Appearance>;
  /** Writes the fonts that the drawings used. Call it once, before the document is written. */
  finish(): Promise<void>;
}

export function createAppearancePainter({
  fields,
  loadFont,
  ...file
}: FileTools & { fields: Field[]; loadFont(): Promise<Uint8Array> }): AppearancePainter {
  const owners = fieldsByWidget(fields);
  const typefaces = new Typefaces({ ...file, loadFont, widgets: [...owners.keys()] });
  const tools: DrawingTools = { ...file, typefaces };
  return {
    async appearanceOf(dict) {
      await file.pacer.rest();
      if (kindOf(dict) !== "widget") {
        return markupAppearance(dict, tools);
      }
      return widgetAppearance({ dict, field: owners.get(dict) ?? unlistedField(dict) }, tools);
    },
    finish: () => typefaces.finish(),
  };
}

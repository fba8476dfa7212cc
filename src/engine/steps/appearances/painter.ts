/** Finds what an annotation looks like, and draws it where the file does not say (ISO 32000-2, 12.5.5). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { widgetAppearance } from "./fields/widgetAppearance";
import { markupAppearance } from "./markups/markup";
import type { Appearance, DrawingTools } from "./appearance";
import { Typefaces } from "./text/typefaces";

export type { Appearance };

export interface AppearancePainter {
  appearanceOf(annotation: PDFDict): Promise<Appearance>;
  /** Embeds the bundled font's subset, if any drawing used it. Call it once, before writing. */
  finish(): Promise<void>;
}

type Materials = Omit<DrawingTools, "typefaces"> & { loadFont(): Promise<Uint8Array> };

export function createAppearancePainter(materials: Materials): AppearancePainter {
  const { context, loadFont, pacer } = materials;
  const tools: DrawingTools = { ...materials, typefaces: new Typefaces(context, loadFont, pacer) };
  return {
    async appearanceOf(annotation) {
      await pacer.rest();
      const isWidget = kindOf(annotation) === "widget";
      return (isWidget ? widgetAppearance : markupAppearance)(annotation, tools);
    },
    finish: () => tools.typefaces.finish(),
  };
}

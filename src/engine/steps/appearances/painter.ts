/** Finds what an annotation looks like, and draws it where the file does not say (ISO 32000-2, 12.5.5). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { widgetAppearance } from "./fields/widget";
import { markupAppearance } from "./markups/markup";
import type { Appearance, Studio } from "./studio";
import { Typefaces } from "./text/typefaces";

export type { Appearance };

export interface AppearancePainter {
  /** May widen the Rect of a markup whose geometry lies outside it, so read Rect afterwards. */
  appearanceOf(annotation: PDFDict): Promise<Appearance>;
  /** Embeds the bundled font's subset, if any drawing used it. Call it once, before writing. */
  finish(): Promise<void>;
}

type Materials = Omit<Studio, "typefaces"> & { loadFont(): Promise<Uint8Array> };

export function createAppearancePainter(materials: Materials): AppearancePainter {
  const { context, loadFont, pacer } = materials;
  const studio: Studio = { ...materials, typefaces: new Typefaces(context, loadFont, pacer) };
  return {
    async appearanceOf(annotation) {
      await pacer.rest();
      const isWidget = kindOf(annotation) === "widget";
      return (isWidget ? widgetAppearance : markupAppearance)(annotation, studio);
    },
    finish: () => studio.typefaces.finish(),
  };
}

/** A widget's stored appearance, and what it shows (ISO 32000-2, 12.7.4.3). */
import type { Widget } from "@/engine/pdf/fields";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { type LookContent, readLook, type Span } from "@/engine/steps/appearances/reading/readLook";
import { asStored, type StoredAppearance, storedForm } from "@/engine/steps/appearances/stored";

export interface StoredLook extends LookContent {
  /** It shows nothing, not even a border. */
  isBare: boolean;
  /** As a page can draw it, less any operators that are named. */
  keep(erased?: Span[]): Promise<StoredAppearance>;
}

export async function storedLook(
  widget: Widget,
  tools: DrawingTools,
  state?: string,
): Promise<StoredLook | undefined> {
  const form = storedForm(widget.dict, state);
  if (!form) {
    return undefined;
  }
  const content = await readLook(form.stream, tools);
  return {
    ...content,
    isBare: content.lines.length === 0 && !content.hasImage && !content.paintsPath,
    keep: (erased) => asStored(form, tools, { missingFonts: [...content.missingFonts], erased }),
  };
}

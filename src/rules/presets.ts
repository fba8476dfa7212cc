import type { Preset } from "@/types/vocabulary";

export interface PictureRule {
  dpi: number;
  quality: number;
  pages: "image" | "all";
}

/** `picture` is null where no page is rasterized. */
export const PRESET_RULES: Record<Preset, { estimateFactor: number; picture: PictureRule | null }> =
  {
    best: { estimateFactor: 0.9, picture: null },
    balanced: { estimateFactor: 0.5, picture: { dpi: 150, quality: 0.75, pages: "image" } },
    smallLegible: { estimateFactor: 0.3, picture: { dpi: 110, quality: 0.6, pages: "all" } },
    smallest: { estimateFactor: 0.15, picture: { dpi: 72, quality: 0.45, pages: "all" } },
  };

/** Shown at once and labelled "estimate". It is often far off, so nothing is derived from it. */
export function estimateBytes(sourceBytes: number, preset: Preset): number {
  return Math.round(sourceBytes * PRESET_RULES[preset].estimateFactor);
}

/** For a page that Correction Copy cannot copy: Balanced's picture, whatever is on the page. */
export const DAMAGED_PAGE_RULE: PictureRule = { dpi: 150, quality: 0.75, pages: "all" };

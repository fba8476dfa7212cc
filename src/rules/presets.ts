/** What compress can be told to do. A preset is one value of those settings. */
import type { PresetChoice } from "@/types/compressGoal";
import type { Preset } from "@/types/vocabulary";
import type { LayerRule } from "./layers";

export interface ImageRule {
  dpi: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
  /** Set where a scan may be stored in layers. */
  layers?: LayerRule;
  /** A target is still out of reach, so even a small graphic is worth shrinking. */
  takesSmallGains?: boolean;
  /** Where this one would leave a diagram or a screenshot illegible. */
  forGraphics?: ImageRule;
}

export interface CompressSettings {
  /** Without its hints a font has the same outlines, and is less crisp only on a coarse screen. */
  fonts: "whole" | "trimmed" | "unhinted";
  /** For images, and for pages that become pictures. Null leaves every pixel as it is. */
  images: ImageRule | null;
  /** `imagesOnly` pages have no text, link, field, markup or tag. They too must come out smaller. */
  pictures: "none" | "imagesOnly" | "whereSmaller" | "all";
}

export const LOSSLESS_SETTINGS: CompressSettings = {
  fonts: "whole",
  images: null,
  pictures: "none",
};

/** Balanced's, and that of a page which Correction Copy cannot copy. */
export const BALANCED_IMAGES: ImageRule = { dpi: 150, quality: 0.75 };

/** With fewer pixels, a diagram's labels and a screenshot's words cannot be read. */
export const LEGIBLE_IMAGES: ImageRule = { dpi: 110, quality: 0.6 };
const SMALLEST_IMAGES: ImageRule = { dpi: 72, quality: 0.45, forGraphics: LEGIBLE_IMAGES };

const PRESET_SETTINGS: Record<Preset, CompressSettings> = {
  best: LOSSLESS_SETTINGS,
  balanced: { fonts: "trimmed", images: BALANCED_IMAGES, pictures: "imagesOnly" },
  smallLegible: { fonts: "trimmed", images: LEGIBLE_IMAGES, pictures: "all" },
  smallest: { fonts: "trimmed", images: SMALLEST_IMAGES, pictures: "all" },
};

const ESTIMATE_FACTORS: Record<Preset, number> = {
  best: 0.9,
  balanced: 0.5,
  smallLegible: 0.3,
  smallest: 0.15,
};

export function presetSettings({ preset, keepSmallerPages }: PresetChoice): CompressSettings {
  const settings = PRESET_SETTINGS[preset];
  return keepSmallerPages && settings.pictures === "all"
    ? { ...settings, pictures: "whereSmaller" }
    : settings;
}

/** Shown at once and labelled "estimate". It is often far off, so nothing is derived from it. */
export function estimateBytes(sourceBytes: number, preset: Preset): number {
  return Math.round(sourceBytes * ESTIMATE_FACTORS[preset]);
}

/** A smaller saving is not worth the detail that it costs. */
const LEAST_SAVING = 0.15;

export function isWorthTheLoss(fromBytes: number, toBytes: number): boolean {
  return toBytes <= fromBytes * (1 - LEAST_SAVING);
}

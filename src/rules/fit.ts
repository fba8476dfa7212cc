/** The rungs that Fit goes down, from the mildest to the last that is still legible. */
import { LAYER_RULES } from "./layers";
import {
  BALANCED_IMAGES,
  type CompressSettings,
  type ImageRule,
  LOSSLESS_SETTINGS,
} from "./presets";

const PLAIN_IMAGES: ImageRule[] = [
  { dpi: 300, quality: 0.85 },
  { dpi: 250, quality: 0.8 },
  { dpi: 200, quality: 0.78 },
  { dpi: 175, quality: 0.75 },
  BALANCED_IMAGES,
];

/** While photos go down these, scans go down the rules of layers. */
const PHOTOS: ImageRule[] = [
  { dpi: 150, quality: 0.65 },
  { dpi: 130, quality: 0.6 },
  { dpi: 110, quality: 0.6 },
  { dpi: 90, quality: 0.5 },
  { dpi: 72, quality: 0.45 },
  { dpi: 72, quality: 0.35 },
];

const WITH_LAYERS: ImageRule[] = PHOTOS.map((photos, index) => ({
  ...photos,
  layers: LAYER_RULES[index] ?? LAYER_RULES.at(-1),
  takesSmallGains: true,
}));

export const FIT_RUNGS: CompressSettings[] = [
  LOSSLESS_SETTINGS,
  ...[null, ...PLAIN_IMAGES, ...WITH_LAYERS].map((images): CompressSettings => ({
    fonts: images?.takesSmallGains ? "unhinted" : "trimmed",
    images,
    pictures: "none",
  })),
];

import type { Preset } from "@/types/vocabulary";

export const presets: Record<Preset, { name: string; effect: string }> = {
  best: { name: "Best Quality", effect: "Tidies the file. Pages stay as they are." },
  balanced: {
    name: "Balanced",
    effect:
      "Keeps text and links, shrinks images and fonts. Pages of images alone become pictures.",
  },
  smallLegible: {
    name: "Small but Legible",
    effect: "All pages as pictures. Small print is clear.",
  },
  smallest: {
    name: "Smallest File",
    effect: "All pages as pictures. Small print blurs.",
  },
};

import type { Preset } from "@/types/vocabulary";

export const presets: Record<Preset, { name: string; effect: string }> = {
  best: { name: "Best Quality", effect: "Tidies the file. Pages stay as they are." },
  balanced: { name: "Balanced", effect: "Shrinks picture pages. Text pages stay." },
  smallLegible: {
    name: "Small but Legible",
    effect: "All pages as pictures. Small print is clear.",
  },
  smallest: {
    name: "Smallest File",
    effect: "All pages as pictures. Small print blurs.",
  },
};

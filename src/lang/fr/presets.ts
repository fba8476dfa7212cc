import type { Messages } from "../en/messages";

export const presets: Messages["presets"] = {
  best: { name: "Qualité maximale", effect: "Optimise le fichier. Les pages restent intactes." },
  balanced: {
    name: "Équilibré",
    effect: "Allège les scans et les photos. Les pages de texte restent du texte.",
  },
  smallLegible: {
    name: "Petit mais lisible",
    effect: "Chaque page devient une image. Les petits caractères restent nets.",
  },
  smallest: {
    name: "Taille minimale",
    effect: "Chaque page devient une image grossière. Les petits caractères sont flous.",
  },
};

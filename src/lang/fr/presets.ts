import type { Messages } from "../en/messages";

export const presets: Messages["presets"] = {
  best: { name: "Qualité maximale", effect: "Optimise le fichier, sans toucher aux pages." },
  balanced: {
    name: "Équilibré",
    effect:
      "Garde texte et liens, allège images et polices. Ne convertit que les pages d’images seules.",
  },
  smallLegible: { name: "Petit mais lisible", effect: "Pages en images. Petits caractères nets." },
  smallest: { name: "Taille minimale", effect: "Pages en images. Petits caractères flous." },
};

import type { Messages } from "../en/messages";

export const comparison: Messages["comparison"] = {
  title: "Avant et après",
  opening: "Ouverture des deux versions…",
  drawing: "Affichage de la page…",
  unchanged: "Chaque page a exactement le même aspect que dans l’original.",
  locked:
    "La comparaison demande le mot de passe de ce fichier, oublié à la fermeture de l’application. Revenez en arrière et choisissez «\u00a0Ouvrir l’aperçu\u00a0» pour voir la copie.",
  sides: { original: "Original", copy: "Copie" },
  pageOf: {
    original: (page) => `Page ${page} de l’original`,
    copy: (page) => `Page ${page} de la copie`,
  },
  page: "Page",
  pageNumber: "Numéro de page",
  of: (pageCount) => `sur ${pageCount}`,
  previous: "Page précédente",
  next: "Page suivante",
  arrows: "La page. Une fois agrandie, les flèches la déplacent.",
  zoomIn: "Agrandir",
  zoomOut: "Réduire",
};

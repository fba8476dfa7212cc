import type { Messages } from "../en/messages";

export const split: Messages["split"] = {
  name: "Scinder",
  offer: "Scinder en plusieurs parties",
  count: (figure, amount) => `${figure} ${amount > 1 ? "parties" : "partie"}`,
  someGone: (figure) => `il en manque ${figure}`,
  done: (figure, amount) =>
    amount > 1 ? `Copie scindée en ${figure} parties` : "Une seule partie suffit",
  eachFits: (size) => `Chaque partie tient dans ${size}`,
  parts: "Parties",
  part: (number) => `Partie ${number}`,
  pages: (first, last) => `Pages ${first}–${last}`,
  share: "Partager",
  sharePart: (number) => `Partager la partie ${number}`,
  nothingLost: "Le découpage n’a rien fait perdre.",
  asBefore: "Comme dans la copie scindée\u00a0:",
  failed: "Aucune partie n’a été créée",
  missing: "Ces parties ne sont plus sur l’appareil",
  pageTooLarge: (page, size) => `La page ${page} dépasse à elle seule ${size}`,
  fitInstead:
    "Couper entre les pages ne suffira pas. Ajustez plutôt le fichier entier à cette taille.",
};

import type { Messages } from "../en/messages";

export const compress: Messages["compress"] = {
  presets: "Niveaux de compression",
  recommended: "Recommandé",
  estimate: (size) => `${size} (estimation)`,
  measured: (estimate) => `Mesuré. Estimation brute\u00a0: ${estimate}`,
  measuring: "Mesure sur vos pages…",
  notMeasured:
    "Les tailles n’ont pas pu être mesurées\u00a0: seules des estimations sont affichées.",
  about: (size) => `environ ${size}`,
  verdicts: {
    fits: () => "Passe",
    mayFit: () => "Peut passer",
    over: (limit) => `Dépasse ${limit}`,
    larger: () => "Plus lourd que l’original",
    noSmaller: () => "Aucun gain",
  },
  losses: {
    textLost: "texte sélectionnable",
    linksLost: "liens",
    formsLost: "champs à remplir",
    annotationsLost: "annotations modifiables",
    accessibilityLost: "données d’accessibilité",
    signaturesLost: "signatures",
  },
  givesUp: (list) => `Vous perdez\u00a0: ${list}.`,
  picturePagesGiveUp: (list) => `Les pages en image perdent\u00a0: ${list}.`,
  impossible: "Impossible pour ce fichier.",
  noPictures: "Aucune page de ce fichier ne devient une image.",
  bestIsSmaller: "Qualité maximale pèse moins et ne perd rien.",
  keepingPages: (preset) => `${preset}, en gardant les pages légères`,
  fitTitle: "Passera-t-il\u00a0?",
  staysAt: (size) => `Reste à ${size}`,
  opinions: {
    milderFits: (choice, size, limit) =>
      `Un choix plus doux que celui recommandé suffit pour votre ${limit}\u00a0: ${choice} (${size}).`,
    otherFits: (choice, size, limit) =>
      `Le choix le plus doux qui devrait respecter votre ${limit} est ${choice} (${size}).`,
    noneFits: (choice, size, limit) =>
      `Aucun niveau ne respecte votre ${limit}. Le plus proche est ${choice} (${size}). Au-delà, scindez le document.`,
  },
  choose: "Suivre ce conseil",
  chosen: "Sélectionné",
};

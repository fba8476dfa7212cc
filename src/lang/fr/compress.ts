import type { Messages } from "../en/messages";

export const compress: Messages["compress"] = {
  target: {
    question: "Quelle taille ne pas dépasser\u00a0?",
    kinds: { emailLimit: "E-mail", uploadLimit: "Dépôt", custom: "Autre" },
    anySize: "au choix",
    field: "Taille maximale",
    hint: "Par exemple 500\u00a0ko ou 2\u00a0Mo. Sans unité\u00a0: Mo.",
    problems: {
      sizeMissing: "Saisissez une taille, comme 500\u00a0ko ou 2\u00a0Mo.",
      sizeUnreadable: "Ce n’est pas une taille. Essayez 500\u00a0ko ou 2\u00a0Mo.",
      sizeAmbiguous: "Cela se lit de deux façons. Écrivez 1500\u00a0ko ou 1,5\u00a0Mo.",
      targetTooSmall: "Saisissez au moins 20\u00a0ko.",
      targetTooLarge: "Saisissez au plus 500\u00a0Mo, ou ajoutez «\u00a0ko\u00a0».",
    },
    named: (size) => `taille visée de ${size}`,
  },
  choices: "Comment compresser",
  fit: {
    name: "Ajuster à la taille",
    effect: "Ne perd que le nécessaire. Garde le texte.",
    lossless: "Chaque page garde exactement son aspect.",
    images: (dpi) => `Images ramenées à ${dpi}\u00a0ppp, texte gardé.`,
    layers: "Écriture nette, papier et photos adoucis.",
    to: (size) => `Ajuster à ${size}`,
  },
  recommended: "Conseillé",
  estimate: (size) => `${size} (estimation)`,
  measuring: "Mesure…",
  notMeasured: "Non mesuré",
  noTarget: "Taille à saisir",
  unmeasured: (size) =>
    `La mesure de vos pages est en cours. Une estimation n’est qu’une part fixe du poids\u00a0: ${size}`,
  measured: (size) =>
    `Les tailles en gras sont mesurées. Une estimation n’est qu’une part fixe du poids\u00a0: ${size}`,
  measuringFailed:
    "Les tailles n’ont pas pu être mesurées\u00a0: seules des estimations sont affichées.",
  about: (size) => `env. ${size}`,
  verdicts: {
    fits: () => "Passe",
    mayFit: () => "Peut passer",
    over: (size) => `Dépasse ${size}`,
    noGain: () => "Aucun gain",
  },
  losses: {
    textLost: "texte sélectionnable",
    linksLost: "liens",
    formsLost: "formulaires",
    annotationsLost: "annotations",
    accessibilityLost: "accessibilité",
    signaturesLost: "signatures",
  },
  cost: {
    unknown: "Peut perdre texte, liens et formulaires.",
    sharpness: "Ne perd qu’un peu de netteté.",
    noPictures: "Aucune page ne devient une image.",
    givesUp: (named) => `Perd\u00a0: ${named.join(", ")}.`,
    givesUpMore: (first, count) => `Perd\u00a0: ${first} et ${count} autres.`,
  },
  impossible: "Impossible pour ce fichier.",
  keepingPages: (preset) => `${preset}, en gardant les pages légères`,
  leastSize: (size) => `Il peut descendre à ${size}, pas moins.`,
  notes: {
    outOfReach: (size) => `En un seul fichier de ${size}, il serait illisible.`,
    over: (size) => `La copie dépassera ${size}.`,
    thenSplit: (size) => `La copie dépassera ${size}. Lancez, puis scindez-la.`,
    noGain: "Ce choix ne le réduira pas.",
    needlessLosses: (choice) => `${choice} pèse moins et perd moins.`,
    useFit: "Ajuster",
    use: (choice) => `Choisir ${choice}`,
    split: "Le scinder",
  },
};

import type { Messages } from "../en/messages";

export const result: Messages["result"] = {
  title: "Résultat",
  leave: "Fermer",
  send: "Partager",
  stillTooLarge: "Réduite, mais encore trop lourde",
  slightGain: "Moins de 1\u00a0% de gain",
  originalSize: "Taille d’origine",
  outputSize: "Taille de la copie",
  output: "Copie",
  outputName: "Nom",
  madeWith: "Traitement",
  limitations: "Limitations",
  noLimitations: "Rien n’a été perdu.",
  picturePages: (count, pageCount) => `Pages devenues des images\u00a0: ${count} sur ${pageCount}`,
  earlierPictures: "Des pages sont devenues des images lors d’une tâche précédente.",
  onThosePages: "Sur ces pages\u00a0:",
  nothingToLose: (losses) =>
    `Une image perd aussi ceci, que ces pages n’avaient pas\u00a0: ${losses.join(", ")}.`,
  blockersTitle: "Un portail peut encore la refuser",
  blockers: {
    passwordKept:
      "Elle demande un mot de passe. Lancez «\u00a0Copie à corriger\u00a0» pour le retirer.",
    restrictionsKept:
      "Elle est encore chiffrée. Lancez «\u00a0Prêt à signer\u00a0» avec «\u00a0Lever les restrictions\u00a0».",
    fieldsKept: "Elle contient encore des champs. Lancez «\u00a0Aplatir\u00a0» sur cette copie.",
    activeContentKept:
      "Elle contient encore des scripts ou des pièces jointes. Lancez «\u00a0Retirer les métadonnées\u00a0».",
    fieldsStayLive:
      "Elle contient encore des champs, dont certains ne peuvent pas être aplatis ici. Si le portail la refuse, ouvrez-la dans un lecteur PDF et imprimez-la en PDF.",
    portfolioKept:
      "C’est un porte-documents de pièces jointes. Enregistrez chacune depuis un lecteur PDF et envoyez-les à sa place.",
  },
  getUnder: (size) => `Passer sous ${size}`,
  needlessPictures: "Les pages en images alourdissent cette copie pour rien.",
  missing: "Cette copie n’est plus sur l’appareil",
  failed: "Aucune copie n’a été créée",
  tryAgain: "Réessayer",
  changeSize: "Changer la taille",
  noGain: {
    title: "Aucune réduction de taille",
    unchanged: "La copie est identique à l’original, sans aucune perte.",
    measuring: "Recherche de ce qui aiderait…",
    notMeasured:
      "Impossible de mesurer ce qui aiderait. Essayez un autre niveau pour les comparer.",
    stronger: {
      helps: "Un niveau plus fort aidera.",
      wouldNotHelp: "Les niveaux plus forts n’aideraient pas.",
      none: "Il n’y a pas de niveau plus fort.",
    },
    suggestion: (choice, size) => `Essayez ${choice} (${size}).`,
    runChoice: (choice) => `Lancer ${choice}`,
  },
  next: {
    title: "Et ensuite",
    shareOrSave: "Exporter",
    preview: "Ouvrir l’aperçu",
    compress: "Compresser cette copie",
    otherChoice: "Essayer une autre taille ou un autre niveau",
    another: "Lancer un autre traitement sur cette copie",
    done: "Terminé",
  },
};

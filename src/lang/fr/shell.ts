import type { Messages } from "../en/messages";

const count = (amount: number, noun: string): string => `${amount} ${noun}${amount > 1 ? "s" : ""}`;

export const shell: Messages["shell"] = {
  appName: "PDF Prep",
  tabs: { index: "Accueil", history: "Historique", settings: "Réglages" },
  goBack: "Retour",
  dismiss: "Masquer",
  stop: "Annuler",
  units: { kB: "ko", MB: "Mo" },
  pages: (figure, amount) => `${figure} ${amount > 1 ? "pages" : "page"}`,
  onPage: (page) => `Page ${page}`,
  notLaunched: "L’application n’a pas pu ouvrir ses fichiers",
  unsaved:
    "Ce changement n’a pas pu être enregistré et risque de disparaître à la prochaine ouverture.",
  waiting: {
    duringJob: "Ce fichier attendra la fin du traitement.",
    afterJob: "Ce fichier attend. Il s’ouvrira quand vous aurez terminé ici.",
    more: (figure) => `Encore ${figure} à suivre.`,
    open: "L’ouvrir",
  },
};

export const home: Messages["home"] = {
  pitch: "Un PDF prêt à signer, à envoyer ou à déposer",
  promise: "Il reste sur cet appareil, et l’original n’est jamais modifié.",
  choose: "Choisir un PDF",
  dropHint: "Ou déposez un PDF sur cette page",
  shareHint: "Ou partagez un PDF vers PDF Prep depuis une autre application",
  opening: "Ouverture…",
  workflows: "Ou partez d’un objectif",
};

export const processing: Messages["processing"] = {
  title: "Traitement",
  page: (page, pageCount) => `Page ${page} sur ${pageCount}`,
  timeLeft: {
    seconds: (amount) => `Encore ${count(amount, "seconde")} environ`,
    minutes: (amount) => `Encore ${count(amount, "minute")} environ`,
  },
  timing: "Calcul du temps restant…",
  cancelling: "Annulation…",
  stay: "Gardez l’application ouverte. L’original n’est pas modifié.",
};

export const history: Messages["history"] = {
  empty: "Aucun PDF préparé pour l’instant. Choisissez un PDF dans l’accueil.",
  states: { pending: "En attente", running: "En cours", failed: "Échec", cancelled: "Annulé" },
  gone: "N’est plus sur l’appareil",
  remove: "Supprimer",
  removeJob: (name) => `Supprimer ${name}`,
  swipeHint: "Balayez une tâche vers la gauche pour la supprimer avec son fichier.",
  unreadable: (amount) =>
    `Impossible de lire ${count(amount, "tâche")}. Les fichiers sont conservés jusqu’à ce que vous les effaciez dans les réglages.`,
};

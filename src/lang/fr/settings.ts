import type { Messages } from "../en/messages";

export const settings: Messages["settings"] = {
  suffix: "Suffixe du nom des copies",
  exampleDocument: "bail",
  example: (name) => `Par exemple\u00a0: ${name}`,
  defaultPreset: "Niveau de compression par défaut",
  limits: { emailLimitMB: "Limite d’e-mail (Mo)", uploadLimitMB: "Limite de dépôt (Mo)" },
  problems: {
    suffixLength: "Saisissez de 1 à 20 caractères.",
    suffixSlash: "Un suffixe ne peut pas contenir de barre oblique.",
    limitNotANumber: "Saisissez un nombre, comme 10 ou 2,5.",
    limitAmbiguous: "Milliers ou décimales\u00a0? Écrivez par exemple 2,5 ou 250.",
    limitRange: "Saisissez une limite de 1 à 500\u00a0Mo.",
  },
  clear: {
    action: "Effacer tous les fichiers",
    dialog: {
      question: "Effacer tous les fichiers de l’application\u00a0?",
      consequence:
        "L’historique et toutes les copies gardées dans l’application seront supprimés. Vos originaux, les copies enregistrées ailleurs et vos réglages sont conservés.",
      confirm: "Effacer",
    },
    done: "Tous les fichiers ont été effacés.",
  },
};

export const aboutApp: Messages["aboutApp"] = {
  title: "À propos",
  release: (version) => `Version ${version}`,
  statements: {
    local: {
      label: "Sur cet appareil uniquement",
      text: "Tout le traitement a lieu sur cet appareil. Aucun PDF n’est envoyé à un serveur et aucune donnée personnelle n’est collectée.",
    },
    originals: {
      label: "Des originaux intacts",
      text: "Chaque tâche crée une nouvelle copie et n’écrase jamais l’original.",
    },
    independence: {
      label: "Indépendant",
      text: "PDF Prep n’est affilié à aucun fournisseur de signature électronique.",
    },
  },
};

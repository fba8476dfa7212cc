import type { Messages } from "../en/messages";

export const workflows: Messages["workflows"] = {
  signingReady: {
    name: "Prêt à signer",
    purpose: "Corriger un PDF refusé par un service de signature",
    done: "Copie prête à signer",
  },
  correction: {
    name: "Copie à corriger",
    purpose: "Rouvrir un PDF signé ou verrouillé pour le signer à nouveau",
    done: "Copie à corriger créée",
  },
  compress: {
    name: "Compresser",
    purpose: "Le réduire pour un e-mail ou un dépôt en ligne",
    done: "Copie compressée créée",
  },
  flatten: {
    name: "Aplatir",
    purpose: "Figer les champs et les annotations sur la page",
    done: "Copie aplatie créée",
  },
  metadata: {
    name: "Retirer les métadonnées",
    purpose: "Effacer l’auteur et les autres données cachées",
    done: "Métadonnées retirées",
  },
};

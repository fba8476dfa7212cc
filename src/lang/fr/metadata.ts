import type { Messages } from "../en/messages";

export const metadata: Messages["metadata"] = {
  title: "Ce qui sera effacé",
  searching: "Examen du fichier…",
  nothingFound: "Aucune propriété cachée n’a été trouvée dans ce fichier.",
  always:
    "Toujours effacés\u00a0: titre, auteur, sujet, mots-clés, application, outil de conversion, dates, métadonnées XMP, JavaScript, pièces jointes et vignettes.",
  attachments: "Pièces jointes",
  invoiceLost:
    "Ce fichier est une facture électronique. La copie perd les données jointes qui en font une, et les logiciels comptables la refuseront. «\u00a0Prêt à signer\u00a0» efface le reste et garde la facture.",
  markupAuthors: "Auteurs des annotations",
  propertyNames: {
    Title: "Titre",
    Author: "Auteur",
    Subject: "Sujet",
    Keywords: "Mots-clés",
    Creator: "Application",
    Producer: "Outil de conversion",
    CreationDate: "Création",
    ModDate: "Modification",
  },
  hiddenKinds: {
    xmp: "Métadonnées XMP",
    scripts: "JavaScript et actions automatiques",
    localLinks: "Dossiers dans les liens vers des fichiers locaux",
    thumbnails: "Vignettes des pages",
    editorData: "Données privées des logiciels d’édition",
    photoData: "Appareil et lieu de prise des photos",
    xfa: "Copie XFA cachée du formulaire",
    revisions: "Versions antérieures",
  },
};

import type { Messages } from "../en/messages";

export const metadata: Messages["metadata"] = {
  title: "Ce qui sera effacé",
  searching: "Examen du fichier…",
  nothingFound: "Aucune propriété cachée n’a été trouvée dans ce fichier.",
  always:
    "Toujours effacés\u00a0: titre, auteur, sujet, mots-clés, application, outil de conversion, dates, métadonnées XMP, JavaScript, pièces jointes et vignettes.",
  attachments: "Pièces jointes",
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
    scripts: "JavaScript et actions de lancement",
    thumbnails: "Vignettes des pages",
    editorData: "Données privées des logiciels d’édition",
    photoData: "Appareil et lieu de prise des photos",
    xfa: "Copie XFA cachée du formulaire",
    revisions: "Versions antérieures",
  },
};

import type { Messages } from "../en/messages";

export const limitations: Messages["limitations"] = {
  textLost: "Le texte ne peut plus être sélectionné ni recherché",
  linksLost: "Les liens ne fonctionnent plus",
  formsLost: "Les champs ne peuvent plus être remplis",
  annotationsLost: "Les annotations ne peuvent plus être modifiées ni ouvertes",
  accessibilityLost: "Les données d’accessibilité pour les lecteurs d’écran sont perdues",
  signaturesLost: "Les signatures numériques ne sont plus valides",
  imagesShrunk: "Les photos et les numérisations sont moins détaillées",
  signaturesRemoved:
    "Les signatures numériques ont été retirées, car aucune copie ne peut les garder valides",
  signatureBoxesRemoved: "Les zones de signature vides ont été retirées",
  usageRightsRemoved: "Les droits d’utilisation étendus d’Adobe Reader ont été retirés",
  protectionRemoved: "La copie n’a ni mot de passe, ni restriction, ni chiffrement",
  fieldsFlattened: "Les champs font partie de la page et ne peuvent plus être remplis",
  markupsFlattened: "Les annotations font partie de la page et ne peuvent plus être modifiées",
  commentsLost: "Les commentaires des notes et des annotations sont perdus",
  layersLost: "Les calques ne se commutent plus, et ce qui était masqué a disparu",
  xfaRemoved: "La copie XFA cachée du formulaire a été retirée",
  attachmentsRemoved: "Les pièces jointes ont été retirées",
  invoiceRemoved:
    "La copie n’est plus une facture électronique\u00a0: ses données ont été retirées",
  scriptsRemoved: "Les scripts et les actions automatiques ont été retirés",
  localLinksCut:
    "Les liens vers des fichiers de l’ordinateur de l’auteur peuvent ne plus fonctionner",
  linksBetweenPartsLost: "Les liens vers les pages des autres parties ne fonctionnent plus",
  calculationsStopped:
    "Le formulaire ne calcule plus, car certains de ses champs sont dans d’autres parties",
  attachmentsInFirstPart: "Les pièces jointes ne sont que dans la première partie",
  claimWithdrawn: "La copie ne déclare plus le niveau PDF/A ou PDF/UA de l’original",
  notRedaction: "Ce n’est pas un caviardage\u00a0: tout ce qui figure sur les pages y est encore",
  passwordKept: "La copie s’ouvre avec le même mot de passe",
  restrictionsKept: "La copie garde le chiffrement et les restrictions de l’original",
  fieldsKept: "La copie contient encore des champs",
  activeContentKept: "La copie contient encore des scripts ou des pièces jointes",
  damagedPagesPictured:
    "Les pages endommagées sont devenues des images de ce qui en restait visible, peut-être rien\u00a0: vérifiez-les",
  invoiceKept: "La copie reste une facture électronique, avec ses données jointes",
  someStayLive:
    "Certains champs ou annotations n’ont pas pu être intégrés à la page et restent tels quels",
  pagesKeptForFonts:
    "Les pages dont la police manque au fichier restent en texte\u00a0: une image pourrait montrer de mauvaises lettres",
};

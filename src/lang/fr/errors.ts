import type { Messages } from "../en/messages";

export const errors: Messages["errors"] = {
  NotAPdf: "Ce fichier n’a pas pu être lu comme un PDF",
  EmptyFile:
    "Ce fichier n’a pas pu être lu comme un PDF\u00a0: il est vide. Téléchargez-le à nouveau ou demandez un autre exemplaire.",
  Incomplete:
    "Ce fichier n’a pas pu être lu comme un PDF\u00a0: sa fin est manquante. Téléchargez-le à nouveau ou demandez un autre exemplaire.",
  NoPages: "Ce fichier n’a pas pu être lu comme un PDF\u00a0: il n’a aucune page.",
  PageMissing:
    "Ce fichier n’a pas pu être lu comme un PDF\u00a0: il lui manque une page. Demandez un autre exemplaire.",
  PageDamaged:
    "Ce fichier n’a pas pu être lu comme un PDF\u00a0: une page est endommagée. Demandez un autre exemplaire, ou voyez ce que «\u00a0Copie à corriger\u00a0» peut en sauver.",
  PasswordRequired: "Ce PDF demande son mot de passe pour s’ouvrir.",
  PasswordIncorrect: "Mot de passe incorrect",
  CertificateProtected:
    "Ce PDF est chiffré par certificat, et non par mot de passe. Ouvrez-le dans le logiciel qui détient le certificat et enregistrez une copie non protégée.",
  UnknownProtection:
    "Ce PDF est protégé par un système de gestion des droits que PDF Prep ne peut pas ouvrir. Demandez à son expéditeur une copie sans protection.",
  FileTooLarge:
    "Ce fichier dépasse la limite de 300\u00a0Mo. Scindez-le d’abord en fichiers plus petits.",
  TooManyPages:
    "Ce PDF dépasse la limite de 10\u00a0000 pages. Scindez-le d’abord en fichiers plus petits.",
  TooManyObjects:
    "Ce PDF dépasse la limite de 1\u00a0500\u00a0000 objets internes. Dans le logiciel qui l’a créé, exportez-le à nouveau en plusieurs parties, ou sans les balises d’accessibilité.",
  NestedTooDeep:
    "Ce PDF dépasse la limite de 256 niveaux d’imbrication. Imprimez-le d’abord dans un nouveau PDF.",
  StreamTooLarge:
    "Une partie de ce PDF dépasse, une fois décompressée, la limite de 256\u00a0Mo. Imprimez-le d’abord dans un nouveau PDF.",
  DynamicXfa:
    "C’est un formulaire XFA dynamique\u00a0: ses vraies pages n’existent que dans Adobe Reader et cette copie les perdrait. Imprimez-le en PDF depuis Adobe Reader, puis choisissez ce fichier.",
  Portfolio:
    "C’est un porte-documents PDF\u00a0: ses documents sont des pièces jointes et cette copie les perdrait. Extrayez-les dans Adobe Reader, puis choisissez-les un à un.",
  RasterizeNotAllowed:
    "Une page est endommagée et ne peut pas être copiée telle quelle. Activez «\u00a0Convertir en image si besoin\u00a0» pour garder ce qui en est visible.",
  SignatureWarningRequired:
    "Ce PDF est signé et ses signatures ne seront pas valides dans une copie. Acceptez l’avertissement pour continuer.",
  CannotFit: "Ce PDF ne peut pas être réduit à ce point et rester lisible.",
  PageTooLarge:
    "Une page dépasse à elle seule la taille visée\u00a0: scinder n’y changerait rien. Ajustez plutôt le fichier à une taille.",
  SourceChanged:
    "Le fichier a été modifié pendant sa lecture\u00a0: aucune copie n’a été créée. Réessayez une fois qu’il est enregistré.",
  NotEnoughStorage: "Espace de stockage insuffisant",
  FileMissing: "Le fichier n’est plus là. Choisissez-le à nouveau.",
  FileAccessFailed: "Le fichier n’a pas pu être lu ou écrit.",
  OpenInAnotherTab: "PDF Prep est ouvert dans un autre onglet. Fermez-le, puis réessayez.",
  RasterizerFailed:
    "Une page n’a pas pu être convertie en image. Qualité maximale n’en a pas besoin.",
  OutputInvalid:
    "La copie a échoué à la vérification finale et a été supprimée. L’original est intact.",
  Interrupted: "L’application a été fermée avant la fin de cette tâche. L’original est intact.",
  Cancelled: "Annulé. Aucun fichier n’a été créé.",
  Unexpected: "Une erreur est survenue. L’original est intact.",
};

export const remedies: Messages["remedies"] = {
  NotAPdf: "Choisissez un autre fichier, ou redemandez celui-ci.",
  NotEnoughStorage:
    "Une tâche demande trois fois la taille du fichier. Supprimez d’anciennes tâches de l’historique, ou libérez de l’espace.",
};

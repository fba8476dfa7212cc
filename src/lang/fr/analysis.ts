import type { Messages } from "../en/messages";

export const analysis: Messages["analysis"] = {
  title: "Analyse du document",
  goal: "Traitement",
  chooseGoal: "Choisissez quoi faire de ce PDF.",
  proceed: "Continuer",
  password: {
    label: "Mot de passe",
    hint: "Il ne sert que sur cet appareil et n’est jamais enregistré.",
    show: "Afficher le mot de passe",
    hide: "Masquer le mot de passe",
    unlock: "Déverrouiller",
  },
  content: {
    title: "Contenu",
    types: {
      textVector: "Texte et vectoriel",
      scanned: "Numérisé ou riche en images",
      form: "Formulaire",
      annotated: "Annoté",
      mixed: "Mixte",
    },
    explanations: {
      textVector:
        "Surtout du vrai texte, déjà compact. Qualité maximale est le choix sûr\u00a0: en images, ces pages pèsent souvent plus lourd.",
      textWithHeavyImages:
        "Du vrai texte avec de lourdes images. Ajuster et Équilibré allègent les images et gardent tout le texte.",
      scanned:
        "Chaque page est une image du papier. Ce type de fichier se réduit bien, au seul prix d’un peu de netteté.",
      searchableScan:
        "Un scan dans lequel on peut rechercher du texte. Ajuster et Équilibré le réduisent en gardant la recherche. Les niveaux plus forts la perdent.",
      blackAndWhiteScan:
        "Un scan en noir et blanc, déjà très compact. Les niveaux plus forts le réduisent rarement.",
      phonePhotos:
        "Des photos bien plus détaillées qu’une page ne l’exige. Elles se réduisent beaucoup et restent lisibles.",
      form: "Il contient des champs ou des zones de signature. Aplatir fige leurs valeurs. Une forte compression les laisse visibles, mais plus modifiables.",
      annotated:
        "Il contient des surlignages, des notes ou des dessins. Ils restent visibles après compression, mais ne sont plus modifiables sur les pages devenues des images.",
      mixed:
        "Certaines pages sont du texte, d’autres des images. Équilibré allège les images et laisse le texte intact.",
    },
    parts: { pictures: "Images", fonts: "Polices", content: "Contenu des pages", other: "Autre" },
    shells: {
      dynamicXfa:
        "C’est un formulaire XFA dynamique\u00a0: ses vraies pages n’existent que dans Adobe Reader. Pour une copie lisible partout, imprimez-le en PDF depuis ce logiciel.",
      portfolio:
        "C’est un porte-documents PDF\u00a0: sa page n’est qu’une couverture et ses documents sont des pièces jointes. Pour les préparer, extrayez-les dans Adobe Reader.",
    },
  },
  facts: {
    title: "Détails",
    encryption: "Chiffrement",
    permissions: "Autorisations",
    signature: "Signature numérique",
    fields: "Champs",
    annotations: "Annotations",
    pages: "Pages",
    none: "Aucun",
    encrypted: "Chiffré",
    needsPassword: "Mot de passe requis",
    restricted: "Restreintes",
    unrestricted: "Sans restriction",
    signed: "Signé",
    unsigned: "Non signé",
  },
};

export const size: Messages["size"] = {
  title: "Taille",
  limits: {
    emailLimitMB: (limit) => `limite d’e-mail de ${limit}`,
    uploadLimitMB: (limit) => `limite de dépôt de ${limit}`,
  },
  fit: {
    fits: (limit) => `Respecte la ${limit}`,
    mayFit: (limit) => `Frôle la ${limit}`,
    over: (limit) => `Dépasse la ${limit}`,
  },
  heavyPages: (perPage) => `Pages lourdes\u00a0: environ ${perPage} chacune.`,
  mailEncoding:
    "L’e-mail alourdit une pièce jointe d’environ un tiers\u00a0: un serveur strict peut encore la refuser.",
  recommended: "Niveau recommandé",
  changeLimits: "Modifier les limites",
  hideLimits: "Masquer les limites",
};

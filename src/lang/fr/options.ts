import type { Messages } from "../en/messages";

export const options: Messages["options"] = {
  run: "Lancer",
  acceptFirst: "Acceptez l’avertissement sur la signature pour lancer.",
  targetFirst: "Saisissez une taille valide pour lancer.",
  refused: "Cette copie ne peut pas être créée",
  fromOutput: (workflow) => `Fait suite à votre tâche «\u00a0${workflow}\u00a0».`,
  fromSource: (workflow) =>
    `Fait suite à votre tâche «\u00a0${workflow}\u00a0», en repartant de son original pour ne pas perdre deux fois en qualité.`,
  signature: {
    title: "Ce PDF est signé",
    warning:
      "Le modifier, le reconstruire, l’aplatir, le déverrouiller ou le compresser peut invalider ses signatures numériques. Votre original les conserve.",
    accept: "Je comprends que la copie n’aura pas de signature valide",
  },
  rasterize: {
    title: "Des pages peuvent devenir des images",
    warning:
      "Elles perdent texte sélectionnable, liens, formulaires, annotations, accessibilité et signatures valides.",
    allPages: "Chaque page deviendra une image",
    somePages: (count, pageCount) =>
      `Pages qui deviendront des images\u00a0: ${count} sur ${pageCount}`,
    loses: (losses) => `Vous perdez\u00a0: ${losses.join(", ")}.`,
    losesSharpness: "Seul un peu de netteté est perdu.",
  },
  protection: {
    passwordKept:
      "La copie s’ouvrira avec le même mot de passe. «\u00a0Copie à corriger\u00a0» le retire.",
    restrictionsKept: "La copie gardera le chiffrement et les restrictions de l’original.",
    protectionRemoved: "La copie n’aura ni mot de passe, ni restriction, ni chiffrement.",
  },
  toggles: {
    flatten: {
      name: "Aplatir",
      effect: "Les champs et les annotations sont intégrés à la page.",
      effectWhenOff: "Les champs et les annotations restent modifiables.",
    },
    stripMetadata: {
      name: "Retirer les métadonnées",
      effect: "Efface les propriétés cachées, les scripts et les pièces jointes.",
    },
    removeRestrictions: {
      name: "Lever les restrictions",
      effect: "Retire le chiffrement d’un fichier qui s’ouvre sans mot de passe.",
    },
    includeAnnotations: {
      name: "Inclure les annotations",
      effect: "Les surlignages, dessins et tampons sont aussi intégrés à la page.",
      effectWhenOff: "Les surlignages, dessins et tampons restent modifiables.",
    },
    allowRasterize: {
      name: "Convertir en image si besoin",
      effect: "Une page impossible à copier telle quelle devient une image.",
    },
    keepSmallerPages: {
      name: "Garder les pages légères",
      effect: "Une page reste telle quelle si elle pèse moins que son image.",
    },
  },
  correction:
    "La copie n’a ni signature, ni zone de signature, ni restriction. Les autres champs restent modifiables, avec leurs valeurs.",
  flatten:
    "Les valeurs des champs sont intégrées à la page. Le texte reste sélectionnable et les liens fonctionnent.",
  fieldChanges: {
    title: "Champs à vérifier",
    checking: "Vérification des champs…",
    kinds: {
      staysLive: "Ceux-ci ne peuvent pas être dessinés en entier et restent des champs\u00a0:",
      corrected: "Ceux-ci affichent autre chose que leur valeur. La copie montre la valeur\u00a0:",
      unformatted: "La copie montre ceux-ci tels que saisis, sans le format du formulaire\u00a0:",
      shrunk: "La copie montre ceux-ci en plus petit, pour que rien ne soit coupé\u00a0:",
    },
    field: (page, name) => `Page ${page}\u00a0: ${name}`,
    unnamed: "un champ sans nom",
    showAll: (count) => `Afficher les ${count} champs`,
  },
  noFields: "Ce PDF n’a aucun champ\u00a0: la copie aura le même aspect.",
  nothingToFlatten: "Ce PDF n’a ni champ ni annotation\u00a0: la copie aura le même aspect.",
  emptyFields: (amount) =>
    amount > 1
      ? `${amount} champs vides ne pourront plus être remplis.`
      : `${amount} champ vide ne pourra plus être rempli.`,
  emptySignatures: (amount) =>
    amount > 1
      ? `${amount} zones de signature vides ne pourront plus être signées.`
      : `${amount} zone de signature vide ne pourra plus être signée.`,
};

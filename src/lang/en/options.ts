import { listOf } from "./compress";

export const options = {
  run: "Run",
  acceptFirst: "Accept the signature warning to run.",
  targetFirst: "Enter a valid size to run.",
  refused: "This copy cannot be made",
  fromOutput: (workflow: string) => `Continues from your ${workflow} job.`,
  fromSource: (workflow: string) =>
    `Continues from your ${workflow} job, starting again from its original so that no quality is lost twice.`,
  signature: {
    title: "This PDF is signed",
    warning:
      "Editing, rebuilding, flattening, unlocking or compressing it may invalidate its digital signatures. Your original keeps them.",
    accept: "I understand that the copy will not be validly signed",
  },
  rasterize: {
    title: "Pages may become pictures",
    warning:
      "They lose selectable text, links, forms, annotations, accessibility and valid signatures.",
    allPages: "Every page will become a picture",
    somePages: (count: string, pageCount: string) =>
      `Pages that will become pictures: ${count} of ${pageCount}`,
    loses: (losses: string[]) => `This gives up ${listOf(losses)}.`,
    losesSharpness: "Only some sharpness is lost.",
  },
  protection: {
    passwordKept: "The copy will open with the same password. Correction Copy removes it.",
    restrictionsKept: "The copy will keep the original’s encryption and restrictions.",
    protectionRemoved: "The copy will have no password, restrictions or encryption.",
  },
  toggles: {
    flatten: {
      name: "Flatten",
      effect: "Form values and markups become part of the page.",
      effectWhenOff: "Form fields and markups stay editable.",
    },
    stripMetadata: {
      name: "Strip metadata",
      effect: "Clears hidden properties, scripts and attached files.",
    },
    removeRestrictions: {
      name: "Remove restrictions",
      effect: "Lifts encryption from a file that opens without a password.",
    },
    includeAnnotations: {
      name: "Include annotations",
      effect: "Highlights, drawings and stamps become part of the page too.",
      effectWhenOff: "Highlights, drawings and stamps stay editable.",
    },
    allowRasterize: {
      name: "Rasterize if needed",
      effect: "A page that cannot be copied as it is becomes a picture.",
    },
    keepSmallerPages: {
      name: "Keep smaller pages",
      effect: "A page stays as it is when that is smaller than its picture.",
    },
  },
  correction:
    "The copy has no signatures, signature boxes or restrictions. Other fields stay fillable, with their values.",
  flatten: "Form values become part of the page. Text stays selectable, and links keep working.",
  fieldChanges: {
    title: "Fields to check",
    checking: "Checking the fields…",
    kinds: {
      staysLive: "These cannot be drawn in full, so they stay form fields:",
      corrected: "These show something other than their value. The copy shows the value:",
      unformatted: "The copy shows these as they were typed, without the form’s own formatting:",
      shrunk: "The copy shows these in smaller type, so that nothing is cut off:",
    },
    field: (page: string, name: string) => `Page ${page}: ${name}`,
    unnamed: "a field with no name",
    showAll: (count: string) => `Show all ${count} fields`,
  },
  noFields: "This PDF has no form fields, so the copy will look the same.",
  nothingToFlatten: "This PDF has no form fields or annotations, so the copy will look the same.",
  emptyFields: (amount: number) =>
    `${amount} empty ${amount === 1 ? "field" : "fields"} will no longer be fillable.`,
  emptySignatures: (amount: number) =>
    `${amount} empty signature ${amount === 1 ? "box" : "boxes"} will no longer take a signature.`,
};

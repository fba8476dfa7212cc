import type { ContentKind } from "@/rules/contentAdvisor";
import type { ContentType } from "@/types/vocabulary";

const contentTypes: Record<ContentType, string> = {
  textVector: "Text and vector",
  scanned: "Scanned or image-heavy",
  form: "Form-based",
  annotated: "Annotated",
  mixed: "Mixed",
};

const explanations: Record<ContentKind, string> = {
  textVector:
    "Mostly real text, which is already compact. Best Quality is the safe choice: pictures of these pages usually weigh more.",
  textWithHeavyImages:
    "Real text with heavy images in it. Fit and Balanced shrink the images and keep all of the text.",
  scanned:
    "Each page is an image of paper. Files like this shrink well, and the only cost is some sharpness.",
  searchableScan:
    "A scan with searchable text behind it. Fit and Balanced shrink it and keep the search. The stronger presets lose it.",
  blackAndWhiteScan:
    "A black-and-white scan, which is already very compact. Stronger presets seldom make it smaller.",
  phonePhotos:
    "Camera photos, with far more detail than a page needs. They shrink a great deal and stay readable.",
  form: "It has form fields or signature boxes. Flatten fixes their values in place. Strong compression keeps them visible, but no longer fillable.",
  annotated:
    "It has highlights, notes or drawings. They stay visible in a compressed copy, but cannot be edited on pages that become pictures.",
  mixed:
    "Some pages are text and some are images. Fit and Balanced shrink the images and keep all of the text.",
};

export const analysis = {
  title: "Document Analysis",
  goal: "Workflow",
  chooseGoal: "Choose what to do with this PDF.",
  proceed: "Continue",
  password: {
    label: "Password",
    hint: "It is used on this device only, and never saved.",
    show: "Show password",
    hide: "Hide password",
    unlock: "Unlock",
  },
  content: {
    title: "Content",
    types: contentTypes,
    explanations,
    parts: { pictures: "Images", fonts: "Fonts", content: "Page content", other: "Other" },
    shells: {
      dynamicXfa:
        "This is a dynamic XFA form: its real pages exist only in Adobe Reader. For a copy that opens anywhere, print it to PDF from there.",
      portfolio:
        "This is a PDF portfolio: its page is only a cover, and its documents are attachments. To prepare them, take them out in Adobe Reader.",
    },
  },
  facts: {
    title: "Details",
    encryption: "Encryption",
    permissions: "Permissions",
    signature: "Digital signature",
    fields: "Form fields",
    annotations: "Annotations",
    pages: "Pages",
    none: "None",
    encrypted: "Encrypted",
    needsPassword: "Needs a password",
    restricted: "Restricted",
    unrestricted: "No restrictions",
    signed: "Signed",
    unsigned: "Not signed",
  },
};

export const size = {
  title: "Size",
  limits: {
    emailLimitMB: (limit: string) => `${limit} e-mail limit`,
    uploadLimitMB: (limit: string) => `${limit} upload limit`,
  },
  fit: {
    fits: (limit: string) => `Fits ${limit}`,
    mayFit: (limit: string) => `May fit ${limit}`,
    over: (limit: string) => `Exceeds ${limit}`,
  },
  heavyPages: (perPage: string) => `Heavy pages: about ${perPage} each.`,
  mailEncoding:
    "E-mail adds about a third to an attachment, so a strict server may still refuse it.",
  recommended: "Recommended preset",
  changeLimits: "Change limits",
  hideLimits: "Hide limits",
};

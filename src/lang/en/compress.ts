import type { PictureLoss } from "@/types/vocabulary";

const losses: Record<PictureLoss, string> = {
  textLost: "selectable text",
  linksLost: "links",
  formsLost: "fillable fields",
  annotationsLost: "editable annotations",
  accessibilityLost: "accessibility data",
  signaturesLost: "signatures",
};

export const compress = {
  presets: "Presets",
  recommended: "Recommended",
  estimate: (size: string) => `${size} estimate`,
  measured: (estimate: string) => `Measured. Rough estimate: ${estimate}`,
  measuring: "Measuring on your pages…",
  notMeasured: "The sizes could not be measured, so only rough estimates are shown.",
  about: (size: string) => `about ${size}`,
  verdicts: {
    fits: () => "Fits",
    mayFit: () => "May fit",
    over: (limit: string) => `Over the ${limit} limit`,
    larger: () => "Larger than the original",
    noSmaller: () => "No smaller",
  },
  losses,
  givesUp: (list: string) => `Gives up ${list}.`,
  picturePagesGiveUp: (list: string) => `Picture pages give up ${list}.`,
  impossible: "Not possible for this file.",
  noPictures: "No page of this file becomes a picture.",
  bestIsSmaller: "Best Quality is smaller and loses nothing.",
  keepingPages: (preset: string) => `${preset}, keeping smaller pages`,
  fitTitle: "Will it fit?",
  staysAt: (size: string) => `Stays at ${size}`,
  opinions: {
    milderFits: (choice: string, size: string, limit: string) =>
      `${choice} (${size}) is gentler than the recommended preset, and already fits your ${limit}.`,
    otherFits: (choice: string, size: string, limit: string) =>
      `The mildest choice that should fit your ${limit} is ${choice} (${size}).`,
    noneFits: (choice: string, size: string, limit: string) =>
      `No preset fits your ${limit}. The closest is ${choice} (${size}). Beyond that, split the document.`,
  },
  choose: "Use this choice",
  chosen: "Selected",
};

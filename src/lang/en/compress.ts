import type { TargetProblem } from "@/rules/typedSize";
import type { PictureLoss } from "@/types/vocabulary";

/** "a, b and c" */
export function listOf(items: string[]): string {
  return [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");
}

const losses: Record<PictureLoss, string> = {
  textLost: "selectable text",
  linksLost: "links",
  formsLost: "forms",
  annotationsLost: "annotations",
  accessibilityLost: "accessibility",
  signaturesLost: "signatures",
};

const problems: Record<TargetProblem, string> = {
  sizeMissing: "Enter a size, such as 500 kB or 2 MB.",
  sizeUnreadable: "This is not a size. Try 500 kB or 2 MB.",
  sizeAmbiguous: "This could be read two ways. Write it as 1500 kB or 1.5 MB.",
  targetTooSmall: "Enter at least 20 kB.",
  targetTooLarge: "Enter at most 500 MB, or add kB.",
};

export const compress = {
  target: {
    question: "What size must it fit?",
    kinds: { emailLimit: "E-mail", uploadLimit: "Upload", custom: "Other" },
    anySize: "any size",
    field: "Largest size",
    hint: "A number alone is MB",
    example: "e.g. 500 kB",
    problems,
    named: (size: string) => `${size} target`,
  },
  choices: "How to compress",
  fit: {
    name: "Fit to a size",
    effect: "Loses only what it must. Keeps all text.",
    lossless: "Every page looks exactly as it does now.",
    images: (dpi: string) => `Images go down to ${dpi} dpi. Text is kept.`,
    layers: "Print stays sharp. Paper and photos soften.",
    to: (size: string) => `Fit to ${size}`,
  },
  recommended: "Recommended",
  estimate: (size: string) => `${size} estimate`,
  measuring: "Measuring…",
  notMeasured: "Not measured",
  noTarget: "Needs a size",
  unmeasured: (size: string) =>
    `Your pages are being measured. An estimate is only a fixed share of the original ${size}.`,
  measured: (size: string) =>
    `Sizes in bold are measured. An estimate is only a fixed share of the original ${size}.`,
  measuringFailed: "The sizes could not be measured, so only rough estimates are shown.",
  about: (size: string) => `about ${size}`,
  verdicts: {
    fits: () => "Fits",
    mayFit: () => "May fit",
    over: (size: string) => `Over ${size}`,
    noGain: () => "No smaller",
  },
  losses,
  cost: {
    unknown: "May give up text, links and forms.",
    sharpness: "Gives up only some sharpness.",
    noPictures: "No page of this file becomes a picture.",
    keepsSource: "You would get the original back.",
    givesUp: (named: string[]) => `Gives up ${listOf(named)}.`,
    givesUpMore: (first: string, count: string) => `Gives up ${first} and ${count} more.`,
  },
  impossible: "Not possible for this file.",
  keepingPages: (preset: string) => `${preset}, keeping smaller pages`,
  leastSize: (size: string) => `The least it can reach is ${size}.`,
  notes: {
    outOfReach: (size: string) => `As one file, it cannot fit ${size} and still be read.`,
    over: (size: string) => `This will be over ${size}.`,
    thenSplit: (size: string) => `This will be over ${size}. Run it, then split the copy.`,
    noGain: "This will not make it smaller.",
    needlessLosses: (choice: string) => `${choice} is smaller, and loses less.`,
    useFit: "Use Fit",
    use: (choice: string) => `Use ${choice}`,
    split: "Split it",
  },
};

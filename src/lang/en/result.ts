import type { UploadBlocker } from "@/rules/afterRun";

const blockers: Record<UploadBlocker, string> = {
  passwordKept: "It needs a password. Run Correction Copy on this output to remove it.",
  restrictionsKept: "It is still encrypted. Run Signing-Ready with “Remove restrictions” on.",
  fieldsKept: "It still has form fields. Run Flatten on this output.",
  activeContentKept: "It still has scripts or attached files. Run Remove Metadata on this output.",
  fieldsStayLive:
    "It still has form fields, and some cannot be flattened here. If the portal refuses it, open it in a PDF viewer and print it to PDF.",
  portfolioKept:
    "It is a portfolio of attached files. Save each one from a PDF viewer, and send those instead.",
  overUploadLimit: "It is over your upload limit. Run Compress on this output.",
};

export const result = {
  title: "Result",
  leave: "Close",
  send: "Share",
  fitsBoth: "Fits both limits",
  originalSize: "Original size",
  outputSize: "Output size",
  output: "Output",
  outputName: "Name",
  madeWith: "Made with",
  limitations: "Limitations",
  noLimitations: "Nothing was lost.",
  picturePages: (count: string, pageCount: string) =>
    `Pages that became pictures: ${count} of ${pageCount}`,
  earlierPictures: "Pages became pictures in an earlier job.",
  onThosePages: "On those pages:",
  alsoOnPictures: "These seem not to affect this file:",
  blockersTitle: "A portal may still refuse it",
  blockers,
  stillOver: "It is still too large, but another choice should fit.",
  missing: "This copy is no longer on the device",
  failed: "No copy was made",
  tryAgain: "Try again",
  noGain: {
    title: "No size reduction achieved",
    unchanged: "The copy is identical to your original, with nothing lost.",
    measuring: "Measuring what would help…",
    notMeasured: "What would help could not be measured. Try another preset to compare them.",
    stronger: {
      helps: "A stronger preset will help.",
      wouldNotHelp: "The stronger presets would not help.",
      none: "There is no stronger preset.",
    },
    suggestion: (choice: string, size: string) => `Try ${choice} (${size}).`,
    nothingHelps: "To go smaller, split the document, or scan it again at a lower resolution.",
    runChoice: (choice: string) => `Run ${choice}`,
  },
  next: {
    title: "Next steps",
    shareOrSave: "Share/Save",
    preview: "Open preview",
    compress: "Compress this output",
    otherPreset: "Try another preset",
    another: "Run another workflow on this output",
    done: "Done",
  },
};

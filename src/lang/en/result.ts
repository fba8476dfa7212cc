import type { UploadBlocker } from "@/rules/afterRun";
import { listOf } from "./compress";

const blockers: Record<UploadBlocker, string> = {
  passwordKept: "It needs a password. Run Correction Copy on this output to remove it.",
  restrictionsKept: "It is still encrypted. Run Signing-Ready with “Remove restrictions” on.",
  fieldsKept: "It still has form fields. Run Flatten on this output.",
  activeContentKept: "It still has scripts or attached files. Run Remove Metadata on this output.",
  fieldsStayLive:
    "It still has form fields, and some cannot be flattened here. If the portal refuses it, open it in a PDF viewer and print it to PDF.",
  portfolioKept:
    "It is a portfolio of attached files. Save each one from a PDF viewer, and send those instead.",
};

export const result = {
  title: "Result",
  leave: "Close",
  send: "Share",
  stillTooLarge: "Smaller, but still too large",
  slightGain: "Less than 1% smaller",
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
  nothingToLose: (losses: string[]) =>
    `Pictures also give up ${listOf(losses)}, but this file had none there.`,
  blockersTitle: "A portal may still refuse it",
  blockers,
  getUnder: (size: string) => `Get it under ${size}`,
  needlessPictures: "Pictures made this copy larger than it need be.",
  missing: "This copy is no longer on the device",
  failed: "No copy was made",
  tryAgain: "Try again",
  changeSize: "Change the size",
  noGain: {
    title: "No size reduction achieved",
    unchanged: "The copy is identical to your original, with nothing lost.",
    measuring: "Measuring what would help…",
    notMeasured: "What would help could not be measured. Try another choice to compare them.",
    stronger: {
      helps: "A stronger preset will help.",
      wouldNotHelp: "The stronger presets would not help.",
      none: "There is no stronger preset.",
    },
    suggestion: (choice: string, size: string) => `Try ${choice} (${size}).`,
    runChoice: (choice: string) => `Run ${choice}`,
  },
  next: {
    title: "Next steps",
    shareOrSave: "Share/Save",
    preview: "Open preview",
    compress: "Compress this output",
    otherChoice: "Try another size or preset",
    another: "Run another workflow on this output",
    done: "Done",
  },
};

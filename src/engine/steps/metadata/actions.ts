/** Actions that run code, run unasked, or lead into a file that is attached (ISO 32000-2, 12.6). */
import { type PDFDict, type PDFObject, PDFRef } from "@cantoo/pdf-lib";
import { isEmbeddedFile } from "@/engine/pdf/attachments";
import { asDict, dictAt, dictsAt, key, nameAt, textAt } from "@/engine/pdf/objects";

/** An annotation's triggers for when its page opens, closes, or comes into or out of view. */
export const PAGE_TRIGGERS = ["PO", "PC", "PV", "PI"];

const STANDARD_ACTIONS = new Set<string | undefined>([
  ...["GoTo", "GoToR", "GoToE", "GoToDp", "Launch", "Thread", "URI", "Sound", "Movie", "Hide"],
  ...["Named", "SubmitForm", "ResetForm", "ImportData", "SetOCGState", "Rendition", "Trans"],
  ...["GoTo3DView", "JavaScript", "RichMediaExecute"],
]);

export function actionType(action: PDFObject | undefined): string | undefined {
  const dict = asDict(action);
  const type = nameAt(dict, "S");
  // A tag has an S too, which is the name of a style. Its P is its parent, loaded only when in doubt.
  const isPlainlyTag = !STANDARD_ACTIONS.has(type) && dict?.get(key("P")) instanceof PDFRef;
  return !type || isPlainlyTag || dictAt(dict, "P") ? undefined : type;
}

export function isScript(action: PDFObject | undefined): boolean {
  const dict = asDict(action);
  switch (actionType(action)) {
    case "JavaScript":
    case "Launch":
    case "RichMediaExecute":
      return true;
    case "URI":
      return /^\s*javascript:/i.test(textAt(dict, "URI") ?? "");
    case "Rendition":
      return !!dict?.has(key("JS"));
    default:
      return false;
  }
}

/** Choosing the page and zoom to open at is all that a document may do unasked. */
export function onlyTurnsPage(action: PDFDict): boolean {
  const type = actionType(action);
  const isMove = /^(First|Last|Next|Prev)Page$|^Fit|^ActualSize$/.test(nameAt(action, "N") ?? "");
  return type === undefined || type === "GoTo" || (type === "Named" && isMove);
}

/** It names the attachment, and is dead without it. */
export function opensAttachment(action: PDFDict): boolean {
  const type = actionType(action);
  if (type === "Rendition") {
    const rendition = dictsAt(action, "R");
    return [...rendition, ...dictsAt(rendition[0], "R")].some((choice) =>
      isEmbeddedFile(dictAt(dictAt(choice, "C"), "D")),
    );
  }
  return type === "GoToE" || (type === "GoToR" && isEmbeddedFile(dictAt(action, "F")));
}

/** Actions that run code, run unasked, or lead into a file that is attached (ISO 32000-2, 12.6). */
import { PDFDict, type PDFObject, PDFRef } from "@cantoo/pdf-lib";
import { isEmbeddedFile } from "@/engine/pdf/attachments";
import { dictAt, dictsAt, key, nameAt, textAt } from "@/engine/pdf/objects";

/** An annotation's triggers for when its page opens, closes, or comes into or out of view. */
export const PAGE_TRIGGERS = ["PO", "PC", "PV", "PI"];

export function actionType(action: PDFObject | undefined): string | undefined {
  // A tag has an S too, which is the name of a style. Its P names its parent, which need not be loaded.
  const isAction = action instanceof PDFDict && !(action.get(key("P")) instanceof PDFRef);
  return isAction ? nameAt(action, "S") : undefined;
}

export function isScript(action: PDFObject | undefined): boolean {
  const dict = action instanceof PDFDict ? action : undefined;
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

import type { Limitation } from "@/types/vocabulary";

export const limitations: Record<Limitation, string> = {
  textLost: "Text is no longer selectable or searchable",
  linksLost: "Links no longer work",
  formsLost: "Form fields can no longer be filled in",
  annotationsLost: "Annotations can no longer be edited or opened",
  accessibilityLost: "Accessibility data for screen readers is lost",
  signaturesLost: "Digital signatures are no longer valid",
  imagesShrunk: "Photos and scans have less detail",
  signaturesRemoved: "Digital signatures were removed, since no copy can keep them valid",
  signatureBoxesRemoved: "Empty signature boxes were removed",
  usageRightsRemoved: "Adobe Reader’s extended usage rights were removed",
  protectionRemoved: "The copy has no password, restrictions or encryption",
  fieldsFlattened: "Form fields are now part of the page and cannot be filled in",
  markupsFlattened: "Markups are now part of the page and cannot be edited",
  commentsLost: "Comments inside notes and markups are lost",
  layersLost: "Layers can no longer be switched, and what was switched off is gone",
  xfaRemoved: "The form’s hidden XFA copy was removed",
  attachmentsRemoved: "Attached files were removed",
  invoiceRemoved: "The copy is no longer an e-invoice: its invoice data was removed",
  scriptsRemoved: "Scripts, and actions that run by themselves, were removed",
  localLinksCut: "Links to files on the author’s computer may no longer work",
  claimWithdrawn: "The copy no longer claims the original’s level of PDF/A or PDF/UA",
  notRedaction: "This is not redaction: whatever is on the pages is still there",
  damagedPagesPictured:
    "Damaged pages became pictures of what could still be seen, which may be nothing: check them",
  passwordKept: "The copy opens with the same password",
  restrictionsKept: "The copy keeps the original’s encryption and restrictions",
  fieldsKept: "The copy still has form fields",
  activeContentKept: "The copy still has scripts or attached files",
  invoiceKept: "The copy is still an e-invoice, with its invoice data attached",
  someStayLive:
    "Some fields or annotations could not become part of the page, and stay as they were",
  pagesKeptForFonts:
    "Pages whose font is not in the file stay as text: a picture could show the wrong letters",
};

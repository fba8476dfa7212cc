import type { ErrorName } from "@/types/errors";

/** What went wrong and what to do. An error's detail, when it has one, is shown after this. */
export const errors: Record<ErrorName, string> = {
  NotAPdf: "This file could not be read as a PDF",
  EmptyFile:
    "This file could not be read as a PDF: it is empty. Download it again, or ask for a new copy.",
  Incomplete:
    "This file could not be read as a PDF: its end is missing. Download it again, or ask for a new copy.",
  NoPages: "This file could not be read as a PDF: it has no pages.",
  PageMissing:
    "This file could not be read as a PDF: a page is missing from it. Ask for a new copy.",
  PageDamaged:
    "This file could not be read as a PDF: a page is damaged. Ask for a new copy, or see what Correction Copy can save of it.",
  PasswordRequired: "This PDF needs its password to open.",
  PasswordIncorrect: "Password incorrect",
  CertificateProtected:
    "This PDF is encrypted with a certificate, not a password. Open it in the program that holds the certificate and save an unprotected copy.",
  UnknownProtection:
    "This PDF is protected by a rights-management system that PDF Prep cannot open. Ask its sender for a copy without it.",
  FileTooLarge: "This file is over the 300 MB limit. Split it into smaller files first.",
  TooManyPages: "This PDF is over the limit of 10,000 pages. Split it into smaller files first.",
  TooManyObjects:
    "This PDF is over the limit of 1,500,000 internal objects. In the program that made it, export it again in parts, or with accessibility tags turned off.",
  NestedTooDeep: "This PDF is over the limit of 256 nested levels. Print it to a new PDF first.",
  StreamTooLarge:
    "A part of this PDF unpacks to more than the 256 MB limit. Print it to a new PDF first.",
  DynamicXfa:
    "This is a dynamic XFA form: its real pages exist only in Adobe Reader, and this copy would lose them. Print it to PDF from Adobe Reader, then choose that file.",
  Portfolio:
    "This is a PDF portfolio: its documents are attachments, and this copy would lose them. Take the files out in Adobe Reader, then choose each one.",
  RasterizeNotAllowed:
    "A page is damaged and cannot be copied as it is. Turn on “Rasterize if needed” to keep what can be seen of it as a picture.",
  SignatureWarningRequired:
    "This PDF is signed, and the signatures will not be valid in a copy. Accept the signature warning to go on.",
  CannotFit: "This PDF cannot be made that small and still be read.",
  PageTooLarge:
    "One page is over the target by itself, so splitting cannot help. Fit the file to a size instead.",
  SourceChanged:
    "The file was changed while it was being read, so no copy was made. Try again once it is saved.",
  NotEnoughStorage: "Not enough storage",
  FileMissing: "The file is no longer there. Choose it again.",
  FileAccessFailed: "The file could not be read or written.",
  OpenInAnotherTab: "PDF Prep is open in another tab. Close that tab, then try again.",
  RasterizerFailed: "A page could not be turned into a picture. Best Quality needs no pictures.",
  OutputInvalid: "The copy failed its final check and was deleted. Your original is unchanged.",
  Interrupted: "The app was closed before this job finished. Your original is unchanged.",
  Cancelled: "Cancelled. No file was made.",
  Unexpected: "Something went wrong. Your original is unchanged.",
};

/** What to do, for the errors whose own sentence does not say. It takes the detail's place. */
export const remedies: Partial<Record<ErrorName, string>> = {
  NotAPdf: "Choose another, or ask for a new copy.",
  NotEnoughStorage:
    "A job needs room for three times the file’s size. Delete old jobs from History, or free some space.",
};

import type { HiddenKind } from "@/types/metadataReport";

const propertyNames: Record<string, string> = {
  Title: "Title",
  Author: "Author",
  Subject: "Subject",
  Keywords: "Keywords",
  Creator: "Creator",
  Producer: "Producer",
  CreationDate: "Created",
  ModDate: "Modified",
};

const hiddenKinds: Record<HiddenKind, string> = {
  xmp: "XMP metadata",
  scripts: "JavaScript, and actions that run by themselves",
  localLinks: "Folders in links to local files",
  thumbnails: "Page thumbnails",
  editorData: "Private data of editing programs",
  photoData: "Camera and location data in photos",
  xfa: "The form’s hidden XFA copy",
  revisions: "Earlier revisions",
};

export const metadata = {
  title: "What will be cleared",
  searching: "Looking through the file…",
  nothingFound: "No hidden properties were found in this file.",
  always:
    "Always cleared: title, author, subject, keywords, creator, producer, dates, XMP metadata, JavaScript, attached files and page thumbnails.",
  attachments: "Attached files",
  invoiceLost:
    "This file is an e-invoice. The copy loses the attached data that makes it one, and accounting systems will refuse it. Signing-Ready clears the rest and keeps the invoice.",
  markupAuthors: "Authors of markups",
  propertyNames,
  hiddenKinds,
};

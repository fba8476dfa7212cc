/** What Remove Metadata will clear. It can be private, so it is shown and never stored. */
export interface MetadataReport {
  /** The document properties that have a value, by their PDF key: Title, Author, ModDate… */
  properties: { key: string; value: string }[];
  attachments: string[];
  markupAuthors: string[];
  /** One of the attachments is the XML that makes the file an e-invoice. */
  isInvoice?: boolean;
  found: Partial<Record<HiddenKind, boolean>>;
}
export type HiddenKind =
  | "xmp"
  | "scripts"
  | "localLinks"
  | "thumbnails"
  | "editorData"
  | "photoData"
  | "xfa"
  | "revisions";

/** What baking does to a field beyond fixing it on the page as it shows now. */
export type FieldChangeKind =
  /** It cannot be drawn whole and true, so it stays a field. */
  | "staysLive"
  /** Its stored appearance shows something other than its value. */
  | "corrected"
  /** Its value shows without the format that the form's script would give it. */
  | "unformatted"
  /** Its value is set smaller, so that all of it shows. */
  | "shrunk";

/** A field's name can be private, so this is shown and never stored. */
export interface FieldChange {
  kind: FieldChangeKind;
  /** The label that the form gives it, or else its name. Empty when it has neither. */
  name: string;
  /** From 1. */
  page: number;
}

/** What fields are baked into. A picture cannot hold a field that only prints. */
export type BakeTarget = "pageContent" | "picture";

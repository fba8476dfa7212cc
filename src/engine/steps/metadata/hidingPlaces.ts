/** Every place where a PDF keeps what is not on its pages. Options lists these; the step clears them. */
import { PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { dictOf, walk } from "@/engine/pdf/graph";
import {
  asName,
  dictAt,
  dictsAt,
  key,
  nameAt,
  streamAt,
  textAt,
  valueAt,
  valuesOf,
} from "@/engine/pdf/objects";
import type { HiddenKind } from "@/types/metadataReport";
import type { FoundStream } from "./cleanStream";

/** An entry of a dictionary, or, with no `entry`, the dictionary itself. */
export interface Finding {
  kind: HiddenKind | "attachments" | "markupAuthors" | "traces";
  dict: PDFDict;
  entry?: string;
}

export interface HidingPlaces {
  findings: Finding[];
  /** Every stream, to be searched for photo data. */
  streams: FoundStream[];
}

/** Illustrator's copy of the artwork, print job tickets, source paths, Preview's copy of a markup. */
const EDITOR_KEYS = /^(PieceInfo|SpiderInfo|CreatorInfo|JT|OPI|PTEX\..+|AAPL:.+)$/;
const MAKER_KEYS = ["Author", "Creator", "Producer"];
const OTHER_PROPERTY_KEYS = ["Title", "Subject", "Keywords", "CreationDate", "ModDate"];
/** The keys of these are names that a writer chose, and may be anything. */
const NAME_LISTS = ["Font", "XObject", "ExtGState", "ColorSpace", "CharProcs", "Dests"];
/** Office programs describe a picture by the path that it was inserted from. */
const FILE_PATH = /\b[a-z]:\\|^\\\\|\bfile:\/|(^|[\s:])\/?(Users|home)[/:]\S/i;

export async function findHidingPlaces(pdf: PdfDocument): Promise<HidingPlaces> {
  const findings: Finding[] = [];
  const streams: FoundStream[] = [];
  function note(kind: Finding["kind"], dict: PDFDict | undefined, ...entries: string[]): void {
    for (const entry of entries)
      if (dict && valueAt(dict, entry)) findings.push({ kind, dict, entry });
  }

  await walk(pdf, [pdf.catalog], {
    enter({ object, via }) {
      if (object instanceof PDFStream) {
        streams.push({
          stream: object,
          isContent: via === "Contents" || object.dict.has(key("BBox")),
        });
      }
      const dict = dictOf(object);
      if (!dict) return true;
      if (isScript(dict)) findings.push({ kind: "scripts", dict });
      for (const name of dict.keys()) {
        const entry = asName(name) ?? "";
        const kind = kindOfEntry(dict, entry, via);
        if (kind) note(kind, dict, entry);
      }
      // Merged documents, placed artwork, articles and layers each bring properties of their own.
      if (MAKER_KEYS.some((name) => textAt(dict, name) !== undefined))
        note("editorData", dict, ...MAKER_KEYS, ...OTHER_PROPERTY_KEYS);
      // Annotations are found by their shape: one that is on no page may still be named by a reply.
      if (via !== "Annots" && !(dict.has(key("Rect")) && nameAt(dict, "Subtype"))) return true;
      if (nameAt(dict, "Subtype") === "FileAttachment")
        findings.push({ kind: "attachments", dict });
      // In a widget, T is the field's name.
      if (kindOf(dict) !== "widget") note("markupAuthors", dict, "T");
      note("traces", dict, "M", "ModDate", "CreationDate");
      // A review state reads "Accepted set by" and a name.
      if (dict.has(key("StateModel"))) note("traces", dict, "Contents", "RC");
      return true;
    },
  });

  const names = dictAt(pdf.catalog, "Names");
  note("traces", names, "JavaScript", "EmbeddedFiles", "Templates", "URLS", "IDS");
  note("traces", pdf.catalog, "Metadata");
  if (nameAt(pdf.catalog, "PageMode") === "UseAttachments") note("traces", pdf.catalog, "PageMode");
  for (const thread of dictsAt(pdf.catalog, "Threads")) note("editorData", thread, "I");
  for (const { dict } of pdf.pages) note("thumbnails", dict, "Thumb");
  return { findings, streams };
}

/** A font, a glyph or a radio button's state may bear any name, so the value is checked too. */
function kindOfEntry(dict: PDFDict, entry: string, via: string): Finding["kind"] | undefined {
  switch (entry) {
    case "Metadata": {
      const xmp = streamAt(dict, entry)?.dict;
      return xmp && !xmp.has(key("BBox")) && !xmp.has(key("Width")) ? "xmp" : undefined;
    }
    case "EF":
    case "RF":
      return isEmbeddedFile(dict) ? "attachments" : undefined;
    case "AF":
      return dictsAt(dict, entry).some(isEmbeddedFile) ? "traces" : undefined;
    case "AA": {
      const actions = valuesOf(dictAt(dict, entry));
      return actions.length > 0 && actions.every(isScript) ? "scripts" : undefined;
    }
    case "Info":
      return dictAt(dict, entry) && !NAME_LISTS.includes(via) ? "editorData" : undefined;
    case "Alt":
      return FILE_PATH.test(textAt(dict, entry) ?? "") ? "editorData" : undefined;
    case "User":
      return via === "Usage" ? "editorData" : undefined;
    case "LastModified":
      return "traces";
    default:
      return EDITOR_KEYS.test(entry) && !NAME_LISTS.includes(via) ? "editorData" : undefined;
  }
}

function isEmbeddedFile(dict: PDFDict): boolean {
  const files = dictAt(dict, "EF");
  return ["F", "UF", "DOS", "Mac", "Unix"].some((name) => streamAt(files, name));
}

function isScript(action: PDFObject | undefined): boolean {
  // A tag has an S too, which is the name of a style. Its P is its parent.
  if (!(action instanceof PDFDict) || dictAt(action, "P")) return false;
  const type = nameAt(action, "S");
  if (type === "URI") return /^\s*javascript:/i.test(textAt(action, "URI") ?? "");
  return (
    type === "JavaScript" || type === "Launch" || (type === "Rendition" && action.has(key("JS")))
  );
}

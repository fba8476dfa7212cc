/** Every place where a PDF keeps what is not on its pages. Options lists these; the step clears them. */
import { PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { allAnnotations, kindOf } from "@/engine/pdf/annotations";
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
import type { HiddenKind } from "@/types/engine";
import type { FoundStream } from "./cleanStream";

/** An entry of a dictionary, or, with no `entry`, the dictionary itself. */
interface Finding {
  kind: HiddenKind | "attachments" | "markupAuthors" | "traces";
  dict: PDFDict;
  entry?: string;
}

export interface HidingPlaces {
  findings: Finding[];
  /** Every stream, to be searched for photo data. */
  streams: FoundStream[];
}

/** Illustrator's copy of the artwork, pdfTeX's source paths, Preview's copy of each markup. */
const EDITOR_KEYS = /^(PieceInfo|SpiderInfo|CreatorInfo|PTEX\..+|AAPL:.+)$/;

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
      if (dict && isScript(dict)) findings.push({ kind: "scripts", dict });
      for (const name of dict?.keys() ?? []) {
        const entry = asName(name) ?? "";
        const kind = dict && kindOfEntry(dict, entry);
        if (kind) note(kind, dict, entry);
      }
      return true;
    },
  });

  const names = dictAt(pdf.catalog, "Names");
  note("traces", names, "JavaScript", "EmbeddedFiles");
  note("traces", pdf.catalog, "Metadata", "Info");
  if (nameAt(pdf.catalog, "PageMode") === "UseAttachments") note("traces", pdf.catalog, "PageMode");
  for (const thread of dictsAt(pdf.catalog, "Threads")) note("editorData", thread, "I");
  note("traces", dictAt(dictAt(pdf.catalog, "OCProperties"), "D"), "Creator");
  for (const { dict } of pdf.pages) note("thumbnails", dict, "Thumb");
  for (const annotation of await allAnnotations(pdf)) {
    if (nameAt(annotation, "Subtype") === "FileAttachment")
      findings.push({ kind: "attachments", dict: annotation });
    // In a widget, T is the field's name.
    if (kindOf(annotation) !== "widget") note("markupAuthors", annotation, "T");
    note("traces", annotation, "M", "CreationDate");
    if (pdf.pacer.isDue) await pdf.pacer.rest();
  }
  return { findings, streams };
}

/** A font, a glyph or a radio button's state may bear any name, so the value is checked too. */
function kindOfEntry(dict: PDFDict, entry: string): Finding["kind"] | undefined {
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
    case "LastModified":
      return "traces";
    default:
      return EDITOR_KEYS.test(entry) ? "editorData" : undefined;
  }
}

function isEmbeddedFile(dict: PDFDict): boolean {
  const files = dictAt(dict, "EF");
  return ["F", "UF", "DOS", "Mac", "Unix"].some((name) => streamAt(files, name));
}

function isScript(action: PDFObject | undefined): boolean {
  if (!(action instanceof PDFDict)) return false;
  const type = nameAt(action, "S");
  if (type === "URI") return /^\s*javascript:/i.test(textAt(action, "URI") ?? "");
  return (
    type === "JavaScript" || type === "Launch" || (type === "Rendition" && action.has(key("JS")))
  );
}

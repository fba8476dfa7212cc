/** Every place where a PDF keeps what is not on its pages. Options lists these; the step clears them. */
import { type PDFDict, type PDFName, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { FILE_NAME_KEYS, isEmbeddedFile } from "@/engine/pdf/attachments";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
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
import { isPageOrResource } from "@/engine/pdf/pageTree";
import { paced, type Task } from "@/engine/pdf/task";
import type { HiddenKind } from "@/types/metadataReport";
import { actionType, isScript, onlyTurnsPage, opensAttachment, PAGE_TRIGGERS } from "./actions";
import type { FoundStream } from "./cleanStream";
import { isLocalAddress, isLocalPath, mentionsPath, withoutFolders } from "./localPaths";
import { photoCodecOf } from "./photoData";
import { privateEntries, type DictionaryRole, roleOf, roleOfStream } from "./privateEntries";

/** An entry of a dictionary, or, with no `entry`, the dictionary itself. */
export interface Finding {
  kind: HiddenKind | "attachments" | "attachmentIcons" | "markupAuthors" | "traces";
  dict: PDFDict;
  entry?: string;
  /** The part of the entry's text that may stay. */
  rest?: string;
}

export interface HidingPlaces {
  findings: Finding[];
  /** The streams that may have photo data. */
  streams: FoundStream[];
}

/** Illustrator's copy of the artwork, print job tickets, source paths, Preview's copy of a markup. */
const EDITOR_KEYS = /^(PieceInfo|SpiderInfo|CreatorInfo|JT|OPI|PTEX\..+|AAPL:.+)$/;
const MAKER_KEYS = ["Author", "Creator", "Producer"];
const OTHER_PROPERTY_KEYS = ["Title", "Subject", "Keywords", "CreationDate", "ModDate"];
/** The keys of these are names that a writer chose, and may be anything. */
const NAME_LISTS = ["Font", "XObject", "ExtGState", "ColorSpace", "CharProcs", "Dests"];
const ENTRIES_AT_A_TIME = 1000;

export async function findHidingPlaces(pdf: PdfDocument): Promise<HidingPlaces> {
  const search = new Search();
  const streams: FoundStream[] = [];
  search.inCatalog(pdf);
  for (const { dict } of pdf.pages) {
    search.inPage(dict);
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  await walk(pdf, [pdf.catalog], {
    mayMatter: (dict, via) => new Search().findsIn(dict, via),
    enter({ object, ref, via }) {
      if (object instanceof PDFStream && ref) {
        const isContent = via === "Contents" || object.dict.has(key("BBox"));
        if (isContent || photoCodecOf(object)) {
          streams.push({ ref, isContent });
        }
      }
      search.inObject(object, via);
      return true;
    },
  });
  await paced(search.inLongDicts(), pdf.pacer);
  return { findings: search.findings, streams };
}

class Search {
  readonly findings: Finding[] = [];
  private readonly longDicts: { dict: PDFDict; names: PDFName[]; via: string }[] = [];

  inCatalog(pdf: PdfDocument): void {
    const { catalog } = pdf;
    const names = dictAt(catalog, "Names");
    this.notePrivate(catalog, "catalog");
    this.notePrivate(names, "names");
    this.notePrivate(acroFormOf(pdf), "form");
    this.notePrivate(dictAt(catalog, "ViewerPreferences"), "preferences");
    this.notePrivate(dictAt(catalog, "MarkInfo"), "markInfo");
    this.note("traces", names, "JavaScript", "EmbeddedFiles", "Templates", "URLS", "IDS");
    this.note("traces", catalog, "Metadata");
    this.noteTriggers(catalog);
    if (nameAt(catalog, "PageMode") === "UseAttachments") {
      this.note("traces", catalog, "PageMode");
    }
    const opening = dictAt(catalog, "OpenAction");
    if (opening && !onlyTurnsPage(opening)) {
      this.note("scripts", catalog, "OpenAction");
    }
    this.note("scripts", opening, "Next");
    if (isLocalPath(textAt(dictAt(catalog, "URI"), "Base"))) {
      this.note("localLinks", catalog, "URI");
    }
    for (const thread of dictsAt(catalog, "Threads")) {
      this.note("editorData", thread, "I");
    }
  }

  inPage(page: PDFDict): void {
    this.notePrivate(page, "page");
    this.note("thumbnails", page, "Thumb");
    this.noteTriggers(page);
  }

  inObject(object: PDFObject, via: string): void {
    const dict = dictOf(object);
    if (!dict) {
      return;
    }
    const names = dict.keys();
    if (names.length > ENTRIES_AT_A_TIME) {
      this.longDicts.push({ dict, names, via });
    } else {
      names.forEach((name) => this.inEntry(dict, name, via));
    }
    if (isEmbeddedFile(dict)) {
      this.findings.push({ kind: "attachments", dict });
    }
    // Merged documents, placed artwork, articles and layers each bring properties of their own.
    if (MAKER_KEYS.some((name) => textAt(dict, name) !== undefined)) {
      this.note("editorData", dict, ...MAKER_KEYS, ...OTHER_PROPERTY_KEYS);
    }

    if (object instanceof PDFStream) {
      this.notePrivate(dict, roleOfStream(dict, via));
    } else if (isAnnotation(dict, via)) {
      this.inAnnotation(dict);
    } else {
      this.notePrivate(dict, roleOf(dict, via));
      this.inAction(dict);
    }
  }

  findsIn(dict: PDFDict, via: string): boolean {
    this.inObject(dict, via);
    return this.findings.length + this.longDicts.length > 0;
  }

  /** The entries that `inObject` left, as it cannot rest. */
  *inLongDicts(): Task {
    for (const { dict, names, via } of this.longDicts) {
      for (const name of names) {
        this.inEntry(dict, name, via);
        yield;
      }
    }
  }

  private inEntry(dict: PDFDict, name: PDFName, via: string): void {
    const entry = asName(name) ?? "";
    const kind = kindOfEntry(dict, entry, via);
    if (kind) {
      this.note(kind, dict, entry);
    } else if (FILE_NAME_KEYS.includes(entry)) {
      this.inFileName(dict, entry);
    }
  }

  private inFileName(dict: PDFDict, entry: string): void {
    const path = textAt(dict, entry);
    if (path && isLocalPath(path) && nameAt(dict, "FS") !== "URL") {
      const kind = isEmbeddedFile(dict) ? "traces" : "localLinks";
      this.findings.push({ kind, dict, entry, rest: withoutFolders(path) });
    } else if (path && isLocalAddress(path)) {
      this.note("localLinks", dict, entry);
    }
  }

  private inAction(action: PDFDict): void {
    if (!actionType(action)) {
      return;
    }
    if (isScript(action)) {
      this.findings.push({ kind: "scripts", dict: action });
    } else if (opensAttachment(action)) {
      this.findings.push({ kind: "traces", dict: action });
    } else if (isLocalAddress(textAt(action, "URI"))) {
      this.findings.push({ kind: "localLinks", dict: action });
    }
  }

  private inAnnotation(annotation: PDFDict): void {
    const kind = kindOf(annotation);
    if (nameAt(annotation, "Subtype") === "FileAttachment") {
      this.findings.push({ kind: "attachmentIcons", dict: annotation });
      if (!isEmbeddedFile(dictAt(annotation, "FS"))) {
        this.note("localLinks", annotation, "FS");
      }
    }
    // In a widget, T is the field's name.
    if (kind !== "widget") {
      this.note("markupAuthors", annotation, "T");
    }
    this.notePrivate(annotation, "annotation");
    this.note("traces", annotation, "M", "ModDate", "CreationDate", "NM");
    this.note("scripts", dictAt(annotation, "AA"), ...PAGE_TRIGGERS);
    // A review state reads "Accepted set by" and a name.
    if (annotation.has(key("StateModel"))) {
      this.note("traces", annotation, "Contents", "RC");
    }
    // A link is described to screen readers by where it leads.
    const description = textAt(annotation, "Contents");
    const leadsToAttachment = dictsAt(annotation, "A").some(opensAttachment);
    if (
      kind === "link" &&
      (leadsToAttachment || isLocalAddress(description) || mentionsPath(description))
    ) {
      this.note("traces", annotation, "Contents");
    }
  }

  /** Those of the document and of a page fire on opening, closing, saving and printing. */
  private noteTriggers(holder: PDFDict): void {
    if (dictAt(holder, "AA")?.keys().length) {
      this.note("scripts", holder, "AA");
    }
  }

  private notePrivate(dict: PDFDict | undefined, role: DictionaryRole | undefined): void {
    this.note("editorData", dict, ...(dict && role ? privateEntries(dict, role) : []));
  }

  private note(kind: Finding["kind"], dict: PDFDict | undefined, ...entries: string[]): void {
    for (const entry of entries) {
      if (dict && valueAt(dict, entry)) {
        this.findings.push({ kind, dict, entry });
      }
    }
  }
}

/** Found by its shape too: one that is on no page may still be named by a reply. */
function isAnnotation(dict: PDFDict, via: string): boolean {
  const hasShape = dict.has(key("Rect")) && nameAt(dict, "Subtype") !== undefined;
  return !isPageOrResource(dict) && (via === "Annots" || hasShape);
}

/** A font, a glyph or a radio button's state may bear any name, so the value is checked too. */
function kindOfEntry(dict: PDFDict, entry: string, via: string): Finding["kind"] | undefined {
  switch (entry) {
    case "Metadata": {
      const xmp = streamAt(dict, entry)?.dict;
      return xmp && !xmp.has(key("BBox")) && !xmp.has(key("Width")) ? "xmp" : undefined;
    }
    case "AF":
      return dictsAt(dict, entry).some(isEmbeddedFile) ? "traces" : undefined;
    case "Assets":
      return via === "RichMediaContent" ? "traces" : undefined;
    case "AA": {
      const actions = valuesOf(dictAt(dict, entry));
      return actions.length > 0 && actions.every(isScript) ? "scripts" : undefined;
    }
    case "OnInstantiate":
      return streamAt(dict, entry) && "scripts";
    case "Scripts":
      return via === "Activation" ? "scripts" : undefined;
    case "FlashVars":
      return "traces";
    case "Info":
      return dictAt(dict, entry) && !NAME_LISTS.includes(via) ? "editorData" : undefined;
    case "Alt":
      return mentionsPath(textAt(dict, entry)) ? "editorData" : undefined;
    // The title of a tag, and the name of a film or a sound.
    case "T":
    case "N":
      return nameAt(dict, "S") && mentionsPath(textAt(dict, entry)) ? "editorData" : undefined;
    case "User":
      return via === "Usage" ? "editorData" : undefined;
    case "LastModified":
      return "traces";
    default:
      return EDITOR_KEYS.test(entry) && !NAME_LISTS.includes(via) ? "editorData" : undefined;
  }
}

/** Programs add entries of their own to the standard's dictionaries. No viewer reads them. */
import { PDFBool, type PDFDict, PDFNumber } from "@cantoo/pdf-lib";
import { asName, dictAt, nameAt, textAt, valueAt } from "@/engine/pdf/objects";
import { actionType } from "./actions";

const PAGE = `Type Parent Kids Count Resources MediaBox CropBox BleedBox TrimBox ArtBox BoxColorInfo
  Contents Rotate Group Thumb B Dur Trans Annots AA Metadata StructParents PZ SeparationInfo Tabs
  PresSteps UserUnit VP AF OutputIntents LastModified`;
const FIELD = `FT Parent Kids T TU TM Ff V DV AA DA DR Q DS RV MaxLen Opt TI I Lock SV PMD DataPrep`;
const ANNOTATION = `Type Subtype Rect Contents P NM M ModDate F AP AS Border C StructParent OC AF ca CA
  BM Lang Popup RC CreationDate IRT Subj RT IT ITEx ExData Open Name State StateModel A Dest H PA
  QuadPoints BS CL BE RD LE L IC LL LLE Cap LLO CP Measure CO Vertices Path Sy InkList FS Sound Movie
  MK MN LastModified Version AnnotStates FontFauxing FixedPrint RO OverlayText Repeat 3DD 3DV 3DA 3DI
  3DB 3DU GEO RichMediaContent RichMediaSettings Rotate TextColor Metadata`;
const STREAM = `Length Filter DecodeParms F FFilter FDecodeParms DL DP`;

/**
 * The entries of ISO 32000-2 and Adobe's extensions, less those that only record an origin. Numbers
 * and flags need not be listed.
 */
const STANDARD_ENTRIES = {
  catalog: setOf(`Type Version Extensions Pages PageLabels Names Dests ViewerPreferences PageLayout
    PageMode Outlines Threads OpenAction AA URI AcroForm Metadata StructTreeRoot MarkInfo Lang
    OutputIntents OCProperties Perms Legal Requirements Collection NeedsRendering DSS AF
    LastModified`),
  names: setOf(`Dests AP JavaScript Pages Templates IDS URLS EmbeddedFiles`),
  form: setOf(`Fields NeedAppearances SigFlags CO DR DA Q XFA`),
  preferences: setOf(`NonFullScreenPageMode Direction ViewArea ViewClip PrintArea PrintClip
    PrintScaling Duplex PrintPageRange Enforce`),
  markInfo: setOf(`Type`),
  bookmark: setOf(`Type Title Parent Prev Next First Last Dest A SE C`),
  linkAction: setOf(`Type S Next D SD F URI N`),
  page: setOf(PAGE),
  content: setOf(`${STREAM} Type Resources`),
  resources: setOf(`ExtGState ColorSpace Pattern Shading XObject Font ProcSet Properties
    Encoding`),
  font: setOf(`Type Subtype Name BaseFont FirstChar LastChar Widths FontDescriptor Encoding ToUnicode
    FontBBox FontMatrix CharProcs Resources DescendantFonts CIDSystemInfo DW W DW2 W2 CIDToGIDMap`),
  annotation: setOf(`${ANNOTATION} ${FIELD}`),
  xObject: setOf(`${STREAM} Type Subtype Width Height ColorSpace BitsPerComponent Intent ImageMask
    Mask Decode Interpolate Alternates SMask SMaskInData Matte Name StructParent StructParents OC AF
    Measure PtData Metadata FormType BBox Matrix Resources Group Ref LastModified`),
};

export type DictionaryRole = keyof typeof STANDARD_ENTRIES;

const FIELD_TYPES = ["Tx", "Btn", "Ch", "Sig"];
const BOOKMARK_KEYS = ["First", "Last", "Next", "Prev", "Parent"];
const LINK_ACTIONS = ["GoTo", "GoToR", "URI", "Named"];

/** `via` is the key that leads to it. Undefined for a kind whose entries are not listed here. */
export function roleOf(dict: PDFDict, via: string): DictionaryRole | undefined {
  const type = nameAt(dict, "Type");
  if (type === "Pages") {
    return "page";
  }
  // Some writers give the list of fonts this type too.
  if (type === "Font" && nameAt(dict, "Subtype")) {
    return "font";
  }
  if (FIELD_TYPES.includes(nameAt(dict, "FT") ?? "")) {
    return "annotation";
  }
  if (LINK_ACTIONS.includes(actionType(dict) ?? "")) {
    return "linkAction";
  }
  if (
    textAt(dict, "Title") !== undefined &&
    dictAt(dict, "Parent") &&
    BOOKMARK_KEYS.includes(via)
  ) {
    return "bookmark";
  }
  return via === "Resources" && !type ? "resources" : undefined;
}

export function roleOfStream(dict: PDFDict, via: string): DictionaryRole | undefined {
  if (["Image", "Form"].includes(nameAt(dict, "Subtype") ?? "")) {
    return "xObject";
  }
  return via === "Contents" && !valueAt(dict, "BBox") ? "content" : undefined;
}

function setOf(names: string): Set<string> {
  return new Set(names.split(/\s+/));
}

/** A number or a flag identifies nobody, and may be a hint that its own program draws by. */
export function privateEntries(dict: PDFDict, role: DictionaryRole): string[] {
  return dict
    .keys()
    .map((name) => asName(name) ?? "")
    .filter((name) => !STANDARD_ENTRIES[role].has(name))
    .filter((name) => {
      const value = valueAt(dict, name);
      return !(value instanceof PDFNumber || value instanceof PDFBool);
    });
}

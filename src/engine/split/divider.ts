/** Turns the open document into one part of itself after another. */
import { type PDFDict, PDFHexString, type PDFObject } from "@cantoo/pdf-lib";
import { PDF_UA } from "@/engine/pdf/archival";
import { documentAttachments } from "@/engine/pdf/attachments";
import type { PdfDocument } from "@/engine/pdf/document";
import { asName, dictAt, itemsAt, key, removeEntries, streamAt } from "@/engine/pdf/objects";
import { pacedEach } from "@/engine/pdf/paced";
import { readXmp, withoutNamespace, xmpStream } from "@/engine/pdf/xmp";
import { removeXfa } from "@/engine/steps/removeXfa";
import { withdrawBrokenClaims } from "@/engine/steps/withdrawBrokenClaims";
import type { Workbench } from "@/engine/workbench/workbench";
import { divideBookmarks } from "./bookmarks";
import { divideForm } from "./form";
import { divideLayers } from "./layers";
import { divideAnnotations, divideJumps, divideNamedDestinations } from "./links";
import { dividePageLabels } from "./pageLabels";
import { type PageRange, type Part, setEntry, type Withheld } from "./part";
import { Places } from "./places";
import { divideTags } from "./tags";
import { divideThreads } from "./threads";

/** What is true of every page. Any other entry may hold other pages, as an editor's own data does. */
const SHARED_ENTRIES = [
  ...["Type", "Version", "Extensions", "Pages", "Lang", "Metadata", "OutputIntents", "URI"],
  ...["ViewerPreferences", "PageLayout", "PageMode", "OpenAction", "AA", "MarkInfo"],
];
const SHARED_NAME_TREES = ["JavaScript", "AP"];
/** Some editors keep small pictures of the first pages in the XMP. */
const PREVIEWS = { uri: /^http:\/\/ns\.adobe\.com\/xap\/1\.0\/g\/img\// };

export interface Divider {
  hasAttachments: boolean;
  /** The part holds good until the next call. */
  select(range: PageRange, withAttachments: boolean): Promise<Pick<Part, "pdf" | "limitations">>;
}

export async function dividerFor(bench: Workbench): Promise<Divider> {
  const { pdf } = bench;
  const { catalog, context, discarded } = pdf;
  removeXfa(bench);
  const hasAttachments = (await documentAttachments(pdf)).length > 0;
  const attachments = dictAt(catalog, "Names")?.get(key("EmbeddedFiles"));
  const associatedFiles = catalog.get(key("AF"));
  const names = dictAt(catalog, "Names")?.clone() ?? context.obj({});
  const places = await Places.of(pdf);
  const withheld: Withheld = pdf.pages.map(({ dict }) => dict);

  const trims = [
    await divideAnnotations(pdf, places, withheld),
    await divideJumps(pdf, places, withheld),
    await divideNamedDestinations(pdf, places, names),
    await divideBookmarks(pdf, places, withheld),
    await divideForm(pdf, places, withheld),
    await dividePageLabels(pdf),
    divideThreads(pdf, places, withheld),
  ];
  const trimTags = await divideTags(pdf, places, withheld);
  const trimLayers = divideLayers(pdf);
  await keepWhatIsShared(pdf, names);

  // At first all that is withheld, and then what the last part admitted.
  let toWithhold = withheld;
  let replaced: PDFObject[] = [];
  async function select(range: PageRange, withAttachments: boolean): Promise<Part> {
    await pacedEach(pdf.pacer, toWithhold, (object) => discarded.add(object));
    replaced.forEach(pdf.restore);
    [toWithhold, replaced] = [[], []];
    const pages = pdf.pages.slice(range.start, range.end);
    function replace(object: PDFObject, successor: PDFObject): void {
      pdf.replace(object, successor);
      replaced.push(object);
    }
    const part: Part = {
      ...range,
      pdf: { ...pdf, pages, replace },
      limitations: new Set(bench.limitations),
      admit(object) {
        if (discarded.delete(object)) {
          toWithhold.push(object);
        }
      },
    };
    setPages(part);
    setEntry(names, "EmbeddedFiles", withAttachments && attachments);
    setEntry(catalog, "AF", withAttachments && associatedFiles);
    for (const trim of trims) {
      await trim(part);
    }
    setEntry(catalog, "Names", names.keys().length > 0 && names);
    const isAccessible = await trimTags(part);
    await trimLayers(part);
    if (!isAccessible && (await removeFromXmp(part.pdf, PDF_UA))) {
      part.limitations.add("claimWithdrawn");
    }
    await withdrawBrokenClaims({ ...bench, pdf: part.pdf, limitations: part.limitations });
    renewFileId(bench);
    return part;
  }
  return { hasAttachments, select };
}

async function keepWhatIsShared(pdf: PdfDocument, names: PDFDict): Promise<void> {
  keepOnly(pdf.catalog, SHARED_ENTRIES);
  keepOnly(names, SHARED_NAME_TREES);
  // These count the source's pages, or lead to all of them.
  removeEntries(dictAt(pdf.catalog, "ViewerPreferences"), "PrintPageRange");
  for (const { dict } of pdf.pages) {
    removeEntries(dict, "DPart");
  }
  await removeFromXmp(pdf, PREVIEWS);
}

function keepOnly(dict: PDFDict, names: string[]): void {
  for (const name of dict.keys()) {
    if (!names.includes(asName(name) ?? "")) {
      dict.delete(name);
    }
  }
}

function setPages({ pdf: { catalog, context, pages }, admit }: Part): void {
  const root = dictAt(catalog, "Pages");
  root?.set(key("Kids"), context.obj(pages.map(({ ref }) => ref)));
  root?.set(key("Count"), context.obj(pages.length));
  for (const { dict } of pages) {
    admit(dict);
  }
}

/** True when the namespace was there. */
async function removeFromXmp(pdf: PdfDocument, namespace: { uri: RegExp }): Promise<boolean> {
  const stream = streamAt(pdf.catalog, "Metadata");
  const before = await readXmp(pdf);
  const after = withoutNamespace(before, namespace);
  if (stream && after !== before) {
    pdf.replace(stream, xmpStream(pdf.context, after));
  }
  return after !== before;
}

/** The second half tells the parts apart. An encrypted file's key may be made from the first. */
function renewFileId({ pdf: { trailer, context }, ports }: Workbench): void {
  const [origin] = itemsAt(trailer, "ID");
  if (origin) {
    trailer.set(key("ID"), context.obj([origin, PDFHexString.fromBytes(ports.randomBytes(16))]));
  }
}

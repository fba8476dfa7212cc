/** Lists what `stripMetadata` would clear. */
import { PDFStream } from "@cantoo/pdf-lib";
import { fileNameOf, invoiceFiles } from "@/engine/pdf/attachments";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
import { dictAt, textAt, valueAt } from "@/engine/pdf/objects";
import { readXmp } from "@/engine/pdf/xmp";
import type { MetadataReport } from "@/types/metadataReport";
import { type FoundStream, withoutPhotoData } from "./cleanStream";
import { type Finding, findHidingPlaces } from "./hidingPlaces";
import { propertiesOf, withXmpProperties } from "./properties";

export async function reportMetadata(pdf: PdfDocument): Promise<MetadataReport> {
  const { findings, streams } = await findHidingPlaces(pdf);
  const xmp = await readXmp(pdf);
  const all = (wanted: Finding["kind"]): Finding[] =>
    findings.filter(({ kind }) => kind === wanted);
  const has = (wanted: Finding["kind"]): boolean => all(wanted).length > 0;
  const authors = all("markupAuthors").map(({ dict }) => textAt(dict, "T") ?? "");
  return {
    properties: withXmpProperties(propertiesOf(dictAt(pdf.trailer, "Info")), xmp),
    attachments: all("attachments").map(({ dict }) => fileNameOf(dict) || "?"),
    markupAuthors: [...new Set(authors)].filter((author) => author.trim() !== ""),
    isInvoice: (await invoiceFiles(pdf, xmp)).length > 0,
    found: {
      xmp: has("xmp"),
      scripts: has("scripts"),
      localLinks: has("localLinks"),
      thumbnails: has("thumbnails"),
      editorData: has("editorData"),
      photoData: await anyHasPhotoData(pdf, streams),
      xfa: valueAt(acroFormOf(pdf), "XFA") !== undefined,
      revisions: pdf.hasEarlierRevisions,
    },
  };
}

async function anyHasPhotoData(pdf: PdfDocument, streams: FoundStream[]): Promise<boolean> {
  for (const { ref, isContent } of streams) {
    if (await withoutPhotoData(pdf.context.lookup(ref, PDFStream), isContent, pdf.pacer)) {
      return true;
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  return false;
}

/** Lists what `stripMetadata` would clear. */
import type { PDFDict } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
import { asName, dictAt, nameAt, textAt, valueAt } from "@/engine/pdf/objects";
import type { HiddenKind, MetadataReport } from "@/types/metadataReport";
import { type FoundStream, withoutPhotoData } from "./cleanStream";
import { findHidingPlaces } from "./hidingPlaces";

export async function reportMetadata(pdf: PdfDocument): Promise<MetadataReport> {
  const { findings, streams } = await findHidingPlaces(pdf);
  const has = (wanted: HiddenKind): boolean => findings.some(({ kind }) => kind === wanted);
  const attached = findings.filter(({ kind, entry }) => kind === "attachments" && entry === "EF");
  const authors = findings
    .filter(({ kind }) => kind === "markupAuthors")
    .map(({ dict }) => textAt(dict, "T") ?? "");
  return {
    properties: propertiesOf(dictAt(pdf.trailer, "Info")),
    attachments: attached.map(({ dict }) => textAt(dict, "UF") || textAt(dict, "F") || "?"),
    markupAuthors: [...new Set(authors)].filter((author) => author.trim() !== ""),
    found: {
      xmp: has("xmp"),
      scripts: has("scripts"),
      thumbnails: has("thumbnails"),
      editorData: has("editorData"),
      photoData: await anyHasPhotoData(pdf, streams),
      xfa: valueAt(acroFormOf(pdf), "XFA") !== undefined,
      revisions: pdf.hasEarlierRevisions,
    },
  };
}

function propertiesOf(info: PDFDict | undefined): MetadataReport["properties"] {
  return (info?.keys() ?? []).flatMap((name) => {
    const key = asName(name) ?? "";
    const value = (textAt(info, key) ?? nameAt(info, key))?.replaceAll("\0", "").trim();
    return value ? [{ key, value }] : [];
  });
}

async function anyHasPhotoData({ pacer }: PdfDocument, streams: FoundStream[]): Promise<boolean> {
  for (const stream of streams) {
    if (await withoutPhotoData(stream, pacer)) return true;
    if (pacer.isDue) await pacer.rest();
  }
  return false;
}

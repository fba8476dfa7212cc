/** Takes out of the XMP each claim to a standard whose rules the steps before have broken. */
import { PDFDict } from "@cantoo/pdf-lib";
import { type Claims, claimsIn, PDF_A, PDF_UA } from "@/engine/pdf/archival";
import { walkArtwork } from "@/engine/pdf/artwork";
import { documentAttachments, E_INVOICE, invoiceFiles } from "@/engine/pdf/attachments";
import { FONT_FILE_KEYS } from "@/engine/pdf/fonts";
import { dictAt, key, nameAt, numberAt, streamAt, textAt } from "@/engine/pdf/objects";
import { readXmp, withoutNamespace, withXmpValue, xmpStream } from "@/engine/pdf/xmp";
import type { Limitation } from "@/types/vocabulary";
import type { Workbench } from "@/engine/workbench/workbench";

/** Each of these draws on pages, outside any tag. */
const BAKINGS: Limitation[] = ["fieldsFlattened", "markupsFlattened", "signaturesRemoved"];
/** A composite font's file is in its descendant, and a Type 3 font needs none. */
const FONTS_WITH_FILES = ["Type1", "MMType1", "TrueType", "CIDFontType0", "CIDFontType2"];

/** Changes the document through `replace` alone, so that it can be undone. */
export async function withdrawBrokenClaims(bench: Workbench): Promise<void> {
  const { pdf, limitations } = bench;
  const stream = streamAt(pdf.catalog, "Metadata");
  if (!stream) {
    return;
  }
  const claimed = await readXmp(pdf);
  const claims = claimsIn(claimed);
  const lacksTags =
    bench.pictures.pageCount > 0 || hasBaked(bench) || !dictAt(pdf.catalog, "StructTreeRoot");

  let xmp = claimed;
  // The tag of a signature box is left empty, which only PDF/UA forbids.
  if (claims.isAccessible && (lacksTags || limitations.has("signatureBoxesRemoved"))) {
    xmp = withoutNamespace(xmp, PDF_UA);
  }
  if (claims.archivalPart && (await breaksArchival(bench, claims))) {
    xmp = withoutNamespace(xmp, PDF_A);
  } else if (claims.archivalLevel === "A" && lacksTags) {
    xmp = withXmpValue(xmp, PDF_A, "conformance", "B");
  }
  if (xmp !== claimed) {
    limitations.add("claimWithdrawn");
  }
  if ((await invoiceFiles(pdf, xmp)).length === 0) {
    xmp = withoutNamespace(xmp, E_INVOICE);
  }
  if (xmp !== claimed) {
    pdf.replace(stream, xmpStream(pdf.context, xmp));
  }
}

function hasBaked({ limitations }: Workbench): boolean {
  return BAKINGS.some((baking) => limitations.has(baking));
}

async function breaksArchival(bench: Workbench, claims: Claims): Promise<boolean> {
  const { pdf } = bench;
  if (claims.archivalLevel === "F" && (await documentAttachments(pdf)).length === 0) {
    return true;
  }
  // Part 4 allows no document properties, not even an empty producer.
  if (claims.archivalPart === 4 && textAt(dictAt(pdf.trailer, "Info"), "Producer") === "") {
    return true;
  }
  if (!hasBaked(bench)) {
    return false;
  }
  // What is baked is a form. A page's own fonts are left out: invisible text needs no font file.
  const forms = pdf.pages.map(({ dict }) => dictAt(dict, "Resources")?.get(key("XObject")));
  let isBroken = false;
  await walkArtwork(pdf, forms, {
    visit({ object }) {
      isBroken ||=
        object instanceof PDFDict &&
        (lacksFontFile(object) || (claims.archivalPart === 1 && isTransparent(object)));
    },
  });
  return isBroken;
}

function lacksFontFile(font: PDFDict): boolean {
  return (
    FONTS_WITH_FILES.includes(nameAt(font, "Subtype") ?? "") &&
    !FONT_FILE_KEYS.some((file) => streamAt(dictAt(font, "FontDescriptor"), file))
  );
}

function isTransparent(graphicsState: PDFDict): boolean {
  return (
    ["CA", "ca"].some((alpha) => (numberAt(graphicsState, alpha) ?? 1) < 1) ||
    !["Normal", "Compatible"].includes(nameAt(graphicsState, "BM") ?? "Normal")
  );
}

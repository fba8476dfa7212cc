/** Takes large images out of pages' content (ISO 32000-2, 8.9.7), to be merged and shrunk like others. */
import { PDFArray, type PDFDict, type PDFObject } from "@cantoo/pdf-lib";
import { resourcesOf } from "@/engine/pdf/artwork";
import { textChunks } from "@/engine/pdf/bytes";
import { contentStreams, operations, readContent, storedContentBytes } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { deflated, filtersOf, withFilters } from "@/engine/pdf/filters";
import { inlineImageAt } from "@/engine/pdf/inlineImage";
import { inlineImageDict } from "@/engine/pdf/inlineImageDict";
import { asName, dictAt, key } from "@/engine/pdf/objects";
import { FileStream } from "@/engine/pdf/streams";
import type { Append } from "@/engine/workbench/scratch";
import type { Workbench } from "@/engine/workbench/workbench";

/** The standard allows 4 kB, and some libraries put whole photos there. */
const LARGE_BYTES = 30_000;
const FULL_KEYS = new Map(
  Object.entries({
    BPC: "BitsPerComponent",
    CS: "ColorSpace",
    D: "Decode",
    DP: "DecodeParms",
    F: "Filter",
    H: "Height",
    I: "Interpolate",
    IM: "ImageMask",
    L: "Length",
    W: "Width",
  }),
);
const FULL_SPACES = new Map(
  Object.entries({ G: "DeviceGray", RGB: "DeviceRGB", CMYK: "DeviceCMYK", I: "Indexed" }),
);

export async function liftInlineImages({ pdf, scratch }: Workbench): Promise<void> {
  const heavy = pdf.pages.filter((page) => storedContentBytes(page.dict) >= LARGE_BYTES);
  if (heavy.length === 0) {
    return;
  }
  await scratch.spool(async (append) => {
    for (const page of heavy) {
      await lift(pdf, page, append);
    }
  });
}

async function lift(pdf: PdfDocument, page: Page, append: Append): Promise<void> {
  const { context, pacer } = pdf;
  const { text } = await readContent(contentStreams(page.dict), pacer);
  if (!/\bBI\s*\//.test(text)) {
    return;
  }
  const resources = resourcesOf(page).clone();
  const objects = dictAt(resources, "XObject")?.clone() ?? context.obj({});
  let [content, copiedTo] = ["", 0];
  for (const { operator, start, end } of operations(text)) {
    if (pacer.isDue) {
      await pacer.rest();
    }
    const image =
      operator === "BI" &&
      end - start >= LARGE_BYTES &&
      text.startsWith("EI", end - 2) &&
      inlineImageAt(text, start);
    const dict = image && inlineImageDict(image, context);
    if (!image || !dict) {
      continue;
    }
    let name = `Inline${start}`;
    while (objects.has(key(name))) {
      name += "x";
    }
    const data = await append(textChunks(text.slice(image.dataStart, end - "EI".length)));
    objects.set(key(name), context.register(new FileStream(spelledOut(dict, resources), data)));
    content += `${text.slice(copiedTo, start)} /${name} Do `;
    copiedTo = end;
  }
  if (copiedTo > 0) {
    const rest = await append(deflated(textChunks(content + text.slice(copiedTo))));
    resources.set(key("XObject"), objects);
    page.dict.set(key("Resources"), resources);
    page.dict.set(
      key("Contents"),
      context.register(new FileStream(context.obj({ Filter: "FlateDecode" }), rest)),
    );
  }
}

/** An XObject takes no abbreviation, and no colour space by the page's name for it. */
function spelledOut(inline: PDFDict, resources: PDFDict): PDFDict {
  const { context } = inline;
  function space(value: PDFObject): PDFObject {
    if (value instanceof PDFArray) {
      return context.obj(value.asArray().map(space));
    }
    const name = asName(value) ?? "";
    const full = FULL_SPACES.get(name);
    return full ? key(full) : (dictAt(resources, "ColorSpace")?.get(key(name)) ?? value);
  }
  const dict = context.obj({ Subtype: "Image" });
  for (const [name, value] of inline.entries()) {
    const full = FULL_KEYS.get(asName(name) ?? "") ?? asName(name) ?? "";
    dict.set(key(full), full === "ColorSpace" ? space(value) : value);
  }
  return withFilters(dict, filtersOf(dict));
}

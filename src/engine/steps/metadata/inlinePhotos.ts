/** JPEGs written straight into page content (ISO 32000-2, 8.9.7) carry their EXIF with them too. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { bytesToHex } from "@noble/hashes/utils.js";
import { type Chunks, collect, textChunks } from "@/engine/pdf/bytes";
import { operations, readContent } from "@/engine/pdf/content";
import { deflated } from "@/engine/pdf/filters";
import { type InlineImage, inlineImageAt } from "@/engine/pdf/inlineImage";
import { inlineImageDict } from "@/engine/pdf/inlineImageDict";
import { endsWithImage } from "@/engine/pdf/jpeg";
import { key, removeEntries, valueAt } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import { ObjectSet } from "@/engine/pdf/objectSet";
import { identitySpelling, serialize } from "@/engine/pdf/serializer";
import { cleanImageFile } from "./photoData";

/** The deflated content with clean JPEGs, or undefined when it has none to clean. */
export async function cleanInlinePhotos(
  content: PDFStream,
  pacer: Pacer,
): Promise<Chunks | undefined> {
  const { text, isWhole } = await readContent([content], pacer);
  if (!isWhole || !text.includes("/DCT")) {
    return undefined;
  }
  let [cleaned, copiedTo] = ["", 0];
  for (const { operator, start, end } of operations(text)) {
    const image =
      operator === "BI" &&
      (await cleanInlinePhoto(text, inlineImageAt(text, start), content, pacer));
    if (pacer.isDue) {
      await pacer.rest();
    }
    if (!image) {
      continue;
    }
    cleaned += text.slice(copiedTo, start) + image;
    copiedTo = end;
  }
  return copiedTo > 0 ? deflated(textChunks(cleaned + text.slice(copiedTo))) : undefined;
}

async function cleanInlinePhoto(
  text: string,
  image: InlineImage,
  { dict: { context } }: PDFStream,
  pacer: Pacer,
): Promise<string | undefined> {
  const dict = inlineImageDict(image, context);
  if (!dict) {
    return undefined;
  }
  const Filter = valueAt(dict, "F") ?? valueAt(dict, "Filter");
  const data = await collect(
    textChunks(text.slice(image.dataStart, image.end - "EI".length)),
    pacer,
  );
  const jpeg = await cleanImageFile(context.stream(data, { Filter }), pacer);
  // A JPEG that does not end was not found whole, and rewriting it would cut the page short.
  if (!jpeg || !endsWithImage(jpeg.at(-1) ?? data)) {
    return undefined;
  }
  removeEntries(dict, "Filter", "L", "Length", "DP", "DecodeParms");
  // Hexadecimal data cannot hold an "EI" that would end the image early.
  dict.set(key("F"), context.obj(["AHx", "DCT"]));
  const spelt = serialize(
    dict,
    identitySpelling({ context, discarded: new ObjectSet(context) }),
  ).slice(2, -2);
  return `BI ${spelt} ID ${jpeg.map(bytesToHex).join("")}> EI`;
}

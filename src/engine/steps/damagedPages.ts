/** Finds the pages that have lost their content, a font, an image or a field. */
import { PDFDict, PDFNull, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { hasDestroyedAnnotation } from "@/engine/pdf/annotations";
import { isNoise } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { dictOf } from "@/engine/pdf/graph";
import { arrayAt, dictAt, key } from "@/engine/pdf/objects";
import { PrepError } from "@/types/errors";
import type { ResourceUse } from "./resourceUse";
import type { Workbench } from "@/engine/workbench/workbench";

/** A page that has lost one of these shows without its images or its words. */
const VITAL = ["XObject", "Font"];

export async function refuseDamagedPages({ damagedPages: [page] }: Workbench): Promise<void> {
  if (page) {
    throw new PrepError("PageDamaged", String(page.index + 1));
  }
}

/** It reads no content itself: it is told of each piece that a `ResourceReader` reads. */
export class DamageFinder {
  private readonly damaged = new Set<PDFDict | undefined>();

  constructor(private readonly pdf: PdfDocument) {}

  note({ holder, content, hasNames, categories }: ResourceUse): void {
    const { isLost } = this.pdf;
    const resources = dictAt(holder, "Resources");
    const lists = [holder.get(key("Resources")), ...VITAL.map((name) => resources?.get(key(name)))];
    const usesDamaged = categories.some(
      ({ category, used }) =>
        VITAL.includes(category) &&
        [...used.values()].some(
          (value) =>
            isLost(value) ||
            (category === "XObject" ? this.isDamagedXObject(value) : this.isNoFont(value)),
        ),
    );
    if (
      !content.isWhole ||
      isNoise(content.text) ||
      (hasNames && lists.some(isLost)) ||
      usesDamaged
    ) {
      this.damaged.add(holder);
    }
  }

  /** To be asked once the page has been read. */
  async isDamaged(page: Page): Promise<boolean> {
    return (
      this.damaged.has(page.dict) ||
      this.lacksContent(page) ||
      hasDestroyedAnnotation(this.pdf, page)
    );
  }

  /** A bare dictionary has lost its data. */
  private isDamagedXObject(value: PDFObject): boolean {
    const object = this.pdf.context.lookup(value);
    return object instanceof PDFDict || this.damaged.has(dictOf(object));
  }

  /** A field in a font's place would be removed, and the page's words with it (reader.test.ts). */
  private isNoFont(value: PDFObject): boolean {
    const dict = dictOf(this.pdf.context.lookup(value));
    return ["Rect", "FT", "ByteRange"].some((name) => dict?.has(key(name)));
  }

  private lacksContent({ dict }: Page): boolean {
    const parts = arrayAt(dict, "Contents")?.asArray() ?? [dict.get(key("Contents"))];
    return parts.some((part) => {
      const value = this.pdf.context.lookup(part);
      return this.pdf.isLost(part) || !(!value || value === PDFNull || value instanceof PDFStream);
    });
  }
}

/** The images and fonts that are within reach of some content, found without reading it. */
import { PDFArray, PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { annotationsOf, kindOf } from "./annotations";
import { walkArtwork } from "./artwork";
import type { PdfDocument } from "./document";
import { acroFormOf } from "./fields";
import { type Reached, walk } from "./graph";
import { arrayAt, dictAt, key, nameAt, streamAt, valueAt } from "./objects";
import { isPageNode } from "./pageTree";

const DRAWN_CATEGORIES = ["XObject", "Font", "Pattern", "ExtGState"];
/** These name what pages draw, or are large, and draw nothing themselves. */
const DRAWS_NOTHING = new Set(["StructTreeRoot", "Outlines", "Dests", "PieceInfo"]);

export class Holdings {
  readonly images = new Set<PDFStream>();
  /** Images that are the transparency of another. */
  readonly masks = new Set<PDFStream>();
  readonly fonts = new Set<PDFDict>();
  /** Those among the fonts that are written inside another object, and so cannot be replaced. */
  readonly directFonts = new Set<PDFDict>();
  hasXObject = false;

  note({ object, ref, via }: Reached): void {
    this.hasXObject ||= via === "XObject";
    if (object instanceof PDFStream && nameAt(object.dict, "Subtype") === "Image") {
      this.images.add(object);
      for (const name of ["SMask", "Mask"]) {
        const mask = streamAt(object.dict, name);
        if (mask) {
          this.masks.add(mask);
        }
      }
    }
    const isFont =
      object instanceof PDFDict &&
      via !== "DescendantFonts" &&
      ["BaseFont", "FontDescriptor", "DescendantFonts"].some((name) => object.has(key(name)));
    if (isFont) {
      this.fonts.add(object);
      if (!ref) {
        this.directFonts.add(object);
      }
    }
  }

  include(other: Holdings): void {
    for (const image of other.images) {
      this.images.add(image);
    }
    for (const image of other.masks) {
      this.masks.add(image);
    }
    for (const font of other.fonts) {
      this.fonts.add(font);
    }
    for (const font of other.directFonts) {
      this.directFonts.add(font);
    }
    this.hasXObject ||= other.hasXObject;
  }
}

export class HoldingsFinder {
  /** Pages share most of their resources. */
  private readonly known = new Map<PDFObject, Holdings>();

  constructor(private readonly pdf: PdfDocument) {}

  /** Of a page, or of a form. */
  async inResourcesOf(holder: PDFDict): Promise<Holdings> {
    const all = new Holdings();
    for (const via of DRAWN_CATEGORIES) {
      for (const value of dictAt(dictAt(holder, "Resources"), via)?.values() ?? []) {
        const object = holder.context.lookup(value);
        all.hasXObject ||= via === "XObject";
        if (object) {
          all.include(this.known.get(object) ?? (await this.under(object, value)));
        }
        if (this.pdf.pacer.isDue) {
          await this.pdf.pacer.rest();
        }
      }
    }
    return all;
  }

  /**
   * What the document holds apart from its pages' content and their annotations' appearances:
   * a form's own fonts, buttons' icons, templates, fields that are on no page.
   */
  async offThePages(): Promise<Holdings> {
    const { pdf } = this;
    const roots: (PDFObject | undefined)[] = [pdf.catalog];
    const annotations = new Set<PDFObject>();
    const form = acroFormOf(pdf);
    let usesDefaults = !!arrayAt(form, "Fields")?.size() || !!valueAt(form, "XFA");
    for (const page of pdf.pages) {
      for (const annotation of annotationsOf(pdf, page)) {
        annotations.add(annotation);
        if (pdf.pacer.isDue) {
          await pdf.pacer.rest();
        }
        if (kindOf(annotation) === "link") {
          continue;
        }
        usesDefaults = true;
        for (const [name, value] of annotation.entries()) {
          if (name !== key("AP")) {
            roots.push(value);
          }
        }
      }
    }

    const holdings = new Holdings();
    await walk(pdf, roots, {
      enter(reached) {
        const { object, via } = reached;
        const isPage = object instanceof PDFDict && object !== pdf.catalog && isPageNode(object);
        if (isPage || annotations.has(object) || DRAWS_NOTHING.has(via)) {
          return false;
        }
        if (via === "DR" && !usesDefaults) {
          return false;
        }
        holdings.note(reached);
        return !(via === "W" && object instanceof PDFArray);
      },
    });
    return holdings;
  }

  private async under(object: PDFObject, value: PDFObject): Promise<Holdings> {
    const holdings = new Holdings();
    await walkArtwork(this.pdf, [value], { visit: (reached) => holdings.note(reached) });
    this.known.set(object, holdings);
    return holdings;
  }
}

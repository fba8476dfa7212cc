/** Reads each piece of content once, and tells which of its resources it names (ISO 32000-2, 7.8.3). */
import { type PDFDict, type PDFName, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { annotationsOf, appearancesOf } from "@/engine/pdf/annotations";
import { type Content, contentStreams, namesIn, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { dictOf } from "@/engine/pdf/graph";
import { asName, dictAt, itemsAt, key, nameAt, streamAt, valuesOf } from "@/engine/pdf/objects";

const CATEGORIES = [
  "XObject",
  "Font",
  "Pattern",
  "Shading",
  "ExtGState",
  "Properties",
  "ColorSpace",
];
/** These take effect without being named. */
const DEFAULT_SPACES = ["DefaultGray", "DefaultRGB", "DefaultCMYK"];

export interface ResourceUse {
  /** The page, form, pattern or Type 3 font whose content this is. */
  holder: PDFDict;
  content: Content;
  hasNames: boolean;
  categories: {
    category: string;
    all: PDFDict;
    known: Map<string, PDFName>;
    used: Map<PDFName, PDFObject>;
  }[];
}

export class ResourceReader {
  /** Names that appearances use and leave to the page or the form to define. */
  readonly borrowedByAppearances = new Set<string>();
  /** Names that a holder's resources do not define, which viewers look for in its user's. */
  private readonly borrowed = new Map<PDFDict, Set<string>>();
  private readonly namesByCategory = new WeakMap<PDFDict, Map<string, PDFName>>();

  /** `onUse` hears of a form before it hears of the content that draws it. */
  constructor(
    private readonly pdf: PdfDocument,
    private readonly onUse: (use: ResourceUse) => void,
  ) {}

  async readPage(page: Page): Promise<void> {
    const { pacer } = this.pdf;
    const lent = new Set<string>();
    for (const annotation of annotationsOf(this.pdf, page)) {
      for (const appearance of appearancesOf(annotation)) {
        const resources = dictAt(appearance.dict, "Resources");
        if (resources && !dictAt(resources, "XObject")) {
          continue;
        }
        for (const name of await this.readOnce(appearance.dict, [appearance])) {
          lent.add(name);
          this.borrowedByAppearances.add(name);
        }
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    await this.read(page.dict, contentStreams(page.dict), lent);
  }

  private async readOnce(holder: PDFDict, streams: PDFStream[]): Promise<Set<string>> {
    let borrowed = this.borrowed.get(holder);
    if (!borrowed) {
      // A form that draws itself meets this entry, and stops.
      this.borrowed.set(holder, new Set());
      this.borrowed.set(holder, (borrowed = await this.read(holder, streams, [])));
    }
    return borrowed;
  }

  /** Returns the names that the content borrows. */
  private async read(
    holder: PDFDict,
    streams: PDFStream[],
    lent: Iterable<string>,
  ): Promise<Set<string>> {
    const { context, pacer } = this.pdf;
    const content = await readContent(streams, pacer);
    const names = new Set([...(await namesIn(content.text, pacer)), ...lent]);
    const hasNames = names.size > 0;
    const categories = CATEGORIES.flatMap((category) => {
      const all = dictAt(dictAt(holder, "Resources"), category);
      return all
        ? [{ category, all, known: this.namesOf(all), used: new Map<PDFName, PDFObject>() }]
        : [];
    });

    const borrowed = new Set<string>();
    for (const name of DEFAULT_SPACES) {
      names.add(name);
    }
    for (const name of names) {
      borrowed.add(name);
      for (const { all, known, used } of categories) {
        const entry = known.get(name);
        const value = entry && all.get(entry);
        if (!entry || !value) {
          continue;
        }
        used.set(entry, value);
        borrowed.delete(name);
        for (const nested of await this.borrowedBy(context.lookup(value))) {
          names.add(nested);
        }
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    this.onUse({ holder, content, hasNames, categories });
    return borrowed;
  }

  /** Forms, tiling patterns, soft masks and Type 3 fonts have content of their own. */
  private async borrowedBy(resource: PDFObject | undefined): Promise<Iterable<string>> {
    const dict = dictOf(resource);
    const subtype = nameAt(dict, "Subtype");
    if (!dict) {
      return [];
    }
    if (subtype === "Image" || dict.has(key("ShadingType"))) {
      // Against the standard, some writers let these name a colour space of the page's.
      return itemsAt(dict, "ColorSpace").flatMap((item) => asName(item) ?? []);
    }
    if (subtype === "Type3" && !this.borrowed.has(dict)) {
      return this.readOnce(
        dict,
        valuesOf(dictAt(dict, "CharProcs")).filter((glyph) => glyph instanceof PDFStream),
      );
    }
    const form = resource instanceof PDFStream ? resource : streamAt(dictAt(dict, "SMask"), "G");
    return form ? this.readOnce(form.dict, [form]) : (this.borrowed.get(dict) ?? []);
  }

  private namesOf(category: PDFDict): Map<string, PDFName> {
    const names =
      this.namesByCategory.get(category) ??
      new Map(category.keys().map((name) => [asName(name) ?? "", name]));
    this.namesByCategory.set(category, names);
    return names;
  }
}

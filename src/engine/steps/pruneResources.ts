/**
 * Drops the resources that no content names: pages often share one Resources dictionary, which
 * would keep every image alive. Reading all content also shows which pages are damaged.
 */
import { PDFDict, type PDFName, PDFNull, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { annotationsOf, appearancesOf, hasDestroyedAnnotation } from "@/engine/pdf/annotations";
import { contentStreams, isNoise, namesIn, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
import { dictOf } from "@/engine/pdf/graph";
import {
  arrayAt,
  asName,
  dictAt,
  itemsAt,
  key,
  nameAt,
  removeEntries,
  streamAt,
  valuesOf,
} from "@/engine/pdf/objects";
import { PrepError } from "@/types/errors";
import type { Workbench } from "./workbench";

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
/** A direct dictionary with more entries is not copied into each page that shares it. */
const SMALL_CATEGORY = 16;
/** A page that has lost one of these shows without its pictures or its words. */
const VITAL = ["XObject", "Font"];

interface Usage {
  /** Names that its own resources do not define, which viewers look for in its user's. */
  borrowed: Set<string>;
  isDamaged: boolean;
}

export async function pruneResources(bench: Workbench): Promise<void> {
  const { pdf } = bench;
  const pruner = new Pruner(pdf);
  for (const page of pdf.pages) {
    const isDamaged = (await pruner.prunePage(page)) || (await hasDestroyedAnnotation(pdf, page));
    if (isDamaged) bench.damagedPages.push(page);
    bench.report((page.index + 1) / pdf.pages.length);
    if (pdf.pacer.isDue) await pdf.pacer.rest();
  }
  pruner.pruneFormDefaults();
}

export async function refuseDamagedPages({ damagedPages: [page] }: Workbench): Promise<void> {
  if (page) throw new PrepError("PageDamaged", String(page.index + 1));
}

class Pruner {
  private readonly usages = new Map<PDFDict, Usage>();
  private readonly namesByCategory = new WeakMap<PDFDict, Map<string, PDFName>>();
  private readonly borrowedByAppearances = new Set<string>();

  constructor(private readonly pdf: PdfDocument) {}

  /** True when the page is damaged. */
  async prunePage(page: Page): Promise<boolean> {
    const { context, pacer } = this.pdf;
    const lent = new Set<string>();
    for (const annotation of annotationsOf(this.pdf, page)) {
      for (const appearance of appearancesOf(annotation)) {
        const resources = dictAt(appearance.dict, "Resources");
        if (resources && !dictAt(resources, "XObject")) continue;
        for (const name of (await this.usageOf(appearance.dict, [appearance])).borrowed) {
          lent.add(name);
          this.borrowedByAppearances.add(name);
        }
      }
      if (pacer.isDue) await pacer.rest();
    }
    const parts = arrayAt(page.dict, "Contents")?.asArray() ?? [page.dict.get(key("Contents"))];
    const lacksContent = parts.some((part) => {
      const value = context.lookup(part);
      return this.pdf.isLost(part) || !(!value || value === PDFNull || value instanceof PDFStream);
    });
    // A null is allowed in place of the content, but not as one of its parts.
    const streams = parts.filter((part) => context.lookup(part) instanceof PDFStream);
    if (arrayAt(page.dict, "Contents")) page.dict.set(key("Contents"), context.obj(streams));
    return (await this.prune(page.dict, contentStreams(page.dict), lent)).isDamaged || lacksContent;
  }

  /** Some writers hand the form the same dictionary as the pages, images and all. */
  pruneFormDefaults(): void {
    const form = acroFormOf(this.pdf);
    const defaults = dictAt(form, "DR")?.clone();
    const objects = dictAt(defaults, "XObject");
    if (!defaults || !objects) return;
    if ([...this.namesOf(objects).keys()].some((name) => this.borrowedByAppearances.has(name)))
      return;
    removeEntries(defaults, "XObject");
    form?.set(key("DR"), defaults);
  }

  private async usageOf(holder: PDFDict, streams: PDFStream[]): Promise<Usage> {
    let usage = this.usages.get(holder);
    if (!usage) {
      // A form that draws itself meets this entry, and stops.
      this.usages.set(holder, { borrowed: new Set(), isDamaged: false });
      this.usages.set(holder, (usage = await this.prune(holder, streams, [])));
    }
    return usage;
  }

  private async prune(
    holder: PDFDict,
    streams: PDFStream[],
    lent: Iterable<string>,
  ): Promise<Usage> {
    const { context, pacer, isLost } = this.pdf;
    const { text, isWhole } = await readContent(streams, pacer);
    const names = new Set([...(await namesIn(text, pacer)), ...lent]);
    const resources = dictAt(holder, "Resources");
    const lookups = [
      holder.get(key("Resources")),
      ...VITAL.map((name) => resources?.get(key(name))),
    ];
    const isDamaged = !isWhole || isNoise(text) || (names.size > 0 && lookups.some(isLost));
    const usage: Usage = { borrowed: new Set(), isDamaged };
    const categories = CATEGORIES.flatMap((category) => {
      const all = dictAt(resources, category);
      return all
        ? [{ category, all, known: this.namesOf(all), kept: new Map<PDFName, PDFObject>() }]
        : [];
    });

    for (const name of DEFAULT_SPACES) names.add(name);
    for (const name of names) {
      usage.borrowed.add(name);
      for (const { category, all, known, kept } of categories) {
        const entry = known.get(name);
        const value = entry && all.get(entry);
        if (!entry || !value) continue;
        kept.set(entry, value);
        usage.borrowed.delete(name);
        const nested = await this.nestedUsage(context.lookup(value));
        for (const borrowed of nested?.borrowed ?? []) names.add(borrowed);
        const isFlawed = isLost(value) || (category === "XObject" && nested?.isDamaged);
        if (isFlawed && VITAL.includes(category)) usage.isDamaged = true;
      }
      if (pacer.isDue) await pacer.rest();
    }

    const oversupplied = categories.filter(({ known, kept }) => kept.size < known.size);
    if (!resources || !isWhole || oversupplied.length === 0) return usage;
    for (const { category, all, known } of categories) {
      if (known.size > SMALL_CATEGORY && resources.get(key(category)) === all)
        resources.set(key(category), context.register(all));
    }
    const pruned = resources.clone();
    removeEntries(pruned, "ProcSet");
    for (const { category, kept } of oversupplied) {
      if (kept.size > 0) pruned.set(key(category), PDFDict.fromMapWithContext(kept, context));
      else removeEntries(pruned, category);
    }
    holder.set(key("Resources"), pruned);
    return usage;
  }

  /** Forms, tiling patterns, soft masks and Type 3 fonts have content of their own. */
  private async nestedUsage(object: PDFObject | undefined): Promise<Usage | undefined> {
    const dict = dictOf(object);
    const subtype = nameAt(dict, "Subtype");
    if (!dict) return undefined;
    if (subtype === "Image" || dict.has(key("ShadingType"))) {
      // Against the standard, some writers let these name a colour space of the page's.
      return {
        borrowed: new Set(itemsAt(dict, "ColorSpace").flatMap((item) => asName(item) ?? [])),
        isDamaged: false,
      };
    }
    if (subtype === "Type3" && !this.usages.has(dict)) {
      return this.usageOf(
        dict,
        valuesOf(dictAt(dict, "CharProcs")).filter((glyph) => glyph instanceof PDFStream),
      );
    }
    const form = object instanceof PDFStream ? object : streamAt(dictAt(dict, "SMask"), "G");
    return form ? this.usageOf(form.dict, [form]) : this.usages.get(dict);
  }

  private namesOf(category: PDFDict): Map<string, PDFName> {
    const names =
      this.namesByCategory.get(category) ??
      new Map(category.keys().map((name) => [asName(name) ?? "", name]));
    this.namesByCategory.set(category, names);
    return names;
  }
}

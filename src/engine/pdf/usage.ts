/** How a document uses its images and its fonts: where each image is drawn, and what each font shows. */
import type { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { annotationsOf, appearancesOf, kindOf } from "./annotations";
import { isInk } from "./colour";
import { contentStreams, namesIn, readContent, storedContentBytes } from "./content";
import type { Page, PdfDocument } from "./document";
import type { FollowedContent } from "./drawing";
import { acroFormOf } from "./fields";
import { dependsOnSystemFont, programOf } from "./fonts";
import { boxAt, fit, IDENTITY, isEmpty, type Matrix, multiply, transformBox } from "./geometry";
import { type Holdings, HoldingsFinder } from "./holdings";
import { asDict, dictAt, holderOf, key, nameAt, textAt } from "./objects";
import { resourceNamed } from "./resources";
import { ShownText } from "./shownText";
import { ownMatrix, type Survey, Surveyor } from "./survey";

/** A lighter font program has too little to lose. */
const LEAST_PROGRAM_BYTES = 4000;
/** Text is followed for a font's sake only up to this many times the font's weight. */
const CONTENT_PER_PROGRAM_BYTE = 20;

export interface ImageUse {
  page: Page;
  /** The image's unit square to the page's own space. */
  matrix: Matrix;
}

export interface Usage {
  /** Every page's survey, but for pages that surely show no image and need no system font. */
  surveys: Map<Page, Survey>;
  /**
   * Each image XObject whose every use is known. One that is another's mask is left out, as is one
   * of ink that overprints or makes a soft mask: in RGB it would hide what lies under it.
   */
  images: Map<PDFStream, ImageUse[]>;
  /** Each font that is worth trimming and whose every use is known, with the codes that it shows. */
  shownCodes: Map<PDFDict, Set<string>>;
  /** Every other font. What it shares with the fonts above has to stay as it is. */
  wholeFonts: Set<PDFDict>;
  /** Fonts that are written inside another object, and so cannot be replaced. */
  directFonts: Set<PDFDict>;
}

/** Changes nothing. Unused resources should be pruned first, or their pages are followed in vain. */
export async function findUsage(pdf: PdfDocument): Promise<Usage> {
  const finder = new HoldingsFinder(pdf);
  const unknown = await finder.offThePages();
  const byPage = new Map<Page, Holdings>();
  for (const page of pdf.pages) {
    byPage.set(page, await holdingsOf(pdf, page, finder, unknown));
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  const { heavy, worthFollowing } = weighFonts(byPage, unknown);
  const shownText = new ShownText(heavy);
  const surveyor = new Surveyor(pdf, shownText);
  const usage: Usage = {
    surveys: new Map(),
    images: new Map(),
    shownCodes: new Map(),
    wholeFonts: unknown.fonts,
    directFonts: new Set([...byPage.values()].flatMap(({ directFonts }) => [...directFonts])),
  };

  for (const [page, holdings] of byPage) {
    const fonts = [...holdings.fonts];
    const isNeeded =
      holdings.hasXObject ||
      holdings.images.size > 0 ||
      fonts.some((font) => worthFollowing.has(font) || dependsOnSystemFont(font)) ||
      (await readContent(contentStreams(page.dict), pdf.pacer)).text.includes("BI");
    const drawings = isNeeded ? await follow(pdf, page, surveyor, usage, unknown) : [];
    if (drawings.some(({ isWhole }) => !isWhole)) {
      unknown.include(holdings);
    }
    const isTextKnown = isNeeded && drawings.every(({ isSound }) => isSound);
    for (const font of fonts) {
      if (!isTextKnown || !heavy.has(font)) {
        unknown.fonts.add(font);
      }
    }
    for (const mask of holdings.masks) {
      unknown.images.add(mask);
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }

  for (const image of surveyor.inkSensitive) {
    if (isInk(pdf, image.dict.get(key("ColorSpace")))) {
      unknown.images.add(image);
    }
  }
  for (const image of unknown.images) {
    usage.images.delete(image);
  }
  for (const font of heavy) {
    if (!unknown.fonts.has(font)) {
      usage.shownCodes.set(font, shownText.piecesIn(font));
    }
  }
  return usage;
}

/** With its annotations' appearances. The fonts that someone may type with go into `unknown`. */
async function holdingsOf(
  pdf: PdfDocument,
  page: Page,
  finder: HoldingsFinder,
  unknown: Holdings,
): Promise<Holdings> {
  const holdings = await finder.inResourcesOf(page.dict);
  for (const annotation of annotationsOf(pdf, page)) {
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    const styled = holderOf(annotation, "DA");
    const isTypedInto =
      !!styled || kindOf(annotation) === "widget" || nameAt(annotation, "Subtype") === "FreeText";
    for (const { dict } of appearancesOf(annotation)) {
      const own = await finder.inResourcesOf(dict);
      holdings.include(own);
      if (isTypedInto) {
        for (const font of own.fonts) {
          unknown.fonts.add(font);
        }
      }
    }
    // A viewer that does not find a field's font in the form looks for it in the page.
    const style = (isTypedInto && textAt(styled ?? acroFormOf(pdf), "DA")) || "";
    for (const name of await namesIn(style, pdf.pacer)) {
      const font = asDict(resourceNamed([dictAt(page.dict, "Resources")], "Font", name));
      if (font) {
        unknown.fonts.add(font);
      }
    }
  }
  return holdings;
}

/** The fonts that may be trimmed, and those of them that repay following their pages. */
function weighFonts(
  byPage: Map<Page, Holdings>,
  unknown: Holdings,
): Record<"heavy" | "worthFollowing", Set<PDFDict>> {
  const wholePrograms = new Set([...unknown.fonts].map(programOf));
  const contentBytes = new Map<PDFDict, number>();
  for (const [page, { fonts }] of byPage) {
    const bytes = storedContentBytes(page.dict);
    for (const font of fonts) {
      contentBytes.set(font, (contentBytes.get(font) ?? 0) + bytes);
    }
  }
  const [heavy, worthFollowing] = [new Set<PDFDict>(), new Set<PDFDict>()];
  for (const [font, bytes] of contentBytes) {
    const program = programOf(font);
    const weight = program?.getContentsSize() ?? 0;
    if (weight < LEAST_PROGRAM_BYTES || wholePrograms.has(program)) {
      continue;
    }
    heavy.add(font);
    if (bytes <= weight * CONTENT_PER_PROGRAM_BYTE) {
      worthFollowing.add(font);
    }
  }
  return { heavy, worthFollowing };
}

/** Follows the page and every appearance on it, and notes their images. */
async function follow(
  pdf: PdfDocument,
  page: Page,
  surveyor: Surveyor,
  { surveys, images }: Usage,
  unknown: Holdings,
): Promise<FollowedContent[]> {
  const drawings: FollowedContent[] = [];
  async function note(drawing: FollowedContent, placement: Matrix | undefined): Promise<void> {
    drawings.push(drawing);
    for (const { stream, matrix } of drawing.uses) {
      const uses = images.get(stream) ?? [];
      images.set(stream, uses);
      if (placement) {
        uses.push({ page, matrix: multiply(matrix, placement) });
      } else {
        unknown.images.add(stream);
      }
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  }

  const content = await surveyor.followPage(page);
  surveys.set(page, content.survey);
  await note(content, IDENTITY);
  const scopes = [dictAt(page.dict, "Resources")];
  for (const annotation of annotationsOf(pdf, page)) {
    for (const form of appearancesOf(annotation)) {
      await note(await surveyor.followForm(form, scopes), placementOf(form, annotation));
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  return drawings;
}

/** An appearance is stretched onto its annotation's Rect (ISO 32000-2, 12.5.5). */
function placementOf(form: PDFStream, annotation: PDFDict): Matrix | undefined {
  const [rect, bounds] = [boxAt(annotation, "Rect"), boxAt(form.dict, "BBox")];
  const drawn = bounds && transformBox(bounds, ownMatrix(form));
  return rect && drawn && !isEmpty(drawn) ? multiply(ownMatrix(form), fit(drawn, rect)) : undefined;
}

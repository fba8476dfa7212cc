/** Prepares a document into units. Each kind is found once, and only when some settings need it. */
import type { PDFObject, PDFStream } from "@cantoo/pdf-lib";
import type { Page } from "@/engine/pdf/document";
import type { Matrix } from "@/engine/pdf/geometry";
import { pacedEach, pacedFilter } from "@/engine/pdf/paced";
import type { Pacer } from "@/engine/pdf/pacer";
import type { Survey } from "@/engine/pdf/survey";
import { findUsage } from "@/engine/pdf/usage";
import { trimFonts } from "@/engine/steps/fonts/trimFonts";
import { leastJpegBytes } from "@/engine/steps/images/imageSet";
import { findImages, hasOneBitMask } from "@/engine/steps/images/findImages";
import { type Candidate, findCandidates } from "@/engine/steps/rasterize/candidates";
import { picturePixels } from "@/engine/steps/rasterize/picture";
import type { Workbench } from "@/engine/workbench/workbench";
import { type CompressSettings, isWorthTheLoss } from "@/rules/presets";
import { imageUnit, type ImageUnit } from "./imageUnit";
import { pageUnit, type PageUnit, sparingUndecodable } from "./pageUnit";
import { PageWeights } from "./pageWeights";
import { hasOnlyImages, wholePageJpeg } from "./scanPages";

/** A page that is one JPEG. It needs no rendering, since that image's unit is its picture. */
interface ScanPage {
  candidate: Candidate;
  unit: ImageUnit;
  matrix: Matrix;
  hasOnlyImages: boolean;
}

/** The units that some settings may change. */
export interface Scope {
  settings: CompressSettings;
  /** Each font object's trimmed successor. Fonts are never sampled. */
  fonts: Map<PDFObject, PDFObject>;
  images: ImageUnit[];
  pages: PageUnit[];
  scans: ScanPage[];
  /** Some page was to be a picture, and cannot for want of a font. */
  sparesPagesForFonts: boolean;
}

function once<Value>(work: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => (result ??= work());
}

export class Units {
  readonly weights = once(() => PageWeights.of(this.bench.pdf));
  private readonly usage = once(() => findUsage(this.bench.pdf));
  private readonly fonts = {
    trimmed: once(async () => trimFonts(this.bench, await this.usage(), { dropsHints: false })),
    unhinted: once(async () => trimFonts(this.bench, await this.usage(), { dropsHints: true })),
  };
  private readonly images = once(async () => {
    const { pdf } = this.bench;
    const units = new Map<PDFStream, ImageUnit>();
    await pacedEach(pdf.pacer, await findImages(pdf, await this.usage()), (image) =>
      units.set(image.stream, imageUnit(this.bench, image)),
    );
    return units;
  });
  private readonly allPages = once(() => this.findPages(this.bench.pdf.pages));
  private readonly imagesOnlyPages = once(async () => {
    const { pdf } = this.bench;
    const [{ surveys }, images] = [await this.usage(), await this.images()];
    const pages = await pacedFilter(pdf.pacer, pdf.pages, (page) => {
      const survey = surveys.get(page);
      return !!survey && hasOnlyImages(pdf, page, survey) && suitsJpeg(survey, images);
    });
    const { scans, pages: rendered } = await this.findPages(pages);
    // One image, shrunk where it stands, is never larger than a picture of the page around it.
    const hasSeveral = ({ candidate: { survey } }: PageUnit): boolean =>
      survey?.images.length !== 1 || !survey.images[0]?.stream;
    return {
      scans,
      pages: rendered.filter(hasSeveral).map((unit) => sparingUndecodable(this.bench, unit)),
    };
  });

  constructor(private readonly bench: Workbench) {}

  get pacer(): Pacer {
    return this.bench.pdf.pacer;
  }

  async scopeOf(settings: CompressSettings): Promise<Scope> {
    const { images: rule, pictures } = settings;
    const { pacer } = this;
    await pacer.rest();
    const images = rule ? [...(await this.images()).values()] : [];
    const scope: Scope = {
      settings,
      fonts: new Map(),
      images,
      pages: [],
      scans: [],
      sparesPagesForFonts: false,
    };
    if (rule && pictures !== "none") {
      Object.assign(
        scope,
        await (pictures === "imagesOnly" ? this.imagesOnlyPages() : this.allPages()),
      );
    }
    const rendered = new Set(scope.pages.flatMap(({ pages }) => pages));
    const drawableCount = scope.scans.reduce(
      (sum, { candidate }) => sum + candidate.alike.size,
      rendered.size,
    );
    const areAllDrawable = drawableCount === this.bench.pdf.pages.length;
    scope.sparesPagesForFonts =
      (pictures === "all" || pictures === "whereSmaller") && !areAllDrawable;
    if (pictures === "all") {
      scope.images = images.filter(({ pages }) => !pages.every((page) => rendered.has(page)));
    } else if (rule) {
      scope.pages = await pacedFilter(pacer, scope.pages, ({ candidate, weight }) =>
        isWorthTheLoss(weight, leastJpegBytes(picturePixels(candidate, rule.dpi))),
      );
    }
    if (settings.fonts !== "whole" && !(pictures === "all" && areAllDrawable)) {
      scope.fonts = await this.fonts[settings.fonts]();
    }
    return scope;
  }

  private async findPages(pages: Page[]): Promise<Pick<Scope, "pages" | "scans">> {
    const { bench } = this;
    const [{ surveys }, images] = [await this.usage(), await this.images()];
    const found: Pick<Scope, "pages" | "scans"> = { pages: [], scans: [] };
    for (const candidate of await findCandidates(bench, pages, surveys)) {
      const jpeg = wholePageJpeg(candidate);
      const unit = jpeg && images.get(jpeg.stream);
      const alike = [...candidate.alike.keys()];
      if (unit) {
        const isBare = alike.every((page) => hasOnlyImages(bench.pdf, page, candidate.survey));
        found.scans.push({ candidate, unit, matrix: jpeg.matrix, hasOnlyImages: isBare });
      } else {
        found.pages.push(pageUnit(bench, candidate, (await this.weights()).weigh(alike)));
      }
      if (bench.pdf.pacer.isDue) {
        await bench.pdf.pacer.rest();
      }
    }
    return found;
  }
}

/** None of the page's images is one-bit, under a one-bit mask or a graphic, which a picture would blur. */
function suitsJpeg({ images }: Survey, units: Map<PDFStream, ImageUnit>): boolean {
  return images.every(
    ({ stream, isBilevel }) =>
      !isBilevel &&
      (!stream || (!hasOneBitMask(stream.dict) && units.get(stream)?.image.kind !== "graphic")),
  );
}

/** Finds the pages that may become pictures, and what each weighs as it is. */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { contentStreams, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { key } from "@/engine/pdf/objects";
import { cameraPhotoDpi, isImagePage, type SoleJpeg, soleJpeg } from "@/engine/pdf/pageKinds";
import { identitySpelling, serialize } from "@/engine/pdf/serializer";
import { type Survey, surveyPage } from "@/engine/pdf/survey";
import { type Overlay, planOverlays } from "@/engine/steps/bakeAppearances";
import type { Workbench } from "@/engine/steps/workbench";
import type { PictureRule } from "@/rules/presets";
import { type Inventory, takeInventories } from "./inventory";

/** A page whose images weigh more counts as an image page, however little of it they cover. */
const HEAVY_IMAGES_BYTES = 500_000;
const LOOK_ENTRIES = ["Contents", "Resources", "MediaBox", "CropBox", "UserUnit", "Group"].map(key);

/** One picture's worth: a page, and any others that look exactly like it. */
export interface Candidate {
  page: Page;
  overlay: Overlay;
  /** With `page` first. */
  alike: Map<Page, Overlay>;
  isImagePage: boolean;
  /** Its streams' bytes, each shared out among the pages that use it. */
  weight: number;
  hasLayers: boolean;
  soleJpeg: SoleJpeg | undefined;
  cameraPhotoDpi: number | undefined;
}

type PageFacts = Omit<Candidate, "overlay" | "alike"> & { needsSystemFont: boolean };

/** A page that needs a font which the file lacks is left out, and noted among the limitations. */
export async function findCandidates(
  bench: Workbench,
  scope: PictureRule["pages"],
  pages = bench.pdf.pages,
): Promise<Candidate[]> {
  const { pdf } = bench;
  const chosen = new Map<Page, PageFacts>();
  for (const [page, inventory] of await takeInventories(pdf, pages)) {
    const facts = await examine(pdf, page, inventory);
    if (scope === "all" || facts.isImagePage) chosen.set(page, facts);
    if (pdf.pacer.isDue) await pdf.pacer.rest();
  }

  const overlays = await planOverlays(bench, [...chosen.keys()], {
    isWanted: isBaked,
    keepsPrintOnly: false,
  });
  const spelling = identitySpelling(pdf);
  const byLook = new Map<string, Candidate>();
  for (const [page, overlay] of overlays) {
    if (pdf.pacer.isDue) await pdf.pacer.rest();
    const facts = chosen.get(page);
    const form = overlay.form && pdf.context.lookup(overlay.form, PDFStream);
    const overlaySurvey = form && (await surveyPage(pdf, page, form));
    if (!facts || facts.needsSystemFont || overlaySurvey?.needsSystemFont) {
      bench.limitations.add("pagesKeptForFonts");
      continue;
    }
    const entries = [...LOOK_ENTRIES.map((name) => page.dict.get(name)), overlay.form];
    const look = serialize(pdf.context.obj(entries), spelling);
    const candidate = byLook.get(look) ?? { ...facts, overlay, alike: new Map(), weight: 0 };
    candidate.alike.set(page, overlay);
    candidate.weight += facts.weight;
    byLook.set(look, candidate);
  }
  return [...byLook.values()];
}

async function examine(pdf: PdfDocument, page: Page, inventory: Inventory): Promise<PageFacts> {
  const survey = await surveyIfNeeded(pdf, page, inventory);
  const images = survey?.images ?? [];
  const imageBytes = images.reduce((sum, image) => sum + image.inlineBytes, inventory.imageWeight);
  return {
    page,
    isImagePage:
      Math.min(imageBytes, inventory.weight) > HEAVY_IMAGES_BYTES || isImagePage(page, images),
    weight: inventory.weight,
    hasLayers: inventory.hasLayers,
    soleJpeg: survey && soleJpeg(survey),
    cameraPhotoDpi: survey && cameraPhotoDpi(page, survey),
    needsSystemFont: survey?.needsSystemFont ?? false,
  };
}

/** The page most likely to show the cost: text before scans, and the heaviest if light ones stay. */
export function mostTelling(
  candidates: Candidate[],
  keepSmallerPages: boolean,
): Candidate | undefined {
  const textPages = candidates.filter((candidate) => !candidate.isImagePage);
  const pool = keepSmallerPages || textPages.length === 0 ? candidates : textPages;
  const byWeight = [...pool].sort((a, b) => a.weight - b.weight);
  return keepSmallerPages ? byWeight.at(-1) : byWeight[byWeight.length >> 1];
}

function isBaked(annotation: PDFDict): boolean {
  return kindOf(annotation) === "widget" || kindOf(annotation) === "markup";
}

/** Following every operator is slow, and tells nothing of a page of plain text. */
async function surveyIfNeeded(
  pdf: PdfDocument,
  page: Page,
  inventory: Inventory,
): Promise<Survey | undefined> {
  const isNeeded =
    inventory.mayNeedSystemFont ||
    inventory.hasImageOrForm ||
    (await readContent(contentStreams(page.dict), pdf.pacer)).text.includes("BI");
  return isNeeded ? surveyPage(pdf, page) : undefined;
}

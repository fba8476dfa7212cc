/** Finds the pages that may become pictures, and what each weighs as it is. */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import { artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import { contentStreams, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { dependsOnSystemFont } from "@/engine/pdf/fonts";
import { asDict, key, nameAt } from "@/engine/pdf/objects";
import { cameraPhotoDpi, isImagePage, type SoleJpeg, soleJpeg } from "@/engine/pdf/pageKinds";
import { identitySpelling, serialize } from "@/engine/pdf/serializer";
import { type Survey, surveyPage } from "@/engine/pdf/survey";
import { type Overlay, planOverlays } from "@/engine/steps/bakeAppearances";
import type { Workbench } from "@/engine/steps/workbench";
import type { PictureRule } from "@/rules/presets";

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
  soleJpeg: SoleJpeg | undefined;
  cameraPhotoDpi: number | undefined;
}

interface Inventory {
  streams: PDFStream[];
  mayNeedSystemFont: boolean;
}

export async function findCandidates(
  bench: Workbench,
  scope: PictureRule["pages"],
  pages = bench.pdf.pages,
): Promise<Candidate[]> {
  const { pdf } = bench;
  const inventories = new Map<Page, Inventory>();
  const users = new Map<PDFStream, number>();
  for (const page of pages) {
    const inventory = await takeInventory(pdf, page);
    inventories.set(page, inventory);
    for (const stream of inventory.streams) users.set(stream, (users.get(stream) ?? 0) + 1);
  }
  const share = (streams: PDFStream[]): number =>
    streams.reduce((sum, stream) => sum + stream.getContentsSize() / (users.get(stream) ?? 1), 0);

  const chosen = new Map<
    Page,
    Omit<Candidate, "overlay" | "alike"> & { needsSystemFont: boolean }
  >();
  for (const [page, inventory] of inventories) {
    if (pdf.pacer.isDue) await pdf.pacer.rest();
    const survey = await surveyIfNeeded(pdf, page, inventory);
    const images = inventory.streams.filter(({ dict }) => nameAt(dict, "Subtype") === "Image");
    const isImage = share(images) > HEAVY_IMAGES_BYTES || isImagePage(page, survey?.images ?? []);
    if (scope === "image" && !isImage) continue;
    chosen.set(page, {
      page,
      isImagePage: isImage,
      weight: share(inventory.streams),
      soleJpeg: survey && soleJpeg(survey),
      cameraPhotoDpi: survey && cameraPhotoDpi(page, survey),
      needsSystemFont: survey?.needsSystemFont ?? false,
    });
  }

  const overlays = await planOverlays(bench, [...chosen.keys()], isBaked);
  const spelling = identitySpelling(pdf);
  const byLook = new Map<string, Candidate>();
  for (const [page, overlay] of overlays) {
    if (pdf.pacer.isDue) await pdf.pacer.rest();
    const facts = chosen.get(page);
    const form = overlay.form && pdf.context.lookup(overlay.form, PDFStream);
    if (
      !facts ||
      facts.needsSystemFont ||
      (form && (await surveyPage(pdf, page, form)).needsSystemFont)
    ) {
      bench.limitations.add("pagesKeptForFonts");
      continue;
    }
    const look = serialize(
      pdf.context.obj([...LOOK_ENTRIES.map((name) => page.dict.get(name)), overlay.form]),
      spelling,
    );
    const candidate = byLook.get(look) ?? { ...facts, overlay, alike: new Map(), weight: 0 };
    candidate.alike.set(page, overlay);
    candidate.weight += facts.weight;
    byLook.set(look, candidate);
  }
  return [...byLook.values()];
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

async function takeInventory(pdf: PdfDocument, page: Page): Promise<Inventory> {
  const inventory: Inventory = { streams: [], mayNeedSystemFont: false };
  await walkArtwork(pdf, artworkRoots(page), {
    visit({ object }) {
      if (object instanceof PDFStream) inventory.streams.push(object);
      const dict = asDict(object);
      if (dict?.has(key("BaseFont"))) inventory.mayNeedSystemFont ||= dependsOnSystemFont(dict);
    },
  });
  return inventory;
}

/** Following every operator is slow, and tells nothing of a page of plain text. */
async function surveyIfNeeded(
  pdf: PdfDocument,
  page: Page,
  inventory: Inventory,
): Promise<Survey | undefined> {
  const isNeeded =
    inventory.mayNeedSystemFont ||
    inventory.streams.some(({ dict }) =>
      ["Image", "Form"].includes(nameAt(dict, "Subtype") ?? ""),
    ) ||
    (await readContent(contentStreams(page.dict), pdf.pacer)).text.includes("BI");
  return isNeeded ? surveyPage(pdf, page) : undefined;
}

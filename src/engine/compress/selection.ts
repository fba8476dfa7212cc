/** Chooses which encodings go into the copy, and puts them in their places. */
import { type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import type { Page } from "@/engine/pdf/document";
import type { Candidate } from "@/engine/steps/rasterize/candidates";
import { type Picture, replacePages } from "@/engine/steps/rasterize/replacePages";
import { withdrawBrokenClaims } from "@/engine/steps/withdrawBrokenClaims";
import type { Workbench } from "@/engine/steps/workbench";
import { isWorthTheLoss } from "@/rules/presets";
import type { ImageUnit } from "./imageUnit";
import type { PageUnit } from "./pageUnit";
import type { PageWeights } from "./pageWeights";
import type { Encoding, Encodings, Unit } from "./unit";
import type { Scope, Units } from "./units";

export interface Selection {
  scope: Scope;
  pictures: Map<Candidate, Picture>;
  /** Those that some page still shows. */
  images: Map<ImageUnit, Encoding>;
  /** The images, and the pages that were rendered. */
  taken: Map<Unit, Encoding>;
  /** Some page that is no picture has an image with less detail. */
  shrinksImages: boolean;
}

export async function select(units: Units, scope: Scope, encodings: Encodings): Promise<Selection> {
  const takesAll = scope.settings.pictures === "all";
  const isComparing = !takesAll && scope.pages.length > 0;
  const rendered = encodedOf(
    isComparing ? smallerAsPictures(scope, encodings, await units.weights()) : scope.pages,
    encodings,
  );
  const pictures = new Map<Candidate, Picture>(
    [...rendered].map(([{ candidate }, { object }]) => [candidate, { object }]),
  );
  const gone = pagesOf(pictures);
  for (const { candidate, unit, matrix, hasOnlyImages } of scope.scans) {
    if (takesAll || (hasOnlyImages && encodings.get(unit))) {
      pictures.set(candidate, { object: unit.image.stream, matrix });
    }
  }

  const images = encodedOf(
    scope.images.filter(({ pages }) => pages.some((page) => !gone.has(page))),
    encodings,
  );
  const pictured = pagesOf(pictures);
  return {
    scope,
    pictures,
    images,
    taken: new Map<Unit, Encoding>([...images, ...rendered]),
    shrinksImages: [...images.keys()].some(
      ({ image, pages }) => image.kind !== "oneBit" && pages.some((page) => !pictured.has(page)),
    ),
  };
}

export async function apply(
  bench: Workbench,
  { scope, images, pictures, shrinksImages }: Selection,
): Promise<void> {
  const { pdf, limitations } = bench;
  await replacePages(bench, pictures);
  for (const [object, successor] of scope.fonts) {
    pdf.replace(object, successor);
  }
  for (const [{ image }, { object }] of images) {
    pdf.replace(image.stream, object);
  }
  if (shrinksImages) {
    limitations.add("imagesShrunk");
  }
  if (scope.sparesPagesForFonts) {
    limitations.add("pagesKeptForFonts");
  }
  await withdrawBrokenClaims(bench);
}

/** Words that become a picture change more than any image does. Null when no page changes. */
export function mostChangedPage({ pictures, taken }: Selection): number | null {
  const changes = new Map<Page, number>();
  for (const [{ pages, weight }, { bytes }] of taken) {
    for (const page of pages) {
      changes.set(page, (changes.get(page) ?? 0) + Math.abs(weight - bytes) / pages.length);
    }
  }
  const wordy = [...pictures.keys()]
    .filter(({ survey }) => !survey?.isOnlyImages)
    .map(({ page }) => page);
  const pool = wordy.length > 0 ? wordy : [...changes.keys(), ...pagesOf(pictures)];
  const [first] = pool.sort(
    (a, b) => (changes.get(b) ?? 0) - (changes.get(a) ?? 0) || a.index - b.index,
  );
  return first?.index ?? null;
}

/**
 * A picture is held against its page with fonts trimmed and images shrunk. A stream that some
 * staying page also uses is no saving, so each page that stays may make others stay too.
 */
function smallerAsPictures(scope: Scope, encodings: Encodings, weights: PageWeights): PageUnit[] {
  const sizes = shrunkSizes(scope, encodings);
  let chosen = scope.pages;
  for (let count = Infinity; chosen.length < count;) {
    count = chosen.length;
    const leaving = new Set(chosen.flatMap(({ pages }) => pages));
    for (const stream of weights.streamsOf(weights.pages.filter((page) => !leaving.has(page)))) {
      sizes.set(stream, 0);
    }
    chosen = chosen.filter((unit) =>
      isWorthTheLoss(weights.weigh(unit.pages, sizes), encodings.get(unit)?.bytes ?? Infinity),
    );
  }
  return chosen;
}

function shrunkSizes({ fonts, images }: Scope, encodings: Encodings): Map<PDFObject, number> {
  const sizes = new Map<PDFObject, number>();
  for (const [object, successor] of fonts) {
    if (successor instanceof PDFStream) {
      sizes.set(object, successor.getContentsSize());
    }
  }
  for (const [{ image }, { bytes }] of encodedOf(images, encodings)) {
    sizes.set(image.stream, bytes);
    if (image.ownMask) {
      sizes.set(image.ownMask, 0);
    }
  }
  return sizes;
}

function encodedOf<Kind extends Unit>(units: Kind[], encodings: Encodings): Map<Kind, Encoding> {
  return new Map(
    units.flatMap((unit) => {
      const encoding = encodings.get(unit);
      return encoding ? [[unit, encoding] as const] : [];
    }),
  );
}

function pagesOf(pictures: Map<Candidate, Picture>): Set<Page> {
  return new Set([...pictures.keys()].flatMap(({ alike }) => [...alike.keys()]));
}

/** Chooses which encodings go into the copy, and puts them in their places. */
import { type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import type { Page } from "@/engine/pdf/document";
import { pacedEach, pacedFilter } from "@/engine/pdf/paced";
import { mergeEqual } from "@/engine/steps/deduplicate";
import type { Candidate } from "@/engine/steps/rasterize/candidates";
import { type Picture, replacePages } from "@/engine/steps/rasterize/replacePages";
import { withdrawBrokenClaims } from "@/engine/steps/withdrawBrokenClaims";
import type { Workbench } from "@/engine/workbench/workbench";
import { isWorthTheLoss } from "@/rules/presets";
import type { ImageUnit } from "./imageUnit";
import type { PageUnit } from "./pageUnit";
import type { Encoding, Encodings, Unit } from "./unit";
import type { Scope, Units } from "./units";

/** One that is made partly of predictions can be counted, but not written. */
export interface Selection {
  scope: Scope;
  /** What it was chosen from. */
  encodings: Encodings;
  pictures: Map<Candidate, Picture>;
  /** Those that some page still shows. */
  images: Map<ImageUnit, Encoding>;
  /** The images, and the pages that were rendered. */
  taken: Map<Unit, Encoding>;
  /** Some page that is no picture has an image with less detail. */
  shrinksImages: boolean;
}

export async function select(units: Units, scope: Scope, encodings: Encodings): Promise<Selection> {
  const { pacer } = units;
  const takesAll = scope.settings.pictures === "all";
  const isComparing = !takesAll && scope.pages.length > 0;
  const rendered = encodedOf(
    isComparing ? await smallerAsPictures(units, scope, encodings) : scope.pages,
    encodings,
  );
  const pictures = new Map<Candidate, Picture>();
  await pacedEach(pacer, rendered, ([{ candidate }, { object }]) =>
    pictures.set(candidate, { object }),
  );
  const gone = pagesOf(pictures);
  for (const { candidate, unit, matrix, hasOnlyImages } of scope.scans) {
    if (takesAll || (hasOnlyImages && encodings.get(unit))) {
      pictures.set(candidate, { object: unit.image.stream, matrix });
    }
  }

  const images = encodedOf(
    await pacedFilter(pacer, scope.images, ({ pages }) => pages.some((page) => !gone.has(page))),
    encodings,
  );
  const pictured = pagesOf(pictures);
  await pacer.rest();
  return {
    scope,
    encodings,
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
  // Images that were coded differently can come out the same. A prediction has no bytes to compare.
  const encoded = [...images.values()].filter(({ marginBytes }) => marginBytes === 0);
  await mergeEqual(
    pdf,
    encoded.map(({ object }) => object),
  );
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
async function smallerAsPictures(
  units: Units,
  scope: Scope,
  encodings: Encodings,
): Promise<PageUnit[]> {
  const weights = await units.weights();
  const sizes = shrunkSizes(scope, encodings);
  const leaving = new Map<Page, PageUnit>();
  await pacedEach(units.pacer, scope.pages, (unit) =>
    unit.pages.forEach((page) => leaving.set(page, unit)),
  );
  const doubtful = new Set(scope.pages);
  function keep(page: Page): void {
    leaving.delete(page);
    for (const stream of weights.streamsOf(page)) {
      const users = sizes.get(stream) === 0 ? [] : weights.usersOf(stream);
      sizes.set(stream, 0);
      for (const user of users) {
        const unit = leaving.get(user);
        if (unit) {
          doubtful.add(unit);
        }
      }
    }
  }

  await pacedEach(units.pacer, weights.pages, (page) => leaving.has(page) || keep(page));
  // A set also yields what is added to it on the way.
  await pacedEach(units.pacer, doubtful, (unit) => {
    doubtful.delete(unit);
    const pictureBytes = encodings.get(unit)?.bytes ?? Infinity;
    if (!isWorthTheLoss(weights.weigh(unit.pages, sizes), pictureBytes)) {
      unit.pages.forEach(keep);
    }
  });
  return scope.pages.filter(({ candidate }) => leaving.has(candidate.page));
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
  const encoded = new Map<Kind, Encoding>();
  for (const unit of units) {
    const encoding = encodings.get(unit);
    if (encoding) {
      encoded.set(unit, encoding);
    }
  }
  return encoded;
}

function pagesOf(pictures: Map<Candidate, Picture>): Set<Page> {
  return new Set([...pictures.keys()].flatMap(({ alike }) => [...alike.keys()]));
}

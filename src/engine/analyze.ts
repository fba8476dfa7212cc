/** Measures what the advisors and the Analysis screen need. Page content is read for 20 pages only. */
import { PDFStream } from "@cantoo/pdf-lib";
import type { Inspection } from "@/types/engine";
import type { Traits } from "@/types/records";
import { allAnnotations, kindOf } from "./pdf/annotations";
import { appearanceRoots, artworkRoots, walkArtwork } from "./pdf/artwork";
import type { PdfDocument } from "./pdf/document";
import {
  allFields,
  hasValue,
  isPushButton,
  isSignatureField,
  listedFields,
  shellOf,
  signatureOf,
} from "./pdf/fields";
import { FONT_FILE_KEYS } from "./pdf/fonts";
import { dictAt, key, nameAt, numberAt } from "./pdf/objects";
import { isImagePage, soleJpeg } from "./pdf/pageKinds";
import { type Survey, surveyPage } from "./pdf/survey";

const SAMPLED_PAGES = 20;
/** The share of sampled pages that makes the whole file one kind. */
const MOST_PAGES = 0.8;
const COMPACT_SCAN_BYTES_PER_PAGE = 250_000;
const CAMERA_SHAPES = [4 / 3, 3 / 2, 16 / 9];
const CAMERA_PIXELS = 3_000_000;

export async function analyze(pdf: PdfDocument): Promise<Inspection> {
  const { security, pages } = pdf;
  const surveys: Survey[] = [];
  const imagePages: Survey[] = [];
  for (const page of pages.slice(0, SAMPLED_PAGES)) {
    const survey = await surveyPage(pdf, page);
    surveys.push(survey);
    if (isImagePage(page, survey.images)) {
      imagePages.push(survey);
    }
  }
  const mostAre = (test: (survey: Survey) => boolean): boolean =>
    imagePages.filter(test).length >= MOST_PAGES * surveys.length;
  const total = (count: (survey: Survey) => number): number =>
    surveys.reduce((sum, survey) => sum + count(survey), 0);
  const characters = total((survey) => survey.characters);

  const kinds = { link: 0, widget: 0, popup: 0, markup: 0 };
  for (const annotation of await allAnnotations(pdf)) {
    kinds[kindOf(annotation)]++;
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  const { hasSignature, ...emptyCounts } = await countFields(pdf);
  const bytes = await weigh(pdf);

  return {
    sizeBytes: pdf.sizeBytes,
    pageCount: pages.length,
    isEncrypted: !!security,
    needsOpenPassword: !!security?.needsOpenPassword,
    hasRestrictions: !!security?.hasRestrictions,
    hasSignature,
    formFieldCount: (await listedFields(pdf)).length,
    annotationCount: kinds.markup,
    imagePageRatio: imagePages.length / surveys.length,
    textCharsPerPage: characters / surveys.length,
    traits: {
      bytes,
      isSearchableScan:
        mostAre(() => true) && total((survey) => survey.invisibleCharacters) > characters / 2,
      isBlackAndWhiteScan:
        mostAre(({ images }) => images.every((image) => image.isBilevel)) &&
        bytes.pictures / pages.length <= COMPACT_SCAN_BYTES_PER_PAGE,
      isPhonePhotos: mostAre(isCameraShot),
      hasLinks: kinds.link > 0,
      isTagged: !!dictAt(pdf.catalog, "StructTreeRoot"),
      ...emptyCounts,
      shell: shellOf(pdf),
    },
  };
}

async function countFields(
  pdf: PdfDocument,
): Promise<{ hasSignature: boolean; emptyFieldCount: number; emptySignatureCount: number }> {
  const counts = { hasSignature: false, emptyFieldCount: 0, emptySignatureCount: 0 };
  for (const field of await allFields(pdf)) {
    if (signatureOf(field)) {
      counts.hasSignature = true;
    } else if (isSignatureField(field)) {
      counts.emptySignatureCount++;
    } else if (!hasValue(field) && !isPushButton(field)) {
      counts.emptyFieldCount++;
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  return counts;
}

/** No paper has a camera's proportions. */
function isCameraShot(survey: Survey): boolean {
  const [width = 0, height = 0] = ["Width", "Height"].map((side) =>
    numberAt(soleJpeg(survey)?.stream.dict, side),
  );
  const shape = Math.max(width, height) / Math.min(width, height);
  return (
    width * height >= CAMERA_PIXELS &&
    CAMERA_SHAPES.some((known) => Math.abs(shape - known) < 0.005)
  );
}

async function weigh(pdf: PdfDocument): Promise<Traits["bytes"]> {
  const bytes = { pictures: 0, fonts: 0, content: 0 };
  await walkArtwork(pdf, [...pdf.pages.flatMap(artworkRoots), ...(await appearanceRoots(pdf))], {
    visit({ object, via }) {
      if (!(object instanceof PDFStream)) {
        return;
      }
      if (nameAt(object.dict, "Subtype") === "Image") {
        bytes.pictures += object.getContentsSize();
      } else if (FONT_FILE_KEYS.includes(via) || via === "ToUnicode") {
        bytes.fonts += object.getContentsSize();
      } else if (via === "" || object.dict.has(key("BBox"))) {
        bytes.content += object.getContentsSize();
      }
    },
  });
  return {
    ...bytes,
    other: Math.max(0, pdf.sizeBytes - bytes.pictures - bytes.fonts - bytes.content),
  };
}

/** A page that may become a picture. */
import { isImagePage } from "@/engine/pdf/pageKinds";
import { storeImages, weightOf } from "@/engine/steps/images/imageSet";
import { pixelCount } from "@/engine/steps/images/findImages";
import { isDecodable } from "@/engine/steps/images/intact";
import type { Candidate } from "@/engine/steps/rasterize/candidates";
import { drawPicture, picturePixels } from "@/engine/steps/rasterize/picture";
import type { Workbench } from "@/engine/workbench/workbench";
import type { ImageRule } from "@/rules/presets";
import { isSlowToDecode } from "./slowUnits";
import { streamOfWeight, type Unit } from "./unit";

const IMAGE_ENTRIES = {
  Subtype: "Image",
  Width: 1000,
  Height: 1000,
  BitsPerComponent: 8,
  Filter: "DCTDecode",
  ColorSpace: "DeviceRGB",
};

export interface PageUnit extends Unit {
  candidate: Candidate;
}

export function pageUnit(bench: Workbench, candidate: Candidate, weight: number): PageUnit {
  const { pdf } = bench;
  const { page, survey, alike } = candidate;
  const extent = ({ dpi }: ImageRule): number => {
    const { width, height } = picturePixels(candidate, dpi);
    return width * height;
  };
  const standInDict = pdf.context.obj(IMAGE_ENTRIES);
  return {
    candidate,
    pages: [...alike.keys()],
    weight,
    kind: isImagePage(page, survey?.images ?? []) ? "image page" : "page",
    density: weight / alike.size,
    sourcePixels: (survey?.images ?? []).reduce(
      (sum, { stream }) => sum + (stream ? pixelCount(stream) : 0),
      0,
    ),
    isSlow: !!survey?.images.some(({ stream }) => stream && isSlowToDecode(stream)),
    ruleFor: (rule) => rule,
    extent,
    async encode(rule, append, signal) {
      const encoded = await drawPicture(bench, candidate, rule, signal);
      const object = await storeImages(pdf, encoded, append);
      return { object, bytes: weightOf(encoded), marginBytes: 0, isLayered: false };
    },
    standIn: (bytes) => streamOfWeight(standInDict, bytes),
  };
}

/** The same, but the page stays if one of its images cannot be decoded, which a picture would leave out. */
export function sparingUndecodable(bench: Workbench, unit: PageUnit): PageUnit {
  return {
    ...unit,
    async encode(rule, append, signal) {
      for (const stream of new Set(unit.candidate.survey?.images.map((image) => image.stream))) {
        if (stream && !(await isDecodable(bench, stream, signal))) {
          return undefined;
        }
      }
      return unit.encode(rule, append, signal);
    },
  };
}

/** An image that is shrunk where it stands. */
import { passesAsRgb } from "@/engine/pdf/colour";
import { filtersOf } from "@/engine/pdf/filters";
import { key, removeEntries } from "@/engine/pdf/objects";
import { storeImages } from "@/engine/steps/images/imageSet";
import { neededPixels, type SourceImage } from "@/engine/steps/images/findImages";
import {
  dpiFor,
  isWorthShrinking,
  shrinkImage,
  weightWith,
} from "@/engine/steps/images/shrinkImage";
import type { Workbench } from "@/engine/workbench/workbench";
import { isSlowToDecode } from "./slowUnits";
import { streamOfWeight, type Unit } from "./unit";

export interface ImageUnit extends Unit {
  image: SourceImage;
}

export function imageUnit(bench: Workbench, image: SourceImage): ImageUnit {
  const { pdf } = bench;
  const { stream, pages, weight } = image;
  const sourcePixels = image.width * image.height;
  const density = weight / sourcePixels;
  const standInDict = stream.dict.clone();
  if (image.ownMask) {
    removeEntries(standInDict, "SMask");
  }
  if (!passesAsRgb(pdf, standInDict.get(key("ColorSpace")))) {
    standInDict.set(key("ColorSpace"), key("DeviceRGB"));
  }
  return {
    image,
    pages,
    weight,
    kind: [
      image.kind,
      filtersOf(stream.dict).at(-1)?.name,
      image.mayBeScan,
      !!image.ownMask,
    ].join(),
    density,
    sourcePixels,
    isSlow: isSlowToDecode(stream),
    ruleFor: (rule) => (image.kind === "graphic" && rule.forGraphics) || rule,
    extent(rule) {
      const { width, height } = neededPixels(image, image.inches, dpiFor(image, rule));
      // Fewer pixels, or fewer bytes to a pixel, each give a little less than their share.
      return image.kind === "oneBit" ? weight : (width * height) ** 0.85 * Math.sqrt(density);
    },
    async encode(rule, append, signal) {
      const encoded = await shrinkImage(bench, image, rule, signal);
      return (
        encoded && {
          object: await storeImages(pdf, encoded, append, stream.dict),
          bytes: weightWith(image, encoded),
          marginBytes: 0,
          isLayered: !!encoded.isLayered,
        }
      );
    },
    standIn: (bytes, rule) =>
      isWorthShrinking(image, bytes, rule) ? streamOfWeight(standInDict, bytes) : undefined,
  };
}

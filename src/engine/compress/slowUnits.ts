/**
 * An enormous lossless image takes seconds to decode, and as long again for each rule. Where several
 * rules are forecast, its unit is encoded at the first, and the others are scaled from that.
 */
import type { PDFStream } from "@cantoo/pdf-lib";
import { isJpeg } from "@/engine/pdf/jpeg";
import { numberAt } from "@/engine/pdf/objects";
import { pixelCount } from "@/engine/steps/images/findImages";
import type { ImageRule } from "@/rules/presets";
import type { Encodings, Unit } from "./unit";

/** More than A4 has at 600 dpi. */
const SLOW_PIXELS = 50_000_000;
const MARGIN = 0.35;

export function isSlowToDecode(image: PDFStream): boolean {
  const bits = numberAt(image.dict, "BitsPerComponent") ?? 1;
  return pixelCount(image) > SLOW_PIXELS && bits > 1 && !isJpeg(image);
}

/** The rule at which each slow unit is first wanted. */
export function firstRulesOfSlow(wanted: Map<ImageRule, Set<Unit>>): Map<Unit, ImageRule> {
  const firstRules = new Map<Unit, ImageRule>();
  for (const [rule, units] of wanted) {
    for (const unit of units) {
      if (unit.isSlow && !firstRules.has(unit)) {
        firstRules.set(unit, rule);
      }
    }
  }
  return firstRules;
}

export function scaleToLaterRules(
  firstRules: Map<Unit, ImageRule>,
  predictions: Map<ImageRule, Encodings>,
): void {
  for (const [unit, first] of firstRules) {
    const knownBytes = predictions.get(first)?.get(unit)?.bytes ?? unit.weight;
    for (const [rule, encodings] of predictions) {
      if (rule !== first) {
        const bytes = (knownBytes * unit.extent(rule)) / unit.extent(first);
        const object = unit.standIn(bytes, rule);
        encodings.set(
          unit,
          object && { object, bytes, marginBytes: bytes * MARGIN, isLayered: false },
        );
      }
    }
  }
}

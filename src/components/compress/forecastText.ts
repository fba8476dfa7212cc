/** A forecast in words. */
import type { Wording } from "@/lang/wording";
import { leastBytesOf } from "@/rules/forecastAdvice";
import { leastTarget, type Target } from "@/rules/target";
import type { ChoiceForecast, FitForecast } from "@/types/forecast";

/** With more losses than these, a card names the first, so that it keeps its height. */
const NAMED_LOSSES = 2;

/** "7.9 MB", or "about 7.9 MB" where only some pages were measured. */
export function sizeText(
  { words, format }: Wording,
  { bytes, isExact }: Pick<ChoiceForecast, "bytes" | "isExact">,
  target: Target | null,
): string {
  const size = format.size(bytes, target);
  return isExact ? size : words.compress.about(size);
}

/** What Fit will cost this file. Until that is measured, what it costs any file. */
export function fitCostText({ words, format }: Wording, fit: FitForecast | null): string {
  const text = words.compress.fit;
  if (!fit) {
    return text.effect;
  }
  const leastBytes = leastBytesOf(fit);
  if (leastBytes !== null) {
    return words.compress.leastSize(format.target(leastTarget(leastBytes)));
  }
  if (fit.usesLayers) {
    return text.layers;
  }
  return fit.imageDpi === null ? text.lossless : text.images(format.number(fit.imageDpi));
}

/** What this file gives up to a preset that makes a picture of every page. */
export function pictureCostText(
  { words, format }: Wording,
  measured: ChoiceForecast | null,
): string {
  const text = words.compress.cost;
  if (!measured) {
    return text.unknown;
  }
  const losses = measured.losses.map((loss) => words.compress.losses[loss]);
  const [first, ...others] = losses;
  if (first === undefined) {
    return measured.picturePageCount > 0 ? text.sharpness : text.noPictures;
  }
  return losses.length > NAMED_LOSSES
    ? text.givesUpMore(first, format.number(others.length))
    : text.givesUp(losses);
}

/** The warning before a run that is measured to make pictures. */
export function pictureWarningText(
  { words, format }: Wording,
  { picturePageCount, losses }: ChoiceForecast,
  pageCount: number,
): { title: string; warning: string } {
  const text = words.options.rasterize;
  const named = losses.map((loss) => words.compress.losses[loss]);
  return {
    title:
      picturePageCount < pageCount
        ? text.somePages(format.number(picturePageCount), format.number(pageCount))
        : text.allPages,
    warning: named.length > 0 ? text.loses(named) : text.losesSharpness,
  };
}

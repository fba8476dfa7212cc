/** What compress is measured to give, before it runs. */
import { z } from "zod";
import { PICTURE_LOSSES, PRESETS } from "./vocabulary";

const count = z.number().int().nonnegative();

const choiceForecastSchema = z.object({
  /** What would be written. At or over the source's size, a run ends with no gain. */
  bytes: count,
  /** How far off that may be, from how much the sampled images and pages differ. */
  marginBytes: count,
  /** Nothing was predicted: every image and page that changes was really encoded. */
  isExact: z.boolean(),
  picturePageCount: count,
  /** What those pages really have to lose. */
  losses: z.array(z.enum(PICTURE_LOSSES)),
  /** Some page that stays as it is has an image with less detail. */
  shrinksImages: z.boolean(),
});
export type ChoiceForecast = z.infer<typeof choiceForecastSchema>;

export const forecastSchema = z.record(
  z.enum(PRESETS),
  choiceForecastSchema.extend({ keepingSmallerPages: choiceForecastSchema }),
);
export type Forecast = z.infer<typeof forecastSchema>;

export type Verdict = "fits" | "mayFit" | "over";

/** What Fit would do for one target. */
export interface FitForecast {
  verdict: Verdict;
  /** Of the rung that it would start from. */
  bytes: number;
  isExact: boolean;
  /** What photos come down to. Null when every page will look exactly as it does. */
  imageDpi: number | null;
  usesLayers: boolean;
  /** A target that Fit can reach. Null when it reaches this one. */
  leastBytes: number | null;
}

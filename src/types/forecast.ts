/** The sizes that compress is measured to give, before it runs. */
import { z } from "zod";
import { PRESETS } from "./vocabulary";

const count = z.number().int().nonnegative();

const presetForecastSchema = z.object({
  /** What the preset would write. At or over the source's size, a run ends with no gain. */
  bytes: count,
  bytesKeepingSmallerPages: count,
  picturePageCount: count,
  /** Nothing was sampled: the preset makes no picture, or every page was measured. */
  isExact: z.boolean(),
});
export type PresetForecast = z.infer<typeof presetForecastSchema>;

export const forecastSchema = z.record(z.enum(PRESETS), presetForecastSchema);
export type Forecast = z.infer<typeof forecastSchema>;

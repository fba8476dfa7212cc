import type { Wording } from "@/lang/wording";
import { type Choice, forecastBytes } from "@/rules/forecastAdvice";
import type { Forecast } from "@/types/forecast";

/** "7.9 MB", or "about 7.9 MB" where only some pages were measured. */
export function forecastText(
  { words, format }: Wording,
  forecast: Forecast,
  choice: Choice,
): string {
  const size = format.size(forecastBytes(forecast, choice));
  return forecast[choice.preset].isExact ? size : words.compress.about(size);
}

/** Measures what each preset, and Fit, would give. */
import type { Workbench } from "@/engine/workbench/workbench";
import { type CompressSettings, presetSettings } from "@/rules/presets";
import type { ChoiceForecast, FitForecast, Forecast } from "@/types/forecast";
import { PRESETS } from "@/types/vocabulary";
import { prepare } from "./compress";
import { Fitter } from "./fit";

export async function forecast(bench: Workbench): Promise<Forecast> {
  const compressor = await prepare(bench);
  const choices = PRESETS.flatMap((preset) =>
    [false, true].map((keepSmallerPages) => presetSettings({ preset, keepSmallerPages })),
  );
  const measured = new Map<CompressSettings, ChoiceForecast>();
  for (const prediction of await compressor.predict([...new Set(choices)])) {
    measured.set(prediction.scope.settings, await compressor.measure(prediction));
  }
  const entries = PRESETS.map((preset, index) => {
    const [plain, keepingSmallerPages] = choices
      .slice(2 * index)
      .map((settings) => measured.get(settings));
    return [preset, { ...plain, keepingSmallerPages }];
  });
  return Object.fromEntries(entries) as Forecast;
}

export async function forecastFit(bench: Workbench, targetBytes: number): Promise<FitForecast> {
  return new Fitter(bench, await prepare(bench), targetBytes).forecast();
}

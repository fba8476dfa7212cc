import type { Preset } from "./vocabulary";

export interface PresetChoice {
  preset: Preset;
  keepSmallerPages: boolean;
}

/** What compress is asked for: a preset, or Fit. */
export type CompressGoal = PresetChoice | { targetBytes: number };

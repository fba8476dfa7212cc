import { describe, expect, test } from "vitest";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import { MB } from "@/rules/sizes";
import { timeLeft } from "@/rules/timeLeft";
import { choiceVerdict, gainedNothing, presetAfter } from "@/rules/verdicts";
import type { Preset } from "@/types/vocabulary";

describe("choiceVerdict", () => {
  test.each([
    [4, "fits"],
    [9.8, "mayFit"],
    [15, "over"],
    [30, "noSmaller"],
    [45, "larger"],
  ])("a 30 MB file forecast at %s MB: %s", (megabytes, verdict) => {
    const bytes = megabytes * MB;
    const each = { bytes, marginBytes: bytes / 10, picturePageCount: 9, isExact: false };
    const forecast = { best: each, balanced: each, smallLegible: each, smallest: each };
    const outlook = { sourceBytes: 30 * MB, forecast, limits: DEFAULT_SETTINGS };
    expect(choiceVerdict(outlook, { preset: "balanced", keepSmallerPages: false })).toBe(verdict);
  });
});

test("only compress can end with no gain", () => {
  expect(gainedNothing("compress", 100, 100)).toBe(true);
  expect(gainedNothing("compress", 100, 99)).toBe(false);
  expect(gainedNothing("flatten", 100, 120)).toBe(false);
});

test.each<[Preset | null, Preset]>([
  [null, "balanced"],
  ["balanced", "smallLegible"],
  ["smallest", "smallest"],
])("after a job at %s, compress offers %s", (preset, next) => {
  const options = { ...defaultOptions("compress", DEFAULT_SETTINGS), preset };
  expect(presetAfter({ options }, "balanced")).toBe(next);
});

test.each([
  [0.5, 1_000, null],
  [0.01, 9_000, null],
  [0.25, 4_000, { count: 15, unit: "seconds" }],
  [1, 4_000, { count: 5, unit: "seconds" }],
  [0.1, 20_000, { count: 3, unit: "minutes" }],
])("time left at %s after %s ms", (fraction, elapsedMs, left) => {
  expect(timeLeft(fraction, elapsedMs)).toEqual(left);
});

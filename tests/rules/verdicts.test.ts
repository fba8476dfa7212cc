import { describe, expect, test } from "vitest";
import { MB } from "@/rules/sizes";
import { timeLeft } from "@/rules/timeLeft";
import { choiceVerdict, shortfall } from "@/rules/verdicts";

describe("choiceVerdict", () => {
  test.each([
    [4, "fits"],
    [9.8, "mayFit"],
    [15, "over"],
    [30, "noGain"],
    [45, "noGain"],
  ])("a 30 MB file forecast at %s MB: %s", (megabytes, verdict) => {
    const bytes = megabytes * MB;
    const each = { bytes, marginBytes: bytes / 10, picturePageCount: 9, isExact: false };
    const forecast = { best: each, balanced: each, smallLegible: each, smallest: each };
    const outlook = { sourceBytes: 30 * MB, forecast };
    expect(choiceVerdict(outlook, { preset: "balanced", keepSmallerPages: false }, 10 * MB)).toBe(
      verdict,
    );
  });
});

test.each([
  ["compress", 1000, "noGain"],
  ["compress", 996, "slightGain"],
  ["compress", 990, null],
  ["flatten", 1200, null],
])("%s from 1000 bytes to %i falls short by %s", (workflow, bytes, short) => {
  expect(shortfall({ workflow }, 1000, bytes)).toBe(short);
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

import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { picturesAhead } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import {
  bearsOutRecommendation,
  forecastFor,
  forecastVerdict,
  noGainAdvice,
  presetNote,
  waysOn,
} from "@/rules/forecastAdvice";
import { MB } from "@/rules/sizes";
import { PRESETS } from "@/types/vocabulary";

/** Sizes in MB, for each preset in order: plain, or [plain, keeping smaller pages]. */
function outlook(source, sizes) {
  const entries = PRESETS.map((preset, index) => {
    const [plain, keeping = plain] = [sizes[index]].flat();
    const sized = (megabytes) => ({
      bytes: megabytes * MB,
      marginBytes: index && megabytes * 1e5,
      isExact: index === 0,
      picturePageCount: index > 1 ? 9 : 0,
      losses: index > 1 ? ["textLost"] : [],
    });
    return [preset, { ...sized(plain), keepingSmallerPages: sized(keeping) }];
  });
  return { sourceBytes: source * MB, forecast: Object.fromEntries(entries) };
}
const choice = (preset, keepSmallerPages = false) => ({ preset, keepSmallerPages });

test("a sampled size near the target only may fit, and an exact one is certain", () => {
  const near = outlook(35, [10, 10.5, 9.5, 9]);
  expect(PRESETS.map((preset) => forecastVerdict(near, choice(preset), 10 * MB))).toEqual([
    "fits",
    "mayFit",
    "mayFit",
    "fits",
  ]);
  expect(forecastVerdict(near, choice("smallest"), 8 * MB)).toBe("over");
});

test.each([
  [3, false],
  [5, true],
  [10, false],
])("at %s MB, a recommendation that is the mildest to fit stands: %s", (target, stands) => {
  const scan = outlook(35, [35, 7, 4, 1.5]);
  expect(bearsOutRecommendation(scan, "smallLegible", target * MB)).toBe(stands);
});

describe("the note on a selected preset", () => {
  const text = outlook(4, [3.5, 2, 190, 3]);
  test.each([
    ["balanced", 10, null],
    ["balanced", 2, null],
    ["balanced", 1, { kind: "over" }],
    ["smallLegible", 3, { kind: "over" }],
    ["smallLegible", 10, { kind: "noGain", instead: choice("smallest") }],
    ["smallest", 10, { kind: "needlessLosses", instead: choice("balanced") }],
  ])("%s for %s MB: %j", (preset, target, note) => {
    expect(presetNote(text, choice(preset), target * MB)).toEqual(note);
  });
});

describe("the warning about pictures", () => {
  const plan = (workflow, options = {}) => ({
    workflow,
    options: { ...defaultOptions(workflow, DEFAULT_SETTINGS), ...options },
  });

  test.each([
    [plan("compress"), "scanned", "possible"],
    [plan("compress"), "mixed", null],
    [plan("compress", { preset: "smallest" }), "textVector", "possible"],
    [plan("compress", { preset: "best" }), "scanned", null],
    [plan("compress", { preset: null, fitsTarget: true }), "scanned", null],
    [plan("correction"), "scanned", null],
    [plan("correction", { allowRasterize: true }), "textVector", "possible"],
    [plan("flatten", { allowRasterize: true }), "scanned", null],
  ])("before measuring (%#)", (planned, type, warning) => {
    expect(picturesAhead(planned, type, null)).toBe(warning);
  });

  test("once measured, is given only where a copy will have pictures", () => {
    const measured = outlook(4, [3.5, 2, 190, 3]);
    const counts = PRESETS.map(
      (preset) =>
        picturesAhead(plan("compress", { preset }), "scanned", measured)?.picturePageCount,
    );
    expect(counts).toEqual([undefined, undefined, undefined, 9]);
  });
});

describe("the ways on from a Fit that cannot be had", () => {
  const scan = outlook(40, [40, 8, 4, 1]);
  const ways = (target, { pageCount = 40, shell = null, made } = {}) =>
    waysOn(scan, {
      source: { sizeBytes: 40 * MB, pageCount },
      analysis: { traits: { shell } },
      targetBytes: target * MB,
      leastBytes: 2_341_000,
      made,
    });

  test("are the least size, splitting the lossless copy, and pictures that fit", () => {
    expect(ways(2)).toEqual({
      least: { kind: "custom", bytes: 2_350_000 },
      beforeSplit: choice("best"),
      pictures: choice("smallest"),
    });
  });

  test("leave out what would not work", () => {
    expect(ways(0.5)).toMatchObject({ beforeSplit: choice("balanced"), pictures: null });
    expect(ways(0.1).beforeSplit).toBeNull();
    expect(ways(2, { pageCount: 1 }).beforeSplit).toBeNull();
    expect(ways(2, { shell: "dynamicXfa" })).toMatchObject({ beforeSplit: null, pictures: null });
  });

  test("never repeat the choice that was made, nor offer a larger copy", () => {
    const made = { choice: choice("smallest"), bytes: 2.1 * MB };
    expect(ways(2, { made })).toEqual({ least: null, beforeSplit: null, pictures: null });
  });
});

describe("advice after no gain", () => {
  test("is the mildest stronger preset that helps", () => {
    expect(noGainAdvice(outlook(10, [10, 12, 6, 3]), choice("best"))).toEqual({
      stronger: "helps",
      choice: choice("smallLegible"),
    });
  });

  test("turns back to Best when pictures only grow", () => {
    const text = outlook(2, [1.7, 1.7, [190, 1.7], [80, 1.7]]);
    expect(noGainAdvice(text, choice("smallLegible"))).toEqual({
      stronger: "wouldNotHelp",
      choice: choice("best"),
    });
  });

  test("admits that nothing helps", () => {
    expect(noGainAdvice(outlook(1, [1, 9, 5, 2]), choice("smallest"))).toEqual({
      stronger: "none",
      choice: null,
    });
  });

  test("never suggests what is forecast to gain nothing", () => {
    const size = fc.integer({ min: 1, max: 20 });
    const sizes = fc.array(fc.tuple(size, size), { minLength: 4, maxLength: 4 });
    const property = fc.property(
      sizes,
      fc.constantFrom(...PRESETS),
      fc.boolean(),
      (all, preset, keeping) => {
        const seen = outlook(10, all);
        const advice = noGainAdvice(seen, choice(preset, keeping));
        expect(advice.choice ? forecastFor(seen.forecast, advice.choice).bytes : 0).toBeLessThan(
          seen.sourceBytes,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

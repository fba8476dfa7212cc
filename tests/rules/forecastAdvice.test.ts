import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  bestIsSmaller,
  forecastBytes,
  forecastFit,
  noGainAdvice,
  secondOpinion,
} from "@/rules/forecastAdvice";
import { PRESETS } from "@/types/vocabulary";

/** Sizes in MB, for each preset in order: plain, or [plain, keeping smaller pages]. */
function outlook(source, sizes, limits = {}) {
  const entries = PRESETS.map((preset, index) => {
    const [plain, keeping = plain] = [sizes[index]].flat();
    const sampled = { picturePageCount: index && 9, isExact: index === 0 };
    const sized = (megabytes) => ({
      bytes: megabytes * 1e6,
      marginBytes: index && megabytes * 1e5,
      ...sampled,
    });
    return [preset, { ...sized(plain), keepingSmallerPages: sized(keeping) }];
  });
  return {
    sourceBytes: source * 1e6,
    forecast: Object.fromEntries(entries),
    limits: { emailLimitMB: 10, uploadLimitMB: 20, ...limits },
  };
}
const choice = (preset, keepSmallerPages = false) => ({ preset, keepSmallerPages });

test("a sampled size near the limit only may fit, and an exact one is certain", () => {
  const near = outlook(35, [10, 10.5, 9.5, 9]);
  expect(PRESETS.map((preset) => forecastFit(near, choice(preset), 10))).toEqual([
    "fits",
    "mayFit",
    "mayFit",
    "fits",
  ]);
  expect(forecastFit(near, choice("smallest"), 8)).toBe("over");
});

test("Best is named where pictures would be larger", () => {
  const text = outlook(2, [1.7, 1.7, 190, 1]);
  expect(PRESETS.map((preset) => bestIsSmaller(text, choice(preset)))).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

describe("the second opinion", () => {
  test("is silent when the recommended preset is the mildest that fits", () => {
    expect(secondOpinion(outlook(15, [15, 3, 2, 1]))).toBeNull();
  });

  test("is silent when the recommended preset does just what Best does", () => {
    const text = outlook(11, [9, 9, 190, 80]);
    Object.assign(text.forecast.balanced, { picturePageCount: 0, isExact: true });
    expect(secondOpinion(text)).toBeNull();
  });

  test("names a milder preset that is enough", () => {
    expect(secondOpinion(outlook(35, [35, 7, 4, 1.5]))).toMatchObject({
      kind: "milderFits",
      choice: choice("balanced"),
    });
  });

  test("aims at the tighter limit, and keeps smaller pages before it goes stronger", () => {
    const report = outlook(15, [15, 2.9, [5.4, 1.4], [1.5, 0.6]], { uploadLimitMB: 2 });
    expect(secondOpinion(report)).toEqual({
      kind: "otherFits",
      choice: choice("smallLegible", true),
      limit: "uploadLimitMB",
    });
  });

  test("says when nothing fits, and what comes closest", () => {
    expect(secondOpinion(outlook(290, [290, 60, 30, 12]))).toMatchObject({
      kind: "noneFits",
      choice: choice("smallest"),
    });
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
        expect(advice.choice ? forecastBytes(seen.forecast, advice.choice) : 0).toBeLessThan(
          seen.sourceBytes,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

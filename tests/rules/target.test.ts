import { expect, test } from "vitest";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import { choiceIn, leastBytesIn, leastTarget, targetOf, withPresentLimit } from "@/rules/target";

test("a target starts as the lower limit", () => {
  expect(targetOf({ target: null }, DEFAULT_SETTINGS)).toEqual({ kind: "emailLimit", bytes: 1e7 });
  expect(targetOf({ target: null }, { emailLimitMB: 10, uploadLimitMB: 2.5 })).toEqual({
    kind: "uploadLimit",
    bytes: 2_500_000,
  });
});

test("a limit follows Settings, and a typed size does not", () => {
  const bytes = (kind) => withPresentLimit({ kind, bytes: 300_000 }, DEFAULT_SETTINGS)?.bytes;
  expect([bytes("uploadLimit"), bytes("custom")]).toEqual([20_000_000, 300_000]);
});

test.each([
  [47_000, 47_000],
  [347_000, 347_000],
  [1_231_000, 1_240_000],
  [12_301_000, 12_400_000],
])("a least size of %i bytes is offered as %i", (least, offered) => {
  expect(leastTarget(least).bytes).toBe(offered);
});

test("only a Fit that could not be had names a least size", () => {
  expect(["CannotFit: 47000", "PageDamaged: 7", null].map(leastBytesIn)).toEqual([
    47_000,
    null,
    null,
  ]);
});

test("only a preset that makes every page a picture keeps smaller pages", () => {
  const options = { ...defaultOptions("compress", DEFAULT_SETTINGS), keepSmallerPages: true };
  const keeps = (preset) => choiceIn({ ...options, preset })?.keepSmallerPages;
  expect([keeps("balanced"), keeps("smallest"), keeps(null)]).toEqual([false, true, undefined]);
});

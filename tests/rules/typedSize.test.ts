import { expect, it } from "vitest";
import { parseSize, parseTarget } from "@/rules/typedSize";

it.each([
  ["2MB", 2_000_000],
  ["500KB", 500_000],
  ["500 kB", 500_000],
  ["500k", 500_000],
  ["1,5 Mo", 1_500_000],
  ["300 ko", 300_000],
  ["2 mégaoctets", 2_000_000],
  ["0,5", 500_000],
  ["0,500", 500_000],
  [".5", 500_000],
  ["2,", 2_000_000],
  ["2.555", 2_555_000],
  ["1.005", 1_005_000],
  ["  10 ", 10_000_000],
  ["٢٫٥", 2_500_000],
  ["٢٫٥٥٥", 2_555_000],
  ["٠،٥", 500_000],
  ["۳۰۰ KB", 300_000],
  ["١٬٥٠٠ kB", 1_500_000],
  ["\u200f٩ MB\u200e", 9_000_000],
  ["２ＭＢ", 2_000_000],
  ["2\u00a0Mo", 2_000_000],
  ["1 500 kB", 1_500_000],
  ["1\u202f500,5\u00a0ko", 1_500_500],
  ["1'500 kB", 1_500_000],
  ["1,500.5 kB", 1_500_500],
  ["48213B", 48_213],
  ["48,213 bytes", 48_213],
  ["1.500.000 octets", 1_500_000],
  ["0.2 GB", 200_000_000],
  ["0", 0],
])("reads %j", (typed, bytes) => {
  expect(parseSize(typed)).toEqual({ bytes });
});

it.each([
  ["sizeMissing", ["", " \u00a0"]],
  ["sizeAmbiguous", ["1,000", "1.000", "2,555 MB", "1,500 kB", "1.500 kB", "١,٠٠٠"]],
  [
    "sizeUnreadable",
    ["MB", ".", "two", "-2", "2 MB!", "2 pages", "1e3", "0x10", "1 5", "1,2,3", "1,500,5", "2-3"],
  ],
])("names the problem %s", (problem, texts) => {
  expect(texts.map(parseSize)).toEqual(texts.map(() => ({ problem })));
});

it("takes a target from 20 kB to 500 MB", () => {
  expect(["19999 B", "20 kB", "500", "500.000001", "1,000"].map(parseTarget)).toEqual([
    { problem: "targetTooSmall" },
    { bytes: 20_000 },
    { bytes: 500_000_000 },
    { problem: "targetTooLarge" },
    { problem: "sizeAmbiguous" },
  ]);
});

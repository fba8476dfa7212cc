import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkFreeSpace, checkSourceSize } from "@/rules/limits";
import { outputName } from "@/rules/names";
import { suffixSchema, typedLimitSchema } from "@/rules/settings";
import { exceeds, percentChange, roundSize } from "@/rules/sizes";
import { PrepError } from "@/types/errors";

const SEEDED = { seed: 1, numRuns: 300 };

describe("output names", () => {
  test.each([
    ["lease.pdf", [], "lease-ready-compress.pdf"],
    ["Lease.PDF", ["lease-READY-compress.pdf"], "Lease-ready-compress-2.pdf"],
    ["a.pdf", ["a-ready-compress.pdf", "a-ready-compress-2.pdf"], "a-ready-compress-3.pdf"],
    ["été 契約.pdf", ["e\u0301te\u0301 契約-ready-compress.pdf"], "été 契約-ready-compress-2.pdf"],
    ["../../a:b?.pdf", [], "_.._a_b_-ready-compress.pdf"],
    [".pdf", [], "document-ready-compress.pdf"],
  ])("%s beside %j is %s", (source, taken, name) => {
    expect(outputName(source, "-ready", "compress", taken)).toBe(name);
  });

  test("are free, safe in a path and within 255 bytes, whatever was typed", () => {
    const text = (maxLength: number) => fc.string({ unit: "binary", maxLength, size: "max" });
    const property = fc.property(text(300), text(20), (source, suffix) => {
      const first = outputName(source, suffix, "signingReady", []);
      const second = outputName(source, suffix, "signingReady", [first]);
      expect(second).toMatch(/^[^./\\][^/\\:*?"<>|\p{Cc}]*-signingReady-2\.pdf$/u);
      expect(new TextEncoder().encode(second).length).toBeLessThanOrEqual(255);
    });
    fc.assert(property, SEEDED);
  });
});

describe("sizes", () => {
  test.each([
    [1, { value: 1, unit: "kB" }],
    [999_400, { value: 999, unit: "kB" }],
    [999_600, { value: 1, unit: "MB" }],
    [35_380_126, { value: 35.4, decimals: 1 }],
    [10_000_001, { value: 10.01, decimals: 2 }],
  ])("%i bytes show as %o", (bytes, rounded) => {
    expect(roundSize(bytes, [10])).toMatchObject(rounded);
  });

  test("never show on the wrong side of a limit", () => {
    const property = fc.property(
      fc.integer({ min: 110, max: 50_000 }),
      fc.integer({ min: -60_000, max: 60_000 }),
      (hundredths, offset) => {
        const [limit, bytes] = [hundredths / 100, hundredths * 10_000 + offset];
        expect(roundSize(bytes, [limit]).value > limit).toBe(exceeds(bytes, limit));
      },
    );
    fc.assert(property, SEEDED);
  });

  test("never show on the wrong side of a target in kB", () => {
    expect([roundSize(300_200, [0.3]).value, roundSize(300_000, [0.3]).value]).toEqual([301, 300]);
  });

  test("change by whole percent, and never by all", () => {
    expect([
      percentChange(200, 50),
      percentChange(100, 112),
      percentChange(1e6, 1),
      percentChange(1000, 999),
    ]).toEqual([-75, 12, -99, 0]);
  });

  test("are refused over 300 MB, or with under three times their room", () => {
    expect(() => checkSourceSize(300_000_000)).not.toThrow();
    expect(() => checkSourceSize(300_000_001)).toThrow("FileTooLarge");
    expect(() => checkFreeSpace(300, 100)).not.toThrow();
    expect(() => checkFreeSpace(null, 100)).not.toThrow();
    expect(() => checkFreeSpace(299, 100)).toThrow("NotEnoughStorage");
  });
});

describe("settings", () => {
  const read = (schema, text) => {
    const result = schema.safeParse(text);
    return result.success ? result.data : result.error.issues[0].message;
  };

  test.each([
    ["2,5", 2.5],
    ["2.5", 2.5],
    [" 25 MB ", 25],
    ["500", 500],
    ["0,9", "limitRange"],
    ["501", "limitRange"],
    ["-5", "limitRange"],
    ["500 kB", "limitRange"],
    ["١٥", 15],
    ["٢٫٥", 2.5],
    ["2.555", 2.555],
    ["2.5559", 2.555],
    ["1,000", "limitAmbiguous"],
    ["", "limitNotANumber"],
    ["1e2", "limitNotANumber"],
  ])("reads the limit %j as %j", (text, value) => {
    expect(read(typedLimitSchema, text)).toBe(value);
  });

  test.each([
    ["-prêt", "-prêt"],
    ["", "suffixLength"],
    ["x".repeat(21), "suffixLength"],
    ["a/b", "suffixSlash"],
    ["a\\b", "suffixSlash"],
  ])("reads the suffix %j as %j", (text, value) => {
    expect(read(suffixSchema, text)).toBe(value);
  });
});

test("an error keeps its name and detail through its message", () => {
  const stored = new PrepError("RasterizerFailed", "code: 7").message;
  expect(PrepError.from(stored)).toMatchObject({ name: "RasterizerFailed", detail: "code: 7" });
  expect(PrepError.from(new TypeError("x"))).toMatchObject({ name: "Unexpected", detail: "x" });
});

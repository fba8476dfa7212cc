/** Figures and dates through a real Intl, which no Hermes on a desktop has. */
import { afterEach, expect, test, vi } from "vitest";
import { wordingFor } from "@/lang/wording";
import { DEFAULT_SETTINGS } from "@/rules/defaults";

const formatIn = (languageTag: string) =>
  wordingFor([{ languageCode: languageTag.slice(0, 2), languageTag }], DEFAULT_SETTINGS).format;

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test("a PDF date reads as it was written, even in an hour that the device's zone skips", () => {
  vi.stubEnv("TZ", "Europe/Paris");
  expect(formatIn("en-GB").property("D:20260329023000-05'00'")).toMatch(/^29 Mar 2026, 0?2:30$/);
});

test.each(["D:00000000000000", "D:20261304050607", "D:20260231050607", "D:2026", "A title"])(
  "%s is no date, and is shown as it is",
  (value) => expect(formatIn("en-GB").property(value)).toBe(value),
);

test("a job's time follows the device into another zone", () => {
  const times = ["Europe/Paris", "Asia/Tokyo"].map((zone) => {
    vi.stubEnv("TZ", zone);
    return formatIn("en-GB").date("2026-01-05T10:00:00.000Z");
  });
  expect(times).toEqual(["5 Jan 2026, 11:00", "5 Jan 2026, 19:00"]);
});

test("a list of sizes makes one formatter for each locale", () => {
  const { NumberFormat } = Intl;
  const made = vi.spyOn(Intl, "NumberFormat").mockImplementation(function (...args) {
    return new NumberFormat(...args);
  });
  const sizes = ["fr-BE", "en-IE", "fr-BE", "en-IE"].map((tag) => formatIn(tag).size(2_500_000));
  expect(sizes.slice(2)).toEqual(["2,5\u00a0Mo", "2.5\u00a0MB"]);
  expect(made).toHaveBeenCalledTimes(2);
});

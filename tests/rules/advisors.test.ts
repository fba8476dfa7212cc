import { describe, expect, test } from "vitest";
import { contentType, contentKind } from "@/rules/contentAdvisor";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { estimateBytes } from "@/rules/presets";
import { mailEncodingMayExceed, recommendedPreset, sizeHints } from "@/rules/sizeAdvisor";
import { PRESETS } from "@/types/vocabulary";
import { inspection } from "../support/inspection";

describe("the content advisor", () => {
  test.each([
    [{ formFieldCount: 1, annotationCount: 4, imagePageRatio: 0.49 }, "form"],
    [{ formFieldCount: 1, imagePageRatio: 0.5 }, "mixed"],
    [{ annotationCount: 1, imagePageRatio: 1 }, "annotated"],
    [{ imagePageRatio: 0.8, textCharsPerPage: 49 }, "scanned"],
    [{ imagePageRatio: 0.8, textCharsPerPage: 50 }, "mixed"],
    [{ imagePageRatio: 0.2 }, "textVector"],
    [{ imagePageRatio: 0.21 }, "mixed"],
  ])("calls %o %s", (facts, verdict) => {
    expect(contentType(inspection(facts))).toBe(verdict);
  });

  test("sharpens the verdict where the file allows it", () => {
    expect(contentKind(inspection({ imagePageRatio: 1 }, { isPhonePhotos: true }))).toBe(
      "phonePhotos",
    );
    expect(contentKind(inspection({ imagePageRatio: 1 }, { isSearchableScan: true }))).toBe(
      "searchableScan",
    );
    expect(
      contentKind(inspection({}, { bytes: { pictures: 900, fonts: 0, content: 0, other: 100 } })),
    ).toBe("textWithHeavyImages");
    expect(contentKind(inspection())).toBe("textVector");
  });
});

describe("the size advisor", () => {
  test.each([
    [10_000_000, "best"],
    [10_000_001, "balanced"],
    [20_000_000, "balanced"],
    [20_000_001, "smallLegible"],
    [50_000_000, "smallLegible"],
    [50_000_001, "smallest"],
  ])("recommends for %i bytes %s", (bytes, preset) => {
    expect(recommendedPreset(bytes, DEFAULT_SETTINGS)).toBe(preset);
  });

  test("hints at each limit that is passed, and not at one that is only reached", () => {
    expect(sizeHints(10_000_000, 10, DEFAULT_SETTINGS)).toEqual([]);
    expect(sizeHints(10_000_001, 11, DEFAULT_SETTINGS)).toEqual(["overEmailLimit"]);
    expect(sizeHints(35_000_000, 33, DEFAULT_SETTINGS)).toEqual([
      "overEmailLimit",
      "overUploadLimit",
      "heavyPages",
    ]);
  });

  test("warns of mail encoding only between 73% of the limit and the limit", () => {
    const warned = [7e6, 7.4e6, 10e6, 10.1e6].map((bytes) =>
      mailEncodingMayExceed(bytes, DEFAULT_SETTINGS),
    );
    expect(warned).toEqual([false, true, true, false]);
  });

  test("estimates by the fixed factors", () => {
    expect(PRESETS.map((preset) => estimateBytes(1000, preset))).toEqual([900, 500, 300, 150]);
  });
});

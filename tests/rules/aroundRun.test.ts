import { expect, test } from "vitest";
import {
  compressesFromSource,
  offersCompression,
  uploadBlockers,
  withInheritedLosses,
} from "@/rules/afterRun";
import { mayRasterize, protectionFate, refusal } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import type { Limitation } from "@/types/vocabulary";

const plan = (workflow, options = {}) => ({
  workflow,
  options: { ...defaultOptions(workflow, DEFAULT_SETTINGS), ...options },
});
const copy = (facts) => ({
  sizeBytes: 1,
  pageCount: 1,
  rasterized: false,
  limitations: [],
  picturePageCount: 0,
  samplePage: null,
  ...facts,
});

test.each([
  [plan("compress"), true],
  [plan("compress", { preset: "best" }), false],
  [plan("correction"), false],
  [plan("correction", { allowRasterize: true }), true],
  [plan("flatten", { allowRasterize: true }), false],
])("rasterizing is announced where it can happen (%#)", (planned, isPossible) => {
  expect(mayRasterize(planned)).toBe(isPossible);
});

test.each([
  [plan("signingReady"), false, "protectionRemoved"],
  [plan("signingReady"), true, "passwordKept"],
  [plan("signingReady", { removeRestrictions: false }), false, "restrictionsKept"],
  [plan("metadata"), false, "restrictionsKept"],
  [plan("correction"), true, "protectionRemoved"],
])(
  "protection stays unless the workflow is there to remove it (%#)",
  (planned, needsOpenPassword, fate) => {
    expect(protectionFate({ isEncrypted: true, needsOpenPassword }, planned)).toBe(fate);
  },
);

test.each([
  [{ hasSignature: true, shell: null }, plan("flatten"), "SignatureWarningRequired"],
  [{ hasSignature: true, shell: null }, plan("flatten", { signatureWarningAccepted: true }), null],
  [{ hasSignature: false, shell: "dynamicXfa" }, plan("compress"), "DynamicXfa"],
  [{ hasSignature: false, shell: "dynamicXfa" }, plan("compress", { preset: "best" }), null],
  [{ hasSignature: false, shell: "portfolio" }, plan("signingReady"), "Portfolio"],
  [
    { hasSignature: false, shell: "portfolio" },
    plan("signingReady", { stripMetadata: false }),
    null,
  ],
])("a run is refused before it can lose anything (%#)", (file, planned, reason) => {
  expect(refusal(file, planned)).toBe(reason);
});

test("a copy of a copy inherits what was lost, not what was kept", () => {
  const parent = { rasterized: true, limitations: ["textLost", "passwordKept"] };
  expect(withInheritedLosses(copy({ limitations: ["protectionRemoved"] }), parent)).toMatchObject({
    rasterized: true,
    limitations: ["textLost", "protectionRemoved"],
  });
});

test("next steps follow the size and what is still in the copy", () => {
  expect(offersCompression(copy({ sizeBytes: 10_000_000 }), DEFAULT_SETTINGS)).toBe(false);
  expect(offersCompression(copy({ sizeBytes: 10_000_001 }), DEFAULT_SETTINGS)).toBe(true);
  const blocked = copy({ sizeBytes: 21e6, limitations: ["notRedaction", "passwordKept"] });
  expect(uploadBlockers(blocked, DEFAULT_SETTINGS)).toEqual(["passwordKept", "overUploadLimit"]);
});

test("a blocker's usual cure is not advised where it cannot help", () => {
  const blockers = (limitations: Limitation[], obstacles = {}) =>
    uploadBlockers(copy({ limitations }), DEFAULT_SETTINGS, obstacles);
  expect(blockers(["fieldsKept"])).toEqual(["fieldsKept"]);
  expect(blockers(["fieldsKept", "someStayLive"])).toEqual(["fieldsStayLive"]);
  expect(blockers(["activeContentKept"], { isPortfolio: true })).toEqual(["portfolioKept"]);
});

test("a second compress starts from the source, unless another workflow made the copy", () => {
  const pictures = copy({ picturePageCount: 1 });
  expect(compressesFromSource("compress", 9, pictures)).toBe(true);
  expect(compressesFromSource("compress", 1, copy({}))).toBe(true);
  expect(compressesFromSource("compress", 9, copy({}))).toBe(false);
  expect(compressesFromSource("correction", 9, pictures)).toBe(false);
});

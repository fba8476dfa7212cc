import { expect, test } from "vitest";
import {
  compressionTarget,
  otherLimitations,
  standingOf,
  uploadBlockers,
  withInheritedLosses,
} from "@/rules/afterRun";
import { protectionFate, refusal } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import { type Limitation, PICTURE_LOSSES } from "@/types/vocabulary";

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
  pictureLosses: [],
  samplePage: null,
  ...facts,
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

test.each([
  [{ rasterized: true, pictureLosses: ["textLost"] }, ["textLost", "linksLost"]],
  [{ rasterized: true, pictureLosses: null }, PICTURE_LOSSES],
  [{ rasterized: false, pictureLosses: null }, ["linksLost"]],
])(
  "it inherits what pictures really cost, or all six where that is unknown (%#)",
  (parent, lost) => {
    const child = copy({ rasterized: true, pictureLosses: ["linksLost"] });
    expect(withInheritedLosses(child, copy(parent)).pictureLosses).toEqual(lost);
  },
);

test.each([
  [10_000_000, 20e6, undefined],
  [10_000_001, 20e6, 10e6],
  [400_000, 300_000, 300_000],
])("a copy of %i bytes with a target of %i is compressed to %s", (sizeBytes, bytes, aim) => {
  const target = { kind: "custom", bytes };
  expect(compressionTarget(copy({ sizeBytes }), target, DEFAULT_SETTINGS)?.bytes).toBe(aim);
});

test.each([
  ["protectionRemoved", "signingReady", "requested"],
  ["invoiceKept", "signingReady", "requested"],
  ["signaturesRemoved", "correction", "requested"],
  ["signaturesRemoved", "flatten", "warning"],
  ["invoiceRemoved", "metadata", "warning"],
  ["imagesShrunk", "compress", "expected"],
])("%s after %s is %s", (limitation, workflow, standing) => {
  expect(standingOf(limitation, { workflow })).toBe(standing);
});

test("what blocks a portal is not said again among the limitations", () => {
  const blocked = copy({ limitations: ["notRedaction", "passwordKept"] });
  expect(uploadBlockers(blocked)).toEqual(["passwordKept"]);
  expect(otherLimitations(blocked, { workflow: "signingReady" })).toEqual(["notRedaction"]);
  expect(otherLimitations(blocked, { workflow: "flatten" })).toEqual(blocked.limitations);
});

test("a blocker's usual cure is not advised where it cannot help", () => {
  const blockers = (limitations: Limitation[], obstacles = {}) =>
    uploadBlockers(copy({ limitations }), obstacles);
  expect(blockers(["fieldsKept"])).toEqual(["fieldsKept"]);
  expect(blockers(["fieldsKept", "someStayLive"])).toEqual(["fieldsStayLive"]);
  expect(blockers(["activeContentKept"], { isPortfolio: true })).toEqual(["portfolioKept"]);
});

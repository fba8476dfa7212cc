/** The harness can fail, and is true to a phone. */
import { expect, onTestFinished } from "vitest";
import { onePageBytes } from "../support/rawPdf";
import { openHarness } from "./support/harness";
import { scenariosIn, testOnHermes as test } from "./support/suite";
import { vm } from "./support/vm";

const run = scenariosIn("harness");

const files = {
  page: onePageBytes({ page: "/MediaBox[0 0 1654 1654]", content: "1 0 0 rg 0 800 800 854 re f" }),
};

test("fails on the call with which release 1.0.0 built its index", async () => {
  await expect(run({ scenario: "sortedKeys" })).rejects.toThrow("Hermes against Node");
});

test("plays back megabytes of pixels, in whatever order they are asked for", async () => {
  const { result } = await run({ scenario: "pixels", input: "page", files });
  expect(result[1654]).toEqual([1654 * 1654 * 4, [255, 0, 0], [255, 255, 255]]);
});

test("fails when Hermes asks for a picture that Node did not", async () => {
  await expect(run({ scenario: "ownPicture", input: "page", files })).rejects.toThrow(
    "only Hermes asked",
  );
});

test("counts awaits that give the screen no turn as one pause", async () => {
  const { timing } = await run({ scenario: "pauses", input: [30, 60] });
  expect(timing.longestPauseMs).toBeGreaterThanOrEqual(60);
  expect(timing.elapsedMs - timing.longestPauseMs).toBeGreaterThanOrEqual(30);
});

test("supplies built-ins to the older VM alone, so each is one that a phone has", async () => {
  const harness = await openHarness("harness");
  onTestFinished(harness.dispose);
  const { hermes } = await harness.run({ scenario: "suppliedNames" });
  expect(hermes.result).toEqual(vm.profile === "hermes-v0" ? expect.arrayContaining(["at"]) : []);
});

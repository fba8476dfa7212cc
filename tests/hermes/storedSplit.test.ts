import { expect } from "vitest";
import { save, scanPdf } from "../support/fixtures";
import { qpdfSeverity } from "../support/readers";
import { scenariosIn, testOnHermes as test } from "./support/suite";

const run = scenariosIn("store");

test("a split's parts are named, sound, and read back at the next launch", async () => {
  const { result, files } = await run({
    scenario: "splitCopy",
    input: { name: "été.pdf", bytes: 1_500_000 },
    files: { "été.pdf": await scanPdf({ pages: 2 }) },
  });
  expect(result.job).toMatchObject({ workflow: "split", state: "succeeded" });
  expect(result.outputs.map(({ name, path }) => [name, qpdfSeverity(save(files[path]))])).toEqual([
    ["été-ready-metadata-ready-split-1of2.pdf", 0],
    ["été-ready-metadata-ready-split-2of2.pdf", 0],
  ]);
});

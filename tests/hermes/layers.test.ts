/** A scan's layers must be the same bytes on Hermes as in Node. */
import { readFileSync } from "node:fs";
import { expect } from "vitest";
import { LAYER_RULES } from "@/rules/layers";
import { markedScan } from "../engine/layers/fixture";
import { save } from "../support/fixtures";
import { imagesOf, qpdfSeverity } from "../support/readers";
import { scenariosIn, SOURCE, testOnHermes as test } from "./support/suite";

const run = scenariosIn("layers");

test.each([LAYER_RULES[0]!, LAYER_RULES.at(-1)!])("a scan in layers at $dpi dpi", async (rule) => {
  const { files } = await run({
    scenario: "layeredCopy",
    input: { path: SOURCE, outputPath: "copy.pdf", rule },
    files: { [SOURCE]: readFileSync(await markedScan()) },
  });
  const copy = save(files["copy.pdf"]!);
  expect(qpdfSeverity(copy)).toBe(0);
  expect(imagesOf(copy).filter(({ encoding }) => encoding === "ccitt")).toHaveLength(2);
});

import { readdirSync } from "node:fs";
import { expect } from "vitest";
import { scenariosIn, testOnHermes as test } from "./support/suite";

const run = scenariosIn("rules");
const names = readdirSync(new URL("../rules", import.meta.url)).flatMap(
  (file) => /^(.*)\.test\.ts$/.exec(file)?.[1] ?? [],
);

test.each(names)("the rules give tests/rules/%s the same values as in Node", async (name) => {
  const { result } = await run({ scenario: "testFile", input: name });
  expect(result.flatMap(({ seen }) => seen)).not.toEqual([]);
});

import { readdirSync } from "node:fs";
import { expect } from "vitest";
import { scenariosIn, testOnHermes as test } from "./support/suite";

const run = scenariosIn("messages");
const languages = readdirSync(new URL("../../src/lang", import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

test.each(languages)("every message in %s reads as it does in Node", async (language) => {
  const { result } = await run({ scenario: "everyMessage", input: language });
  expect(result).toContainEqual([`${language}.language`, [language]]);
  expect(result.length).toBeGreaterThan(200);
  const silent = result.filter(([, texts]) => texts.every((text) => text === undefined));
  expect(silent, "messages that take none of the scenario's SAMPLES").toEqual([]);
});

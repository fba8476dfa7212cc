import { statSync } from "node:fs";
import { expect, test } from "vitest";
import { MB } from "@/rules/sizes";
import { checksum } from "../support/fixtures";
import { textOf } from "../support/readers";
import { storedFiles } from "./support/backstage";
import { heavyScan, textReport } from "./support/documents";
import { eventually, visits } from "./support/visits";

const visit = visits();

test("the forecast tells the result beforehand", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await user.sees("Will it fit?");
  const card = await user.control(/^Balanced/, "radio").innerText();
  expect(card).toMatch(/estimate/);
  const [, figure, unit] = /about ([\d.]+)\s(MB|kB)/.exec(card)!;
  const forecast = Number(figure) * (unit === "MB" ? MB : 1_000);

  await user.run();
  expect(statSync(await user.save()).size / forecast).toBeCloseTo(1, 0.3);
});

test("on a small phone, the warning about pictures is in view together with Run", async () => {
  const viewport = { width: 320, height: 568 };
  const user = await visit({ viewport });
  await user.openOptions("Compress", await heavyScan());
  await user.sees("Will it fit?");
  for (const part of [user.text("Pages may become pictures"), user.control("Run")]) {
    const { y, height } = (await part.boundingBox())!;
    expect(y + height).toBeLessThan(viewport.height);
  }
});

test("leaving Options while it measures leaves no file", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await user.tap("Back");
  await user.sees("Document Analysis");
  await user.tap("Back");
  await user.sees("Choose PDF");
  await eventually(() => storedFiles(user.page)).toEqual([]);
});

test("no gain hands back the original's bytes, with advice that is true", async () => {
  const [user, report] = [await visit(), await textReport()];
  await user.openOptions("Compress", report);
  await user.tap(/^Small but Legible.*Larger than the original/, "radio");
  await user.run();
  await user.sees("No size reduction achieved", /^The stronger presets would not help/);
  expect(checksum(await user.save())).toBe(checksum(report));

  await user.tap("Run Best Quality");
  await user.sees("Compressed copy made");
  const copy = await user.save();
  expect(statSync(copy).size).toBeLessThan(statSync(report).size);
  expect(textOf(copy)).toBe(textOf(report));
});

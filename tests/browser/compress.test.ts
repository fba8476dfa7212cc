import { statSync } from "node:fs";
import { expect, test } from "vitest";
import { MB } from "@/rules/sizes";
import { checksum } from "../support/fixtures";
import { textOf } from "../support/readers";
import { storedFiles } from "./support/browserStorage";
import { heavyScan, lightForm, textReport } from "./support/documents";
import { eventually, visits } from "./support/visits";

const visit = visits();
const MEASURED = /^Sizes in bold are measured/;

test("the forecast tells the result beforehand", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await user.sees(MEASURED);
  const card = await user.control(/^Balanced/, "radio").innerText();
  expect(card).toMatch(/estimate/);
  const [, figure, unit] = /([\d.]+)\s(MB|kB)/.exec(card)!;
  const forecast = Number(figure) * (unit === "MB" ? MB : 1_000);

  await user.run();
  expect(statSync(await user.save()).size / forecast).toBeCloseTo(1, 0.3);
});

test("the target, every choice and Run are in view, and none moves when the forecast arrives", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await user.sees("Measuring…");
  const boxes = async () =>
    Promise.all((await user.page.getByRole("radio").all()).map((radio) => radio.boundingBox()));
  const before = await boxes();
  await eventually(() => user.text("Measuring…").count()).toBe(0);
  expect(await boxes()).toEqual(before);

  const last = before.at(-1)!;
  const warning = (await user.text(/will become/).boundingBox())!;
  expect(last.y + last.height).toBeLessThan(warning.y);
});

test("the last card stays in view with a typed size, under a note and a warning", async () => {
  const user = await visit();
  await user.openOptions("Compress", await lightForm());
  await user.tap(/^Other/, "radio");
  await user.fillIn("Largest size", "20 kB");
  await user.sees(MEASURED);
  const card = user.control(/^Smallest File/, "radio");
  // A click would scroll to the card by itself.
  await card.dispatchEvent("click");
  await user.sees("Every page will become a picture");
  const note = (await user.text(/^This will be over/).boundingBox())!;
  await eventually(async () => {
    const { y, height } = (await card.boundingBox())!;
    return y + height;
  }).toBeLessThan(note.y - 20);
  const title = (await user.control("Back").boundingBox())!;
  const field = (await user.control("Largest size", "textbox").boundingBox())!;
  expect(field.y).toBeGreaterThan(title.y + title.height);
});

test("a typed size is reached in one run, with the text kept", async () => {
  const [user, form] = [await visit(), await lightForm()];
  await user.openOptions("Compress", form);
  await user.tap(/^Other/, "radio");
  await user.fillIn("Largest size", "0,5");
  await user.run();
  await user.sees("Fits 500 kB target");
  const copy = await user.save();
  expect(statSync(form).size).toBeGreaterThan(500_000);
  expect(statSync(copy).size).toBeLessThanOrEqual(500_000);
  expect(textOf(copy)).toBe(textOf(form));
});

test("on a small phone, the warning about pictures is in view together with Run", async () => {
  const viewport = { width: 320, height: 568 };
  const user = await visit({ viewport });
  await user.openOptions("Compress", await heavyScan());
  await user.sees(MEASURED);
  // It opens on the question, though the default preset is then below the footer.
  expect((await user.text("What size must it fit?").boundingBox())!.y).toBeGreaterThan(60);
  await user.tap(/^Smallest File/, "radio");
  for (const part of [user.text("Every page will become a picture"), user.control("Run")]) {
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
  await user.tap(/^Small but Legible.*No smaller/, "radio");
  await user.run();
  await user.sees("No size reduction achieved", /^The stronger presets would not help/);
  expect(checksum(await user.save())).toBe(checksum(report));

  await user.tap("Run Best Quality");
  await user.sees("Compressed copy made");
  const copy = await user.save();
  expect(statSync(copy).size).toBeLessThan(statSync(report).size);
  expect(textOf(copy)).toBe(textOf(report));
});

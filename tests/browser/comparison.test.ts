import { expect, test } from "vitest";
import { album } from "../support/album";
import { storedFiles } from "./support/browserStorage";
import { eventually, visits } from "./support/visits";

const visit = visits();

test("shows whole pages before Run and after, and a switch keeps the zoom and the place", async () => {
  const user = await visit();
  await user.openOptions("Compress", await album([300, 900, 500]));
  await user.tap("Before and after");
  const copy = user.control("Page 2 of the copy", "img");
  const whole = (await copy.boundingBox())!;
  expect(whole.width / whole.height).toBeCloseTo(3 / 4, 1);
  expect(whole.width).toBeGreaterThan(350);

  await user.tap("Zoom in");
  await user.page.mouse.move(250, 450);
  await user.page.mouse.down();
  await user.page.mouse.move(150, 400, { steps: 10 });
  await user.page.mouse.up();
  await eventually(async () => (await copy.boundingBox())!.x).toBeLessThan(-whole.width / 2 - 30);
  const zoomed = (await copy.boundingBox())!;
  expect(zoomed.width).toBeCloseTo(2 * whole.width, 0);
  await user.tap("Original", "radio");
  expect(await user.control("Page 2 of the original", "img").boundingBox()).toEqual(zoomed);

  await user.control("Zoom in").focus();
  await user.page.keyboard.press("ArrowLeft");
  const original = user.control("Page 2 of the original", "img");
  await eventually(async () => (await original.boundingBox())!.x).toBeCloseTo(zoomed.x + 78, 0);
  await user.control("Next page").dblclick();
  await user.control("Page 1 of the original", "img").waitFor();

  await user.tap("Back");
  await user.run();
  await user.tap("Before and after");
  await copy.waitFor();
  await user.tap("Next page");
  await user.control("Page 3 of the copy", "img").waitFor();
  const widths = () =>
    user.page
      .locator("img")
      .evaluateAll((all: HTMLImageElement[]) => all.map((image) => image.naturalWidth));
  await eventually(widths).toEqual([775, 1711, 1711]);
  await user.tap("Back");
  await eventually(async () =>
    (await storedFiles(user.page)).filter((path) => path.includes("scratch")),
  ).toEqual([]);
});

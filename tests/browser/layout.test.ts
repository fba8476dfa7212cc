import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { encrypt, save, textPdf } from "../support/fixtures";
import { enlargeType } from "./support/audit";
import { letter } from "./support/documents";
import { eventually, visits } from "./support/visits";

const visit = visits();

/** The words in view that run over two lines. */
function brokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const { 0: word, index } of texts.currentNode.textContent!.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (range.getClientRects().length > 1) {
          broken.push(word);
        }
      }
    }
    return broken;
  });
}

test("French at 150% type breaks no word on Analysis or in History", async () => {
  const user = await visit({ locale: "fr-FR", viewport: { width: 360, height: 740 } });
  await user.pick(/^Aplatir/, save(encrypt(await textPdf())));
  await user.control("Continuer").waitFor();
  await enlargeType(user.page, 1.5);
  await user.sees("Restreintes");
  expect(await brokenWords(user.page)).toEqual([]);

  await user.open("");
  await user.pick(/^Aplatir/, await letter());
  await user.tap("Continuer");
  await user.tap("Lancer");
  await user.tap("Terminé");
  await enlargeType(user.page, 1.5);
  await user.swipe(user.control(/^letter\.pdf/), 150);
  expect(await brokenWords(user.page)).toEqual([]);
});

test("tab labels stay above a bottom safe area", async () => {
  const user = await visit();
  const devTools = await user.page.context().newCDPSession(user.page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { bottom: 34 } });
  await user.open("");
  const { y, height } = (await user.text("History").boundingBox())!;
  expect(height).toBeGreaterThan(12);
  expect(y + height).toBeLessThanOrEqual(844 - 34);
});

test("Result scrolls below its round buttons", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  await user.run();
  const close = (await user.control("Close").boundingBox())!;
  const content = user.page.locator('[tabindex="0"]', { has: user.text("Limitations") });
  expect((await content.boundingBox())!.y).toBeGreaterThanOrEqual(close.y + close.height);
});

test("a limit outlives a closed page, and the report of Clear is in view", async () => {
  const user = await visit({ locale: "ar-EG", viewport: { width: 360, height: 640 } });
  await user.tap("Settings", "tab");
  const limit = user.control("E-mail size limit (MB)", "textbox");
  await limit.fill("١٥");
  await user.open("settings");
  await eventually(() => limit.inputValue()).toBe("١٥");

  await user.tap("Clear all app files");
  await user.tap("Clear");
  const { y, height } = (await user.text("All app files were cleared.").boundingBox())!;
  expect(y + height).toBeLessThanOrEqual((await user.control("Home", "tab").boundingBox())!.y);
});

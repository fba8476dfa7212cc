import { statSync } from "node:fs";
import { join } from "node:path";
import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "vitest";
import { newFolder, save, scanJpeg } from "../support/fixtures";
import { infoOf } from "../support/readers";
import { axeFindings, layoutFindings } from "./support/audit";
import { midJob, storedFiles, storedJobs } from "./support/browserStorage";
import { heavyScan } from "./support/documents";
import { eventually, visits } from "./support/visits";

const visit = visits();

/** Two pages of about 2 MB each. */
async function heavyPhotos(): Promise<string> {
  const document = await PDFDocument.create();
  for (const seed of [1, 2]) {
    const image = await document.embedJpg(await scanJpeg(seed, 1800, 2500));
    document.addPage().drawImage(image, { width: 500, height: 700 });
  }
  return save(await document.save());
}

test("a copy that is too large is split, after a Cancel, into parts that each download", async () => {
  const user = await visit();
  await user.openOptions("Remove Metadata", await heavyScan());
  await user.run();
  await midJob(user.page, "cancel");
  await user.tap("Split into parts");
  await eventually(async () => (await storedJobs(user.page))[1]?.job.state).toBe("cancelled");
  await user.tap("Split into parts");
  await user.sees("Split into 4 parts");
  expect([...(await axeFindings(user.page)), ...(await layoutFindings(user.page))]).toEqual([]);

  let pageCount = 0;
  for (const part of [1, 2, 3, 4]) {
    const [download] = await Promise.all([
      user.page.waitForEvent("download"),
      user.tap(`Share part ${part}`),
    ]);
    expect(download.suggestedFilename()).toBe(`scan-ready-metadata-ready-split-${part}of4.pdf`);
    const path = join(newFolder(), download.suggestedFilename());
    await download.saveAs(path);
    expect(statSync(path).size).toBeLessThanOrEqual(10_000_000);
    pageCount += Number(infoOf(path).Pages);
  }
  expect(pageCount).toBe(37);
  expect((await storedFiles(user.page)).filter((path) => path.startsWith("scratch"))).toEqual([]);

  await user.page.reload();
  await user.sees("Split into 4 parts");
  await user.tap("Done");
  await user.sees("Split · 4 parts");
});

test("a page that cannot fit alone is named, and Fit follows", async () => {
  const user = await visit();
  await user.tap("Settings", "tab");
  await user.fillIn("E-mail size limit (MB)", "1");
  await user.tap("Home", "tab");
  await user.openOptions("Remove Metadata", await heavyPhotos());
  await user.run();
  await user.tap("Split into parts");
  await user.sees(/^Page 1 alone is over 1\sMB$/);
  await user.tap("Fit to a size");
  await user.control("Run").waitFor();
});

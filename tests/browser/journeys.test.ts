import { expect, test } from "vitest";
import { en } from "@/lang/en/messages";
import { infoOf } from "../support/readers";
import { holdNextJob, midJob, storedFiles, storedJobs } from "./support/browserStorage";
import {
  heavyScan,
  lockedLetter,
  PASSWORD,
  renamedText,
  signedLetter,
  letter,
} from "./support/documents";
import { Visitor } from "./support/visitor";
import { eventually, visits } from "./support/visits";

const visit = visits();

test("a correction copy goes on to Signing-Ready, and outlives its parent", async () => {
  const user = await visit();
  await user.pick(/^Correction Copy/, await lockedLetter());
  await user.fillIn("Password", PASSWORD);
  await user.tap("Continue");
  await user.run();
  await user.tap("Run another workflow on this output");
  await user.tap("Signing-Ready", "radio");
  await user.tap("Continue");
  await user.run();
  await user.tap("Done");

  // A short swipe shows the action, and does not open the row.
  await user.swipe(user.control(/^locked\.pdf/), 120);
  await user.tap("Delete locked.pdf");
  await eventually(() => storedFiles(user.page)).toHaveLength(2);
  await user.open("history");
  await user.tap(/^locked-ready-correction\.pdf/);
  expect(infoOf(await user.save()).Encrypted).toBe("no");
});

test("a reload during a job fails it and leaves only its source", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await midJob(user.page, "reload");
  await user.tap("Run");
  await user.sees(/^The app was closed before this job finished/, "Choose PDF");
  expect((await storedJobs(user.page))[0]?.job.state).toBe("failed");
  expect(await storedFiles(user.page)).toEqual([expect.stringMatching(/^sources\//)]);
});

test("the browser's Back cancels a job", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await midJob(user.page, "back");
  await user.tap("Run");
  await eventually(async () => (await storedJobs(user.page))[0]?.job.state).toBe("cancelled");
  await user.run();
});

test("Back, a reload and a link to a job that is gone land somewhere sensible", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  await user.run();
  const link = user.page.url().replace(user.origin, "");
  await user.page.goBack();
  await user.sees("Choose PDF");

  await user.open(link);
  await user.sees("letter-ready-flatten.pdf");
  await user.tap("Close");
  await user.tap("Settings", "tab");
  await user.tap("Clear all app files");
  await user.tap("Clear");
  await user.sees("All app files were cleared.");
  expect(await storedFiles(user.page)).toEqual([]);
  await user.open(link);
  await user.sees("No prepared PDFs yet. Choose a PDF on Home.");
});

test("a keyboard can choose, accept, toggle, run and delete", async () => {
  const user = await visit();
  await user.pick("Choose PDF", await signedLetter());
  await user.control("Signing-Ready", "radio").press("Space");
  await user.control("Continue").press("Enter");
  await user.control(/^I understand/, "checkbox").press("Space");
  await user.control("Flatten", "switch").press("Space");
  await user.control("Run").press("Space");
  await user.control("Done").press("Enter");
  expect((await storedJobs(user.page))[0]?.job.options.flatten).toBe(false);
  await user.control(/^signed\.pdf/).press("Shift+Tab");
  await user.page.keyboard.press("Enter");
  await user.sees("No prepared PDFs yet. Choose a PDF on Home.");
});

test("the preview opens the copy as a PDF in a new tab", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  await user.run();
  const [tab] = await Promise.all([
    user.page.context().waitForEvent("page"),
    user.tap("Open preview"),
  ]);
  await tab.waitForURL(/^blob:/, { waitUntil: "commit" });
  const shown = await user.page.evaluate(async (address) => {
    const { type, size } = await (await fetch(address)).blob();
    return { type, size };
  }, tab.url());
  const [record] = await storedJobs(user.page);
  expect(shown).toEqual({ type: "application/pdf", size: record?.outputs[0]?.sizeBytes });
  await user.sees("Flattened copy made");
});

test("a second tab is refused until the first is closed", async () => {
  const first = await visit();
  const second = new Visitor(await first.page.context().newPage(), first.origin);
  await second.open("");
  await second.sees(en.errors.OpenInAnotherTab);
  await first.page.close();
  await second.tap("Try again");
  await second.sees("Choose PDF");
});

test("a failure does not follow the user to another tab", async () => {
  const user = await visit();
  await user.pick("Choose PDF", await renamedText());
  await user.sees(en.errors.NotAPdf);
  await user.tap("History", "tab");
  await user.sees(en.history.empty);
  expect(await user.text(en.errors.NotAPdf).count()).toBe(0);
});

test("the second half of a double click does not press the next screen's button", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  const release = await holdNextJob(user.page);
  await user.tap("Run");
  await user.control("Cancel").hover();
  await user.page.mouse.down({ clickCount: 2 });
  await user.page.mouse.up({ clickCount: 2 });
  expect(await user.control("Cancel").isEnabled()).toBe(true);
  await release();
  await user.sees("Flattened copy made");
});

import { expect, test } from "vitest";
import { infoOf } from "../support/readers";
import { midJob, storedFiles, storedJobs } from "./support/backstage";
import { heavyScan, lockedLetter, PASSWORD, signedLetter, letter } from "./support/documents";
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

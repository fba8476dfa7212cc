import { basename } from "node:path";
import { expect, test } from "vitest";
import { qpdfSeverity } from "../support/readers";
import { holdNextJob, storedFiles, storedJobs } from "./support/browserStorage";
import { letter, lightForm, renamedText } from "./support/documents";
import { eventually, visits } from "./support/visits";

const visit = visits();

test("a file dropped on Home leads to Analysis, and on to a copy", async () => {
  const [user, file] = [await visit(), await letter()];
  await user.drop(file);
  await user.sees("Continue", basename(file));
  await user.tap("Remove Metadata", "radio");
  await user.tap("Continue");
  await user.run();
  expect(qpdfSeverity(await user.save())).toBe(0);
});

test("one that is no PDF is refused as in the picker, and leaves no copy", async () => {
  const user = await visit();
  await user.drop(await renamedText());
  await user.sees("This file could not be read as a PDF");
  expect(await storedFiles(user.page)).toEqual([]);
});

test("one dropped on Options takes the draft's place", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await lightForm());
  await user.drop(await letter());
  await user.sees("Continue", "letter.pdf");
  await eventually(() => storedFiles(user.page)).toHaveLength(1);
  await user.tap("Back");
  await user.sees("Choose PDF");
});

test("one dropped during a job waits for it", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await lightForm());
  const release = await holdNextJob(user.page);
  await user.tap("Run");
  await user.sees("Processing");
  await user.drop(await letter());
  await user.sees("letter.pdf", "This file will wait until the job is over.");
  await release();
  await user.tap("Done");
  await user.sees("Continue", "letter.pdf");
  expect((await storedJobs(user.page)).map(({ job }) => job.state)).toEqual(["succeeded"]);
});

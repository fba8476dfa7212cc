/** The product's eleven acceptance checks, on the real engine. The tenth is in offline.test.ts. */
import { statSync } from "node:fs";
import { basename } from "node:path";
import { expect, test } from "vitest";
import { checksum } from "../support/fixtures";
import { fieldsOf, infoOf, qpdfSeverity, textOf } from "../support/readers";
import { midJob, sourceChecksum, storedFiles, storedJobs } from "./support/browserStorage";
import {
  heavyForm,
  heavyScan,
  letter,
  lockedLetter,
  PASSWORD,
  renamedText,
  signedLetter,
  textReport,
} from "./support/documents";
import { eventually, visits } from "./support/visits";

const visit = visits();

test("1. Remove Metadata clears the author and title, and leaves the original untouched", async () => {
  const [user, report] = [await visit(), await textReport()];
  await user.openOptions("Remove Metadata", report);
  await user.sees("Sample Author", "Tenancy agreement");
  await user.run();
  const { Author = "", Title = "", Pages } = infoOf(await user.save());
  expect([Author, Title, Pages]).toEqual(["", "", infoOf(report).Pages]);

  await user.tap("Done");
  await user.sees("report.pdf");
  const jobs = await storedJobs(user.page);
  expect(jobs).toHaveLength(1);

  expect(await sourceChecksum(user.page, jobs[0]!)).toBe(checksum(report));
});

test("2 and 3. A 35 MB scan is advised, and Smallest File shrinks it by the stated share", async () => {
  const [user, scan] = [await visit(), await heavyScan()];
  await user.pick(/^Compress/, scan);
  await user.sees("Scanned or image-heavy", "Exceeds 10 MB e-mail limit", "Small but Legible");
  await user.tap("Continue");
  await user.tap(/^Smallest File/, "radio");
  await user.run();

  const copy = await user.save();
  const saved = Math.min(99, Math.round((1 - statSync(copy).size / statSync(scan).size) * 100));
  expect(saved).toBeGreaterThan(50);
  await user.sees(
    `−${saved}%`,
    /selectable text, links, forms, annotations, accessibility and signatures/,
  );
  expect([qpdfSeverity(copy), infoOf(copy).Pages]).toEqual([0, infoOf(scan).Pages]);
});

test("4. A flattened 15 MB form offers Compress this output, as a child job", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await heavyForm());
  await user.run();
  const flat = await user.save();
  expect([fieldsOf(flat), textOf(flat)]).toEqual([[], expect.stringContaining("Filled value")]);
  await user.tap("Compress this output");
  await user.sees("Continues from your Flatten job.");
  await user.run();
  await user.sees("Fits 10 MB e-mail limit");
  const [parent, child] = await storedJobs(user.page);
  expect(child?.job.parentJobId).toBe(parent?.job.id);
});

test("5. A signed PDF runs only after its warning is ticked, and loses its signature fields", async () => {
  const [user, signed] = [await visit(), await signedLetter()];
  await user.openOptions("Correction Copy", signed);
  expect(await user.control("Run").isDisabled()).toBe(true);
  await user.tap(/^I understand/, "checkbox");
  await user.run();
  const fieldTypes = (path: string) => fieldsOf(path).map((field) => field.fieldtype);
  expect(fieldTypes(signed)).toContain("/Sig");
  expect(fieldTypes(await user.save())).toEqual(["/Tx", "/Btn", "/Tx"]);
});

test("6. A wrong password makes no job, and the right one opens the file", async () => {
  const user = await visit();
  await user.pick(/^Flatten/, await lockedLetter());
  await user.fillIn("Password", "a guess");
  await user.sees("Password incorrect");
  expect(await storedJobs(user.page)).toEqual([]);

  await user.fillIn("Password", PASSWORD);
  await user.tap("Continue");
  await user.run();
  expect(infoOf(await user.save(), PASSWORD).Encrypted).toMatch(/^yes/);
  expect(JSON.stringify(await user.page.context().storageState())).not.toContain(PASSWORD);
});

test("7. Cancel leaves no output, and the job is cancelled", async () => {
  const user = await visit();
  await user.openOptions("Compress", await heavyScan());
  await midJob(user.page, "cancel");
  await user.tap("Run");
  await eventually(async () => (await storedJobs(user.page))[0]?.job.state).toBe("cancelled");
  await user.control("Run").waitFor();
  await eventually(() => storedFiles(user.page)).toEqual([expect.stringMatching(/^sources\//)]);
});

test("8. A swipe deletes the record and its files", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  await user.run();
  await user.tap("Done");
  await user.swipe(user.control(/^letter\.pdf/), 320);
  await user.sees("No prepared PDFs yet. Choose a PDF on Home.");
  expect(await storedJobs(user.page)).toEqual([]);
  await eventually(() => storedFiles(user.page)).toEqual([]);
});

test("9. A renamed text file is refused", async () => {
  const user = await visit();
  await user.pick("Choose PDF", await renamedText());
  await user.sees("This file could not be read as a PDF");
  expect([await storedJobs(user.page), await storedFiles(user.page)]).toEqual([[], []]);
});

test("11. The second copy's name ends in -2", async () => {
  const user = await visit();
  for (const name of ["letter-ready-flatten.pdf", "letter-ready-flatten-2.pdf"]) {
    await user.openOptions("Flatten", await letter());
    await user.run();
    expect(basename(await user.save())).toBe(name);
    await user.goHome();
  }
});

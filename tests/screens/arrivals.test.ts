import { router } from "expo-router";
import { PrepError } from "@/types/errors";
import { type FakePdf, MB, scanPdf, textPdf } from "./support/documents";
import { fixedEngine } from "./support/fixedEngine";
import { phone } from "./support/phone";
import {
  expectShown,
  goBack,
  launchApp,
  openOptions,
  press,
  runWorkflow,
  settle,
  storedJobs,
} from "./support/user";

async function arrive(name = "mail.pdf", pdf: FakePdf = scanPdf()): Promise<void> {
  phone.handOver({ name, pdf, tellsSize: true });
  await settle();
}

/** Resolves to the function that lets the job end. */
async function startSlowJob(): Promise<() => Promise<void>> {
  const { run } = fixedEngine;
  let release = () => {};
  jest.spyOn(fixedEngine, "run").mockImplementationOnce(async (...call) => {
    await new Promise<void>((resolve) => (release = resolve));
    return run(...call);
  });
  await runWorkflow("Flatten", textPdf());
  return () => (release(), settle());
}

const jobStates = async () => (await storedJobs()).map(({ job }) => job.state);

test("a file that starts the app leads to Analysis, with Home beneath", async () => {
  phone.startedWith = [{ name: "mail.pdf", pdf: scanPdf(), tellsSize: true }];
  const app = await launchApp();
  expect(app.getPathname()).toBe("/analysis");
  expectShown("mail.pdf", "35.0 MB · 33 pages");
  await goBack();
  expect([app.getPathname(), phone.paths()]).toEqual(["/", []]);
});

test.each(["/", "/history", "/settings/about"])("so does one that arrives on %s", async (url) => {
  const app = await launchApp(url);
  await arrive();
  expect(app.getPathname()).toBe("/analysis");
  await goBack();
  expect([app.getPathname(), router.canDismiss()]).toEqual(["/", false]);
});

test("it takes the place of a draft, whose copy goes", async () => {
  const app = await launchApp();
  await openOptions("Flatten", textPdf());
  await arrive();
  expect([app.getPathname(), phone.paths().length]).toEqual(["/analysis", 1]);
  expectShown("mail.pdf");
  await goBack();
  expect([app.getPathname(), phone.paths()]).toEqual(["/", []]);
});

test("of two that arrive together, the second waits its turn", async () => {
  const app = await launchApp();
  phone.handOver({ name: "first.pdf", pdf: textPdf(), tellsSize: true });
  await arrive("second.pdf");
  expect([app.getPathname(), phone.paths().length]).toEqual(["/analysis", 1]);
  expectShown("first.pdf");
  await goBack();
  expectShown("second.pdf");
  await goBack();
  expect([app.getPathname(), router.canDismiss(), phone.paths()]).toEqual(["/", false, []]);
});

test("it meets the picker's refusals, the size before any copy", async () => {
  await launchApp("/history");
  await arrive("big.pdf", textPdf({ sizeBytes: 300 * MB + 1 }));
  expectShown(/over the 300 MB limit/);
  expect(phone.copiedFromPicker).toBe(0);
  await arrive("notes.pdf", { ...textPdf(), unreadable: "NotAPdf" });
  expectShown("This file could not be read as a PDF");
  phone.handOver(new PrepError("FileAccessFailed"));
  await settle();
  expectShown("The file could not be read or written.");
  expect(phone.paths()).toEqual([]);
});

test("during a job it waits, lets the result be seen, and opens on Done", async () => {
  const app = await launchApp();
  const finishJob = await startSlowJob();
  await arrive();
  expectShown("mail.pdf", /will wait until the job is over/);
  expect([app.getPathname(), await jobStates()]).toEqual(["/processing", ["running"]]);

  await finishJob();
  expect([app.getPathname(), await jobStates()]).toEqual(["/result", ["succeeded"]]);
  await press("Done");
  expect(app.getPathname()).toBe("/analysis");
  expectShown("mail.pdf");
});

test("a waiting file can be opened from Result", async () => {
  const app = await launchApp();
  const finishJob = await startSlowJob();
  await arrive();
  await finishJob();
  await press("Open it now");
  expect(app.getPathname()).toBe("/analysis");
  expectShown("mail.pdf");
});

test("after Cancel it stays in view, and waits until the draft is left", async () => {
  const app = await launchApp();
  phone.stalled.add("run");
  await runWorkflow("Flatten", textPdf());
  await arrive();
  await press("Cancel");
  expect(app.getPathname()).toBe("/options");
  expectShown("mail.pdf", /This file is waiting/);
  await goBack();
  await goBack();
  expect(app.getPathname()).toBe("/analysis");
  expectShown("mail.pdf");
});

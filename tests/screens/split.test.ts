import { screen } from "@testing-library/react-native";
import { formPdf, lockedPdf, MB, scanPdf, textPdf } from "./support/documents";
import { fixedEngine } from "./support/fixedEngine";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  fillIn,
  goBack,
  goTo,
  killAndRelaunch,
  launchApp,
  pick,
  press,
  runWorkflow,
  storedJobs,
} from "./support/user";

const SPLIT = "Split into parts";
const states = async () => (await storedJobs()).map(({ job }) => job.state);

let app: Awaited<ReturnType<typeof launchApp>>;
beforeEach(async () => {
  app = await launchApp();
});

test("a copy over its target becomes one job, whose parts are shared one by one", async () => {
  await runWorkflow("Flatten", formPdf());
  await press(SPLIT);
  expectShown("Split into 2 parts", /^Pages 1–26 · 9.8\sMB$/, /^Pages 27–40 · 5.3\sMB$/);

  const [parent, { job, outputs }] = await storedJobs();
  const names = [1, 2].map((part) => `lease-ready-flatten-ready-split-${part}of2.pdf`);
  expectShown(...names);
  expect(job).toMatchObject({ workflow: "split", parentJobId: parent.job.id });
  expect(phone.paths(`outputs/${job.id}/`)).toEqual(outputs.map(({ path }) => path));

  await killAndRelaunch("/history");
  await press(/Split · 2 parts/);
  await press("Share part 2");
  expect(phone.handedOver).toEqual([`share outputs/${job.id}/${names[1]}`]);

  await press("Done");
  await press("Delete lease-ready-flatten.pdf");
  expect(phone.paths()).toEqual([parent.source.sandboxPath, parent.outputs[0].path]);
});

test.each([
  ["within its target", textPdf()],
  ["of one page", textPdf({ sizeBytes: 15 * MB, pageCount: 1 })],
  ["that is a portfolio", textPdf({ sizeBytes: 15 * MB }, { shell: "portfolio" })],
])("a copy %s is not offered Split", async (_, pdf) => {
  await runWorkflow("Flatten", pdf);
  expectShown("Share/Save");
  expectAbsent(SPLIT);
});

test("the parts lack what their parent lost, and keep their target when Settings change", async () => {
  await runWorkflow("Compress", { ...scanPdf(), shares: { ...scanPdf().shares, balanced: 0.5 } });
  await press(SPLIT);
  const { outputs } = (await storedJobs())[1];
  expect(outputs.map(({ limitations }) => limitations.includes("textLost"))).toEqual([true, true]);
  await goTo("/settings");
  await fillIn("E-mail size limit (MB)", "2");
  await goTo("/history");
  await press(/Split · 2 parts/);
  expectShown(/^Each part fits 10\sMB/, /became pictures in an earlier job/);
});

test.each([
  ["Cancel", () => press("Cancel")],
  ["going back", goBack],
])("%s ends a split, and returns to the copy", async (_, stop) => {
  await runWorkflow("Flatten", formPdf());
  phone.stalled.add("run");
  await press(SPLIT);
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 36 });
  await stop();
  expectShown(SPLIT);
  expect([await states(), phone.paths("outputs/").length]).toEqual([["succeeded", "cancelled"], 1]);
});

test("a split that was cut short can be tried again at the next launch", async () => {
  await runWorkflow("Flatten", formPdf());
  phone.stalled.add("run");
  await press(SPLIT);
  await killAndRelaunch();
  phone.stalled.clear();
  await press("Try again");
  expectShown("Split into 2 parts");
  expect(await states()).toEqual(["succeeded", "failed", "succeeded"]);
});

test("without room it makes no job, and leaves no file", async () => {
  await runWorkflow("Flatten", formPdf());
  const files = phone.paths();
  phone.freeBytes = 44 * MB;
  await press(SPLIT);
  expectShown("Not enough storage");
  expect([app.getPathname(), await states(), phone.paths()]).toEqual([
    "/result",
    ["succeeded"],
    files,
  ]);
});

test("the password is carried, and asked for after a relaunch", async () => {
  await pick(/^Flatten/, lockedPdf("secret"));
  await fillIn("Password", "secret");
  await press("Continue");
  await press("Run");
  await press(SPLIT);
  expectShown("Split into 2 parts");

  await killAndRelaunch("/history");
  await press(/Flatten · /);
  await press(SPLIT);
  await fillIn("Password", "secret");
  await press(SPLIT);
  expectShown("lease-ready-flatten-ready-split-2-1of2.pdf");
});

test.each([
  ["Compress", "lease.pdf"],
  ["Flatten", "lease-ready-flatten.pdf"],
])("after %s, a page too large is named, and Fit starts from %s", async (workflow, start) => {
  await runWorkflow(workflow, textPdf({ sizeBytes: 40 * MB }));
  phone.runFailure = "PageTooLarge";
  await press(SPLIT);
  expectShown(/^Page 7 alone is over 10\sMB/);

  phone.runFailure = null;
  const run = jest.spyOn(fixedEngine, "run");
  await press("Fit to a size");
  await press("Run");
  expect(run.mock.lastCall?.[0]).toMatchObject({
    workflow: "compress",
    options: { fitsTarget: true, preset: null, target: { bytes: 10 * MB } },
  });
  expect((await storedJobs())[2].source.originalName).toBe(start);
});

test("a part that is gone is not offered, and the others are", async () => {
  await runWorkflow("Flatten", formPdf());
  await press(SPLIT);
  phone.files.delete((await storedJobs())[1].outputs[0].path);
  await press("Done");
  await press(/Split · 2 parts · 1 missing/);
  expectShown("Pages 1–26 · No longer on the device", "Try again");
  expect(screen.queryAllByRole("button", { name: /^Share part/ })).toHaveLength(1);
});

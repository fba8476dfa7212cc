import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { MB, scanPdf, textPdf } from "./support/documents";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  goBack,
  goTo,
  killAndRelaunch,
  launchApp,
  openOptions,
  press,
  runWorkflow,
  settle,
  storedJobs,
} from "./support/user";

const states = async () => (await storedJobs()).map(({ job }) => job.state);

beforeEach(() => launchApp());

test.each([
  ["Cancel", () => press("Cancel")],
  ["going back", goBack],
])("%s ends the job and returns to Options", async (_, stop) => {
  phone.stalled.add("run");
  await runWorkflow("Compress", scanPdf());
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 36 });
  await stop();
  expect(screen.getByRole("button", { name: "Run" })).toBeEnabled();
  expect([await states(), phone.paths("outputs/")]).toEqual([["cancelled"], []]);
});

test("a double tap on Run starts one job", async () => {
  await openOptions("Flatten", textPdf());
  const run = screen.getByRole("button", { name: "Run" });
  fireEvent.press(run);
  fireEvent.press(run);
  await settle();
  expect(await states()).toEqual(["succeeded"]);
});

test("Run needs three times the source's size", async () => {
  phone.freeBytes = 6 * MB - 1;
  await runWorkflow("Flatten", textPdf());
  expectShown("Not enough storage", /Delete old jobs from History/);
  expect(await states()).toEqual([]);
  phone.freeBytes = 6 * MB;
  await press("Run");
  expect(await states()).toEqual(["succeeded"]);
});

test("a failed job shows its cause, and can be tried again from History", async () => {
  phone.runFailure = "PageDamaged";
  await runWorkflow("Flatten", textPdf());
  expectShown(/a page is damaged/, "Page 7");
  phone.runFailure = null;
  await killAndRelaunch("/history");
  await press(/Flatten · Failed/);
  expectShown("No copy was made", "Page 7");
  await press("Try again");
  await press("Run");
  expect(await states()).toEqual(["failed", "succeeded"]);
});

test("a job cut short is failed at the next launch, and its files go", async () => {
  phone.stalled.add("run");
  await runWorkflow("Compress", scanPdf());
  const { job, source } = (await storedJobs())[0]!;
  for (const path of [`outputs/${job.id}/late.pdf`, "scratch/part", "sources/abandoned.pdf"]) {
    phone.files.set(path, textPdf());
  }
  const app = await killAndRelaunch("/processing");
  expect(app.getPathname()).toBe("/");
  expectShown(/closed before this job finished/);
  expect([await states(), phone.paths()]).toEqual([["failed"], [source.sandboxPath]]);
});

test("a failed save is shown, and the copy can still be shared", async () => {
  await openOptions("Flatten", textPdf());
  const full = new Error("database or disk is full");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await press("Run");
  expectShown(/could not be saved/, "database or disk is full", "Share/Save");
});

test("a source deleted from under a draft fails its job by name", async () => {
  await openOptions("Flatten", textPdf());
  phone.files.clear();
  await press("Run");
  expectShown(/^The file is no longer there/);
  expectAbsent(/sources\//);
  expect(await states()).toEqual(["failed"]);
});

test("an output deleted from under its record is not offered", async () => {
  await runWorkflow("Flatten", textPdf());
  await goTo("/history");
  phone.files.delete(phone.paths("outputs/")[0]!);
  await press(/Flatten · 2.0\sMB/);
  expectShown("This copy is no longer on the device", "Try again");
  expectAbsent("Share/Save");
});

test.each([
  ["/result?job=gone", "/history"],
  ["/options", "/"],
  ["/nowhere", "/"],
])("a link to %s lands on %s", async (link, landing) => {
  expect((await killAndRelaunch(link)).getPathname()).toBe(landing);
});

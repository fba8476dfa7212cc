import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { formPdf, textPdf } from "./support/documents";
import { phone } from "./support/phone";
import {
  expectShown,
  goTo,
  killAndRelaunch,
  launchApp,
  press,
  runWorkflow,
  settle,
  storedJobs,
} from "./support/user";

const EMPTY = "No prepared PDFs yet. Choose a PDF on Home.";
const rows = () =>
  screen.queryAllByText(/ · /).map((row) => String(row.props.children).split(" · ")[0]);

async function runTwoJobs(): Promise<void> {
  await runWorkflow("Flatten", textPdf());
  await goTo("/");
  await runWorkflow("Remove Metadata", textPdf());
  await press("Done");
}

beforeEach(() => launchApp());

test("jobs are listed newest first, also after a relaunch", async () => {
  await runTwoJobs();
  expect(rows()).toEqual(["Remove Metadata", "Flatten"]);
  await killAndRelaunch("/history");
  expect(rows()).toEqual(["Remove Metadata", "Flatten"]);
  await press(/Flatten · /);
  expectShown("lease-ready-flatten.pdf");
});

test("deleting a parent leaves its child whole, and the last job takes every file", async () => {
  await runWorkflow("Flatten", formPdf());
  await press("Compress this output");
  await press("Run");
  await press("Done");
  const child = (await storedJobs())[1]!;

  await press("Delete lease.pdf");
  expect(phone.paths()).toEqual([child.source.sandboxPath, child.outputs[0]?.path]);

  const row = screen.getByRole("button", { name: /Compress · / });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await settle();
  expectShown(EMPTY);
  expect([phone.paths(), await storedJobs()]).toEqual([[], []]);
});

test("a job whose file is gone says so, and shows no size", async () => {
  await runTwoJobs();
  await goTo("/");
  phone.files.delete(phone.paths("outputs/")[0]!);
  await goTo("/history");
  expectShown("Flatten · No longer on the device", /^Remove Metadata · 2.0\sMB/);
});

describe("after the app was closed in mid-job", () => {
  let app: Awaited<ReturnType<typeof launchApp>>;
  beforeEach(async () => {
    phone.stalled.add("run");
    await runWorkflow("Flatten", textPdf());
    app = await killAndRelaunch();
    phone.stalled.clear();
  });

  test("the launch names the file, and offers to try again", async () => {
    expectShown("lease.pdf", /closed before this job finished/);
    await press("Try again");
    await press("Run");
    expectShown("lease-ready-flatten.pdf");
  });

  test("closing the Result of a retry leads to History", async () => {
    await press("Dismiss");
    await goTo("/history");
    await press(/Flatten · Failed/);
    await press("Try again");
    await press("Run");
    await press("Close");
    expect(app.getPathname()).toBe("/history");
  });
});

test.each(["{not json", '{"version":99,"value":{}}', '{"version":1,"value":{"job":7}}'])(
  "a record that reads %s costs neither the others nor its own files",
  async (damaged) => {
    await runTwoJobs();
    const files = phone.paths();
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith("job/"));
    await AsyncStorage.setItem(key!, damaged);
    await killAndRelaunch("/history");
    expectShown(/^1 job could not be read/);
    expect([rows(), phone.paths()]).toEqual([["Remove Metadata"], files]);
  },
);

test("a launch that fails sweeps nothing, and can be tried again", async () => {
  await runTwoJobs();
  const files = phone.paths();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("database is locked"));
  await killAndRelaunch();
  expectShown("The app could not open its files", "database is locked");
  await press("Try again");
  expectShown("Choose PDF");
  expect(phone.paths()).toEqual(files);
});

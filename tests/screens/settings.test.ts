import { fireEvent, screen } from "@testing-library/react-native";
import { scanPdf, textPdf } from "./support/documents";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  fillIn,
  goTo,
  killAndRelaunch,
  launchApp,
  openOptions,
  pick,
  press,
  runWorkflow,
  settle,
  storedJobs,
} from "./support/user";

const SUFFIX = "Output file name suffix";
const EMAIL = "E-mail size limit (MB)";

beforeEach(() => launchApp("/settings"));

test.each([
  [EMAIL, "501", "Enter a limit from 1 to 500 MB.", "10"],
  [EMAIL, "ten", "Enter a number, such as 10 or 2.5.", "10"],
  [EMAIL, "1,000", /thousands or decimals/, "10"],
  [SUFFIX, "", "Use 1 to 20 characters.", "-ready"],
  [SUFFIX, "a/b", "A suffix cannot contain slashes.", "-ready"],
])("%s refuses “%s” and does not store it", async (label, typed, message, kept) => {
  await fillIn(label, typed);
  expectShown(message);
  await killAndRelaunch("/settings");
  expect(screen.getByLabelText(label)).toHaveDisplayValue(kept);
});

test("settings outlive a relaunch and shape the next job", async () => {
  await fillIn(EMAIL, "2,5");
  await fillIn(SUFFIX, "-sent");
  await press("Smallest File", "radio");
  await killAndRelaunch();
  await openOptions("Compress", scanPdf());
  expect(screen.getByRole("radio", { name: /^Smallest File/ })).toBeChecked();
  await press("Run");
  expectShown("lease-sent-compress.pdf", "Fits 2.5 MB e-mail limit");
});

test("a value that is still being typed is kept when the tab is left", async () => {
  fireEvent.changeText(screen.getByLabelText(EMAIL), "25");
  await goTo("/");
  await pick("Choose PDF", scanPdf());
  expectShown("Exceeds 25 MB e-mail limit");
});

async function typeKeys(label: string, text: string): Promise<void> {
  for (let length = 0; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
    await settle();
  }
}

test.each([
  ["25", "25"],
  ["600", "10"],
  ["١٥", "15"],
  ["2.555", "2.555"],
])("closing the app with the cursor after “%s” leaves %s", async (typed, kept) => {
  await typeKeys(EMAIL, typed);
  await killAndRelaunch("/settings");
  expect(screen.getByLabelText(EMAIL)).toHaveDisplayValue(kept);
});

test("a refused limit gives way to one that is set elsewhere", async () => {
  await fillIn(EMAIL, "600");
  await goTo("/");
  await pick("Choose PDF", scanPdf());
  await press(/limits/);
  await fillIn(EMAIL, "8");
  await goTo("/settings");
  expect(screen.getByLabelText(EMAIL)).toHaveDisplayValue("8");
  expectAbsent("Enter a limit from 1 to 500 MB.");
});

test("that files were cleared is said once", async () => {
  await press("Clear all app files");
  await press("Clear");
  expectShown("All app files were cleared.");
  await goTo("/history");
  await goTo("/settings");
  expectAbsent("All app files were cleared.");
});

test("Clear all app files asks first, and keeps Settings", async () => {
  await fillIn(SUFFIX, "-sent");
  await goTo("/");
  await runWorkflow("Flatten", textPdf());
  await goTo("/settings");
  await press("Clear all app files");
  await press("Cancel");
  expect(phone.paths()).toHaveLength(2);

  await press("Clear all app files");
  await press("Clear");
  expect([phone.paths(), await storedJobs()]).toEqual([[], []]);
  await killAndRelaunch("/settings");
  expect(screen.getByLabelText(SUFFIX)).toHaveDisplayValue("-sent");
});

test("About gives the non-affiliation and local-only statements", async () => {
  await press("About");
  expectShown(/not affiliated with any electronic signature provider/, /No PDF is uploaded/);
});

test.each([
  ["fr-FR", "Choisir un PDF", "35,0 Mo · 33 pages"],
  ["de-DE", "Choose PDF", "35,0 MB · 33 pages"],
])("a phone set to %s gets its words and figures", async (languageTag, button, summary) => {
  phone.locales = [{ languageCode: languageTag.slice(0, 2), languageTag }];
  await killAndRelaunch();
  await pick(button, scanPdf());
  expectShown(summary);
});

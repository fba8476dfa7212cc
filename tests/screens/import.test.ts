import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { lockedPdf, MB, scanPdf, textPdf } from "./support/documents";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  fillIn,
  goBack,
  killAndRelaunch,
  launchApp,
  pick,
  press,
  storedJobs,
} from "./support/user";

beforeEach(() => launchApp());

test("a 35 MB scan gets its verdict, hints and recommended preset", async () => {
  await pick(/^Compress/, scanPdf());
  expectShown("lease.pdf", "35.0 MB · 33 pages", "Scanned or image-heavy", "Not signed");
  expectShown("Exceeds 10 MB e-mail limit", "Exceeds 20 MB upload limit", /^Heavy pages/);
  expectShown("Small but Legible");
  expect(screen.getByRole("radio", { name: "Compress" })).toBeChecked();
});

test("the hints and the recommendation follow a limit changed on the spot", async () => {
  await pick(/^Compress/, scanPdf());
  await press("Change limits");
  await fillIn("E-mail size limit (MB)", "40");
  expectShown("Fits 40 MB e-mail limit", "Best Quality", /^E-mail adds about a third/);
});

test("Continue waits for a workflow, and the chosen one is remembered", async () => {
  await pick("Choose PDF", textPdf());
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  await press("Flatten", "radio");
  await killAndRelaunch();
  await pick("Choose PDF", textPdf());
  expect(screen.getByRole("radio", { name: "Flatten" })).toBeChecked();
});

test("closing the picker changes nothing", async () => {
  await press("Choose PDF");
  expect(screen.getByRole("button", { name: "Choose PDF" })).toBeEnabled();
  expect(phone.paths()).toEqual([]);
});

test("leaving with no job drops the import", async () => {
  await pick("Choose PDF", textPdf());
  expect(phone.paths("sources/")).toHaveLength(1);
  await goBack();
  expect(phone.paths()).toEqual([]);
});

test("an unreadable file is refused, and leaves no job or copy", async () => {
  await pick("Choose PDF", { ...textPdf(), unreadable: "NotAPdf" });
  expectShown("This file could not be read as a PDF");
  expect([phone.paths(), await storedJobs()]).toEqual([[], []]);
  await press("Dismiss");
  expectAbsent("This file could not be read as a PDF");
});

test.each([
  ["before the copy", true, 0],
  ["after it when the picker tells no size", false, 1],
])("a file over 300 MB is refused %s", async (_, tellsSize, copies) => {
  phone.picked = { name: "big.pdf", pdf: textPdf({ sizeBytes: 300 * MB + 1 }), tellsSize };
  await press("Choose PDF");
  expectShown(/over the 300 MB limit/);
  expect([phone.copiedFromPicker, phone.paths()]).toEqual([copies, []]);
});

test("a wrong password is refused, and the right one is never stored", async () => {
  await pick(/^Flatten/, lockedPdf("open sesame"));
  await fillIn("Password", "guess");
  expectShown("Password incorrect");
  expectAbsent("Continue");
  expect(await storedJobs()).toEqual([]);

  await fillIn("Password", "open sesame");
  await press("Continue");
  expectShown(/will open with the same password/);
  await press("Run");
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).toContain("passwordKept");
  expect(JSON.stringify(stored)).not.toContain("sesame");
});

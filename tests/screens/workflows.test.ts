import { fireEvent, screen } from "@testing-library/react-native";
import { formPdf, lockedPdf, textPdf } from "./support/documents";
import type { FakeForm } from "./support/fixedEngine";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  fillIn,
  killAndRelaunch,
  launchApp,
  openOptions,
  pick,
  press,
  runWorkflow,
  storedJobs,
} from "./support/user";

const runButton = () => screen.getByRole("button", { name: "Run" });

beforeEach(() => launchApp());

test("a signed source cannot run until its warning is accepted", async () => {
  await openOptions("Correction Copy", textPdf({ hasSignature: true }));
  expect(runButton()).toBeDisabled();
  await press(/^I understand/, "checkbox");
  await press("Run");
  expect((await storedJobs())[0]?.job.options.signatureWarningAccepted).toBe(true);
});

test("the rasterize fallback brings its warning", async () => {
  await openOptions("Correction Copy", textPdf());
  fireEvent(screen.getByLabelText("Rasterize if needed"), "valueChange", true);
  expectShown("Pages may become pictures");
});

test("turning on the rasterize fallback takes its error away", async () => {
  phone.runFailure = "RasterizeNotAllowed";
  await runWorkflow("Correction Copy", textPdf());
  expectShown(/^A page is damaged/);
  fireEvent(screen.getByLabelText("Rasterize if needed"), "valueChange", true);
  expectAbsent(/^A page is damaged/);
});

test("Signing-Ready says what its toggles do to the protection, and passes them on", async () => {
  await openOptions("Signing-Ready", textPdf({ isEncrypted: true, hasRestrictions: true }));
  expectShown(/will have no password, restrictions or encryption/);
  fireEvent(screen.getByLabelText("Remove restrictions"), "valueChange", false);
  expectShown(/will keep the original’s encryption/);
  await press("Run");
  const options = { flatten: true, stripMetadata: true, removeRestrictions: false };
  expect((await storedJobs())[0]?.job.options).toMatchObject(options);
});

test("Remove Metadata lists what it found", async () => {
  await openOptions("Remove Metadata", textPdf());
  expectShown("Ada Lovelace", /^Mar 5, 2024/, "salaries.xlsx", "XMP metadata");
});

test("a dynamic XFA form is refused with what to do instead", async () => {
  await openOptions("Flatten", textPdf({}, { shell: "dynamicXfa" }));
  expectShown(/Print it to PDF from Adobe Reader/);
  expect(runButton()).toBeDisabled();
});

test("a large flattened form goes on to Compress as a child job", async () => {
  await openOptions("Flatten", formPdf());
  expectShown(/^3 empty fields/, /^1 empty signature box /);
  await press("Run");
  await press("Compress this output");
  expectShown("Continues from your Flatten job.", "lease-ready-flatten.pdf");
  expect(screen.getByRole("radio", { name: /^Fit to a size/ })).toBeChecked();
  await press("Run");
  const [parent, child] = await storedJobs();
  expect(child?.job).toMatchObject({ workflow: "compress", parentJobId: parent?.job.id });
  expect(child?.source.id).not.toBe(parent?.source.id);
});

const awkwardForm = (): FakeForm => ({
  ...formPdf(),
  fieldChanges: [
    { kind: "staysLive", name: "City", page: 2 },
    ...[1, 2, 3, 4, 5, 6].map((row) => ({ kind: "shrunk" as const, name: `Row ${row}`, page: 3 })),
  ],
});

test("Flatten names each field that will stay live or look different", async () => {
  await openOptions("Flatten", awkwardForm());
  expectShown(/stay form fields/, "Page 2: City", /smaller type/, "Page 3: Row 5");
  expect(screen.queryByText("Page 3: Row 6")).toBeNull();
  await press("Show all 7 fields");
  expectShown("Page 3: Row 6");
});

test("Signing-Ready names them only while it flattens", async () => {
  await openOptions("Signing-Ready", awkwardForm());
  expectShown("Page 2: City");
  fireEvent(screen.getByLabelText("Flatten"), "valueChange", false);
  expect(screen.queryByText("Page 2: City")).toBeNull();
});

test("annotations that are left out are not said to become part of the page", async () => {
  await openOptions("Flatten", textPdf({ annotationCount: 2 }));
  fireEvent(screen.getByLabelText("Include annotations"), "valueChange", false);
  expectShown(/stamps stay editable/, /has no form fields, so/);
  expect(screen.queryByText(/stamps become part/)).toBeNull();
});

test("a copy of a copy inherits its parent's losses", async () => {
  const shares = { best: 0.9, balanced: 0.9, smallLegible: 0.7, smallest: 0.5 };
  await runWorkflow("Compress", { ...textPdf(), shares }, /^Smallest File/);
  await press("Run another workflow on this output");
  await press("Remove Metadata", "radio");
  await press("Continue");
  await press("Run");
  expectShown("Pages became pictures in an earlier job.", /no longer selectable/);
  expectAbsent("Links no longer work");
  expect((await storedJobs())[1]?.outputs[0]?.rasterized).toBe(true);
});

test("a child job reuses the password until the app is closed", async () => {
  await pick(/^Signing-Ready/, lockedPdf("pw"));
  await fillIn("Password", "pw");
  await press("Continue");
  await press("Run");
  expectShown("A portal may still refuse it", /^It needs a password/);
  await press("Compress this output");
  expect(runButton()).toBeEnabled();

  await killAndRelaunch(`/result?job=${(await storedJobs())[0]?.job.id}`);
  await press("Compress this output");
  await fillIn("Password", "pw");
  expect(screen.getByRole("radio", { name: "Compress" })).toBeChecked();
});

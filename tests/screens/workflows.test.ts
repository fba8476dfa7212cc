import { fireEvent, screen } from "@testing-library/react-native";
import { formPdf, lockedPdf, scanPdf, textPdf } from "./support/documents";
import {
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
  await press("Run");
  const [parent, child] = await storedJobs();
  expect(child?.job).toMatchObject({ workflow: "compress", parentJobId: parent?.job.id });
  expect(child?.source.id).not.toBe(parent?.source.id);
});

test("a copy of a copy inherits its parent's losses", async () => {
  await runWorkflow("Compress", scanPdf());
  await press("Run another workflow on this output");
  await press("Remove Metadata", "radio");
  await press("Continue");
  await press("Run");
  expectShown("Pages became pictures in an earlier job.", /no longer selectable/);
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

import { screen, within } from "@testing-library/react-native";
import { MB, scanPdf, textPdf } from "./support/documents";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  goBack,
  launchApp,
  openOptions,
  press,
  runWorkflow,
  storedJobs,
} from "./support/user";

const card = (name: RegExp) => within(screen.getByRole("radio", { name }));

beforeEach(() => launchApp());

test("the estimates show at once, and the forecast does not delay Run", async () => {
  phone.stalled.add("forecast").add("run");
  await openOptions("Compress", scanPdf());
  expectShown("31.5 MB estimate", "17.5 MB estimate", "10.5 MB estimate", "5.3 MB estimate");
  expect(screen.getByRole("radio", { name: /^Balanced/ })).toBeChecked();
  expect(card(/^Small but Legible/).getByText("Recommended")).toBeOnTheScreen();
  await press("Run");
  expectShown("Page 12 of 33");
  expect(phone.stoppedForecasts).toBe(1);
});

test("leaving Options stops the forecast", async () => {
  phone.stalled.add("forecast");
  await openOptions("Compress", scanPdf());
  await goBack();
  expect(phone.stoppedForecasts).toBe(1);
});

test("the forecast leads each card, and a milder choice is a tap away", async () => {
  await openOptions("Compress", scanPdf());
  expect(card(/^Best Quality/).getByText("Over the 10 MB limit")).toBeOnTheScreen();
  expect(card(/^Balanced/).getByText("about 7.7 MB")).toBeOnTheScreen();
  expect(card(/^Balanced/).getByText("Fits")).toBeOnTheScreen();
  expectShown("An enlarged piece of page 3", "Pages may become pictures");
  await press(/^Best Quality/, "radio");
  expectAbsent("Pages may become pictures");
  await press(/Use this choice/);
  expect(screen.getByRole("radio", { name: /^Balanced/ })).toBeChecked();
  expectShown("Selected");
});

test("a dynamic XFA form is promised a size by Best Quality alone", async () => {
  await openOptions("Compress", textPdf({}, { shell: "dynamicXfa" }));
  expect(screen.getAllByText("Not possible for this file.")).toHaveLength(3);
  expectAbsent("Will it fit?");
  await press(/^Best Quality/, "radio");
  expect(screen.getByRole("button", { name: "Run" })).toBeEnabled();
});

test("Result confines the losses to the pages that became pictures", async () => {
  await runWorkflow("Compress", textPdf({ imagePageRatio: 0.25 }));
  expectShown("Pages that became pictures: 10 of 40", "On those pages:");
});

test("a text file is warned off pictures, and offered to keep its smaller pages", async () => {
  await openOptions("Compress", textPdf());
  for (const text of [
    "Larger than the original",
    "Gives up selectable text.",
    /^Best Quality is smaller/,
  ]) {
    expect(card(/^Smallest File/).getByText(text)).toBeOnTheScreen();
  }
  expectAbsent("Keep smaller pages");
  await press(/^Smallest File/, "radio");
  expectShown("Keep smaller pages", "Stays at 2.0 MB");
});

test("Result gives both sizes, the change, the six losses and a comparison", async () => {
  await runWorkflow("Compress", scanPdf(), /^Smallest File/);
  expectShown("35.0 MB", "1.4 MB", "−96%", "Fits both limits", "lease-ready-compress.pdf");
  expectShown(
    "Pages that became pictures: 33 of 33",
    /no longer selectable/,
    /^Links/,
    /^Form fields/,
  );
  expectShown(/^Annotations/, /^Accessibility/, /^Digital signatures/);
  expectAbsent("Compress this output");

  await press("Share/Save");
  await press("Open preview");
  const [path] = phone.paths("outputs/");
  expect([phone.handedOver, phone.taps]).toEqual([[`share ${path}`, `preview ${path}`], 1]);
});

test("no gain suggests the stronger preset that helps, and one tap runs it", async () => {
  const shares = { best: 1, balanced: 1.4, smallLegible: 1.1, smallest: 0.5 };
  phone.stalled.add("forecast");
  await openOptions("Compress", { ...scanPdf(), shares });
  phone.stalled.clear();
  await press("Run");
  expectShown(
    "No size reduction achieved",
    /^A stronger preset will help/,
    /identical to your original/,
  );
  await press("Run Smallest File");
  expectShown("17.5 MB", "lease-ready-compress-2.pdf");
  expect(phone.paths("sources/")).toHaveLength(1);
});

test("no gain says so plainly when no preset helps", async () => {
  const shares = { best: 1, balanced: 1, smallLegible: 4, smallest: 2 };
  await runWorkflow("Compress", { ...textPdf(), shares });
  expectShown(/^The stronger presets would not help\. To go smaller, split/);
});

test("a copy that is still too large is offered the mildest choice that fits", async () => {
  await runWorkflow("Compress", scanPdf(), /^Best Quality/);
  expectShown("Exceeds 10 MB e-mail limit", /^It is still too large/, /^Pages may become pictures/);
  await press("Run Balanced");
  expectShown("Fits both limits");
  expectAbsent(/^It is still too large/);
});

test("Result tells when Best Quality would have been smaller", async () => {
  const shares = { best: 0.3, balanced: 0.3, smallLegible: 0.7, smallest: 0.5 };
  await runWorkflow("Compress", { ...textPdf(), shares }, /^Smallest File/);
  await press("Run Best Quality");
  expectShown("600 kB", "Nothing was lost.");
});

test("compressing a rasterized output again starts from its source, one preset up", async () => {
  const scan = scanPdf();
  await runWorkflow("Compress", {
    ...scan,
    inspection: { ...scan.inspection, sizeBytes: 60 * MB },
  });
  await press("Compress this output");
  expect(screen.getByRole("radio", { name: /^Small but Legible/ })).toBeChecked();
  await press("Run");
  const [parent, child] = await storedJobs();
  expect(child?.job).toMatchObject({ parentJobId: parent?.job.id, sourceId: parent?.job.sourceId });
});

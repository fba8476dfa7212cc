import { act, screen, within } from "@testing-library/react-native";
import { formPdf, MB, scanPdf, textPdf } from "./support/documents";
import { fixedEngine } from "./support/fixedEngine";
import { phone } from "./support/phone";
import {
  expectAbsent,
  expectShown,
  fillIn,
  goBack,
  killAndRelaunch,
  launchApp,
  openOptions,
  pick,
  press,
  runWorkflow,
  settle,
  storedJobs,
} from "./support/user";

const radio = (name: RegExp) => screen.getByRole("radio", { name });
const card = (name: RegExp) => within(radio(name));
const runButton = () => screen.getByRole("button", { name: "Run" });
const FIT = /^Fit to a size/;

async function pause() {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await settle();
}

async function aimAt(size: string) {
  await press(/^Other/, "radio");
  await fillIn("Largest size", size);
  await pause();
}

beforeEach(() => launchApp());

describe("Options", () => {
  test("shows the estimates at once, and the forecast does not delay Run", async () => {
    phone.stalled.add("forecast").add("run");
    await openOptions("Compress", scanPdf());
    expectShown("31.5 MB estimate", "17.5 MB estimate", "10.5 MB estimate", "5.3 MB estimate");
    expect(radio(/^Balanced/)).toBeChecked();
    expect(radio(/^E-mail/)).toBeChecked();
    await press("Run");
    expectShown("Page 12 of 33");
    expect(phone.stoppedForecasts).toBe(1);
  });

  test("has its sizes measured while Analysis is read, and only for Compress", async () => {
    await pick(/^Flatten/, scanPdf());
    expect(phone.prepared).toBeNull();
    await press(/^Compress/, "radio");
    expect(phone.prepared).toMatch(/^sources\//);
  });

  test("goes on with one forecast, until another workflow is chosen or the file is left", async () => {
    phone.stalled.add("forecast");
    await openOptions("Compress", scanPdf());
    await goBack();
    expect(phone.stoppedForecasts).toBe(0);
    await press(/^Flatten/, "radio");
    expect(phone.stoppedForecasts).toBe(1);
    await press(/^Compress/, "radio");
    await goBack();
    expect(phone.stoppedForecasts).toBe(2);
  });

  test("tries a failed forecast again when it is opened again", async () => {
    const forecast = jest.spyOn(fixedEngine, "forecast");
    forecast.mockRejectedValue(new Error("RasterizerFailed"));
    await openOptions("Compress", scanPdf());
    await goBack();
    forecast.mockRestore();
    expect(phone.prepared).toBeNull();
    await press("Continue");
    expect(phone.prepared).toMatch(/^sources\//);
  });

  test("has the engine keep the source prepared, until the document is left", async () => {
    await openOptions("Compress", scanPdf());
    expect(phone.prepared).toMatch(/^sources\//);
    await goBack();
    await goBack();
    expect(phone.prepared).toBeNull();
  });

  test("has a note only for a selection that will not fit, with Fit a tap away", async () => {
    await openOptions("Compress", scanPdf());
    expect(card(/^Best Quality/).getByText("Over 10 MB")).toBeOnTheScreen();
    expect(card(/^Balanced/).getByText("about 7.7 MB")).toBeOnTheScreen();
    expectShown("Every page will become a picture", "Only some sharpness is lost.");
    expectAbsent(/^This will/);
    expectAbsent(/Recommended/);
    await press(/^Best Quality/, "radio");
    expectShown("This will be over 10 MB.");
    await press("Use Fit");
    expect(radio(FIT)).toBeChecked();
    expectAbsent(/^This will|become a picture/);
  });

  test("judges every card against the chosen target, which selects Fit", async () => {
    await openOptions("Compress", scanPdf());
    await aimAt("5 Mo");
    expect(radio(FIT)).toBeChecked();
    expect(card(FIT).getByText(/^Images go down to 150 dpi/)).toBeOnTheScreen();
    expect(card(/^Balanced/).getByText("Over 5 MB")).toBeOnTheScreen();
    expect(card(/^Small but Legible/).getByText("Fits · Recommended")).toBeOnTheScreen();
    await press("Run");
    expectShown("Fits 5 MB target", "Fit to a size", "Photos and scans have less detail");
    const target = { kind: "custom", bytes: 5 * MB };
    expect((await storedJobs())[0]?.job.options).toMatchObject({
      target,
      fitsTarget: true,
      preset: null,
    });
  });

  test("waits for a valid size, keeps what was typed, and asks the engine once", async () => {
    await openOptions("Compress", scanPdf());
    const asked = jest.spyOn(fixedEngine, "forecastFit");
    await press(/^Other/, "radio");
    expect(runButton()).toBeDisabled();
    await aimAt("5 kB");
    expectShown("Enter at least 20 kB.");
    await press(/^Balanced/, "radio");
    expect(runButton()).toBeDisabled();
    for (const typed of ["3", "30", "300", "3000", "3000 kB"]) {
      await fillIn("Largest size", typed);
    }
    await pause();
    expect(asked.mock.calls.map(([, bytes]) => bytes)).toEqual([3 * MB]);
    asked.mockRestore();
    await press(/^E-mail/, "radio");
    await press(/^Other/, "radio");
    expect(screen.getByLabelText("Largest size")).toHaveDisplayValue("3000 kB");
    expect(runButton()).toBeEnabled();
  });

  test("follows a limit that is changed on Analysis", async () => {
    await openOptions("Compress", scanPdf());
    await press(/^Upload/, "radio");
    await goBack();
    await press("Change limits");
    await fillIn("Upload size limit (MB)", "15");
    await press("Continue");
    await press("Run");
    expectShown("Fits 15 MB upload limit");
  });

  test("promises a dynamic XFA form no size by a preset that makes pictures", async () => {
    await openOptions("Compress", textPdf({}, { shell: "dynamicXfa" }));
    expect(screen.getAllByText("Not possible for this file.")).toHaveLength(3);
    await press(/^Best Quality/, "radio");
    expect(runButton()).toBeEnabled();
  });

  test("warns a text file off pictures, but not at Balanced", async () => {
    await openOptions("Compress", textPdf());
    expect(card(/^Smallest File/).getByText("No smaller")).toBeOnTheScreen();
    expect(card(/^Smallest File/).getByText("You would get the original back.")).toBeOnTheScreen();
    expectAbsent(/Gives up|(may|will) become|Keep smaller pages/);
    await press(/^Smallest File/, "radio");
    expectShown("Keep smaller pages", "This will not make it smaller.");
    await press("Use Best Quality");
    expect(radio(/^Best Quality/)).toBeChecked();
  });

  test("names the fields to check where every page of a form becomes a picture", async () => {
    const fieldChanges = [{ kind: "shrunk", name: "City", page: 2 }];
    await openOptions("Compress", { ...formPdf(), fieldChanges });
    expectAbsent("Page 2: City");
    await press(/^Smallest File/, "radio");
    expectShown("Page 2: City");
  });
});

describe("a Fit that cannot be had", () => {
  test("is said before Run, and its least size is a tap away", async () => {
    await openOptions("Compress", scanPdf());
    await aimAt("2");
    expectShown("As one file, it cannot fit 2 MB and still be read.", "Use Smallest File");
    await press(/^Fit to 2.35\sMB/);
    expect(screen.getByLabelText("Largest size")).toHaveDisplayValue(/^2.35\sMB/);
    await press("Run");
    expectShown("Fits 2.35 MB target");
  });

  test("leads to Best Quality, and then to Split", async () => {
    await openOptions("Compress", scanPdf());
    await aimAt("2");
    await press("Split it");
    expect(radio(/^Best Quality/)).toBeChecked();
    expectShown(/then split the copy/);
    await press("Run");
    expectShown("Exceeds 2 MB target", "As one file, it cannot fit 2 MB and still be read.");
    expect(screen.getByRole("button", { name: /^Split/ })).toBeEnabled();
  });

  test("is said once after a run that found it out, and again from History", async () => {
    await openOptions("Compress", { ...scanPdf(), misleadsFit: true });
    await aimAt("2");
    expect(card(FIT).getByText("May fit")).toBeOnTheScreen();
    await press("Run");
    expectShown("As one file, it cannot fit 2 MB and still be read.", "Fit to 2.35 MB");
    expectAbsent(/cannot be made that small/);

    await press(/^Balanced/, "radio");
    await press("Run");
    expectShown("Exceeds 2 MB target");
    expectAbsent("Fit to 2 MB");

    await killAndRelaunch(`/result?job=${(await storedJobs())[0]?.job.id}`);
    expectShown("The least it can reach is 2.35 MB.", "Change the size");
    await press(/^Fit to 2.35\sMB/);
    expectShown("Fits 2.35 MB target");
  });
});

describe("Result", () => {
  test("gives both sizes and the change, and one sentence for losses that do not touch the file", async () => {
    await runWorkflow("Compress", scanPdf(), /^Smallest File/);
    expectShown("35.0 MB", "1.4 MB", "−96%", "lease-ready-compress.pdf");
    expect(screen.getAllByText(/e-mail limit|upload limit/)).toHaveLength(1);
    expectShown(
      "Pages that became pictures: 33 of 33",
      /selectable text, links, forms, annotations, accessibility and signatures/,
    );
    expectAbsent(/no longer selectable|Compress this output/);

    await press("Share/Save");
    await press("Open preview");
    const [path] = phone.paths("outputs/");
    expect([phone.handedOver, phone.taps]).toEqual([[`share ${path}`, `preview ${path}`], 1]);
  });

  test("after no gain, suggests the stronger preset that helps, and one tap runs it", async () => {
    const shares = { best: 1, balanced: 1.4, smallLegible: 1.1, smallest: 0.5 };
    phone.stalled.add("forecast");
    await openOptions("Compress", { ...scanPdf(), shares });
    phone.stalled.clear();
    await press("Run");
    expectShown("No size reduction achieved", /^A stronger preset will help/, /identical to your/);
    await press("Run Smallest File");
    expectShown("17.5 MB", "lease-ready-compress-2.pdf");
    expect(phone.paths("sources/")).toHaveLength(1);
  });

  test.each([
    [1, "No size reduction achieved"],
    [0.998, "Less than 1% smaller"],
  ])("says plainly that a copy of %s of the size gained nothing", async (share, title) => {
    const shares = { best: share, balanced: share, smallLegible: 4, smallest: 2 };
    await runWorkflow("Compress", { ...textPdf(), shares });
    expectShown(title, "The stronger presets would not help.");
    expectAbsent(/scan it again|Compressed copy made/);
  });

  test("over its target is no success, and Fit runs on the job's own source", async () => {
    const scan = scanPdf();
    await runWorkflow("Compress", { ...scan, shares: { ...scan.shares, balanced: 0.5 } });
    expectShown("Smaller, but still too large", "Exceeds 10 MB e-mail limit");
    await press(/^Fit to 10\sMB/);
    expectShown("Compressed copy made", "Fits 10 MB e-mail limit");
    const [first, second] = await storedJobs();
    expect(second?.job.sourceId).toBe(first?.job.sourceId);
  });

  test("is judged by a target that every job stores", async () => {
    await runWorkflow("Flatten", textPdf());
    expect((await storedJobs())[0]?.job.options.target).toEqual({
      kind: "emailLimit",
      bytes: 10 * MB,
    });
  });

  test("tells when pictures cost the text and were larger too", async () => {
    const shares = { best: 0.3, balanced: 0.3, smallLegible: 0.7, smallest: 0.5 };
    await runWorkflow("Compress", { ...textPdf(), shares }, /^Smallest File/);
    expectShown(/no longer selectable/, /^Pictures also give up links, forms/);
    await press("Run Best Quality");
    expectShown("600 kB", "Nothing was lost.");
  });

  test("compresses a copy with shrunk images again from its source, as a child job", async () => {
    const shares = { best: 1, balanced: 0.5, smallLegible: 4, smallest: 2 };
    await runWorkflow("Compress", { ...textPdf({ sizeBytes: 60 * MB }), shares });
    await press("Compress this output");
    expect(radio(FIT)).toBeChecked();
    await press("Run");
    const [parent, child] = await storedJobs();
    expect(child?.job).toMatchObject({
      parentJobId: parent?.job.id,
      sourceId: parent?.job.sourceId,
    });
  });
});

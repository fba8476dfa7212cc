/** The real engine on the phone's ports, loaded and run without what Hermes lacks. */
import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import type { Device } from "@/types/device";
import type { JobOptions } from "@/types/records";
import { type Workflow, WORKFLOWS } from "@/types/vocabulary";
import { encrypt, formPdf, scanPdf, signedPdf } from "../support/fixtures";
import { imagesOf, infoOf, qpdfSeverity, textOf, worstDifference } from "../support/readers";
import { onHermes } from "./support/hermes";
import { container, disk } from "./support/nativeFileSystem";
import { nativePageRenderer } from "./support/nativeRenderer";
import { build } from "./support/setup";

const PASSWORD = "clé";
const onDisk = (path: string) => `${container}/Documents/pdf-prep/${path}`;
const filesIn = (folder: string) =>
  readdirSync(onDisk(folder), { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

let device: Device;
let jobCount = 0;
let outputPath: string;

async function cyrillicForm() {
  const pdf = await PDFDocument.load(await formPdf());
  pdf.getForm().getTextField("notes").setText("Київ");
  for (const widget of pdf.getForm().getTextField("notes").acroField.getWidgets()) {
    widget.dict.delete(pdf.context.obj("AP"));
  }
  return pdf.save({ updateFieldAppearances: false });
}

function run(
  path: string,
  workflow: Workflow,
  choices: Partial<JobOptions> = {},
  stop = new AbortController(),
) {
  outputPath = `outputs/Été [${++jobCount}].pdf`;
  const options = {
    ...defaultOptions(workflow, DEFAULT_SETTINGS),
    signatureWarningAccepted: true,
    ...choices,
  };
  const source = { path, password: path === "locked.pdf" ? PASSWORD : undefined };
  const job = { source, workflow, options, partialPath: "scratch/partial.pdf", outputPath };
  return onHermes(() => device.engine.run(job, () => {}, stop.signal));
}

beforeAll(async () => {
  jest.resetModules();
  device = await onHermes(() => require("@/platform/device").device);
  await device.prepare();
  mkdirSync(onDisk("scratch"));
  writeFileSync(onDisk("scan.pdf"), await scanPdf({ pages: 2, textPages: 1 }));
  writeFileSync(onDisk("locked.pdf"), encrypt(await signedPdf(), { user: PASSWORD }));
  writeFileSync(onDisk("cyrillic.pdf"), await cyrillicForm());
});

afterEach(() => {
  expect([filesIn("scratch"), disk.openHandles]).toEqual([[], 0]);
  disk.freeBytes = 10e9;
  build.hasPageRenderer = true;
});

it("is tried without what Hermes lacks", () =>
  onHermes(() => {
    expect([typeof WebAssembly, typeof Buffer, typeof Intl.PluralRules]).toEqual(
      Array(3).fill("undefined"),
    );
    expect(() => new TextDecoder("latin1")).toThrow("Unknown encoding");
    expect(new AbortController().signal.throwIfAborted).toBeUndefined();
  }));

it("reads a protected file with its password alone", () =>
  onHermes(async () => {
    await expect(device.engine.analyze("locked.pdf", "wrong")).rejects.toThrow("PasswordIncorrect");
    expect(await device.engine.analyze("locked.pdf", PASSWORD)).toMatchObject({
      pageCount: 1,
      hasSignature: true,
    });
    const report = await device.engine.findMetadata(
      { path: "locked.pdf", password: PASSWORD },
      new AbortController().signal,
    );
    expect(report.properties).toContainEqual({ key: "Author", value: "Sample Author" });
  }));

it.each(WORKFLOWS)("runs %s on a signed, protected form", async (workflow) => {
  expect(await run("locked.pdf", workflow)).toMatchObject({ state: "succeeded" });
  expect(qpdfSeverity(onDisk(outputPath), PASSWORD)).toBe(0);
  expect(textOf(onDisk(outputPath), PASSWORD)).toContain("Filled value");
  expect(infoOf(onDisk(outputPath), PASSWORD).Encrypted).toMatch(
    workflow === "correction" ? /^no/ : /^yes/,
  );
});

it("draws a Cyrillic value with the bundled font", async () => {
  await run("cyrillic.pdf", "flatten");
  expect(textOf(onDisk(outputPath))).toContain("Київ");
  expect(infoOf(onDisk(outputPath)).Form).toBe("none");
});

it("draws scans and other pages alike with the native module", async () => {
  nativePageRenderer.renderPage.mockClear();
  await run("scan.pdf", "compress", { preset: "smallLegible" });
  expect(nativePageRenderer.renderPage).toHaveBeenCalledTimes(3);
  expect(imagesOf(onDisk(outputPath)).map(({ width }) => width)).toEqual([909, 909, 909]);
  expect(worstDifference(onDisk("scan.pdf"), onDisk(outputPath), { tile: 40 })).toBeLessThan(30);
});

it("forecasts, and draws a sample", () =>
  onHermes(async () => {
    const { signal } = new AbortController();
    const { best, smallest } = await device.engine.forecast({ path: "scan.pdf" }, signal);
    expect(smallest.bytes).toBeLessThan(best.bytes / 5);
    const comparison = await device.engine.openComparison(
      { path: "scan.pdf" },
      { preset: "smallest", keepSmallerPages: false },
      signal,
    );
    const { uri } = await comparison.draw(0, "copy", signal);
    await comparison.close();
    expect(uri).toMatch(/^data:image\/jpeg;base64,\/9j/);
  }));

describe("leaves no file", () => {
  afterEach(() => expect(existsSync(onDisk(outputPath))).toBe(false));

  it("when the native module is missing", async () => {
    build.hasPageRenderer = false;
    await expect(run("scan.pdf", "compress", { preset: "smallest" })).rejects.toThrow(
      /^RasterizerFailed: .*development build/,
    );
  });

  it("when the native module fails", async () => {
    nativePageRenderer.renderPage.mockRejectedValueOnce(new Error("Out of memory"));
    await expect(run("scan.pdf", "compress", { preset: "smallest" })).rejects.toThrow(
      "RasterizerFailed: Out of memory",
    );
  });

  it("when the disk fills", async () => {
    disk.freeBytes = 500_000;
    await expect(run("scan.pdf", "metadata")).rejects.toThrow(/^NotEnoughStorage/);
  });

  it("on Cancel while a page is drawn", async () => {
    const stop = new AbortController();
    nativePageRenderer.renderPage.mockImplementationOnce(() => new Promise(() => stop.abort()));
    expect(await run("scan.pdf", "compress", { preset: "smallest" }, stop)).toEqual({
      state: "cancelled",
    });
  });
});

import { readdirSync, statSync } from "node:fs";
import { dirname, join } from "node:path";
import { beforeAll, describe, expect, it } from "vitest";
import { forecastSchema } from "@/types/forecast";
import { analysisSchema, jobSchema, outputFileSchema, sourceDocumentSchema } from "@/types/records";
import {
  checksum,
  encrypt,
  formPdf,
  newFolder,
  save,
  scanPdf,
  signedPdf,
  textPdf,
} from "../support/fixtures";
import { fieldsOf, imagesOf, infoOf, qpdfSeverity, textOf } from "../support/readers";
import { asJson, pdfprep, start } from "./support/pdfprep";

let scan: Uint8Array;
beforeAll(async () => {
  scan = await scanPdf({ pages: 2, textPages: 1 });
});

it("analyzes, in the data model and in words", async () => {
  const path = save(await formPdf(), "form.pdf");
  const { source, analysis } = await asJson(["analyze", path]);
  expect(sourceDocumentSchema.parse(source)).toMatchObject({
    originalName: "form.pdf",
    pageCount: 1,
    formFieldCount: 3,
  });
  expect(analysisSchema.parse(analysis)).toMatchObject({
    contentType: "form",
    recommendedPreset: "best",
  });
  expect((await pdfprep(["analyze", path])).stdout).toMatch(
    /^form.pdf: \d+ kB, 1 page\nContent +Form-based/,
  );
});

it("forecasts what a run then writes, and leaves no file", async () => {
  const path = save(scan);
  const { ended, temporary } = start(["forecast", path, "--json"]);
  const forecast = forecastSchema.parse(JSON.parse((await ended).stdout).forecast);
  expect([readdirSync(dirname(path)), readdirSync(temporary)]).toEqual([["source.pdf"], []]);
  const { output } = await asJson(["compress", path, "--preset", "smallest"]);
  expect(forecast.smallest.bytes / output.sizeBytes).toBeCloseTo(1, 1);
  expect((await pdfprep(["forecast", path])).stdout).toMatch(
    /--preset smallest +\d+ kB +Fits 10 MB e-mail limit/,
  );
});

describe("compress", () => {
  it("writes a Balanced copy beside the source, which stays as it was", async () => {
    const path = save(scan, "Bail été.PDF");
    const before = checksum(path);
    const { code, job, output } = await asJson(["compress", path]);
    expect(code).toBe(0);
    expect(jobSchema.parse(job)).toMatchObject({
      state: "succeeded",
      options: { preset: "balanced" },
    });
    expect(outputFileSchema.parse(output)).toMatchObject({
      jobId: job.id,
      path: join(dirname(path), "Bail été-ready-compress.pdf"),
      sizeBytes: statSync(output.path).size,
      picturePageCount: 2,
    });
    expect([qpdfSeverity(output.path), checksum(path)]).toEqual([0, before]);
    expect(readdirSync(dirname(path))).toHaveLength(2);
  });

  it("says the sizes and the losses, and shows no progress to a pipe", async () => {
    const folder = join(newFolder(), "new/folder");
    const { stdout, stderr } = await pdfprep([
      "compress",
      save(scan),
      "--preset",
      "smallest",
      "--out-dir",
      folder,
    ]);
    expect(stdout).toMatch(
      /MB → \d+ kB \(-\d+%\), 3 pages, 3 as pictures\n- Text is no longer selectable/,
    );
    expect(imagesOf(join(folder, "source-ready-compress.pdf"))).toHaveLength(3);
    expect(stderr).toBe("");
  });

  it("keeps smaller pages when asked", async () => {
    const { output } = await asJson([
      "compress",
      save(scan),
      "--preset",
      "smallest",
      "--keep-smaller-pages",
    ]);
    expect(textOf(output.path)).toContain("Section 1");
  });

  it("advises when there is no gain", async () => {
    const path = save(await textPdf());
    const { code, stdout } = await pdfprep(["compress", path, "--preset", "smallLegible"]);
    expect(stdout).toMatch(
      /No size reduction achieved.*\nThe stronger presets would not help. Try: --preset best/,
    );
    expect([code, checksum(stdout.split("\n")[0]!)]).toEqual([0, checksum(path)]);
  });

  it("needs no WebAssembly at Best", async () => {
    const { output } = await asJson(["compress", save(await textPdf()), "--preset", "best"], {
      NODE_OPTIONS: "--jitless",
    });
    expect(textOf(output.path)).toContain("Section 3");
  });
});

describe("the other workflows", () => {
  const AUTHOR = "Sample Author";
  it.each([
    ["flatten", { fields: 0, author: AUTHOR, encrypted: true }],
    ["metadata", { fields: 3, author: "", encrypted: true }],
    ["correction", { fields: 3, author: AUTHOR, encrypted: false }],
    ["signingReady", { fields: 0, author: "", encrypted: false }],
    ["signingReady --no-flatten", { fields: 3, author: "", encrypted: false }],
    ["signingReady --no-strip-metadata", { fields: 0, author: AUTHOR, encrypted: false }],
    ["signingReady --no-remove-restrictions", { fields: 0, author: "", encrypted: true }],
  ])("%s", async (words, expected) => {
    const { output } = await asJson([...words.split(" "), save(encrypt(await formPdf()))]);
    const { Author = "", Encrypted } = infoOf(output.path);
    expect({
      fields: fieldsOf(output.path).length,
      author: Author,
      encrypted: Encrypted !== "no",
    }).toEqual(expected);
  });

  it.each([
    ["flatten", "--no-annotations", "includeAnnotations", false],
    ["correction", "--allow-rasterize", "allowRasterize", true],
  ])("%s %s sets its option", async (verb, flag, option, value) => {
    const path = save(await textPdf());
    expect((await asJson([verb, path])).job.options[option]).toBe(!value);
    expect((await asJson([verb, path, flag])).job.options[option]).toBe(value);
  });

  it("wants the signature warning accepted", async () => {
    const path = save(await signedPdf());
    expect(await asJson(["correction", path])).toEqual({
      code: 1,
      error: "SignatureWarningRequired",
      message: expect.stringContaining("--accept-signature-warning"),
    });
    const { output } = await asJson(["correction", path, "--accept-signature-warning"]);
    expect(fieldsOf(output.path).map(({ fieldtype }) => fieldtype)).not.toContain("/Sig");
  });
});

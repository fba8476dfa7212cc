import { readdirSync, truncateSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, it } from "vitest";
import { encrypt, newFolder, save, textPdf } from "../support/fixtures";
import { infoOf } from "../support/readers";
import { asJson, pdfprep } from "./support/pdfprep";

it("names a missing file and a folder", async () => {
  const folder = newFolder();
  expect(await asJson(["compress", join(folder, "gone.pdf")])).toMatchObject({
    code: 1,
    error: "FileMissing",
  });
  expect(await asJson(["compress", folder])).toMatchObject({
    code: 1,
    message: expect.stringContaining("is a folder"),
  });
});

it("refuses a text file on standard error, and writes nothing", async () => {
  const path = save("Dear reader");
  expect(await pdfprep(["compress", path])).toEqual({
    code: 1,
    stdout: "",
    stderr: expect.stringContaining("This file could not be read as a PDF"),
  });
  expect(readdirSync(dirname(path))).toEqual(["source.pdf"]);
});

it("refuses one byte over 300 MB", async () => {
  const path = save(await textPdf());
  truncateSync(path, 300_000_001);
  expect(await asJson(["analyze", path])).toMatchObject({ code: 1, error: "FileTooLarge" });
});

it("wants three times the source's size free", async () => {
  const bytes = await textPdf();
  const withFreeBytes = (count: number) => {
    const fakeDisk = `require("node:fs/promises").statfs = async () => ({ bavail: ${count}, bsize: 1 });`;
    return asJson(["metadata", save(bytes)], {
      NODE_OPTIONS: `--require ${save(fakeDisk, "disk.cjs")}`,
    });
  };
  expect(await withFreeBytes(3 * bytes.length - 1)).toMatchObject({
    code: 1,
    error: "NotEnoughStorage",
  });
  expect(await withFreeBytes(3 * bytes.length)).toMatchObject({ code: 0 });
});

it("names a destination that is not a folder", async () => {
  const path = save(await textPdf());
  expect(await asJson(["metadata", path, "--out-dir", path])).toMatchObject({
    code: 1,
    error: "FileAccessFailed",
  });
});

it("takes the password from the environment, and never prints it", async () => {
  const args = ["metadata", save(encrypt(await textPdf(), { user: "sésame" }))];
  expect(await asJson(args)).toMatchObject({ code: 1, error: "PasswordRequired" });
  expect(await asJson(args, { PDFPREP_PASSWORD: "wrong" })).toEqual({
    code: 1,
    error: "PasswordIncorrect",
    message: "Password incorrect",
  });
  const answer = await asJson(args, { PDFPREP_PASSWORD: "sésame" });
  expect(infoOf(answer.output.path, "sésame").Encrypted).toMatch(/^yes/);
  expect(JSON.stringify(answer)).not.toContain("sésame");
});

it.each([
  "compress a.pdf --preset tiny",
  "compress",
  "shrink a.pdf",
  "flatten a.pdf --preset best",
])("exits 2 for the command line: %s", async (line) => {
  expect(await asJson(line.split(" "))).toMatchObject({ code: 2, error: "Usage" });
});

it("lists its verbs", async () => {
  expect(await pdfprep(["--help"])).toMatchObject({
    code: 0,
    stdout: expect.stringContaining("signingReady"),
  });
});

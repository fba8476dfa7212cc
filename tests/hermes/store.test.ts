import { expect } from "vitest";
import { encrypt, formPdf, save, scanPdf } from "../support/fixtures";
import { fieldsOf, qpdfSeverity, textOf } from "../support/readers";
import { scenariosIn, testOnHermes as test } from "./support/suite";

const run = scenariosIn("store");

test("two jobs are run, stored and read back at the next launch", async () => {
  const [name, password] = ["E\u0301te\u0301 [1]: 100%.PDF", "sesame"];
  const pdf = encrypt(await formPdf({ photos: 1 }), { user: password, bits: 40 });
  const { result, files } = await run({
    scenario: "twoJobs",
    input: { name, password },
    files: { [name]: pdf },
  });
  expect(result.problem).toBeNull();
  expect(result.jobs.map(({ outputs }) => outputs[0].name)).toEqual([
    "Été [1]_ 100%-prêt-compress-prêt-flatten.pdf",
    "Été [1]_ 100%-prêt-compress.pdf",
  ]);
  expect(result.restoredJobs).toEqual(result.jobs);
  expect(result.restoredPreferences).toMatchObject({ settings: { suffix: "-prêt" } });
  expect(JSON.stringify(result.stored)).not.toContain(password);

  const flattened = save(files[result.jobs[0].outputs[0].path]);
  expect(qpdfSeverity(flattened, password)).toBe(0);
  expect(fieldsOf(flattened, password)).toEqual([]);
  expect(textOf(flattened, password)).toContain("Filled value");
});

test("a job is cancelled, and clearing leaves no file", async () => {
  const { result, files } = await run({
    scenario: "cancelAndClear",
    input: { name: "scan.pdf" },
    files: { "scan.pdf": await scanPdf({ pages: 1 }) },
  });
  expect(result).toEqual({
    afterCancel: ["cancelled"],
    afterRun: ["succeeded"],
    afterClear: [],
    keys: ["workflow"],
  });
  expect(files).toEqual({});
});

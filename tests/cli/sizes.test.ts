import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { describe, expect, it } from "vitest";
import { outputFileSchema } from "@/types/records";
import { save, scanPdf, textPdf } from "../support/fixtures";
import { textOf } from "../support/readers";
import { asJson, pdfprep } from "./support/pdfprep";

const sectionsOf = (path: string) => textOf(path).match(/Section \d+/g) ?? [];

describe("split", () => {
  const lease = textPdf({ pages: 40 });

  it("writes parts that fit, in order, and keeps a set's names together", async () => {
    const path = save(await lease, "lease.pdf");
    const taken = join(dirname(path), "lease-ready-split-2of2.pdf");
    writeFileSync(taken, "mine");
    const { job, outputs } = await asJson(["split", path, "--max", "0,03 Mo"]);
    expect(job).toMatchObject({ workflow: "split", options: { target: { bytes: 30_000 } } });
    const parts = outputFileSchema.array().parse(outputs);
    expect(parts.map(({ name }) => name)).toEqual([
      "lease-ready-split-2-1of2.pdf",
      "lease-ready-split-2-2of2.pdf",
    ]);
    expect(Math.max(...parts.map((part) => statSync(part.path).size))).toBeLessThanOrEqual(30_000);
    expect(parts.flatMap((part) => sectionsOf(part.path))).toEqual(sectionsOf(path));
    expect([readdirSync(dirname(path)).length, readFileSync(taken, "utf8")]).toEqual([4, "mine"]);
  });

  it("gives runs that race a whole set each", async () => {
    const path = save(await lease);
    const runs = await Promise.all([1, 2, 3].map(() => asJson(["split", path, "--max", "30000"])));
    const sets = runs.map(({ outputs }) => outputs.map(({ name }: { name: string }) => name));
    expect(sets.map(([first]) => first.replace("1of2", "2of2"))).toEqual(sets.map((set) => set[1]));
    expect(readdirSync(dirname(path)).sort()).toEqual(["source.pdf", ...sets.flat()].sort());
  });

  it("says each part's size and pages", async () => {
    expect((await pdfprep(["split", save(await lease), "--max", "30KB"])).stdout).toMatch(
      /1of2.pdf\n\d+ kB, pages 1 to \d+\n.*2of2.pdf\n\d+ kB, pages \d+ to 40\n$/,
    );
  });

  it("names a page that is too large, and offers Fit", async () => {
    const path = save(await scanPdf({ pages: 1 }));
    expect(await asJson(["split", path, "--max", "100KB"])).toEqual({
      code: 1,
      error: "PageTooLarge",
      message: expect.stringMatching(/^Page 1 .* --fit/),
    });
    expect(readdirSync(dirname(path))).toEqual(["source.pdf"]);
  });
});

describe("compress --fit", () => {
  it("gets under the size", async () => {
    const { job, output } = await asJson(["compress", save(await scanPdf()), "--fit", "500 KB"]);
    expect(job.options).toMatchObject({ preset: null, fitsTarget: true });
    expect(statSync(output.path).size).toBeLessThanOrEqual(500_000);
  });

  it("names the least size, which then works as a bare number", async () => {
    const path = save(await textPdf({ pages: 40 }));
    const { code, error, leastBytes } = await asJson(["compress", path, "--fit", "20KB"]);
    expect([code, error, readdirSync(dirname(path))]).toEqual([1, "CannotFit", ["source.pdf"]]);
    const { output } = await asJson(["compress", path, "--fit", String(leastBytes)]);
    expect(statSync(output.path).size).toBeLessThanOrEqual(leastBytes);
  });
});

it.each([
  ["split a.pdf", "--max"],
  ["split a.pdf --max 1,000", "thousands or decimals"],
  ["split a.pdf --max 19KB", "The least is 20KB"],
  ["split a.pdf --max 600", "The most is 500MB"],
  ["compress a.pdf --fit small", "such as 2MB"],
  ["compress a.pdf --fit 2MB --preset balanced", "cannot be used with"],
])("refuses %s", async (line, reason) => {
  expect(await asJson(line.split(" "))).toEqual({
    code: 2,
    error: "Usage",
    message: expect.stringContaining(reason),
  });
});

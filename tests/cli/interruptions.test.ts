import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { PDFDocument } from "@cantoo/pdf-lib";
import { describe, expect, it, vi } from "vitest";
import { encrypt, save, textPdf } from "../support/fixtures";
import { qpdfSeverity } from "../support/readers";
import { asJson, COMMAND, start } from "./support/pdfprep";

/** Starts on a page that takes minutes to draw, and waits until its staging file is there. */
async function startLongJob() {
  const pdf = await PDFDocument.create();
  const triangles = pdf.context.stream("0 0 m 2000 9 l 1990 2000 l f\n".repeat(200_000));
  pdf.addPage([2000, 2000]).node.addContentStream(pdf.context.register(triangles));
  const path = save(await pdf.save());
  const job = start(["compress", path, "--preset", "smallLegible", "--json"]);
  const staged = () => readdirSync(job.temporary, { recursive: true, encoding: "utf8" });
  await vi.waitUntil(() => staged().some((name) => name.endsWith(".pdf")), { timeout: 60_000 });
  return { ...job, folder: dirname(path) };
}

it.each([
  ["SIGINT", 130],
  ["SIGTERM", 143],
] as const)("%s cancels, and leaves no file", async (signal, exitCode) => {
  const { child, ended, folder, temporary } = await startLongJob();
  child.kill(signal);
  const { code, stdout } = await ended;
  expect([code, JSON.parse(stdout).error]).toEqual([exitCode, "Cancelled"]);
  expect([readdirSync(folder), readdirSync(temporary)]).toEqual([["source.pdf"], []]);
});

it("spares a running job's files, and sweeps them once it is killed", async () => {
  const { child, ended, folder, temporary } = await startLongJob();
  const another = async () =>
    asJson(["metadata", save(await textPdf()), "--out-dir", folder], { TMPDIR: temporary });
  const leftovers = () =>
    [folder, temporary]
      .flatMap((parent) => readdirSync(parent))
      .filter((name) => name.startsWith("."));
  await another();
  child.kill("SIGKILL");
  await ended;
  expect(leftovers()).toHaveLength(2);
  await another();
  expect(leftovers()).toEqual([]);
});

it("gives runs that race for a name one each, and replaces nothing", async () => {
  const path = save(await textPdf());
  const taken = join(dirname(path), "SOURCE-ready-metadata.pdf");
  writeFileSync(taken, "mine");
  const numbers = [2, 3, 4, 5, 6, 7];
  const answers = await Promise.all(numbers.map(() => asJson(["metadata", path])));
  expect(answers.map(({ output }) => output.name).sort()).toEqual(
    numbers.map((number) => `source-ready-metadata-${number}.pdf`),
  );
  expect(answers.map(({ output }) => qpdfSeverity(output.path))).toEqual(numbers.map(() => 0));
  expect(readFileSync(taken, "utf8")).toBe("mine");
});

// The terminal comes from util-linux's `script`.
describe.runIf(process.platform === "linux")("at a terminal", () => {
  async function typeAtPrompt(keys: string) {
    const path = save(encrypt(await textPdf(), { user: "sésame" }));
    const terminal = spawn("script", [
      "-qec",
      `"${process.execPath}" "${COMMAND}" metadata "${path}"`,
      "/dev/null",
    ]);
    let screen = "";
    terminal.stdout.setEncoding("utf8").on("data", (text) => (screen += text));
    await vi.waitUntil(() => screen.includes("Password: "), { timeout: 60_000 });
    terminal.stdin.write(keys);
    const [code] = await once(terminal, "close");
    return { code, screen, names: readdirSync(dirname(path)) };
  }

  it("asks for the password without showing it, then shows progress", async () => {
    const { code, screen, names } = await typeAtPrompt("sésamx\x7fe\r");
    expect([code, names.length]).toEqual([0, 2]);
    expect(screen).toMatch(/Page \d of 3/);
    expect(screen).not.toContain("sésam");
  });

  it("takes Ctrl-C at the prompt", async () => {
    expect(await typeAtPrompt("\x03")).toMatchObject({ code: 130, names: ["source.pdf"] });
  });
});

import { existsSync, readdirSync, rmSync, writeFileSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { describe, expect, test } from "vitest";
import { createPdfEngine } from "@/engine/pdfEngine";
import { PrepError } from "@/types/errors";
import { engine, jobFor, NEVER, ports } from "../support/engine";
import { checksum, encrypt, save, signedPdf, textPdf } from "../support/fixtures";
import { qpdfSeverity } from "../support/readers";

const source = save(encrypt(await signedPdf({ photos: 1 }), { bits: 128 }));
const small = save(await textPdf());
const SMALLEST = { preset: "smallest", keepSmallerPages: false };

/** An engine that calls `trip` before the nth call to a port, and counts the files it holds open. */
function rigged(nth: number, trip: (call: string) => void) {
  const state = { calls: 0, openFiles: 0 };
  const watch =
    (call, work) =>
    (...args) => {
      if (++state.calls === nth) {
        trip(call);
      }
      return work(...args);
    };
  const counted = (open) => async (path) => {
    const file = await open(path);
    state.openFiles++;
    const close = () => (state.openFiles--, file.close());
    return "write" in file
      ? { close, write: watch("write", (bytes) => file.write(bytes)) }
      : { close, size: file.size, read: (...range) => file.read(...range) };
  };
  const { files, rasterizer } = ports;
  const watchedEngine = createPdfEngine({
    ...ports,
    files: {
      ...files,
      openRead: watch("openRead", counted(files.openRead)),
      openWrite: watch("openWrite", counted(files.openWrite)),
      move: watch("move", files.move),
    },
    rasterizer: { ...rasterizer, renderPage: watch("renderPage", rasterizer.renderPage) },
  });
  return { engine: watchedEngine, state };
}

const FAULTS = {
  "a full disk or a failing rasterizer": (call: string) => {
    throw new PrepError(call === "renderPage" ? "RasterizerFailed" : "NotEnoughStorage");
  },
  Cancel: (_: string, controller: AbortController) => controller.abort(),
};

describe.each(Object.entries(FAULTS))("%s, at every stage", (_, fault) => {
  async function atEveryStage(attempt) {
    let stages = 0;
    for (let nth = 1; stages === nth - 1; nth++) {
      const controller = new AbortController();
      const { engine: faulty, state } = rigged(nth, (call) => {
        stages++;
        fault(call, controller);
      });
      await attempt(faulty, controller.signal, () => stages === nth);
      expect(state.openFiles).toBe(0);
      expect(readdirSync(ports.scratchFolder)).toEqual([]);
    }
    expect(stages).toBeGreaterThan(3);
  }

  test.each([
    ["compress", source],
    ["compress", small],
    ["signingReady", source],
    ["correction", source],
  ])("of %s leaves no file, and the source as it was (%#)", async (workflow, path) => {
    const before = checksum(path);
    await atEveryStage(async (faulty, signal, hasTripped) => {
      const job = jobFor(path, workflow, SMALLEST);
      const end = await faulty
        .run(job, () => {}, signal)
        .then(
          ({ state }) => state,
          (error) => error.name,
        );
      expect(["succeeded", "cancelled", "NotEnoughStorage", "RasterizerFailed"]).toContain(end);
      // A Cancel that arrives during the last rename comes too late.
      if (end === "succeeded") {
        expect(!hasTripped() || signal.aborted).toBe(true);
      }
      expect(readdirSync(dirname(job.outputPath))).toEqual(end === "succeeded" ? ["copy.pdf"] : []);
      if (end === "succeeded") {
        expect(qpdfSeverity(job.outputPath)).toBe(0);
      }
    });
    expect(checksum(path)).toBe(before);
  });

  test("of the forecast and the comparison leaves no file", async () => {
    for (const call of [
      (faulty, signal) => faulty.forecast({ path: source }, signal),
      (faulty, signal) =>
        faulty
          .openComparison({ path: source }, SMALLEST, signal)
          .then(({ draw, close }) => draw(0, "copy", signal).finally(close)),
    ]) {
      await atEveryStage(async (faulty, signal) => {
        const end = await call(faulty, signal).then(
          () => "succeeded",
          (error) => error.name,
        );
        expect(["succeeded", "Cancelled", "NotEnoughStorage", "RasterizerFailed"]).toContain(end);
      });
    }
  });
});

test("a source that is gone is named as such", async () => {
  const path = save("");
  rmSync(path);
  await expect(engine.run(jobFor(path, "flatten"), () => {}, NEVER)).rejects.toThrow("FileMissing");
});

test("a file under the output's name is never replaced", async () => {
  const job = jobFor(small, "flatten");
  writeFileSync(job.outputPath, "mine");
  await expect(engine.run(job, () => {}, NEVER)).rejects.toThrow("FileAccessFailed");
  expect(readFileSync(job.outputPath, "utf8")).toBe("mine");
  expect(existsSync(job.partialPath)).toBe(false);
});

test("a copy that the disk spoilt is not handed out", async () => {
  const openWrite = async (path) => ({ ...(await ports.files.openWrite(path)), write() {} });
  const job = jobFor(small, "flatten");
  await expect(
    createPdfEngine({ ...ports, files: { ...ports.files, openWrite } }).run(job, () => {}, NEVER),
  ).rejects.toThrow("OutputInvalid");
  expect(readdirSync(dirname(job.outputPath))).toEqual([]);
});

import { chmodSync, chownSync, readdirSync, statSync } from "node:fs";
import { dirname } from "node:path";
import { describe, expect, it } from "vitest";
import { encrypt, save, scanPdf, textPdf } from "../support/fixtures";
import { onePage, stream } from "../support/rawPdf";
import { asJson, pdfprep, start } from "./support/pdfprep";

const preloading = (script: string) => ({ NODE_OPTIONS: `--require ${save(script, "first.cjs")}` });

describe("a source that changes during a run", () => {
  const CHANGES = {
    "is cut short": "fs.truncateSync(path, 900000)",
    "is overwritten, with its size and date kept": `
      const { size, atime, mtime } = fs.statSync(path);
      fs.writeSync(fs.openSync(path, "r+"), Buffer.alloc(9000), 0, 9000, size >> 2);
      fs.utimesSync(path, atime, mtime)`,
    "is replaced": 'fs.copyFileSync(path, path + "~"); fs.renameSync(path + "~", path)',
  };
  const cases = Object.entries(CHANGES).flatMap(([change, script]) =>
    ["correction", "analyze"].map((verb) => [verb, change, script]),
  );
  const scan = scanPdf();

  it.each(cases)("fails %s by name when it %s", async (verb, _, script) => {
    const path = save(await scan);
    const atFirstRead = preloading(`
      const fs = require("node:fs"), path = ${JSON.stringify(path)};
      const { readSync } = fs;
      fs.readSync = (descriptor, ...rest) => {
        const count = readSync(descriptor, ...rest);
        if (fs.fstatSync(descriptor).ino === fs.statSync(path).ino) {
          fs.readSync = readSync;
          ${script};
        }
        return count;
      };`);
    expect(await asJson([verb!, path], atFirstRead)).toMatchObject({
      code: 1,
      error: "SourceChanged",
    });
    expect(readdirSync(dirname(path))).toEqual(["source.pdf"]);
  });
});

describe("who can read a copy", () => {
  async function modeOfCopy(mode: number, { umask = 0o022, gid = -1 } = {}) {
    const path = save(encrypt(await textPdf(), { user: "secret" }));
    chownSync(path, -1, gid);
    chmodSync(path, mode);
    const { output } = await asJson(["correction", path], {
      PDFPREP_PASSWORD: "secret",
      ...preloading(`process.umask(${umask})`),
    });
    return (statSync(output.path).mode & 0o777).toString(8);
  }

  it("is nobody who cannot read its source", async () => {
    const modes = await Promise.all([0o600, 0o400, 0o640, 0o777].map((mode) => modeOfCopy(mode)));
    expect(modes).toEqual(["600", "600", "640", "644"]);
  });

  it("is nobody whom the umask keeps out", async () => {
    expect(await modeOfCopy(0o644, { umask: 0o077 })).toBe("600");
  });

  it.runIf(process.getuid?.() === 0)("is not another group than the source's", async () => {
    expect(await modeOfCopy(0o640, { gid: 4242 })).toBe("600");
  });
});

it("names a renderer that cannot start, and leaves no page", async () => {
  const path = save(await textPdf());
  const { ended, temporary } = start(
    ["compress", path, "--preset", "smallest", "--json"],
    preloading('if (!require("node:worker_threads").isMainThread) throw new Error("No thread");'),
  );
  const { code, stdout } = await ended;
  expect([code, JSON.parse(stdout).error]).toEqual([1, "RasterizerFailed"]);
  expect([readdirSync(dirname(path)), readdirSync(temporary)]).toEqual([["source.pdf"], []]);
});

it("says which limits a copy is over", async () => {
  const said = async (bytes: number) => {
    const path = onePage({ catalog: "/Extra 10 0 R", objects: { 10: stream("x".repeat(bytes)) } });
    return (await pdfprep(["correction", path])).stdout;
  };
  expect(await said(9_900_000)).not.toContain("limit");
  expect(await said(10_000_000)).toMatch(
    /The copy is over the 10 MB e-mail limit\..*\n +pdfprep compress \S+correction.pdf --fit 10MB/,
  );
  expect(await said(20_000_000)).toContain("e-mail limit and the 20 MB upload limit.");
});

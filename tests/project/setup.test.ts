/** The set-up scripts, on a computer whose only programs are stand-ins that print their call. */
import { spawnSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { describe, expect, it } from "vitest";
import { newFolder } from "../support/fixtures";

function runWith(programs: string[], script: string, folder = newFolder()) {
  for (const name of programs) {
    writeFileSync(join(folder, name), `#!/bin/sh\necho "> ${name} $*"`, { mode: 0o755 });
  }
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--input-type=module", "-e", script],
    {
      cwd: folder,
      env: { PATH: folder, NODE_ENV: "test" },
      encoding: "utf8",
    },
  );
  return { status, said: stdout + stderr, calls: stdout.match(/(?<=^> ).*/gm) ?? [] };
}

describe("programs", () => {
  const install = (uid: number) => `
    process.getuid = () => ${uid};
    (await import("${resolve("scripts/setup/programs.mjs")}")).installMissing(["qpdf", "poppler"]);`;

  it.each([
    [0, ["apt-get", "sudo"], ["apt-get update", "apt-get install -y qpdf poppler-utils"]],
    [
      501,
      ["apt-get", "sudo", "qpdf"],
      ["sudo apt-get update", "sudo apt-get install -y poppler-utils"],
    ],
    [501, ["brew"], ["brew install qpdf poppler"]],
  ])("user %d with %j installs what is missing, and says so", (uid, programs, calls) => {
    expect(runWith(programs, install(uid))).toMatchObject({
      status: 0,
      calls,
      said: expect.stringMatching(/^Installing/),
    });
  });

  it("does nothing when all is there", () => {
    expect(runWith(["apt-get", "qpdf", "pdftoppm"], install(0))).toEqual({
      status: 0,
      calls: [],
      said: "",
    });
  });

  it("says what to install where there is no package manager", () => {
    expect(runWith([], install(0))).toMatchObject({
      status: 1,
      said: expect.stringContaining("Install qpdf, poppler"),
    });
  });
});

describe("packages", () => {
  const locked = {
    "": {},
    a: { version: "2.0.0" },
    forAnotherSystem: { version: "1.0.0", optional: true },
  };

  it.each([
    ["missing", null, 1],
    ["stale", { a: { version: "1.0.0" } }, 1],
    ["current", { a: { version: "2.0.0" } }, 0],
  ])("runs npm ci as needed when they are %s", (_, installed, count) => {
    const folder = newFolder();
    writeFileSync(join(folder, "package-lock.json"), JSON.stringify({ packages: locked }));
    if (installed) {
      mkdirSync(join(folder, "node_modules"));
      writeFileSync(
        join(folder, "node_modules/.package-lock.json"),
        JSON.stringify({ packages: installed }),
      );
    }
    const { status, calls } = runWith(
      ["npm"],
      `import "${resolve("scripts/setup/packages.mjs")}";`,
      folder,
    );
    expect([status, calls]).toEqual([0, Array(count).fill(expect.stringMatching(/^npm ci/))]);
  });
});

import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { afterEach, beforeEach, expect, it } from "vitest";
import { createNodePorts, type NodePorts } from "@/platform/node/ports";
import { privateFolderPrefix, sweepAbandoned } from "@/platform/node/privateFolders";

let ports: NodePorts;
beforeEach(() => {
  ports = createNodePorts();
});
afterEach(() => ports.dispose());

it("keeps its scratch folder private, and removes it at the end", async () => {
  expect(statSync(ports.scratchFolder).mode & 0o777).toBe(0o700);
  (await ports.files.openWrite(join(ports.scratchFolder, "staging"))).close();
  await ports.dispose();
  expect(existsSync(ports.scratchFolder)).toBe(false);
});

it("loads the bundled TrueType font", async () => {
  expect([...(await ports.loadFont()).subarray(0, 4)]).toEqual([0, 1, 0, 0]);
});

it("keeps a grey JPEG grey", async () => {
  const path = join(ports.scratchFolder, "grey.jpg");
  const create = { width: 40, height: 40, channels: 3, background: "#888" } as const;
  await sharp({ create }).toColourspace("b-w").toFile(path);
  const request = { path, width: 20, height: 20, ownSize: create, quality: 0.75 };
  const jpeg = await ports.rasterizer.scaleJpeg(request, new AbortController().signal);
  expect((await sharp(jpeg).metadata()).channels).toBe(1);
});

it("sweeps the folders of ended runs, and no others", async () => {
  const parent = ports.scratchFolder;
  const endedPid = spawnSync(process.execPath, ["-e", ""]).pid;
  const endedPrefix = privateFolderPrefix().replace(/\d+-$/, `${endedPid}-`);
  mkdtempSync(join(parent, privateFolderPrefix()));
  mkdirSync(join(parent, `${endedPrefix}my notes`));
  mkdirSync(join(parent, `.pdfprep-another.computer-${endedPid}-abcdef`));
  const kept = readdirSync(parent);
  mkdtempSync(join(parent, endedPrefix));

  await sweepAbandoned(parent);
  expect(readdirSync(parent)).toEqual(kept);
});

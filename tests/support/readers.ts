/** Readers that are not ours: outputs are judged by qpdf and poppler. */
import { spawnSync } from "node:child_process";

function tool(command: string, args: (string | false | undefined)[]) {
  const given = args.filter((arg) => typeof arg === "string");
  const result = spawnSync(command, given, { maxBuffer: 1 << 30 });
  if (result.error) {
    throw result.error;
  }
  return result;
}

const qpdf = (path: string, password: string | undefined, ...args: string[]) =>
  tool("qpdf", [password !== undefined && `--password=${password}`, path, ...args]);

const poppler = (command: string, password: string | undefined, ...args: string[]) =>
  tool(command, [...(password === undefined ? [] : ["-upw", password, "-opw", password]), ...args]);

/** 0 for a clean file, 1 for one with warnings, 2 for one with errors. */
export function qpdfSeverity(path: string, password?: string): number {
  const { status } = qpdf(path, password, "--check");
  return status === 0 ? 0 : status === 3 ? 1 : 2;
}

export function encryptionOf(path: string, password?: string): string {
  return qpdf(path, password, "--show-encryption").stdout.toString();
}

/** qpdf's JSON view: `pages`, `acroform`, `attachments`, `outlines`, `encrypt` and `qpdf`. */
export function qpdfJson(path: string, password?: string) {
  return JSON.parse(qpdf(path, password, "--json").stdout.toString());
}

export function fieldsOf(path: string, password?: string) {
  const { fields } = qpdfJson(path, password).acroform;
  return fields as { fullname: string; fieldtype: string; value: unknown; fieldflags: number }[];
}

/** The whole file as text: decrypted, every stream decompressed, unreferenced objects kept. */
export function laidBare(path: string, password?: string): string {
  const flags = ["--qdf", "--decrypt", "--object-streams=disable", "--preserve-unreferenced"];
  return qpdf(path, password, ...flags, "--decode-level=specialized", "-").stdout.toString(
    "latin1",
  );
}

export function textOf(path: string, password?: string): string {
  return poppler("pdftotext", password, path, "-").stdout.toString();
}

/** What pdfinfo prints, by label: Pages, Title, Author, Encrypted… */
export function infoOf(path: string, password?: string): Record<string, string> {
  const lines = poppler("pdfinfo", password, path).stdout.toString().split("\n");
  return Object.fromEntries(
    lines.map((line) => /^([^:]+):\s*(.*)$/.exec(line)?.slice(1) ?? ["", ""]),
  );
}

export function imagesOf(path: string, password?: string) {
  const rows = poppler("pdfimages", password, "-list", path).stdout.toString().trim().split("\n");
  return rows.slice(2).map((row) => {
    const [page, , , width, height, colour, , , encoding] = row.trim().split(/\s+/);
    return { page: Number(page), width: Number(width), height: Number(height), colour, encoding };
  });
}

export interface Rendering {
  width: number;
  height: number;
  rgb: Buffer;
}

/** Every page as a viewer shows it, fields and markups included, `size` pixels on its long side. */
export function render(
  path: string,
  { password, size = 400 }: { password?: string; size?: number } = {},
): Rendering[] {
  let rest = poppler("pdftoppm", password, "-cropbox", "-scale-to", String(size), path).stdout;
  const pages: Rendering[] = [];
  for (let header; (header = /^P6\s(\d+) (\d+)\s255\s/.exec(rest.toString("latin1", 0, 32)));) {
    const [width, height] = [Number(header[1]), Number(header[2])];
    const end = header[0].length + width * height * 3;
    pages.push({ width, height, rgb: rest.subarray(header[0].length, end) });
    rest = rest.subarray(end);
  }
  return pages;
}

/** The colour at a point given as shares of the page from its top left. */
export function colourAt(
  { width, height, rgb }: Rendering,
  across: number,
  down: number,
): number[] {
  const at = (Math.floor(down * height) * width + Math.floor(across * width)) * 3;
  return [...rgb.subarray(at, at + 3)];
}

/**
 * The largest difference, from 0 to 255, between the mean colours of any tile. A lost value or
 * stamp stands out, while the blur of a JPEG does not.
 */
export function difference(a: Rendering, b: Rendering, tile = 10): number {
  if (a.width !== b.width || a.height !== b.height) {
    return Infinity;
  }
  const columns = Math.ceil(a.width / tile);
  const sums = new Int32Array(columns * Math.ceil(a.height / tile) * 3);
  for (let y = 0, at = 0; y < a.height; y++) {
    for (let x = 0; x < a.width; x++) {
      const cell = (Math.floor(y / tile) * columns + Math.floor(x / tile)) * 3;
      for (let channel = 0; channel < 3; channel++, at++) {
        sums[cell + channel]! += a.rgb[at]! - b.rgb[at]!;
      }
    }
  }
  return sums.reduce((worst, sum) => Math.max(worst, Math.abs(sum)), 0) / tile ** 2;
}

/** The worst `difference` over all pages of two files. */
export function worstDifference(
  a: string,
  b: string,
  options: { password?: string; size?: number; tile?: number } = {},
): number {
  const [before, after] = [render(a, options), render(b, options)];
  if (before.length === 0 || before.length !== after.length) {
    return Infinity;
  }
  return Math.max(...before.map((page, index) => difference(page, after[index]!, options.tile)));
}

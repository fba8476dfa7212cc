/** Flattens a fixture with the real engine, and reads the copy back with poppler and qpdf. */
import { spawnSync } from "node:child_process";
import { expect } from "vitest";
import { run } from "../../support/engine";
import { save } from "../../support/fixtures";
import { qpdfSeverity } from "../../support/readers";
import { type Fixture, PAGE } from "./fixture";

/** Left, bottom, right and top, in points. */
export type Area = [number, number, number, number];
export type Rgb = [number, number, number];

const SCALE = 2;

export class Flattened {
  private readonly pixels: Buffer;

  private constructor(readonly path: string) {
    const picture = this.poppler("pdftoppm", "-hide-annotations", "-r", String(72 * SCALE), path);
    this.pixels = picture.subarray(-3 * SCALE ** 2 * PAGE.width * PAGE.height);
  }

  static async from(fixture: Fixture): Promise<Flattened> {
    const { path } = await run(save(await fixture.save()), "flatten");
    expect(qpdfSeverity(path)).toBe(0);
    return new Flattened(path);
  }

  /** The page's own text, line by line. */
  get lines(): string[] {
    return this.poppler("pdftotext", "-raw", this.path, "-")
      .toString()
      .trim()
      .split("\n")
      .filter(Boolean);
  }

  get fonts(): string {
    return this.poppler("pdffonts", this.path).toString();
  }

  get words(): { text: string; area: Area }[] {
    const html = this.poppler("pdftotext", "-bbox", this.path, "-").toString();
    const word = /xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)</g;
    return [...html.matchAll(word)].map(([, left, top, right, bottom, text]) => ({
      text: text!,
      area: [Number(left), PAGE.height - Number(bottom), Number(right), PAGE.height - Number(top)],
    }));
  }

  colorAt(x: number, y: number): Rgb {
    const at =
      3 * (Math.floor((PAGE.height - y) * SCALE) * PAGE.width * SCALE + Math.floor(x * SCALE));
    return [...this.pixels.subarray(at, at + 3)] as Rgb;
  }

  /** The box around all that is not white within `area`; undefined when there is nothing. */
  inkIn([left, bottom, right, top]: Area = [0, 1, PAGE.width, PAGE.height]): Area | undefined {
    let ink: Area | undefined;
    for (let y = bottom; y < top; y += 1 / SCALE) {
      for (let x = left; x < right; x += 1 / SCALE) {
        if (this.colorAt(x, y).every((channel) => channel > 200)) {
          continue;
        }
        ink = ink ? [Math.min(ink[0], x), ink[1], Math.max(ink[2], x), y] : [x, y, x, y];
      }
    }
    return ink;
  }

  /** Poppler reports a missing font or a bad operator only on standard error. */
  private poppler(tool: string, ...args: string[]): Buffer {
    const { stdout, stderr } = spawnSync(tool, args, { maxBuffer: 1e8 });
    expect(stderr.toString()).toBe("");
    return stdout;
  }
}

export function expectNear(
  actual: number[] | undefined,
  wanted: number[],
  tolerance: number,
): void {
  const snapped = actual?.map((value, at) =>
    Math.abs(value - wanted[at]!) <= tolerance ? wanted[at] : value,
  );
  expect(snapped).toEqual(wanted);
}

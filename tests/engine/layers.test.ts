/** Scans in layers, as poppler and PDFium show them. */
import { readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { bitmapSize } from "@/engine/steps/layers/inLayers";
import { LAYER_RULES, type LayerRule } from "@/rules/layers";
import { layeredCopy } from "../hermes/scenarios/layers";
import { NEVER, ports, run } from "../support/engine";
import { newFolder } from "../support/fixtures";
import { imagesOf, qpdfSeverity, render } from "../support/readers";
import { markedScan, MARKS, photoAt, type Place, scanOf, SHEET } from "./layers/fixture";

const [FINEST, COARSEST] = [LAYER_RULES[0]!, LAYER_RULES.at(-1)!];
/** Pages are drawn at 300 dpi, and looked at with this many pixels a point. */
const ZOOM = 1.5;
const DRAWN = { width: 1200, height: 1200 };

const READERS = {
  poppler: async (path: string) =>
    sharp(render(path, { size: DRAWN.width })[0]!.rgb, { raw: { ...DRAWN, channels: 3 } }),
  PDFium: async (path: string) =>
    sharp(await ports.rasterizer.renderPixels({ path, ...DRAWN }, NEVER), {
      raw: { ...DRAWN, channels: 4 },
    }).removeAlpha(),
};

async function viewOf(path: string, reader: keyof typeof READERS = "poppler") {
  const side = SHEET.width * ZOOM;
  const rgb = await (await READERS[reader](path)).resize(side).raw().toBuffer();
  /** Red, green and blue, each as a list of the place's pixels. */
  return (place: Place) => {
    const [left, top, width, height] = place.map((points) => points * ZOOM) as Place;
    return [0, 1, 2].map((channel) =>
      Array.from({ length: width * height }, (_, at) => {
        const [x, y] = [left + (at % width), top + Math.floor(at / width)];
        return rgb[(y * side + x) * 3 + channel]!;
      }),
    );
  };
}

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

function covariance(a: number[], b: number[]): number {
  return mean(a.map((value, at) => value * b[at]!)) - mean(a) * mean(b);
}

/** 1 for the same shapes, and 0 when they are gone. */
const likeness = (a: number[], b: number[]) =>
  covariance(a, b) / Math.sqrt(covariance(a, a) * covariance(b, b));

async function layered(path: string, rule: LayerRule, signal?: AbortSignal) {
  const outputPath = join(newFolder(), "layered.pdf");
  const bytes = await layeredCopy(ports, { path, outputPath, rule }, signal);
  return bytes === null ? null : { path: outputPath, bytes };
}

const jpegsOf = (path: string) => imagesOf(path).filter(({ encoding }) => encoding === "jpeg");

describe("a sheet with marks of every kind", () => {
  let source: string;
  const copies = new Map<LayerRule, { path: string; bytes: number }>();
  beforeAll(async () => {
    source = await markedScan();
    for (const rule of LAYER_RULES) {
      copies.set(rule, (await layered(source, rule))!);
    }
  });

  test("is sound, and clearly smaller by each rule", () => {
    let before = readFileSync(source).length / 4;
    for (const { path, bytes } of copies.values()) {
      expect(qpdfSeverity(path)).toBe(0);
      expect(bytes).toBeLessThan(before * 0.93);
      before = bytes;
    }
  });

  describe.each(["poppler", "PDFium"] as const)("in %s", (reader) => {
    test.each([FINEST, COARSEST])(
      "keeps each mark's shape, depth and colour at $dpi dpi",
      async (rule) => {
        const [scan, copy] = [
          await viewOf(source, reader),
          await viewOf(copies.get(rule)!.path, reader),
        ];
        for (const [name, place] of Object.entries(MARKS)) {
          const [was, is] = [scan(place), copy(place)];
          expect.soft(likeness(was[1]!, is[1]!), name).toBeGreaterThan(rule === FINEST ? 0.9 : 0.7);
          const depth = Math.sqrt(covariance(is[1]!, is[1]!) / covariance(was[1]!, was[1]!));
          expect.soft(depth, name).toBeGreaterThan(rule === FINEST ? 0.8 : 0.65);
          was.forEach((channel, index) => {
            expect
              .soft(Math.abs(mean(channel) - mean(is[index]!)), name)
              .toBeLessThan(rule === FINEST ? 10 : 20);
          });
        }
      },
    );
  });

  test.each([FINEST, COARSEST])("keeps the photograph's tones at $dpi dpi", async (rule) => {
    const [was, is] = [await viewOf(source), await viewOf(copies.get(rule)!.path)].map(
      (view) => view(MARKS.photo)[1]!,
    );
    expect(likeness(was!, is!)).toBeGreaterThan(0.95);
  });

  test("comes out the same side by side", async () => {
    const again = await Promise.all([layered(source, COARSEST), layered(source, COARSEST)]);
    for (const copy of again) {
      expect(readFileSync(copy!.path).equals(readFileSync(copies.get(COARSEST)!.path))).toBe(true);
    }
  });

  test("stops on Cancel", async () => {
    const controller = new AbortController();
    const work = layered(source, FINEST, controller.signal);
    setTimeout(() => controller.abort());
    await expect(work).rejects.toMatchObject({ name: "Cancelled" });
  });
});

test.each(["poppler", "PDFium"] as const)(
  "a scan that is not whole tiles keeps its pixels and its place, in %s",
  async (reader) => {
    const source = await markedScan(15);
    const { path } = await run(source, "compress", {
      preset: null,
      fitsTarget: true,
      target: { kind: "custom", bytes: 34_000 },
    });
    const mask = imagesOf(path).find(({ encoding }) => encoding === "ccitt");
    expect(mask).toMatchObject({ width: 1200, height: 1200 });
    const [scan, copy] = [await viewOf(source, reader), await viewOf(path, reader)];
    // Poppler moves each image to whole pixels, so a photograph can lie a pixel off.
    const least = reader === "poppler" ? 0.75 : 0.9;
    for (const [name, place] of Object.entries(MARKS)) {
      expect.soft(likeness(scan(place)[1]!, copy(place)[1]!), name).toBeGreaterThan(least);
    }
    for (const rim of [
      [286, 0, 2, 288],
      [0, 286, 288, 2],
    ] as Place[]) {
      expect(copy(rim).map((channel) => Math.round(mean(channel) / 255))).toEqual([0, 1, 0]);
    }
  },
);

test("a scan just past the most pixels of a bitmap still has its finest layers", () => {
  const size = bitmapSize({ width: 3468, height: 4624, dpi: 300 }, LAYER_RULES[0]);
  expect(size).toMatchObject({ width: 3456, height: 4608 });
});

test("print under a shadow is all ink, and the shadow is no photograph", async () => {
  const source = await scanOf((sheet) => sheet.print(12, [60, 60, 60], 22), {
    shade: (x, y) => -x / 10 - 60 / (1 + Math.exp((300 - x - y) / 12)),
  });
  const { path } = (await layered(source, FINEST))!;
  expect(jpegsOf(path)).toHaveLength(1);
  const corner: Place = [180, 240, 70, 24];
  expect(
    likeness((await viewOf(source))(corner)[1]!, (await viewOf(path))(corner)[1]!),
  ).toBeGreaterThan(0.9);
});

test("a patterned desk around a sheet does not make the sheet a photograph", async () => {
  const desk = photoAt([0, 0, SHEET.width, SHEET.height]);
  const source = await scanOf((sheet) => sheet.print(40, [20, 20, 20], 17), {
    shade: (x, y) => (Math.max(Math.abs(x - 144), Math.abs(y - 144)) > 114 ? desk(x, y) : 0),
  });
  const { path } = (await layered(source, FINEST))!;
  expect(jpegsOf(path)).toHaveLength(1 + 4);
});

test.each([
  ["a photograph", () => scanOf(() => {}, { shade: photoAt([0, 0, SHEET.width, SHEET.height]) })],
  [
    "a blurred carbon copy",
    () => scanOf((sheet) => sheet.print(12, [90, 90, 130], 22), { blur: 2.6 }),
  ],
  ["a blank sheet", () => scanOf(() => {})],
])("%s is left to a JPEG", async (_, make) => {
  expect(await layered(await make(), FINEST)).toBeNull();
});

import { afterEach, describe, expect, test, vi } from "vitest";
import { forecastFor } from "@/rules/forecastAdvice";
import { PRESETS } from "@/types/vocabulary";
import { album } from "../support/album";
import { engine, NEVER, ports, run } from "../support/engine";
import { formPdf, save, scanImage, scanPdf, signedPdf } from "../support/fixtures";
import { flateImage, pageWithImage, photoJpeg, photoSamples } from "../support/images";

const CHOICES = PRESETS.flatMap((preset) =>
  [false, true].map((keepSmallerPages) => ({ preset, keepSmallerPages })),
);
afterEach(() => vi.restoreAllMocks());

test.each([
  ["scans and text", () => scanPdf({ pages: 2, textPages: 3 })],
  ["a form", () => formPdf({ photos: 2 })],
  ["a signed form", () => signedPdf({ photos: 1 })],
])("on a few pages of %s, every choice is forecast to the byte", async (_, make) => {
  const path = save(await make());
  const forecast = await engine.forecast({ path }, NEVER);
  for (const choice of CHOICES) {
    const copy = await run(path, "compress", choice);
    expect(forecastFor(forecast, choice)).toEqual(
      expect.objectContaining({
        bytes: copy.sizeBytes,
        marginBytes: 0,
        isExact: true,
        picturePageCount: copy.picturePageCount,
        losses: copy.pictureLosses,
        shrinksImages: copy.limitations.includes("imagesShrunk"),
      }),
    );
  }
});

describe("on many images", () => {
  async function sampled(path: string) {
    const scaling = vi.spyOn(ports.rasterizer, "scaleJpeg");
    const { balanced } = await engine.forecast({ path }, NEVER);
    const samples = scaling.mock.calls.filter(([{ quality }]) => quality === 0.75).length;
    return { ...balanced, samples, real: (await run(path, "compress")).sizeBytes };
  }

  test("four stand for all where they are alike", async () => {
    const alike = (side, _, seed) =>
      scanImage(1, side, side)
        .linear(1, seed / 4)
        .jpeg({ quality: 94 })
        .toBuffer();
    const { bytes, marginBytes, isExact, samples, real } = await sampled(
      await album(Array(30).fill(500), alike),
    );
    expect([samples, isExact]).toEqual([4, false]);
    expect(Math.abs(bytes / real - 1)).toBeLessThan(0.02);
    expect(marginBytes / bytes).toBeGreaterThan(0.02);
    expect(marginBytes / bytes).toBeLessThan(0.08);
  });

  test("more are encoded where they differ, and the margin holds the real size", async () => {
    const mixed = (side, _, seed) =>
      seed % 3
        ? photoJpeg(side, side, seed)
        : scanImage(seed, side, side).jpeg({ quality: 94 }).toBuffer();
    const sides = Array.from({ length: 40 }, (_, index) => 350 + ((index * 97) % 300));
    const { bytes, marginBytes, samples, real } = await sampled(await album(sides, mixed));
    expect(samples).toBeGreaterThan(4);
    expect(samples).toBeLessThanOrEqual(24);
    expect(Math.abs(bytes - real)).toBeLessThan(Math.min(marginBytes, real / 10));
  });
});

describe("a lossless image", () => {
  const widthsDrawn = (drawing) =>
    drawing.mock.calls.map(([{ width }]) => width).sort((a, b) => a - b);

  test("is drawn once for the two presets that keep it legible", async () => {
    const levels = photoSamples(900, 900, 1).map((level) => level >> 4);
    const palette = `/ColorSpace[/Indexed/DeviceRGB 15<${photoSamples(16, 1).toString("hex")}>]`;
    const path = pageWithImage(flateImage(levels, 900, 900, palette));
    const drawing = vi.spyOn(ports.rasterizer, "renderPage");
    await engine.forecast({ path }, NEVER);
    expect(widthsDrawn(drawing).filter((width) => width === 220)).toHaveLength(1);
  });

  test("that is enormous is decoded once as an image and once as a page, and the margins hold", async () => {
    const side = 7200;
    const tile = photoSamples(240, 240, 1);
    const samples = Buffer.alloc(side * side);
    for (let at = 0; at < samples.length; at += 30) {
      samples.fill(tile[Math.floor(at / side / 30) * 240 + (at % side) / 30], at, at + 30);
    }
    const path = pageWithImage(flateImage(samples, side, side, "/ColorSpace/DeviceGray"));
    const drawing = vi.spyOn(ports.rasterizer, "renderPage");
    const forecast = await engine.forecast({ path }, NEVER);
    expect(drawing).toHaveBeenCalledTimes(2);
    for (const keepSmallerPages of [false, true]) {
      const choice = { preset: "smallest", keepSmallerPages } as const;
      const { bytes, marginBytes, isExact } = forecastFor(forecast, choice);
      expect(isExact).toBe(false);
      expect(Math.abs((await run(path, "compress", choice)).sizeBytes - bytes)).toBeLessThan(
        marginBytes,
      );
    }
  });
});

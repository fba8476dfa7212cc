import { existsSync, readFileSync, statSync } from "node:fs";
import { describe, expect, test, vi } from "vitest";
import { album } from "../support/album";
import { engine, jobFor, NEVER, ports, run } from "../support/engine";
import { checksum, encrypt, save, textPdf } from "../support/fixtures";
import { flateImage, pageWithImage, photoJpeg, photoSamples } from "../support/images";
import {
  encryptionOf,
  imagesOf,
  laidBare,
  qpdfSeverity,
  textOf,
  worstDifference,
} from "../support/readers";
import { hex, withCompositeFont, withSimpleFont } from "./fonts/documents";

const photos = await album([900, 800, 700, 750, 850, 650]);
const to = (bytes: number, more = {}) => ({
  preset: null,
  fitsTarget: true,
  target: { kind: "custom", bytes },
  ...more,
});
const fit = (path: string, bytes: number, more?) => run(path, "compress", to(bytes, more));
const leastOf = (path: string, bytes: number, more?) =>
  fit(path, bytes, more).then(
    () => expect.unreachable(),
    ({ name, detail }) => (expect(name).toBe("CannotFit"), Number(detail)),
  );

test("a copy is never over its target, keeps its text, and is no worse for a larger target", async () => {
  const widths = [];
  for (const target of [25_000, 40_000, 70_000, 100_000, 150_000, 300_000, 600_000]) {
    const copy = await fit(photos, target);
    expect(statSync(copy.path).size).toBeLessThanOrEqual(target);
    expect(copy).toMatchObject({ rasterized: false, limitations: ["imagesShrunk"] });
    expect([textOf(copy.path), qpdfSeverity(copy.path)]).toEqual([textOf(photos), 0]);
    widths.push(imagesOf(copy.path)[0].width);
  }
  expect(widths).toEqual(widths.toSorted((a, b) => a - b));
  expect(new Set(widths).size).toBeGreaterThan(3);
  expect(widths.at(-1)).toBe(600);
});

test("it takes the mildest rung: one byte less than a copy needs the next", async () => {
  const first = await fit(photos, 150_000);
  expect((await fit(photos, first.sizeBytes - 1)).sizeBytes).toBeLessThan(first.sizeBytes * 0.95);
});

test("an image a pixel over the rung's resolution is not scaled", async () => {
  const source = await album([601]);
  expect(imagesOf((await fit(source, statSync(source).size * 0.9)).path)[0].width).toBe(601);
});

test("a file that fits losslessly is not degraded, even exactly at the target", async () => {
  const best = await run(photos, "compress", { preset: "best" });
  for (const target of [best.sizeBytes, 10_000_000]) {
    const copy = await fit(photos, target);
    expect([checksum(copy.path), copy.limitations]).toEqual([checksum(best.path), []]);
  }
  expect(checksum((await fit(best.path, best.sizeBytes)).path)).toBe(checksum(best.path));
});

describe("on its lower rungs it takes small gains too:", () => {
  const leastCopy = async (path: string) => fit(path, await leastOf(path, 100));

  test("a Latin font loses its hints, and keeps its outlines", async () => {
    const source = withSimpleFont({ text: "(D\\351j\\340 vu)", font: "/Encoding/WinAnsiEncoding" });
    const [trimmed, least] = [await run(source, "compress"), await leastCopy(source)];
    expect([trimmed, least].map(({ path }) => laidBare(path).includes("fpgm"))).toEqual([
      true,
      false,
    ]);
    expect(worstDifference(source, least.path, { size: 600 })).toBe(0);
    expect(textOf(least.path)).toBe(textOf(source));
  });

  test("a composite font, which may assemble its strokes by its hints, keeps them", async () => {
    const source = withCompositeFont({ text: hex(5, 6), descendant: "/CIDToGIDMap/Identity" });
    expect(laidBare((await leastCopy(source)).path)).toContain("fpgm");
  });

  test("a small graphic is shrunk, to 110 dpi and no further", async () => {
    const levels = photoSamples(400, 400, 1).map((level) => level >> 4);
    const palette = `/ColorSpace[/Indexed/DeviceRGB 15<${photoSamples(16, 1).toString("hex")}>]`;
    const source = pageWithImage(flateImage(levels, 400, 400, palette));
    expect(imagesOf((await run(source, "compress")).path)[0].width).toBe(400);
    expect(imagesOf((await leastCopy(source)).path)[0].width).toBe(220);
  });
});

test("images that were coded differently and come out the same are stored once", async () => {
  const twins = await album([700, 700], async (width, height, seed) =>
    Buffer.concat([await photoJpeg(width, height), Buffer.alloc(seed!)]),
  );
  expect(laidBare((await fit(twins, 60_000)).path).match(/DCTDecode/g)).toHaveLength(1);
});

describe("below the last rung", () => {
  test("there is no copy, and the least size that is named then works", async () => {
    const job = jobFor(photos, "compress", to(5000));
    await expect(engine.run(job, () => {}, NEVER)).rejects.toThrow(/^CannotFit: \d+000$/);
    expect([existsSync(job.outputPath), existsSync(job.partialPath)]).toEqual([false, false]);
    const least = await leastOf(photos, 5000);
    const copy = await fit(photos, least);
    expect(copy.sizeBytes).toBeGreaterThan(least - 1000);
    expect(imagesOf(copy.path)[0].width).toBe(144);
    expect(worstDifference(photos, copy.path)).toBeLessThan(15);
  });

  test("so it does in a protected file, which keeps its protection", async () => {
    const source = save(encrypt(readFileSync(photos), { user: "open" }));
    const least = await leastOf(source, 5000, { password: "open" });
    const copy = await fit(source, least, { password: "open" });
    expect(copy.sizeBytes).toBeLessThanOrEqual(least);
    expect(encryptionOf(copy.path, "open")).toBe(encryptionOf(source, "open"));
  });

  test("text is never made a picture", async () => {
    const source = save(await textPdf({ pages: 40 }));
    const best = await run(source, "compress", { preset: "best" });
    expect(await leastOf(source, 20_000)).toBe(Math.ceil(best.sizeBytes / 1000) * 1000);
  });
});

describe("Fit's forecast", () => {
  const forecast = (target: number) => engine.forecastFit({ path: photos }, target, NEVER);

  test("says what the copy will cost", async () => {
    expect(await forecast(10_000_000)).toMatchObject({
      verdict: "fits",
      imageDpi: null,
      leastBytes: null,
    });
    const { verdict, imageDpi, bytes } = await forecast(100_000);
    const copy = await fit(photos, 100_000);
    expect([verdict, imageDpi! * 2]).toEqual(["fits", imagesOf(copy.path)[0].width]);
    expect(Math.abs(bytes / copy.sizeBytes - 1)).toBeLessThan(0.1);
  });

  test("tries no rung below Balanced's for a target well above it", async () => {
    const { sizeBytes } = await run(photos, "compress");
    const scaling = vi.spyOn(ports.rasterizer, "scaleJpeg");
    expect(await forecast(sizeBytes * 2)).toMatchObject({ verdict: "fits" });
    const qualities = scaling.mock.calls.map(([{ quality }]) => quality);
    scaling.mockRestore();
    expect(Math.min(...qualities)).toBe(0.75);
  });

  test("names a least size that works", async () => {
    const { verdict, leastBytes } = await forecast(5000);
    expect(verdict).toBe("over");
    expect((await fit(photos, leastBytes!)).sizeBytes).toBeLessThanOrEqual(leastBytes!);
  });
});

test("progress never falls, and Cancel leaves no file", async () => {
  const fractions = [];
  await engine.run(
    jobFor(photos, "compress", to(70_000)),
    ({ fraction }) => fractions.push(fraction),
    NEVER,
  );
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.filter((fraction) => fraction > 0.1 && fraction < 0.9).length).toBeGreaterThan(
    2,
  );

  const [job, stop] = [jobFor(photos, "compress", to(70_000)), new AbortController()];
  const outcome = await engine.run(
    job,
    ({ fraction }) => fraction > 0.1 && stop.abort(),
    stop.signal,
  );
  expect([outcome.state, existsSync(job.outputPath)]).toEqual(["cancelled", false]);
});

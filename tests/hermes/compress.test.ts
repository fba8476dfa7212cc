/** Images in place, the forecast, Fit and the comparison on Hermes. */
import { readFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { expect } from "vitest";
import { markedScan } from "../engine/layers/fixture";
import { album } from "../support/album";
import { encrypt } from "../support/fixtures";
import { flateImage, pageWithImage, photoSamples } from "../support/images";
import { imagesOf, qpdfSeverity, textOf, worstDifference } from "../support/readers";
import { engineOnHermes, job, scenariosIn, SOURCE, testOnHermes as test } from "./support/suite";

const onHermes = engineOnHermes();
const compare = scenariosIn("comparison");
const photos = await album([500, 700, 450, 600, 550, 650]);
const fit = (name: string, bytes: number) =>
  job(name, "compress", { preset: null, fitsTarget: true, target: { kind: "custom", bytes } });

test("shrinks masked, inline and one-bit images in a protected file", async () => {
  const [grey, rgb] = [photoSamples(400, 400, 1), photoSamples(400, 400)];
  const bits = Buffer.alloc(200 * 1600).map((_, at) => {
    const edge = 800 + 700 * Math.sin((Math.floor(at / 200) * (1 + ((at % 200) >> 3))) / 200);
    return at % 8 === Math.floor(edge / 200) ? 0xff << Math.floor((edge % 200) / 25) : 0;
  });
  const inline = `BI /W 400/H 400/BPC 8/CS/G/F/Fl ID ${deflateSync(photoSamples(400, 400, 1, 2)).toString("latin1")}\nEI`;
  const plain = pageWithImage(flateImage(rgb, 400, 400, "/ColorSpace/DeviceRGB/SMask 11 0 R"), {
    content: `q 72 0 0 72 9 9 cm /I Do Q q 72 0 0 72 99 9 cm ${inline} Q q 72 0 0 72 9 99 cm /B Do Q BT /F 9 Tf 9 250 Td (Hello) Tj ET`,
    resources: "/XObject<</I 10 0 R/B 12 0 R>>",
    objects: {
      11: flateImage(grey, 400, 400, "/ColorSpace/DeviceGray"),
      12: flateImage(bits, 1600, 1600, "/ImageMask true/BitsPerComponent 1"),
    },
  });
  const { copies } = await onHermes(encrypt(readFileSync(plain)), [job("copy", "compress")]);
  expect(imagesOf(copies.copy).map(({ width }) => width)).toEqual([150, 150, 150, 1600]);
  expect([qpdfSeverity(copies.copy), textOf(copies.copy)]).toEqual([0, textOf(plain)]);
  expect(worstDifference(plain, copies.copy)).toBeLessThan(15);
});

test("forecasts and fits photos, and names the least size", async () => {
  const { answers, copies } = await onHermes(photos, [
    ["forecast", { path: SOURCE, staysPrepared: true }, "$signal"],
    ["forecastFit", { path: SOURCE, staysPrepared: true }, 70_000, "$signal"],
    fit("fitted", 70_000),
    fit("impossible", 5000),
  ]);
  const [forecast, fitForecast, fitted, impossible] = answers;
  expect([forecast.balanced.shrinksImages, fitForecast.verdict]).toEqual([true, "fits"]);
  expect(fitted.copy.sizeBytes).toBeLessThanOrEqual(70_000);
  expect(impossible.error).toMatch(/^CannotFit: \d+$/);
  expect(Object.keys(copies)).toEqual(["fitted"]);
  expect([qpdfSeverity(copies.fitted), textOf(copies.fitted)]).toEqual([0, textOf(photos)]);
});

test("fits a scan in layers", async () => {
  const source = await markedScan();
  const { answers } = await onHermes(source, [job("copy", "compress")]);
  const { copies } = await onHermes(source, [
    fit("copy", Math.round(answers[0].copy.sizeBytes * 0.7)),
  ]);
  expect(imagesOf(copies.copy).map(({ encoding }) => encoding)).toContain("ccitt");
  expect(worstDifference(source, copies.copy, { size: 1200, tile: 60 })).toBeLessThan(20);
});

test("draws a page before and after", async () => {
  const input = { path: SOURCE, copy: { preset: "balanced", keepSmallerPages: false } };
  const { result } = await compare({
    scenario: "firstChange",
    input,
    files: { [SOURCE]: readFileSync(photos) },
  });
  expect([result.mostChangedPage, result.dropped]).toEqual([1, "Cancelled"]);
  expect(result.sides[0].uri).toMatch(/^data:image\/jpeg;base64,\/9j/);
  expect(result.sides[1].uri).not.toBe(result.sides[0].uri);
});

import { once } from "node:events";
import { readdirSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import sharp from "sharp";
import { afterEach, describe, expect, test, vi } from "vitest";
import { album } from "../support/album";
import { engine, NEVER, ports, run } from "../support/engine";
import { formPdf, save, scanPdf, textPdf } from "../support/fixtures";
import { onePage } from "../support/rawPdf";
import { difference, render } from "../support/readers";
import { photoJpeg } from "../support/images";

const photos = await album([300, 900, 500]);
const report = save(await scanPdf({ pages: 1, textPages: 2 }));
const choice = (preset: string, keepSmallerPages = false) => ({ preset, keepSmallerPages });

afterEach(() => {
  vi.restoreAllMocks();
  expect(readdirSync(ports.scratchFolder)).toEqual([]);
});

async function allPages(path: string, copy) {
  const { pageCount, mostChangedPage, draw, close } = await engine.openComparison(
    { path },
    copy,
    NEVER,
  );
  const side = (name) =>
    Promise.all(
      Array.from({ length: pageCount }, async (_, page) =>
        Buffer.from((await draw(page, name, NEVER)).uri.split(",")[1], "base64"),
      ),
    );
  const [original, copied] = await Promise.all([side("original"), side("copy")]).finally(close);
  return {
    mostChangedPage,
    copied,
    changed: copied.map((jpeg, page) => !jpeg.equals(original[page])),
  };
}

test.each([
  ["photos at Balanced", photos, choice("balanced"), 1, [true, true, true]],
  ["text as pictures", report, choice("smallest"), 1, [true, true, true]],
  ["text that is smaller as it is", report, choice("smallest", true), 0, [true, false, false]],
  ["photos that are fitted", photos, { targetBytes: 60_000 }, 1, [true, true, true]],
])("shows in advance just what the output will show: %s", async (_, path, goal, first, changed) => {
  const options = goal.preset
    ? goal
    : { preset: null, fitsTarget: true, target: { kind: "custom", bytes: goal.targetBytes } };
  const copy = await run(path, "compress", options);
  const promised = await allPages(path, goal);
  const real = await allPages(path, { outputPath: copy.path, mostChangedPage: copy.samplePage });
  expect(promised.changed).toEqual(changed);
  expect(promised.mostChangedPage).toBeGreaterThanOrEqual(first);
  expect(real.mostChangedPage).toBe(promised.mostChangedPage);
  expect(real.copied.map((jpeg, page) => jpeg.equals(promised.copied[page]))).not.toContain(false);
});

test.each([
  ["at Best", photos, "best"],
  ["on text at Balanced", save(await textPdf()), "balanced"],
  ["where there is no gain", save(await textPdf()), "smallest"],
])("no page changes %s", async (_, path, preset) => {
  expect(await allPages(path, choice(preset))).toMatchObject({
    mostChangedPage: null,
    changed: [false, false, false],
  });
});

test.each([
  ["a form's values", save(await formPdf())],
  [
    "a turned and cropped page",
    onePage({ page: "/Rotate 90/CropBox[0 100 200 300]", content: "0 200 90 90 re f" }),
  ],
])("draws %s as a viewer does", async (_, path) => {
  const [seen] = render(path);
  const { copied } = await allPages(path, choice("best"));
  const rgb = await sharp(copied[0])
    .resize(seen.width, seen.height, { fit: "fill" })
    .raw()
    .toBuffer();
  expect(difference(seen, { ...seen, rgb }, 20)).toBeLessThan(25);
});

test("opens the document once, and skips a page that is no longer wanted", async () => {
  const opening = vi.spyOn(ports.files, "openRead");
  const comparison = await engine.openComparison({ path: photos }, choice("balanced"), NEVER);
  const rendering = vi.spyOn(ports.rasterizer, "renderPage");
  await expect(comparison.draw(0, "original", AbortSignal.abort())).rejects.toThrow("Cancelled");
  await comparison.draw(1, "original", NEVER);
  await comparison.draw(2, "copy", NEVER);
  await comparison.close();
  expect(rendering).toHaveBeenCalledTimes(2);
  expect(opening.mock.calls.filter(([path]) => path === photos)).toHaveLength(1);
  await expect(comparison.draw(0, "copy", NEVER)).rejects.toThrow("Cancelled");
});

test("a page that is no longer wanted stops being drawn, and the next is not kept waiting", async () => {
  const comparison = await engine.openComparison({ path: photos }, { targetBytes: 1e7 }, NEVER);
  const stop = new AbortController();
  vi.spyOn(ports.rasterizer, "renderPage").mockImplementationOnce(
    (_, signal) =>
      new Promise((_, reject) => {
        signal.addEventListener("abort", reject);
        stop.abort();
      }),
  );
  await expect(comparison.draw(0, "original", stop.signal)).rejects.toThrow("Cancelled");
  expect((await comparison.draw(1, "copy", NEVER)).uri).toMatch(/^data:image\/jpeg/);
  await comparison.close();
});

test("a sketch is the same page in fewer pixels", async () => {
  const comparison = await engine.openComparison({ path: photos }, choice("balanced"), NEVER);
  const sketch = await comparison.draw(0, "copy", NEVER, "sketch");
  const full = await comparison.draw(0, "original", NEVER);
  expect(full.width / sketch.width).toBeGreaterThan(2);
  expect(sketch.width / sketch.height).toBeCloseTo(full.width / full.height, 2);
  await comparison.close();
});

describe("the pages around the one that shows", async () => {
  // The first, fifth, eighth and last are the forecast's sample.
  const widths = Array.from({ length: 12 }, (_, page) => 500 + page);
  const path = await album(widths, (side) =>
    photoJpeg(side, side).then((jpeg) => Buffer.concat([jpeg, Buffer.alloc((side - 500) * 2000)])),
  );
  async function open(workers = 4) {
    vi.spyOn(ports.rasterizer, "concurrency", "get").mockReturnValue(workers);
    const comparison = await engine.openComparison({ path }, choice("balanced"), NEVER);
    const scaling = vi.spyOn(ports.rasterizer, "scaleJpeg");
    const encodedPages = () => scaling.mock.calls.map(([{ ownSize }]) => ownSize.width - 500);
    return { ...comparison, scaling, encodedPages };
  }

  test("are encoded ahead, each once", async () => {
    const { draw, close, encodedPages } = await open();
    await draw(2, "copy", NEVER, "sketch");
    await vi.waitFor(() => expect(encodedPages().sort()).toEqual([1, 2, 3]), 10_000);
    expect(encodedPages()[0]).toBe(2);
    await draw(3, "copy", NEVER, "sketch");
    await draw(1, "copy", NEVER, "sketch");
    await close();
    expect(encodedPages().sort()).toEqual([1, 2, 3]);
  });

  test("look the same when they are turned to at once, or after a failure", async () => {
    const direct = await open();
    const expected = [await direct.draw(9, "copy", NEVER), await direct.draw(5, "copy", NEVER)];
    await direct.close();
    vi.restoreAllMocks();

    const real = ports.rasterizer.scaleJpeg;
    const { draw, close, scaling } = await open();
    scaling.mockImplementation((...call) => sleep(1000).then(() => real(...call)));
    await draw(8, "copy", NEVER, "sketch");
    expect(await draw(9, "copy", NEVER)).toEqual(expected[0]);
    expect(scaling.mock.calls.filter(([{ ownSize }]) => ownSize.width === 509)).toHaveLength(1);

    await vi.waitFor(() => expect(scaling).toHaveBeenCalledTimes(3), 10_000);
    scaling.mockRejectedValueOnce(new Error("NotEnoughStorage"));
    await draw(4, "copy", NEVER, "sketch");
    expect(await draw(5, "copy", NEVER)).toEqual(expected[1]);
    await close();
  });

  test("leave a phone one worker to draw, and are dropped when the page is left", async () => {
    const real = ports.rasterizer.scaleJpeg;
    const { draw, close, scaling, encodedPages } = await open(2);
    let goOn;
    const held = new Promise((resolve) => (goOn = resolve));
    scaling.mockImplementationOnce((...call) => held.then(() => real(...call)));
    await draw(4, "copy", NEVER, "sketch");
    await vi.waitFor(() => expect(encodedPages()).toEqual([5]), 10_000);
    await draw(9, "copy", NEVER, "sketch");
    goOn();
    await vi.waitFor(() => expect(encodedPages()).toEqual([5, 9, 10, 8]), 10_000);
    await close();
  });

  test("are let go of before the comparison has closed", async () => {
    const { draw, close, scaling } = await open();
    let hasEnded = false;
    scaling.mockImplementation(async (_, signal) => {
      await once(signal, "abort");
      await sleep(100);
      hasEnded = true;
      throw new Error("Cancelled");
    });
    await draw(4, "copy", NEVER, "sketch");
    await vi.waitFor(() => expect(scaling).toHaveBeenCalledTimes(2), 10_000);
    await close();
    expect(hasEnded).toBe(true);
  });
});

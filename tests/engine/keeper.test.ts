import { readdirSync, readFileSync } from "node:fs";
import { afterEach, describe, expect, test, vi } from "vitest";
import { album } from "../support/album";
import { engine, NEVER, ports, run } from "../support/engine";
import { checksum, encrypt, formPdf, save, signedPdf } from "../support/fixtures";
import { flateImage, pageWithImage, photoSamples } from "../support/images";

const photos = await album([900, 800, 700]);
const form = save(await formPdf({ photos: 2 }));
const kept = (path: string, password?: string) => ({ path, password, staysPrepared: true });
const scratchFiles = () => readdirSync(ports.scratchFolder);
const watchScaling = () => vi.spyOn(ports.rasterizer, "scaleJpeg");

afterEach(async () => {
  vi.restoreAllMocks();
  await engine.release();
  expect(scratchFiles()).toEqual([]);
});

describe("after a forecast", () => {
  test("a run encodes nothing again, and leaves no file", async () => {
    await engine.forecast(kept(photos), NEVER);
    const scaling = watchScaling();
    await run(photos, "compress");
    expect([scaling.mock.calls, scratchFiles()]).toEqual([[], []]);
  });

  test("nor do Fit's forecast and the comparison", async () => {
    const first = await engine.forecastFit(kept(photos), 60_000, NEVER);
    await engine.forecast(kept(photos), NEVER);
    const scaling = watchScaling();
    expect(await engine.forecastFit(kept(photos), 60_000, NEVER)).toEqual(first);
    const comparison = await engine.openComparison(
      { path: photos },
      { targetBytes: 60_000 },
      NEVER,
    );
    await comparison.draw(0, "copy", NEVER);
    await comparison.close();
    expect([scaling.mock.calls, scratchFiles()]).toEqual([[], []]);
  });

  test.each([
    ["compress", { preset: "best" }],
    ["compress", { preset: "balanced" }],
    ["compress", { preset: "smallest" }],
    ["compress", { preset: null, fitsTarget: true, target: { kind: "custom", bytes: 150_000 } }],
    ["flatten", {}],
  ] as const)("%s with %j gives the same bytes as without one", async (workflow, choices) => {
    const fresh = await run(form, workflow, choices);
    await engine.forecast(kept(form), NEVER);
    await engine.forecastFit(kept(form), 100_000, NEVER);
    const copy = await run(form, workflow, choices);
    expect({ ...copy, path: checksum(copy.path) }).toEqual({
      ...fresh,
      path: checksum(fresh.path),
    });
    expect(scratchFiles()).toEqual([]);
  });

  test("a run on another file is of that file", async () => {
    const fresh = await run(form, "compress");
    await engine.forecast(kept(photos), NEVER);
    expect(checksum((await run(form, "compress")).path)).toBe(checksum(fresh.path));
  });

  test("a signed file still needs its warning accepted", async () => {
    const signed = save(await signedPdf({ photos: 1 }));
    await engine.forecast(kept(signed), NEVER);
    await expect(run(signed, "compress", { signatureWarningAccepted: false })).rejects.toThrow(
      /^Signature/,
    );
  });

  test("the end of its call stops no later one", async () => {
    const stop = new AbortController();
    await engine.forecast(kept(photos), stop.signal);
    stop.abort();
    expect((await run(photos, "compress")).limitations).toEqual(["imagesShrunk"]);
  });
});

describe("a forecast that Run cuts short", () => {
  /** Cancels it as the rasterizer is asked for the nth time. */
  async function cutShort(path: string, nth: number) {
    const stop = new AbortController();
    let calls = 0;
    for (const call of ["scaleJpeg", "renderPage", "renderPixels"] as const) {
      const real = ports.rasterizer[call];
      vi.spyOn(ports.rasterizer, call).mockImplementation((request, signal) => {
        if (++calls === nth) {
          stop.abort();
        }
        return real(request, signal);
      });
    }
    await expect(engine.forecast(kept(path), stop.signal)).rejects.toThrow("Cancelled");
    vi.restoreAllMocks();
  }

  test("has saved it the samples that were done", async () => {
    await cutShort(photos, 15);
    const scaling = watchScaling();
    await run(photos, "compress");
    expect(scaling.mock.calls.length).toBeLessThan(3);
  });

  test.each([1, 2, 3, 5, 7])("at its drawing %d changes nothing in the copy", async (nth) => {
    const path = pageWithImage(
      flateImage(photoSamples(500, 500), 500, 500, "/ColorSpace/DeviceRGB/SMask 11 0 R"),
      {
        objects: { 11: flateImage(photoSamples(500, 500, 1), 500, 500, "/ColorSpace/DeviceGray") },
      },
    );
    const fresh = await run(path, "compress");
    await cutShort(path, nth);
    expect(scratchFiles()).toHaveLength(1);
    expect(checksum((await run(path, "compress")).path)).toBe(checksum(fresh.path));
  });
});

describe("nothing is kept", () => {
  test("unasked, or of a protected file", async () => {
    await engine.forecast({ path: photos }, NEVER);
    const locked = save(encrypt(readFileSync(photos), { user: "open" }));
    await engine.forecast(kept(locked, "open"), NEVER);
    expect(scratchFiles()).toEqual([]);
    await expect(run(locked, "compress")).rejects.toThrow("PasswordRequired");
  });

  test("of a call that fails, or is cancelled in a step", async () => {
    await expect(engine.forecast(kept(photos), AbortSignal.abort())).rejects.toThrow("Cancelled");
    expect(scratchFiles()).toEqual([]);
    vi.spyOn(ports.rasterizer, "renderPage").mockRejectedValue(new Error("RasterizerFailed"));
    await expect(engine.forecast(kept(photos), NEVER)).rejects.toThrow("RasterizerFailed");
    expect(scratchFiles()).toEqual([]);
  });

  test("of a call that is under way at the release", async () => {
    await Promise.all([engine.forecast(kept(photos), NEVER), engine.release()]);
    expect(scratchFiles()).toEqual([]);
  });

  test("twice, of two calls at once", async () => {
    await Promise.all([
      engine.forecast(kept(photos), NEVER),
      engine.forecastFit(kept(photos), 60_000, NEVER),
    ]);
    expect(scratchFiles()).toHaveLength(1);
  });
});

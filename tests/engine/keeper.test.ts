import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { afterEach, describe, expect, test, vi } from "vitest";
import { Pacer } from "@/engine/pdf/pacer";
import { GRACE_MS } from "@/engine/workbench/loan";
import { rasterizerCall } from "@/platform/failures";
import { PrepError } from "@/types/errors";
import { album } from "../support/album";
import { engine, NEVER, ports, run } from "../support/engine";
import { checksum, encrypt, formPdf, save, signedPdf } from "../support/fixtures";
import { flateImage, pageWithImage, photoSamples } from "../support/images";
import { onePage, stream } from "../support/rawPdf";

const photos = await album([900, 800, 700]);
const form = save(await formPdf({ photos: 2 }));
const kept = (path: string, password?: string) => ({ path, password, staysPrepared: true });
const scratchFiles = () => readdirSync(ports.scratchFolder);
const watchScaling = () => vi.spyOn(ports.rasterizer, "scaleJpeg");

const stuck = rasterizerCall(() => new Promise(() => {}));

/** So that a slow computer reaches its checkpoint too. */
function graceWithoutEnd() {
  const real = setTimeout;
  vi.spyOn(globalThis, "setTimeout").mockImplementation((fire, delay) =>
    real(fire, delay === GRACE_MS ? 60_000 : delay),
  );
}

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

  test.each([
    ["metadata", () => engine.findMetadata({ path: photos }, NEVER)],
    ["field changes", () => engine.findFieldChanges({ path: photos }, "pageContent", NEVER)],
  ])("another workflow's search for %s lets go of it", async (_, search) => {
    await engine.forecast(kept(photos), NEVER);
    expect(scratchFiles()).not.toEqual([]);
    await search();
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
  /** Cancels it as the rasterizer is asked for the nth time. That drawing never ends. */
  async function cutShort(path: string, nth: number) {
    const stop = new AbortController();
    let calls = 0;
    for (const call of ["scaleJpeg", "renderPage", "renderPixels"] as const) {
      const real = ports.rasterizer[call];
      vi.spyOn(ports.rasterizer, call).mockImplementation((request, signal) => {
        if (++calls === nth) {
          stop.abort();
          return stuck(request, signal);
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

  test("finishes the drawings that are under way, and starts no other", async () => {
    graceWithoutEnd();
    const stop = new AbortController();
    const real = ports.rasterizer.scaleJpeg;
    const asked = [];
    watchScaling().mockImplementation((request, signal) => {
      asked.push(`${request.ownSize.width} at ${request.quality}`);
      stop.abort();
      return real(request, signal);
    });
    const forecast = expect(engine.forecast(kept(photos), stop.signal)).rejects.toThrow(
      "Cancelled",
    );
    await once(stop.signal, "abort");
    await run(photos, "compress");
    await forecast;
    expect(asked).toEqual([...new Set(asked)]);
    expect(asked.length).toBeLessThan(3 + ports.rasterizer.concurrency);
  });

  test("before any drawing has saved it the steps that were done, and changes nothing in the copy", async () => {
    // Each lossless step has work: an unused image, an inline one, two that are equal, and raw content.
    const image = (side: number) => flateImage(photoSamples(side, side), side, side);
    const inline = `BI/W 120/H 120/BPC 8/CS/RGB ID ${"abc".repeat(120 * 120)} EI`;
    const path = onePage({
      content: `q 50 0 0 50 0 0 cm /A Do 1 0 0 1 1 0 cm /B Do 1 0 0 1 1 0 cm ${inline} Q /C Do`,
      resources: "/XObject<</A 10 0 R/B 11 0 R/C 12 0 R/Unused 13 0 R>>",
      objects: {
        10: image(9),
        11: image(9),
        12: stream("q Q ".repeat(500), "/Subtype/Form/BBox[0 0 9 9]"),
        13: image(8),
      },
    });
    const fresh = checksum((await run(path, "compress")).path);
    graceWithoutEnd();
    const { rest } = Pacer.prototype;
    let restCount = 0;
    let onRest = () => {};
    vi.spyOn(Pacer.prototype, "rest").mockImplementation(function () {
      onRest(++restCount);
      return rest.call(this);
    });
    vi.spyOn(Pacer.prototype, "isDue", "get").mockReturnValue(true);
    vi.spyOn(Pacer.prototype, "endSlice").mockResolvedValue();
    await engine.forecast({ path }, NEVER);

    const opening = vi.spyOn(ports.files, "openRead");
    for (let nth = 1, all = restCount; nth < all / 2; nth = Math.ceil(nth * 1.1)) {
      const stop = new AbortController();
      [restCount, onRest] = [0, (count) => count === nth && stop.abort()];
      opening.mockClear();
      await expect(engine.forecast(kept(path), stop.signal)).rejects.toThrow("Cancelled");
      expect(checksum((await run(path, "compress")).path), `at ${nth}`).toBe(fresh);
      expect(opening.mock.calls.filter(([opened]) => opened === path)).toHaveLength(1);
    }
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

  test("of a step that outlasts the moment that Cancel gives it", async () => {
    const stop = new AbortController();
    const { openRead } = ports.files;
    vi.spyOn(ports.files, "openRead").mockImplementationOnce(async (path) => {
      stop.abort();
      await sleep(GRACE_MS + 100);
      return openRead(path);
    });
    await expect(engine.forecast(kept(photos), stop.signal)).rejects.toThrow("Cancelled");
    expect(scratchFiles()).toEqual([]);
    const opening = vi.spyOn(ports.files, "openRead").mockClear();
    await run(photos, "compress");
    expect(opening).toHaveBeenCalledWith(photos);
  });

  test("of samples that could not all be written, though the call was cancelled first", async () => {
    const stop = new AbortController();
    graceWithoutEnd();
    watchScaling().mockImplementationOnce(async () => {
      stop.abort();
      await sleep(1000);
      throw new PrepError("NotEnoughStorage");
    });
    await expect(engine.forecast(kept(photos), stop.signal)).rejects.toThrow("Cancelled");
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

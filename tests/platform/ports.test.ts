import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createNodePorts } from "@/platform/node/ports";
import { browserTrials } from "./support/browserTrials";
import { FILES_CONTRACT } from "./support/filesContract";
import { type PictureTrial, trialsOn } from "./support/trials";

async function nodeTrials() {
  const ports = createNodePorts();
  return { ...trialsOn(ports), dispose: ports.dispose };
}

/** One page with this content, and a black annotation over all of it that must not be drawn. */
async function pagePdf(width: number, height: number, content: string) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage([width, height]);
  const box = [0, 0, width, height];
  const black = context.register(
    context.stream(`${box.join(" ")} re f`, { Subtype: "Form", BBox: box }),
  );
  node.addAnnot(
    context.register(context.obj({ Subtype: "Square", F: 4, Rect: box, AP: { N: black } })),
  );
  node.addContentStream(context.register(context.flateStream(content)));
  return { call: "renderPage" as const, input: [...(await pdf.save())], width, height };
}

async function greyJpeg(side: number, shade: (x: number, y: number) => number) {
  const pixels = Uint8Array.from({ length: side * side }, (_, at) =>
    shade(at % side, Math.floor(at / side)),
  );
  const image = sharp(pixels, { raw: { width: side, height: side, channels: 1 } });
  return [...(await image.toColourspace("b-w").jpeg({ quality: 95 }).toBuffer())];
}

const near = (...colour: number[]) => colour.map((value) => expect.closeTo(value, -1.3));
const RED_TOP_LEFT = "1 0 0 rg 0 50 100 50 re f";

describe.each([
  ["Node", nodeTrials],
  ["Chromium", browserTrials],
])("the ports in %s", (_, start) => {
  let trials: Awaited<ReturnType<typeof start>>;
  beforeAll(async () => {
    trials = await start();
  });
  afterAll(() => trials.dispose());

  async function picture(trial: PictureTrial) {
    const jpeg = await trials.picture(trial);
    if (typeof jpeg === "string") {
      throw new Error(jpeg);
    }
    const { data, info } = await sharp(Uint8Array.from(jpeg))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const at = (x: number, y: number) => [
      ...data.subarray((y * info.width + x) * 3).subarray(0, 3),
    ];
    return { jpeg, data, at, size: [info.width, info.height] };
  }

  it.each(FILES_CONTRACT)("$name", async (promise) => {
    expect(await trials.files(FILES_CONTRACT.indexOf(promise))).toEqual(promise.expected);
  });

  it("draws a page upright on white, in true colour, without its annotations", async () => {
    const { size, at } = await picture(await pagePdf(201, 100, RED_TOP_LEFT));
    expect(size).toEqual([201, 100]);
    expect([at(50, 25), at(50, 75), at(150, 25)]).toEqual([
      near(255, 0, 0),
      near(255, 255, 255),
      near(255, 255, 255),
    ]);
  });

  it("gives each of many requests at once its own picture", async () => {
    const greys = [0, 0.2, 0.4, 0.6, 0.8, 1];
    const pages = await Promise.all(
      greys.map((grey) => pagePdf(40, 40, `${grey} g 0 0 40 40 re f`)),
    );
    const pictures = await Promise.all(pages.map(picture));
    expect(pictures.map(({ at }) => at(20, 20)[0])).toEqual(
      near(...greys.map((grey) => grey * 255)),
    );
  });

  it("stretches a JPEG to the exact size", async () => {
    const input = await greyJpeg(200, (x) => (x < 100 ? 0 : 255));
    const { size, at } = await picture({ call: "scaleJpeg", input, width: 61, height: 250 });
    expect(size).toEqual([61, 250]);
    expect([at(10, 240), at(50, 240)]).toEqual([near(0, 0, 0), near(255, 255, 255)]);
  });

  it("gives a page and a grey JPEG as four bytes a pixel, from the top row", async () => {
    const page = await trials.picture({
      ...(await pagePdf(200, 100, RED_TOP_LEFT)),
      call: "renderPixels",
    });
    expect([page.length, page.slice(0, 3), page.slice(-4, -1)]).toEqual([
      80_000,
      [255, 0, 0],
      [255, 255, 255],
    ]);
    const input = await greyJpeg(200, (_, y) => (y < 100 ? 60 : 200));
    const grey = await trials.picture({ call: "decodeJpeg", input, width: 30, height: 50 });
    expect([grey.length, grey.slice(0, 3), grey.slice(-4, -1)]).toEqual([
      6000,
      near(60, 60, 60),
      near(200, 200, 200),
    ]);
  });

  it.each([4, 4.17, 7, 11, 25])("blends thin lines in a %d× reduction", async (factor) => {
    const input = await greyJpeg(1200, (x, y) => (x % 3 === 0 || y % 3 === 0 ? 0 : 255));
    const side = Math.round(1200 / factor);
    const { jpeg } = await picture({
      call: "scaleJpeg",
      input,
      side: 1200,
      width: side,
      height: side,
    });
    const { mean, stdev } = (await sharp(Uint8Array.from(jpeg)).stats()).channels[0]!;
    // Four pixels in nine are white. Averaging leaves a deviation of up to 28; skipping pixels, 80.
    expect(mean).toBeCloseTo((255 * 4) / 9, -1.3);
    expect(stdev).toBeLessThan(35);
  });

  it.each([0.7, 0.5, 0.37])(
    "keeps the print of an odd-sized page true at a scale of %d",
    async (scale) => {
      const side = 807;
      const input = await greyJpeg(side, (x, y) => (x % 23 < 4 || y % 17 < 3 ? 30 : 230));
      const width = Math.round(side * scale);
      const pixels = await trials.picture({
        call: "decodeJpeg",
        input,
        side,
        width,
        height: width,
      });
      const whole = await sharp(Uint8Array.from(input)).png().toBuffer();
      const wanted = await sharp(whole).resize(width).extractChannel(0).raw().toBuffer();
      const error = wanted.reduce((sum, level, at) => sum + Math.abs(level - pixels[at * 4]), 0);
      // A shift by half a pixel makes it 20.
      expect(error / wanted.length).toBeLessThan(15);
    },
  );

  it.each([200, 70])("encodes raw pixels as opaque, %d wide", async (width) => {
    const jpeg = Uint8Array.from(await trials.encoded(width, 50));
    const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([width, 50]);
    expect([[...data.subarray(0, 3)], [...data.subarray(-3)]]).toEqual([
      near(255, 0, 0),
      near(0, 0, 255),
    ]);
  });

  it("cuts a scan on another thread as the engine does on its own", async () => {
    const [there, here] = await trials.masks();
    expect(here[0].length).toBeGreaterThan(100);
    expect(there).toEqual(here);
  });

  it("writes fewer bytes at a lower quality", async () => {
    const input = await greyJpeg(200, (x, y) => (x * y) % 256);
    const at = (quality: number) =>
      picture({ call: "scaleJpeg", input, width: 150, height: 150, quality });
    expect((await at(0.45)).jpeg.length).toBeLessThan((await at(0.75)).jpeg.length * 0.8);
  });

  it.each(["renderPage", "scaleJpeg"] as const)(
    "%s names a failure, and an early Cancel",
    async (call) => {
      const trial = { call, input: [1, 2, 3], width: 10, height: 10 };
      expect(await trials.picture(trial)).toBe("RasterizerFailed");
      expect(await trials.picture({ ...trial, cancelAfterMs: 0 })).toBe("Cancelled");
    },
  );

  it("cancels pages that would take many minutes in every worker, then draws again", async () => {
    const endless = await pagePdf(3000, 3000, "0 0 m 3000 9 l 2990 3000 l f\n".repeat(200_000));
    const calls = [1, 2, 3, 4].map(() => trials.picture({ ...endless, cancelAfterMs: 1500 }));
    expect(await Promise.all(calls)).toEqual(Array(4).fill("Cancelled"));
    expect((await picture(await pagePdf(200, 100, RED_TOP_LEFT))).at(50, 25)).toEqual(
      near(255, 0, 0),
    );
  });
});

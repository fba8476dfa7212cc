import { execFileSync } from "node:child_process";
import { PDFDocument, rgb } from "@cantoo/pdf-lib";
import { phoneFiles, uriOf } from "@/platform/phone/files";
import { phoneRasterizer } from "@/platform/phone/rasterizer";
import { failureOf, FILES_CONTRACT, save } from "../platform/support/filesContract";
import { disk, isUncounted, pathOf } from "./support/nativeFileSystem";
import { nativePageRenderer } from "./support/nativeRenderer";

const { signal } = new AbortController();

afterEach(() => {
  Object.assign(disk, { freeBytes: 10e9, purgeableBytes: 0 });
  expect(disk.openHandles).toBe(0);
});

describe("Files", () => {
  it.each(FILES_CONTRACT)("$name", async (promise) => {
    const folder = `contract-${FILES_CONTRACT.indexOf(promise)}`;
    expect(await promise.observe(phoneFiles, folder)).toEqual(promise.expected);
  });

  it("names a full disk, in whatever language the system reports it", async () => {
    const file = await phoneFiles.openWrite("full");
    disk.freeBytes = 2;
    expect(() => file.write(new Uint8Array(3))).toThrow(/^NotEnoughStorage/);
    file.close();
  });

  it("passes on a free space that the system does not tell", async () => {
    disk.freeBytes = null;
    expect(await phoneFiles.freeBytes("")).toBeNull();
  });

  it("counts as free what the system would purge for a write", async () => {
    disk.purgeableBytes = 9.9e9;
    expect(await phoneFiles.freeBytes("")).toBe(10e9);
  });

  it("reads into memory that the collector counts", async () => {
    await save(phoneFiles, "counted", [1, 2, 3]);
    const file = await phoneFiles.openRead("counted");
    const bytes = file.read(1, 9);
    file.close();
    expect([[...bytes], isUncounted(bytes)]).toEqual([[2, 3], false]);
  });
});

describe("Rasterizer", () => {
  const page = { path: "page.pdf", width: 16, height: 32 };
  /** The brightness table, which follows the first DQT marker, its length and its number. */
  const tableOf = (jpeg: Uint8Array) => {
    const start = Buffer.from(jpeg).indexOf("ffdb", 0, "hex") + 5;
    return [...jpeg.subarray(start, start + 64)];
  };
  const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number);

  beforeAll(async () => {
    const pdf = await PDFDocument.create();
    const topHalf = { x: 0, y: 16, width: 16, height: 16, color: rgb(1, 0, 0) };
    pdf.addPage([16, 32]).drawRectangle(topHalf);
    await save(phoneFiles, page.path, await pdf.save());
  });

  it.each([45, 60, 75, 90])("encodes quality %i as coarsely as libjpeg does", async (percent) => {
    const options = ["-jpeg", "-jpegopt", `quality=${percent}`, pathOf(uriOf(page.path))];
    const wanted = sum(tableOf(execFileSync("pdftoppm", options)));
    const jpeg = await phoneRasterizer.renderPage({ ...page, quality: percent / 100 }, signal);
    expect(Math.abs(sum(tableOf(jpeg)) / wanted - 1)).toBeLessThan(0.05);
  });

  it("makes no new trial picture for a quality that it has met", async () => {
    await phoneRasterizer.renderPage({ ...page, quality: 0.5 }, signal);
    nativePageRenderer.encodeBlankJpeg.mockClear();
    await phoneRasterizer.renderPage({ ...page, quality: 0.5 }, signal);
    expect(nativePageRenderer.encodeBlankJpeg).not.toHaveBeenCalled();
  });

  it("gives pixels and JPEGs in memory that the collector counts", async () => {
    const pixels = await phoneRasterizer.renderPixels(page, signal);
    const jpeg = await phoneRasterizer.renderPage({ ...page, quality: 0.5 }, signal);
    expect([...pixels.subarray(0, 3), ...pixels.subarray(-4, -1)]).toEqual([
      255, 0, 0, 255, 255, 255,
    ]);
    expect([pixels, jpeg].map(isUncounted)).toEqual([false, false]);
  });

  it("names the renderer's failure", async () => {
    await save(phoneFiles, "broken.pdf", [1, 2, 3]);
    const request = { ...page, path: "broken.pdf" };
    expect(await failureOf(phoneRasterizer.renderPixels(request, signal))).toBe("RasterizerFailed");
  });
});

import { readdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { phoneFiles } from "@/platform/phone/files";
import { phoneRasterizer } from "@/platform/phone/rasterizer";
import { failureOf, FILES_CONTRACT, save } from "../platform/support/filesContract";
import { container, disk } from "./support/nativeFileSystem";
import { codec } from "./support/nativePictures";

const { signal } = new AbortController();

afterEach(() => {
  disk.freeBytes = 10e9;
  expect([disk.openHandles, codec.unreleased]).toEqual([0, 0]);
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
});

describe("scaleJpeg", () => {
  it("never more than halves a side in one step, and leaves nothing in the cache", async () => {
    const create = { width: 1000, height: 400, channels: 3, background: "#c33" } as const;
    await save(phoneFiles, "scan.jpg", await sharp({ create }).jpeg().toBuffer());
    const request = { path: "scan.jpg", width: 240, height: 150, quality: 0.6 };

    const jpeg = await phoneRasterizer.scaleJpeg(request, signal);

    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 240, height: 150 });
    expect(codec.steps).toEqual([
      { width: 500, height: 200 },
      { width: 250, height: 150 },
      { width: 240, height: 150 },
    ]);
    expect(readdirSync(join(container, "Caches/ImageManipulator"))).toEqual([]);
  });

  it("names the codec's failure", async () => {
    await save(phoneFiles, "broken.jpg", [1, 2, 3]);
    const request = { path: "broken.jpg", width: 9, height: 9, quality: 0.6 };
    expect(await failureOf(phoneRasterizer.scaleJpeg(request, signal))).toBe("RasterizerFailed");
  });
});

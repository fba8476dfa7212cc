/** Stands in for the phone's PDF renderer with poppler, and for its image codec with sharp. */
import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { nativeFileSystem, pathOf } from "./nativeFileSystem";

interface Size {
  width: number;
  height: number;
}

export const codec = { steps: [] as Size[], unreleased: 0, saved: 0 };

export const nativePageRenderer = {
  renderPage: jest.fn(async (uri: string, width: number, height: number, quality: number) => {
    const options = `-jpeg -jpegopt quality=${Math.round(quality * 100)} -scale-to-x ${width} -scale-to-y ${height}`;
    const jpeg = execFileSync("pdftoppm", [...options.split(" "), pathOf(uri)], {
      maxBuffer: 1e8,
      stdio: "pipe",
    });
    return new Uint8Array(jpeg);
  }),
  excludeFromBackup: jest.fn(async () => {}),
};

/** In a process of its own, since sharp needs the globals that these tests take away. */
function withSharp<T>(path: string, calls: string): T {
  const script = `require("sharp")(process.argv[1]).${calls}.then((result) => console.log(JSON.stringify(result)))`;
  return JSON.parse(
    execFileSync(process.execPath, ["-e", script, path], { encoding: "utf8", stdio: "pipe" }),
  );
}

function sharedObject<T>(members: T) {
  codec.unreleased++;
  return { ...members, release: () => void codec.unreleased-- };
}

function imageRef(path: string, { width, height }: Size) {
  return sharedObject({
    width,
    height,
    async saveAsync({ compress }: { compress: number }) {
      const folder = `${nativeFileSystem.cacheDirectory}ImageManipulator`;
      mkdirSync(pathOf(folder), { recursive: true });
      const uri = `${folder}/${codec.saved++}.jpg`;
      withSharp(
        path,
        `resize(${width}, ${height}, { fit: "fill" }).jpeg({ quality: ${Math.round(compress * 100)} }).toFile(${JSON.stringify(pathOf(uri))})`,
      );
      return { uri, width, height };
    },
  });
}

export const nativeImageManipulator = {
  manipulate(uri: string) {
    const steps: Size[] = (codec.steps = []);
    return sharedObject({
      resize: (size: Size) => void steps.push(size),
      renderAsync: async () =>
        imageRef(pathOf(uri), steps.at(-1) ?? withSharp(pathOf(uri), "metadata()")),
    });
  },
};

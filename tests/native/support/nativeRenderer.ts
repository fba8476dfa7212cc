/** Stands in for the phone's PDF renderer and JPEG encoder, with poppler. */
import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import { fromNative, pathOf, providers } from "./nativeFileSystem";

const isAndroid = process.env.EXPO_OS === "android";
const BLANK_PAGE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 8 8]>> endobj
trailer <</Root 1 0 R>>`;

/** Android's encoder is libjpeg. Apple's 0.75 is about libjpeg's 92; the rest of this curve is made up. */
const libjpegQuality = (quality: number) =>
  Math.round(isAndroid ? quality * 100 : 20 + 80 * quality ** 0.366);

function draw(path: string, width: number, height: number, quality?: number): Uint8Array {
  const format = quality === undefined ? "" : ` -jpeg -jpegopt quality=${libjpegQuality(quality)}`;
  const options = `-scale-to-x ${width} -scale-to-y ${height}${format}`.split(" ");
  const input = path === "-" ? new TextEncoder().encode(BLANK_PAGE) : undefined;
  return execFileSync("pdftoppm", [...options, path], { input, maxBuffer: 1e8, stdio: "pipe" });
}

export const nativePageRenderer = {
  renderPage: jest.fn(async (uri: string, width: number, height: number, quality: number) =>
    fromNative(draw(pathOf(uri), width, height, quality)),
  ),
  renderPixels: jest.fn(async (uri: string, width: number, height: number) => {
    const rgb = draw(pathOf(uri), width, height).subarray(-3 * width * height);
    const pixels = new Uint8Array(4 * width * height).fill(255);
    for (let at = 0; at < rgb.length; at++) {
      pixels[at + Math.floor(at / 3)] = rgb[at]!;
    }
    return fromNative(pixels);
  }),
  encodeBlankJpeg: jest.fn(async (quality: number) => fromNative(draw("-", 8, 8, quality))),
  describeContent: jest.fn(async (uri: string) => {
    const file = providers.get(uri);
    if (!file) {
      throw new Error(`java.lang.SecurityException: Permission Denial: reading ${uri}`);
    }
    return { name: file.name ?? null, size: file.isPipe ? null : statSync(file.path).size };
  }),
  excludeFromBackup: jest.fn(async () => {}),
};

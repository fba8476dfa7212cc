/** The phone's pictures: the system's PDF renderer for a page, and its image codec for a JPEG. */
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { pictureCall } from "@/platform/failures";
import type { PictureRequest, Rasterizer } from "@/types/ports";
import { removeUri, uriOf } from "./files";
import { findPageRenderer } from "./pageRenderer";

function pageRenderer(): NonNullable<ReturnType<typeof findPageRenderer>> {
  const renderer = findPageRenderer();
  if (!renderer) throw new Error("This build has no PageRenderer module: use a development build.");
  return renderer;
}

async function scaleJpeg(request: PictureRequest): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uriOf(request.path));
  try {
    const original = await context.renderAsync();
    let { width, height } = original;
    // The garbage collector does not feel a native bitmap's weight, so each is released by hand.
    original.release();
    // Android blends only the four nearest pixels: a step of more than half would drop thin lines.
    while (width !== request.width || height !== request.height) {
      width = Math.max(request.width, Math.ceil(width / 2));
      height = Math.max(request.height, Math.ceil(height / 2));
      context.resize({ width, height });
    }
    const scaled = await context.renderAsync();
    const { uri } = await scaled
      .saveAsync({ format: SaveFormat.JPEG, compress: request.quality })
      .finally(() => scaled.release());
    return await new File(uri).bytes().finally(() => removeUri(uri));
  } finally {
    context.release();
  }
}

export const phoneRasterizer: Rasterizer = {
  // A decoded 300 dpi page weighs 35 MB.
  concurrency: 2,
  renderPage: pictureCall(async ({ path, width, height, quality }) =>
    pageRenderer().renderPage(uriOf(path), width, height, quality),
  ),
  renderPixels: pictureCall(async ({ path, width, height }) =>
    pageRenderer().renderPixels(uriOf(path), width, height),
  ),
  scaleJpeg: pictureCall(scaleJpeg),
};

/** The phone's images, from the system's PDF renderer and JPEG encoder. */
import { rasterizerCall } from "@/platform/failures";
import type { Rasterizer } from "@/types/ports";
import { countedCopy } from "./countedCopy";
import { uriOf } from "./files";
import { pageRenderer } from "./pageRenderer";
import { system } from "./system";

export const phoneRasterizer: Rasterizer = {
  // A decoded 300 dpi page weighs 35 MB.
  concurrency: 2,
  renderPage: rasterizerCall(async ({ path, width, height, quality }) => {
    const ownQuality = await system.jpegQuality(quality);
    return countedCopy(await pageRenderer().renderPage(uriOf(path), width, height, ownQuality));
  }),
  renderPixels: rasterizerCall(async ({ path, width, height }) =>
    countedCopy(await pageRenderer().renderPixels(uriOf(path), width, height)),
  ),
};

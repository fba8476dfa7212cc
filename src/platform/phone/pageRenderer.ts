/** The native module in modules/page-renderer. */
import { requireOptionalNativeModule } from "expo";

interface PageRenderer {
  /** `quality` is on the scale of the system's own encoder. */
  renderPage(uri: string, width: number, height: number, quality: number): Promise<Uint8Array>;
  renderPixels(uri: string, width: number, height: number): Promise<Uint8Array>;
  /** Android only: what a provider tells of a file, whose address seldom holds its name. */
  describeContent(uri: string): Promise<{ name?: string | null; size?: number | null }>;
  /** iOS only: a tiny image from the encoder that `renderPage` uses. */
  encodeBlankJpeg(quality: number): Promise<Uint8Array>;
  /** iOS only: Android's manifest keeps the whole app out of backups. */
  excludeFromBackup(uri: string): Promise<void>;
}

/** Null in Expo Go, where all but drawing a page still works. */
export function findPageRenderer(): PageRenderer | null {
  return requireOptionalNativeModule<PageRenderer>("PageRenderer");
}

export function pageRenderer(): PageRenderer {
  const renderer = findPageRenderer();
  if (!renderer) {
    throw new Error("This build has no PageRenderer module: use a development build.");
  }
  return renderer;
}

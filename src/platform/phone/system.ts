/** What Android does its own way. system.ios.ts is its twin. */
import type { File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { pageRenderer } from "./pageRenderer";

const UNNAMED = "document.pdf";

export interface OutsideFile {
  uri: string;
  name: string;
  size?: number | null;
}

export interface System {
  /** Runs at launch, once the app's folder exists. `link` is the one that started the app. */
  prepare(appFolderUri: string, link: string | null): Promise<void>;
  /** The addresses of the files that another app has handed over, with this link or beside it. */
  takeArrivals(link: string | null): string[];
  /** Describes such a file without copying it. It can then wait, outside any backup. */
  holdArrival(uri: string): Promise<OutsideFile>;
  importFile(uri: string, target: File): Promise<void>;
  discardFile(uri: string): Promise<void>;
  /** The setting of the system's JPEG encoder that matches a quality of libjpeg's. */
  jpegQuality(quality: number): Promise<number>;
  tap(): Promise<void>;
}

export const system: System = {
  // The manifest keeps the whole app out of backups.
  async prepare() {},
  takeArrivals(link) {
    if (link?.startsWith("content:")) {
      return [link];
    }
    // Resolving a share through expo-sharing would copy it before its size could be checked.
    const shared = getSharedPayloads().map(({ value }) => value);
    clearSharedPayloads();
    return shared;
  },
  async holdArrival(uri) {
    const { name, size } = await pageRenderer().describeContent(uri);
    return { uri, name: name ?? UNNAMED, size };
  },
  // Android hands over the user's own file, and makes no copy. `File.copy` would copy 0 bytes,
  // and succeed, from a provider that streams through a pipe.
  importFile: (uri, target) => copyAsync({ from: uri, to: target.uri }),
  async discardFile() {},
  // Android's encoder is libjpeg.
  jpegQuality: async (quality) => quality,
  // This kind needs no VIBRATE permission, and every Android version has it.
  tap: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
};

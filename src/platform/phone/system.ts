/** What Android does its own way. system.ios.ts is its twin. */
import type { File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

export interface System {
  /** Runs at launch, once the app's folder exists. */
  prepare(appFolderUri: string): Promise<void>;
  importPicked(uri: string, target: File): Promise<void>;
  discardPicked(uri: string): Promise<void>;
  /** The setting of the system's JPEG encoder that matches a quality of libjpeg's. */
  jpegQuality(quality: number): Promise<number>;
  tap(): Promise<void>;
}

export const system: System = {
  // The manifest keeps the whole app out of backups.
  async prepare() {},
  // The picker hands over the user's own file, and makes no copy. `File.copy` would copy 0 bytes,
  // and succeed, from a provider that streams through a pipe.
  importPicked: (uri, target) => copyAsync({ from: uri, to: target.uri }),
  async discardPicked() {},
  // Android's encoder is libjpeg.
  jpegQuality: async (quality) => quality,
  // This kind needs no VIBRATE permission, and every Android version has it.
  tap: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
};

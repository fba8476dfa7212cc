/** What Android does its own way. system.ios.ts is its twin. */
import { File } from "expo-file-system";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

export interface System {
  /** Runs at launch, once the app's folder exists. */
  prepare(appFolderUri: string): Promise<void>;
  importPicked(uri: string, target: File): Promise<void>;
  discardPicked(uri: string): Promise<void>;
  tap(): Promise<void>;
}

export const system: System = {
  // The manifest keeps the whole app out of backups.
  async prepare() {},
  // The picker hands over the user's own file, and makes no copy.
  importPicked: (uri, target) => new File(uri).copy(target),
  async discardPicked() {},
  // This kind needs no VIBRATE permission, and every Android version has it.
  tap: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
};

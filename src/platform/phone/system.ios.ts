/** What iOS does its own way. Its picker hands over a copy, made in tmp/<bundle id>-Inbox. */
import { applicationId } from "expo-application";
import { File, Paths } from "expo-file-system";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { removeUri } from "./files";
import { calibratedQuality } from "./jpegQuality";
import { findPageRenderer, pageRenderer } from "./pageRenderer";
import type { System } from "./system";

export const system: System = {
  async prepare(appFolderUri) {
    await findPageRenderer()?.excludeFromBackup(appFolderUri);
    await removeUri(Paths.join(Paths.document.parentDirectory, "tmp", `${applicationId}-Inbox`));
  },
  importPicked: (uri, target) => new File(uri).move(target),
  discardPicked: removeUri,
  jpegQuality: calibratedQuality((quality) => pageRenderer().encodeBlankJpeg(quality)),
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
};

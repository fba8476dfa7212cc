/**
 * What iOS does its own way. It hands over copies: the picker's in tmp/<bundle id>-Inbox, and another
 * app's in Documents/Inbox, which is backed up.
 */
import { applicationId } from "expo-application";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { SCRATCH_FOLDER } from "@/types/device";
import { receive, removeUri, uriOf } from "./files";
import { calibratedQuality } from "./jpegQuality";
import { findPageRenderer, pageRenderer } from "./pageRenderer";
import type { System } from "./system";

const takeArrivals: System["takeArrivals"] = (link) => (link?.startsWith("file:") ? [link] : []);

/** By name, since a link reaches the folder through /private. */
async function emptyInbox(sparedUris: string[]): Promise<void> {
  const spared = sparedUris.map((uri) => new File(uri).name.normalize());
  const inbox = new Directory(Paths.document, "Inbox");
  for (const { name, uri } of inbox.exists ? inbox.list() : []) {
    if (!spared.includes(name.normalize())) {
      await removeUri(uri);
    }
  }
}

export const system: System = {
  async prepare(appFolderUri, link) {
    await findPageRenderer()?.excludeFromBackup(appFolderUri);
    await removeUri(Paths.join(Paths.document.parentDirectory, "tmp", `${applicationId}-Inbox`));
    await emptyInbox(takeArrivals(link));
  },
  takeArrivals,
  async holdArrival(uri) {
    const file = new File(uri);
    const { name, size } = file;
    const path = `${SCRATCH_FOLDER}/${randomUUID()}.arrival`;
    await receive(path, (target) => file.move(target)).finally(() => removeUri(uri));
    return { uri: uriOf(path), name, size };
  },
  importFile: (uri, target) => new File(uri).move(target),
  discardFile: removeUri,
  jpegQuality: calibratedQuality((quality) => pageRenderer().encodeBlankJpeg(quality)),
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
};

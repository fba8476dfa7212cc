/** A phone as a device. The engine shares the screen's thread, and yields to it. */
import fontAsset from "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";
import { Asset } from "expo-asset";
import { getRandomValues } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createPdfEngine } from "@/engine/pdfEngine";
import { type Device, type PickedFile, SCRATCH_FOLDER } from "@/types/device";
import { PrepError } from "@/types/errors";
import { namingFailures } from "./failures";
import { existingFile, phoneFiles, receive, uriOf } from "./phone/files";
import { phoneRasterizer } from "./phone/rasterizer";
import { system } from "./phone/system";

const { later } = namingFailures((thrown) => PrepError.from(thrown, "FileAccessFailed"));

async function loadFont(): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

async function prepare(): Promise<void> {
  const appFolder = new Directory(uriOf(""));
  appFolder.create({ intermediates: true, idempotent: true });
  await system.prepare(appFolder.uri);
  await phoneFiles.remove(SCRATCH_FOLDER);
}

async function pickPdf(): Promise<PickedFile | null> {
  // A copy to the cache would be made before the size could be checked.
  const { assets } = await getDocumentAsync({
    type: "application/pdf",
    copyToCacheDirectory: false,
  });
  const picked = assets?.[0];
  if (!picked) return null;
  return {
    name: picked.name,
    sizeBytes: picked.size ?? null,
    copyTo: (path) => receive(path, (target) => system.importPicked(picked.uri, target)),
    discard: () => system.discardPicked(picked.uri),
  };
}

/** Android rejects a second tap that comes while its share sheet opens, and that is no failure. */
function unlessAlreadySharing(thrown: { code?: string }): void {
  if (thrown.code !== "ERR_SHARING_IN_PROGRESS") throw thrown;
}

function share(path: string): Promise<void> {
  return later(() =>
    shareAsync(existingFile(path).uri, { mimeType: "application/pdf" }).catch(unlessAlreadySharing),
  );
}

export const device: Device = {
  engine: createPdfEngine({
    files: phoneFiles,
    rasterizer: phoneRasterizer,
    scratchFolder: SCRATCH_FOLDER,
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    loadFont,
  }),
  files: {
    ...phoneFiles,
    copy: (from, to) => receive(to, (target) => existingFile(from).copy(target)),
  },
  prepare: () => later(prepare),
  pickPdf: () => later(pickPdf),
  share,
  preview: share,
  tap: system.tap,
};

/** A phone as a device. The engine shares the screen's thread, and yields to it. */
import fontAsset from "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";
import { Asset } from "expo-asset";
import { getRandomValues } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { createPdfEngine } from "@/engine/pdfEngine";
import { type Device, type OfferedFile, SCRATCH_FOLDER } from "@/types/device";
import { PrepError } from "@/types/errors";
import { namingFailures } from "./failures";
import { existingFile, phoneFiles, receive, uriOf } from "./phone/files";
import { phoneRasterizer } from "./phone/rasterizer";
import { type OutsideFile, system } from "./phone/system";

const { namedAsync } = namingFailures((thrown) => PrepError.from(thrown, "FileAccessFailed"));

async function loadFont(): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

async function prepare(): Promise<void> {
  const appFolder = new Directory(uriOf(""));
  appFolder.create({ intermediates: true, idempotent: true });
  await system.prepare(appFolder.uri, getLinkingURL());
  await phoneFiles.remove(SCRATCH_FOLDER);
}

function offered({ uri, name, size }: OutsideFile): OfferedFile {
  return {
    name,
    sizeBytes: size ?? null,
    copyTo: (path) => receive(path, (target) => system.importFile(uri, target)),
    discard: () => system.discardFile(uri),
  };
}

async function pickPdf(): Promise<OfferedFile | null> {
  // A copy to the cache would be made before the size could be checked.
  const { assets } = await getDocumentAsync({
    type: "application/pdf",
    copyToCacheDirectory: false,
  });
  const picked = assets?.[0];
  return picked ? offered(picked) : null;
}

function watchArrivals(onArrival: (arriving: Promise<OfferedFile>) => void): () => void {
  const follow = (link: string | null): void => {
    // Android keeps the last link for as long as the process lives, and would bring its file again.
    clearInitialURL();
    for (const uri of system.takeArrivals(link)) {
      onArrival(namedAsync(() => system.holdArrival(uri)).then(offered));
    }
  };
  // The router gives up on the first link after 150 ms on Android, so it is read here.
  follow(getLinkingURL());
  const subscription = addEventListener("url", ({ url }) => follow(url));
  return () => subscription.remove();
}

/** Android rejects a second tap that comes while its share sheet opens, and that is no failure. */
function unlessAlreadySharing(thrown: { code?: string }): void {
  if (thrown.code !== "ERR_SHARING_IN_PROGRESS") {
    throw thrown;
  }
}

function share(path: string): Promise<void> {
  return namedAsync(() =>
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
  prepare: () => namedAsync(prepare),
  pickPdf: () => namedAsync(pickPdf),
  watchArrivals,
  share,
  preview: share,
  tap: system.tap,
};

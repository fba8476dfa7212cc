/** The browser as a device: files stay in its private file system, and the engine in a worker. */
import { getDocumentAsync } from "expo-document-picker";
import type { Device, OfferedFile } from "@/types/device";
import { inWorker } from "./web/connection";
import { watchDrops } from "./web/drops";
import { webEngine } from "./web/engine";

/** The address stays valid for the page's life: it holds no bytes, and a preview can be reloaded. */
async function follow(path: string, link: Partial<HTMLAnchorElement>): Promise<void> {
  const file = await inWorker((files) => files.blobAt(path));
  const href = URL.createObjectURL(file.slice(0, file.size, "application/pdf"));
  Object.assign(document.createElement("a"), link, { href }).click();
}

function offered(file: File): OfferedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    copyTo: (path) => inWorker((files) => files.saveBlob(file, path)),
    async discard() {},
  };
}

export const device: Device = {
  engine: webEngine,

  files: {
    copy: (from, to) => inWorker(async (files) => files.saveBlob(await files.blobAt(from), to)),
    move: (from, to) => inWorker((files) => files.move(from, to)),
    remove: (path) => inWorker((files) => files.remove(path)),
    list: (folder) => inWorker((files) => files.list(folder)),
    size: (path) => inWorker((files) => files.size(path)),
    freeBytes: (folder) => inWorker((files) => files.freeBytes(folder)),
  },

  prepare: () => inWorker(async () => {}),

  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: "application/pdf", base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) {
      return null;
    }
    URL.revokeObjectURL(uri);
    return offered(file);
  },

  watchArrivals: (onArrival) => watchDrops((file) => onArrival(Promise.resolve(offered(file)))),

  share: (path) => follow(path, { download: path.slice(path.lastIndexOf("/") + 1) }),
  preview: (path) => follow(path, { target: "_blank" }),
  async tap() {},
};

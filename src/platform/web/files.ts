/** Files in the browser's private file system. Its synchronous calls exist only in a worker. */
import { closeOnce } from "@/platform/closeOnce";
import { namingFailures } from "@/platform/failures";
import { type ErrorName, PrepError } from "@/types/errors";
import type { Files } from "@/types/ports";
import { borrow, evict } from "./readHandles";

const NAMES_BY_EXCEPTION: Record<string, ErrorName> = {
  NotFoundError: "FileMissing",
  // A read after the file's removal.
  InvalidStateError: "FileMissing",
  QuotaExceededError: "NotEnoughStorage",
};
const COPY_CHUNK_BYTES = 4 << 20;

const { named, namedAsync } = namingFailures((thrown) =>
  PrepError.from(thrown, NAMES_BY_EXCEPTION[(thrown as Error).name] ?? "FileAccessFailed"),
);

function whenMissing<T>(value: T): (thrown: unknown) => T {
  return (thrown) => {
    if ((thrown as Error).name !== "NotFoundError") {
      throw thrown;
    }
    return value;
  };
}

async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split("/").filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const nameStart = path.lastIndexOf("/") + 1;
  return [await folderAt(path.slice(0, nameStart), create), path.slice(nameStart)];
}

async function handleAt(path: string): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path);
  return folder.getFileHandle(name);
}

async function locateVacant(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  if (await handleAt(path).catch(whenMissing(null))) {
    throw new PrepError("FileAccessFailed", `${path} already exists`);
  }
  return locate(path, true);
}

/** A view of the file on disk, which holds none of its bytes in memory. */
export function blobAt(path: string): Promise<File> {
  return namedAsync(async () => (await handleAt(path)).getFile());
}

export async function saveBlob(blob: Blob, path: string): Promise<void> {
  const file = await webFiles.openWrite(path);
  try {
    for (let offset = 0; offset < blob.size; offset += COPY_CHUNK_BYTES) {
      const chunk = await namedAsync(() =>
        blob.slice(offset, offset + COPY_CHUNK_BYTES).arrayBuffer(),
      );
      file.write(new Uint8Array(chunk));
    }
    file.close();
  } catch (thrown) {
    file.close();
    await webFiles.remove(path);
    throw thrown;
  }
}

export const webFiles: Files = {
  openRead: (path) =>
    namedAsync(async () => {
      const { access, release } = await borrow(path, async () =>
        (await handleAt(path)).createSyncAccessHandle(),
      );
      const size = access.getSize();
      return {
        size,
        read: (offset, length) =>
          named(() => {
            const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
            return bytes.subarray(0, access.read(bytes, { at: offset }));
          }),
        close: closeOnce(release),
      };
    }),

  openWrite: (path) =>
    namedAsync(async () => {
      const [folder, name] = await locateVacant(path);
      const handle = await folder.getFileHandle(name, { create: true });
      const access = await handle.createSyncAccessHandle();
      return {
        write(bytes) {
          if (named(() => access.write(bytes)) !== bytes.length) {
            throw new PrepError("NotEnoughStorage");
          }
        },
        close: () => access.close(),
      };
    }),

  move: (from, to) =>
    namedAsync(async () => (await handleAt(from)).move(...(await locateVacant(to)))),

  remove: (path) =>
    namedAsync(() =>
      evict(path)
        .then(() => locate(path))
        .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
        .catch(whenMissing(undefined)),
    ),

  list: (path) =>
    namedAsync(() =>
      folderAt(path)
        .then((folder) => Array.fromAsync(folder.keys()))
        .catch(whenMissing([])),
    ),

  size: (path) =>
    namedAsync(() =>
      handleAt(path)
        .then(async (handle) => (await handle.getFile()).size)
        .catch(whenMissing(null)),
    ),

  freeBytes: () =>
    namedAsync(async () => {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    }),
};

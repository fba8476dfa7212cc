/** Files in the app's own folder, through expo-file-system. */
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import { closeOnce } from "@/platform/closeOnce";
import { namingFailures } from "@/platform/failures";
import { MB } from "@/rules/sizes";
import { PrepError } from "@/types/errors";
import type { Files } from "@/types/ports";
import { countedCopy } from "./countedCopy";

const APP_FOLDER = "pdf-prep";
const FULL_DISK_BYTES = 10 * MB;

const { named, namedAsync } = namingFailures((thrown) => {
  // Android names a full disk. iOS words it in the user's language, so there the free space tells.
  // That is null when iOS cannot tell, although the type says otherwise.
  const isFull =
    /ENOSPC|No space left/.test(String(thrown)) ||
    (Paths.availableDiskSpace ?? Infinity) < FULL_DISK_BYTES;
  return PrepError.from(thrown, isFull ? "NotEnoughStorage" : "FileAccessFailed");
});

/** Expo's own joining leaves "[" and "]" as they are, which Android's URI class refuses. */
export function uriOf(path: string): string {
  const escaped = path.split("/").map(encodeURIComponent).join("/");
  return `${Paths.document.uri}${APP_FOLDER}/${escaped}`;
}

export function existingFile(path: string): File {
  const file = new File(uriOf(path));
  if (!file.exists) {
    throw new PrepError("FileMissing", path);
  }
  return file;
}

/** Removes a file or a whole folder, if it is there. */
export function removeUri(uri: string): Promise<void> {
  return namedAsync(() =>
    [new File(uri), new Directory(uri)].find(({ exists }) => exists)?.delete(),
  );
}

/** Lets `bring` copy or move a file to a vacant `path`. Half a copy does not stay. */
export async function receive(path: string, bring: (target: File) => Promise<void>): Promise<void> {
  const target = named(() => new File(uriOf(path)));
  if (target.exists) {
    throw new PrepError("FileAccessFailed", `${path} already exists`);
  }
  try {
    await namedAsync(() => {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      return bring(target);
    });
  } catch (thrown) {
    await removeUri(target.uri);
    throw thrown;
  }
}

export const phoneFiles: Files = {
  openRead: (path) =>
    namedAsync(() => {
      const file = existingFile(path);
      const { size } = file;
      const handle = file.open(FileMode.ReadOnly);
      return {
        size,
        read: (offset, length) =>
          named(() => {
            handle.offset = offset;
            return countedCopy(handle.readBytes(length));
          }),
        close: closeOnce(() => named(() => handle.close())),
      };
    }),

  openWrite: (path) =>
    namedAsync(() => {
      const file = new File(uriOf(path));
      // iOS opens only a file that exists.
      file.create({ intermediates: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: (bytes) => named(() => handle.writeBytes(bytes)),
        close: closeOnce(() => named(() => handle.close())),
      };
    }),

  move: (from, to) => receive(to, (target) => existingFile(from).move(target)),

  remove: (path) => removeUri(uriOf(path)),

  list: (path) =>
    namedAsync(() => {
      const folder = new Directory(uriOf(path));
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    }),

  size: (path) =>
    namedAsync(() => {
      const file = new File(uriOf(path));
      return file.exists ? file.size : null;
    }),

  // Unlike `Paths.availableDiskSpace`, this counts what iOS would purge. It rejects when iOS cannot tell.
  freeBytes: () => getFreeDiskStorageAsync().catch(() => null),
};

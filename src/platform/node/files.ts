import fs from "node:fs";
import fsp from "node:fs/promises";
import { dirname } from "node:path";
import { closeOnce } from "@/platform/closeOnce";
import { namingFailures } from "@/platform/failures";
import { type ErrorName, PrepError } from "@/types/errors";
import type { Files } from "@/types/ports";

const NAMES_BY_CODE: Record<string, ErrorName> = {
  ENOENT: "FileMissing",
  ENOSPC: "NotEnoughStorage",
  EDQUOT: "NotEnoughStorage",
};

const codeOf = (thrown: unknown): string => (thrown as NodeJS.ErrnoException).code ?? "";

const { named, namedAsync } = namingFailures((thrown) =>
  PrepError.from(thrown, NAMES_BY_CODE[codeOf(thrown)] ?? "FileAccessFailed"),
);

function whenMissing<T>(value: T): (thrown: unknown) => T {
  return (thrown) => {
    if (codeOf(thrown) !== "ENOENT") {
      throw thrown;
    }
    return value;
  };
}

export const nodeFiles: Files = {
  openRead: (path) =>
    namedAsync(() => {
      const descriptor = fs.openSync(path, "r");
      const { size } = fs.fstatSync(descriptor);
      return {
        size,
        read: (offset, length) =>
          named(() => {
            const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
            if (fs.readSync(descriptor, bytes, 0, bytes.length, offset) < bytes.length) {
              throw new PrepError("SourceChanged");
            }
            return bytes;
          }),
        close: closeOnce(() => named(() => fs.closeSync(descriptor))),
      };
    }),

  openWrite: (path) =>
    namedAsync(() => {
      fs.mkdirSync(dirname(path), { recursive: true });
      const descriptor = fs.openSync(path, "wx");
      return {
        write: (bytes) => named(() => fs.writeFileSync(descriptor, bytes)),
        close: closeOnce(() => named(() => fs.closeSync(descriptor))),
      };
    }),

  move: (from, to) =>
    namedAsync(async () => {
      await fsp.mkdir(dirname(to), { recursive: true });
      // A rename would replace a file. A link refuses to, and so does an exclusive copy on the
      // volumes that have no links, such as a FAT memory stick.
      await fsp.link(from, to).catch(() => fsp.copyFile(from, to, fs.constants.COPYFILE_EXCL));
      await fsp.unlink(from);
    }),

  remove: (path) => namedAsync(() => fsp.rm(path, { recursive: true, force: true })),

  list: (folder) => namedAsync(() => fsp.readdir(folder).catch(whenMissing([]))),

  size: (path) => namedAsync(() => fsp.stat(path).then(({ size }) => size, whenMissing(null))),

  freeBytes: (folder) =>
    namedAsync(() =>
      fsp.statfs(folder).then(({ bavail, bsize }) => bavail * bsize, whenMissing(null)),
    ),
};

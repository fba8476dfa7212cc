/** The user's own file. Unlike the app, the command reads it in place, where others can change it. */
import { type Stats, statSync } from "node:fs";
import { chmod, stat } from "node:fs/promises";
import { nodeFiles } from "@/platform/node/files";
import { checkSourceSize } from "@/rules/limits";
import { PrepError } from "@/types/errors";

/** A writer can set the modification time back, but not the time of the last change. */
const STAMP = ["dev", "ino", "size", "mtimeMs", "ctimeMs"] as const;
const OWNER_BITS = 0o700;
/** What a volume without permissions, such as a FAT memory stick, says to a change of them. */
const NO_PERMISSIONS = ["EPERM", "ENOTSUP", "ENOSYS"];

export class SourceFile {
  private constructor(
    readonly path: string,
    private readonly stats: Stats,
  ) {}

  static async at(path: string): Promise<SourceFile> {
    if ((await nodeFiles.size(path)) === null) {
      throw new PrepError("FileMissing", path);
    }
    const stats = statSync(path);
    if (!stats.isFile()) {
      const kind = stats.isDirectory() ? "a folder" : "not a file";
      throw new PrepError("NotAPdf", `${path} is ${kind}`);
    }
    checkSourceSize(stats.size);
    return new SourceFile(path, stats);
  }

  get sizeBytes(): number {
    return this.stats.size;
  }

  /** Whatever was read from a file that has changed since may be part old and part new. */
  checkUnchanged(): void {
    const now = statSync(this.path, { throwIfNoEntry: false });
    if (STAMP.some((field) => now?.[field] !== this.stats[field])) {
      throw new PrepError("SourceChanged");
    }
  }

  /** Takes from a copy each permission that others do not have on the source. */
  async limitAccessTo(copyPath: string): Promise<void> {
    const { mode, gid } = this.stats;
    const copy = await stat(copyPath);
    // Under another group, anyone may be in the source's group or outside it.
    const common = (mode >> 3) & mode & 0o7;
    const allowed = copy.gid === gid ? mode & 0o77 : (common << 3) | common;
    await chmod(copyPath, copy.mode & (OWNER_BITS | allowed)).catch(
      (thrown: NodeJS.ErrnoException) => {
        if (!NO_PERMISSIONS.includes(thrown.code ?? "")) {
          throw PrepError.from(thrown, "FileAccessFailed");
        }
      },
    );
  }
}

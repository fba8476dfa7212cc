/** Copies are made in a private folder inside their destination, and then given free names. */
import { dirname, join, resolve } from "node:path";
import { nodeFiles } from "@/platform/node/files";
import { makePrivateFolder, sweepAbandoned } from "@/platform/node/privateFolders";
import { checkFreeSpace } from "@/rules/limits";
import type { Progress } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { OutputFile } from "@/types/records";
import type { Session } from "./session";
import { progressLine } from "./terminal";

export interface Delivery<Copy> {
  outDir: string | undefined;
  /** Resolves to null when it is cancelled. */
  write(workFolder: string, onProgress: (progress: Progress) => void): Promise<Copy[] | null>;
  /** A free name for each copy, in order. */
  names(count: number, takenNames: string[]): string[];
}

export async function deliver<Copy extends { path: string }>(
  { file, signal }: Session,
  { outDir, write, names }: Delivery<Copy>,
): Promise<(Copy & Pick<OutputFile, "name">)[]> {
  const folder = resolve(outDir ?? dirname(file.path));
  await sweepAbandoned(folder);
  const workFolder = makePrivateFolder(folder);
  const progress = progressLine();
  try {
    checkFreeSpace(await nodeFiles.freeBytes(workFolder), file.sizeBytes);
    const copies = await write(workFolder, progress.show);
    if (!copies || signal.aborted) {
      throw new PrepError("Cancelled");
    }
    file.checkUnchanged();
    for (const { path } of copies) {
      await file.limitAccessTo(path);
    }
    return await publish(copies, folder, async () =>
      names(copies.length, await nodeFiles.list(folder)),
    );
  } finally {
    progress.wipe();
    await nodeFiles.remove(workFolder);
  }
}

/**
 * All of the copies appear, or none. Another process can take a name between the listing and the
 * move: then the next names are tried.
 */
async function publish<Copy extends { path: string }>(
  copies: Copy[],
  folder: string,
  freeNames: () => Promise<string[]>,
): Promise<(Copy & Pick<OutputFile, "name">)[]> {
  for (;;) {
    const names = await freeNames();
    const moves = copies.map((copy, index) => {
      const name = names[index] ?? "";
      return { from: copy.path, to: { ...copy, name, path: join(folder, name) } };
    });
    const done: typeof moves = [];
    try {
      for (const move of moves) {
        await nodeFiles.move(move.from, move.to.path);
        done.push(move);
      }
      return moves.map(({ to }) => to);
    } catch (thrown) {
      for (const { from, to } of done) {
        await nodeFiles.move(to.path, from).catch(() => nodeFiles.remove(to.path));
      }
      if ((await freeNames())[0] === names[0]) {
        throw thrown;
      }
    }
  }
}

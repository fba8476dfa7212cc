/** A run's private folders carry its process id, so a later run can tell which were abandoned. */
import { mkdirSync, mkdtempSync } from "node:fs";
import { hostname } from "node:os";
import { join } from "node:path";
import { PrepError } from "@/types/errors";
import { nodeFiles } from "./files";

/** A process id means nothing on another computer that shares the folder. */
const OURS = `.pdfprep-${hostname()}-`;

/** For `mkdtemp`, which adds six random characters and lets only this user in. */
export function privateFolderPrefix(): string {
  return `${OURS}${process.pid}-`;
}

/** Makes `parent` too, if it is missing. */
export function makePrivateFolder(parent: string): string {
  try {
    mkdirSync(parent, { recursive: true });
    return mkdtempSync(join(parent, privateFolderPrefix()));
  } catch (thrown) {
    throw PrepError.from(thrown, "FileAccessFailed");
  }
}

function hasEnded(pid: number): boolean {
  try {
    return !process.kill(pid, 0);
  } catch (thrown) {
    return (thrown as NodeJS.ErrnoException).code === "ESRCH";
  }
}

function isAbandoned(name: string): boolean {
  const pid = name.startsWith(OURS) && /^(\d+)-\w{6}$/.exec(name.slice(OURS.length))?.[1];
  return !!pid && hasEnded(Number(pid));
}

/** Removes what killed runs left in `parent`. Another user's folder refuses, and stays. */
export async function sweepAbandoned(parent: string): Promise<void> {
  const abandoned = (await nodeFiles.list(parent)).filter(isAbandoned);
  await Promise.allSettled(abandoned.map((name) => nodeFiles.remove(join(parent, name))));
}

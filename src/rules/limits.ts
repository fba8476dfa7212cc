/** What the app refuses. The README and src/lang state the same figures. */
import { PrepError } from "@/types/errors";
import { MB } from "./sizes";

export const LIMITS = {
  sourceBytes: 300 * MB,
  pages: 10_000,
  objects: 1_500_000,
  nesting: 256,
  inflatedStreamBytes: 256 * MB,
} as const;

/** Room for the copy, its staging files and a margin. */
const FREE_SPACE_FACTOR = 3;

export function checkSourceSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.sourceBytes) {
    throw new PrepError("FileTooLarge");
  }
}

/** A platform that does not tell its free space is given the benefit of the doubt. */
export function checkFreeSpace(freeBytes: number | null, sourceBytes: number): void {
  if (freeBytes !== null && freeBytes < FREE_SPACE_FACTOR * sourceBytes) {
    throw new PrepError("NotEnoughStorage");
  }
}

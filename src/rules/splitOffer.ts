import type { Shell } from "@/types/vocabulary";

/** Whether a copy is over its target, and has pages to cut between. A shell's are only a cover. */
export function offersSplit(
  copy: { sizeBytes: number; pageCount: number; shell: Shell | null },
  targetBytes: number,
): boolean {
  return copy.sizeBytes > targetBytes && copy.pageCount > 1 && copy.shell === null;
}

/** How sizes are counted, compared and rounded. */
import type { Settings } from "./settings";

export const MB = 1_000_000;
const KB = 1_000;

export type SizeLimits = Pick<Settings, "emailLimitMB" | "uploadLimitMB">;

export function megabytesToBytes(megabytes: number): number {
  return Math.round(megabytes * MB);
}

/** Exactly at a limit is within it. */
export function exceeds(bytes: number, limitMB: number): boolean {
  return bytes > megabytesToBytes(limitMB);
}

export interface RoundedSize {
  value: number;
  decimals: number;
  unit: "kB" | "MB";
}

/** Rounds for display, but never to the wrong side of a limit: no "10.0 MB exceeds 10 MB". */
export function roundSize(bytes: number, limitsMB: readonly number[] = []): RoundedSize {
  const kilobytes = Math.max(Math.round(bytes / KB), Math.sign(bytes));
  const isSmall = kilobytes < MB / KB;
  const shownBytes = isSmall ? kilobytes * KB : Math.round(bytes / (MB / 10)) * (MB / 10);
  const crossed = limitsMB.find((limit) => exceeds(bytes, limit) !== exceeds(shownBytes, limit));
  if (crossed === undefined) {
    return isSmall
      ? { value: kilobytes, decimals: 0, unit: "kB" }
      : { value: shownBytes / MB, decimals: 1, unit: "MB" };
  }
  const round = exceeds(bytes, crossed) ? Math.ceil : Math.floor;
  return isSmall
    ? { value: round(bytes / KB), decimals: 0, unit: "kB" }
    : { value: round(bytes / (MB / 100)) / 100, decimals: 2, unit: "MB" };
}

/** A size that somebody chose is shown with all of its digits. */
export function wholeSize(bytes: number): Omit<RoundedSize, "decimals"> {
  return bytes < MB ? { value: bytes / KB, unit: "kB" } : { value: bytes / MB, unit: "MB" };
}

/** Whole percent, negative when the copy is smaller. A file that exists is never "−100%". */
export function percentChange(sourceBytes: number, outputBytes: number): number {
  return Math.max(-99, Math.round((outputBytes / sourceBytes - 1) * 100)) || 0;
}

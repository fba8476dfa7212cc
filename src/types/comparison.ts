/** "Before and after": any page of a document and of its copy. */
import type { CompressGoal } from "./compressGoal";
import type { PixelSize } from "./ports";

/** The copy: one that compress would make, or a real output and the page that its job changed most. */
export type ComparedCopy = CompressGoal | { outputPath: string; mostChangedPage: number | null };

export type Side = "original" | "copy";

/** A `sketch` is as sharp as a screen shows a whole page, and is much quicker to draw. */
export type Detail = "sketch" | "full";

export interface PageImage extends PixelSize {
  /** A JPEG as a data address. */
  uri: string;
}

/** Holds both documents open until it is closed. */
export interface Comparison {
  pageCount: number;
  /** From 0. Null when every page looks as it did. */
  mostChangedPage: number | null;
  /** A whole page, from 0. Both sides come at one size. Calls are answered in turn. */
  draw(page: number, side: Side, signal: AbortSignal, detail?: Detail): Promise<PageImage>;
  close(): Promise<void>;
}

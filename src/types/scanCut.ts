/** A scan on its way into layers, as plain data that can cross between threads. */
import type { PixelSize } from "./ports";

/** One number a pixel, with red in its lowest byte, then green and blue. */
export interface Pixels extends PixelSize {
  pixels: Int32Array;
}

export interface Bitmap extends Pixels {
  dpi: number;
}

/** One byte a place. */
export interface Grid extends PixelSize {
  values: Uint8Array;
}

export interface InkColours extends Grid {
  /** Three bytes for each of the values. */
  palette: Uint8Array;
}

export interface Ink {
  colours: InkColours;
  /** Its mask, of the bitmap's size in whole tiles, in CCITT Group 4. */
  group4: Uint8Array;
}

export interface Photo extends Pixels {
  /** Its place on the unit square. */
  box: [left: number, bottom: number, right: number, top: number];
}

/** Squares of the scan, stacked, on which the layers are held against a JPEG. */
export interface TrialStrip {
  tones: Grid;
  layersError: number;
  /** The squares' shares of the paper's bytes, and of those of the inks and photographs. */
  shares: { paper: number; marks: number };
}

export interface ScanCut {
  paper: Pixels;
  /** In the order of drawing. There is at least one. */
  inks: Ink[];
  photos: Photo[];
  strip: TrialStrip;
}

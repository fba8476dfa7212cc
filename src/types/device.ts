/** All that the app needs from a phone or a browser. Paths are relative to the app's folder. */
import type { PdfEngine } from "./engine";
import type { Files } from "./ports";

/** The engine's staging files and partial outputs. Nothing in it outlives a launch. */
export const SCRATCH_FOLDER = "scratch";

/** A file that the user has picked, or handed over from another app. */
export interface OfferedFile {
  name: string;
  /** Null when the provider does not tell: the size is then known only after the copy. */
  sizeBytes: number | null;
  /** Brings the file into the app's folder. The user's own file is never changed. */
  copyTo(path: string): Promise<void>;
  /** Removes whatever copy the system made to hand it over. Harmless after `copyTo`. */
  discard(): Promise<void>;
}

/** Failures are PrepErrors. */
export interface Device {
  engine: PdfEngine;
  files: Omit<Files, "openRead" | "openWrite"> & {
    /** Makes the folders above `to`. */
    copy(from: string, to: string): Promise<void>;
  };
  /**
   * Call once at launch, before anything else. Makes the app's folder, keeps it out of backups,
   * and clears SCRATCH_FOLDER and the copies that the system made for an earlier launch.
   */
  prepare(): Promise<void>;
  /** Null when the user closes the picker. */
  pickPdf(): Promise<OfferedFile | null>;
  /**
   * Reports each file that another app opens or shares here, the one that started the app included,
   * or that is dropped on the page. Call after `prepare`. Returns the function that ends the watch.
   */
  watchArrivals(onArrival: (arriving: Promise<OfferedFile>) => void): () => void;
  /** The share sheet, or a download in a browser. The file keeps the last part of `path` as its name. */
  share(path: string): Promise<void>;
  /** The system's viewer through the share sheet, or a new tab in a browser. */
  preview(path: string): Promise<void>;
  /** A light haptic tap, where the device has one. */
  tap(): Promise<void>;
}

/** All that the engine needs from a platform. Paths use "/" and mean nothing to the engine. */
import type { Bitmap, Pixels, ScanCut } from "./scanCut";

/** Reads are synchronous, so that a PDF object can be fetched at the moment it is looked up. */
export interface ReadableFile {
  readonly size: number;
  /** Returns bytes that the caller may keep, fewer than `length` only at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface WritableFile {
  /** Appends all of `bytes`, which may be a view of a larger buffer. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Failures are PrepErrors: FileMissing, NotEnoughStorage or FileAccessFailed. */
export interface Files {
  openRead(path: string): Promise<ReadableFile>;
  /** Makes a new file, and the folders above it. */
  openWrite(path: string): Promise<WritableFile>;
  /** Makes the folders above `to`, and fails where it would replace a file. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. One that is missing is no failure. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Null when the file is missing. */
  size(path: string): Promise<number | null>;
  /** Null when the platform does not tell. */
  freeBytes(folder: string): Promise<number | null>;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** The whole input is stretched to fill exactly this many pixels. */
export interface PixelRequest extends PixelSize {
  path: string;
}

export interface JpegRequest extends PixelRequest {
  /** JPEG quality from 0 to 1, on libjpeg's scale. */
  quality: number;
}

export interface EncodingRequest extends Omit<JpegRequest, "path"> {
  /** Opaque, whatever its fourth bytes hold. */
  source: Pixels;
}

export interface JpegFile {
  path: string;
  /** Lets a codec decode no more pixels than are needed. */
  ownSize: PixelSize;
}

/**
 * Each call rejects with RasterizerFailed and the platform's message, or with Cancelled soon after
 * `signal` aborts, and leaves no file of its own.
 */
export interface Rasterizer {
  /** How many requests are worth having under way at once. */
  readonly concurrency: number;
  /** Where its input files must be written, if not among the others. */
  readonly inputs?: Pick<Files, "openWrite" | "remove">;
  /**
   * Draws the only page of a plain PDF on white, as a grey or RGB JPEG. The page has no encryption,
   * annotations, rotation or crop, and its MediaBox is [0 0 width height]: one point is one pixel.
   */
  renderPage(request: JpegRequest, signal: AbortSignal): Promise<Uint8Array>;
  /** The same drawing as four bytes a pixel, from the top row: red, green, blue and one unused. */
  renderPixels(request: PixelRequest, signal: AbortSignal): Promise<Uint8Array>;
  /**
   * Scales a grey or RGB JPEG that has no EXIF block or colour profile, without aliasing. Only where
   * an image codec does that faster than `renderPage`.
   */
  scaleJpeg?(request: JpegRequest & JpegFile, signal: AbortSignal): Promise<Uint8Array>;
  /** The same scaling, with raw pixels as its output. */
  decodeJpeg?(request: PixelRequest & JpegFile, signal: AbortSignal): Promise<Uint8Array>;
  /** The same scaling, with raw pixels as its input. */
  encodeJpeg?(request: EncodingRequest, signal: AbortSignal): Promise<Uint8Array>;
  /** Runs the engine's own `cutScan` on another thread, where there is one. It takes the pixels away. */
  cutScan?(bitmap: Bitmap, signal: AbortSignal): Promise<ScanCut | undefined>;
}

export interface Ports {
  files: Files;
  rasterizer: Rasterizer;
  /** A private folder for staging files, which may hold decrypted pages while a call runs. */
  scratchFolder: string;
  /** Cryptographically strong; at most 1,024 bytes a call. */
  randomBytes(length: number): Uint8Array;
  /** The bundled Montserrat Regular, as TrueType, for values that have no drawn appearance. */
  loadFont(): Promise<Uint8Array>;
}

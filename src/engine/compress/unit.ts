/** A unit is a thing that can be made smaller at given settings: an image, or a page as a picture. */
import type { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import type { Page } from "@/engine/pdf/document";
import { FileStream } from "@/engine/pdf/streams";
import { OBJECT_BYTES } from "@/engine/steps/images/imageSet";
import type { Append } from "@/engine/workbench/scratch";
import type { ImageRule } from "@/rules/presets";

export interface Encoding {
  object: PDFStream;
  /** What the unit weighs with it. */
  bytes: number;
  /** How far `bytes` may be off: 0 unless it was predicted from other units. */
  marginBytes: number;
  isLayered: boolean;
}

export interface Unit {
  /** Those that show it, in order. */
  pages: Page[];
  /** What it weighs as it is. */
  weight: number;
  /** Only units of one kind can stand for each other in a sample. */
  kind: string;
  /** Orders the units of a kind so that neighbours are alike. */
  density: number;
  /** How many pixels must be decoded to encode it. */
  sourcePixels: number;
  /** Decoding them takes seconds. */
  isSlow: boolean;
  /** The rule that it is encoded by, which several may come down to. */
  ruleFor(rule: ImageRule): ImageRule;
  /** What the size of its encoding is roughly in proportion to. */
  extent(rule: ImageRule): number;
  /** Changes nothing in the document. Undefined when the unit is better left as it is. */
  encode(rule: ImageRule, append: Append, signal: AbortSignal): Promise<Encoding | undefined>;
  /** What `encode` would give if it came out at this size. It can be counted, but not written. */
  standIn(bytes: number, rule: ImageRule): PDFStream | undefined;
}

export type Encodings = Map<Unit, Encoding | undefined>;

export function streamOfWeight(dict: PDFDict, bytes: number): PDFStream {
  const read = (): never => {
    throw new Error("A predicted stream has no bytes");
  };
  return new FileStream(dict, {
    file: { read },
    offset: 0,
    length: Math.max(0, Math.round(bytes) - OBJECT_BYTES),
  });
}

/** Lists the CIDs of a subset, as PDF/A-1 requires (ISO 19005-1, 6.3.5). */
import type { PDFDict } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { glyphMapOf } from "./chooseGlyphs";
import { readFontStream } from "./fontStreams";
import type { FontProgram, GlyphChoice } from "./program/program";

const CID_COUNT = 0x10000;

/** A bit for each CID that the trimmed program has a glyph for, blank or not. */
export async function cidSetOf(
  font: PDFDict,
  { cff, glyphCount }: FontProgram,
  { glyphs, keepsNumbers }: GlyphChoice,
  pacer: Pacer,
): Promise<Uint8Array> {
  const charset = cff?.isCidKeyed ? cff.charset : undefined;
  const map = charset ? undefined : glyphMapOf(font);
  const count = map ? (await readFontStream(map, pacer)).length >> 1 : glyphCount;
  const bits = new Uint8Array(CID_COUNT / 8);
  let length = 0;
  for (let index = 0; index < Math.min(count, CID_COUNT); index++) {
    if (keepsNumbers || glyphs.has(index)) {
      const cid = charset?.[index] ?? index;
      bits[cid >> 3] = (bits[cid >> 3] ?? 0) | (0x80 >> (cid & 7));
      length = Math.max(length, (cid >> 3) + 1);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return bits.subarray(0, length);
}

/** Empties the outlines and metrics of unused glyphs (ISO 14496-22, the glyf, loca and hmtx tables). */
import { mergeUint8Arrays } from "@cantoo/pdf-lib";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure, numberIn, partOf, setNumber } from "./binary";
import { tableOf, type Tables } from "./sfnt";

const LOCATION_FORMAT_AT = 50;
const LONG_METRICS_COUNT_AT = 34;
const MOST_FOR_SHORT_LOCATIONS = 0x1fffe;
const GLYPH_HEADER_BYTES = 10;
const [WORD_OFFSETS, MORE_COMPONENTS, HAS_HINTS] = [0x01, 0x20, 0x100];
/** A component's flags for a scale, two scales or a matrix, with the bytes that each takes. */
const TRANSFORMS = [
  [0x08, 2],
  [0x40, 4],
  [0x80, 8],
] as const;

export function glyphCountOf(tables: Tables): number {
  return numberIn(tableOf(tables, "maxp"), 4, 2);
}

/** Adds to `glyphs` those that they are composed of. Returns the tables that change. */
export async function trimOutlines(
  tables: Tables,
  glyphs: Set<number>,
  dropsHints: boolean,
  pacer: Pacer,
): Promise<Tables> {
  const count = glyphCountOf(tables);
  const outlines = new Map<number, Uint8Array>();
  let length = 0;
  for (const glyph of glyphs) {
    const outline = dropsHints ? withoutHints(outlineOf(tables, glyph)) : outlineOf(tables, glyph);
    outlines.set(glyph, outline);
    length += padded(outline);
    for (const { start } of componentsOf(outline)) {
      const component = numberIn(outline, start + 2, 2);
      if (component < count) {
        glyphs.add(component);
      }
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  ensure(
    length <= tableOf(tables, "glyf").length + 4 * glyphs.size,
    "outlines that do not overlap",
  );

  const isShort = length <= MOST_FOR_SHORT_LOCATIONS;
  const [size, unit] = isShort ? [2, 2] : [4, 1];
  // FreeType takes an empty table for a missing one.
  const glyf = new Uint8Array(Math.max(length, 4));
  const loca = new Uint8Array((count + 1) * size);
  for (let glyph = 0, end = 0; glyph < count; glyph++) {
    const outline = outlines.get(glyph);
    if (outline) {
      glyf.set(outline, end);
      end += padded(outline);
    }
    setNumber(loca, (glyph + 1) * size, size, end / unit);
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  const head = new Uint8Array(tableOf(tables, "head"));
  setNumber(head, LOCATION_FORMAT_AT, 2, isShort ? 0 : 1);
  return new Map(Object.entries({ glyf, loca, head }));
}

const padded = (outline: Uint8Array): number => Math.ceil(outline.length / 4) * 4;

function outlineOf(tables: Tables, glyph: number): Uint8Array {
  const isShort = numberIn(tableOf(tables, "head"), LOCATION_FORMAT_AT, 2) === 0;
  const loca = tableOf(tables, "loca");
  const locate = (index: number): number =>
    isShort ? numberIn(loca, index * 2, 2) * 2 : numberIn(loca, index * 4, 4);
  return partOf(tableOf(tables, "glyf"), locate(glyph), locate(glyph + 1) - locate(glyph));
}

/** Where each component's record lies. A simple glyph has none. */
function componentsOf(outline: Uint8Array): { start: number; end: number }[] {
  const components = [];
  const hasNegativeContours = (outline[0] ?? 0) >= 0x80;
  for (let start = GLYPH_HEADER_BYTES, hasMore = hasNegativeContours; hasMore;) {
    const flags = numberIn(outline, start, 2);
    const end =
      start +
      (flags & WORD_OFFSETS ? 8 : 6) +
      (TRANSFORMS.find(([flag]) => flags & flag)?.[1] ?? 0);
    components.push({ start, end });
    [start, hasMore] = [end, (flags & MORE_COMPONENTS) !== 0];
  }
  return components;
}

/** Hints follow a composite glyph's components, and a simple glyph's list of contours. */
function withoutHints(outline: Uint8Array): Uint8Array {
  const components = componentsOf(outline);
  const last = components.at(-1);
  if (last) {
    const bare = new Uint8Array(partOf(outline, 0, last.end));
    for (const { start } of components) {
      setNumber(bare, start, 2, numberIn(bare, start, 2) & ~HAS_HINTS);
    }
    return bare;
  }
  if (outline.length <= GLYPH_HEADER_BYTES) {
    return outline;
  }
  const lengthAt = GLYPH_HEADER_BYTES + 2 * numberIn(outline, 0, 2);
  const pointsAt = lengthAt + 2 + numberIn(outline, lengthAt, 2);
  const points = partOf(outline, pointsAt, outline.length - pointsAt);
  return mergeUint8Arrays([outline.subarray(0, lengthAt), new Uint8Array(2), points]);
}

/** Zeros take next to no room once they are deflated. */
export async function trimMetrics(
  tables: Tables,
  glyphs: Set<number>,
  pacer: Pacer,
): Promise<Uint8Array> {
  const metrics = tableOf(tables, "hmtx");
  const longCount = numberIn(tableOf(tables, "hhea"), LONG_METRICS_COUNT_AT, 2);
  const trimmed = new Uint8Array(metrics.length);
  // The glyphs after the last long entry share its width.
  for (const glyph of [...glyphs, Math.max(0, longCount - 1)]) {
    const [start, size] = glyph < longCount ? [glyph * 4, 4] : [(longCount + glyph) * 2, 2];
    if (start < metrics.length) {
      trimmed.set(metrics.subarray(start, start + size), start);
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return trimmed;
}

/** The container of TrueType and OpenType fonts: a directory of tables (ISO 14496-22, 4.5). */
import { mergeUint8Arrays, typedArrayFor } from "@cantoo/pdf-lib";
import { inPieces, latin1 } from "@/engine/pdf/bytes";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure, numberIn, packed, partOf, searchHints, setNumber } from "./binary";

export type Tables = Map<string, Uint8Array>;

const SIGNATURES = ["\0\x01\0\0", "true", "OTTO"];
/** What PDF draws from (ISO 32000-2, 9.9), and what viewers know a font by. */
const USED_TABLES = [
  "CFF ",
  "OS/2",
  "cmap",
  "cvt ",
  "fpgm",
  "glyf",
  "head",
  "hhea",
  "hmtx",
  "loca",
  "maxp",
  "name",
  "post",
  "prep",
];
/** Some viewers draw from these in place of the outlines. */
const COLOUR_TABLES = ["CBDT", "COLR", "SVG ", "sbix"];
const [HEADER_BYTES, ENTRY_BYTES] = [12, 16];
const CHECKSUM_ADJUSTMENT_AT = 8;
const CHECKSUM_OF_A_FONT = 0xb1b0afba;
const SUMMED_PIECE_BYTES = 16_384;

export function isSfnt(font: Uint8Array): boolean {
  return SIGNATURES.includes(latin1(font.subarray(0, 4)));
}

/** Only the tables that PDF uses. */
export function readTables(font: Uint8Array): Tables {
  const tables: Tables = new Map();
  const end = HEADER_BYTES + numberIn(font, 4, 2) * ENTRY_BYTES;
  for (let at = HEADER_BYTES; at < end; at += ENTRY_BYTES) {
    const tag = latin1(partOf(font, at, 4));
    const length = numberIn(font, at + 12, 4);
    ensure(!COLOUR_TABLES.includes(tag) && !tables.has(tag), "plain tables, each listed once");
    if (USED_TABLES.includes(tag) && length > 0) {
      tables.set(tag, partOf(font, numberIn(font, at + 8, 4), length));
    }
  }
  return tables;
}

export function tableOf(tables: Tables, tag: string): Uint8Array {
  const table = tables.get(tag);
  ensure(table, `a ${tag} table`);
  return table;
}

export async function writeTables(
  signature: Uint8Array,
  tables: Tables,
  pacer: Pacer,
): Promise<Uint8Array[]> {
  const tags = [...tables.keys()].sort();
  const directory = [signature, packed(2, [tags.length, ...searchHints(tags.length, ENTRY_BYTES)])];
  const bodies = new Map<string, Uint8Array>();
  let [offset, total] = [HEADER_BYTES + tags.length * ENTRY_BYTES, 0];
  for (const tag of tags) {
    const table = tableOf(tables, tag);
    const body = new Uint8Array(Math.ceil(table.length / 4) * 4);
    body.set(table);
    if (tag === "head") {
      setNumber(body, CHECKSUM_ADJUSTMENT_AT, 4, 0);
    }
    const sum = await checksum(body, pacer);
    directory.push(typedArrayFor(tag), packed(4, [sum, offset, table.length]));
    bodies.set(tag, body);
    offset += body.length;
    total += sum;
  }
  const header = mergeUint8Arrays(directory);
  total += await checksum(header, pacer);
  const head = bodies.get("head");
  if (head) {
    setNumber(head, CHECKSUM_ADJUSTMENT_AT, 4, CHECKSUM_OF_A_FONT - total);
  }
  return [header, ...bodies.values()];
}

async function checksum(bytes: Uint8Array, pacer: Pacer): Promise<number> {
  let sum = 0;
  for (const piece of inPieces([bytes], SUMMED_PIECE_BYTES)) {
    const view = new DataView(piece.buffer, piece.byteOffset, piece.length);
    for (let at = 0; at < piece.length; at += 4) {
      sum = (sum + view.getUint32(at)) >>> 0;
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return sum;
}

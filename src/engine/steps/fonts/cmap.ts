/** Reads the sections of a CMap (ISO 32000-2, 9.7.5). */
import type { PDFStream } from "@cantoo/pdf-lib";
import { readContent } from "@/engine/pdf/content";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure } from "./program/binary";

const SECTION = /\bbegin(codespace|cid|notdef|bf)(char|range)/g;
const ENTRY = {
  codespace: "()",
  cid: "(\\d+)",
  notdef: "(\\d+)",
  bf: "(<[^<>]*>|\\[[^\\]]*\\])",
};
const CODE = "<([\\da-fA-F]{2,8})\\s*>\\s*";
/** The rest of a line, up to the end of the section. */
const FLAW = "\\S(?:(?!end)[^\\r\\n])*";
const GAP = "(?:\\s|%[^\\r\\n]*[\\r\\n])*";

interface Entry {
  /** The first code and the last, in hexadecimal. */
  low: string;
  high: string;
  target: string;
  spelling: string;
}

interface Section {
  kind: string;
  /** What follows "begin" and "end". */
  keyword: string;
  entries: Entry[];
  statedCount: number;
  /** The text between the section before and this one's count of entries. */
  lead: string;
}

export interface CMap {
  sections: Section[];
  tail: string;
  /** Some of it did not decode, or was no entry and was passed over. */
  isFlawed: boolean;
}

/** Fails at any flaw, since viewers differ in what they make of one. */
export async function readCMap(stream: PDFStream, pacer: Pacer): Promise<CMap> {
  const cmap = await readCMapLeniently(stream, pacer);
  ensure(!cmap.isFlawed, "a CMap of plain entries");
  return cmap;
}

export async function readCMapLeniently(stream: PDFStream, pacer: Pacer): Promise<CMap> {
  const { text, isWhole } = await readContent([stream], pacer);
  let isFlawed = !isWhole;
  const sections: Section[] = [];
  const starts = new RegExp(SECTION);
  let end = 0;
  for (let start; (start = starts.exec(text)); starts.lastIndex = end) {
    const [, kind = "", form] = start;
    const codes = form === "range" ? CODE + CODE : `${CODE}()`;
    const pattern = new RegExp(
      `${GAP}(?:end${kind}${form}|${codes}${ENTRY[kind as keyof typeof ENTRY]}|(${FLAW}))`,
      "y",
    );
    const before = text.slice(end, start.index).trimEnd();
    const count = /\d{0,6}$/.exec(before)?.[0] ?? "";
    const lead = before.slice(0, before.length - count.length);
    const entries: Entry[] = [];
    for (pattern.lastIndex = starts.lastIndex; ;) {
      const match = pattern.exec(text);
      const [spelling = "", low, high, target = "", flaw] = match ?? [];
      isFlawed ||= !match || flaw !== undefined;
      if (low !== undefined) {
        entries.push({ low, high: high || low, target, spelling });
      } else if (flaw === undefined) {
        end = match ? pattern.lastIndex : text.length;
        break;
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    sections.push({ kind, keyword: `${kind}${form}`, entries, statedCount: Number(count), lead });
  }
  return { sections, tail: text.slice(end), isFlawed };
}

export const numberOf = (hex: string): number => parseInt(hex, 16);

export function entriesOf({ sections }: CMap, ...kinds: string[]): Entry[] {
  return sections.flatMap(({ kind, entries }) => (kinds.includes(kind) ? entries : []));
}

export function codeOf(bytes: string): number {
  return bytes.split("").reduce((code, byte) => code * 256 + byte.charCodeAt(0), 0);
}

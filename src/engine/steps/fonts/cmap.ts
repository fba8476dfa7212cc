/** Reads the sections of a CMap (ISO 32000-2, 9.7.5), and fails at any entry that is not plain. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { readContent } from "@/engine/pdf/content";
import type { Pacer } from "@/engine/pdf/pacer";
import { ensure } from "./program/binary";

const SECTION = /\bbegin(codespace|cid|notdef|bf)(char|range)/g;
const ENTRY = {
  codespace: "",
  cid: "(\\d+)",
  notdef: "(\\d+)",
  bf: "(<[^<>]*>|\\[[^\\]]*\\])",
};
const CODE = "<([\\da-fA-F]{2,8})\\s*>\\s*";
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
}

export async function readCMap(stream: PDFStream, pacer: Pacer): Promise<CMap> {
  const { text, isWhole } = await readContent([stream], pacer);
  ensure(isWhole, "a CMap that decodes");
  const sections: Section[] = [];
  const starts = new RegExp(SECTION);
  let end = 0;
  for (let start; (start = starts.exec(text)); starts.lastIndex = end) {
    const [, kind = "", form] = start;
    const codes = form === "range" ? CODE + CODE : `${CODE}()`;
    const pattern = new RegExp(
      `${GAP}(?:end${kind}${form}|${codes}${ENTRY[kind as keyof typeof ENTRY]})`,
      "y",
    );
    const before = text.slice(end, start.index).trimEnd();
    const count = /\d{0,6}$/.exec(before)?.[0] ?? "";
    const lead = before.slice(0, before.length - count.length);
    const entries: Entry[] = [];
    for (pattern.lastIndex = starts.lastIndex; ;) {
      const match = pattern.exec(text);
      ensure(match, "a CMap's entry");
      const [spelling, low, high, target = ""] = match;
      if (low === undefined) {
        break;
      }
      entries.push({ low, high: high || low, target, spelling });
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    end = pattern.lastIndex;
    sections.push({ kind, keyword: `${kind}${form}`, entries, statedCount: Number(count), lead });
  }
  return { sections, tail: text.slice(end) };
}

export const numberOf = (hex: string): number => parseInt(hex, 16);

export function entriesOf({ sections }: CMap, ...kinds: string[]): Entry[] {
  return sections.flatMap(({ kind, entries }) => (kinds.includes(kind) ? entries : []));
}

export function codeOf(bytes: string): number {
  return bytes.split("").reduce((code, byte) => code * 256 + byte.charCodeAt(0), 0);
}

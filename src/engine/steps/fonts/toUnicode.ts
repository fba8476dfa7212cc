/** The CMap that tells what text a font's codes stand for (ISO 32000-2, 9.10.3). */
import type { PDFStream } from "@cantoo/pdf-lib";
import { fromHex } from "@/engine/pdf/content";
import type { Pacer } from "@/engine/pdf/pacer";
import { type CMap, codeOf, entriesOf, numberOf, readCMap } from "./cmap";
import { ensure } from "./program/binary";
import { SortedNumbers } from "./sortedNumbers";

const SPACE = 0x20;

export class ToUnicode {
  private constructor(
    private readonly cmap: CMap,
    private readonly pacer: Pacer,
  ) {}

  static async read(stream: PDFStream, pacer: Pacer): Promise<ToUnicode> {
    return new ToUnicode(await readCMap(stream, pacer), pacer);
  }

  /** The first UTF-16 unit of each text that any of the codes stands for. */
  async charactersOf(codes: Set<number>): Promise<number[]> {
    const sorted = new SortedNumbers(codes);
    const characters: number[] = [];
    for (const { low, high, target } of entriesOf(this.cmap, "bf")) {
      for (const code of sorted.between(numberOf(low), numberOf(high))) {
        const offset = code - numberOf(low);
        const units = firstUnitsIn(target);
        characters.push(target.startsWith("[") ? (units[offset] ?? 0) : (units[0] ?? 0) + offset);
      }
      if (this.pacer.isDue) {
        await this.pacer.rest();
      }
    }
    return characters;
  }

  /** Viewers find the gaps between words by the width of a space, even one that is never shown. */
  async codesOfSpace(): Promise<number[]> {
    const codes: number[] = [];
    for (const { low, high, target } of entriesOf(this.cmap, "bf")) {
      const units = firstUnitsIn(target);
      const offset = target.startsWith("[") ? units.indexOf(SPACE) : SPACE - (units[0] ?? 0);
      if (offset >= 0 && numberOf(low) + offset <= numberOf(high)) {
        codes.push(numberOf(low) + offset);
      }
      if (this.pacer.isDue) {
        await this.pacer.rest();
      }
    }
    return codes;
  }

  /**
   * Its text without the entries that none of the codes needs. Fails where PDFium would refuse a whole
   * section, since the text that it extracts would change once the flaw is gone.
   */
  async textFor(codes: Set<number>): Promise<string> {
    const sorted = new SortedNumbers(codes);
    let text = "";
    for (const { kind, keyword, entries, statedCount, lead } of this.cmap.sections) {
      ensure(statedCount === entries.length, "a true count");
      const kept: string[] = [];
      for (const { low, high, spelling } of entries) {
        ensure(numberOf(low) <= numberOf(high) && high.length <= 4, "codes of up to two bytes");
        if (kind !== "bf" || sorted.between(numberOf(low), numberOf(high)).length > 0) {
          kept.push(spelling);
        }
        if (this.pacer.isDue) {
          await this.pacer.rest();
        }
      }
      text +=
        kept.length > 0
          ? `${lead}${kept.length} begin${keyword}${kept.join("")}\nend${keyword}`
          : lead.trim() && lead;
    }
    return text + this.cmap.tail;
  }
}

function firstUnitsIn(target: string): number[] {
  return target.match(/<[^<>]*>/g)?.map((hex) => codeOf(fromHex(hex).slice(0, 2))) ?? [];
}

/** Turns what a composite font shows into codes and CIDs (ISO 32000-2, 9.7.6). */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { fromHex } from "@/engine/pdf/content";
import { hasIdentityEncoding } from "@/engine/pdf/fonts";
import { nameAt, valueAt } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import { codeOf, entriesOf, numberOf, readCMap } from "./cmap";
import { ensure } from "./program/binary";
import { SortedNumbers } from "./sortedNumbers";

export interface CompositeText {
  codes: Set<number>;
  cids: Set<number>;
}

/** What a composite font shows. A predefined CMap other than the identity is not at hand, and fails. */
export async function readCompositeText(
  font: PDFDict,
  pieces: Set<string>,
  pacer: Pacer,
): Promise<CompositeText> {
  const encoding = valueAt(font, "Encoding");
  if (!(encoding instanceof PDFStream)) {
    ensure(hasIdentityEncoding(font), "an identity CMap");
    const codes = new Set<number>();
    for (const piece of pieces) {
      // Viewers take a byte that is left over for either half of a code.
      codes.add(codeOf(piece)).add(codeOf(piece.padEnd(2, "\0")));
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    return { codes, cids: codes };
  }

  const cmap = await readCMap(encoding, pacer);
  const text = cmap.sections.map(({ lead }) => lead).join("") + cmap.tail;
  const bases = [...text.matchAll(/\/(\S+)\s+usecmap/g)].map(([, name]) => name);
  if (valueAt(encoding.dict, "UseCMap")) {
    bases.push(nameAt(encoding.dict, "UseCMap"));
  }
  ensure(
    bases.every((name) => /^Identity-[HV]$/.test(name ?? "")),
    "a CMap that builds on no other",
  );
  ensure(entriesOf(cmap, "bf").length === 0, "a CMap to CIDs");
  const spaces = entriesOf(cmap, "codespace").map(
    ({ low, high }) => [fromHex(low), fromHex(high)] as const,
  );
  const codes = await splitCodes(
    pieces,
    bases.length > 0 ? [...spaces, ["\0\0", "\xff\xff"]] : spaces,
    pacer,
  );

  const sorted = new SortedNumbers(codes);
  const [cids, unmapped] = [new Set<number>(), new Set(codes)];
  for (const { kind, entries } of cmap.sections) {
    for (const { low, high, target } of kind === "codespace" ? [] : entries) {
      for (const code of sorted.between(numberOf(low), numberOf(high))) {
        cids.add(Number(target) + (kind === "cid" ? code - numberOf(low) : 0));
        if (kind === "cid") {
          unmapped.delete(code);
        }
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
  return { codes, cids: new Set([...cids, ...unmapped]) };
}

/** Fails at bytes that fit no length of code, or several: viewers then part ways. */
async function splitCodes(
  pieces: Set<string>,
  spaces: (readonly [low: string, high: string])[],
  pacer: Pacer,
): Promise<Set<number>> {
  const codes = new Set<number>();
  const isFixed = new Set(spaces.map(([low]) => low.length)).size === 1;
  for (const piece of pieces) {
    for (let at = 0; at < piece.length;) {
      const fitting = spaces.filter(([low, high]) =>
        low.split("").every((least, place) => {
          const byte = piece.charAt(at + place);
          return byte !== "" && (isFixed || (byte >= least && byte <= high.charAt(place)));
        }),
      );
      const length = fitting[0]?.[0].length;
      ensure(
        length && fitting.every(([low]) => low.length === length),
        "codes of a certain length",
      );
      codes.add(codeOf(piece.slice(at, (at += length))));
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
  }
  return codes;
}

/** Finds where an image that is written into content ends (ISO 32000-2, 8.9.7). */

const HEADER = /BI([^]{0,4096}?)(?:\b|(?<=\d|true|false))ID[\0\s]?/y;
/** Each of these filters closes its data in its own way, and "EI" may well occur before that. */
const CLOSINGS: [filter: RegExp, closing: string][] = [
  [/^(A85|ASCII85Decode)$/, "~\\s*>"],
  [/^(AHx|ASCIIHexDecode)$/, ">"],
  [/^DCT/, "\xff\xd9"],
];
/** In other data "EI" occurs only by chance, and is then followed by more that is not text. */
const BARE_END = "EI(?=$|[\\t\\n\\r ](?:[\\t\\n\\r -~]{8}|[\\t\\n\\r -~]*(?:$|[(\\0])))";

export interface InlineImage {
  /** The entries of its dictionary, as they are spelt. */
  entries: string;
  dataStart: number;
  /** Just after its "EI", or the end of the text. */
  end: number;
}

/** `start` is where its "BI" stands. */
export function inlineImageAt(text: string, start: number): InlineImage {
  HEADER.lastIndex = start;
  const entries = HEADER.exec(text)?.[1] ?? "";
  const dataStart = Math.max(HEADER.lastIndex, start);
  const filter = /\/F(?:ilter)?\s*\[?\s*\/(\w+)/.exec(entries)?.[1];
  const closing = CLOSINGS.find(([name]) => name.test(filter ?? ""))?.[1];

  function endAt(pattern: string, from: number): number | undefined {
    const search = new RegExp(pattern, "g");
    search.lastIndex = from;
    return search.test(text) ? search.lastIndex : undefined;
  }
  const closed =
    closing === undefined ? undefined : endAt(`${closing}[\\0\\s]*EI(?![^\\0\\s/])`, dataStart);
  const end =
    closed ?? endAt(BARE_END, dataStart + (filter ? 0 : leastRawBytes(entries))) ?? text.length;
  return { entries, dataStart, end };
}

export function isBilevel({ entries }: InlineImage): boolean {
  return /\/(IM|ImageMask)\s*true|\/(BPC|BitsPerComponent)\s*1\b/.test(entries);
}

/** A colour space that is named elsewhere counts as one component. */
function leastRawBytes(entries: string): number {
  const number = (names: string): number =>
    Number(new RegExp(`/(?:${names})\\s+(\\d+)`).exec(entries)?.[1] ?? 1);
  const space = /\/(?:CS|ColorSpace)\s*\/(?:Device)?(RGB|CMYK)\b/.exec(entries)?.[1];
  const rowBits = number("W|Width") * number("BPC|BitsPerComponent") * (space?.length ?? 1);
  return Math.ceil(rowBits / 8) * number("H|Height");
}

/** Font programs for tests: Montserrat as it ships, and CFF fonts of made-up shapes. */
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

export const MONTSERRAT = readFileSync(
  createRequire(import.meta.url).resolve(
    "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf",
  ),
);

const word = (value: number) => [(value >> 8) & 0xff, value & 0xff];
const long = (value: number) => [...word(value >> 16), ...word(value)];
const numbers = (...values: number[]) => values.flatMap((value) => [28, ...word(value)]);
const offset = (value: number) => [29, ...long(value)];
const ascii = (text: string) => [...Buffer.from(text, "latin1")];
const [HSTEMHM, HINTMASK, RMOVETO, RLINETO, CALLSUBR, CALLGSUBR, RETURN, ENDCHAR] = [
  18, 19, 21, 5, 10, 29, 11, 14,
];

function index(items: number[][]): number[] {
  let end = 1;
  const offsets = [1, ...items.map((item) => (end += item.length))];
  return [...word(items.length), 4, ...offsets.flatMap(long), ...items.flat()];
}

function zigzag(seed: number): number[] {
  let state = seed * 7919 + 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647) % 120;
  return [...numbers(...Array.from({ length: 8 }, () => [next(), next() - 40]).flat()), RLINETO];
}

/** Its mask's bytes read as "callsubr" and "endchar" to whoever miscounts the nine stems. */
function glyph(seed: number): number[] {
  const stems = [...numbers(...Array<number>(16).fill(20)), HSTEMHM, ...numbers(30, 40)];
  return [
    ...[...stems, HINTMASK, CALLSUBR, ENDCHAR, ...numbers(20, 20), RMOVETO, ...zigzag(seed)],
    ...[...numbers((seed % 50) - 107), CALLSUBR, ENDCHAR],
  ];
}

const localSubroutines = (salt: number) =>
  index(
    Array.from({ length: 50 }, (_, n) => [
      ...numbers(-20 - salt, 200 + n * 4),
      RLINETO,
      ...numbers((n % 5) - 107),
      CALLGSUBR,
      RETURN,
    ]),
  );
const GLOBAL_SUBROUTINES = index(
  Array.from({ length: 5 }, (_, n) => [...numbers(-400, 30 * n), RLINETO, RETURN]),
);

/** The CID of a glyph of the CID-keyed font, which is not its number. */
export const cidOfGlyph = (number: number) => 2 * number + 1;

/**
 * Keyed by name, the glyphs have the standard strings 1 to 228 and then the names "own229" and so on;
 * "Aacute" is composed of "A" and "acute". With `ownEncoding`, code 100 + n draws glyph n.
 */
export function cffFont({ count = 400, isCidKeyed = false, ownEncoding = false } = {}): Buffer {
  const later = Array.from({ length: count - 1 }, (_, n) => n + 1);
  const glyphs = [[ENDCHAR], ...later.map(glyph)];
  if (!isCidKeyed) {
    glyphs[171] = [...numbers(50, 300, 65, 194), ENDCHAR];
  }
  const strings = isCidKeyed
    ? ["Adobe", "Identity"]
    : later.slice(228).map((number) => `own${number}`);
  const ids = later.map((number) =>
    isCidKeyed ? cidOfGlyph(number) : number + (number > 228 ? 162 : 0),
  );
  const privatePart = (salt: number) => [...offset(6), 19, ...localSubroutines(salt)];

  function build(start: number) {
    let body: number[] = [];
    const add = (part: number[]) => {
      const at = start + body.length;
      body = body.concat(part);
      return offset(at);
    };
    const privateEntry = (salt: number) => [...offset(6), ...add(privatePart(salt)), 18];
    const top = [
      ...(isCidKeyed ? [...numbers(391, 392, 0), 12, 30] : []),
      ...[...numbers(-500, -500, 1500, 1500), 5],
      ...[...add([0, ...ids.flatMap(word)]), 15, ...add(index(glyphs)), 17],
      ...(ownEncoding ? [...add([1, 1, 101, 99]), 16] : []),
      ...(isCidKeyed
        ? [
            ...add([0, ...glyphs.map((_, n) => n % 2)]),
            12,
            37,
            ...add(index([privateEntry(0), privateEntry(300)])),
            12,
            36,
          ]
        : privateEntry(0)),
    ];
    const front = [
      1,
      0,
      4,
      4,
      ...index([ascii("Shapes")]),
      ...index([top]),
      ...index(strings.map(ascii)),
      ...GLOBAL_SUBROUTINES,
    ];
    return { front, body };
  }
  const { front, body } = build(build(0).front.length);
  return Buffer.from(front.concat(body));
}

export function tablesOf(font: Buffer): Record<string, Buffer> {
  const entries = Array.from({ length: font.readUInt16BE(4) }, (_, n) => {
    const [start, length] = [font.readUInt32BE(20 + n * 16), font.readUInt32BE(24 + n * 16)];
    return [
      font.toString("latin1", 12 + n * 16, 16 + n * 16),
      font.subarray(start, start + length),
    ];
  });
  return Object.fromEntries(entries);
}

export function sfnt(signature: string, tables: Record<string, Buffer | undefined>): Buffer {
  const listed = Object.keys(tables)
    .sort()
    .flatMap((tag) => (tables[tag] ? [[tag, tables[tag]] as const] : []));
  const directory = [...ascii(signature), ...word(listed.length), 0, 0, 0, 0, 0, 0];
  let start = 12 + listed.length * 16;
  const bodies = listed.map(([tag, table]) => {
    const body = Buffer.concat([table], Math.ceil(table.length / 4) * 4);
    directory.push(...ascii(tag), ...long(0), ...long(start), ...long(table.length));
    start += body.length;
    return body;
  });
  return Buffer.concat([Buffer.from(directory), ...bodies]);
}

/** Montserrat's metrics and character maps around made-up outlines. */
export function openTypeFont(isCidKeyed: boolean): Buffer {
  const { head, hhea, hmtx, cmap, name, maxp } = tablesOf(MONTSERRAT);
  const count = maxp!.readUInt16BE(4);
  const shortProfile = Buffer.from([...long(0x5000), ...word(count)]);
  return sfnt("OTTO", {
    head,
    hhea,
    hmtx,
    cmap,
    name,
    maxp: shortProfile,
    "CFF ": cffFont({ count, isCidKeyed }),
  });
}

/** Montserrat with one character map, in which the characters from `first` draw these glyphs. */
export function withCharacterMap(
  platform: number,
  encoding: number,
  first: number,
  glyphs: number[],
): Buffer {
  const words = [
    0,
    1,
    platform,
    encoding,
    0,
    12,
    6,
    10 + glyphs.length * 2,
    0,
    first,
    glyphs.length,
    ...glyphs,
  ];
  return sfnt("\0\x01\0\0", { ...tablesOf(MONTSERRAT), cmap: Buffer.from(words.flatMap(word)) });
}

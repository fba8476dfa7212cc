import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font } from "@cantoo/fontkit";
import { describe, expect, it } from "vitest";
import { drawOnlyPage, startPdfium } from "@/platform/pdfium";
import { run } from "../support/engine";
import { checksum, encrypt, save } from "../support/fixtures";
import { form, stream } from "../support/rawPdf";
import { laidBare, qpdfSeverity, render, textOf } from "../support/readers";
import { cmapStream, hex, simpleFont, withCompositeFont, withSimpleFont } from "./fonts/documents";
import {
  cffFont,
  cidOfGlyph,
  MONTSERRAT,
  openTypeFont,
  sfnt,
  tablesOf,
  withCharacterMap,
} from "./fonts/programs";

const wasm = readFileSync(createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"));
const pdfium = await startPdfium(new Uint8Array(wasm).buffer);
const montserrat = create(MONTSERRAT) as Font;
const glyphsOf = (text: string) => montserrat.glyphsForString(text).map(({ id }) => id);
const WIN_ANSI = "/Encoding/WinAnsiEncoding";

async function compressed(path: string, password?: string): Promise<string> {
  return (await run(path, "compress", { preset: "balanced", password })).path;
}

function drawings(path: string): Buffer[] {
  return [
    render(path, { size: 600 })[0]!.rgb,
    Buffer.from(drawOnlyPage(pdfium, readFileSync(path), 400, 600)),
  ];
}

/** The decoded stream that an entry of this name refers to. */
function streamIn(path: string, entry: string): Buffer {
  const bare = laidBare(path);
  const number = new RegExp(`/${entry} (\\d+) 0 R`).exec(bare)![1];
  return execFileSync("qpdf", [
    `--show-object=${number}`,
    "--filtered-stream-data",
    save(Buffer.from(bare, "latin1")),
  ]);
}

async function expectTrimmed(source: string, mostBytes = 10_000): Promise<string> {
  const copy = await compressed(source);
  const [before, after] = [drawings(source), drawings(copy)];
  expect(before.map((pixels) => pixels.includes(0))).toEqual([true, true]);
  expect(after.map((pixels, reader) => pixels.equals(before[reader]!))).toEqual([true, true]);
  expect(textOf(copy)).toBe(textOf(source));
  expect(qpdfSeverity(copy)).toBe(0);
  expect(statSync(copy).size).toBeLessThan(mostBytes);
  expect(laidBare(copy)).toMatch(/\/BaseFont \/[A-Z]{6}\+Sample/);
  expect(laidBare(copy)).not.toContain("/Sample");
  return copy;
}

describe("a simple TrueType font draws as before, and is small,", () => {
  it.each([
    [
      "in WinAnsi, with composed letters",
      { text: "(D\\351j\\340 \\200\\234\\223)", font: WIN_ANSI },
    ],
    ["in MacRoman", { text: "(\\216\\317\\322\\336\\377)", font: "/Encoding/MacRomanEncoding" }],
    [
      "with names of its own",
      {
        text: "(abcde)",
        font: "/Encoding<</Differences[97/Lslash/uni0416/eth/eogonek/ydieresis]>>",
      },
    ],
    [
      "with a symbol map",
      {
        text: "(\\001\\002)",
        isSymbolic: true,
        program: withCharacterMap(3, 0, 0xf001, glyphsOf("Жß")),
      },
    ],
    [
      "with only a Macintosh map",
      { text: "(\\351)", font: WIN_ANSI, program: withCharacterMap(1, 0, 0x8e, glyphsOf("Ж")) },
    ],
  ])("%s", async (_, embedding) => {
    await expectTrimmed(withSimpleFont(embedding));
  });

  it("with names that only tell the script", async () => {
    const font = "/Encoding<</Differences[97/afii10066/afii10024]>>";
    await expectTrimmed(withSimpleFont({ text: "(ab)", font }), 40_000);
  });

  it("but keeps every glyph for a name that could be any", async () => {
    const copy = await compressed(
      withSimpleFont({ text: "(a)", font: "/Encoding<</Differences[97/dong]>>" }),
    );
    const kept = create(streamIn(copy, "FontFile2")) as Font;
    expect(kept.glyphsForString("₫")[0]!.path.toSVG()).toBe(
      montserrat.glyphsForString("₫")[0]!.path.toSVG(),
    );
  });
});

describe("a composite TrueType font draws as before, and is small,", () => {
  const cids = Array.from({ length: 1900 }, (_, cid) => cid);

  it("with a width and a text for every glyph", async () => {
    const space = 1234;
    const textOfCid = (cid: number) => (cid === space ? 0x20 : 0x4e00 + ((cid * 7919) % 9973));
    const sections = Array.from({ length: 20 }, (_, n) => {
      const entries = Array.from(
        { length: 100 },
        (_, m) => `${hex(n * 100 + m)} ${hex(textOfCid(n * 100 + m))}`,
      );
      return `100 beginbfchar\n${entries.join("\n")}\nendbfchar`;
    });
    const copy = await expectTrimmed(
      withCompositeFont({
        text: hex(...glyphsOf("Déjàßǻ"), 1950),
        font: "/ToUnicode 12 0 R",
        descendant: `/W[0[${cids.map((cid) => 500 + ((cid * cid) % 499)).join(" ")}]1940 1960 333]`,
        objects: {
          12: cmapStream(
            `1 begincodespacerange <0000> <ffff> endcodespacerange\n${sections.join("\n")}`,
          ),
        },
      }),
      6000,
    );
    expect(streamIn(copy, "ToUnicode").toString()).toContain(`${hex(space)} <0020>`);
  });

  it("and a flawed list of texts stays as it is", async () => {
    const entries = cids.map((cid) => `${hex(cid)} ${hex(0x4e00 + cid)}`);
    const objects = { 12: cmapStream(`7 beginbfchar\n${entries.join("\n")}\nendbfchar`) };
    const source = withCompositeFont({ text: hex(40), font: "/ToUnicode 12 0 R", objects });
    const copy = await expectTrimmed(source, 20_000);
    expect(streamIn(copy, "ToUnicode").equals(streamIn(source, "ToUnicode"))).toBe(true);
  });

  it("through a map from CIDs to glyphs", async () => {
    const map = Buffer.from(hex(...cids.map((cid) => (cid * cid) % 1301)).slice(1, -1), "hex");
    const descendant = "/CIDToGIDMap 12 0 R";
    await expectTrimmed(
      withCompositeFont({ text: hex(40, 700, 1500), descendant, objects: { 12: stream(map) } }),
      5500,
    );
  });

  it("through a CMap with codes of one byte and of two", async () => {
    const cmap = cmapStream(`2 begincodespacerange <00> <7f> <8000> <ffff> endcodespacerange
      1 begincidrange <41> <5a> 100 endcidrange 1 begincidchar <8141> 300 endcidchar`);
    await expectTrimmed(
      withCompositeFont({ text: "<43 8141 45>", encoding: "12 0 R", objects: { 12: cmap } }),
    );
  });
});

describe("a CFF font draws as before, and is small,", () => {
  it.each([
    ["with an accent that is composed", { text: "(x\\301)", font: WIN_ANSI, program: cffFont() }],
    [
      "with names of its own",
      { text: "(ab)", font: "/Encoding<</Differences[97/own300/fi]>>", program: cffFont() },
    ],
    ["in the standard encoding", { text: "(a\\256\\373)", program: cffFont() }],
    [
      "in its own encoding",
      { text: "(\\202\\250)", isSymbolic: true, program: cffFont({ ownEncoding: true }) },
    ],
  ])("%s", async (_, embedding) => {
    await expectTrimmed(withSimpleFont({ ...embedding, kind: "Type1C" }), 3000);
  });

  it.each([
    ["keyed by CID, with two subfonts", true],
    ["keyed by name, in a composite font", false],
  ])("%s", async (_, isCidKeyed) => {
    const text = hex(...[7, 8, 150].map(cidOfGlyph));
    await expectTrimmed(
      withCompositeFont({ text, kind: "CIDFontType0C", program: cffFont({ isCidKeyed }) }),
      4000,
    );
  });

  it("inside OpenType", async () => {
    await expectTrimmed(
      withSimpleFont({
        text: "(xy\\301)",
        font: WIN_ANSI,
        kind: "OpenType",
        program: openTypeFont(false),
      }),
      20_000,
    );
    await expectTrimmed(
      withCompositeFont({ text: hex(15, 301), kind: "OpenType", program: openTypeFont(true) }),
      20_000,
    );
  });
});

describe("a trimmed program", () => {
  const source = () => withSimpleFont({ text: "(Hello)", font: WIN_ANSI });

  it("has only the tables that PDF uses, its true length and a right checksum", async () => {
    const copy = await compressed(source());
    const program = streamIn(copy, "FontFile2");
    expect(Object.keys(tablesOf(program))).not.toContain("GPOS");
    expect(laidBare(copy)).toContain(`/Length1 ${program.length}`);
    const words = Array.from({ length: program.length / 4 }, (_, n) => program.readUInt32BE(n * 4));
    expect(words.reduce((sum, value) => (sum + value) >>> 0)).toBe(0xb1b0afba);
    expect((create(program) as Font).copyright).toBe(montserrat.copyright);
  });

  it("is the same on every run", async () => {
    const path = source();
    expect(checksum(await compressed(path))).toBe(checksum(await compressed(path)));
  });

  it("serves every font that shares it, wherever that shows text", async () => {
    await expectTrimmed(
      withSimpleFont({
        text: "(one)",
        font: WIN_ANSI,
        page: "/Annots[<</Subtype/Stamp/F 4/Rect[0 0 200 99]/AP<</N 13 0 R>>>>]",
        objects: {
          12: simpleFont("TrueType", "/Encoding/MacRomanEncoding"),
          13: form(
            "BT /G 24 Tf 9 9 Td (TW\\205) Tj ET",
            "0 0 200 99",
            "/Resources<</Font<</G 12 0 R>>>>",
          ),
        },
      }),
    );
  });

  it("is encrypted with the rest of a protected file", async () => {
    const path = source();
    const copy = await compressed(save(encrypt(readFileSync(path), { user: "open" })), "open");
    expect(statSync(copy).size).toBeLessThan(8000);
    expect(render(copy, { password: "open" })[0]!.rgb.equals(render(path)[0]!.rgb)).toBe(true);
  });

  it("has its CIDs listed in a PDF/A-1 file", async () => {
    const copy = await expectTrimmed(
      withCompositeFont({
        text: hex(cidOfGlyph(1), cidOfGlyph(4)),
        kind: "CIDFontType0C",
        program: cffFont({ isCidKeyed: true }),
        catalog: "/Metadata 12 0 R",
        objects: { 12: stream("<x pdfaid:part='1'/>", "/Type/Metadata/Subtype/XML") },
      }),
    );
    expect([...streamIn(copy, "CIDSet")]).toEqual([0b1001_0000, 0b0100_0000]);
  });
});

describe("a program stays whole", () => {
  const shown = { text: "(Hello)", font: WIN_ANSI };

  it("when a field may be filled with another font that shares it", async () => {
    const source = withSimpleFont({
      ...shown,
      page: "/Annots[13 0 R]",
      catalog: "/AcroForm<</Fields[13 0 R]/DR<</Font<</Typed 12 0 R>>>>>>",
      objects: {
        12: simpleFont("TrueType", "/Encoding/MacRomanEncoding"),
        13: "<</Subtype/Widget/FT/Tx/T(name)/Rect[0 0 99 20]/DA(/Typed 9 Tf)>>",
      },
    });
    expect(streamIn(await compressed(source), "FontFile2").equals(MONTSERRAT)).toBe(true);
  });

  it("when another font that shares it is on a page that cannot be followed", async () => {
    const source = withSimpleFont({
      ...shown,
      objects: {
        2: "<</Type/Pages/Count 2/Kids[3 0 R 13 0 R]>>",
        12: simpleFont("TrueType", "/Encoding/MacRomanEncoding"),
        13: "<</Type/Page/MediaBox[0 0 99 99]/Contents 14 0 R/Resources<</Font<</G 12 0 R>>>>>>",
        14: stream("BT /G 9 Tf (more) TjET"),
      },
    });
    expect(streamIn(await compressed(source), "FontFile2").equals(MONTSERRAT)).toBe(true);
  });

  it("when its CMap is one that only viewers have", async () => {
    const source = withCompositeFont({ text: hex(0x41), encoding: "/UniJIS-UCS2-H" });
    expect(streamIn(await compressed(source), "FontFile2").equals(MONTSERRAT)).toBe(true);
  });

  it.each([
    ["it is cut short", MONTSERRAT.subarray(0, 60_000)],
    [
      "it has colour glyphs",
      sfnt("\0\x01\0\0", { ...tablesOf(MONTSERRAT), COLR: Buffer.alloc(14) }),
    ],
  ])("when %s", async (_, program) => {
    const copy = await compressed(withSimpleFont({ ...shown, program }));
    expect(streamIn(copy, "FontFile2").equals(program)).toBe(true);
  });
});

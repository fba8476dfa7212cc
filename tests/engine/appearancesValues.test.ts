/** A flattened field shows its whole, true value, and the engine says beforehand what will differ. */
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { writeDocument } from "@/engine/pdf/writer";
import { planOverlays } from "@/engine/steps/bakeAppearances";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import { engine, NEVER, ports, run } from "../support/engine";
import { save } from "../support/fixtures";
import { laidBare } from "../support/readers";
import { Fixture, FONT, unicode } from "./appearances/fixture";
import { Flattened } from "./appearances/flattened";

const showing = (...lines: string[]) =>
  `/Tx BMC BT /Helv 12 Tf 14 TL 2 20 Td ${lines.map((line) => `(${line})'`).join(" ")} ET EMC`;
const script = (source: string) => `/AA<</F<</S/JavaScript/JS(${source})>>>>`;
const number = (negStyle = 0) => script(`AFNumber_Format(2, 0, ${negStyle}, 0, "", true);`);
const dollars = script('AFNumber_Format(2, 0, 0, 0, "$", true);');
const date = script('AFDate_FormatEx("d mmm yyyy");');

async function formWith(entries: string, look?: string, form = ""): Promise<Fixture> {
  const fixture = await Fixture.create({ form });
  fixture.field(`/FT/Tx${entries}${look === undefined ? "" : `/AP<</N ${fixture.form(look)}>>`}`);
  return fixture;
}

async function changesIn(fixture: Fixture) {
  return engine.findFieldChanges({ path: save(await fixture.save()) }, "pageContent", NEVER);
}

const kindsIn = async (fixture: Fixture) => (await changesIn(fixture)).map(({ kind }) => kind);

test.each([
  ["/V(1000)", "100", ["1000"], ["corrected"]],
  ["/V(50)", "500", ["50"], ["corrected"]],
  ["/V()", "Old Tenant", [], ["corrected"]],
  ["", "Only in the look", ["Only in the look"], []],
  [`/V(-250)${number()}`, "250.00", ["-250.00"], ["corrected"]],
  [`/V(125000)${number()}`, "1,250.00", ["125,000.00"], ["corrected"]],
  [`/V(2870.5)${number()}`, "2870.5", ["2,870.50"], ["corrected"]],
  [`/V(1.005)${number()}`, "1.00", ["1.00"], []],
  [`/V(-9)${dollars}`, "$-9.00", ["$-9.00"], []],
  [`/V(9)${dollars}`, "\\2439.00", ["$9.00"], ["corrected"]],
  [`/V(2026-03-04)${date}`, "4 mars 2026", ["4 mars 2026"], []],
  [`/V(2026-03-04)${date}`, "4 avr. 2026", ["4 Mar 2026"], ["corrected"]],
  [`/V(14:30)${script("AFTime_Format(1);")}`, "2:30 pm", ["2:30 pm"], []],
  [`/V(0.075)${script("AFPercent_Format(1, 0);")}`, undefined, ["7.5%"], []],
  [`/V(1200)${script("money()")}`, "1.200,00 kr", ["1.200,00 kr"], []],
  [`/V(1300)${script("money()")}`, "1.200,00 kr", ["1300"], ["unformatted"]],
  [`/V${unicode("5 € – Zoë")}`, "5 \\200 \\226 Zo\\353", ["5 € – Zoë"], []],
])("%s that shows %s is fixed as %j", async (entries, shown, lines, kinds) => {
  const fixture = await formWith(entries, shown && showing(shown));
  expect((await Flattened.from(fixture)).lines).toEqual(lines);
  expect(await kindsIn(fixture)).toEqual(kinds);
});

test("an amount whose sign is told by colour is red only when negative", async () => {
  const look = showing("250.00");
  expect(await kindsIn(await formWith(`/V(-250)${number(1)}`, `1 0 0 rg ${look}`))).toEqual([]);
  const page = await Flattened.from(await formWith(`/V(-250)${number(1)}`, look));
  expect(laidBare(page.path)).toContain("1 0 0 rg");
});

test("a corrected field keeps its stored background, and nothing of its old text", async () => {
  const look = `1 1 0 rg 0 0 200 20 re f 0 g ${showing("Old Tenant")}`;
  const page = await Flattened.from(await formWith("/V(New)", look));
  expect([page.lines, page.colorAt(240, 110)]).toEqual([["New"], [255, 255, 0]]);
  expect(laidBare(page.path)).not.toContain("Old Tenant");
});

test("a value is inherited through Kids where the widget names no Parent", async () => {
  const fixture = await Fixture.create();
  const widget = fixture.annotate("/Subtype/Widget/Rect[50 100 250 120]");
  const kid = fixture.document.context.getObjectRef(widget);
  const field = fixture.object(`/FT/Tx/T(rent)/V(840)/Kids[${kid}]`);
  fixture.document.catalog.getOrCreateAcroForm().addField(field);
  expect((await Flattened.from(fixture)).lines).toEqual(["840"]);
});

describe("a value that is scrolled out of sight", () => {
  const account = "XX00 3000 6000 0112 3456 7890 1234 189";

  test.each([
    ["past the edge", `/V(${account})`, showing(account), [account]],
    [
      "past a clip",
      "/V(Twelve Oaks)",
      `0 0 40 20 re W n ${showing("Twelve Oaks")}`,
      ["Twelve Oaks"],
    ],
    [
      "below",
      "/Ff 4096/V(One\\rTwo\\rThree)",
      showing("One", "Two", "Three"),
      ["One", "Two", "Three"],
    ],
  ])("%s is drawn whole", async (_, entries, look, lines) => {
    const fixture = await formWith(entries, look);
    const page = await Flattened.from(fixture);
    expect(page.lines).toEqual(lines);
    expect(page.words.filter(({ area }) => area[2] > 250 || area[1] < 99.5)).toEqual([]);
    expect(await kindsIn(fixture)).toEqual(["shrunk"]);
  });

  test("stays live, and is named with its page, when it would be illegible", async () => {
    const value = account.repeat(4);
    const fixture = await formWith(`/TU(Account)/V(${value})`, showing(value));
    expect(await changesIn(fixture)).toEqual([{ kind: "staysLive", name: "Account", page: 1 }]);
    expect((await run(save(await fixture.save()), "flatten")).limitations).toEqual([
      "someStayLive",
    ]);
  });
});

test.each([
  ["the chosen row", "b", []],
  ["another row", "a", ["corrected"]],
])("a list that marks %s", async (_, value, kinds) => {
  const rows = "0.6 g 0 0 200 10 re f 0 g BT /Helv 8 Tf 2 12 Td (a) Tj 0 -10 Td (b) Tj ET";
  expect(await kindsIn(await formWith(`/FT/Ch/Opt[(a)(b)]/V(${value})`, rows))).toEqual(kinds);
});

test.each([
  ["an image", "200 0 0 20 0 0 cm BI /W 1/H 1/BPC 8/CS/G ID x EI"],
  ["curves", "10 5 m 40 25 60 -5 90 12 c S"],
  ["straight strokes", "10 5 m 40 15 l 60 4 l 90 12 l S"],
])("a signature of %s in a text field is kept", async (_, look) => {
  for (const value of ["", "signed"]) {
    const page = await Flattened.from(
      await formWith(`/V(${value})`, look, "/NeedAppearances true"),
    );
    expect([page.lines, page.inkIn() !== undefined]).toEqual([[], true]);
  }
});

test("a look is read by ranges of ToUnicode, past a flawed entry", async () => {
  const fixture = await Fixture.create();
  const letters = fixture.stream(
    "",
    `2 beginbfchar\n<07> /space\n<01> <0041> endbfchar
    2 beginbfrange <02> <03> <0062> <04> <05> [<0078> <00660069>] endbfrange 1 beginbfchar <08>`,
  );
  const resources = `/Resources<</Font<</F<</Subtype/Type1/BaseFont/Courier/ToUnicode ${letters}>>>>>>`;
  const look = fixture.form("BT /F 12 Tf 9 5 Td <0102030405> Tj ET", resources);
  fixture.field(`/FT/Tx/TU(Right)/V(Abcxfi)/AP<</N ${look}>>`);
  fixture.field(`/FT/Tx/TU(Wrong)/V(Bbcxfi)/AP<</N ${look}>>`);
  expect(await changesIn(fixture)).toEqual([{ kind: "corrected", name: "Wrong", page: 1 }]);
});

test("a rounded border is no signature", async () => {
  const border = "4 0 m 196 0 l 200 0 200 0 200 4 c 200 20 l 0 20 l 0 4 l 0 0 0 0 4 0 c S";
  expect((await Flattened.from(await formWith("/V(Ann)", border))).lines).toEqual(["Ann"]);
});

describe("a form's own font", () => {
  function twoLetterFont(fixture: Fixture, [first, second] = ["05D8", "05DC"]): string {
    const glyph = (path: string) => fixture.stream("", `600 0 0 0 600 800 d1 ${path} re f`);
    const letters = fixture.stream("", `2 beginbfchar <01> <${first}> <02> <${second}> endbfchar`);
    return `/Font<</H<</Type/Font/Subtype/Type3/FontBBox[0 0 600 800]/FontMatrix[.001 0 0 .001 0 0]
      /FirstChar 1/LastChar 2/Widths[600 600]/Encoding<</Differences[1/t/l]>>/ToUnicode ${letters}
      /CharProcs<</t ${glyph("0 0 600 200")}/l ${glyph("0 0 600 800")}>>>>>>`;
  }

  test.each([
    ["טל", "stored"],
    ["טלל", "drawn"],
    ["לט", "drawn"],
    ["טלם", "undrawable"],
  ])("makes a right-to-left look of טל, for the value %s, %s", async (value, kind) => {
    const fixture = await Fixture.create();
    const resources = `<<${twoLetterFont(fixture)}>>`;
    const look = fixture.form("BT /H 12 Tf 9 5 Td <0201> Tj ET", `/Resources${resources}`);
    fixture.field(`/FT/Tx/V${unicode(value)}/AP<</N ${look}>>`);
    const kinds = { stored: [], drawn: ["corrected"], undrawable: ["staysLive"] }[kind];
    expect(await kindsIn(fixture)).toEqual(kinds);
  });

  test("is read by where its glyphs stand, not by the order of their drawing", async () => {
    const fixture = await Fixture.create();
    const resources = `/Resources<<${twoLetterFont(fixture)}>>`;
    const look = fixture.form("BT /H 12 Tf 29 5 Td <01> Tj -7.2 0 Td <02> Tj ET", resources);
    fixture.field(`/FT/Tx/V${unicode("טל")}/AP<</N ${look}>>`);
    expect(await kindsIn(fixture)).toEqual([]);
  });

  test.each([
    ["the joined forms", ["FE91", "FEAA"], "بد", []],
    ["only plain letters", ["0628", "062F"], "بد", ["staysLive"]],
    ["glyphs of unknown form", ["0628", "062F"], "دب", ["staysLive"]],
  ])("with %s draws Arabic or not", async (_, letters, value, kinds) => {
    const fixture = await Fixture.create();
    const form = fixture.document.catalog.getOrCreateAcroForm().dict;
    form.set(form.context.obj("DR"), fixture.object(twoLetterFont(fixture, letters)));
    fixture.field(`/FT/Tx/DA(/H 12 Tf)/V${unicode(value)}`);
    expect(await kindsIn(fixture)).toEqual(kinds);
  });

  test("draws Hebrew from the right", async () => {
    const fixture = await Fixture.create();
    const form = fixture.document.catalog.getOrCreateAcroForm().dict;
    form.set(form.context.obj("DR"), fixture.object(twoLetterFont(fixture)));
    fixture.field(`/FT/Tx/DA(/H 12 Tf)/V${unicode("טל")}`);
    const page = await Flattened.from(fixture);
    // The tall glyph is the second letter.
    expect([page.colorAt(55, 112)[0], page.colorAt(63, 112)[0]]).toEqual([0, 255]);
  });

  test("that is embedded is used, by its own table of letters", async () => {
    const fixture = await Fixture.create();
    const file = fixture.stream("", readFileSync(FONT));
    const descriptor = fixture.object(
      `/Type/FontDescriptor/FontName/House/Flags 32/FontFile2 ${file}`,
    );
    const form = fixture.document.catalog.getOrCreateAcroForm().dict;
    const font = `/Type/Font/Subtype/TrueType/BaseFont/House/FontDescriptor ${descriptor}`;
    form.set(form.context.obj("DR"), fixture.object(`/Font<</F<<${font}>>>>`));
    fixture.field(`/FT/Tx/DA(/F 12 Tf)/V${unicode("Київ 12")}`);
    const page = await Flattened.from(fixture);
    expect(page.lines).toEqual(["Київ 12"]);
    expect(page.fonts).toMatch(/House +CID TrueType/);
  });

  test.each([
    ["上海", []],
    ["서울", ["staysLive"]],
  ])("that viewers bring for Chinese draws %s or not", async (value, kinds) => {
    const font = "/Subtype/Type0/Encoding/UniGB-UTF16-H";
    const fixture = await formWith(
      `/DA(/F 12 Tf)/V${unicode(value)}`,
      undefined,
      `/DR<</Font<</F<<${font}>>>>>>`,
    );
    expect(await kindsIn(fixture)).toEqual(kinds);
  });
});

test.each([
  ["/Subtype/Square/IC[0]", true],
  ["/Subtype/Square/IC[1]/C[1]", true],
  ["/Subtype/Highlight/C[0 0 0]", true],
  ["/Subtype/Ink/InkList[[55 110 245 110]]/BS<</W 14>>", true],
  ["/Subtype/Widget/FT/Tx/MK<</BG[0]>>", true],
  ["/Subtype/Redact", true],
  ["/Subtype/Square", false],
  ["/Subtype/Highlight/C[1 1 0]", false],
  ["/Subtype/Widget/FT/Tx/MK<</BG[1]>>", false],
])("%s may pass for redaction: %s", async (entries, isNoted) => {
  const fixture = await Fixture.create();
  fixture.annotate(`/Rect[50 100 250 120]${entries}`);
  const { limitations } = await run(save(await fixture.save()), "flatten");
  expect(limitations.includes("notRedaction")).toBe(isNoted);
});

test("a plan that is never drawn leaves the document as it was", async () => {
  const fixture = await Fixture.create();
  const bare = fixture.stream("/BBox[0 0 200 20]", showing("kept"));
  fixture.field(`/FT/Tx/V(kept)/AP<</N ${bare}>>`);
  fixture.field(`/FT/Tx/F 36/V${unicode("Київ")}`);
  fixture.annotate("/Subtype/Ink/Rect[0 0 0 0]/InkList[[5 5 50 50]]");
  const isolated = fixture.form("0 0 9 9 re f", "/Group<</S/Transparency/I true>>");
  fixture.annotate(`/Subtype/Highlight/Rect[5 5 50 50]/AP<</N ${isolated}>>`);
  const path = save(await fixture.save());
  const written = (plans: boolean) =>
    withScratch(ports, NEVER, async (scratch) => {
      const bench = await openWorkbench(ports, scratch, { path });
      if (plans) {
        await planOverlays(bench, bench.pdf.pages, { isWanted: () => true, keepsPrintOnly: true });
      }
      const chunks: Buffer[] = [];
      const file = {
        write: (bytes: Uint8Array) => void chunks.push(Buffer.from(bytes)),
        close() {},
      };
      await writeDocument(bench.pdf, file, () => {});
      return Buffer.concat(chunks);
    });
  expect((await written(true)).equals(await written(false))).toBe(true);
});

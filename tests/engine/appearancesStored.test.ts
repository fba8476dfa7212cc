/** When a stored appearance is kept, which of several is chosen, and when it is drawn again. */
import type { PDFDict } from "@cantoo/pdf-lib";
import { describe, expect, test } from "vitest";
import { Fixture, unicode } from "./appearances/fixture";
import { expectNear, Flattened } from "./appearances/flattened";

const NEEDS_APPEARANCES = { form: "/NeedAppearances true" };
const FORMATTED = "/AA<</F<</S/JavaScript/JS(format)>>>>";
const EMPTY = "0 0 200 20 re S /Tx BMC EMC";
const showing = (operand: string, font = "Helv") =>
  `/Tx BMC BT /${font} 12 Tf 2 6 Td [${operand}] TJ ET EMC`;

describe("text fields", () => {
  test.each([
    ["another value", showing("(old)"), "/V(new)", "drawn"],
    ["the start of its value", showing("(new)"), "/V(new and more)", "drawn"],
    ["nothing", EMPTY, "/V(new)", "drawn"],
    ["nothing, for Chinese", EMPTY, `/V${unicode("上海")}`, "undrawable"],
    ["nothing, for a zero that a script hides", EMPTY, `/V(0)${FORMATTED}`, "stored"],
    ["a picture", "BI /W 1/H 1/BPC 8/CS/G ID x EI", "/V(barcode)", "stored"],
  ])("without NeedAppearances, one that shows %s", async (_, content, entries, kind) => {
    const fixture = await Fixture.create();
    const field = fixture.field(`/FT/Tx${entries}/AP<</N ${fixture.form(content)}>>`);
    expect(await fixture.kindOf(field)).toBe(kind);
  });

  test.each([
    ["(sa) -20 (me \\(1\\))", "/V(same \\(1\\))", "stored"],
    ["<73616d65>", "/V(same)", "stored"],
    ["(old)", "/V(new)", "drawn"],
    ["(cleared)", "/V()", "blank"],
    ["(????)", `/V${unicode("Київ")}`, "drawn"],
    ["(??)", `/V${unicode("上海")}`, "undrawable"],
    ["(1,234.50)", "/V(1234.5)", "drawn"],
    ["($1,234.50)", `/V(1234.5)${FORMATTED}`, "stored"],
    ["(1.235 EUR)", `/V(1234.5)${FORMATTED}`, "stored"],
    ["(12.5%)", `/V(0.125)${FORMATTED}`, "stored"],
    ["(\\(555\\) 123-4567)", `/V(5551234567)${FORMATTED}`, "stored"],
    ["(Mar 4, 21)", `/V(2021-03-04)${FORMATTED}`, "stored"],
    ["(1,234.50)", `/V(99)${FORMATTED}`, "drawn"],
    ["(Mar 4, 21)", `/V(2021-03-09)${FORMATTED}`, "drawn"],
  ])("with NeedAppearances, %s for %s is %s", async (shown, entries, kind) => {
    const fixture = await Fixture.create(NEEDS_APPEARANCES);
    const field = fixture.field(`/FT/Tx${entries}/AP<</N ${fixture.form(showing(shown))}>>`);
    expect(await fixture.kindOf(field)).toBe(kind);
  });

  const cmap =
    "1 beginbfchar <0001> <4E0A> endbfchar 2 beginbfrange <0002> <0003> <6D76> <0004> <0004> [<5317>] endbfrange";
  test.each([
    ["tells that it is current", cmap, "<00010003>", "stored"],
    ["tells that it is stale", cmap, "<00010004>", "undrawable"],
    ["does not tell", "", "<00010004>", "stored"],
  ])("a value that we cannot draw, in a font that %s", async (_, toUnicode, shown, kind) => {
    const fixture = await Fixture.create(NEEDS_APPEARANCES);
    const font = `<</Subtype/Type0/ToUnicode ${fixture.stream("", toUnicode)}>>`;
    const inner = fixture.form(showing(shown, "F"), `/Resources<</Font<</F ${font}>>>>`);
    const outer = fixture.form("/Inner Do", `/Resources<</XObject<</Inner ${inner}>>>>`);
    const field = fixture.field(`/FT/Tx/V${unicode("上海")}/AP<</N ${outer}>>`);
    expect(await fixture.kindOf(field)).toBe(kind);
  });

  test("an empty stream that names a filter counts as empty", async () => {
    const fixture = await Fixture.create();
    const field = fixture.field(
      `/FT/Tx/V(new)/AP<</N ${fixture.form("", "/Filter/FlateDecode")}>>`,
    );
    expect(await fixture.kindOf(field)).toBe("drawn");
  });

  test("a form that draws itself is looked into only so far", async () => {
    const fixture = await Fixture.create();
    const next = fixture.document.context.largestObjectNumber + 1;
    const form = fixture.form("/Me Do /Me Do", `/Resources<</XObject<</Me ${next} 0 R>>>>`);
    expect(await fixture.kindOf(fixture.field(`/FT/Tx/V(a)/AP<</N ${form}>>`))).toBe("stored");
  });

  test.each([
    ["TiRo", "Times-Roman"],
    ["Cour", "Courier"],
  ])("one with no Subtype and no resources for %s still shows", async (font, baseFont) => {
    const fixture = await Fixture.create();
    const form = fixture.stream("/BBox[0 0 200 20]", showing("(kept)", font));
    fixture.field(`/FT/Tx/V(kept)/AP<</N ${form}>>`);
    const page = await Flattened.from(fixture);
    expect(page.lines).toEqual(["kept"]);
    expect(page.fonts).toContain(baseFont);
  });
});

describe("buttons", () => {
  const states = (fixture: Fixture, name: string) =>
    `/AP<</N<</${name} ${fixture.form("0 0 9 9 re f")}>>>>`;
  const isOn = async (fixture: Fixture, button: PDFDict) =>
    (await fixture.kindOf(button)) !== "blank";

  test.each([
    ["/AS/Yes/V/Yes", true],
    ["/AS/Off/V/Off", false],
    ["/V/Yes", true],
    ["/V(Yes)", true],
    ["/AS/Off/V/Yes", true],
    ["/AS/Yes", true],
    ["/AS/Off/V/Other", false],
    ["/AS/No/V/No", false],
    ["", false],
  ])("a check box with %s is ticked: %s", async (entries, isTicked) => {
    const fixture = await Fixture.create();
    expect(await isOn(fixture, fixture.field(`/FT/Btn${entries}${states(fixture, "Yes")}`))).toBe(
      isTicked,
    );
  });

  test.each([
    ["follows a value that the states lag behind", ["a", "b"], ["a", "Off"], [false, true]],
    ["has one button on when all name the value", ["a", "b"], ["b", "b"], [false, true]],
    ["follows the states where buttons share a name", ["b", "b"], ["b", "Off"], [true, false]],
  ])("a radio group %s", async (_, names, current, wanted) => {
    const fixture = await Fixture.create();
    const buttons = fixture.radioGroup(
      "/V/b",
      names.map((name, at) => `/AS/${current[at]}${states(fixture, name)}`),
    );
    expect(await Promise.all(buttons.map((button) => isOn(fixture, button)))).toEqual(wanted);
  });

  test("a tick whose stream is empty is drawn", async () => {
    const fixture = await Fixture.create();
    const box = fixture.field(`/FT/Btn/V/Yes/AS/Yes/AP<</N<</Yes ${fixture.form("")}>>>>`);
    expect(await fixture.kindOf(box)).toBe("drawn");
  });
});

describe("markups", () => {
  test("CA is left to the stream, as viewers leave it", async () => {
    const fixture = await Fixture.create();
    const form = fixture.form("1 0 0 rg 0 0 200 20 re f");
    fixture.annotate(`/Subtype/Square/CA 0.3/Rect[50 100 250 120]/AP<</N ${form}>>`);
    expect((await Flattened.from(fixture)).colorAt(150, 110)).toEqual([255, 0, 0]);
  });

  test("a highlight that is an isolated group does not cover the page", async () => {
    const fixture = await Fixture.create({ content: "140 90 20 40 re f" });
    const entries =
      "/Group<</S/Transparency/I true>>/Resources<</ExtGState<</G<</BM/Multiply>>>>>>";
    const form = fixture.form("/G gs 1 1 0 rg 0 0 200 20 re f", entries);
    fixture.annotate(`/Subtype/Highlight/Rect[50 100 250 120]/AP<</N ${form}>>`);
    const page = await Flattened.from(fixture);
    expectNear([...page.colorAt(150, 110), ...page.colorAt(100, 110)], [0, 0, 0, 255, 255, 0], 1);
  });
});

/** Fields with no appearance, drawn and baked by Flatten. A field's Rect is [50 100 250 120] unless given. */
import { describe, expect, test } from "vitest";
import { Fixture, unicode } from "./appearances/fixture";
import { expectNear, Flattened } from "./appearances/flattened";

async function flattenField(entries: string): Promise<Flattened> {
  const fixture = await Fixture.create();
  fixture.field(entries);
  return Flattened.from(fixture);
}

describe("text fields", () => {
  test.each([
    ["delimiters", String.raw`/V(a \) Tj \(b \\ c)`, "a ) Tj (b \\ c"],
    ["Western letters", `/V${unicode("Zoë’s 5 €")}`, "Zoë’s 5 €"],
    ["decomposed accents", `/V${unicode("cafe\u0301")}`, "café"],
    ["a line break in one line", "/V(one\\rtwo)", "one two"],
    ["a number", "/V 42", "42"],
    ["a password", "/Ff 8192/V(secret)", "******"],
    ["rich text alone", "/RV(<body><p>R&amp;D <b>&#233;</b></p></body>)", "R&D é"],
    ["a comb value over MaxLen", "/Ff 16777216/MaxLen 2/V(12345)", "12345"],
  ])("%s become selectable text in a standard font", async (_, entries, text) => {
    const page = await flattenField(`/FT/Tx${entries}`);
    expect(page.lines).toEqual([text]);
    expect(page.fonts).not.toContain("Montserrat");
  });

  test("a value may be a stream, and inherited", async () => {
    const fixture = await Fixture.create();
    const parent = fixture.object(`/FT/Tx/DA(/TiRo 9 Tf)/V ${fixture.stream("", "From a stream")}`);
    fixture.field(`/Parent ${parent}`);
    const page = await Flattened.from(fixture);
    expect(page.lines).toEqual(["From a stream"]);
    expect(page.fonts).toContain("Times-Roman");
  });

  test("Cyrillic and Polish are set in an embedded subset, and stay selectable", async () => {
    const page = await flattenField(`/FT/Tx/V${unicode("Київ Łódź office")}`);
    expect(page.lines).toEqual(["Київ Łódź office"]);
    expect(page.fonts).toMatch(/Montserrat-Regular .* yes +yes +yes/);
    expect(page.inkIn([50, 100, 70, 120])).toBeDefined();
  });

  test("the bundled font is loaded only for a value that needs it, and once", async () => {
    const fixture = await Fixture.create();
    await fixture.kindOf(fixture.field("/FT/Tx/V(Latin)"));
    expect(fixture.fontLoads).toBe(0);
    for (const value of ["один", "два"]) {
      await fixture.kindOf(fixture.field(`/FT/Tx/V${unicode(value)}`));
    }
    expect(fixture.fontLoads).toBe(1);
  });

  test.each(["上海", "שלום", "ok 👍", "long ".repeat(400)])(
    "%.12s is undrawable",
    async (value) => {
      const fixture = await Fixture.create();
      expect(await fixture.kindOf(fixture.field(`/FT/Tx/V${unicode(value)}`))).toBe("undrawable");
    },
  );

  test.each([
    [0, [52, 79.3]],
    [1, [136.3, 163.7]],
    [2, [220.7, 248]],
  ])("quadding %i", async (quadding, span) => {
    const [left, , right] = (await flattenField(`/FT/Tx/Q ${quadding}/V(Hello)`)).words[0]!.area;
    expectNear([left, right], span, 0.5);
  });

  test("automatic size fills the height", async () => {
    const ink = (await flattenField("/FT/Tx/DA(/Helv 0 Tf)/V(H)")).inkIn()!;
    expectNear([ink[1], ink[3]], [104, 116], 1);
  });

  test.each([
    ["one line", "", "word ".repeat(14)],
    ["several lines", "/Ff 4096", "word ".repeat(40)],
    ["one long word", "/Ff 4096", "w".repeat(80)],
  ])("%s that overflows is set smaller, not cut off", async (_, flags, value) => {
    const page = await flattenField(`/FT/Tx${flags}/V(${value})`);
    expect(page.lines.join("").replace(/ /g, "")).toBe(value.replace(/ /g, ""));
    const outside = page.words.filter(
      ({ area }) => area[0] < 50 || area[1] < 99.5 || area[2] > 250,
    );
    expect(outside).toEqual([]);
  });

  test("several lines wrap at spaces and break where typed", async () => {
    const page = await flattenField(
      "/FT/Tx/Ff 4096/Rect[50 50 150 150]/V(The quick brown fox\\r\\njumps)",
    );
    expect(page.lines).toEqual(["The quick brown", "fox", "jumps"]);
  });

  test("a comb has a letter in the middle of each cell", async () => {
    const { words } = await flattenField("/FT/Tx/Ff 16777216/MaxLen 4/V(123)");
    expectNear(
      words.map(({ area }) => (area[0] + area[2]) / 2),
      [75, 125, 175],
      0.1,
    );
  });

  test.each([
    [90, [141, 52, 159, 75]],
    [180, [175, 91, 198, 109]],
    [-90, [141, 125, 159, 148]],
  ])("rotation %i starts the text at that edge", async (degrees, area) => {
    const page = await flattenField(`/FT/Tx/Rect[100 50 200 150]/MK<</R ${degrees}>>/V(Hello)`);
    expectNear(page.inkIn(), area, 6);
  });
});

describe("frames", () => {
  test.each(["/FT/Tx", "/FT/Sig", "/FT/Btn", "/FT/Ch", "/FT/Tx/V(hidden)/Rect[0 0 0 0]"])(
    "%s shows nothing",
    async (entries) => {
      const fixture = await Fixture.create();
      expect(await fixture.kindOf(fixture.field(entries))).toBe("blank");
    },
  );

  test("an unsigned signature box keeps its background and border", async () => {
    const page = await flattenField("/FT/Sig/MK<</BG[1 1 0]/BC[0 0 1]>>/BS<</W 4>>");
    expect([page.colorAt(150, 110), page.colorAt(52, 110)]).toEqual([
      [255, 255, 0],
      [0, 0, 255],
    ]);
  });

  test("an underline border has no sides, and an inset one is shaded", async () => {
    const underlined = await flattenField("/FT/Tx/MK<</BC[0]>>/BS<</S/U/W 2>>");
    expectNear(underlined.inkIn(), [50, 100, 250, 102], 2);
    const sunken = await flattenField("/FT/Tx/MK<</BC[0]>>/BS<</S/I/W 2>>");
    expectNear([sunken.colorAt(150, 117)[0], sunken.colorAt(150, 103)[0]], [128, 191], 2);
  });
});

describe("choices", () => {
  const options = "/Opt[[(a)(Apple)][(b)(Banana)](Cherry)(Date)]";

  test("a combo box shows its option's text, or what was typed", async () => {
    expect((await flattenField(`/FT/Ch/Ff 131072${options}/V(b)`)).lines).toEqual(["Banana"]);
    expect((await flattenField(`/FT/Ch/Ff 393216${options}/V(Fig)`)).lines).toEqual(["Fig"]);
  });

  test("a list scrolls to its chosen row and marks it", async () => {
    const page = await flattenField(`/FT/Ch/Rect[50 100 250 130]${options}/V(Cherry)`);
    expect(page.lines).toEqual(["Banana", "Cherry"]);
    expect([page.colorAt(240, 123), page.colorAt(240, 109)]).toEqual([
      [255, 255, 255],
      [153, 193, 218],
    ]);
  });

  test("a list shows every chosen row, also one that is no option", async () => {
    const page = await flattenField(`/FT/Ch/Rect[50 100 250 130]${options}/V[(a)(Fig)]`);
    expect(page.lines).toEqual(["Apple", "Banana", "Cherry", "Date", "Fig"]);
  });
});

describe("buttons", () => {
  test.each([
    ["/V/Yes", "✔"],
    ["/AS/Yes/MK<</CA(8)>>", "✘"],
    ["/Ff 32768/V/a/AS/a", "●"],
    ["/Ff 65536/MK<</CA(Send)>>", "Send"],
  ])("%s shows %s in its middle", async (entries, mark) => {
    const page = await flattenField(`/FT/Btn${entries}`);
    expect(page.lines).toEqual([mark]);
    const [left, bottom, right, top] = page.inkIn()!;
    expectNear([(left + right) / 2, (bottom + top) / 2], [150, 110], 1.5);
  });

  test("a value that may be any of a group's buttons is undrawable, and so is an icon", async () => {
    const fixture = await Fixture.create();
    const [button] = fixture.radioGroup("/V/b", ["", ""]);
    expect(await fixture.kindOf(button!)).toBe("undrawable");
    const withIcon = fixture.field(`/FT/Btn/Ff 65536/MK<</I ${fixture.form("")}>>`);
    expect(await fixture.kindOf(withIcon)).toBe("undrawable");
  });
});

/** Markups with no appearance, drawn and baked by Flatten. */
import type { PDFRawStream } from "@cantoo/pdf-lib";
import fc from "fast-check";
import { expect, test } from "vitest";
import { Fixture, unicode } from "./appearances/fixture";
import { expectNear, Flattened } from "./appearances/flattened";

const RECT = "/Rect[50 50 250 150]";
const LINE_OF_TEXT = "/QuadPoints[50 128 250 128 50 100 250 100]";

async function flattenMarkup(entries: string, content = ""): Promise<Flattened> {
  const fixture = await Fixture.create({ content });
  fixture.annotate(entries);
  return Flattened.from(fixture);
}

test.each([
  [`Highlight${LINE_OF_TEXT}`, [50, 100, 250, 128]],
  ["Highlight", [50, 50, 250, 150]],
  [`Underline${LINE_OF_TEXT}`, [50, 101, 250, 103]],
  ["Underline/QuadPoints[50 100 250 100 250 128 50 128]", [50, 101, 250, 103]],
  ["Underline/QuadPoints[100 50 100 150 128 50 128 150]", [125, 50, 127, 150]],
  [`StrikeOut${LINE_OF_TEXT}`, [50, 112, 250, 114]],
  [`Squiggly${LINE_OF_TEXT}`, [50, 100, 250, 106]],
  ["Square/RD[10 20 30 40]", [60, 70, 220, 110]],
  ["Circle/BS<</W 8>>", [50, 50, 250, 150]],
  ["Polygon/Vertices[60 60 200 60 100 140]", [60, 60, 200, 140]],
  ["PolyLine/Vertices[60 60 100 140 200 60]", [60, 60, 200, 140]],
  ["Ink/Border[0 0 4]/InkList[[60 60 100 100][200 140]]", [58, 58, 202, 142]],
  ["Line/L[60 100 200 100]/BS<</W 2>>/LE[/Circle/ClosedArrow]", [53, 93, 201, 107]],
  ["Line/L[60 100 200 100]/LL 20/LLE 5/LLO 3", [60, 103, 200, 128]],
  ["Ink/Rect[0 0 0 0]/InkList[[20 20 280 180]]", [20, 20, 280, 180]],
])("%s covers its geometry", async (entries, area) => {
  expectNear((await flattenMarkup(`${RECT}/Subtype/${entries}`)).inkIn(), area, 1.5);
});

test("a highlight multiplies, so that text under it stays black", async () => {
  const page = await flattenMarkup(
    `${RECT}/Subtype/Highlight/C[0 1 0]${LINE_OF_TEXT}`,
    "140 90 20 40 re f",
  );
  expect([page.colorAt(150, 110), page.colorAt(100, 110)]).toEqual([
    [0, 0, 0],
    [0, 255, 0],
  ]);
});

test("opacity applies once, also where the stroke lies over the fill", async () => {
  const page = await flattenMarkup(`${RECT}/Subtype/Square/C[1 0 0]/IC[0 0 1]/CA 0.5/BS<</W 10>>`);
  expectNear(
    [...page.colorAt(58, 100), ...page.colorAt(150, 100)],
    [255, 128, 128, 128, 128, 255],
    2,
  );
});

test("dashes leave gaps", async () => {
  const page = await flattenMarkup(
    `${RECT}/Subtype/Line/L[50 100 250 100]/BS<</W 4/S/D/D[10 10]>>`,
  );
  expect([55, 65, 75].map((x) => page.colorAt(x, 100)[0])).toEqual([0, 255, 0]);
});

test("free text has its box, its callout and its style", async () => {
  const style = "/DA(1 0 0 rg)/DS(font: bold Times 14pt; text-align: right)/C[1 1 0]/BS<</W 2>>";
  const callout = "/RD[100 0 0 0]/CL[50 100 150 100]";
  const page = await flattenMarkup(
    `${RECT}/Subtype/FreeText${style}${callout}/Contents(See\\rhere)`,
  );
  expect(page.lines).toEqual(["See", "here"]);
  expect(page.fonts).toContain("Times-Bold");
  expectNear([page.words[0]!.area[2]], [246], 0.5);
  expect([page.colorAt(100, 100), page.colorAt(200, 60)]).toEqual([
    [255, 0, 0],
    [255, 255, 0],
  ]);
});

test.each([
  ["Text", "undrawable"],
  ["Stamp/Name/Approved", "undrawable"],
  ["FileAttachment", "undrawable"],
  ["Caret", "undrawable"],
  ["Redact", "undrawable"],
  ["Square/BE<</S/C/I 1>>", "undrawable"],
  ["Line/L[60 60 90 90]/Cap true/Contents(3 m)", "undrawable"],
  [`FreeText/Contents${unicode("上海")}`, "undrawable"],
  ["Square/Border[0 0 0]", "blank"],
  ["Square/C[]", "blank"],
  ["Square/CA 0", "blank"],
  ["Ink", "blank"],
])("%s is %s", async (entries, kind) => {
  const fixture = await Fixture.create();
  expect(await fixture.kindOf(fixture.annotate(`${RECT}/Subtype/${entries}`))).toBe(kind);
});

test("entries of any type and size give well-formed content or none", async () => {
  const number = fc.constantFrom(0, 1, -1, 0.001, 2, 50, 90, 300, 4096, 16777216, 1e9).map(String);
  const list = fc.array(number, { maxLength: 9 }).map((items) => `[${items.join(" ")}]`);
  const value = fc.oneof(
    number,
    list,
    list.map((inner) => `[${inner}]`),
    fc.constantFrom("/Circle", "(a b)", "null", "<<>>"),
  );
  const names =
    "Rect QuadPoints InkList L LL LE Vertices CL RD C IC CA Border Rotate Contents V AS Opt Ff MaxLen Q TI DA";
  const entry = fc.oneof(
    fc.tuple(fc.constantFrom(...names.split(" ")), value).map(([name, item]) => `/${name} ${item}`),
    fc.tuple(value, value).map(([first, second]) => `/BS<</S/D/W ${first}/D ${second}>>`),
    fc.tuple(value, value).map(([first, second]) => `/MK<</R ${first}/BC ${second}>>`),
  );
  const subtypes =
    "Highlight Squiggly Ink Line Circle Polygon PolyLine FreeText Widget/FT/Tx Widget/FT/Ch Widget/FT/Btn";
  const fixture = await Fixture.create();
  const property = fc.asyncProperty(
    fc.constantFrom(...subtypes.split(" ")),
    fc.array(entry, { minLength: 6, maxLength: 20 }),
    async (subtype, entries) => {
      const annotation = fixture.annotate(`${RECT}/V(a)/Subtype/${subtype}${entries.join("")}`);
      const appearance = await fixture.painter.appearanceOf(annotation);
      if (!("form" in appearance)) {
        return;
      }
      const form = fixture.document.context.lookup(appearance.form) as PDFRawStream;
      expect(`${form.dict} ${form.getContentsString()}`).not.toMatch(/NaN|Infinity|\de[+-]/);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

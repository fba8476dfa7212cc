import { describe, expect, it } from "vitest";
import { nameAt } from "@/engine/pdf/objects";
import { findUsage } from "@/engine/pdf/usage";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import { ports } from "../support/engine";
import { form, onePage, stream } from "../support/rawPdf";

type Parts = NonNullable<Parameters<typeof onePage>[0]>;

const image = (entries = "") =>
  stream("x", `/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray${entries}`);
const IMAGE = "/XObject<</I 10 0 R>>";
const DRAW = "10 0 0 20 0 0 cm /I Do";
const drawing = (entries = "") => form(DRAW, "0 0 10 20", `/Resources<<${IMAGE}>>${entries}`);

function usageOf(parts: Parts) {
  const path = onePage({ ...parts, objects: { 10: image(), ...parts.objects } });
  return withScratch(ports, undefined, async (scratch) =>
    findUsage((await openWorkbench(ports, scratch, { path })).pdf),
  );
}

/** The width and height of each use, for each image whose use is known. */
async function sizesOf(parts: Parts) {
  const { images } = await usageOf(parts);
  return [...images.values()].map((uses) => uses.map(({ matrix }) => [matrix[0], matrix[3]]));
}

describe("an image's uses", () => {
  it("are found through forms, also where they are clipped away", async () => {
    const sizes = await sizesOf({
      content: "q 2 0 0 2 0 0 cm /X Do Q 1 0 0 1 900 0 cm /X Do",
      resources: "/XObject<</X 11 0 R>>",
      objects: { 11: drawing("/Matrix[3 0 0 1 0 0]") },
    });
    expect(sizes.flat()).toEqual([
      [60, 40],
      [30, 20],
    ]);
  });

  it("follow a pattern's matrix, and not the one in force", async () => {
    const sizes = await sizesOf({
      content: "5 0 0 5 0 0 cm /Pattern cs /P scn 0 0 9 9 re f",
      resources: "/Pattern<</P 11 0 R>>",
      objects: { 11: drawing("/PatternType 1/Matrix[2 0 0 2 0 0]") },
    });
    expect(sizes).toEqual([[[20, 40]]]);
  });

  it("are found in a soft mask's group", async () => {
    const sizes = await sizesOf({
      content: "5 0 0 5 0 0 cm /G gs 0 0 9 9 re f",
      resources: "/ExtGState<</G<</SMask<</S/Luminosity/G 11 0 R>>>>>>",
      objects: { 11: drawing() },
    });
    expect(sizes).toEqual([[[50, 100]]]);
  });

  it("are found in a Type 3 glyph, at the text's size", async () => {
    const sizes = await sizesOf({
      content: "BT /F 4 Tf 3 0 0 3 0 0 Tm (a) Tj /F 8 Tf (a) Tj ET",
      objects: {
        5: `<</Subtype/Type3/FontMatrix[.5 0 0 .5 0 0]/CharProcs<</a 11 0 R>>/Resources<<${IMAGE}>>>>`,
        11: stream(`10 0 d0 ${DRAW}`),
      },
    });
    expect(sizes).toEqual([
      [
        [60, 120],
        [120, 240],
      ],
    ]);
  });

  it("are found in every state of an appearance, stretched onto its Rect", async () => {
    const sizes = await sizesOf({
      page: "/Annots[<</Subtype/Stamp/Rect[0 0 100 100]/AP<</D<</On 11 0 R>>>>>>]",
      objects: { 11: drawing() },
    });
    expect(sizes).toEqual([[[100, 100]]]);
  });

  it.each<[string, Parts]>([
    [
      "a form draws itself",
      {
        content: `${DRAW} /X Do`,
        resources: "/XObject<</I 10 0 R/X 11 0 R>>",
        objects: { 11: form("/X Do", "0 0 1 1") },
      },
    ],
    [
      "some content does not decode",
      {
        content: `${DRAW} /X Do`,
        resources: "/XObject<</I 10 0 R/X 11 0 R>>",
        objects: { 11: form("junk", "0 0 1 1", "/Filter/FlateDecode") },
      },
    ],
    [
      "it is a button's icon too",
      {
        page: "/Annots[<</Subtype/Widget/Rect[0 0 9 9]/MK<</I 11 0 R>>>>]",
        objects: { 11: drawing() },
      },
    ],
    [
      "it is another image's mask too",
      { resources: "/XObject<</I 10 0 R/J 11 0 R>>", objects: { 11: image("/SMask 10 0 R") } },
    ],
  ])("are unknown when %s", async (_, parts) => {
    expect(await sizesOf({ content: DRAW, resources: IMAGE, ...parts })).toEqual([]);
  });
});

describe("a page's survey", () => {
  it("is left out for plain text, and made for an inline image", async () => {
    expect((await usageOf({})).surveys.size).toBe(0);
    const { surveys } = await usageOf({ content: "BI /W 1/H 1/BPC 8/CS/G ID x EI" });
    expect([...surveys.values()].map(({ images }) => images.length)).toEqual([1]);
  });
});

describe("a font's codes", () => {
  const FONT = {
    5: "<</Subtype/TrueType/BaseFont/Heavy/FontDescriptor<</FontFile2 12 0 R>>>>",
    12: stream("-".repeat(5000)),
  };

  async function codesOf(parts: Parts) {
    const { shownCodes } = await usageOf({ ...parts, objects: { ...FONT, ...parts.objects } });
    const shown = [...shownCodes].find(([font]) => nameAt(font, "BaseFont") === "Heavy");
    return shown && [...shown[1]].sort().join("");
  }

  it("are read from strings in every spelling", async () => {
    const content = 'BT /F 9 Tf [(a\\142) 3 <63 6> %(z)\n (\\((d)\\\n\\t)] TJ 1 2 (e) " ET';
    expect(await codesOf({ content })).toBe("\t()`abcde");
  });

  it("include what a form shows in the font that it inherits, each time", async () => {
    const codes = await codesOf({
      content: "/X Do BT /F 9 Tf (a) Tj ET /X Do",
      resources: "/XObject<</X 11 0 R>>",
      objects: { 11: form("BT (b) Tj ET", "0 0 9 9") },
    });
    expect(codes).toBe("ab");
  });

  it.each<[string, Parts]>([
    ["the form offers it", { catalog: "/AcroForm<</Fields[<</T(a)>>]/DR<</Font<</A 5 0 R>>>>>>" }],
    ["a field names it", { page: "/Annots[<</Subtype/Widget/DA(/F 9 Tf)>>]" }],
    [
      "a note is drawn with it",
      {
        page: "/Annots[<</Subtype/FreeText/AP<</N 11 0 R>>>>]",
        objects: { 11: form("", "0 0 9 9", "/Resources<</Font<</A 5 0 R>>>>") },
      },
    ],
    ["operators have run together", { content: "BT /F 9 Tf (a) TjET" }],
  ])("are unknown when %s", async (_, parts) => {
    expect(await codesOf(parts)).toBeUndefined();
  });
});

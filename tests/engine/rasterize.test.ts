import { afterEach, describe, expect, test, vi } from "vitest";
import { withBallast } from "../support/ballast";
import { ports, run } from "../support/engine";
import { scanImage } from "../support/fixtures";
import { form, jpegImage, onePage, stream } from "../support/rawPdf";
import {
  colourAt,
  imagesOf,
  infoOf,
  laidBare,
  render,
  textOf,
  worstDifference,
} from "../support/readers";

const picture = (path: string, preset = "smallLegible") =>
  run(withBallast(path), "compress", { preset });
const SHAPES = "1 0 0 rg 30 220 60 50 re f 0 0 1 rg 120 40 50 90 re f";
/** Poppler snaps an image to whole pixels, so many are needed to compare its edges. */
const FINE = { size: 1800, tile: 90 };
afterEach(() => vi.restoreAllMocks());

describe("a picture looks as its page did", () => {
  const gradient = `<</PatternType 2/Shading<</ShadingType 2/ColorSpace/DeviceRGB/Coords[50 0 150 0]
    /Extend[true true]/Function<</FunctionType 2/Domain[0 1]/N 1/C0[0 1 0]/C1[0 0 1]>>>>>>`;
  const stamp = (entries: string) => ({
    10: `<</Subtype/Stamp/Rect[60 120 140 160]/AP<</N 11 0 R>>${entries}>>`,
    11: form("0 1 0 rg 0 0 10 20 re f", "0 0 20 20", "/Matrix[0 1 -1 0 5 5]"),
  });
  const layer = "/OCProperties<</OCGs[12 0 R]/D<</OFF[12 0 R]>>>>";

  test.each([
    ["turned a quarter", { page: "/Rotate 90" }],
    ["turned back a quarter, and cropped", { page: "/Rotate -90/CropBox[20 30 180 280]" }],
    [
      "with a box that starts off the origin, corners swapped",
      { page: "/MediaBox[190 290 -50 10]" },
    ],
    ["with a user unit", { page: "/UserUnit 3" }],
    [
      "with a pattern",
      {
        content: "/Pattern cs/P scn 0 0 200 300 re f",
        resources: "/Pattern<</P 10 0 R>>",
        objects: { 10: gradient },
      },
    ],
    [
      "with transparency over nothing",
      {
        content: `/T gs ${SHAPES}`,
        resources: "/ExtGState<</T<</ca 0.4>>>>",
        page: "/Group<</S/Transparency/I true>>",
      },
    ],
    [
      "with an inverted one-bit image",
      { content: "200 0 0 300 0 0 cm BI /W 8/H 1/BPC 1/CS/G/D[1 0] ID \xff EI" },
    ],
    ["with a stamp whose appearance has a matrix", { page: "/Annots[10 0 R]", objects: stamp("") }],
    [
      "with a stamp that stays upright",
      { page: "/Annots[10 0 R]/Rotate 90", objects: stamp("/F 16") },
    ],
    ["with a hidden stamp", { page: "/Annots[10 0 R]", objects: stamp("/F 2") }],
    [
      "with a stamp on a hidden layer",
      {
        page: "/Annots[10 0 R]",
        catalog: layer,
        objects: { ...stamp("/OC 12 0 R"), 12: "<</Type/OCG/Name(L)>>" },
      },
    ],
  ])("%s", async (_, parts) => {
    const source = onePage({ content: SHAPES, ...parts });
    const copy = await picture(source);
    expect(copy.picturePageCount).toBe(1);
    expect(infoOf(copy.path)["Page size"]).toBe(infoOf(source)["Page size"]);
    expect(worstDifference(source, copy.path, FINE)).toBeLessThan(20);
    expect(laidBare(copy.path)).not.toContain("/Stamp");
  });
});

describe("what a picture would spoil is spared", () => {
  const composite =
    "<</Type/Font/Subtype/Type0/BaseFont/SimSun/Encoding/Identity-H/DescendantFonts[<</Subtype/CIDFontType2/FontDescriptor<<>>>>]>>";
  const cyrillic =
    "<</Type/Font/Subtype/Type1/BaseFont/Arial/Encoding<</Differences[1/afii10017]>>>>";

  test.each([
    composite,
    cyrillic,
    cyrillic.replace("afii10017", "eogonek"),
    "<</Subtype/TrueType/BaseFont/Wingdings>>",
  ])("visible text in a font that the file lacks (%#)", async (font) => {
    const copy = await picture(onePage({ objects: { 5: font } }));
    expect(copy).toMatchObject({ picturePageCount: 0, limitations: ["pagesKeptForFonts"] });
  });

  test("but not Western letters in one", async () => {
    const source = onePage({ objects: { 5: cyrillic.replace("afii10017", "eacute/Lslash") } });
    expect((await picture(source)).picturePageCount).toBe(1);
  });

  test("and the loss of layers is told", async () => {
    const parts = {
      content: "/OC/L BDC 0 0 9 9 re f EMC",
      resources: "/Properties<</L 10 0 R>>",
      objects: { 10: "<</Type/OCG/Name(L)>>" },
    };
    const copy = await picture(
      onePage({ ...parts, catalog: "/OCProperties<</OCGs[10 0 R]/D<<>>>>" }),
    );
    expect(copy.limitations).toContain("layersLost");
    expect(laidBare(copy.path)).not.toContain("OCG");
  });

  test("but not invisible text in one", async () => {
    const source = onePage({ content: "BT 3 Tr /F 9 Tf <0001> Tj ET", objects: { 5: composite } });
    expect((await picture(source)).picturePageCount).toBe(1);
  });

  test("an attached file and a note with no appearance", async () => {
    const annotations =
      "<</Subtype/Text/Rect[9 9 29 29]/Contents(Call me)>><</Subtype/FileAttachment/Rect[50 9 70 29]/FS<</EF<</F 10 0 R>>>>>>";
    const copy = await picture(
      onePage({ page: `/Annots[${annotations}]`, objects: { 10: stream("attached words") } }),
    );
    expect(copy.limitations).toContain("someStayLive");
    expect(laidBare(copy.path)).toMatch(/Call me[^]*attached words/);
    expect(textOf(copy.path)).not.toContain("Hello");
  });
});

describe("pixels are bounded", () => {
  const photoPage = async (width: number, height: number) =>
    onePage({
      page: "/MediaBox[0 0 1500 2000]",
      content: "1500 0 0 2000 0 0 cm /I Do",
      resources: "/XObject<</I 10 0 R>>",
      objects: {
        10: jpegImage(
          await scanImage(1, width, height).jpeg({ quality: 94 }).toBuffer(),
          width,
          height,
        ),
      },
    });

  test("a camera photo on a giant page gets A4's, and no more than it has", async () => {
    expect(imagesOf((await picture(await photoPage(1500, 2000), "balanced")).path)).toMatchObject([
      { width: 1240, height: 1654 },
    ]);
    expect(imagesOf((await picture(await photoPage(600, 800), "smallLegible")).path)).toMatchObject(
      [{ width: 600, height: 800 }],
    );
  });

  test("a page that is only long keeps its resolution, in bands", async () => {
    const content = "1 0 0 rg 0 0 400 7000 re f 0 0 1 rg 100 6000 200 7000 re f";
    const source = onePage({ page: "/MediaBox[0 0 400 14000]", content });
    const copy = await picture(source);
    expect(imagesOf(copy.path).map(({ width }) => width)).toEqual([611, 611]);
    expect(worstDifference(source, copy.path, { size: 3500, tile: 50 })).toBeLessThan(15);
  });

  test("a poster gets 16 megapixels", async () => {
    const [{ width, height }] = imagesOf(
      (await picture(onePage({ page: "/MediaBox[0 0 9000 14000]" }))).path,
    );
    expect(width * height).toBeLessThanOrEqual(16e6);
    expect(width * height).toBeGreaterThan(15.9e6);
  });
});

describe("a page that is one JPEG", async () => {
  const sheet = () => scanImage(1, 800, 1200);
  const rgb = await sheet().jpeg().toBuffer();
  const jpegPage = ({
    jpeg = rgb,
    image = undefined,
    content = "200 0 0 300 0 0 cm /I Do",
    page = "",
  }) =>
    onePage({
      content,
      page,
      resources: "/XObject<</I 10 0 R>>/ExtGState<</T<</ca 0.5>>>>",
      objects: {
        10: jpegImage(jpeg, 800, 1200, image),
        11: stream(
          "\x60",
          "/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray",
        ),
      },
    });

  test.each([
    ["upright", {}],
    [
      "grey",
      {
        jpeg: await sheet().toColourspace("b-w").jpeg().toBuffer(),
        image: "/ColorSpace/DeviceGray",
      },
    ],
    ["mirrored", { content: "200 0 0 -300 0 300 cm /I Do" }],
    ["sideways", { content: "0 300 -200 0 200 0 cm /I Do" }],
    ["on a turned page", { page: "/Rotate 270" }],
    [
      "with an EXIF rotation, which PDF ignores",
      { jpeg: await sheet().withMetadata({ orientation: 6 }).jpeg().toBuffer() },
    ],
    [
      "with a profile inside, which PDF ignores",
      { jpeg: await sheet().withIccProfile("p3").jpeg().toBuffer() },
    ],
    ["over invisible text", { content: "BT 3 Tr /F 9 Tf (ocr) Tj ET 200 0 0 300 0 0 cm /I Do" }],
  ])("%s is scaled, to the same picture as rendering gives", async (_, parts) => {
    const source = jpegPage(parts);
    const rendering = vi.spyOn(ports.rasterizer, "renderPage");
    const scaled = await picture(source, "balanced");
    expect(rendering).not.toHaveBeenCalled();
    vi.spyOn(ports.rasterizer, "scaleJpeg").mockRejectedValue(new Error("RasterizerFailed"));
    const rendered = await picture(source, "balanced");
    expect(rendering).toHaveBeenCalledOnce();
    expect(worstDifference(scaled.path, rendered.path, FINE)).toBeLessThan(15);
    expect(worstDifference(source, scaled.path, FINE)).toBeLessThan(15);
  });

  test.each([
    [
      "in CMYK",
      {
        jpeg: await sheet().toColourspace("cmyk").jpeg().toBuffer(),
        image: "/ColorSpace/DeviceCMYK/Decode[1 0 1 0 1 0 1 0]",
      },
    ],
    ["inverted by Decode", { image: "/ColorSpace/DeviceRGB/Decode[1 0 1 0 1 0]" }],
    ["masked", { image: "/ColorSpace/DeviceRGB/SMask 11 0 R" }],
    [
      "in a calibrated space",
      {
        image:
          "/ColorSpace[/CalRGB<</WhitePoint[0.95 1 1.09]/Gamma[2.2 2.2 2.2]/Matrix[.41 .21 .02 .36 .72 .12 .18 .07 .95]>>]",
      },
    ],
    ["half transparent", { content: "/T gs 200 0 0 300 0 0 cm /I Do" }],
    ["cropped", { page: "/CropBox[0 150 200 300]" }],
    ["under a black box", { content: "q 200 0 0 300 0 0 cm /I Do Q 0 0 99 99 re f" }],
  ])("%s keeps its colours as a picture", async (_, parts) => {
    const source = jpegPage(parts);
    const [before, after] = [source, (await picture(source)).path].map((path) =>
      colourAt(render(path)[0], 0.05, 0.03),
    );
    before.forEach((level, channel) => expect(Math.abs(level - after[channel])).toBeLessThan(40));
  });
});

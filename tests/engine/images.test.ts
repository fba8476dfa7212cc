import { readFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { afterEach, describe, expect, test, vi } from "vitest";
import { ports, run } from "../support/engine";
import { encrypt, save, scanImage } from "../support/fixtures";
import { flateImage, pageWithImage, photoJpeg, photoSamples } from "../support/images";
import { jpegQualities } from "../support/jpegQualities";
import { form, jpegImage, onePage, stream } from "../support/rawPdf";
import { imagesOf, laidBare, qpdfSeverity, textOf, worstDifference } from "../support/readers";

const SIDE = 600;
const [grey, rgb, cmyk] = [1, 3, 4].map((channels) => photoSamples(SIDE, SIDE, channels));
const jpeg = await photoJpeg(SIDE, SIDE);
const photo = jpegImage(jpeg, SIDE, SIDE);
const flate = (samples: Uint8Array, entries?: string) => flateImage(samples, SIDE, SIDE, entries);
const balanced = (path: string, more = {}) => run(path, "compress", more);
afterEach(() => vi.restoreAllMocks());

async function expectShrunk(source: string, tolerance = 10) {
  const copy = await balanced(source);
  expect(imagesOf(copy.path)[0]).toMatchObject({ width: 300, height: 300, encoding: "jpeg" });
  expect(copy).toMatchObject({ rasterized: false, limitations: ["imagesShrunk"], samplePage: 0 });
  expect(textOf(copy.path)).toBe(textOf(source));
  expect(worstDifference(source, copy.path, { size: 600, tile: 20 })).toBeLessThan(tolerance);
  expect(qpdfSeverity(copy.path)).toBe(0);
  return copy;
}

async function expectLeft(source: string) {
  const copy = await balanced(source);
  expect(copy.limitations).toEqual([]);
  expect(imagesOf(copy.path)).toEqual(imagesOf(source));
  expect(worstDifference(source, copy.path)).toBe(0);
}

describe("an image is shrunk where it stands, in its own colours", async () => {
  const palette = photoSamples(256, 1).toString("hex");
  const tint = "<</FunctionType 2/Domain[0 1]/N 1/C0[1 1 1]/C1[0.8 0 0.3]>>";
  const profile = (await sharp(await sharp(jpeg).withIccProfile("p3").toBuffer()).metadata()).icc!;
  const cmykJpeg = await sharp(jpeg).toColourspace("cmyk").jpeg({ quality: 95 }).toBuffer();
  const wide = Buffer.from([...rgb].flatMap((level) => [level, 255 - level]));

  test.each([
    ["a JPEG", photo],
    ["an inverted JPEG", jpegImage(jpeg, SIDE, SIDE, "/ColorSpace/DeviceRGB/Decode[1 0 1 0 1 0]")],
    ["RGB samples", flate(rgb)],
    ["grey samples", flate(grey, "/ColorSpace/DeviceGray")],
    ["inverted grey", flate(grey, "/ColorSpace/DeviceGray/Decode[1 0]")],
    ["16 bits", flate(wide, "/ColorSpace/DeviceRGB/BitsPerComponent 16")],
    ["a palette", flate(grey, `/ColorSpace[/Indexed/DeviceRGB 255<${palette}>]`)],
    ["Lab", flate(rgb, "/ColorSpace[/Lab<</WhitePoint[0.96 1 0.82]/Range[-40 40 -40 40]>>]")],
    ["a spot colour", flate(grey, `/ColorSpace[/Separation/Rose/DeviceRGB${tint}]`)],
  ])("%s", async (_, image) => void (await expectShrunk(pageWithImage(image))));

  test.each([
    ["CMYK samples", flate(cmyk, "/ColorSpace/DeviceCMYK")],
    [
      "Adobe's inverted CMYK JPEG",
      jpegImage(cmykJpeg, SIDE, SIDE, "/ColorSpace/DeviceCMYK/Decode[1 0 1 0 1 0 1 0]"),
    ],
  ])(
    "%s, which readers convert each in its own way",
    async (_, image) => void (await expectShrunk(pageWithImage(image), 45)),
  );

  test("a wide-colour photo keeps its profile", async () => {
    const image = jpegImage(jpeg, SIDE, SIDE, "/ColorSpace[/ICCBased 11 0 R]");
    const copy = await expectShrunk(
      pageWithImage(image, { objects: { 11: stream(profile, "/N 3") } }),
      5,
    );
    expect(imagesOf(copy.path)[0].colour).toBe("icc");
    expect(jpegQualities(copy.path)).toEqual([75]);
  });

  test("under a grey output intent it is not DeviceRGB, which PDF/A forbids there", async () => {
    const catalog = "/OutputIntents[<</S/GTS_PDFA1/DestOutputProfile 11 0 R>>]";
    const source = pageWithImage(flate(grey, "/ColorSpace/DeviceGray"), {
      catalog,
      objects: { 11: stream("grey", "/N 1") },
    });
    expect(laidBare((await expectShrunk(source)).path)).not.toContain("DeviceRGB");
    expect(laidBare((await balanced(source, { preset: "smallest" })).path)).not.toContain(
      "DeviceRGB",
    );
  });

  test("nor in a PDF/A file with no output intent", async () => {
    const xmp = stream(
      '<x:xmpmeta><rdf:Description pdfaid:part="2" pdfaid:conformance="B"/></x:xmpmeta>',
      "/Type/Metadata",
    );
    const source = pageWithImage(flate(grey, "/ColorSpace/DeviceGray"), {
      catalog: "/Metadata 11 0 R",
      objects: { 11: xmp },
    });
    expect(laidBare((await expectShrunk(source)).path)).toContain("CalRGB");
  });

  test("in a protected file", async () => {
    const source = save(encrypt(readFileSync(pageWithImage(flate(rgb))), { user: "open" }));
    const copy = await balanced(source, { password: "open" });
    expect(imagesOf(copy.path, "open")).toMatchObject([{ width: 300 }]);
    expect(worstDifference(source, copy.path, { password: "open" })).toBeLessThan(10);
  });

  test("on a layer that is off, where it stays hidden and whole", async () => {
    const source = pageWithImage(flate(rgb, "/ColorSpace/DeviceRGB/OC 11 0 R"), {
      catalog: "/OCProperties<</OCGs[11 0 R]/D<</OFF[11 0 R]>>>>",
      objects: { 11: "<</Type/OCG/Name(L)>>" },
    });
    const copy = await balanced(source);
    expect(copy.limitations).toEqual(["imagesShrunk"]);
    expect(worstDifference(source, copy.path)).toBe(0);
  });

  test("written straight into the page's content", async () => {
    const image = `BI /W ${SIDE}/H ${SIDE}/BPC 8/CS/RGB/F/Fl ID ${deflateSync(rgb).toString("latin1")}\nEI`;
    await expectShrunk(
      onePage({ content: `q 144 0 0 144 20 20 cm ${image} Q BT /F 20 Tf 20 250 Td (Hello) Tj ET` }),
    );
  });
});

describe("transparency stays", () => {
  const masked = (entries = "") =>
    pageWithImage(flate(rgb, "/ColorSpace/DeviceRGB/SMask 11 0 R"), {
      objects: { 11: flate(photoSamples(SIDE, SIDE, 1, 4), `/ColorSpace/DeviceGray${entries}`) },
    });

  test.each(["", "/Decode[1 0]", "/Matte[0 0 0]"])(
    "with a soft mask %s, which shrinks too",
    async (entries) => {
      const copy = await expectShrunk(masked(entries));
      expect(imagesOf(copy.path)[1]).toMatchObject({ width: 300, height: 300, colour: "gray" });
    },
  );

  test("with a one-bit soft mask, which keeps every pixel", async () => {
    const bits = flateImage(grey, 2400, 1200, "/ColorSpace/DeviceGray/BitsPerComponent 1");
    const copy = await expectShrunk(
      pageWithImage(flate(rgb, "/ColorSpace/DeviceRGB/SMask 11 0 R"), { objects: { 11: bits } }),
    );
    expect(imagesOf(copy.path)[1]).toMatchObject({ width: 2400, height: 1200 });
  });

  test("where four pixels colour a large mask, and keep their colours", async () => {
    const corners = Buffer.from("ff000000ff000000ffffff00", "hex");
    const source = pageWithImage(flateImage(corners, 2, 2, "/ColorSpace/DeviceRGB/SMask 11 0 R"), {
      objects: { 11: flate(grey, "/ColorSpace/DeviceGray") },
    });
    const copy = await balanced(source);
    expect(imagesOf(copy.path)).toMatchObject([{ width: 2, encoding: "image" }, { width: 300 }]);
    expect(worstDifference(source, copy.path, { size: 600, tile: 20 })).toBeLessThan(10);
  });

  test("with a stencil mask", async () => {
    const stencil = stream("\xf0".repeat(8), "/Subtype/Image/Width 8/Height 8/ImageMask true");
    await expectShrunk(
      pageWithImage(flate(rgb, "/ColorSpace/DeviceRGB/Mask 11 0 R"), { objects: { 11: stencil } }),
    );
  });

  test("with a colour key, whose exact colours a JPEG would lose", () =>
    expectLeft(pageWithImage(flate(rgb, "/ColorSpace/DeviceRGB/Mask[0 110 0 255 0 255]"))));
});

describe("an image gets the pixels of its largest use", () => {
  const widthIn = async (parts) =>
    imagesOf((await balanced(pageWithImage(photo, parts))).path)[0].width;

  test.each([
    [
      "drawn twice",
      { content: "q 36 0 0 36 0 0 cm /I Do Q 0 96 -96 0 150 100 cm /I Do BT /F 9 Tf (a) Tj ET" },
      200,
    ],
    [
      "inside a scaled form",
      {
        content: "2 0 0 2 0 0 cm /X Do BT /F 9 Tf (a) Tj ET",
        resources: "/XObject<</X 11 0 R>>",
        objects: {
          11: form(
            "24 0 0 24 0 0 cm /I Do",
            "0 0 99 99",
            "/Matrix[2 0 0 2 0 0]/Resources<</XObject<</I 10 0 R>>>>",
          ),
        },
      },
      200,
    ],
    ["with a user unit", { page: "/UserUnit 1.5" }, 450],
    ["and never more than it has", { page: "/UserUnit 3" }, SIDE],
  ])("%s", async (_, parts, width) => expect(await widthIn(parts)).toBe(width));

  test("a camera's photo on a giant page counts as A4, with a page number or without", async () => {
    const source = pageWithImage(jpegImage(await photoJpeg(1500, 2000), 1500, 2000), {
      page: "/MediaBox[0 0 1500 2000]",
      content: "q 1500 0 0 2000 0 0 cm /I Do Q BT /F 60 Tf 99 99 Td (Page 1) Tj ET",
    });
    const copy = await balanced(source);
    expect(imagesOf(copy.path)).toMatchObject([{ width: 1240, height: 1654 }]);
    expect(textOf(copy.path)).toContain("Page 1");
  });

  test("a screenshot that is too long for one JPEG keeps the preset's resolution", async () => {
    const long = await scanImage(1, 300, 26_000).jpeg({ quality: 94 }).toBuffer();
    const source = pageWithImage(jpegImage(long, 300, 26_000), {
      page: "/MediaBox[0 0 96 8320]",
      content: "96 0 0 8320 0 0 cm /I Do",
    });
    const copy = await balanced(source);
    expect(imagesOf(copy.path).map(({ width }) => width)).toEqual([200, 200]);
    expect(worstDifference(source, copy.path, { size: 8320, tile: 48 })).toBeLessThan(15);
  });
});

test("a barcode that is stored as a photo keeps 300 dpi", async () => {
  const bars = photoSamples(200, 1, 1).map((level) => (level % 2) * 255);
  const code = await sharp(bars, { raw: { width: 200, height: 1, channels: 1 } })
    .resize(1800, 600, { kernel: "nearest", fit: "fill" })
    .jpeg({ quality: 98 })
    .toBuffer();
  const content = "144 0 0 48 9 9 cm /I Do";
  const copy = await balanced(pageWithImage(jpegImage(code, 1800, 600), { content }));
  expect(imagesOf(copy.path)).toMatchObject([{ width: 600, height: 200 }]);
});

describe("a small image is judged as it is seen, through its mask:", async () => {
  const bars = photoSamples(200, 1, 1).map((level) => (level % 2) * 255);
  const code = await sharp(bars, { raw: { width: 200, height: 1, channels: 1 } })
    .resize(1800, 600, { kernel: "nearest", fit: "fill" })
    .toColourspace("b-w")
    .raw()
    .toBuffer();
  const widthOf = async (levels: (bar: number, noise: number) => number) => {
    const colours = photoSamples(1800, 600, 1).map((noise, at) => levels(code[at], noise));
    const source = pageWithImage(
      flateImage(colours, 1800, 600, "/ColorSpace/DeviceGray/SMask 11 0 R"),
      {
        content: "144 0 0 48 9 9 cm /I Do",
        objects: { 11: flateImage(code, 1800, 600, "/ColorSpace/DeviceGray") },
      },
    );
    return imagesOf((await balanced(source)).path)[0].width;
  };

  test("dark bars on nothing are a barcode", async () => {
    expect(await widthOf((_, noise) => noise >> 2)).toBe(600);
  });

  test("a pale logo that is black where it does not show is none", async () => {
    expect(await widthOf((bar, noise) => (bar ? 192 : 0) + (noise >> 2))).toBe(300);
  });
});

describe("an image is left as it is", () => {
  const claimsJpx = (entries = "") =>
    stream(
      rgb.subarray(0, 90_000),
      `/Subtype/Image/Width ${SIDE}/Height ${SIDE}/Filter/JPXDecode/ColorSpace/DeviceRGB/BitsPerComponent 8${entries}`,
    );

  test("when under 15% would be saved", async () => {
    const light = await sharp(jpeg).resize(300).jpeg({ quality: 75 }).toBuffer();
    await expectLeft(pageWithImage(jpegImage(light, 300, 300)));
  });

  test("when it is a barcode, which a JPEG would blur for little", async () => {
    const cells = photoSamples(100, 100, 1).map((level) => (level % 2) * 255);
    const code = await sharp(cells, { raw: { width: 100, height: 100, channels: 1 } })
      .resize(SIDE, SIDE, { kernel: "nearest" })
      .raw()
      .toBuffer();
    await expectLeft(pageWithImage(flate(code), { content: "48 0 0 48 9 9 cm /I Do" }));
  });

  test("when it is a heat map, whose cells a JPEG would mix", () =>
    expectLeft(pageWithImage(flateImage(photoSamples(50, 50), 50, 50))));

  test("when it is JPEG 2000 with a Decode, on which readers differ", async () => {
    const rendering = vi.spyOn(ports.rasterizer, "renderPage");
    await expectLeft(pageWithImage(claimsJpx("/Decode[1 0 1 0 1 0]")));
    expect(rendering).not.toHaveBeenCalled();
  });

  describe("when it is of ink", () => {
    const ink = flate(cmyk, "/ColorSpace/DeviceCMYK");
    const resources = `/XObject<</I 10 0 R>>/ExtGState<</On<</OP true>>/Off<</op false/OP true>>/Mask<</SMask<</S/Luminosity/G 11 0 R>>>>>>`;
    const drawing = "144 0 0 144 20 20 cm /I Do";
    const group = form(
      drawing,
      "0 0 200 200",
      "/Group<</S/Transparency/CS/DeviceCMYK>>/Resources<</XObject<</I 10 0 R>>>>",
    );
    const page = (content: string) =>
      pageWithImage(ink, { content, resources, objects: { 11: group } });

    test("and overprints", () => expectLeft(page(`/On gs ${drawing}`)));
    test("and makes a soft mask", () => expectLeft(page("/Mask gs 0 0 200 200 re f")));
    test.each(["q /On gs Q", "/On gs /Off gs"])("but not after %s", async (states) => {
      expect((await balanced(page(`${states} ${drawing}`))).limitations).toEqual(["imagesShrunk"]);
    });
  });

  test.each([
    [
      "its JPEG has other colours than it declares",
      jpegImage(jpeg, SIDE, SIDE, "/ColorSpace/DeviceGray"),
    ],
    ["its samples stop short", flate(rgb.subarray(0, rgb.length / 2))],
    ["its JPEG is cut off", jpegImage(jpeg.subarray(0, jpeg.length / 2), SIDE, SIDE)],
    ["it is noise that claims to be JPEG 2000", claimsJpx()],
  ])("when %s", (_, image) => expectLeft(pageWithImage(image)));
});

test.each([
  ["black on white", "/ColorSpace/DeviceGray/BitsPerComponent 1", 0xff],
  ["inverted", "/ColorSpace/DeviceGray/BitsPerComponent 1/Decode[1 0]", 0],
  ["a stencil", "/ImageMask true/BitsPerComponent 1", 0xff],
])("a one-bit image, %s, stays one-bit and keeps every pixel", async (_, entries, ground) => {
  const levels = await sharp(jpeg).resize(2400).blur(12).greyscale().raw().toBuffer();
  const bits = Buffer.alloc(levels.length / 8, ground);
  levels.forEach((level, at) => (bits[at >> 3] ^= level % 16 < 3 ? 0x80 >> (at % 8) : 0));
  const source = pageWithImage(flateImage(bits, 2400, 2400, entries));
  const copy = await balanced(source);
  expect(imagesOf(copy.path)).toMatchObject([{ width: 2400, encoding: "ccitt" }]);
  expect(copy.limitations).toEqual([]);
  expect(worstDifference(source, copy.path, { size: 1500, tile: 1 })).toBe(0);
});

describe("Balanced makes a picture only of a page that is nothing but images", () => {
  const whole = "q 200 0 0 300 0 0 cm /I Do Q";

  test.each([
    [
      "invisible text",
      { content: `${whole} BT 3 Tr /F 9 Tf 9 9 Td (Searchable) Tj ET` },
      "Searchable",
    ],
    [
      "a link",
      {
        content: whole,
        page: "/Annots[<</Subtype/Link/Rect[0 0 9 9]/A<</S/URI/URI(https://example.org)>>>>]",
      },
      "example.org",
    ],
    [
      "a tag",
      { content: whole, catalog: "/StructTreeRoot<</K<</S/Figure/Alt(A garden)>>>>" },
      "A garden",
    ],
  ])("so %s stays, and the scan still shrinks", async (_, parts, kept) => {
    const copy = await balanced(pageWithImage(photo, parts));
    expect(copy).toMatchObject({ rasterized: false, limitations: ["imagesShrunk"] });
    expect(laidBare(copy.path)).toContain(kept);
  });

  function inStrips(objects = {}): string {
    const strips = Array.from({ length: 100 }, (_, row) => row);
    const strip = (row: number) =>
      flateImage(rgb.subarray(row * SIDE * 18, (row + 1) * SIDE * 18), SIDE, 6);
    return onePage({
      content: strips.map((row) => `q 200 0 0 3 0 ${297 - 3 * row} cm /S${row} Do Q`).join(" "),
      resources: `/XObject<<${strips.map((row) => `/S${row} ${10 + row} 0 R`).join("")}>>`,
      objects: { ...Object.fromEntries(strips.map((row) => [10 + row, strip(row)])), ...objects },
    });
  }

  test("such as a scan in strips", async () => {
    const copy = await balanced(inStrips());
    expect(imagesOf(copy.path)).toMatchObject([{ width: 417, height: 625 }]);
    expect(copy).toMatchObject({ rasterized: true, pictureLosses: [] });
  });

  test.each([
    ["cannot be decoded", { 10: jpegImage(jpeg.subarray(0, 5000), SIDE, SIDE) }],
    [
      "shows through a one-bit mask",
      {
        10: flateImage(rgb.subarray(0, 12), 2, 2, "/ColorSpace/DeviceRGB/Mask 200 0 R"),
        200: stream("\xf0".repeat(8), "/Subtype/Image/Width 8/Height 8/ImageMask true"),
      },
    ],
  ])("but not when one of them %s", async (_, objects) => {
    expect((await balanced(inStrips(objects))).rasterized).toBe(false);
  });
});

test("a platform with no image codec gives the same look", async () => {
  const { scaleJpeg } = ports.rasterizer;
  ports.rasterizer.scaleJpeg = undefined;
  await expectShrunk(pageWithImage(photo)).finally(() => (ports.rasterizer.scaleJpeg = scaleJpeg));
});

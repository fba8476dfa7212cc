import { readFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { engine, NEVER, ports, run } from "../support/engine";
import { encrypt, save, scanImage } from "../support/fixtures";
import { edited, form, jpegImage, onePage, onePageBytes, revised, stream } from "../support/rawPdf";
import {
  fieldsOf,
  imagesOf,
  infoOf,
  laidBare,
  qpdfSeverity,
  textOf,
  worstDifference,
} from "../support/readers";

const jpeg = await scanImage(1, 60, 60).jpeg().toBuffer();
const progressive = await scanImage(2, 60, 60).jpeg({ progressive: true }).toBuffer();

function withSegment(file: Buffer, marker: number, text: string, at = 2): Buffer {
  const header = Buffer.from([0xff, marker, 0, text.length + 2]);
  return Buffer.concat([file.subarray(0, at), header, Buffer.from(text), file.subarray(at)]);
}
const withExif = (place: string) => withSegment(jpeg, 0xe1, `Exif\0\0MARK-${place}`);
const xmp = (place: string) => stream(`<x>MARK-${place}</x>`, "/Type/Metadata/Subtype/XML");
const script = (place: string) => `<</S/JavaScript/JS(MARK-${place})>>`;
const box = (type: string, body: string) =>
  `\0\0\0${String.fromCharCode(body.length + 8)}${type}${body}`;
const inline = `BI /W 60/H 60/BPC 8/CS/RGB/F/DCT ID ${withExif("inline").toString("latin1")} EI`;

/** A marker in every hiding place. */
const planted = revised(
  onePageBytes({
    content: `BT /F 20 Tf 20 250 Td (Hello) Tj ET 30 0 0 30 0 0 cm ${["/A", "/B", "/C", "/D"].map((name) => `${name} Do 1 0 0 1 1 0 cm`).join(" ")} /X Do ${inline}`,
    resources: "/XObject<</A 20 0 R/B 21 0 R/C 22 0 R/D 23 0 R/X 24 0 R>>",
    trailer: `/Info 6 0 R/ID[(MARK-id)(MARK-id)]`,
    catalog: `/Metadata 10 0 R/OpenAction${script("open")}/AA<</WC${script("close")}>>/AF[14 0 R]/AcroForm<</Fields[17 0 R]/XFA 19 0 R>>
      /Names<</JavaScript<</Names[(s)${script("document")}]>>/EmbeddedFiles<</Names[(MARK-key)14 0 R]>>>>
      /PieceInfo<</App<</Private(MARK-piece)>>>>/OCProperties<</OCGs[]/D<</Creator(MARK-layers)>>>>/Placed<</Author(MARK-artist)/Title(MARK-artwork)>>/JT<</A(MARK-ticket)>>
      /StructTreeRoot<</K<</S/Figure/Alt(C:\\\\Users\\\\MARK-path)/Info<</Author(MARK-merged)>>>>>>/Threads[<</I<</Author(MARK-thread)>>>>]`,
    page: `/Metadata 11 0 R/Thumb 13 0 R/PieceInfo<</App<</Private(MARK-pagePiece)>>>>/AA<</O${script("page")}>>
      /Annots[16 0 R 17 0 R 18 0 R<</Subtype/Link/Rect[0 0 1 1]/Border[0 0 0]/A<</S/Launch/F(MARK-launch)>>>>
      <</Subtype/Link/Rect[0 0 1 1]/Border[0 0 0]/A<</S/GoToR/D[0/Fit]/F(/C/Users/MARK-folder/a.pdf)>>>>
      <</Subtype/Link/Rect[0 0 1 1]/Border[0 0 0]/A<</S/URI/URI(https://example.com/kept)/Next[${script("next")}]>>>>]`,
    objects: {
      6: "<</Author(MARK-earlierRevision)>>",
      10: xmp("xmp"),
      11: xmp("pageXmp"),
      12: xmp("imageXmp"),
      13: stream("MARK-thumb", "/Width 10/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray"),
      14: "<</Type/Filespec/F(MARK-name.txt)/EF<</F 15 0 R>>>>",
      15: stream("MARK-attachment"),
      16: "<</Subtype/FileAttachment/F 2/Rect[0 0 9 9]/FS<</F(MARK-pinned.txt)/EF<</F 15 0 R>>>>>>",
      17: `<</Subtype/Widget/FT/Btn/T(country)/V/AF/AS/AF/Rect[99 99 120 120]/AP<</N<</AF 25 0 R/AA 25 0 R>>>>/AA<</K${script("field")}>>>>`,
      18: "<</Subtype/Square/Rect[50 150 90 190]/C[1 0 0]/T(MARK-markupAuthor)/M(MARK-date)/IRT<</Subtype/Text/Rect[0 0 1 1]/T(MARK-replied)/StateModel(Review)/Contents(MARK-state)>>/AAPL:AKExtras<</A(MARK-preview)>>>>",
      19: stream("MARK-xfa"),
      20: jpegImage(withExif("exif"), 60, 60, "/ColorSpace/DeviceRGB/Metadata 12 0 R"),
      21: jpegImage(Buffer.concat([jpeg, Buffer.from("MARK-afterTheImage")]), 60, 60),
      22: jpegImage(
        withSegment(
          progressive,
          0xfe,
          "MARK-betweenScans",
          progressive.lastIndexOf("\xff\xda", -1, "latin1"),
        ),
        60,
        60,
      ),
      23: jpegImage(deflateSync(withExif("wrapped")), 60, 60).replace(
        "/DCTDecode",
        "[/FlateDecode/DCTDecode]",
      ),
      24: form("", "0 0 1 1", "/PTEX.FileName(MARK-path)"),
      25: form("0 0 1 1 re f", "0 0 1 1"),
    },
  }),
  {
    6: "<</Title(MARK-title)/Author(MARK-author)/Producer(MARK-producer)/CreationDate(D:2020)/Client(MARK-custom)>>",
  },
);
const markersIn = (path: string, password?: string) => [
  ...new Set(laidBare(path, password).match(/MARK-\w+/g)),
];

test.each(["metadata", "signingReady"])(
  "%s leaves no marker, and the page as it was",
  async (workflow) => {
    const source = save(planted);
    expect(markersIn(source).length).toBeGreaterThan(25);
    const copy = await run(source, workflow, { includeAnnotations: false });
    expect(markersIn(copy.path)).toEqual([]);
    expect(laidBare(copy.path)).not.toMatch(/JavaScript|Launch|CreationDate/);
    expect(laidBare(copy.path)).toContain("example.com/kept");
    expect(laidBare(copy.path)).toContain("/Producer ()");
    expect(worstDifference(source, copy.path)).toBe(0);
    expect(qpdfSeverity(copy.path)).toBe(0);
    expect(copy.limitations).toEqual(
      expect.arrayContaining([
        "xfaRemoved",
        "attachmentsRemoved",
        "scriptsRemoved",
        "notRedaction",
      ]),
    );
  },
);

test("a JPEG is cut, not encoded again, and fields stay", async () => {
  const copy = await run(save(planted), "metadata");
  expect(laidBare(copy.path)).toContain(jpeg.toString("latin1"));
  expect(fieldsOf(copy.path)).toMatchObject([{ fullname: "country", value: "/AF" }]);
});

test("a JPEG 2000 loses its XML and keeps its picture", async () => {
  const file =
    box("jP  ", "\r\n\x87\n") +
    box("xml ", "MARK-box") +
    box("jp2c", "\xff\x4f\xff\x64\0\x0c\0\x01MARK-com\xff\x90the picture");
  const copy = await run(
    onePage({
      content: "/I Do",
      resources: "/XObject<</I 10 0 R>>",
      objects: { 10: stream(file, "/Subtype/Image/Filter/JPXDecode") },
    }),
    "metadata",
  );
  expect(markersIn(copy.path)).toEqual([]);
  expect(laidBare(copy.path)).toContain("\xff\x90the picture");
});

test("the file's ID goes, unless the key is made from it", async () => {
  const idOf = (path: string) => /\/ID \[<(\w+)>/.exec(laidBare(path))?.[1];
  const id = Buffer.from("MARK-id").toString("hex");
  expect(idOf(save(planted))).toBe(id);
  for (const [source, isKept] of [
    [planted, false],
    [encrypt(planted), false],
    [encrypt(planted, { bits: 128 }), true],
  ]) {
    const copy = await run(save(source), "metadata");
    expect(idOf(copy.path) === id).toBe(isKept);
    expect(markersIn(copy.path)).toEqual([]);
    expect(textOf(copy.path)).toContain("Hello");
    expect(infoOf(copy.path).Author).toBeUndefined();
  }
});

test("the report lists what is there, and nothing once it is cleared", async () => {
  const source = save(edited(planted, "MARK-author", "\xef\xbb\xbfZo\xc3\xab Roe"));
  const report = await engine.findMetadata({ path: source }, NEVER);
  expect(report.properties).toEqual(
    expect.arrayContaining([
      { key: "Author", value: "Zoë Roe" },
      { key: "Client", value: "MARK-custom" },
    ]),
  );
  expect(report.attachments.toSorted()).toEqual(["MARK-name.txt", "MARK-pinned.txt"]);
  expect(report.markupAuthors).toEqual(["MARK-markupAuthor", "MARK-replied"]);
  expect(Object.values(report.found)).not.toContain(false);

  const cleared = await engine.findMetadata({ path: (await run(source, "metadata")).path }, NEVER);
  expect(cleared).toMatchObject({ properties: [], attachments: [], markupAuthors: [] });
  expect(Object.values(cleared.found)).not.toContain(true);
});

const link = (action: string, entries = "") =>
  `<</Subtype/Link/Rect[0 0 1 1]/Border[0 0 0]/A<<${action}>>${entries}>>`;
const withImage = (image: string) =>
  onePage({
    content: "99 0 0 99 0 0 cm /I Do",
    resources: "/XObject<</I 10 0 R>>",
    objects: { 10: image },
  });

test.each(["metadata", "signingReady"])(
  "%s leaves no attachment's name, no folder and no private entry",
  async (workflow) => {
    const source = onePage({
      catalog: `/Company(MARK-catalog)/URI<</Base(file:///home/MARK-base/)>>/Lang(en)
        /Names<</Ours<</Names[(a)(MARK-tree)]>>>>/ViewerPreferences<</FitWindow true>>`,
      page: `/Scanner(MARK-page)/Tabs/S/Annots[
        ${link("/S/GoToE/D[0/Fit]/T<</R/C/N(MARK-attached.pdf)>>", "/Contents(MARK-described)")}
        ${link("/S/GoToR/D[0/Fit]/F<</F(../../MARK-above/offer.pdf)/UF(D:\\\\MARK-drive\\\\offer.pdf)>>")}
        ${link("/S/GoToR/D[0/Fit]/F(exhibits/one.pdf)", "/Signer<</Id(MARK-annotation)>>")}
        ${link("/S/URI/URI(file:///C:/MARK-address/a.docx)", "/Contents(C:/MARK-contents/a.docx)")}
        ${link("/S/URI/URI(\\\\\\\\MARK-server\\\\a.docx)")}
        ${link("/S/URI/URI(https://example.com/home/kept)")}
        ${link("/S/URI/URI(/help/kept)")}
        ${link("/S/Rendition/R<</S/MR/N(MARK-clip)/C<</S/MCD/D 11 0 R>>>>")}
        <</Subtype/RichMedia/Rect[0 0 1 1]/RichMediaContent<</Assets<</Names[(MARK-asset)11 0 R]>>
          /Configurations[<</Instances[<</Asset 11 0 R/Params<</FlashVars(MARK-source)>>>>]>>]>>>>
        <</Subtype/3D/Rect[0 0 1 1]/3DD 10 0 R>>]`,
      objects: {
        10: stream("the model", "/Subtype/U3D/OnInstantiate 12 0 R"),
        11: "<</F(MARK-film.mp4)/Desc(MARK-description)/EF<</F 12 0 R>>>>",
        12: stream("MARK-script"),
      },
    });
    expect(markersIn(source)).toHaveLength(18);
    const copy = await run(source, workflow);
    expect(markersIn(copy.path)).toEqual([]);
    const kept = ["(offer.pdf)", "(exhibits/one.pdf)", "/home/kept)", "(/help/kept)", "the model"];
    for (const needed of [...kept, "/Lang (en)", "/FitWindow", "/Tabs"]) {
      expect(laidBare(copy.path)).toContain(needed);
    }
    expect(qpdfSeverity(copy.path)).toBe(0);
    expect(copy.limitations).toContain("localLinksCut");
  },
);

test("no private entry stays in a bookmark, an action, a font or the like, nor a path in a name", async () => {
  const source = onePage({
    content: "BT /Own 20 Tf 20 250 Td (Hello) Tj ET",
    resources: `/By(MARK-resources)
      /Font<</Type/Font/Own<</Type/Font/Subtype/Type1/BaseFont/Courier/By(MARK-font)>>>>`,
    catalog: `/ViewerPreferences<</Duplex/Simplex/By(MARK-preferences)>>/MarkInfo<</By(MARK-marked)>>
      /Outlines 10 0 R/StructTreeRoot<</K[<</S/Figure/T(C:/MARK-tag/a.png)>><</S/Sect/T(Terms)>>]>>`,
    page: `/Annots[${link("/S/URI/URI(https://example.com/kept)/By(MARK-action)", "/NM(MARK-id)")}
      ${link("/S/Rendition/R<</S/MR/N(From C:/MARK-clip/a.mp4)>>")}]`,
    objects: {
      10: "<</First 11 0 R/Last 11 0 R>>",
      11: "<</Title(Annex)/Parent 10 0 R/Dest[3 0 R/Fit]/By(MARK-bookmark)>>",
    },
  });
  expect(markersIn(source)).toHaveLength(9);
  const copy = await run(source, "metadata");
  expect(markersIn(copy.path)).toEqual([]);
  for (const needed of ["/Courier", "/Simplex", "(Terms)", "com/kept", "(Annex)", "/Dest"]) {
    expect(laidBare(copy.path)).toContain(needed);
  }
  expect(worstDifference(source, copy.path)).toBe(0);
});

test("Signing-Ready reads a restricted scan once, and cleans it", async () => {
  const long = await scanImage(4, 600, 600).jpeg({ quality: 100 }).toBuffer();
  const bytes = onePageBytes({
    content: "99 0 0 99 0 0 cm /I Do 1 0 0 1 1 0 cm /J Do",
    resources: "/XObject<</I 10 0 R/J 11 0 R>>",
    objects: { 10: jpegImage(long, 600, 600), 11: jpegImage(withExif("restricted"), 60, 60) },
  });
  const source = save(encrypt(bytes));
  let bytesRead = 0;
  const { openRead } = ports.files;
  const spy = vi.spyOn(ports.files, "openRead").mockImplementation(async (path) => {
    const file = await openRead(path);
    const read = (offset: number, length: number) => {
      bytesRead += path === source ? length : 0;
      return file.read(offset, length);
    };
    return { ...file, read };
  });
  const copy = await run(source, "signingReady").finally(() => spy.mockRestore());
  expect(bytesRead).toBeLessThan(1.7 * long.length);
  expect(markersIn(copy.path)).toEqual([]);
  expect(readFileSync(copy.path).includes(long)).toBe(true);
  expect(worstDifference(source, copy.path)).toBe(0);
});

test("nothing runs unasked, while buttons work and the file opens at its page", async () => {
  const print = "<</S/Named/N/Print>>";
  for (const parts of [
    { catalog: `/OpenAction${print}` },
    { catalog: `/OpenAction<</S/GoTo/D[3 0 R/Fit]/Next${print}>>` },
    { catalog: `/AA<</WC${print}>>` },
    { page: `/AA<</O${print}>>` },
    { page: `/Annots[<</Subtype/Screen/Rect[0 0 1 1]/AA<</PV${print}>>>>]` },
  ]) {
    const copy = await run(onePage(parts), "metadata");
    expect(laidBare(copy.path)).not.toContain("/Print");
    expect(copy.limitations).toContain("scriptsRemoved");
  }
  const harmless = onePage({
    catalog: "/OpenAction<</S/GoTo/D[3 0 R/Fit]>>/AA<<>>",
    page: `/Annots[${link("/S/Named/N/Print")}]`,
  });
  const copy = await run(harmless, "metadata");
  expect(laidBare(copy.path)).toMatch(/\/OpenAction[^]*\/GoTo[^]*\/Print/);
  expect(copy.limitations).toEqual(["notRedaction"]);
});

test("a second JPEG goes from the end of a long first one, which stays whole", async () => {
  const long = await scanImage(3, 1200, 1200).jpeg({ quality: 100 }).toBuffer();
  expect(long.length).toBeGreaterThan(600_000);
  const source = withImage(jpegImage(Buffer.concat([long, withExif("second")]), 1200, 1200));
  const copy = await run(source, "metadata");
  expect(markersIn(copy.path)).toEqual([]);
  expect(readFileSync(copy.path).includes(long)).toBe(true);
});

test("a deflated JPEG is deflated again", async () => {
  const blank = await sharp({
    create: { width: 2000, height: 2000, channels: 3, background: "#eee" },
  })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const wrapped = deflateSync(withSegment(blank, 0xfe, "MARK-scanner"));
  const source = withImage(
    jpegImage(wrapped, 2000, 2000).replace("/DCTDecode", "[/FlateDecode/DCTDecode]"),
  );
  const copy = await run(source, "metadata");
  expect(copy.sizeBytes).toBeLessThan(blank.length / 10);
  expect(imagesOf(copy.path)).toMatchObject([{ encoding: "jpeg" }]);
  expect(worstDifference(source, copy.path)).toBe(0);
});

test("the report names what only the XMP holds, and an invoice", async () => {
  const packet = `<rdf:Description xmlns:d="http://purl.org/dc/elements/1.1/" xmp:CreateDate="2024-03-05T14:30:00+01:00">
    <d:creator><rdf:Seq><rdf:li>Zo\xc3\xab &amp; Co</rdf:li><rdf:li>Ren&#xE9;</rdf:li></rdf:Seq></d:creator>
    <d:title><rdf:Alt><rdf:li xml:lang="x-default">Offer</rdf:li></rdf:Alt></d:title></rdf:Description>`;
  const path = onePage({
    catalog: "/Metadata 10 0 R/AF[<</F(factur-x.xml)/EF<</F 11 0 R>>>>]",
    trailer: "/Info 6 0 R",
    objects: { 6: "<</Title(Offer)>>", 10: stream(packet), 11: stream("<Invoice/>") },
  });
  expect(await engine.findMetadata({ path }, NEVER)).toMatchObject({
    isInvoice: true,
    properties: [
      { key: "Title", value: "Offer" },
      { key: "Author", value: "Zoë & Co, René" },
      { key: "CreationDate", value: "D:20240305143000+01'00'" },
    ],
  });
});

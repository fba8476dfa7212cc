import { truncateSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { Pacer } from "@/engine/pdf/pacer";
import { readDocument } from "@/engine/pdf/reader";
import { LIMITS } from "@/rules/limits";
import { engine, ports, run } from "../support/engine";
import { encrypt, formPdf, save, textPdf, throughQpdf } from "../support/fixtures";
import { edited, onePage, onePageBytes, rawPdf, revised, stream } from "../support/rawPdf";
import { colourAt, infoOf, laidBare, qpdfSeverity, render, textOf } from "../support/readers";

const text = Buffer.from(await textPdf());
const packed = Buffer.from(throughQpdf(text, "--object-streams=generate"));
const rc4 = encrypt(text, { bits: 128 });
const noIndex = (file: Uint8Array) => edited(file, /startxref\s+\d+/g, "startxref\n7");
const failure = (bytes: Uint8Array | string) =>
  run(save(bytes), "flatten").then(
    () => "none",
    (error) => error.message,
  );

const RED = "/Subtype/Image/Width 1/Height 1/ColorSpace/DeviceRGB/BitsPerComponent 8";
const withImage = (image: string) =>
  onePageBytes({
    content: "200 0 0 300 0 0 cm /I Do",
    resources: "/XObject<</I 10 0 R>>",
    objects: { 10: image },
  });

describe("a comment may stand wherever white space may", () => {
  const image = stream("\xff\0\0", RED);
  const clean = withImage(image);
  /** Of the same length, so that the index stays right. */
  const inHeader = edited(withImage(`      ${image}`), "10 0 obj\n      ", "10%a\n0%b\nobj%c\n");
  const files = Object.entries({
    "before the data": withImage(image.replace(">>", ">>\n% a remark")),
    "at length before the data": withImage(image.replace(">>", `>>%${"-".repeat(9000)}`)),
    "after the data": withImage(image.replace("endstream", "% a remark\nendstream % more")),
    "in a dictionary": withImage(image.replace("/Width ", "/Width%>>\r")),
    "in a reference": withImage(image.replace("/Width", "/Zz 9%a\n0%b\nR/Width")),
    "in an object's header": inHeader,
    "in the index": edited(clean, /^(xref|10 1|trailer|startxref)$/gm, "$1 % a remark"),
  });

  test.each(
    files.flatMap(([place, bytes]) => [
      [place, bytes],
      [`${place}, with a broken index`, edited(bytes, /\d+\n%%EOF/, "7\n%%EOF")],
    ]),
  )("%s", async (_, bytes) => {
    const copy = await run(save(bytes), "flatten");
    expect(colourAt(render(copy.path, { size: 30 })[0]!, 0.5, 0.5)).toEqual([255, 0, 0]);
    expect(laidBare(copy.path)).not.toContain("remark");
  });
});

test("a long file of another kind is refused from its first bytes", async () => {
  let bytesRead = 0;
  const read = (_: number, length: number) => (
    (bytesRead += length),
    Buffer.alloc(length, "word ")
  );
  const opening = { password: undefined, randomBytes: ports.randomBytes, pacer: new Pacer() };
  const file = { size: LIMITS.sourceBytes, read, close() {} };
  await expect(readDocument(file, opening)).rejects.toThrow("NotAPdf");
  expect(bytesRead).toBeLessThan(100_000);
});

describe("a flawed file gives the same copy as a clean one", () => {
  test.each([
    ["a wrong startxref", noIndex(text)],
    ["shifted offsets", edited(text, "\n", "\n% pushed along\n")],
    ["junk before the header", Buffer.concat([Buffer.from("\ufeffHTTP/1.1 200 OK\r\n\r\n"), text])],
    ["padding after the end", Buffer.concat([text, Buffer.alloc(9000)])],
    ["no index or trailer at all", text.subarray(0, text.indexOf("\nxref"))],
    ["wrong stream lengths", edited(text, /\/Length \d/g, "/Length 1")],
    ["object streams and a wrong startxref", noIndex(packed)],
    ["encrypted object streams and a wrong startxref", noIndex(encrypt(packed))],
    ["encryption that states no version", edited(rc4, "/V 2", "    ")],
    ["encryption that names no handler", edited(rc4, "/Filter /Standard", " ".repeat(17))],
    ["encryption that states a wrong key length", edited(rc4, "/Length 128 /O", "/Length  56 /O")],
    ["a last line that was cut off", packed.subarray(0, -8)],
    ["no first line", text.subarray(text.indexOf("\n") + 1)],
    ["a spoilt first line", edited(packed, "%PDF-", "%XYZ-")],
    ["a linearized layout", throughQpdf(text, "--linearize")],
  ])("%s", async (_, bytes) => {
    const copy = await run(save(bytes), "flatten");
    expect(qpdfSeverity(copy.path)).toBe(0);
    expect(textOf(copy.path)).toBe(textOf(save(text)));
  });

  test.each([
    [
      "a lower-case escape in a name",
      {
        content: "BT /F#e9 20 Tf 20 250 Td (Hello) Tj ET",
        resources: "/Font<</F#e9 5 0 R/Unused 5 0 R>>",
      },
    ],
    [
      "a name that holds an escaped #",
      {
        content: "BT /A#2341 20 Tf 20 250 Td (Hello) Tj ET",
        resources: "/Font<</A#2341 5 0 R/AA 9 0 R>>",
      },
    ],
    ["a doubled sign, a stray word and a key with no value", { page: "/A --5/B nan/C/D/E" }],
    ["an empty name before the end of a dictionary", { page: "/Odd<</A/>>" }],
    [
      "a length that is its own stream",
      { objects: { 4: "<</Length 4 0 R>>\nstream\nBT /F 9 Tf 9 9 Td (Hello) Tj ET\nendstream" } },
    ],
    [
      "references that go round in a circle",
      { page: "/Odd 10 0 R", objects: { 10: "11 0 R", 11: "10 0 R" } },
    ],
    ["a page count that is too high", { objects: { 2: "<</Type/Pages/Count 4/Kids[3 0 R]>>" } }],
    ["a reference to an annotation that was deleted", { page: "/Annots[77 0 R]" }],
    ["a page among the fields", { catalog: "/AcroForm<</Fields[3 0 R]>>" }],
    [
      "binary text in its first operator",
      {
        content: `/Span<</ActualText(\xfe\xff${"a".repeat(70)})>>BDC EMC BT /F 9 Tf 9 9 Td (Hello) Tj ET`,
      },
    ],
    [
      "a page tree that lists itself",
      { objects: { 2: "<</Type/Pages/Count 1/Kids[3 0 R 2 0 R]>>" } },
    ],
    [
      "fields that are their own kids",
      {
        catalog: "/AcroForm<</Fields[10 0 R]>>",
        objects: { 10: "<</T(a)/Parent 10 0 R/Kids[10 0 R]>>" },
      },
    ],
    [
      "a form that draws itself",
      {
        content: "/X Do",
        resources: "/XObject<</X 10 0 R>>",
        objects: {
          10: stream("/X Do BT /F 9 Tf 9 9 Td (Hello) Tj ET", "/Subtype/Form/BBox[0 0 99 99]"),
        },
      },
    ],
    [
      "deflated content with no checksum",
      {
        objects: {
          4: stream(
            deflateSync("BT /F 9 Tf 9 9 Td (Hello) Tj ET").subarray(0, -4),
            "/Filter/FlateDecode",
          ),
        },
      },
    ],
  ])("%s", async (_, parts) => {
    const source = onePage(parts);
    expect((await engine.analyze(source)).textCharsPerPage).toBe(5);
    const copy = await run(source, "flatten");
    expect(infoOf(copy.path).Pages).toBe("1");
    expect(textOf(copy.path)).toContain("Hello");
  });

  test("a null among the parts of the content", async () => {
    const copy = await run(
      save(edited(onePageBytes(), "/Contents 4 0 R", "/Contents[null 4 0 R]")),
      "flatten",
    );
    expect(qpdfSeverity(copy.path)).toBe(0);
    expect(textOf(copy.path)).toContain("Hello");
  });

  test("an index that leads back to itself", async () => {
    const file = onePageBytes();
    const looped = edited(file, "/Root", `/Prev ${file.indexOf("xref")}/Root`);
    expect(textOf((await run(save(looped), "flatten")).path)).toContain("Hello");
  });

  test("a page that is listed twice stays two pages", async () => {
    const copy = await run(
      onePage({ objects: { 2: "<</Type/Pages/Count 2/Kids[3 0 R 3 0 R]>>" } }),
      "flatten",
    );
    expect(textOf(copy.path).match(/Hello/g)).toHaveLength(2);
    expect(qpdfSeverity(copy.path)).toBe(0);
  });

  test("a string continued over a CRLF loses the line break", async () => {
    const copy = await run(onePage({ trailer: "/Info<</Title(one \\\r\nline)>>" }), "flatten");
    expect(infoOf(copy.path).Title).toBe("one line");
  });
});

describe("revisions", () => {
  const twice = revised(onePageBytes(), { 4: stream("BT /F 20 Tf 20 250 Td (Revised) Tj ET") });

  test.each([
    ["sound", twice],
    ["broken", noIndex(twice)],
  ])("the last one wins with a %s index", async (_, bytes) => {
    const bare = laidBare((await run(save(bytes), "flatten")).path);
    expect(bare).toContain("Revised");
    expect(bare).not.toContain("Hello");
  });

  test("one that was cut short is not passed over for the one before", async () => {
    expect(await failure(twice.subarray(0, twice.indexOf("Revised")))).toBe("Incomplete");
    expect(await failure(twice.subarray(0, twice.lastIndexOf("\nxref")))).toBe("Incomplete");
  });
});

describe("a file that cannot be copied whole is refused by name", async () => {
  const locked = Buffer.from(encrypt(await formPdf()));
  const certificate = "/Encrypt<</Filter/Adobe.PubSec/SubFilter/adbe.pkcs7.s5/V 4>>";
  test.each([
    ["an empty file", "", "EmptyFile"],
    ["a text file", "Dear landlord,\n", "NotAPdf"],
    ["a text file that quotes an object", "It begins:\n1 0 obj\n<</Type/Catalog\n", "NotAPdf"],
    ["a header and nothing else", "%PDF-1.7\n", "NotAPdf"],
    ["no pages", onePageBytes({ objects: { 2: "<</Type/Pages/Count 0/Kids[]>>" } }), "NoPages"],
    ["half a download", text.subarray(0, text.length / 2), "Incomplete"],
    [
      "an encrypted file without its trailer",
      locked.subarray(0, locked.lastIndexOf("\nxref")),
      "Incomplete",
    ],
    [
      "a missing page",
      onePageBytes({ objects: { 2: "<</Type/Pages/Count 2/Kids[3 0 R 77 0 R]>>" } }),
      "PageMissing: 2",
    ],
    [
      "a broken index, and a catalog that names one page of two",
      noIndex(
        onePageBytes({
          objects: {
            1: "<</Type/Catalog/Pages 3 0 R>>",
            2: "<</Type/Pages/Count 2/Kids[3 0 R 10 0 R]>>",
            10: "<</Type/Page/Parent 2 0 R>>",
          },
        }),
      ),
      "PageMissing: 2",
    ],
    ["missing content", edited(onePageBytes(), "/Contents 4", "/Contents 7"), "PageDamaged: 1"],
    [
      "content that does not inflate",
      onePageBytes({ objects: { 4: stream("xx\xff\xff\xff\xff", "/Filter/FlateDecode") } }),
      "PageDamaged: 1",
    ],
    [
      "a missing image",
      onePageBytes({ content: "/I Do", resources: "/XObject<</I 77 0 R>>" }),
      "PageDamaged: 1",
    ],
    [
      "a page that ends before its content",
      edited(onePageBytes(), "/Contents", ">>/Contents"),
      "PageMissing: 1",
    ],
    [
      "a page that ends in the middle of a key",
      edited(onePageBytes(), "/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>", "/Con"),
      "PageMissing: 1",
    ],
    [
      "a page that ends before its resources",
      edited(onePageBytes(), "/Resources", ">>/Resources"),
      "PageMissing: 1",
    ],
    [
      "a page whose resources end before its fonts",
      edited(onePageBytes(), "/Font<<", "/Odd>>/Font<<"),
      "PageMissing: 1",
    ],
    [
      "content that is one long garble",
      onePageBytes({ content: "\xf8\xf2".repeat(99) }),
      "PageDamaged: 1",
    ],
    [
      "a field that ends before its place",
      onePageBytes({
        page: "/Annots[10 0 R]",
        objects: { 10: "<</Subtype/Widget/FT/Tx/T(a)/V(b)/MK<<>>>>/Rect[0 0 99 20]>>" },
      }),
      "PageDamaged: 1",
    ],
    ["a form with no data", withImage("<</Subtype/Form/BBox[0 0 1 1]>>"), "PageDamaged: 1"],
    [
      "a field in the place of a font",
      onePageBytes({ page: "/Annots[5 0 R]", objects: { 5: "<</Subtype/Widget/Rect[0 0 9 9]>>" } }),
      "PageDamaged: 1",
    ],
    ["content that is a stray word", onePageBytes({ objects: { 4: "junk" } }), "PageDamaged: 1"],
    [
      "a field that cannot be read",
      onePageBytes({ page: "/Annots[10 0 R]", objects: { 10: "<</V(cut" } }),
      "PageDamaged: 1",
    ],
    ...Object.entries({
      "no data": `<<${RED}/Length 3>>`,
      "no data and no length": `<<${RED}>>`,
      "a spoilt keyword": stream("\xff\0\0", RED).replace("stream", "str am"),
      "a dictionary that ends early": stream("\xff\0\0", `/Name/I>>${RED}`),
    }).map(([flaw, image]) => [`an image with ${flaw}`, withImage(image), "PageDamaged: 1"]),
    ["a missing font", edited(onePageBytes(), "/F 5 0 R", "/F 7 0 R"), "PageDamaged: 1"],
    [
      "content that lost its filter",
      onePageBytes({ objects: { 4: stream(deflateSync("BT /F 20 Tf 20 250 Td (Hello) Tj ET")) } }),
      "PageDamaged: 1",
    ],
    [
      "certificate encryption",
      onePageBytes({ trailer: certificate }),
      "CertificateProtected: Adobe.PubSec",
    ],
  ])("%s", async (_, bytes, message) => {
    expect(await failure(bytes)).toBe(message);
  });
});

describe("past a limit", () => {
  test("of size", async () => {
    const path = onePage();
    truncateSync(path, LIMITS.sourceBytes + 1);
    await expect(engine.analyze(path)).rejects.toThrow("FileTooLarge");
  });

  test("of pages, but not at it", async () => {
    const withPages = (count: number) =>
      onePage({ objects: { 2: `<</Type/Pages/Count ${count}/Kids[${"3 0 R ".repeat(count)}]>>` } });
    expect((await engine.analyze(withPages(LIMITS.pages))).pageCount).toBe(LIMITS.pages);
    await expect(engine.analyze(withPages(LIMITS.pages + 1))).rejects.toThrow("TooManyPages");
  });

  test("of objects, with or without an index", async () => {
    const count = LIMITS.objects + 1;
    const rows = deflateSync(Buffer.alloc(2 * count, Uint8Array.of(1, 9)));
    const index = stream(rows, `/Type/XRef/W[1 1 0]/Size ${count}/Filter/FlateDecode`);
    const listed = `%PDF-1.7\n1 0 obj${index}\nendobj\nstartxref\n9\n%%EOF\n`;
    expect(await failure(Buffer.from(listed, "latin1"))).toBe("TooManyObjects");

    const header = Array.from({ length: count }, (_, number) => `${number + 2} 0 `).join("");
    const pack = stream(`${header}0`, `/Type/ObjStm/N ${count}/First ${header.length}`);
    expect(await failure(noIndex(rawPdf({ 1: pack })))).toBe("TooManyObjects");
  });

  test("of nesting, but not at it", async () => {
    const nested = (depth: number) =>
      onePageBytes({ page: "/Odd 10 0 R", objects: { 10: "[".repeat(depth) + "]".repeat(depth) } });
    expect(await failure(nested(LIMITS.nesting))).toBe("none");
    expect(await failure(nested(100_000))).toBe("NestedTooDeep");
  });

  test("of what a stream inflates to", async () => {
    const bomb = deflateSync(Buffer.alloc(LIMITS.inflatedStreamBytes + 1, " "));
    expect(
      await failure(onePageBytes({ objects: { 4: stream(bomb, "/Filter/FlateDecode") } })),
    ).toBe("StreamTooLarge");
  });
});

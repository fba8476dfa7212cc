import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { engine, run } from "../support/engine";
import { save, scanImage } from "../support/fixtures";
import { edited, form, onePage, onePageBytes, revised, stream } from "../support/rawPdf";
import { infoOf, laidBare, qpdfSeverity, textOf, worstDifference } from "../support/readers";

describe("what the source no longer shows does not come along", () => {
  const withDeletedPage = () =>
    onePage({
      page: "/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest[10 0 R/Fit]>>]",
      catalog: "/StructTreeRoot<</K<</Type/OBJR/Obj 12 0 R>>>>",
      objects: {
        10: "<</Type/Page/Parent 2 0 R/Contents 11 0 R/Annots[12 0 R]>>",
        11: stream("BT (SECRET) Tj ET"),
        12: "<</Subtype/Widget/FT/Sig/T(s)/Rect[0 0 9 9]/P 10 0 R>>",
      },
    });

  test.each(["compress", "flatten", "metadata", "correction"])(
    "a deleted page that a link still names, after %s",
    async (workflow) => {
      const copy = await run(withDeletedPage(), workflow);
      expect(laidBare(copy.path)).not.toContain("SECRET");
      expect(qpdfSeverity(copy.path)).toBe(0);
    },
  );

  test("a deleted page's signature box, in a correction copy", async () => {
    expect(laidBare((await run(withDeletedPage(), "correction")).path)).not.toContain("/Sig");
  });

  test("properties that the last revision dropped", async () => {
    const twice = revised(
      onePageBytes({ trailer: "/Info 10 0 R", objects: { 10: "<</Author(SECRET)>>" } }),
      { 9: "null" },
    );
    const copy = await run(save(edited(twice, "/Info 10 0 R/Prev", "/Prev")), "flatten");
    expect(laidBare(copy.path)).not.toContain("SECRET");
  });
});

describe("an attached PDF of indirect length is never taken for the document", () => {
  const inner = onePageBytes({ content: "BT /F 9 Tf 9 9 Td (Inner) Tj ET" }).toString("latin1");
  const outer = onePageBytes({
    objects: { 10: `<</Length 11 0 R>>\nstream\n${inner}\nendstream`, 11: String(inner.length) },
  });

  test.each([
    ["with padding after the end", Buffer.concat([outer, Buffer.alloc(3000)])],
    ["with a broken index", edited(outer, /\d+\n%%EOF\n$/, "7\n%%EOF\n")],
  ])("%s", async (_, bytes) => {
    expect(textOf((await run(save(bytes), "flatten")).path).trim()).toBe("Hello");
  });
});

describe('an inline image whose data spells "EI"', () => {
  const after = "Q BT /F 20 Tf 20 250 Td (Hello) Tj ET";
  test.each([
    ["raw", "/W 20/H 1/BPC 8/CS/G", " EI\n(not text) Tj    "],
    ["in ASCII85", "/W 16/H 1/BPC 8/CS/G/F/A85", "!!!EI\n(notTj)Tj!!!!!!~>"],
  ])("%s, is read to its end", async (_, entries, data) => {
    const source = onePage({ content: `q BI ${entries} ID ${data} EI ${after}` });
    expect((await engine.analyze(source)).textCharsPerPage).toBe(5);
  });

  test("as a JPEG with EXIF, is cleaned whole", async () => {
    const jpeg = (await scanImage(1, 60, 60).jpeg().toBuffer()).toString("latin1");
    const exif = "Exif\0\0 EI\nSECRET place";
    const photo = `${jpeg.slice(0, 2)}\xff\xe1\0${String.fromCharCode(exif.length + 2)}${exif}${jpeg.slice(2)}`;
    const source = onePage({
      content: `q 99 0 0 99 0 0 cm BI /W 60/H 60/BPC 8/CS/RGB/F/DCT ID ${photo} EI ${after}`,
    });
    const copy = await run(source, "metadata");
    expect(laidBare(copy.path)).not.toContain("SECRET");
    expect(worstDifference(source, copy.path)).toBe(0);
  });
});

test("Remove Metadata keeps a page that has an entry with an empty name", async () => {
  const copy = await run(onePage({ page: "/ (SECRET)" }), "metadata");
  expect(textOf(copy.path)).toContain("Hello");
  expect(laidBare(copy.path)).not.toContain("SECRET");
});

test("Remove Metadata searches a very long dictionary to its end", async () => {
  const entries = Array.from({ length: 1500 }, (_, index) => `/K${index} 0`).join("");
  const source = onePage({ catalog: `/Outlines<<${entries}/PieceInfo<</By(SECRET)>>>>` });
  const bare = laidBare((await run(source, "metadata")).path);
  expect(bare).toContain("K1499");
  expect(bare).not.toContain("SECRET");
});

test.each([
  ["a signature's value is the catalog", "/Subtype/Widget/FT/Sig/T(s)/V 1 0 R"],
  ["a signature's value is the page", "/Subtype/Widget/FT/Sig/T(s)/V 3 0 R"],
  ["a signature's value is the font", "/Subtype/Widget/FT/Sig/T(s)/V 5 0 R"],
  ["a markup's popup is the page", "/Subtype/Square/C[1 0 0]/Popup 3 0 R"],
  ["a markup's popup is the font", "/Subtype/Square/C[1 0 0]/Popup 5 0 R"],
  ["a field's widget is the font", "/Subtype/Widget/FT/Tx/T(t)/Kids[5 0 R]"],
])("the document stays whole where %s", async (_, entries) => {
  const source = onePage({
    page: "/Annots[10 0 R]",
    objects: { 10: `<<${entries}/Rect[0 0 9 9]>>` },
  });
  expect(textOf((await run(source, "flatten")).path)).toContain("Hello");
});

test("the document stays whole where its font is listed as an annotation and as a field", async () => {
  const source = onePage({ page: "/Annots[5 0 R]", catalog: "/AcroForm<</Fields[5 0 R]>>" });
  expect(textOf((await run(source, "flatten")).path)).toContain("Hello");
});

test("a page whose size is garbled is not cut down to a strip", async () => {
  const source = onePage({ page: "/MediaBox[0 0 200 3-0]" });
  expect(textOf((await run(source, "flatten")).path)).toContain("Hello");
});

test("a PDF/A-1 file keeps the layout that it must have", async () => {
  const xmp = `<x:xmpmeta><pdfaid:part>1</pdfaid:part></x:xmpmeta>${" ".repeat(500)}`;
  const bytes = onePageBytes({
    catalog: "/Metadata 10 0 R",
    trailer: "/ID[(a)(a)]",
    objects: { 10: stream(xmp, "/Type/Metadata/Subtype/XML") },
  });
  for (const workflow of ["compress", "flatten", "correction"]) {
    const copy = await run(save(edited(bytes, "%PDF-1.7", "%PDF-1.4")), workflow);
    const written = readFileSync(copy.path, "latin1");
    expect(written).toContain(xmp);
    expect(written).toMatch(/trailer\n.*\/ID/);
    expect(written).not.toContain("ObjStm");
    expect(infoOf(copy.path)["PDF version"]).toBe("1.4");
    expect(qpdfSeverity(copy.path)).toBe(0);
  }
});

describe("flattening", () => {
  const field = (entries: string, shown: string) =>
    onePage({
      content: "",
      page: "/Annots[10 0 R]",
      catalog:
        "/AcroForm<</Fields[10 0 R]>>/StructTreeRoot<</K<</S/Form/K<</Type/OBJR/Obj 10 0 R>>>>>>",
      objects: {
        10: `<</Subtype/Widget/FT/Tx/T(a)/Rect[20 20 120 40]/DA(/Helv 10 Tf 0 g)/AP<</N 11 0 R>>${entries}>>`,
        11: form(
          `BT /F 10 Tf 2 5 Td (${shown}) Tj ET`,
          "0 0 100 20",
          "/Resources<</Font<</F 5 0 R>>>>",
        ),
      },
    });

  test.each([
    ["/V(NEW 500)", "OLD 100", "NEW 500"],
    ["/V(A long line that scrolls)", "A long", "A long line that scrolls"],
    ["", "Your name", "Your name"],
  ])("a field with %j that shows %j gives %j", async (entries, shown, baked) => {
    expect(textOf((await run(field(entries, shown), "flatten")).path).trim()).toBe(baked);
  });

  test("keeps what only prints in a layer that only prints, and leaves no tag without its field", async () => {
    const copy = await run(field("/V(Total)/F 36", "Total"), "flatten");
    expect(textOf(copy.path).trim()).toBe("");
    expect(laidBare(copy.path)).toMatch(/PrintState \/ON[^]*\(Total\)/);
    expect(laidBare(copy.path)).not.toMatch(/OBJR|Widget/);
  });

  test("says that a comment in rich text is lost, and nothing of an icon that is then removed", async () => {
    const annotations =
      "<</Subtype/Square/Rect[9 9 99 99]/C[1 0 0]/RC(<p>Why?</p>)>><</Subtype/FileAttachment/Rect[0 0 9 9]>>";
    const { limitations } = await run(onePage({ page: `/Annots[${annotations}]` }), "signingReady");
    expect(limitations).toContain("commentsLost");
    expect(limitations).not.toContain("someStayLive");
  });
});

import { describe, expect, test } from "vitest";
import { engine, run } from "../support/engine";
import { encrypt, formPdf, save, signedPdf } from "../support/fixtures";
import { form, onePage, stream } from "../support/rawPdf";
import {
  colourAt,
  encryptionOf,
  fieldsOf,
  infoOf,
  laidBare,
  qpdfJson,
  qpdfSeverity,
  render,
  textOf,
  worstDifference,
} from "../support/readers";

const filled = await formPdf();
const names = (path: string) => fieldsOf(path).map(({ fullname }) => fullname);
const widget = (entries: string) =>
  `<</Subtype/Widget/FT/Tx/F 4/P 3 0 R/Rect[20 20 120 40]/DA(/Helv 10 Tf 0 g)${entries}>>`;
const LINK =
  "<</Subtype/Link/Rect[0 0 9 9]/Border[0 0 0]/A<</S/URI/URI(https://example.com/kept)>>>>";

describe("Flatten", () => {
  const marked = (content?: string) =>
    onePage({
      content,
      page: `/Annots[10 0 R 12 0 R ${LINK}]`,
      objects: {
        10: "<</Subtype/Square/Rect[50 50 150 150]/Contents(Is this right?)/Popup 12 0 R/AP<</N 11 0 R>>>>",
        11: form("1 0 0 rg 0 0 1 1 re f", "0 0 1 1"),
        12: "<</Subtype/Popup/Parent 10 0 R/Rect[0 0 1 1]>>",
      },
    });

  test("makes values text of the page, and leaves no field", async () => {
    const source = save(filled);
    const copy = await run(source, "flatten");
    expect(textOf(copy.path)).toContain("Filled value");
    expect(laidBare(copy.path)).not.toMatch(/AcroForm|Widget/);
    expect(worstDifference(source, copy.path)).toBe(0);
    expect(copy).toMatchObject({ rasterized: false, limitations: ["fieldsFlattened"] });
  });

  test("bakes markups, keeps links, and says that comments are lost", async () => {
    const copy = await run(marked(), "flatten");
    expect(worstDifference(marked(), copy.path)).toBe(0);
    expect(laidBare(copy.path)).toContain("example.com/kept");
    expect(laidBare(copy.path)).not.toMatch(/Is this right|Popup/);
    expect(copy.limitations).toEqual(["markupsFlattened", "commentsLost", "notRedaction"]);
  });

  test("leaves markups alone when told to", async () => {
    const copy = await run(marked(), "flatten", { includeAnnotations: false });
    expect(laidBare(copy.path)).toContain("Is this right?");
    expect(copy.limitations).toEqual([]);
  });

  test.each([
    "0.1 0 0 0.1 0 0 cm",
    "0.1 0 0 0.1 0 0 cm q q",
    "Q 0.1 0 0 0.1 0 0 cm",
    "q 0 0 1 1 re W n q BT",
    "(never closed",
    "[ 1 2",
    "<0a",
    "<not (hex>",
    "1 r%g\n1 rg",
    "BI /W 1/H 1/BPC 8/CS/G ID x",
  ])("places a markup rightly after content that ends in %j", async (content) => {
    expect(colourAt(render((await run(marked(content), "flatten")).path)[0], 0.5, 0.66)).toEqual([
      255, 0, 0,
    ]);
  });

  test("leaves a hidden value, a field on no page and the XFA nowhere in the file", async () => {
    const source = onePage({
      page: "/Annots[10 0 R]",
      catalog:
        "/AcroForm<</Fields[10 0 R 11 0 R]/XFA 12 0 R/CO[10 0 R]>>/StructTreeRoot<</K<</Type/OBJR/Obj 10 0 R>>>>",
      objects: {
        10: widget("/T(a)/V(SECRET)/F 2"),
        11: "<</FT/Tx/T(b)/V(SECRET)>>",
        12: stream("SECRET"),
      },
    });
    const copy = await run(source, "flatten");
    expect(laidBare(copy.path)).not.toContain("SECRET");
    expect(copy.limitations).toContain("xfaRemoved");
  });

  test("keeps live a value that no font of ours can draw, and only that one", async () => {
    const source = onePage({
      page: "/Annots[10 0 R 11 0 R]",
      catalog: "/AcroForm<</Fields[10 0 R 11 0 R]>>",
      objects: {
        10: widget("/T(chinese)/V<FEFF4E2D6587>"),
        11: widget("/T(latin)/V(Plain)/Rect[20 60 120 80]"),
      },
    });
    const copy = await run(source, "flatten");
    expect(names(copy.path)).toEqual(["chinese"]);
    expect(textOf(copy.path)).toContain("Plain");
    expect(copy.limitations).toEqual(["fieldsFlattened", "someStayLive"]);
  });
});

describe("Signing-Ready", () => {
  const scripted = () => onePage({ page: "/AA<</O<</S/JavaScript/JS(alert)>>>>" });

  test("leaves no encryption, field or property", async () => {
    const copy = await run(save(encrypt(filled)), "signingReady");
    expect(infoOf(copy.path)).toMatchObject({ Encrypted: "no", Form: "none" });
    expect(laidBare(copy.path)).not.toMatch(/Author|Title/);
    expect(textOf(copy.path)).toContain("Filled value");
    expect(copy.limitations).toContain("protectionRemoved");
  });

  test("obeys each toggle, and names what may still block an upload", async () => {
    const off = { flatten: false, stripMetadata: false, removeRestrictions: false };
    const copy = await run(save(encrypt(filled)), "signingReady", off);
    expect(infoOf(copy.path)).toMatchObject({ Form: "AcroForm", Author: "Sample Author" });
    expect(copy.limitations).toEqual(["restrictionsKept", "fieldsKept"]);
    expect((await run(scripted(), "signingReady", off)).limitations).toEqual(["activeContentKept"]);
    expect(infoOf((await run(scripted(), "signingReady")).path).JavaScript).toBe("no");
  });
});

test.each(["compress", "flatten", "metadata", "signingReady"])(
  "%s keeps an open password",
  async (workflow) => {
    for (const bits of [128, 256]) {
      const source = save(encrypt(filled, { user: "open", bits }));
      const copy = await run(source, workflow, { password: "open" });
      expect(encryptionOf(copy.path, "open")).toBe(encryptionOf(source, "open"));
      expect(textOf(copy.path)).toBe("");
      expect(textOf(copy.path, "open")).toContain("Inspection record");
      expect(qpdfSeverity(copy.path, "open")).toBe(0);
    }
  },
);

describe("Correction Copy", () => {
  test("has no signature, seal or password, and its other fields keep their values", async () => {
    const copy = await run(save(encrypt(await signedPdf(), { user: "open" })), "correction", {
      password: "open",
    });
    expect(fieldsOf(copy.path).map(({ fullname, value }) => [fullname, value])).toEqual([
      ["name", "u:Filled value"],
      ["agree", "/Yes"],
      ["notes", null],
    ]);
    expect(laidBare(copy.path)).not.toMatch(/\/Sig|Perms|Sample Signer/);
    expect(infoOf(copy.path).Encrypted).toBe("no");
    expect(worstDifference(save(filled), copy.path)).toBe(0);
  });

  test("finds a signature on no page or in no list, unlocks its fields, and keeps the outline and links", async () => {
    const source = onePage({
      page: `/Annots[10 0 R 12 0 R 15 0 R ${LINK}]`,
      catalog: "/AcroForm<</Fields[10 0 R 11 0 R 15 0 R]/SigFlags 3>>/Outlines 13 0 R",
      objects: {
        10: widget("/T(locked)/Ff 1"),
        11: "<</FT/Sig/T(offPage)/V<</Name(Signer)>>/Lock<</Action/Include/Fields[(locked)]>>>>",
        12: "<</Subtype/Widget/FT/Sig/T(unlisted)/Rect[0 0 9 9]>>",
        13: "<</First 14 0 R/Last 14 0 R/Count 1>>",
        14: "<</Title(Start)/Parent 13 0 R/Dest[3 0 R/Fit]>>",
        15: widget("/T(total)/Ff 1"),
      },
    });
    const copy = await run(source, "correction");
    expect(fieldsOf(copy.path)).toMatchObject([
      { fullname: "locked", fieldflags: 0 },
      { fullname: "total", fieldflags: 1 },
    ]);
    expect(laidBare(copy.path)).not.toMatch(/\/Sig|Signer/);
    expect(laidBare(copy.path)).toContain("example.com/kept");
    expect(qpdfJson(copy.path).outlines).toMatchObject([{ title: "Start", destpageposfrom1: 1 }]);
  });

  test("lets every field be filled that a signing service has locked or left unlisted", async () => {
    const locked = (entries: string) => widget(`/Ff 1/F 708${entries}`);
    const source = onePage({
      page: "/Annots[10 0 R 11 0 R 13 0 R 14 0 R 16 0 R]",
      catalog: "/AcroForm<</Fields[10 0 R 14 0 R 15 0 R]>>",
      objects: {
        10: locked("/T(listed)"),
        11: locked("/T(unlisted)"),
        12: "<</T(group)/Ff 4097/Kids[13 0 R]>>",
        13: widget("/T(member)/Parent 12 0 R"),
        14: locked("/T(sum)/AA<</C<</S/JavaScript/JS(sum)>>>>"),
        15: "<</FT/Sig/T(signed)/V<</Name(Signer)>>>>",
        16: locked("/T(forgotten)/Parent 12 0 R"),
      },
    });
    const copy = await run(source, "correction");
    const flags = fieldsOf(copy.path).map((field) => [field.fullname, field.fieldflags]);
    expect(Object.fromEntries(flags)).toEqual({
      listed: 0,
      unlisted: 0,
      "group.member": 4096,
      "group.forgotten": 0,
      sum: 1,
    });
    expect(laidBare(copy.path)).not.toContain("/F 708");
    expect((await engine.analyze(copy.path)).formFieldCount).toBe(5);
    expect(copy.limitations).toEqual(["signaturesRemoved"]);
  });

  test("says that an empty signature box went, and unlocks nothing in an unsigned form", async () => {
    const source = onePage({
      page: "/Annots[10 0 R 11 0 R]",
      catalog: "/AcroForm<</Fields[10 0 R 11 0 R]>>",
      objects: {
        10: widget("/T(fixed)/Ff 1"),
        11: "<</Subtype/Widget/FT/Sig/T(box)/Rect[0 0 9 9]>>",
      },
    });
    const copy = await run(source, "correction");
    expect(copy.limitations).toEqual(["signatureBoxesRemoved"]);
    expect(fieldsOf(copy.path)).toMatchObject([{ fullname: "fixed", fieldflags: 1 }]);
  });

  test("makes a picture of a damaged page only when that is allowed", async () => {
    const source = onePage({
      content: "1 0 0 rg 0 0 200 99 re f /I Do",
      resources: "/XObject<</I 77 0 R>>",
    });
    await expect(run(source, "correction")).rejects.toThrow("RasterizeNotAllowed: 1");
    const copy = await run(source, "correction", { allowRasterize: true });
    expect(copy).toMatchObject({
      rasterized: true,
      limitations: expect.arrayContaining(["damagedPagesPictured"]),
    });
    expect(worstDifference(source, copy.path, { tile: 20 })).toBeLessThan(20);
    expect((await run(onePage(), "correction", { allowRasterize: true })).rasterized).toBe(false);
  });
});

test("a shell is refused where its content would be lost, and kept whole otherwise", async () => {
  const dynamic = onePage({
    catalog: "/NeedsRendering true/AcroForm<</Fields[]/XFA 10 0 R>>",
    objects: { 10: stream("the real form") },
  });
  await expect(run(dynamic, "flatten")).rejects.toThrow("DynamicXfa");
  expect(laidBare((await run(dynamic, "compress", { preset: "best" })).path)).toContain(
    "the real form",
  );
  await expect(run(onePage({ catalog: "/Collection<<>>" }), "metadata")).rejects.toThrow(
    "Portfolio",
  );
});

import { describe, expect, test } from "vitest";
import { engine } from "../support/engine";
import { encrypt, formPdf, save, scanJpeg, scanPdf, signedPdf, textPdf } from "../support/fixtures";
import { form, jpegImage, onePage, stream } from "../support/rawPdf";

const DOT = stream(
  "\x80",
  "/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray",
);
const withImage = (content: string, image = DOT, page = "") =>
  engine.analyze(
    onePage({
      content,
      page,
      resources: "/XObject<</I 10 0 R/X 11 0 R>>",
      objects: { 10: image, 11: form("/I Do", "0 0 1 1", "/Matrix[200 0 0 300 0 0]") },
    }),
  );

test("counts fields, and tells a signature from an empty box", async () => {
  expect(await engine.analyze(save(await formPdf()))).toMatchObject({
    formFieldCount: 3,
    hasSignature: false,
    annotationCount: 0,
  });
  expect(await engine.analyze(save(await signedPdf()))).toMatchObject({
    formFieldCount: 5,
    hasSignature: true,
    traits: { emptyFieldCount: 1, emptySignatureCount: 1 },
  });
});

test("counts markups, and not links or popups", async () => {
  const annotations = ["Link", "Popup", "Highlight", "Text"].map(
    (type) => `<</Subtype/${type}/Rect[0 0 9 9]>>`,
  );
  expect(await engine.analyze(onePage({ page: `/Annots[${annotations.join("")}]` }))).toMatchObject(
    { annotationCount: 2, traits: { hasLinks: true } },
  );
});

test("asks for a password only where one is needed", async () => {
  const text = await textPdf();
  expect(await engine.analyze(save(encrypt(text)))).toMatchObject({
    isEncrypted: true,
    needsOpenPassword: false,
    hasRestrictions: true,
  });
  const locked = save(encrypt(text, { user: "sésame" }));
  await expect(engine.analyze(locked)).rejects.toThrow("PasswordRequired");
  await expect(engine.analyze(locked, "sesame")).rejects.toThrow("PasswordIncorrect");
  expect(await engine.analyze(locked, "sésame")).toMatchObject({
    needsOpenPassword: true,
    pageCount: 3,
  });
});

test("samples the first 20 pages, and weighs them all", async () => {
  const { imagePageRatio, sizeBytes, traits } = await engine.analyze(
    save(await scanPdf({ pages: 2, textPages: 38 })),
  );
  expect(imagePageRatio).toBe(0.1);
  expect(traits.bytes.pictures).toBe((await scanJpeg(1)).length + (await scanJpeg(2)).length);
  expect(Object.values(traits.bytes).reduce((sum, bytes) => sum + bytes)).toBe(sizeBytes);
});

describe("an image page", () => {
  const strips = Array.from(
    { length: 100 },
    (_, row) => `q 200 0 0 3 0 ${row * 3} cm /I Do Q`,
  ).join(" ");
  test.each([
    ["half covered", "200 0 0 150 0 0 cm /I Do", 1],
    ["less than half covered", "200 0 0 140 0 0 cm /I Do", 0],
    ["cut into strips", strips, 1],
    ["with one small image drawn many times", "200 0 0 99 0 0 cm /I Do /I Do /I Do", 0],
    ["inline", "200 0 0 300 0 0 cm BI /W 1/H 1/BPC 8/CS/G ID \x80 EI", 1],
    ["inside a form", "/X Do", 1],
    ["clipped to a corner", "0 0 20 20 re W n /X Do", 0],
    ["named only in a string", "BT /F 9 Tf (a \\) (b) /X Do) Tj ET", 0],
  ])("%s", async (_, content, ratio) => {
    expect((await withImage(content)).imagePageRatio).toBe(ratio);
  });
});

test("knows a searchable scan, a black-and-white scan and a phone photo", async () => {
  const searchable = await withImage("/X Do BT 3 Tr /F 9 Tf (words) Tj ET");
  expect(searchable.traits).toMatchObject({
    isSearchableScan: true,
    isBlackAndWhiteScan: false,
    isPhonePhotos: false,
  });
  const bilevel = await withImage(
    "/X Do",
    stream("\0", "/Subtype/Image/Width 1/Height 1/ImageMask true"),
  );
  expect(bilevel.traits).toMatchObject({ isSearchableScan: false, isBlackAndWhiteScan: true });
  const photo = await withImage("/X Do", jpegImage(await scanJpeg(1, 1512, 2016), 1512, 2016));
  expect(photo.traits.isPhonePhotos).toBe(true);
});

test.each([
  ["/NeedsRendering true/AcroForm<</Fields[]/XFA 9 0 R>>", "dynamicXfa"],
  ["/AcroForm<</Fields[<</T(a)>>]/XFA 9 0 R>>", null],
  ["/Collection<<>>", "portfolio"],
])("a catalog with %s is the shell %s", async (catalog, shell) => {
  expect((await engine.analyze(onePage({ catalog }))).traits.shell).toBe(shell);
});

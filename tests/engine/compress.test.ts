import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { describe, expect, test, vi } from "vitest";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import { withBallast } from "../support/ballast";
import { engine, jobFor, NEVER, ports, run } from "../support/engine";
import {
  checksum,
  encrypt,
  formPdf,
  save,
  scanJpeg,
  scanPdf,
  signedPdf,
  textPdf,
  throughQpdf,
} from "../support/fixtures";
import { photoJpeg } from "../support/images";
import { jpegQualities } from "../support/jpegQualities";
import { edited, form, HELVETICA, jpegImage, onePage, rawPdf, stream } from "../support/rawPdf";
import {
  encryptionOf,
  fieldsOf,
  imagesOf,
  laidBare,
  qpdfSeverity,
  textOf,
  worstDifference,
} from "../support/readers";

const scan = save(await scanPdf({ pages: 3 }));
const report = save(await scanPdf({ pages: 2, textPages: 6 }));
const photo = async (seed: number) => jpegImage(await scanJpeg(seed), 1240, 1754);
const best = (path: string) => run(path, "compress", { preset: "best" });

/** Pages that all inherit one Resources dictionary with the images /A and /B. */
function sharingResources(contents: string[], a: string, b: string): string {
  const pages = contents.flatMap((content, index) => [
    [10 + index, `<</Type/Page/Parent 2 0 R/Contents ${40 + index} 0 R>>`],
    [40 + index, stream(content)],
  ]);
  const kids = contents.map((_, index) => `${10 + index} 0 R`).join(" ");
  const resources = "/Resources<</Font<</F 3 0 R>>/XObject<</A 4 0 R/B 5 0 R>>>>";
  const tree = `<</Type/Pages/Count ${contents.length}/Kids[${kids}]/MediaBox[0 0 595 842]${resources}>>`;
  return save(
    rawPdf({
      1: "<</Type/Catalog/Pages 2 0 R>>",
      2: tree,
      3: HELVETICA,
      4: a,
      5: b,
      ...Object.fromEntries(pages),
    }),
  );
}
const WHOLE = "595 0 0 842 0 0 cm";

describe("Best Quality", () => {
  test("drops images that no page draws, and merges equal ones", async () => {
    const unused = await best(sharingResources([`${WHOLE} /A Do`], await photo(1), await photo(2)));
    const twins = await best(
      sharingResources([`${WHOLE} /A Do`, `${WHOLE} /B Do`], await photo(1), await photo(1)),
    );
    for (const copy of [unused, twins]) {
      expect(copy.sizeBytes).toBeLessThan((await scanJpeg(1)).length + 2000);
    }
    expect(imagesOf(twins.path)).toHaveLength(2);
  });

  test("keeps apart images that differ only in their last byte", async () => {
    const image = (last: string) =>
      stream(
        "\x10".repeat(39_999) + last,
        "/Subtype/Image/Width 1/Height 40000/BitsPerComponent 8/ColorSpace/DeviceGray",
      );
    const copy = await best(
      sharingResources([`${WHOLE} /A Do`, `${WHOLE} /B Do`], image("y"), image("z")),
    );
    expect(laidBare(copy.path)).toContain("\x10y");
    expect(laidBare(copy.path)).toContain("\x10z");
  });

  test("keeps apart layers of one name, and what a form borrows from its page", async () => {
    const source = onePage({
      content: "/OC/On BDC /X Do EMC /OC/Off BDC 0 0 200 99 re f EMC",
      resources: "/Properties<</On 10 0 R/Off 11 0 R>>/XObject<</X 12 0 R/Unused 9 0 R>>",
      catalog: "/OCProperties<</OCGs[10 0 R 11 0 R]/D<</OFF[11 0 R]>>>>",
      objects: {
        10: "<</Type/OCG/Name(L)>>",
        11: "<</Type/OCG/Name(L)>>",
        12: form("BT /F 20 Tf 20 250 Td (Lent) Tj ET", "0 0 200 300"),
      },
    });
    const copy = await best(source);
    expect(worstDifference(source, copy.path)).toBe(0);
    expect(textOf(copy.path)).toContain("Lent");
  });

  const drawing = "10 10 50 50 re f\n".repeat(3000);
  test.each([
    ["raw", stream(drawing)],
    ["hexadecimal", stream(`${Buffer.from(drawing).toString("hex")}>`, "/Filter/ASCIIHexDecode")],
    ["deflated at level 0", stream(deflateSync(drawing, { level: 0 }), "/Filter/FlateDecode")],
  ])("compresses content that is %s", async (_, content) => {
    const source = onePage({ objects: { 4: content } });
    const copy = await best(source);
    expect(copy.sizeBytes).toBeLessThan(1200);
    expect(worstDifference(source, copy.path)).toBe(0);
  });

  test("keeps a signature's picture and the other fields, but no signature", async () => {
    const source = save(await signedPdf());
    const copy = await best(source);
    expect(copy.limitations).toEqual(["signaturesRemoved"]);
    expect(fieldsOf(copy.path).map(({ fullname }) => fullname)).toEqual([
      "name",
      "agree",
      "notes",
      "witness",
    ]);
    expect(laidBare(copy.path)).not.toMatch(/Sample Signer|ByteRange|DocMDP/);
    expect(worstDifference(source, copy.path)).toBe(0);
    await expect(run(source, "compress", { signatureWarningAccepted: false })).rejects.toThrow(
      "SignatureWarningRequired",
    );
  });
});

describe("the presets that make pictures", () => {
  test.each([
    ["balanced", 1240, 1754, 75],
    ["smallLegible", 909, 1286, 60],
    ["smallest", 595, 842, 45],
  ])("%s makes an A4 page %i by %i, at quality %i", async (preset, width, height, quality) => {
    const copy = await run(scan, "compress", { preset });
    expect(imagesOf(copy.path)).toMatchObject(Array(3).fill({ width, height, encoding: "jpeg" }));
    expect(jpegQualities(copy.path)).toEqual([quality, quality, quality]);
    expect(copy).toMatchObject({
      rasterized: true,
      pictureLosses: [],
      picturePageCount: 3,
      limitations: PICTURE_LOSSES,
    });
    expect(worstDifference(scan, copy.path)).toBeLessThan(20);
    expect(qpdfSeverity(copy.path)).toBe(0);
  });

  test("Balanced shrinks a small but heavy photo where it stands, and leaves text as text", async () => {
    const source = sharingResources(
      ["BT /F 9 Tf 9 9 Td (Words) Tj ET", "99 0 0 99 0 0 cm /A Do", `${WHOLE} /B Do`],
      jpegImage(await photoJpeg(1240, 1754), 1240, 1754),
      await photo(2),
    );
    const copy = await run(source, "compress");
    expect(imagesOf(copy.path)).toMatchObject([
      { page: 2, width: 206 },
      { page: 3, width: 1240 },
    ]);
    expect(copy.picturePageCount).toBe(1);
    expect(textOf(copy.path)).toContain("Words");
    expect(copy.sizeBytes).toBeLessThan(500_000);
  });

  test("Balanced shrinks a heavy photo that is a stamp", async () => {
    const stamp = form("/I Do", "0 0 1 1", "/Resources<</XObject<</I 11 0 R>>>>");
    const source = onePage({
      page: "/Annots[<</Subtype/Stamp/Rect[0 0 99 99]/AP<</N 10 0 R>>>>]",
      objects: { 10: stamp, 11: await photo(1) },
    });
    expect((await engine.analyze(source)).traits.bytes.pictures).toBeGreaterThan(500_000);
    expect((await run(source, "compress")).sizeBytes).toBeLessThan(50_000);
  });

  test("Balanced on plain text says that it rasterized nothing", async () => {
    expect(await run(save(await textPdf()), "compress")).toMatchObject({
      rasterized: false,
      limitations: [],
    });
  });

  test("keeping smaller pages leaves the text pages alone", async () => {
    const all = await run(report, "compress", { preset: "smallLegible" });
    const keeping = await run(report, "compress", {
      preset: "smallLegible",
      keepSmallerPages: true,
    });
    expect([all.picturePageCount, keeping.picturePageCount]).toEqual([8, 2]);
    expect(textOf(all.path).trim()).toBe("");
    expect(textOf(keeping.path)).toBe(textOf(report));
  });

  test("what pages lose is judged on all of them", async () => {
    const draws = Array.from({ length: 21 }, () => `${WHOLE} /A Do`);
    const source = sharingResources(
      [...draws, "BT /F 9 Tf 9 9 Td (Late words) Tj ET"],
      await photo(1),
      "null",
    );
    const forecast = await engine.forecast({ path: source }, NEVER);
    expect([forecast.balanced.losses, forecast.smallest.losses]).toEqual([[], ["textLost"]]);
    const copy = await run(source, "compress", { preset: "smallest" });
    expect(copy).toMatchObject({ pictureLosses: ["textLost"], samplePage: 21 });
  });

  describe("a stream's weight is shared among its pages", () => {
    const corner = (number: number) =>
      `q 280 0 0 396 0 0 cm /A Do Q BT /F 9 Tf 9 800 Td (Page ${number}) Tj ET`;
    const keeping = (path: string) =>
      run(withBallast(path), "compress", { preset: "smallest", keepSmallerPages: true });
    // Noise under a colour key cannot be shrunk where it stands.
    const heavy = (bytes: number) =>
      stream(
        randomBytes(bytes),
        `/Subtype/Image/Width 100/Height ${bytes / 100}/BitsPerComponent 8/ColorSpace/DeviceGray/Mask[0 0]`,
      );

    test("so two pages become pictures to be rid of it, and twelve do not", async () => {
      const pages = (count: number) =>
        sharingResources(
          Array.from({ length: count }, (_, number) => corner(number)),
          heavy(200_000),
          "null",
        );
      expect((await keeping(pages(2))).picturePageCount).toBe(2);
      expect((await keeping(pages(12))).picturePageCount).toBe(0);
    });

    test("and a page stays after all once later pages keep the stream", async () => {
      const speck = "q 9 0 0 9 0 0 cm /A Do Q BT /F 9 Tf 9 800 Td (Cover) Tj ET";
      const source = sharingResources(
        [speck, ...Array.from({ length: 11 }, (_, number) => corner(number))],
        heavy(200_000),
        "null",
      );
      expect((await keeping(source)).picturePageCount).toBe(0);
    });

    test("and is no saving while one page that stays still needs it", async () => {
      const source = sharingResources(
        [corner(1), `${corner(2)} BT /Missing 9 Tf <0001> Tj ET`],
        heavy(200_000),
        "null",
      );
      const lacking = edited(
        readFileSync(source),
        "/F 3 0 R",
        "/F 3 0 R/Missing<</Subtype/Type0/BaseFont/SimSun>>",
      );
      expect(
        (
          await keeping(
            save(throughQpdf(lacking, "--warning-exit-0", "--no-warn", "--stream-data=preserve")),
          )
        ).picturePageCount,
      ).toBe(0);
    });
  });

  test("a form's values are in the picture, and its fields are gone", async () => {
    const source = save(await formPdf({ photos: 1 }));
    const copy = await run(source, "compress", { preset: "smallLegible" });
    expect(fieldsOf(copy.path)).toEqual([]);
    expect(laidBare(copy.path)).not.toContain("/Widget");
    expect(worstDifference(source, copy.path)).toBeLessThan(25);
  });

  test("the copy keeps the password and the permissions", async () => {
    const source = save(encrypt(await scanPdf(), { user: "open", bits: 128 }));
    const copy = await run(source, "compress", { password: "open" });
    expect(encryptionOf(copy.path, "open")).toBe(encryptionOf(source, "open"));
    expect(copy.limitations).toContain("passwordKept");
    expect(worstDifference(source, copy.path, { password: "open" })).toBeLessThan(20);
  });

  test("progress names each page, and never falls", async () => {
    const seen = [];
    await engine.run(
      jobFor(report, "compress", { preset: "smallest" }),
      (progress) => seen.push(progress),
      NEVER,
    );
    expect([...new Set(seen.map(({ page }) => page))]).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
    const fractions = seen.map(({ fraction }) => fraction);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe("no gain", () => {
  test("stops early and hands back the source's bytes", async () => {
    const source = save(await textPdf({ pages: 200 }));
    const rendering = vi.spyOn(ports.rasterizer, "renderPage");
    const copy = await run(source, "compress", { preset: "smallLegible" });
    expect(rendering.mock.calls.length).toBeLessThan(12);
    expect(checksum(copy.path)).toBe(checksum(source));
    expect(copy).toMatchObject({ rasterized: false, limitations: [], picturePageCount: 0 });
  });

  test("mends a source whose index is broken, so that the copy needs no repair", async () => {
    const source = save(edited(await textPdf({ pages: 20 }), /startxref\s+\d+/, "startxref\n9"));
    const copy = await run(source, "compress", { preset: "smallest" });
    expect([qpdfSeverity(source), qpdfSeverity(copy.path), copy.rasterized]).toEqual([1, 0, false]);
  });

  test("holds for a file that Best has already been through", async () => {
    const once = await best(scan);
    expect(checksum((await best(once.path)).path)).toBe(checksum(once.path));
  });
});

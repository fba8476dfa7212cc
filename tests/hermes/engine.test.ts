/** The real engine on Hermes. Each answer and each copy must also equal Node's, byte for byte. */
import { readFileSync } from "node:fs";
import { describe, expect } from "vitest";
import { PRESETS, WORKFLOWS } from "@/types/vocabulary";
import { unicode } from "../engine/appearances/fixture";
import {
  CIPHER_NAMES,
  OWNER_PASSWORD,
  PAGE_TEXT,
  protectedFile,
} from "../engine/security/protectedFile";
import { formPdf, save, scanPdf, signedPdf, textPdf, throughQpdf } from "../support/fixtures";
import { edited, onePageBytes, stream } from "../support/rawPdf";
import {
  encryptionOf,
  fieldsOf,
  imagesOf,
  infoOf,
  laidBare,
  qpdfSeverity,
  textOf,
  worstDifference,
} from "../support/readers";
import { engineOnHermes, job, SOURCE, testOnHermes as test } from "./support/suite";

const FONT = "node_modules/@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";

const onHermes = engineOnHermes();

test("every workflow makes a sound copy of a signed form", async () => {
  const { copies, timing } = await onHermes(
    await signedPdf(),
    WORKFLOWS.map((workflow) => job(workflow, workflow)),
  );
  for (const workflow of WORKFLOWS) {
    expect(qpdfSeverity(copies[workflow]), workflow).toBe(0);
    expect(textOf(copies[workflow]), workflow).toContain("Filled value");
  }
  expect(fieldsOf(copies.flatten)).toEqual([]);
  expect(infoOf(copies.metadata).Author).toBeUndefined();
  expect(timing.elapsedMs).toBeGreaterThanOrEqual(timing.longestPauseMs);
});

test("analyzes, forecasts and finds metadata", async () => {
  const source = { path: SOURCE };
  const { answers } = await onHermes(await scanPdf({ pages: 1, textPages: 1 }), [
    ["analyze", SOURCE],
    ["forecast", source, "$signal"],
    ["findMetadata", source, "$signal"],
  ]);
  const [inspection, forecast, report] = answers;
  expect(inspection).toMatchObject({ pageCount: 2, imagePageRatio: 0.5 });
  expect(forecast.smallest.bytes).toBeLessThan(forecast.best.bytes / 5);
  expect(report.properties).toContainEqual({ key: "Author", value: "Sample Author" });
});

test.each([false, true])("every preset shrinks a scan, with scaleJpeg: %s", async (scalesJpeg) => {
  const source = save(await scanPdf({ pages: 2, textPages: 1 }));
  const jobs = PRESETS.map((preset) => job(preset, "compress", { preset }));
  const { answers, copies } = await onHermes(source, jobs, { scalesJpeg });
  for (const preset of PRESETS) {
    expect(qpdfSeverity(copies[preset]), preset).toBe(0);
    expect(worstDifference(source, copies[preset], { tile: 40 }), preset).toBeLessThan(30);
  }
  expect(answers.at(-1).copy.sizeBytes).toBeLessThan(answers[0].copy.sizeBytes / 5);
  expect(imagesOf(copies.smallest)[0].width).toBeLessThan(imagesOf(source)[0].width);
});

test.each(CIPHER_NAMES)("reads and writes %s", async (cipher) => {
  // poppler takes a password's bytes as they are, so it is given the owner's, which is in ASCII.
  const password = "clé";
  const source = await protectedFile({ cipher, user: password, objectStreams: true });
  const { answers, copies } = await onHermes(source, [
    ["analyze", SOURCE],
    job("kept", "metadata", { password }),
    job("removed", "correction", { password }),
  ]);
  expect(answers[0]).toEqual({ error: "PasswordRequired" });
  expect([qpdfSeverity(copies.kept, password), qpdfSeverity(copies.removed)]).toEqual([0, 0]);
  expect(encryptionOf(copies.kept, password)).toBe(encryptionOf(source, password));
  expect(textOf(copies.kept, OWNER_PASSWORD)).toContain(PAGE_TEXT);
  expect(textOf(copies.removed)).toContain(PAGE_TEXT);
});

describe("repairs", () => {
  const DAMAGE = {
    "a wrong index": (pdf) => edited(pdf, /\nendobj/, "\n% moved\nendobj"),
    "a missing index": (pdf) => edited(pdf, /startxref\n\d+/, "startxref\n0"),
    "wrong stream lengths": (pdf) => edited(pdf, /\/Length \d/g, "/Length 0"),
    "junk around the file": (pdf) => Buffer.concat([Buffer.from("junk\n"), pdf, Buffer.alloc(99)]),
    "object streams with no index": (pdf) =>
      edited(throughQpdf(pdf, "--object-streams=generate"), /startxref\n\d+/, "startxref\n0"),
  };

  test.each(Object.keys(DAMAGE))("%s", async (damage) => {
    const whole = await textPdf();
    const { copies } = await onHermes(DAMAGE[damage](whole), [job("copy", "correction")]);
    expect(qpdfSeverity(copies.copy)).toBe(0);
    expect(textOf(copies.copy)).toBe(textOf(save(whole)));
  });
});

test("draws fields and markups that have no appearance", async () => {
  const field = (top: number, entries: string) =>
    `/Subtype/Widget/T(f${top})/Rect[10 ${top - 20} 190 ${top}]/MK<</BC[0]>>${entries}`;
  const fields = [
    field(240, `/FT/Tx/V${unicode("Київ")}`),
    field(215, `/FT/Tx/Q 1/V${unicode("Été 2,5")}`),
    field(190, "/FT/Tx/Ff 16777216/MaxLen 6/V(123)"),
    field(165, "/FT/Ch/Ff 131072/Opt[[(a)(Chosen)]]/V(a)"),
    field(140, "/FT/Btn/V/Yes/AS/Yes"),
  ];
  const markups = [
    "/Subtype/FreeText/Rect[10 80 190 110]/DA(/Helv 10 Tf)/Contents(A remark)",
    "/Subtype/Highlight/Rect[18 245 70 270]/C[1 1 0]/QuadPoints[18 270 70 270 18 245 70 245]",
    "/Subtype/Ink/Rect[10 10 60 60]/C[1 0 0]/InkList[[12 12 30 55 58 12]]",
    "/Subtype/Circle/Rect[70 10 120 60]/C[0 0 1]/IC[0 1 0]",
    "/Subtype/Line/Rect[130 10 190 60]/C[0]/L[140 20 180 50]/LE[/None/ClosedArrow]",
  ];
  const annotations = [...fields, ...markups];
  const references = (count: number) =>
    Array.from({ length: count }, (_, index) => `${10 + index} 0 R`).join(" ");
  const source = onePageBytes({
    page: `/Annots[${references(annotations.length)}]`,
    catalog: `/AcroForm<</Fields[${references(fields.length)}]/DA(/Helv 0 Tf)/DR<</Font<</Helv 5 0 R>>>>>>`,
    objects: Object.fromEntries(
      annotations.map((entries, index) => [10 + index, `<</Type/Annot/F 4${entries}>>`]),
    ),
  });
  const { answers, copies } = await onHermes(source, [job("copy", "flatten")]);
  expect(answers[0].copy.limitations).not.toContain("someStayLive");
  expect(qpdfSeverity(copies.copy)).toBe(0);
  expect(fieldsOf(copies.copy)).toEqual([]);
  for (const text of ["Київ", "Été 2,5", "Chosen", "A remark"]) {
    expect(textOf(copies.copy)).toContain(text);
  }
});

test("draws a value in the form's own font, and names a field that stays live", async () => {
  const field = (name: string, top: number, value: string) =>
    `<</Subtype/Widget/F 4/FT/Tx/T(${name})/Rect[10 ${top - 20} 190 ${top}]/V${unicode(value)}>>`;
  const source = onePageBytes({
    page: "/Annots[10 0 R 11 0 R]",
    catalog: "/AcroForm<</Fields[10 0 R 11 0 R]/DA(/H 12 Tf)/DR<</Font<</H 12 0 R>>>>>>",
    objects: {
      10: field("city", 200, "Kyiv 12"),
      11: field("other", 150, "서울"),
      12: "<</Type/Font/Subtype/TrueType/BaseFont/House/FontDescriptor 13 0 R>>",
      13: "<</Type/FontDescriptor/FontName/House/Flags 32/FontFile2 14 0 R>>",
      14: stream(readFileSync(FONT)),
    },
  });
  const { answers, copies } = await onHermes(source, [
    ["findFieldChanges", { path: SOURCE }, "pageContent", "$signal"],
    job("copy", "flatten"),
  ]);
  expect(answers[0]).toEqual([{ kind: "staysLive", name: "other", page: 1 }]);
  expect(textOf(copies.copy)).toContain("Kyiv 12");
  expect(laidBare(copies.copy)).not.toContain("PDFPRP+");
});

test("nests as deep as the limit allows, within Hermes's stack", async () => {
  const nested = (depth: number) =>
    onePageBytes({ page: `/Deep${"[".repeat(depth)}${"]".repeat(depth)}` });
  const { copies } = await onHermes(nested(250), [job("copy", "correction")]);
  expect(textOf(copies.copy)).toContain("Hello");
  const { answers } = await onHermes(nested(5000), [["analyze", SOURCE]]);
  expect(answers[0].error).toMatch(/^NestedTooDeep/);
});

test("names a file that is no PDF", async () => {
  const { answers, copies } = await onHermes(Buffer.from("A letter"), [job("copy", "flatten")]);
  expect([answers, copies]).toEqual([[{ error: "NotAPdf" }], {}]);
});

test("leaves no file on Cancel", async () => {
  const [method, work] = job("copy", "flatten");
  const { answers, copies } = await onHermes(await formPdf(), [
    [method, work, "$cancel", "$signal"],
  ]);
  expect([answers, copies]).toEqual([[{ state: "cancelled" }], {}]);
});

import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { run } from "../support/engine";
import { scanImage } from "../support/fixtures";
import { form, jpegImage, onePage, stream } from "../support/rawPdf";
import { laidBare, qpdfJson, qpdfSeverity } from "../support/readers";

const PDF_A = 'xmlns:pdfaid="http://www.aiim.org/pdfa/ns/id/"';
const PDF_UA = "xmlns:ua='http://www.aiim.org/pdfua/ns/id/'";
const packet = (descriptions: string) =>
  stream(
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">${descriptions}
    <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:creator><rdf:Seq><rdf:li>MARK-author</rdf:li></rdf:Seq></dc:creator></rdf:Description>
    </rdf:RDF></x:xmpmeta>${" ".repeat(2000)}`,
    "/Type/Metadata/Subtype/XML",
  );
const AS_ELEMENTS = `<rdf:Description ${PDF_A} ${PDF_UA}><pdfaid:part>2</pdfaid:part><pdfaid:conformance>A</pdfaid:conformance><ua:part>1</ua:part></rdf:Description>`;
const AS_ATTRIBUTES = `<rdf:Description ${PDF_A} ${PDF_UA} pdfaid:part="2" pdfaid:conformance='A' ua:part="1"/>`;
const photo = jpegImage(await scanImage(1, 900, 900).jpeg({ quality: 95 }).toBuffer(), 900, 900);

function tagged(claims: string, annotation = "") {
  return onePage({
    content: "/Figure<</MCID 0>>BDC 200 0 0 300 0 0 cm /I Do EMC",
    resources: "/XObject<</I 11 0 R>>",
    catalog: "/Metadata 10 0 R/StructTreeRoot<</K<</S/Figure/Pg 3 0 R/K 0>>>>",
    page: annotation && "/Annots[12 0 R]",
    objects: {
      10: packet(claims),
      11: photo,
      12: annotation || "null",
      13: form("0 0 9 9 re f", "0 0 9 9"),
    },
  });
}

/** Read from the bytes as they are, so a deflated packet claims nothing. */
function claimsOf(path: string) {
  const bytes = readFileSync(path, "latin1");
  const valueOf = (name: string) => new RegExp(`${name}(?:>|=["'])(\\w+)`).exec(bytes)?.[1] ?? "";
  return { a: valueOf("pdfaid:part") + valueOf("pdfaid:conformance"), ua: valueOf("ua:part") };
}

test.each(["flatten", "correction", "compress"])(
  "%s keeps the claims that it does not break, not deflated",
  async (workflow) => {
    const copy = await run(tagged(AS_ELEMENTS), workflow, { preset: "best" });
    expect(claimsOf(copy.path)).toEqual({ a: "2A", ua: "1" });
    expect(copy.limitations).toEqual([]);
  },
);

test.each([AS_ELEMENTS, AS_ATTRIBUTES])("untagged baking leaves level B", async (claims) => {
  const stamp = "<</Subtype/Stamp/F 4/Rect[0 0 9 9]/AP<</N 13 0 R>>>>";
  const copy = await run(tagged(claims, stamp), "flatten");
  expect(claimsOf(copy.path)).toEqual({ a: "2B", ua: "" });
  expect(laidBare(copy.path)).toContain("<rdf:li>MARK-author</rdf:li>");
  expect(laidBare(copy.path)).not.toContain("pdfua");
  expect(copy.limitations).toContain("claimWithdrawn");
});

test("transparency that is drawn ends PDF/A-1 alone", async () => {
  const square = "<</Subtype/Square/F 4/Rect[0 0 50 50]/C[1 0 0]/CA 0.5>>";
  for (const [part, claim] of [
    ["1", ""],
    ["2", "2B"],
  ]) {
    const copy = await run(tagged(AS_ELEMENTS.replace(">2<", `>${part}<`), square), "flatten");
    expect(claimsOf(copy.path).a).toBe(claim);
  }
});

test("a font that is drawn without its file ends PDF/A", async () => {
  const field = "<</Subtype/Widget/FT/Tx/T(a)/V(Ada)/DA(/Helv 9 Tf)/F 4/Rect[0 0 90 20]>>";
  const copy = await run(tagged(AS_ELEMENTS, field), "flatten");
  expect(claimsOf(copy.path)).toEqual({ a: "", ua: "" });
});

function invoice(name: string, uri: string, others = "") {
  return onePage({
    catalog: `/Metadata 10 0 R/AF[11 0 R]/Names<</EmbeddedFiles<</Kids[<</Names[(${name})11 0 R${others}]>>]>>>>`,
    objects: {
      10: packet(
        `<rdf:Description ${PDF_A} pdfaid:part="3" pdfaid:conformance="B" xmlns:fx="${uri}" fx:Clerk="MARK-clerk">
        <fx:DocumentFileName>${name}</fx:DocumentFileName><fx:ConformanceLevel>EN 16931</fx:ConformanceLevel></rdf:Description>`,
      ),
      11: `<</Type/Filespec/F(${name})/AFRelationship/Alternative/EF<</F 12 0 R>>>>`,
      12: stream("<CrossIndustryInvoice/>", "/Type/EmbeddedFile/Params<</ModDate(D:2024)>>"),
      13: "<</Type/Filespec/F(MARK-notes.txt)/EF<</F 14 0 R>>>>",
      14: stream("MARK-notes"),
    },
  });
}
const FACTUR_X = "urn:factur-x:pdfa:CrossIndustryDocument:invoice:1p0#";

test.each([
  ["factur-x.xml", FACTUR_X],
  ["Rechnung 7.xml", "urn:ferd:pdfa:CrossIndustryDocument:invoice:1p0#"],
])("Signing-Ready keeps %s and its declaration, and nothing else", async (name, uri) => {
  const copy = await run(invoice(name, uri, "(notes)13 0 R"), "signingReady");
  const bytes = readFileSync(copy.path, "latin1");
  expect(Object.keys(qpdfJson(copy.path).attachments)).toEqual([name]);
  expect(bytes).toContain(`<fx:DocumentFileName>${name}</fx:DocumentFileName>`);
  expect(bytes).toContain("<fx:ConformanceLevel>EN 16931</fx:ConformanceLevel>");
  expect(bytes).toContain(`<pdfaSchema:namespaceURI>${uri}<`);
  expect(claimsOf(copy.path).a).toBe("3B");
  for (const needed of ["<CrossIndustryInvoice/>", "/AF [", "/Alternative", "(D:2024)", "/ID ["]) {
    expect(laidBare(copy.path)).toContain(needed);
  }
  expect(laidBare(copy.path)).not.toContain("MARK-");
  expect(qpdfSeverity(copy.path)).toBe(0);
  expect(copy.limitations).toEqual(["attachmentsRemoved", "notRedaction", "invoiceKept"]);
});

test("an invoice alone is neither a removed attachment nor active content", async () => {
  const source = invoice("factur-x.xml", FACTUR_X);
  expect((await run(source, "signingReady")).limitations).toEqual(["notRedaction", "invoiceKept"]);
  expect((await run(source, "signingReady", { stripMetadata: false })).limitations).toEqual([]);
});

test("Remove Metadata takes the invoice, and says so", async () => {
  const copy = await run(invoice("factur-x.xml", FACTUR_X), "metadata");
  expect(laidBare(copy.path)).not.toMatch(/Invoice|factur/);
  expect(copy.limitations).toEqual(expect.arrayContaining(["invoiceRemoved", "claimWithdrawn"]));
});

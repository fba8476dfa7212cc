import { readdirSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { deflateSync, inflateSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { checkCopy } from "@/engine/checkCopy";
import { writeDocument } from "@/engine/pdf/writer";
import { createPdfEngine } from "@/engine/pdfEngine";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import { jobFor, NEVER, ports } from "../support/engine";
import { encrypt, save, textPdf, throughQpdf } from "../support/fixtures";
import { edited, onePage, onePageBytes, revised, stream } from "../support/rawPdf";

const source = onePage({ page: "/Odd 10 0 R", objects: { 10: "<</Deep[(inside) 5 0 R]>>" } });

function written(isClassic: boolean): Promise<Buffer> {
  return withScratch(ports, NEVER, async (scratch) => {
    const { pdf } = await openWorkbench(ports, scratch, { path: source });
    const chunks: Uint8Array[] = [];
    await writeDocument(
      { ...pdf, isClassic },
      { write: (bytes) => chunks.push(bytes), close() {} },
    );
    return Buffer.concat(chunks);
  });
}

function verdict(bytes: Uint8Array, expected = {}): Promise<string> {
  const copy = { pageCount: 1, sizeBytes: bytes.length, ...expected };
  return withScratch(ports, NEVER, (scratch) =>
    checkCopy(ports, scratch, { path: save(bytes) }, copy),
  ).then(
    () => "sound",
    (error) => error.name,
  );
}

/** Writes the index of a copy with object streams anew, after `spoil` has had its rows and its pack. */
function repacked(file: Buffer, spoil: (parts: { rows: number[][]; pack: string }) => void) {
  const text = file.toString("latin1");
  const [, before, packDict, packData, indexDict, indexData] =
    /^([^]*)(<<\/Type\/ObjStm.*)\/Length \d+>>stream\n([^]*?)\nendstream\nendobj\n(.*\n.*)\/Filter.*\n([^]*)\nendstream/.exec(
      text,
    )!;
  const inflated = (data: string) => inflateSync(Buffer.from(data, "latin1"));
  const predicted = inflated(indexData!);
  const rows: number[][] = [];
  for (let at = 0; at < predicted.length; at += 8) {
    const above = rows.at(-1);
    rows.push(
      [...predicted.subarray(at + 1, at + 8)].map((byte, x) => (byte + (above?.[x] ?? 0)) & 255),
    );
  }
  const parts = { rows, pack: inflated(packData!).toString("latin1") };
  spoil(parts);
  const data = (bytes: Buffer) =>
    `/Length ${bytes.length}>>stream\n${bytes.toString("latin1")}\nendstream\nendobj\n`;
  const body = before! + packDict + data(deflateSync(Buffer.from(parts.pack, "latin1")));
  rows.at(-1)!.splice(3, 2, body.length >> 8, body.length & 255);
  const end = `${indexDict}${data(Buffer.from(rows.flat()))}startxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + end, "latin1");
}

const [classic, packed] = [await written(true), await written(false)];
const step = (by: number) => (digits: string) =>
  String(Number(digits) + by).padStart(digits.length, "0");

test("what the writer wrote passes, at its size and page count only", async () => {
  for (const bytes of [classic, packed, repacked(packed, () => {})]) {
    expect(await verdict(bytes)).toBe("sound");
  }
  expect(await verdict(packed, { pageCount: 2 })).toBe("OutputInvalid");
  expect(await verdict(packed, { sizeBytes: packed.length + 1 })).toBe("OutputInvalid");
});

test("a source that is handed back as it is may need repair", async () => {
  const broken = (file: Uint8Array) => edited(file, /startxref\s+\d+/, "startxref\n7");
  expect(await verdict(broken(packed), { isSourceItself: true })).toBe("sound");
  expect(await verdict(broken(onePageBytes()))).toBe("OutputInvalid");
});

describe("a spoilt copy fails", () => {
  test.each([
    ["a wrong startxref", /(?<=startxref\n)\d+/, step(-20)],
    ["no end", "%%EOF", ""],
    ["junk before the header", "%PDF", "\n%PDF"],
    ["a stream that is longer than it says", /(?<=Length )\d+/, step(-2)],
    ["a stream that is shorter than it says", /(?<=Length )\d+/, step(1)],
    ["an object with no end", "endobj", "      "],
    ["too small a size", /(?<=Size )\d+/, step(-1)],
  ])("with %s", async (_, from, to) => {
    expect(await verdict(edited(classic, from, to))).toBe("OutputInvalid");
    expect(await verdict(edited(packed, from, to))).toBe("OutputInvalid");
  });

  test.each([
    ["an offset one byte early", /\d{10}(?= 00000 n \ntrailer)/, step(-1)],
    ["an offset one byte late", /\d{10}(?= 00000 n \ntrailer)/, step(1)],
    ["a wrong generation", "00000 n \ntrailer", "00001 n \ntrailer"],
    ["an object that is listed as free", "n \ntrailer", "f \ntrailer"],
    ["a row of 19 bytes", "n \n", "n\n"],
    ["a reference to nothing", /(?<=\(inside\) )\d/, "0"],
    ["a string with no end", "(inside)", "(inside "],
    ["a word that is no object", "(inside)", " NaN    "],
    ["a wrong page count", "/Count 1", "/Count 2"],
  ])("with %s", async (_, from, to) => {
    expect(await verdict(edited(classic, from, to))).toBe("OutputInvalid");
  });

  test.each([
    ["an index that lists nothing", ({ rows }) => rows.forEach((row) => row.fill(0))],
    ["a member in the wrong place", ({ rows }) => rows[2][6]++],
    ["a member of the wrong object stream", ({ rows }) => rows[5][4]--],
    ["a member under another number", (parts) => (parts.pack = parts.pack.replace(" 5 ", " 9 "))],
    ["a member that is broken", (parts) => (parts.pack = parts.pack.replace("/Deep[", "/Deep]"))],
    ["an object stream that is cut short", (parts) => (parts.pack = parts.pack.slice(0, -9))],
  ])("with %s", async (_, spoil) => {
    expect(await verdict(repacked(packed, spoil))).toBe("OutputInvalid");
  });

  test("and the job leaves no file", async () => {
    async function openWrite(path: string) {
      const file = await ports.files.openWrite(path);
      const write = (bytes) => file.write(edited(bytes, /(?<=startxref\n)\d+/, step(-20)));
      return { ...file, write };
    }
    const spoiling = createPdfEngine({ ...ports, files: { ...ports.files, openWrite } });
    const job = jobFor(source, "metadata");
    await expect(spoiling.run(job, () => {}, NEVER)).rejects.toThrow("OutputInvalid");
    expect(readdirSync(dirname(job.outputPath))).toEqual([]);
  });
});

describe("a source says whether it needed repair", async () => {
  const text = await textPdf();
  const wasRepaired = (bytes: Uint8Array) =>
    withScratch(ports, NEVER, async (scratch) => {
      const { pdf } = await openWorkbench(ports, scratch, { path: save(bytes) });
      await writeDocument(pdf, undefined);
      return pdf.wasRepaired;
    });

  test.each([
    ["a plain file", text],
    ["object streams", throughQpdf(text, "--object-streams=generate")],
    ["a linearized file", throughQpdf(text, "--linearize")],
    ["a file full of comments", throughQpdf(text, "--qdf", "--object-streams=generate")],
    ["an encrypted file", encrypt(text, { bits: 128 })],
    ["two revisions", revised(readFileSync(source), { 4: stream("") })],
    ["a reference that merely dangles", onePageBytes({ page: "/Odd 77 0 R" })],
  ])("not for %s", async (_, bytes) => {
    expect(await wasRepaired(bytes)).toBe(false);
  });

  test.each([
    ["a broken index", edited(text, /startxref\s+\d+/, "startxref\n7")],
    ["a spoilt header", edited(text, "%PDF", "%XYZ")],
    ["long padding", Buffer.concat([text, Buffer.alloc(9000)])],
    ["a wrong stream length", edited(onePageBytes(), "/Length 35", "/Length 20")],
    ["loose syntax", onePageBytes({ page: "/Odd 10 0 R", objects: { 10: "[--5]" } })],
    ["a broken object", onePageBytes({ page: "/Odd 10 0 R", objects: { 10: "(cut" } })],
  ])("for %s", async (_, bytes) => {
    expect(await wasRepaired(bytes)).toBe(true);
  });
});

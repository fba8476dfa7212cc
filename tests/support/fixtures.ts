/** Made-up PDFs. Each function returns the file's bytes; `save` puts them in a temporary folder. */
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PDFDocument, PDFHexString, PDFName, PDFString, StandardFonts } from "@cantoo/pdf-lib";
import sharp from "sharp";

const A4: [number, number] = [595, 842];
const WORDS = "tenant landlord deposit notice period repair garden invoice witness clause".split(
  " ",
);

/** A new empty folder, inside the one that vitest's global set-up removes after the run. */
export function newFolder(): string {
  return mkdtempSync(join(process.env.PDFPREP_TEST_FOLDER ?? tmpdir(), "pdfprep-test-"));
}

export function save(bytes: Uint8Array | string, name = "source.pdf"): string {
  const path = join(newFolder(), name);
  writeFileSync(path, bytes);
  return path;
}

export function checksum(path: string): string {
  return createHash("sha256").update(readFileSync(path)).digest("hex");
}

function seededRandom(seed: number): () => number {
  let state = seed * 7919 + 1;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** Grainy paper with rows of dark "words" and a red corner at the top left, to tell a turn by. */
export function scanImage(seed: number, width = 1240, height = 1754) {
  const random = seededRandom(seed);
  const pixels = Buffer.alloc(width * height * 3);
  const unit = width / 60;
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(y / unit);
    for (let x = 0; x < width; x++, at += 3) {
      const column = Math.floor(x / unit);
      const isInk =
        row > 8 && row % 2 === 0 && column > 5 && column < 54 && (column + row * seed) % 7 !== 0;
      const isCorner = row < 8 && column < 8;
      const level = (isInk ? 50 : 225) + random() * 28;
      pixels[at] = level;
      pixels[at + 1] = pixels[at + 2] = isCorner ? 20 : level;
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** About 1 MB at the default size. */
export async function scanJpeg(seed: number, width?: number, height?: number): Promise<Uint8Array> {
  return new Uint8Array(await scanImage(seed, width, height).jpeg({ quality: 94 }).toBuffer());
}

async function newDocument(): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  document.setTitle("Tenancy agreement");
  document.setAuthor("Sample Author");
  return document;
}

async function addTextPages(document: PDFDocument, count: number): Promise<void> {
  const font = await document.embedFont(StandardFonts.Helvetica);
  const random = seededRandom(count);
  const line = () =>
    Array.from({ length: 12 }, () => WORDS[Math.floor(random() * WORDS.length)]).join(" ");
  for (let number = 1; number <= count; number++) {
    const text = [`Section ${number}`, ...Array.from({ length: 48 }, line)].join("\n");
    document.addPage(A4).drawText(text, { font, size: 10, x: 56, y: 780, lineHeight: 14 });
  }
}

async function addScanPages(document: PDFDocument, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    const image = await document.embedJpg(await scanJpeg(number));
    document.addPage(A4).drawImage(image, { width: A4[0], height: A4[1] });
  }
}

/** Pages of Helvetica that each start "Section N", about 1 kB a page, with a title and an author. */
export async function textPdf({ pages = 3 } = {}): Promise<Uint8Array> {
  const document = await newDocument();
  await addTextPages(document, pages);
  return document.save({ useObjectStreams: false });
}

/** One JPEG a page, about 1 MB each, then any text pages. */
export async function scanPdf({ pages = 2, textPages = 0 } = {}): Promise<Uint8Array> {
  const document = await newDocument();
  await addScanPages(document, pages);
  await addTextPages(document, textPages);
  return document.save({ useObjectStreams: false });
}

/** Three fields: "name" is "Filled value", "agree" is ticked, "notes" is empty. A photo is 1 MB. */
async function formDocument(photos: number): Promise<PDFDocument> {
  const document = await newDocument();
  const page = document.addPage(A4);
  page.drawText("Inspection record", { x: 56, y: 780, size: 16 });
  const form = document.getForm();
  const name = form.createTextField("name");
  name.setText("Filled value");
  name.addToPage(page, { x: 56, y: 720, width: 300, height: 24 });
  const agree = form.createCheckBox("agree");
  agree.addToPage(page, { x: 56, y: 680, width: 20, height: 20 });
  agree.check();
  form.createTextField("notes").addToPage(page, { x: 56, y: 640, width: 300, height: 24 });
  for (let number = 1; number <= photos; number++) {
    const image = await document.embedJpg(await scanJpeg(number));
    document.addPage(A4).drawImage(image, { x: 56, y: 300, width: 280, height: 396 });
  }
  return document;
}

export async function formPdf({ photos = 0 } = {}): Promise<Uint8Array> {
  return (await formDocument(photos)).save({ useObjectStreams: false });
}

/** The form, with a made-up signature whose seal is a blue box, and an empty signature box. */
export async function signedPdf({ photos = 0 } = {}): Promise<Uint8Array> {
  const document = await formDocument(photos);
  const { context } = document;
  const page = document.getPage(0);
  const signature = context.register(
    context.obj({
      Type: "Sig",
      Filter: "Adobe.PPKLite",
      Name: PDFString.of("Sample Signer"),
      ByteRange: [0, 10, 20, 10],
      Contents: PDFHexString.of("30".repeat(2000)),
    }),
  );
  const seal = context.register(
    context.stream("0 0 1 rg 0 0 200 80 re f", { Subtype: "Form", BBox: [0, 0, 200, 80] }),
  );
  const boxes = [
    { T: PDFString.of("signer"), Rect: [56, 100, 256, 180], V: signature, AP: { N: seal } },
    { T: PDFString.of("witness"), Rect: [320, 100, 520, 180] },
  ];
  for (const box of boxes) {
    const field = context.register(
      context.obj({ Type: "Annot", Subtype: "Widget", FT: "Sig", F: 4, P: page.ref, ...box }),
    );
    page.node.addAnnot(field);
    document.getForm().acroForm.addField(field);
  }
  document.catalog.set(PDFName.of("Perms"), context.obj({ DocMDP: signature }));
  return document.save({ useObjectStreams: false });
}

/** Passes a file through qpdf with these arguments. */
export function throughQpdf(bytes: Uint8Array, ...args: string[]): Uint8Array {
  return execFileSync("qpdf", ["--allow-weak-crypto", ...args, save(bytes), "-"], {
    maxBuffer: 1 << 30,
  });
}

/** AES-256 by default. With an empty `user` password the file opens freely; it never allows changes. */
export function encrypt(
  bytes: Uint8Array,
  { user = "", owner = "owner", bits = 256 } = {},
): Uint8Array {
  const restriction = bits === 40 ? "--modify=n" : "--modify=none";
  return throughQpdf(bytes, "--encrypt", user, owner, String(bits), restriction, "--");
}

/** A small document with a string and a stream of each kind, and qpdf to encrypt it. */
import { readFileSync } from "node:fs";
import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import { save, throughQpdf } from "../../support/fixtures";

export const PAGE_TEXT = "Quarterly figures";
export const TITLE = "Résumé (draft) \\ Київ";
export const ATTACHMENT = "An attached note. ".repeat(40);
export const DOCUMENT_XMP = '<?xpacket begin=""?><x:xmpmeta>of the document</x:xmpmeta>';
export const PAGE_XMP = '<?xpacket begin=""?><x:xmpmeta>of the page</x:xmpmeta>';

/** qpdf's key length and options for each cipher. */
const CIPHERS = {
  "RC4-40": ["40"],
  "RC4-128": ["128", "--use-aes=n"],
  "RC4-128 in a crypt filter": ["128", "--use-aes=n", "--force-V4"],
  "AES-128": ["128", "--use-aes=y"],
  "AES-256 R5": ["256", "--force-R5"],
  "AES-256 R6": ["256"],
};
export type Cipher = keyof typeof CIPHERS;
export const CIPHER_NAMES = Object.keys(CIPHERS) as Cipher[];

export interface Recipe {
  cipher: Cipher;
  /** A string is encoded as the standard asks; bytes are taken as they are. */
  user: string | Buffer;
  /** More options for --encrypt, such as permissions. */
  options?: string[];
  objectStreams?: boolean;
}

export const OWNER_PASSWORD = "owner";

async function plainFile(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const page = document.addPage();
  page.drawText(PAGE_TEXT);
  document.setTitle(TITLE);
  await document.attach(new TextEncoder().encode(ATTACHMENT), "note.txt");
  const xmp = (text: string) =>
    context.register(context.stream(text + " ".repeat(2000), { Type: "Metadata", Subtype: "XML" }));
  document.catalog.set(PDFName.of("Metadata"), xmp(DOCUMENT_XMP));
  page.node.set(PDFName.of("Metadata"), xmp(PAGE_XMP));
  // An orphan that does not compress, so that Best has a gain and really rewrites the file.
  context.register(context.stream(crypto.getRandomValues(new Uint8Array(4000))));
  return document.save({ useObjectStreams: false });
}

let plain: Promise<Uint8Array> | undefined;

export async function protectedFile({
  cipher,
  user,
  options = [],
  objectStreams,
}: Recipe): Promise<string> {
  const isRaw = typeof user !== "string";
  const passwords = isRaw
    ? [user.toString("hex"), Buffer.from(OWNER_PASSWORD).toString("hex")]
    : [user, OWNER_PASSWORD];
  const bytes = throughQpdf(
    await (plain ??= plainFile()),
    "--allow-weak-crypto",
    "--preserve-unreferenced",
    `--password-mode=${isRaw ? "hex-bytes" : "unicode"}`,
    `--object-streams=${objectStreams ? "generate" : "disable"}`,
    ...["--encrypt", ...passwords, ...CIPHERS[cipher], ...options, "--"],
  );
  return save(bytes);
}

/** The text of the Encrypt dictionary and the ID's first half, which qpdf writes in clear. */
export function protectionOf(path: string): { entries: string; fileId: Uint8Array } {
  const text = readFileSync(path, "latin1");
  const entries = /obj\n<< (.*\/Filter \/Standard .*) >>\nendobj/.exec(text)![1]!;
  return { entries, fileId: new Uint8Array(Buffer.from(/\/ID \[<(\w+)>/.exec(text)![1]!, "hex")) };
}

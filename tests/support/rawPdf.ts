/** PDFs spelt by hand, for structures that no library would write. */
import { save } from "./fixtures";

export const HELVETICA = "<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>";

export function stream(data: string | Uint8Array, entries = ""): string {
  const text = typeof data === "string" ? data : Buffer.from(data).toString("latin1");
  return `<<${entries}/Length ${text.length}>>\nstream\n${text}\nendstream`;
}

export function form(content: string, box: string, entries = ""): string {
  return stream(content, `/Subtype/Form/BBox[${box}]${entries}`);
}

export function jpegImage(
  jpeg: Uint8Array,
  width: number,
  height: number,
  entries = "/ColorSpace/DeviceRGB",
): string {
  return stream(
    jpeg,
    `/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent 8/Filter/DCTDecode${entries}`,
  );
}

/** Object 1 is the catalog. */
export function rawPdf(objects: Record<number, string>, trailer = ""): Buffer {
  let text = "%PDF-1.7\n";
  let table = "0 1\n0000000000 65535 f \n";
  let size = 0;
  for (const [number, body] of Object.entries(objects)) {
    table += `${number} 1\n${String(text.length).padStart(10, "0")} 00000 n \n`;
    text += `${number} 0 obj\n${body}\nendobj\n`;
    size = Number(number) + 1;
  }
  const end = `xref\n${table}trailer\n<</Size ${size}/Root 1 0 R${trailer}>>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + end, "latin1");
}

interface Parts {
  content?: string;
  /** Entries of the page's resources, beside the font /F. */
  resources?: string;
  page?: string;
  catalog?: string;
  trailer?: string;
  /** From number 10; a lower number replaces one of the skeleton's. */
  objects?: Record<number, string>;
}

/** The catalog is object 1, the page tree 2, the 200 × 300 page 3, its content 4 and its font 5. */
export function onePageBytes({
  content = "BT /F 20 Tf 20 250 Td (Hello) Tj ET",
  ...parts
}: Parts = {}): Buffer {
  const resources = `/Resources<</Font<</F 5 0 R>>${parts.resources ?? ""}>>`;
  const box = parts.page?.includes("/MediaBox") ? "" : "/MediaBox[0 0 200 300]";
  const skeleton = {
    1: `<</Type/Catalog/Pages 2 0 R${parts.catalog ?? ""}>>`,
    2: "<</Type/Pages/Count 1/Kids[3 0 R]>>",
    3: `<</Type/Page/Parent 2 0 R${box}/Contents 4 0 R${resources}${parts.page ?? ""}>>`,
    4: stream(content),
    5: HELVETICA,
    // Unreachable ballast, so that compress has something to gain on so small a file.
    9: stream("-".repeat(2000)),
  };
  return rawPdf({ ...skeleton, ...parts.objects }, parts.trailer);
}

export const onePage = (parts?: Parts): string => save(onePageBytes(parts));

/** Appends a revision that replaces or adds these objects. */
export function revised(file: Buffer, objects: Record<number, string>): Buffer {
  let text = file.toString("latin1");
  const [, entries, previous] = /trailer\n<<([^\n]*)>>\nstartxref\n(\d+)\n%%EOF\n$/.exec(text)!;
  let table = "";
  for (const [number, body] of Object.entries(objects)) {
    table += `${number} 1\n${String(text.length).padStart(10, "0")} 00000 n \n`;
    text += `${number} 0 obj\n${body}\nendobj\n`;
  }
  const end = `xref\n${table}trailer\n<<${entries}/Prev ${previous}>>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + end, "latin1");
}

export function edited(file: Uint8Array, from: string | RegExp, to: string): Buffer {
  const text = Buffer.from(file).toString("latin1");
  const changed = text.replace(from, to);
  if (changed === text) {
    throw new Error(`Nothing matches ${from}`);
  }
  return Buffer.from(changed, "latin1");
}

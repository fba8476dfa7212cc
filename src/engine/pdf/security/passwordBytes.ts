/**
 * The bytes that a typed password may have had when the file was written. The standard asks for
 * PDFDocEncoding up to revision 4 and for SASLprep in UTF-8 after it (ISO 32000-2, 7.6.4.3), but
 * writers also use whatever their system hands them.
 */
import { pdfDocEncodingDecode, utf8Encode } from "@cantoo/pdf-lib";

const characters = (first: number, count: number): string =>
  String.fromCharCode(...Array.from({ length: count }, (_, index) => first + index));

/** Each code page is its 256 characters in order. NUL stands in for a code that has none. */
const LATIN_1 = characters(0, 256);
const ASCII = LATIN_1.slice(0, 0x80);
const PDF_DOC = pdfDocEncodingDecode(new Uint8Array(256).map((_, code) => code));
const WINDOWS_1252 = `${ASCII}€\0‚ƒ„…†‡ˆ‰Š‹Œ\0Ž\0\0‘’“”•–—˜™š›œ\0žŸ${LATIN_1.slice(0xa0)}`;
const WINDOWS_1251 =
  `${ASCII}ЂЃ‚ѓ„…†‡€‰Љ‹ЊЌЋЏђ‘’“”•–—\0™љ›њќћџ` +
  `\u00a0ЎўЈ¤Ґ¦§Ё©Є«¬\u00ad®Ї°±Ііґµ¶·ё№є»јЅѕї${characters(0x410, 64)}`;

/** RFC 3454, tables C.1.2 and B.1. */
const OTHER_SPACES = /[\u00a0\u1680\u2000-\u200b\u202f\u205f\u3000]/g;
const MAPPED_TO_NOTHING =
  /[\u00ad\u1806\u2060\ufeff]|\u034f|[\u180b-\u180d]|\u200c|\u200d|[\ufe00-\ufe0f]/g;

/** The standard's encoding comes first. An ASCII password has only one. */
export function passwordEncodings(password: string, revision: number): Uint8Array[] {
  const composed = password.normalize("NFC");
  const unicode = [saslPrep(password), password, composed, password.normalize("NFD")].map((text) =>
    utf8Encode(text, false),
  );
  const singleByte = [PDF_DOC, LATIN_1, WINDOWS_1252, WINDOWS_1251].flatMap((codePage) => {
    const codes = Array.from(composed, (character) => codePage.indexOf(character));
    return codes.includes(-1) ? [] : [new Uint8Array(codes)];
  });
  const all = revision >= 5 ? [...unicode, ...singleByte] : [...singleByte, ...unicode];
  return [...new Map(all.map((bytes) => [bytes.join(), bytes])).values()];
}

/** RFC 4013's mapping and normalization. What it prohibits simply fails the password check. */
function saslPrep(password: string): string {
  return password.replace(OTHER_SPACES, " ").replace(MAPPED_TO_NOTHING, "").normalize("NFKC");
}

/**
 * Metadata streams when EncryptMetadata is false (ISO 32000-2, 7.6.4.2). The standard leaves only the
 * document's own in clear. Some writers do the same for those of pages and images, and some encrypt
 * all regardless, so each stream's first bytes tell how it is stored.
 */
import type { PDFDict } from "@cantoo/pdf-lib";
import { concatBytes } from "@noble/hashes/utils.js";
import { latin1 } from "@/engine/pdf/bytes";
import { asName, itemsAt } from "@/engine/pdf/objects";
import type { StreamCipher } from "./ciphers";

const TELLING_BYTES = 16;
/** Printable ASCII in any of XMP's encodings, up to the byte order mark within its header. */
const TEXT = /^(\xef\xbb\xbf|\xfe\xff|\xff\xfe)?[\0\t\n\r -~]*$/;

/** Writes in clear, and deciphers only what is not in clear. */
export function clearMetadataCipher(dict: PDFDict, cipher: StreamCipher): StreamCipher {
  const filter = asName(itemsAt(dict, "Filter")[0]);
  return {
    encrypt: (chunks) => chunks,
    encryptedLength: (plainLength) => plainLength,
    *decrypt(chunks) {
      const rest = chunks[Symbol.iterator]();
      let first = new Uint8Array(0);
      for (let next; first.length < TELLING_BYTES && !(next = rest.next()).done;) {
        first = concatBytes(first, next.value);
      }
      const all = rejoined(first, rest);
      yield* isInClear(first.subarray(0, TELLING_BYTES), filter) ? all : cipher.decrypt(all);
    },
  };
}

function isInClear(first: Uint8Array, filter: string | undefined): boolean {
  if (filter === undefined || filter.startsWith("ASCII")) {
    return TEXT.test(latin1(first));
  }
  if (filter !== "FlateDecode") {
    return true;
  }
  // A zlib header (RFC 1950): the deflate method, no preset dictionary, and its checksum.
  const header = (first[0] ?? 0) * 256 + (first[1] ?? 0);
  return (header & 0x8f20) === 0x0800 && header % 31 === 0;
}

function* rejoined(first: Uint8Array, rest: Iterator<Uint8Array>): Iterable<Uint8Array> {
  yield first;
  yield* { [Symbol.iterator]: () => rest };
}

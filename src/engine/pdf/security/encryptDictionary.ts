/** Reads the Encrypt dictionary (ISO 32000-2, 7.6.2, 7.6.4.2 and 7.6.6). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { boolAt, dictAt, isString, key, nameAt, numberAt, valueAt } from "@/engine/pdf/objects";
import { PrepError } from "@/types/errors";
import type { CipherName } from "./ciphers";

export interface Protection {
  version: number;
  revision: number;
  /** In bytes, the likeliest first. */
  keyLengths: number[];
  permissions: number;
  encryptsMetadata: boolean;
  /** The entries O and U, then OE and UE, which are empty before revision 5. */
  ownerCheck: Uint8Array;
  userCheck: Uint8Array;
  ownerWrappedKey: Uint8Array;
  userWrappedKey: Uint8Array;
}

const CERTIFICATE_FILTER = /PubSec|PPK|^Entrust/i;
const VERSIONS = [0, 1, 2, 4, 5];
const REVISIONS = [2, 3, 4, 5, 6];
const SHORTEST_KEY_BYTES = 5;

const PRINT_MODIFY_COPY_ANNOTATE = 0b0000_0011_1100;
const FILL_READ_ALOUD_ASSEMBLE_PRINT_WELL = 0b1111_0000_0000;

export function readProtection(encrypt: PDFDict): Protection {
  refuseOtherHandlers(encrypt);
  const version = numberAt(encrypt, "V") ?? 0;
  const revision = numberAt(encrypt, "R");
  const permissions = numberAt(encrypt, "P");
  if (revision === undefined) {
    throw broken("R");
  }
  if (!VERSIONS.includes(version) || !REVISIONS.includes(revision)) {
    throw new PrepError("UnknownProtection", `version ${version}, revision ${revision}`);
  }
  if (permissions === undefined) {
    throw broken("P");
  }
  const hasWrappedKey = revision >= 5;
  if (hasWrappedKey !== (version === 5)) {
    throw broken("V");
  }

  // From revision 3 on, only the first half of U is compared, and some writers store no more.
  const userLength = revision === 2 ? 32 : 16;
  return {
    version,
    revision,
    keyLengths: keyLengths(encrypt, version),
    // Some writers store P unsigned.
    permissions: permissions | 0,
    encryptsMetadata: version < 4 || boolAt(encrypt, "EncryptMetadata") !== false,
    ownerCheck: leadingBytes(encrypt, "O", hasWrappedKey ? 48 : 32),
    userCheck: leadingBytes(encrypt, "U", hasWrappedKey ? 48 : userLength),
    ownerWrappedKey: hasWrappedKey ? leadingBytes(encrypt, "OE", 32) : new Uint8Array(0),
    userWrappedKey: hasWrappedKey ? leadingBytes(encrypt, "UE", 32) : new Uint8Array(0),
  };
}

/**
 * States what was guessed or found by trial, since the copy carries this dictionary and other
 * readers do not guess. True when anything was wrong.
 */
export function mendProtection(
  encrypt: PDFDict,
  { version }: Protection,
  keyLength: number,
): boolean {
  const right: Record<string, string | number> = { Filter: "Standard" };
  if (version < 4) {
    right.V = keyLength > SHORTEST_KEY_BYTES ? 2 : Math.max(1, version);
    if ((numberAt(encrypt, "Length") ?? 8 * SHORTEST_KEY_BYTES) !== 8 * keyLength) {
      right.Length = 8 * keyLength;
    }
  }
  const wrong = Object.entries(right).filter(
    ([name, value]) => (nameAt(encrypt, name) ?? numberAt(encrypt, name)) !== value,
  );
  for (const [name, value] of wrong) {
    encrypt.set(key(name), typeof value === "string" ? key(value) : encrypt.context.obj(value));
  }
  return wrong.length > 0;
}

/** True when any permission of table 22 is withheld. Revision 2 knows only the first four. */
export function withholdsPermission({ revision, permissions }: Protection): boolean {
  const all = PRINT_MODIFY_COPY_ANNOTATE | (revision > 2 ? FILL_READ_ALOUD_ASSEMBLE_PRINT_WELL : 0);
  return (permissions & all) !== all;
}

/** The cipher of a named crypt filter, or null for one that leaves data in clear. */
export function cipherOfFilter(
  encrypt: PDFDict,
  { version }: Protection,
  filterName: string | undefined,
): CipherName | null {
  if (version < 4) {
    return "RC4";
  }
  if (filterName === undefined || filterName === "Identity") {
    return null;
  }
  const filter = dictAt(dictAt(encrypt, "CF"), filterName);
  if (!filter) {
    throw broken("CF");
  }
  const method = nameAt(filter, "CFM") ?? "None";
  if (method === "None") {
    return null;
  }
  // Some writers of version 5 still name AESV2, though they use the 256-bit key.
  if (method === "AESV2" || method === "AESV3") {
    return version === 5 ? "AES-256" : "AES-128";
  }
  if (method === "V2" && version === 4) {
    return "RC4";
  }
  throw new PrepError("UnknownProtection", method);
}

function refuseOtherHandlers(encrypt: PDFDict): void {
  const filter = nameAt(encrypt, "Filter") ?? "Standard";
  if (filter === "Standard") {
    return;
  }
  const usesCertificates =
    CERTIFICATE_FILTER.test(filter) || nameAt(encrypt, "SubFilter")?.startsWith("adbe.pkcs7");
  throw new PrepError(usesCertificates ? "CertificateProtected" : "UnknownProtection", filter);
}

/**
 * Writers give Length in bits or in bytes, leave it out, or state one that they did not use. Only
 * the right length passes the password check, so the two usual ones are tried after the stated one.
 */
function keyLengths(encrypt: PDFDict, version: number): number[] {
  const filter = dictAt(dictAt(encrypt, "CF"), nameAt(encrypt, "StmF") ?? "StdCF");
  const stated = [numberAt(encrypt, "Length"), numberAt(filter, "Length")]
    .map((length = 0) => (length >= 40 ? length / 8 : length))
    .filter((length) => Number.isInteger(length) && length >= 5 && length <= 16);
  return [...new Set([version < 2 ? 5 : (stated[0] ?? 16), ...stated, 16, 5])];
}

/** Acrobat pads these strings with zeros, to 127 bytes. */
function leadingBytes(encrypt: PDFDict, name: string, length: number): Uint8Array {
  const value = valueAt(encrypt, name);
  const bytes = isString(value) ? value.asBytes() : undefined;
  if (!bytes || bytes.length < length) {
    throw broken(name);
  }
  return bytes.subarray(0, length);
}

function broken(entry: string): PrepError {
  return new PrepError("NotAPdf", `the Encrypt dictionary has no usable ${entry}`);
}

/** Finds the file key from a password, for revisions 2 to 4 (ISO 32000-2, 7.6.4.3 and 7.6.4.4). */
import { equalBytes } from "@noble/ciphers/utils.js";
import { md5 } from "@noble/hashes/legacy.js";
import { concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import type { Pacer } from "@/engine/pdf/pacer";
import type { Protection } from "./encryptDictionary";
import { rc4 } from "./rc4";

export type Role = "user" | "owner";

const PADDING = hexToBytes("28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a");
const CLEAR_METADATA_MARK = Uint8Array.of(0xff, 0xff, 0xff, 0xff);

/** Null when this is not the password of that role. */
export async function md5FileKey(
  protection: Protection,
  fileId: Uint8Array,
  password: Uint8Array,
  role: Role,
  pacer: Pacer,
): Promise<Uint8Array | null> {
  const padded = concatBytes(password, PADDING).subarray(0, PADDING.length);
  for (const length of protection.keyLengths) {
    const userPasswords = role === "user" ? [padded] : userPasswordsOf(protection, padded, length);
    for (const userPassword of userPasswords) {
      await pacer.rest();
      const key = keyOf(protection, fileId, userPassword, length);
      if (opens(protection, fileId, key)) {
        return key;
      }
    }
  }
  return null;
}

/** Algorithm 2. */
function keyOf(
  { revision, permissions, ownerCheck, encryptsMetadata }: Protection,
  fileId: Uint8Array,
  userPassword: Uint8Array,
  length: number,
): Uint8Array {
  const flags = Uint8Array.of(permissions, permissions >> 8, permissions >> 16, permissions >> 24);
  const parts = [userPassword, ownerCheck, flags, fileId];
  if (revision >= 4 && !encryptsMetadata) {
    parts.push(CLEAR_METADATA_MARK);
  }
  return stretch(concatBytes(...parts), revision, length).subarray(0, length);
}

/** Algorithms 4 to 6. */
function opens({ revision, userCheck }: Protection, fileId: Uint8Array, key: Uint8Array): boolean {
  const known = revision === 2 ? PADDING : md5(concatBytes(PADDING, fileId));
  return equalBytes(applyRc4Rounds(known, key, revision), userCheck);
}

/**
 * Algorithm 7: O is the user password, enciphered with the owner's. For keys under 128 bits, the
 * standard hashes each whole digest again, where qpdf and others hash only the key's length of it.
 */
function userPasswordsOf(
  { revision, ownerCheck }: Protection,
  ownerPassword: Uint8Array,
  length: number,
): Uint8Array[] {
  return [...new Set([length, md5.outputLen])].map((rehashed) => {
    const key = stretch(ownerPassword, revision, rehashed).subarray(0, length);
    return applyRc4Rounds(ownerCheck, key, revision);
  });
}

function stretch(input: Uint8Array, revision: number, rehashedLength: number): Uint8Array {
  let digest = md5(input);
  if (revision === 2) {
    return digest;
  }
  for (let round = 0; round < 50; round++) {
    digest = md5(digest.subarray(0, rehashedLength));
  }
  return digest;
}

/** Each round XORs a key stream in, so their order is free and this is its own inverse. */
function applyRc4Rounds(input: Uint8Array, key: Uint8Array, revision: number): Uint8Array {
  let output = input;
  for (let round = 0; round < (revision === 2 ? 1 : 20); round++) {
    output = rc4(key.map((byte) => byte ^ round))(output);
  }
  return output;
}

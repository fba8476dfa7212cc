/** Finds the file key from a password, for revisions 5 and 6 (ISO 32000-2, 7.6.4.3.3 and 4). */
import { cbc } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import type { Pacer } from "@/engine/pdf/pacer";
import type { Protection } from "./encryptDictionary";
import type { Role } from "./md5FileKey";

const LONGEST_PASSWORD = 127;
const UNPADDED = { disablePadding: true };

/** Algorithm 2.A. Null when this is not the password of that role. */
export async function sha2FileKey(
  protection: Protection,
  typed: Uint8Array,
  role: Role,
  pacer: Pacer,
): Promise<Uint8Array | null> {
  const password = typed.subarray(0, LONGEST_PASSWORD);
  const [check, wrappedKey, userData] =
    role === "user"
      ? [protection.userCheck, protection.userWrappedKey, new Uint8Array(0)]
      : [protection.ownerCheck, protection.ownerWrappedKey, protection.userCheck];
  const hashWith = async (salt: Uint8Array): Promise<Uint8Array> => {
    const digest = sha256(concatBytes(password, salt, userData));
    return protection.revision === 5 ? digest : harden(digest, password, userData, pacer);
  };

  // The check is a hash, the salt that made it, and the salt of the key that wraps the file key.
  if (!equalBytes(await hashWith(check.subarray(32, 40)), check.subarray(0, 32))) {
    return null;
  }
  const wrappingKey = await hashWith(check.subarray(40, 48));
  return cbc(wrappingKey, new Uint8Array(16), UNPADDED).decrypt(wrappedKey);
}

/** Algorithm 2.B. */
async function harden(
  firstDigest: Uint8Array,
  password: Uint8Array,
  userData: Uint8Array,
  pacer: Pacer,
): Promise<Uint8Array> {
  let digest = firstDigest;
  for (let rounds = 1; ; rounds++) {
    await pacer.rest();
    const repeated = new Array<Uint8Array>(64).fill(concatBytes(password, digest, userData));
    const cipher = cbc(digest.subarray(0, 16), digest.subarray(16, 32), UNPADDED);
    const mixed = cipher.encrypt(concatBytes(...repeated));
    // 256 is 1 modulo 3, so a number has the same remainder as the sum of its bytes.
    const remainder = mixed.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
    digest = ([sha256, sha384][remainder] ?? sha512)(mixed);
    const lastByte = mixed[mixed.length - 1] ?? 0;
    if (rounds >= 64 && lastByte <= rounds - 32) {
      return digest.subarray(0, 32);
    }
  }
}

/** Enciphers and deciphers one object's data, piece by piece (ISO 32000-2, 7.6.3). */
import type { PDFRef } from "@cantoo/pdf-lib";
import { cbc } from "@noble/ciphers/aes.js";
import { md5 } from "@noble/hashes/legacy.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { type Chunks, inPieces } from "@/engine/pdf/bytes";
import { rc4 } from "./rc4";

export type CipherName = "RC4" | "AES-128" | "AES-256";
export type RandomBytes = (length: number) => Uint8Array;

export interface StreamCipher {
  /** Lazy. Takes chunks of any size, and holds no more than one. */
  decrypt(chunks: Chunks): Chunks;
  encrypt(chunks: Chunks): Chunks;
  encryptedLength(plainLength: number): number;
}

const BLOCK = 16;
/** A cipher gets through this much in a few milliseconds without a JIT. */
const CIPHER_CHUNK_BYTES = 16_384;
const AES_SALT = Uint8Array.of(0x73, 0x41, 0x6c, 0x54);
const UNPADDED = { disablePadding: true };

export function objectCipher(
  name: CipherName,
  fileKey: Uint8Array,
  owner: PDFRef,
  randomBytes: RandomBytes,
): StreamCipher {
  const key = objectKey(name, fileKey, owner);
  if (name === "RC4") {
    const apply = (chunks: Chunks): Chunks => applyRc4(key, chunks);
    return { decrypt: apply, encrypt: apply, encryptedLength: (plainLength) => plainLength };
  }
  return {
    decrypt: (chunks) => decryptAes(key, chunks),
    encrypt: (chunks) => encryptAes(key, randomBytes(BLOCK), chunks),
    encryptedLength: (plainLength) => plainLength - (plainLength % BLOCK) + 2 * BLOCK,
  };
}

/** Algorithms 1 and 1.A. */
function objectKey(name: CipherName, fileKey: Uint8Array, owner: PDFRef): Uint8Array {
  if (name === "AES-256") {
    return fileKey;
  }
  const { objectNumber: number, generationNumber: generation } = owner;
  const identity = Uint8Array.of(number, number >> 8, number >> 16, generation, generation >> 8);
  if (name === "AES-128") {
    return md5(concatBytes(fileKey, identity, AES_SALT));
  }
  return md5(concatBytes(fileKey, identity)).subarray(0, fileKey.length + identity.length);
}

function* applyRc4(key: Uint8Array, chunks: Chunks): Chunks {
  const apply = rc4(key);
  for (const piece of inPieces(chunks, CIPHER_CHUNK_BYTES)) {
    yield apply(piece);
  }
}

function* encryptAes(key: Uint8Array, iv: Uint8Array, chunks: Chunks): Chunks {
  let previous = iv.slice();
  let waiting = new Uint8Array(0);
  yield iv;
  for (const piece of inPieces(chunks, CIPHER_CHUNK_BYTES)) {
    const plain = concatBytes(waiting, piece);
    const whole = plain.length - (plain.length % BLOCK);
    waiting = plain.subarray(whole);
    if (whole === 0) {
      continue;
    }
    const blocks = cbc(key, previous, UNPADDED).encrypt(plain.subarray(0, whole));
    previous = blocks.slice(-BLOCK);
    yield blocks;
  }
  yield cbc(key, previous).encrypt(waiting);
}

/** Bytes after the last whole block are dropped: some writers count the line end in Length. */
function* decryptAes(key: Uint8Array, chunks: Chunks): Chunks {
  // Each round's input opens with the block that it chains from: at first, the IV.
  let waiting = new Uint8Array(0);
  let lastBlock: Uint8Array | undefined;
  for (const piece of inPieces(chunks, CIPHER_CHUNK_BYTES)) {
    waiting = concatBytes(waiting, piece);
    const whole = waiting.length - (waiting.length % BLOCK);
    if (whole < 2 * BLOCK) {
      continue;
    }
    const cipher = cbc(key, waiting.subarray(0, BLOCK), UNPADDED);
    const plain = cipher.decrypt(waiting.subarray(BLOCK, whole));
    waiting = waiting.subarray(whole - BLOCK);
    if (lastBlock) {
      yield lastBlock;
    }
    lastBlock = plain.slice(-BLOCK);
    if (plain.length > BLOCK) {
      yield plain.subarray(0, -BLOCK);
    }
  }
  if (lastBlock) {
    yield withoutPadding(lastBlock);
  }
}

/** Some writers leave the padding out when the data fills its last block, which then is all data. */
function withoutPadding(block: Uint8Array): Uint8Array {
  const count = block[BLOCK - 1] ?? 0;
  if (count === 0 || count > BLOCK) {
    return block;
  }
  const isPadded = block.subarray(-count).every((byte) => byte === count);
  return isPadded ? block.subarray(0, -count) : block;
}

/** The standard security handler, revisions 2 to 6, in both directions (ISO 32000-2, 7.6). */
import type { PDFDict, PDFRef } from "@cantoo/pdf-lib";
import { concatBytes } from "@noble/hashes/utils.js";
import { asDict, asName, itemsAt, nameAt } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import { PrepError } from "@/types/errors";
import { type CipherName, objectCipher, type RandomBytes, type StreamCipher } from "./ciphers";
import { clearMetadataCipher } from "./clearMetadata";
import {
  cipherOfFilter,
  mendProtection,
  type Protection,
  readProtection,
  withholdsPermission,
} from "./encryptDictionary";
import { md5FileKey, type Role } from "./md5FileKey";
import { passwordEncodings } from "./passwordBytes";
import { sha2FileKey } from "./sha2FileKey";

export interface Security {
  /** The empty password does not open the file. */
  readonly needsOpenPassword: boolean;
  /** What the file says, whichever password opened it. */
  readonly hasRestrictions: boolean;
  decryptString(bytes: Uint8Array, owner: PDFRef): Uint8Array;
  encryptString(bytes: Uint8Array, owner: PDFRef): Uint8Array;
  /** Null when the file says that this stream is stored in clear. */
  streamCipher(dict: PDFDict, owner: PDFRef): StreamCipher | null;
}

interface SecurityRequest {
  encrypt: PDFDict;
  /** The first half of the trailer's ID; empty when there is none. */
  fileId: Uint8Array;
  password: string | undefined;
  randomBytes: RandomBytes;
  pacer: Pacer;
  onRepair?(): void;
}

export async function openSecurity(request: SecurityRequest): Promise<Security> {
  const { encrypt, randomBytes } = request;
  const protection = readProtection(encrypt);
  const cipherNamed = (filter: string | undefined): CipherName | null =>
    cipherOfFilter(encrypt, protection, filter);
  const forStrings = cipherNamed(nameAt(encrypt, "StrF"));
  const forStreams = cipherNamed(nameAt(encrypt, "StmF"));
  const forAttachments = cipherNamed(nameAt(encrypt, "EFF") ?? nameAt(encrypt, "StmF"));

  const { fileKey, needsOpenPassword } = await unlock(protection, request);
  if (mendProtection(encrypt, protection, fileKey.length)) {
    request.onRepair?.();
  }
  const cipherFor = (name: CipherName | null, owner: PDFRef): StreamCipher | null =>
    name && objectCipher(name, fileKey, owner, randomBytes);

  function streamCipher(dict: PDFDict, owner: PDFRef): StreamCipher | null {
    const type = nameAt(dict, "Type");
    if (type === "XRef") {
      return null;
    }
    const ownFilter = cryptFilterOf(dict);
    if (ownFilter) {
      return cipherFor(cipherNamed(ownFilter), owner);
    }
    const cipher = cipherFor(type === "EmbeddedFile" ? forAttachments : forStreams, owner);
    const mayBeClear = type === "Metadata" && !protection.encryptsMetadata;
    return cipher && mayBeClear ? clearMetadataCipher(dict, cipher) : cipher;
  }

  return {
    needsOpenPassword,
    hasRestrictions: withholdsPermission(protection),
    decryptString: (bytes, owner) =>
      concatBytes(...(cipherFor(forStrings, owner)?.decrypt([bytes]) ?? [bytes])),
    encryptString: (bytes, owner) =>
      concatBytes(...(cipherFor(forStrings, owner)?.encrypt([bytes]) ?? [bytes])),
    streamCipher,
  };
}

async function unlock(
  protection: Protection,
  { fileId, password, pacer }: SecurityRequest,
): Promise<{ fileKey: Uint8Array; needsOpenPassword: boolean }> {
  const keyFrom = (bytes: Uint8Array, role: Role): Promise<Uint8Array | null> =>
    protection.revision >= 5
      ? sha2FileKey(protection, bytes, role, pacer)
      : md5FileKey(protection, fileId, bytes, role, pacer);

  // Only as the user's: a file whose owner password is empty still has its open password.
  const freeKey = await keyFrom(new Uint8Array(0), "user");
  if (freeKey) {
    return { fileKey: freeKey, needsOpenPassword: false };
  }
  if (!password) {
    throw new PrepError("PasswordRequired");
  }

  for (const bytes of passwordEncodings(password, protection.revision)) {
    const fileKey = (await keyFrom(bytes, "user")) ?? (await keyFrom(bytes, "owner"));
    if (fileKey) {
      return { fileKey, needsOpenPassword: true };
    }
  }
  throw new PrepError("PasswordIncorrect");
}

/** The crypt filter that a stream chooses for itself (7.4.10). */
function cryptFilterOf(dict: PDFDict): string | undefined {
  const position = itemsAt(dict, "Filter").findIndex((filter) => asName(filter) === "Crypt");
  if (position < 0) {
    return undefined;
  }
  return nameAt(asDict(itemsAt(dict, "DecodeParms")[position]), "Name") ?? "Identity";
}

/** Files that qpdf encrypts go through the engine, and qpdf and poppler read the copies. */
import { readFileSync, statSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { engine, run } from "../support/engine";
import { encryptionOf, infoOf, laidBare, qpdfSeverity, textOf } from "../support/readers";
import {
  ATTACHMENT,
  CIPHER_NAMES,
  DOCUMENT_XMP,
  OWNER_PASSWORD,
  PAGE_TEXT,
  PAGE_XMP,
  protectedFile,
  TITLE,
} from "./security/protectedFile";

const PASSWORDS = [
  { kind: "empty", user: "", password: undefined },
  { kind: "user", user: "secret", password: "secret" },
  { kind: "owner", user: "secret", password: OWNER_PASSWORD },
  { kind: "non-ASCII", user: "pässwörd€", password: "pässwörd€" },
];

/** Only crypt filters can leave metadata in clear. */
const CASES = CIPHER_NAMES.flatMap((cipher) =>
  [false, true].flatMap((objectStreams) =>
    (["RC4-40", "RC4-128"].includes(cipher) ? [false] : [false, true]).map((clearMetadata) => ({
      cipher,
      objectStreams,
      clearMetadata,
    })),
  ),
);

/** As the owner, whose password is ASCII, and so the same in every tool's encoding. */
function expectWhole(path: string): void {
  expect(qpdfSeverity(path, OWNER_PASSWORD)).toBe(0);
  expect(textOf(path, OWNER_PASSWORD)).toContain(PAGE_TEXT);
  expect(infoOf(path, OWNER_PASSWORD).Title).toBe(TITLE);
  const plain = laidBare(path, OWNER_PASSWORD);
  for (const stream of [ATTACHMENT, DOCUMENT_XMP, PAGE_XMP]) {
    expect(plain).toContain(stream);
  }
}

describe.each(CASES)(
  "$cipher, object streams $objectStreams, clear metadata $clearMetadata",
  ({ cipher, objectStreams, clearMetadata }) => {
    test.each(PASSWORDS)("with the $kind password", async ({ user, password }) => {
      const options = [cipher === "RC4-40" ? "--print=n" : "--print=none"];
      if (clearMetadata) {
        options.push("--cleartext-metadata");
      }
      const path = await protectedFile({ cipher, user, options, objectStreams });
      expect(await engine.analyze(path, password)).toMatchObject({
        pageCount: 1,
        isEncrypted: true,
        hasRestrictions: true,
      });

      const { path: compressed } = await run(path, "compress", { preset: "best", password });
      expect(statSync(compressed).size).toBeLessThan(statSync(path).size);
      expect(encryptionOf(compressed, user)).toBe(encryptionOf(path, user));
      expect(readFileSync(compressed).includes(DOCUMENT_XMP)).toBe(clearMetadata);
      expectWhole(compressed);

      const { path: correction } = await run(path, "correction", { password });
      expect(encryptionOf(correction)).toContain("File is not encrypted");
      expectWhole(correction);
    });
  },
);

test("a missing or wrong password is not called a broken file", async () => {
  const path = await protectedFile({ cipher: "AES-128", user: "secret", objectStreams: true });
  await expect(engine.analyze(path)).rejects.toThrow("PasswordRequired");
  await expect(engine.analyze(path, "wrong")).rejects.toThrow("PasswordIncorrect");
});

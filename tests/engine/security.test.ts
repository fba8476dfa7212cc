/** The security handler by itself, on Encrypt dictionaries that qpdf wrote. */
import { createCipheriv } from "node:crypto";
import { deflateSync } from "node:zlib";
import { PDFContext, type PDFDict, PDFObjectParser, PDFRef } from "@cantoo/pdf-lib";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Pacer } from "@/engine/pdf/pacer";
import { objectCipher } from "@/engine/pdf/security/ciphers";
import { openSecurity, type Security } from "@/engine/pdf/security/handler";
import { rc4 } from "@/engine/pdf/security/rc4";
import {
  CIPHER_NAMES,
  OWNER_PASSWORD,
  PAGE_XMP,
  protectedFile,
  protectionOf,
  type Recipe,
} from "./security/protectedFile";

const OWNER = PDFRef.of(7);
/** Fixed, so that no IV looks like the start of clear metadata by chance. */
const randomBytes = (length: number) => new Uint8Array(length).fill(0xa5);
const joined = (chunks: Iterable<Uint8Array>) => Buffer.concat([...chunks]);

function dict(entries: string): PDFDict {
  const bytes = new TextEncoder().encode(`<<${entries}>>`);
  return PDFObjectParser.forBytes(bytes, PDFContext.create()).parseObject() as PDFDict;
}

interface Attempt {
  password?: string;
  /** Rewrites the Encrypt dictionary as a careless writer would have. */
  edit?: [RegExp | string, string];
  pacer?: Pacer;
}

async function open(
  recipe: Recipe,
  { password, edit, pacer = new Pacer() }: Attempt = {},
): Promise<Security> {
  const { entries, fileId } = protectionOf(await protectedFile(recipe));
  const edited = edit ? entries.replace(...edit) : entries;
  if (edit) {
    expect(edited).not.toBe(entries);
  }
  return openSecurity({ encrypt: dict(edited), fileId, password, randomBytes, pacer });
}

function cut(bytes: Uint8Array, sizes: number[]): Uint8Array[] {
  let at = 0;
  return [...sizes.map((size) => bytes.subarray(at, (at += size))), bytes.subarray(at)];
}

describe.each(CIPHER_NAMES)("%s", (cipher) => {
  test("decrypts what it encrypted, however the data is cut into chunks", async () => {
    const security = await open({ cipher, user: "" });
    const sizes = fc.array(fc.nat(70), { maxLength: 12 });
    const data = fc.uint8Array({ maxLength: 400, size: "max" });
    const property = fc.property(
      data,
      sizes,
      sizes,
      fc.nat(1e7),
      (plain, before, after, number) => {
        const owner = PDFRef.of(number + 1, number % 3);
        const stream = security.streamCipher(dict(""), owner)!;
        const stored = joined(stream.encrypt(cut(plain, before)));
        expect(stored.length).toBe(stream.encryptedLength(plain.length));
        expect(joined(stream.decrypt(cut(stored, after)))).toEqual(Buffer.from(plain));
        expect(security.decryptString(security.encryptString(plain, owner), owner)).toEqual(plain);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test("works through a long chunk in pieces, and reads no further than it is asked", async () => {
    const stream = (await open({ cipher, user: "" })).streamCipher(dict(""), OWNER)!;
    const plain = Buffer.alloc(300_001, "0123456");
    const stored = [...stream.encrypt([plain])];
    expect(Math.max(...stored.map((piece) => piece.length))).toBeLessThan(20_000);
    expect(joined(stream.decrypt([joined(stored)])).equals(plain)).toBe(true);
    const source = stored.values();
    stream.decrypt(source)[Symbol.iterator]().next();
    expect([...source].length).toBeGreaterThan(2);
  });

  test("tells a missing password from a wrong one", async () => {
    const recipe = { cipher, user: "secret" };
    await expect(open(recipe)).rejects.toThrow("PasswordRequired");
    await expect(open(recipe, { password: "" })).rejects.toThrow("PasswordRequired");
    await expect(open(recipe, { password: "Sécret" })).rejects.toThrow(/^PasswordIncorrect$/);
  });

  test("needs no password when the empty one opens the file", async () => {
    expect((await open({ cipher, user: "" }, { password: "any" })).needsOpenPassword).toBe(false);
  });

  test("reports restrictions to the owner too", async () => {
    const options = [cipher === "RC4-40" ? "--print=n" : "--print=low"];
    const security = await open({ cipher, user: "secret", options }, { password: OWNER_PASSWORD });
    expect(security).toMatchObject({ needsOpenPassword: true, hasRestrictions: true });
    expect((await open({ cipher, user: "" })).hasRestrictions).toBe(false);
  });
});

describe("passwords as writers store them", () => {
  const latin1 = (text: string) => Buffer.from(text, "latin1");
  test.each<[string, Recipe["cipher"], Buffer, string]>([
    ["PDFDocEncoding", "AES-128", latin1("5\xa0"), "5€"],
    ["Windows 1252", "AES-128", latin1("5\x80"), "5€"],
    ["Windows 1251", "RC4-128", latin1("\xca\xe8\xbf\xe2"), "Київ"],
    ["UTF-8 before revision 5", "RC4-128", Buffer.from("密码"), "密码"],
    ["Latin-1, typed decomposed", "RC4-40", latin1("caf\xe9"), "cafe\u0301"],
    ["decomposed, typed composed", "AES-256 R6", Buffer.from("cafe\u0301"), "café"],
    ["SASLprep", "AES-256 R6", Buffer.from("a IX"), "ª\u00a0I\u00adX"],
    ["UTF-8 without SASLprep", "AES-256 R5", Buffer.from("ª²"), "ª²"],
    ["Latin-1 in revision 6", "AES-256 R6", latin1("\xe6\xf8\xe5"), "æøå"],
    ["cut at 32 bytes", "AES-128", Buffer.alloc(32, "x"), "x".repeat(40)],
    ["cut at 127 bytes", "AES-256 R6", Buffer.alloc(127, "x"), "x".repeat(140)],
  ])("%s", async (_, cipher, user, password) => {
    expect((await open({ cipher, user }, { password })).needsOpenPassword).toBe(true);
  });

  test("Cancel stops the search", async () => {
    const pacer = new Pacer(AbortSignal.abort());
    await expect(open({ cipher: "AES-256 R6", user: "" }, { pacer })).rejects.toThrow("Cancelled");
  });
});

describe("the Encrypt dictionary", () => {
  type Case = [string, Recipe["cipher"], RegExp | string, string];
  test.each<Case>([
    ["Length in bytes", "RC4-128", "/Length 128", "/Length 16"],
    ["no Length", "RC4-128", "/Length 128", ""],
    ["a wrong Length", "AES-128", /\/Length \d+/g, "/Length 40"],
    ["128 bits claimed for 40", "RC4-40", "/Length 40", "/Length 128"],
    ["an unsigned P", "AES-128", "/P -4", "/P 4294967292"],
    ["padded O and U", "AES-256 R6", /(\/[OU] <\w+)/g, `$1${"00".repeat(79)}`],
    ["only the compared half of U", "RC4-128", /(\/U <\w{32})\w+/, "$1"],
    ["AESV2 named in version 5", "AES-256 R5", "AESV3", "AESV2"],
  ])("is read with %s", async (_, cipher, ...edit) => {
    const security = await open({ cipher, user: "secret" }, { password: OWNER_PASSWORD, edit });
    expect(security).toMatchObject({ needsOpenPassword: true, hasRestrictions: false });
  });

  test.each<Case>([
    ["CertificateProtected", "AES-128", "/Standard", "/Adobe.PubSec"],
    ["CertificateProtected", "AES-128", "/Standard", "/Vendor/SubFilter/adbe.pkcs7.s5"],
    ["UnknownProtection", "AES-128", "/Standard", "/FOPN_foweb"],
    ["UnknownProtection", "RC4-128", "/V 2", "/V 3"],
    ["UnknownProtection", "AES-256 R6", "/R 6", "/R 7"],
    ["UnknownProtection", "AES-256 R6", "AESV3", "AESV4"],
    ["NotAPdf", "RC4-128", /\/O <\w+>/, ""],
    ["NotAPdf", "RC4-128", "/P -4", ""],
    ["NotAPdf", "AES-256 R6", /\/UE <\w+>/, "/UE <00>"],
    ["NotAPdf", "AES-128", "/StmF /StdCF", "/StmF /Missing"],
  ])("gives %s for %s with %s as %s, and blames no password", async (error, cipher, ...edit) => {
    await expect(open({ cipher, user: "secret" }, { password: "wrong", edit })).rejects.toThrow(
      error,
    );
  });
});

describe("streams in clear", () => {
  const recipe: Recipe = { cipher: "AES-128", user: "" };

  test.each([
    ["/Type/XRef", true],
    ["/Filter/Crypt", true],
    ["/Filter[/Crypt/FlateDecode]/DecodeParms[<</Name/Identity>>null]", true],
    ["/Filter/Crypt/DecodeParms<</Name/StdCF>>", false],
    ["/Type/Metadata", false],
    ["/Type/EmbeddedFile", false],
  ])("%s: %s", async (entries, isClear) => {
    expect((await open(recipe)).streamCipher(dict(entries), OWNER) === null).toBe(isClear);
  });

  test("a file may encrypt its attachments alone", async () => {
    const only = "/StmF/Identity/StrF/Identity/EFF/StdCF";
    const security = await open(recipe, { edit: ["/StmF /StdCF /StrF /StdCF", only] });
    expect(security.streamCipher(dict(""), OWNER)).toBeNull();
    expect(security.streamCipher(dict("/Type/EmbeddedFile"), OWNER)).not.toBeNull();
    expect(security.encryptString(Uint8Array.of(1, 2), OWNER)).toEqual(Uint8Array.of(1, 2));
  });

  test.each([
    ["", Buffer.from(PAGE_XMP)],
    ["/Filter/FlateDecode", deflateSync(PAGE_XMP)],
  ])(
    "with EncryptMetadata false, metadata %s is read clear or encrypted",
    async (filter, plain) => {
      const security = await open({ ...recipe, options: ["--cleartext-metadata"] });
      const metadata = security.streamCipher(dict(`/Type/Metadata${filter}`), OWNER)!;
      const encrypted = joined(security.streamCipher(dict(""), OWNER)!.encrypt([plain]));
      expect(joined(metadata.decrypt(cut(plain, [1, 3])))).toEqual(plain);
      expect(joined(metadata.decrypt(cut(encrypted, [1, 3])))).toEqual(plain);
      expect(joined(metadata.encrypt([plain]))).toEqual(plain);
    },
  );
});

describe("ciphers", () => {
  const [key, iv] = [new Uint8Array(32).fill(1), new Uint8Array(16).fill(2)];
  const decrypt = (stored: Uint8Array) =>
    joined(objectCipher("AES-256", key, OWNER, randomBytes).decrypt([stored])).toString();
  function encrypt(text: string, isPadded = true): Buffer {
    const cipher = createCipheriv("aes-256-cbc", key, iv).setAutoPadding(isPadded);
    return Buffer.concat([iv, cipher.update(text), cipher.final()]);
  }

  test("RC4 gives the key stream of RFC 6229", () => {
    const stream = rc4(Uint8Array.of(1, 2, 3, 4, 5))(new Uint8Array(16));
    expect(Buffer.from(stream).toString("hex")).toBe("b2396305f03dc027ccc3524a0a1118a8");
  });

  test.each([
    ["no padding", encrypt("sixteen letters.", false), "sixteen letters."],
    ["bad padding", encrypt("fifteen letters\x03", false), "fifteen letters\x03"],
    ["a line end counted in Length", Buffer.concat([encrypt("text"), Buffer.from("\r\n")]), "text"],
    ["only an IV", iv, ""],
    ["less than an IV", iv.subarray(9), ""],
    ["nothing", new Uint8Array(0), ""],
  ])("AES data with %s is read", (_, stored, text) => {
    expect(decrypt(stored)).toBe(text);
  });
});

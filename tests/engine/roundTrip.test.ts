import { deflateSync, inflateSync } from "node:zlib";
import { PDFContext, PDFDict, PDFHexString, PDFName, typedArrayFor } from "@cantoo/pdf-lib";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decodedChunks, deflated } from "@/engine/pdf/filters";
import { ObjectParser } from "@/engine/pdf/parser";
import { key, literalString } from "@/engine/pdf/objects";
import { ObjectSet } from "@/engine/pdf/objectSet";
import { identitySpelling, serialize } from "@/engine/pdf/serializer";
import { mutations } from "../../scripts/mutation/mutations";
import { outcomeOf } from "../../scripts/mutation/outcome";
import { engine } from "../support/engine";
import { encrypt, formPdf, signedPdf, textPdf, throughQpdf } from "../support/fixtures";

const SEEDED = { seed: 1, numRuns: 200 };
const context = PDFContext.create();

const name = fc.uint8Array({ min: 1 }).map((bytes) => key(String.fromCharCode(...bytes)));
const { object } = fc.letrec((tie) => ({
  object: fc.oneof(
    { maxDepth: 4 },
    name,
    fc
      .oneof(
        fc.integer(),
        fc.integer().map((number) => number / 1000),
        fc.boolean(),
      )
      .map((value) => context.obj(value)),
    fc.uint8Array().map(literalString),
    fc.uint8Array().map(PDFHexString.fromBytes),
    fc.array(tie("object")).map((items) => context.obj(items)),
    fc
      .array(fc.tuple(name, tie("object")))
      .map((entries) => PDFDict.fromMapWithContext(new Map(entries), context)),
  ),
}));

test("any object is read back as it was written", () => {
  const spelling = identitySpelling({ context, discarded: new ObjectSet(context) });
  const property = fc.property(object, (written) => {
    const read = new ObjectParser(
      typedArrayFor(serialize(written, spelling)),
      context,
    ).parseObject();
    expect(String(read)).toBe(String(written));
  });
  fc.assert(property, SEEDED);
});

test("any bytes survive as a string, and as a name", () => {
  const property = fc.property(fc.uint8Array({ min: 1 }), (bytes) => {
    expect(literalString(bytes).asBytes()).toEqual(bytes);
    const spelt = typedArrayFor(String(key(String.fromCharCode(...bytes))));
    expect((new ObjectParser(spelt, context).parseObject() as PDFName).asBytes()).toEqual(bytes);
  });
  fc.assert(property, SEEDED);
});

test("zlib and we read each other's streams, in any chunks", () => {
  const chunk = fc
    .tuple(fc.uint8Array(), fc.nat(9000))
    .map(([bytes, times]) => Buffer.concat(Array(times).fill(bytes)));
  const property = fc.property(fc.array(chunk, { maxLength: 6 }), (chunks) => {
    const whole = Buffer.concat(chunks);
    expect(inflateSync(Buffer.concat([...deflated(chunks)])).equals(whole)).toBe(true);
    const stored = context.stream(deflateSync(whole), { Filter: "FlateDecode" });
    expect(Buffer.concat([...decodedChunks(stored)]).equals(whole)).toBe(true);
  });
  fc.assert(property, { ...SEEDED, numRuns: 40 });
});

test("each PNG predictor is undone", () => {
  const rows = [
    [0, 10, 20],
    [1, 5, 5],
    [2, 1, 1],
    [3, 1, 1],
    [4, 1, 1],
  ].flat();
  const stored = context.stream(deflateSync(Buffer.from(rows)), {
    Filter: "FlateDecode",
    DecodeParms: { Predictor: 15, Columns: 2 },
  });
  expect([...Buffer.concat([...decodedChunks(stored)])]).toEqual([
    10, 20, 5, 10, 6, 11, 4, 8, 5, 9,
  ]);
});

test("a cut, altered or spliced file ends in a named error or a valid PDF", async () => {
  const form = await formPdf();
  const originals = [
    await textPdf(),
    await signedPdf(),
    encrypt(form),
    throughQpdf(form, "--object-streams=generate"),
  ];
  const property = fc.asyncProperty(mutations(originals), async (mutation) => {
    expect(await outcomeOf(engine, mutation)).not.toMatch(/^FAULT/);
  });
  await fc.assert(property, { seed: 1, numRuns: 120, endOnFailure: true });
});

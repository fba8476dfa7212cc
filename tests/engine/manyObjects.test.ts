import { readFileSync } from "node:fs";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { type PDFArray, PDFContext, type PDFDict, PDFRef, typedArrayFor } from "@cantoo/pdf-lib";
import { afterEach, describe, expect, test, vi } from "vitest";
import type { PdfDocument } from "@/engine/pdf/document";
import { walk } from "@/engine/pdf/graph";
import { parsing } from "@/engine/pdf/indirectObject";
import { ALWAYS_KEPT_OBJECTS } from "@/engine/pdf/objectStore";
import { ObjectSet } from "@/engine/pdf/objectSet";
import { asDict, dictAt, key, nameAt } from "@/engine/pdf/objects";
import { Pacer } from "@/engine/pdf/pacer";
import { ObjectParser } from "@/engine/pdf/parser";
import { readDocument } from "@/engine/pdf/reader";
import { identitySpelling, serialize, serializing } from "@/engine/pdf/serializer";
import { Table } from "@/engine/pdf/table";
import { WeakTable } from "@/engine/pdf/weakTable";
import { writeDocument } from "@/engine/pdf/writer";
import { dividerFor } from "@/engine/split/divider";
import { findHidingPlaces } from "@/engine/steps/metadata/hidingPlaces";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import { ports, run } from "../support/engine";
import { encrypt, save, throughQpdf } from "../support/fixtures";
import { onePage, onePageBytes, rawPdf, stream } from "../support/rawPdf";

setFlagsFromString("--expose-gc");
const gc = runInNewContext("gc");
/** A weak reference holds until the end of the turn in which it was used. */
async function collectGarbage() {
  await new Promise((resolve) => setTimeout(resolve));
  gc();
}

afterEach(() => vi.restoreAllMocks());

const CELLS = 200;
const FIRST_CELL = 100;
const FIRST_FILLER = 1000;
const numbers = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => first + index);
const refs = (list: number[]) => list.map((number) => `${number} 0 R`).join(" ");
const cells = numbers(FIRST_CELL, CELLS);
const fillers = numbers(FIRST_FILLER, ALWAYS_KEPT_OBJECTS);

/** A huge array of fillers comes first, so that the tags after it are those that may be dropped. */
const bytes = onePageBytes({
  catalog: "/StructTreeRoot<</Fillers 10 0 R/K 11 0 R>>",
  objects: {
    10: `[${refs(fillers)}]`,
    11: `<</S/Table/K[${refs(cells)}]/Odd[12 0 R 13 0 R 14 0 R 16 0 R 17 0 R 77 0 R 18 0 R]>>`,
    12: "4242",
    13: `${FIRST_CELL} 0 R`,
    14: "<</Type/Page/Parent 2 0 R/Contents 15 0 R>>",
    15: stream("BT (SECRET) Tj ET"),
    16: "(a late string)",
    17: stream("a late stream ".repeat(50)),
    18: "<</S/Link/A<</S/JavaScript/JS(LEFTOVER)>>/Late 19 0 R>>",
    19: "<</S/JavaScript/JS(LEFTOVER)>>",
    ...Object.fromEntries(
      cells.map((cell) => [cell, `<</S/TD/P 11 0 R/Pg 3 0 R/T(cell ${cell})/A<</O/Table>>>>`]),
    ),
    ...Object.fromEntries(fillers.map((filler) => [filler, "[]"])),
  },
});

function twoTaggedPages(entriesOf: (cell: number) => string) {
  const page = (content: number) =>
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 9 9]/Contents ${content} 0 R>>`;
  return rawPdf({
    1: "<</Type/Catalog/Fillers 10 0 R/Pages 2 0 R/StructTreeRoot<</K 11 0 R>>>>",
    2: "<</Type/Pages/Count 2/Kids[3 0 R 4 0 R]>>",
    3: page(5),
    4: page(6),
    5: stream("0 g"),
    6: stream("1 g"),
    10: `[${refs(fillers)}]`,
    11: `<</S/Table/K[${refs(cells)}]>>`,
    ...Object.fromEntries(cells.map((cell) => [cell, `<</S/TD/P 11 0 R${entriesOf(cell)}>>`])),
    ...Object.fromEntries(fillers.map((filler) => [filler, "[]"])),
  });
}

/** Each object once, as qpdf reads it. Throws on any warning. */
const spelt = (file: Uint8Array) =>
  Buffer.from(throughQpdf(file, "--qdf", "--decrypt", "--object-streams=disable")).toString(
    "latin1",
  );

async function opened() {
  const file = { size: bytes.length, read: (at, length) => bytes.subarray(at, at + length) };
  const opening = { password: undefined, randomBytes: ports.randomBytes, pacer: new Pacer() };
  const pdf = await readDocument({ ...file, close() {} }, opening);
  await walk(pdf, [PDFRef.of(10)], {});
  const cell = (index: number) => pdf.context.lookup(PDFRef.of(FIRST_CELL + index)) as PDFDict;
  return { pdf, cell };
}

async function written(pdf: PdfDocument): Promise<string> {
  const chunks: Uint8Array[] = [];
  const file = { write: (chunk) => chunks.push(chunk), close() {} };
  expect(await writeDocument(pdf, file)).toBe(await writeDocument(pdf, undefined));
  return spelt(Buffer.concat(chunks));
}

describe("past the objects that always stay in memory", () => {
  test("one that nothing holds is dropped, and one that is held stays the same", async () => {
    const { cell } = await opened();
    const [dropped, held, part] = [new WeakRef(cell(0)), cell(1), dictAt(cell(2), "A")];
    await collectGarbage();
    expect(dropped.deref()).toBeUndefined();
    expect(nameAt(cell(0), "S")).toBe("TD");
    expect(cell(1)).toBe(held);
    expect(dictAt(cell(2), "A")).toBe(part);
    expect(cell(0).get(key("P"))).toBe(held.get(key("P")));
  });

  test("what was changed, discarded or replaced is written so", async () => {
    const { pdf, cell } = await opened();
    await writeDocument(pdf, undefined);
    cell(0).set(key("S"), key("Changed"));
    dictAt(cell(1), "A")!.set(key("O"), pdf.context.register(pdf.context.obj(["Inside"])));
    cell(2).delete(key("T"));
    pdf.discarded.add(cell(3)).add(dictAt(cell(4), "A")!);
    pdf.replace(cell(5), pdf.context.obj({ S: "Successor" }));
    (dictAt(cell(0), "P")!.get(key("K")) as PDFArray).remove(CELLS - 1);
    await collectGarbage();

    const bare = await written(pdf);
    expect(bare).toMatch(/Changed[^]*Inside/);
    expect(bare).toContain("Successor");
    expect(bare).not.toMatch(/cell (102|103|105|299)/);
    expect(bare.match(/\(cell /g)).toHaveLength(CELLS - 4);
    expect(bare.match(/\/O \/Table/g)).toHaveLength(CELLS - 5);
  });

  test("one that is discarded is dropped too, and stays out of the copy", async () => {
    const { pdf, cell } = await opened();
    const discarded = new WeakRef(cell(0));
    pdf.discarded.add(cell(0));
    await collectGarbage();
    expect(discarded.deref()).toBeUndefined();
    expect([0, 1].map((index) => pdf.discarded.hasTarget(PDFRef.of(FIRST_CELL + index)))).toEqual([
      true,
      false,
    ]);
    expect(await written(pdf)).not.toContain("cell 100");
  });

  test("a part has its own tags and no others, and Split holds none in memory", async () => {
    const onPage = (cell: number) => (cell < FIRST_CELL + CELLS / 2 ? 3 : 4);
    const source = twoTaggedPages(
      (cell) =>
        `/Pg ${onPage(cell)} 0 R/T(cell ${cell})/Ref[${refs([100, 299])}]/K<</MCID ${cell}>>`,
    );
    await withScratch(ports, undefined, async (scratch) => {
      const bench = await openWorkbench(ports, scratch, { path: save(source) });
      await walk(bench.pdf, [PDFRef.of(10)], {});
      const divider = await dividerFor(bench);
      const tag = new WeakRef(bench.pdf.context.lookup(PDFRef.of(FIRST_CELL + 1))!);
      for (const start of [0, 1, 0]) {
        const part = await divider.select({ start, end: start + 1 }, false);
        await collectGarbage();
        expect(tag.deref()).toBeUndefined();
        const own = cells
          .filter((cell) => onPage(cell) === 3 + start)
          .map((cell) => `cell ${cell}`);
        expect((await written(part.pdf)).match(/cell \d+/g)!.sort()).toEqual(own);
      }
    });
  });

  test("Split finds its tags without loading them, and cuts one that lies inside another", async () => {
    const inner = (page: number) => `<</S/Span/T(page ${page})/Pg ${page} 0 R/K 0>>`;
    const source = twoTaggedPages(
      () => `/K<</S/P/ActualText(page both)/K[${inner(3)}${inner(4)}]>>`,
    );
    await withScratch(ports, undefined, async (scratch) => {
      const bench = await openWorkbench(ports, scratch, { path: save(source) });
      await walk(bench.pdf, [PDFRef.of(10)], {});
      const loading = vi.spyOn(WeakTable.prototype, "set");
      const divider = await dividerFor(bench);
      expect(loading.mock.calls.map(([number]) => number)).not.toContain(FIRST_CELL);
      for (const start of [0, 1, 0]) {
        const part = await divider.select({ start, end: start + 1 }, false);
        expect((await written(part.pdf)).match(/\(page \w+/g)).toEqual(
          Array(CELLS).fill(`(page ${3 + start}`),
        );
      }
    });
  });

  test("the search for metadata loads no tag's parent", async () => {
    const { pdf } = await opened();
    const loading = vi.spyOn(WeakTable.prototype, "set");
    await findHidingPlaces(pdf);
    expect(loading.mock.calls.map(([number]) => number)).not.toContain(11);
  });

  test("a walk enters each once, though it is dropped between two references", async () => {
    const { pdf } = await opened();
    let count = 0;
    const pacer = { isDue: false, rest: () => ((pacer.isDue = false), collectGarbage()) };
    const twice = [...cells, ...cells].map((cell) => PDFRef.of(cell));
    await walk({ ...pdf, pacer }, twice, {
      enter() {
        pacer.isDue = ++count === CELLS;
        return false;
      },
    });
    expect(count).toBe(CELLS);
  });

  test("a search loads only what may matter, and meets it by the same way", async () => {
    const { pdf } = await opened();
    const entered: string[] = [];
    await walk(pdf, [PDFRef.of(11)], {
      mayMatter: (dict, via) => via === "A" && nameAt(dict, "S") === "JavaScript",
      enter: ({ object, via }) => !!entered.push(`${via} ${nameAt(asDict(object), "S")}`),
    });
    expect(entered.filter((entry) => /Link|JavaScript|Table/.test(entry))).toEqual([
      "Odd Link",
      "A JavaScript",
    ]);
  });

  describe("what a workflow seeks is found, also inside another object", () => {
    const source = onePage({
      catalog: "/StructTreeRoot<</K 11 0 R/ParentTree<</Nums[0 17 0 R]>>>>",
      page: "/Annots[20 0 R]",
      objects: {
        10: `[${refs(fillers)}]`,
        11: "<</S/Document/K[10 0 R 12 0 R 13 0 R]>>",
        12: "<</S/TOCI/P 11 0 R/Ref[13 0 R]/A[<</O/Layout/Extra<</Author(SOMEONE)>>>>]/X 14 0 R>>",
        13: "<</S/Annot/P 11 0 R/K[<</Type/OBJR/Obj 20 0 R>>]>>",
        14: "[[<</FT/Sig/T(STRAY)>>] 15 0 R]",
        15: "<</Usage 16 0 R>>",
        16: "<</User<</Name(READER)>>>>",
        17: "<</S/Annot/K<</Type/OBJR/Obj 20 0 R>>>>",
        20: "<</Subtype/Square/Rect[9 9 50 50]/C[1 0 0]/F 4>>",
        ...Object.fromEntries(fillers.map((filler) => [filler, "[]"])),
      },
    });
    test.each([
      ["metadata", /SOMEONE|READER/],
      ["correction", /STRAY/],
      ["flatten", /OBJR/],
    ])("by %s", async (workflow, sought) => {
      const bare = spelt(readFileSync((await run(source, workflow)).path));
      expect(bare).toContain("TOCI");
      expect(bare).not.toMatch(sought);
    });
  });

  test.each([
    ["compress", "plain", () => bytes],
    ["metadata", "plain", () => bytes],
    [
      "flatten",
      "encrypted",
      () => encrypt(throughQpdf(bytes, "--warning-exit-0", "--no-warn"), { bits: 128 }),
    ],
  ])("%s of the %s file keeps all that it should", async (workflow, _, source) => {
    const copy = await run(save(source()), workflow, { preset: "best" });
    const bare = spelt(readFileSync(copy.path));
    expect(bare.match(/\(cell \d+\)/g)).toHaveLength(CELLS);
    expect(bare.match(/\n\[\n\]/g)).toHaveLength(ALWAYS_KEPT_OBJECTS);
    expect(bare).toMatch(/4242[^]*a late string[^]*a late stream/);
    expect(bare).not.toContain("SECRET");
    expect(bare.includes("LEFTOVER")).toBe(workflow !== "metadata");
  });
});

test("a huge array or dictionary is parsed and spelt in pieces, to the same text", () => {
  const context = PDFContext.create();
  const list = numbers(1, 20_000);
  const text = `<</Nums[[${list.join(" ")}]]/Dests<<${list.map((n) => `/D${n}[${n}]`).join("")}>>>>`;
  function inPieces<Result>(task: Generator<void, Result>): Result {
    for (let pieces = 0, next; (next = task.next()); pieces++) {
      if (next.done) {
        expect(pieces).toBeGreaterThan(20);
        return next.value;
      }
    }
  }
  const object = inPieces(parsing(new ObjectParser(typedArrayFor(text), context)))!;
  const spelling = identitySpelling({ context, discarded: new ObjectSet(context) });
  expect(inPieces(serializing(object, spelling))).toBe(text);
  expect(serialize(object, spelling)).toBe(text);
});

test("a table holds any key that a Map does, and lists its numbers in order", () => {
  const table = new Table<string, number | object>();
  const keys = [9e9, 70_000, 1, 0, 2 ** 23, table, 256];
  keys.forEach((key, index) => table.set(key, `value ${index}`));
  table.set(1, undefined);
  expect(table.size).toBe(6);
  expect([table, 9e9, 1, 0.5].map((key) => table.get(key))).toEqual([
    "value 5",
    "value 0",
    undefined,
    undefined,
  ]);
  expect([...table.batches()].flat().map(([key]) => key)).toEqual([0, 256, 70_000, 2 ** 23, 9e9]);
});

test("a script whose P names no dictionary is not taken for a tag", async () => {
  const source = onePage({
    page: "/Annots[20 0 R]",
    objects: {
      20: "<</Subtype/Link/Rect[9 9 50 50]/A<</S/Launch/F(LEFTOVER)/P 21 0 R>>>>",
      21: "(its arguments)",
    },
  });
  const bare = spelt(readFileSync((await run(source, "metadata")).path));
  expect(bare).not.toContain("LEFTOVER");
});

test("a weak table forgets what is gone as more comes, and finds all that is held", async () => {
  const table = new WeakTable();
  const held = [];
  for (let number = 0; number < 200_000; number++) {
    const value = { number };
    table.set(number, value);
    if (number % 100 === 0) {
      held.push(value);
    }
    if (number % 10_000 === 0) {
      await collectGarbage();
    }
  }
  expect(table.size).toBeLessThan(60_000);
  expect(held.filter((value) => table.get(value.number) !== value)).toEqual([]);
});

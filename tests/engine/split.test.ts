import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { longestRun } from "@/engine/split/longestRun";
import { splitJob } from "@/engine/split/splitJob";
import type { Progress } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { SplitJob } from "@/types/split";
import { type Book, book, noise } from "../support/book";
import { NEVER, ports } from "../support/engine";
import { checksum, encrypt, newFolder, save, signedPdf, textPdf } from "../support/fixtures";
import { form, onePage, stream } from "../support/rawPdf";
import {
  encryptionOf,
  fieldsOf,
  infoOf,
  laidBare,
  qpdfJson,
  qpdfSeverity,
  render,
  textOf,
} from "../support/readers";

function jobFor(path: string, maxBytes: number, password?: string): SplitJob {
  const folder = newFolder();
  return {
    source: { path, password },
    maxBytes,
    signatureWarningAccepted: false,
    partialFolder: join(folder, "partial"),
    outputFolder: join(folder, "parts"),
  };
}

const filesOf = ({ outputFolder }: SplitJob) =>
  readdirSync(join(outputFolder, ".."), { recursive: true, encoding: "utf8" }).filter((name) =>
    name.includes("."),
  );

async function split(job: SplitJob) {
  const outcome = await splitJob(ports, job, () => {}, NEVER);
  if (outcome.state !== "succeeded") {
    throw new Error("The job was cancelled");
  }
  for (const { path, copy } of outcome.parts) {
    expect(statSync(path).size).toBe(copy.sizeBytes);
    expect(copy.sizeBytes).toBeLessThanOrEqual(job.maxBytes);
    expect(qpdfSeverity(path, job.source.password)).toBe(0);
  }
  return outcome.parts.map(({ copy, ...part }) => ({ ...part, ...copy }));
}

/** Pages 1 and 2, and pages 3 and 4. */
async function halves(parts: Book) {
  const [first, second, ...more] = await split(jobFor(save(book(parts)), 26_000));
  expect([first!.lastPage, more]).toEqual([2, []]);
  return [first!, second!] as const;
}

const found = (path: string, pattern: RegExp) =>
  [...new Set(laidBare(path).match(pattern) ?? [])].sort();
const flat = (path: string) => laidBare(path).replace(/%%.*/g, "").replace(/\s+/g, " ");

describe("the cuts", () => {
  it("make the fewest parts, whose pages look as they did", async () => {
    const path = save(book({ weights: [10, 10, 18, 30, 5, 5, 35, 1] }));
    const parts = await split(jobFor(path, 42_000));
    expect(parts.map(({ firstPage, lastPage }) => `${firstPage}-${lastPage}`)).toEqual([
      "1-3",
      "4-6",
      "7-8",
    ]);
    const look = (file: string) => render(file, { size: 60 }).map(({ rgb }) => rgb.join());
    expect(parts.flatMap((part) => look(part.path))).toEqual(look(path));
    expect(found(parts[1]!.path, /(Page|Image)\d/g).join()).toBe(
      "Image4,Image5,Image6,Page4,Page5,Page6",
    );
  });

  it("are right to the byte", async () => {
    const path = save(book());
    const [{ sizeBytes } = { sizeBytes: 0 }] = await split(jobFor(path, 35_000));
    const firstCount = async (bytes: number) => (await split(jobFor(path, bytes)))[0]!.pageCount;
    expect([await firstCount(sizeBytes), await firstCount(sizeBytes - 1)]).toEqual([3, 2]);
  });

  it("leave a source that only just fits in one piece", async () => {
    const [written] = await split(jobFor(save(book()), 99_000));
    const path = save(encrypt(book()));
    for (const source of [written!.path, path]) {
      expect(await split(jobFor(source, statSync(source).size))).toHaveLength(1);
    }
  });

  it("are found in few measurements, whatever the pages weigh", async () => {
    const weights = fc.array(fc.oneof(fc.nat(9), fc.nat(3000)), { minLength: 1, maxLength: 500 });
    const property = fc.asyncProperty(
      weights,
      fc.nat(200_000),
      fc.nat(600),
      async (pages, maxBytes, guess) => {
        let total = 500;
        const sizes = pages.map((weight) => (total += weight));
        let tries = 0;
        const measure = async (count: number) => (tries++, sizes[count - 1]!);
        expect(await longestRun({ most: pages.length, guess, maxBytes, measure })).toBe(
          sizes.filter((size) => size <= maxBytes).length,
        );
        expect(tries).toBeLessThan(30);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe("a part", () => {
  it("keeps the links and destinations of its own pages", async () => {
    const link = (entries: string) => `<</Subtype/Link/Rect[0 0 9 9]/Border[0 0 0]${entries}>>`;
    const annotations: Record<number, string> = {
      1: link("/Dest(name2)") + link("/A<</S/GoTo/D/old4>>") + link("/A<</S/URI/URI(web1)>>"),
      3: link("/Dest[3/FitH 33]") + link("/A<</S/URI/URI(web3)/Next<</S/GoTo/D[14 0 R/Fit]>>>>"),
    };
    const [first, second] = await halves({
      page: (n) => `/Annots[${annotations[n] ?? ""}]`,
      catalog:
        "/OpenAction[11 0 R/FitV 11]/Dests<</old4[14 0 R/Fit]>>/Names<</Dests<</Kids[50 0 R]>>>>",
      objects: {
        50: "<</Limits[(name2)(name3)]/Names[(name2)<</D[12 0 R/Fit]>>(name3)[13 0 R/Fit]]>>",
      },
    });
    const names = /(name|old|web)\d|GoTo|OpenAction/g;
    expect(found(first.path, names)).toEqual(["OpenAction", "name2", "web1"]);
    expect(found(second.path, names)).toEqual(["GoTo", "name3", "old4", "web3"]);
    expect(JSON.stringify(qpdfJson(first.path).qpdf).match(/\/Link/g)).toHaveLength(2);
    expect(flat(second.path)).toMatch(/\/Dest \[ \d+ 0 R \/FitH 33/);
    expect([first.limitations, second.limitations]).toEqual([["linksBetweenPartsLost"], []]);
  });

  it("keeps the frame of a link to another part", async () => {
    const link = "<</Subtype/Link/Rect[20 150 99 190]/Border[0 0 3]/C[1 0 0]/Dest[14 0 R/Fit]>>";
    const parts = { page: () => `/Annots[${link}]` };
    const [first] = await halves(parts);
    expect(render(first.path)[0]!.rgb.equals(render(save(book(parts)))[0]!.rgb)).toBe(true);
    expect(found(first.path, /\/Dest\b/g)).toEqual([]);
  });

  it("keeps its bookmarks and page labels", async () => {
    const parts = await halves({
      catalog: "/Outlines 50 0 R/PageLabels<</Nums[0<</S/r>>1<</S/D/P(A-)/St 5>>]>>",
      objects: {
        50: "<</First 51 0 R/Last 54 0 R>>",
        51: "<</Title(Chapter)/Dest[11 0 R/Fit]/First 52 0 R/Last 53 0 R/Count -2/Next 54 0 R>>",
        52: "<</Title(Early)/A<</S/GoTo/D[12 0 R/Fit]>>/Next 53 0 R>>",
        53: "<</Title(Late)/Dest[13 0 R/Fit]>>",
        54: "<</Title(Annexes)/First 55 0 R/Last 55 0 R/Count 1>>",
        55: "<</Title(Plan)/Dest[14 0 R/Fit]>>",
      },
    });
    const [first, second] = parts.map(({ path }) => qpdfJson(path));
    const mark = (title: string, page: number | null, kids: object[] = []) => ({
      title,
      destpageposfrom1: page,
      kids,
    });
    expect(first.outlines).toMatchObject([
      { ...mark("Chapter", 1, [mark("Early", 2)]), open: false },
    ]);
    expect(second.outlines).toMatchObject([
      mark("Late", 1),
      mark("Annexes", null, [mark("Plan", 2)]),
    ]);
    expect(found(parts[1].path, /Chapter|Early/g)).toEqual([]);
    expect(second.pages.map(({ label }: { label: object }) => label)).toEqual(
      [6, 7].map((start) => ({ "/P": "u:A-", "/S": "/D", "/St": start })),
    );
  });

  it("keeps its fields, and no value of another page", async () => {
    const widget = (entries: string) => `<</Subtype/Widget/Rect[0 0 99 20]${entries}>>`;
    const parts = await halves({
      page: (n) => `/Annots[${["51 0 R 54 0 R", "57 0 R", "52 0 R 55 0 R", "58 0 R"][n - 1]}]`,
      catalog: "/AcroForm<</Fields[50 0 R 53 0 R 59 0 R]/DR 3 0 R/CO[52 0 R]/XFA 60 0 R>>",
      objects: {
        50: "<</T(tenant)/FT/Tx/Kids[51 0 R 52 0 R]>>",
        51: widget("/Parent 50 0 R/T(name)/V(Value1)/DR 3 0 R"),
        52: widget("/Parent 50 0 R/T(salary)/V(Value3)"),
        53: "<</T(reference)/FT/Tx/V(Value0)/Kids[54 0 R 55 0 R]>>",
        54: widget("/Parent 53 0 R"),
        55: widget("/Parent 53 0 R/AP<</N 61 0 R>>"),
        56: "<</T(unlisted)/FT/Tx/Kids[57 0 R 58 0 R]>>",
        57: widget("/Parent 56 0 R/T(a)/V(Value2)"),
        58: widget("/Parent 56 0 R/T(b)/V(Value4)"),
        59: "<</T(unplaced)/FT/Tx/V(Value9)>>",
        60: stream("Value1 Value2 Value3 Value4"),
        61: form("/I3 Do", "0 0 1 1"),
      },
    });
    expect(parts.map(({ path }) => found(path, /(Value|Image)\d|\/CO\b/g).join())).toEqual([
      "Image1,Image2,Value0,Value1,Value2,Value9",
      "Image3,Image4,Value0,Value3,Value4",
    ]);
    expect(fieldsOf(parts[1].path)).toMatchObject([
      { fullname: "tenant.salary", value: "u:Value3" },
      { fullname: "reference", value: "u:Value0" },
      { fullname: "unlisted.b" },
    ]);
    expect(parts[1].limitations).toEqual(["xfaRemoved", "calculationsStopped"]);
  });

  it("keeps its tags, and the claim to PDF/UA while its headings allow it", async () => {
    const xmp =
      '<rdf:Description xmlns:pdfuaid="http://www.aiim.org/pdfua/ns/id/" pdfuaid:part="1"/>';
    const element = (n: number, role: string) =>
      `<</S/${role}/P 51 0 R/Pg 1${n} 0 R/K 0/Alt(Words${n})/ID(Ident${n})>>`;
    const [first, second] = await halves({
      page: (n) => `/StructParents ${n}`,
      catalog: "/MarkInfo<</Marked true>>/StructTreeRoot 50 0 R/Metadata 52 0 R",
      objects: {
        50: "<</Type/StructTreeRoot/K 51 0 R/RoleMap<</Sub/H2>>/IDTree<</Names[(Ident1)61 0 R(Ident4)64 0 R]>>/ParentTree<</Nums[1[61 0 R]2[62 0 R]3[63 0 R]4[64 0 R 61 0 R 64 0 R]]>>>>",
        51: "<</S/Document/P 50 0 R/K[61 0 R 62 0 R 63 0 R 64 0 R]/ActualText(Words1 Words4)>>",
        52: stream(xmp, "/Type/Metadata/Subtype/XML"),
        61: element(1, "H1"),
        62: element(2, "P"),
        63: element(3, "Sub"),
        64: element(4, "P"),
      },
    });
    const traces = /(Words|Ident)\d|pdfuaid:part/g;
    expect(found(first.path, traces).join()).toBe("Ident1,Ident2,Words1,Words2,pdfuaid:part");
    expect(found(second.path, traces).join()).toBe("Ident3,Ident4,Words3,Words4");
    expect(flat(second.path)).toMatch(/\/Nums \[ 3 \[ \d+ 0 R \] 4 \[ (\d+ 0 R) null \1 \] \]/);
    expect(infoOf(second.path).Tagged).toBe("yes");
    expect([first.limitations, second.limitations]).toEqual([[], ["claimWithdrawn"]]);
  });

  it("has no thread, reply, layer or editor's data of other pages", async () => {
    const bead = (page: number, next: number) => `<</P 1${page} 0 R/N ${next} 0 R/R[0 0 9 9]>>`;
    const note = "/Subtype/Text/Rect[0 0 9 9]";
    const [first, second] = await halves({
      page: (n) =>
        ["/B[51 0 R]/Annots[60 0 R]", "", "/B[52 0 R]", "/B[54 0 R]/Annots[61 0 R]"][n - 1]!,
      content: (n) => (n === 1 ? "/OC/L BDC 0 0 200 300 re f EMC" : ""),
      resources: "/Properties<</L 70 0 R>>",
      catalog:
        "/Threads[50 0 R 53 0 R]/PieceInfo<</Editor<</Private(Secret0)>>>>/OCProperties<</OCGs[70 0 R]/D<</OFF[70 0 R]>>>>",
      objects: {
        50: "<</F 51 0 R/I<</Title(Secret5)>>>>",
        51: bead(1, 52),
        52: bead(3, 51),
        53: "<</F 54 0 R/I<</Title(Secret6)>>>>",
        54: bead(4, 54),
        60: `<<${note}/Contents(Secret1)>>`,
        61: `<<${note}/Contents(Secret4)/IRT 60 0 R>>`,
        70: "<</Type/OCG/Name(Secret7)>>",
      },
    });
    expect(found(first.path, /Secret\d|\/OFF/g)).toEqual(["/OFF", "Secret1", "Secret7"]);
    expect(found(second.path, /Secret\d|\/OFF/g)).toEqual(["Secret4", "Secret6"]);
  });

  it.each([
    [100, [["a.txt"], []], [[], ["attachmentsInFirstPart"]]],
    [20_000, [[], []], [["attachmentsRemoved"], ["attachmentsRemoved"]]],
  ])("says where an attachment of %i bytes is", async (bytes, names, limitations) => {
    const parts = await halves({
      catalog:
        "/Names<</EmbeddedFiles<</Names[(a.txt)<</Type/Filespec/F(a.txt)/EF<</F 50 0 R>>>>]>>>>",
      objects: { 50: stream(noise(0, bytes), "/Type/EmbeddedFile") },
    });
    expect(parts.map(({ path }) => Object.keys(qpdfJson(path).attachments))).toEqual(names);
    expect(parts.map((part) => part.limitations)).toEqual(limitations);
  });

  it.each([40, 128, 256])("keeps %i-bit protection", async (bits) => {
    const path = save(encrypt(book({ catalog: "/Lang(en-GB)" }), { user: "secret", bits }));
    const [, second] = await split(jobFor(path, 26_000, "secret"));
    expect(encryptionOf(second!.path, "secret")).toBe(encryptionOf(path, "secret"));
    expect(textOf(second!.path, "secret")).toMatch(/^Page3\s+Page4\s+$/);
    expect(second!.limitations).toEqual(["passwordKept"]);
  });
});

describe("no part is left", () => {
  it("when a page does not fit alone", async () => {
    const job = jobFor(save(book({ weights: [10, 10, 10, 30] })), 26_000);
    await expect(split(job)).rejects.toThrow("PageTooLarge: 4");
    expect(filesOf(job)).toEqual([]);
  });

  it.each([0.5, 1])("on Cancel at %d of the way", async (share) => {
    const path = save(await textPdf({ pages: 60 }));
    const [job, before, stop] = [jobFor(path, 20_000), checksum(path), new AbortController()];
    const watch = ({ fraction }: Progress) => fraction >= share && stop.abort();
    expect(await splitJob(ports, job, watch, stop.signal)).toEqual({ state: "cancelled" });
    expect([filesOf(job), checksum(path)]).toEqual([[], before]);
  });

  it("when the second cannot be moved into place", async () => {
    const job = jobFor(save(book()), 26_000);
    const move = (from: string, to: string) =>
      to.endsWith("2.pdf")
        ? Promise.reject(new PrepError("NotEnoughStorage"))
        : ports.files.move(from, to);
    await expect(
      splitJob({ ...ports, files: { ...ports.files, move } }, job, () => {}, NEVER),
    ).rejects.toThrow("NotEnoughStorage");
    expect(filesOf(job)).toEqual([]);
  });
});

it("wants the signature warning accepted, and leaves no signature", async () => {
  const job = jobFor(save(await signedPdf({ photos: 2 })), 1_500_000);
  await expect(split(job)).rejects.toThrow("SignatureWarningRequired");
  const parts = await split({ ...job, signatureWarningAccepted: true });
  expect(parts.map(({ path }) => laidBare(path).includes("Sample Signer"))).toEqual([false, false]);
  expect(parts[1]!.limitations).toEqual(["signaturesRemoved"]);
});

it.each([
  ["Portfolio", "/Collection<<>>"],
  ["DynamicXfa", "/NeedsRendering true/AcroForm<</Fields[]/XFA 9 0 R>>"],
])("refuses a %s", async (name, catalog) => {
  await expect(split(jobFor(onePage({ catalog }), 50_000))).rejects.toThrow(name);
});

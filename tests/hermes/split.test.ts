/** Split on Hermes. Each part must also equal Node's, byte for byte. */
import { expect } from "vitest";
import { encrypt } from "../support/fixtures";
import { book } from "../support/book";
import { fieldsOf, qpdfJson, qpdfSeverity, textOf } from "../support/readers";
import { engineOnHermes, SOURCE, testOnHermes as test } from "./support/suite";

const onHermes = engineOnHermes();

const SOURCE_BOOK = book({
  page: (n) => `/StructParents ${n}/Annots[5${n} 0 R<</Subtype/Link/Rect[0 0 9 9]/Dest(end)>>]`,
  catalog: `/AcroForm<</Fields[51 0 R 52 0 R 53 0 R 54 0 R]>>/Outlines 70 0 R
    /Names<</Dests<</Names[(end)[14 0 R/Fit]]>>>>/PageLabels<</Nums[0<</S/r>>]>>
    /StructTreeRoot<</K[61 0 R 62 0 R 63 0 R 64 0 R]
      /ParentTree<</Nums[1[61 0 R]2[62 0 R]3[63 0 R]4[64 0 R]]>>>>`,
  objects: {
    ...Object.fromEntries(
      [1, 2, 3, 4].flatMap((n) => [
        [50 + n, `<</Subtype/Widget/Rect[0 0 99 20]/FT/Tx/T(field${n})>>`],
        [60 + n, `<</S/P/Pg 1${n} 0 R/K 0>>`],
      ]),
    ),
    70: "<</First 71 0 R/Last 71 0 R>>",
    71: "<</Title(End)/Dest(end)/Parent 70 0 R>>",
  },
});

test.each([undefined, "secret"])("splits a book whose password is %s", async (password) => {
  const job = {
    source: { path: SOURCE, password },
    maxBytes: 26_000,
    signatureWarningAccepted: false,
    partialFolder: "scratch",
    outputFolder: "parts",
  };
  const source = password ? encrypt(SOURCE_BOOK, { user: password, bits: 40 }) : SOURCE_BOOK;
  const { copies } = await onHermes(source, [["split", job, "$progress", "$signal"]]);
  const second = copies["parts/2.pdf"];
  expect(qpdfSeverity(second, password)).toBe(0);
  expect(textOf(second, password)).toMatch(/^Page3\s+Page4\s+$/);
  expect(fieldsOf(second, password)).toMatchObject([
    { fullname: "field3" },
    { fullname: "field4" },
  ]);
  expect(qpdfJson(second, password).outlines).toMatchObject([{ destpageposfrom1: 2 }]);
});

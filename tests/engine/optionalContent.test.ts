import { PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { expect, test } from "vitest";
import { imageAsPixels } from "@/engine/steps/rasterize/staging";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import { NEVER, ports, run } from "../support/engine";
import { scanImage } from "../support/fixtures";
import { form, jpegImage, onePage, stream } from "../support/rawPdf";
import { colourAt, render } from "../support/readers";

const photo = jpegImage(await scanImage(1, 900, 900).jpeg({ quality: 95 }).toBuffer(), 900, 900);
const [ON, OFF, ADVISED_ON, ADVISED_OFF, UNHEEDED, CLOSE_UP, UNNAMED] = [
  20, 21, 22, 23, 24, 25, 26,
].map((number) => `${number} 0 R`);
const layer = (usage = "") => `<</Type/OCG/Name(L)/Usage<<${usage}>>>>`;
const members = (entries: string) => `<</Type/OCMD${entries}>>`;
const CONDITIONS: [condition: string, shows: boolean][] = [
  [ON, true],
  [OFF, false],
  [ADVISED_ON, true],
  [ADVISED_OFF, false],
  [UNHEEDED, true],
  [CLOSE_UP, false],
  [UNNAMED, false],
  [members(`/OCGs[${ON} ${OFF}]`), true],
  [members(`/OCGs[${ON} ${OFF}]/P/AllOn`), false],
  [members(`/OCGs[${ON} ${OFF}]/P/AnyOff`), true],
  [members(`/OCGs ${ON}/P/AllOff`), false],
  [members(`/OCGs[${OFF}]/VE[/And ${ON}[/Not ${OFF}]]`), true],
  [members(`/OCGs[${ON}]/VE[/Or ${OFF}[/Not ${ON}]]`), false],
  [members("/OCGs[null]"), true],
];
const ROW = 300 / CONDITIONS.length;
const rows = (spell: (row: number, condition: string) => string) =>
  CONDITIONS.map(([condition], row) => spell(row, condition)).join(" ");

test("a picture shows what a viewer shows of each layer, in content, forms and markups", async () => {
  const box = (row: number, left: number) => `1 0 0 rg ${left} ${row * ROW} 50 ${ROW} re f`;
  const source = onePage({
    content: `q 9 0 0 9 190 0 cm /I Do Q ${rows((row) => `/OC /L${row} BDC ${box(row, 0)} EMC /X${row} Do`)}`,
    resources: `/Properties<<${rows((row, condition) => `/L${row} ${condition}`)}>>
      /XObject<</I 10 0 R${rows((row) => `/X${row} ${30 + row} 0 R`)}>>`,
    page: `/Annots[${rows((row, condition) => `<</Subtype/Stamp/Rect[120 ${row * ROW} 170 ${(row + 1) * ROW}]/AP<</N 11 0 R>>/OC ${condition}>>`)}]`,
    catalog: `/OCProperties<</OCGs[${[ON, OFF, ADVISED_ON, ADVISED_OFF, UNHEEDED, CLOSE_UP, UNNAMED].join(" ")}]
      /D<</BaseState/OFF/ON[${ON} ${ADVISED_OFF} ${UNHEEDED} ${CLOSE_UP}]/OFF[${OFF} ${ADVISED_ON}]
      /AS[<</Event/View/Category[/View/Zoom]/OCGs[${ADVISED_ON} ${ADVISED_OFF} ${CLOSE_UP}]>>
      <</Event/Print/Category[/View]/OCGs[${OFF} ${UNHEEDED}]>>]>>>>`,
    objects: {
      10: photo,
      11: form("1 0 0 rg 0 0 1 1 re f", "0 0 1 1"),
      20: layer(),
      21: layer("/View<</ViewState/ON>>"),
      22: layer("/View<</ViewState/ON>>"),
      23: layer("/View<</ViewState/OFF>>"),
      24: layer("/View<</ViewState/OFF>>"),
      25: layer("/Zoom<</min 4>>"),
      26: layer(),
      ...Object.fromEntries(
        CONDITIONS.map(([condition], row) => [
          30 + row,
          form(box(row, 60), "0 0 200 300", `/OC ${condition}`),
        ]),
      ),
    },
  });
  const copy = await run(source, "compress", { preset: "smallLegible", keepSmallerPages: false });
  expect(copy.rasterized).toBe(true);
  const [page] = render(copy.path);
  const shown = CONDITIONS.map((_, row) =>
    [25, 85, 145].map((x) => colourAt(page, x / 200, 1 - ((row + 0.5) * ROW) / 300)[1] < 128),
  );
  expect(shown).toEqual(CONDITIONS.map(([, shows]) => [shows, shows, shows]));
});

test("an image on its own gives its pixels, though its layer is off", async () => {
  const red = "/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace/DeviceRGB";
  const path = onePage({
    catalog: `/OCProperties<</OCGs[${OFF}]/D<</OFF[${OFF}]>>>>`,
    objects: { 10: stream("\xff\0\0", `${red}/OC ${OFF}`), 21: layer() },
  });
  const pixels = await withScratch(ports, NEVER, async (scratch) => {
    const bench = await openWorkbench(ports, scratch, { path });
    const image = bench.pdf.context.lookup(PDFRef.of(10), PDFStream);
    return imageAsPixels(bench, image, { width: 4, height: 4 }, NEVER);
  });
  expect([...pixels.subarray(0, 3)]).toEqual([255, 0, 0]);
});

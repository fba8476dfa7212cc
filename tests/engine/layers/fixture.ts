/** Made-up scans: a sheet is drawn by PDFium at 300 dpi, then blurred, given grain and made a JPEG. */
import { PDFDocument, PDFName, type PDFPage, rgb } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { ports, NEVER } from "../../support/engine";
import { save } from "../../support/fixtures";

/** In points. */
export const SHEET = { width: 288, height: 288 };
const PIXELS = 1200;
const LINE = "Rent 1,250.00 due 03.11 ref 80463957 tenant notice period deposit";

export type Colour = [red: number, green: number, blue: number];
/** In points from the top left. */
export type Place = [left: number, top: number, width: number, height: number];

const paint = ([red, green, blue]: Colour) => rgb(red / 255, green / 255, blue / 255);

export class Sheet {
  constructor(private readonly page: PDFPage) {}

  /** Lines of 8-point print, 12 points apart. */
  print(top: number, colour: Colour = [20, 20, 20], lines = 1): void {
    const text = Array(lines).fill(LINE).join("\n");
    const style = { size: 8, lineHeight: 12, color: paint(colour) };
    this.page.drawText(text, { x: 20, y: SHEET.height - top - 9, ...style });
  }

  fill([x, top, width, height]: Place, colour: Colour): void {
    const y = SHEET.height - top - height;
    this.page.drawRectangle({ x, y, width, height, color: paint(colour) });
  }
}

interface Flaws {
  blur?: number;
  /** What is added to each channel at a point, such as a shadow or a photograph. */
  shade?: (x: number, y: number) => number;
  /** So many pixels are missing at the right and the bottom, where the page is green. */
  short?: number;
}

export async function scanOf(
  draw: (sheet: Sheet) => void,
  { blur = 0.8, shade, short = 0 }: Flaws = {},
) {
  const original = await PDFDocument.create();
  draw(new Sheet(original.addPage([SHEET.width, SHEET.height])));
  const size = { width: PIXELS, height: PIXELS };
  const drawn = await ports.rasterizer.renderPixels(
    { path: save(await original.save()), ...size },
    NEVER,
  );
  const pixels = await sharp(drawn, { raw: { ...size, channels: 4 } })
    .removeAlpha()
    .blur(blur)
    .raw()
    .toBuffer();
  const points = SHEET.width / PIXELS;
  for (let at = 0, seed = 1; at < PIXELS ** 2; at++) {
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
    const added = (seed >>> 29) + (shade?.((at % PIXELS) * points, (at / PIXELS) * points) ?? 0);
    for (let channel = at * 3; channel < at * 3 + 3; channel++) {
      pixels[channel] = Math.max(0, pixels[channel]! * 0.92 + 6 + added);
    }
  }
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 3 } })
    .extract({ left: 0, top: 0, width: PIXELS - short, height: PIXELS - short })
    .jpeg({ quality: 88 })
    .toBuffer();

  const pdf = await PDFDocument.create();
  const page = pdf.addPage([SHEET.width, SHEET.height]);
  page.node.setXObject(PDFName.of("Scan"), (await pdf.embedJpg(new Uint8Array(jpeg))).ref);
  const side = (PIXELS - short) * points;
  const ground = short > 0 ? `0 1 0 rg 0 0 ${SHEET.width} ${SHEET.height} re f ` : "";
  const content = pdf.context.stream(
    `${ground}${side} 0 0 ${side} 0 ${short * points} cm /Scan Do`,
  );
  page.node.addContentStream(pdf.context.register(content));
  return save(await pdf.save());
}

/** Soft hills and hollows, as a face has. */
export function photoAt([left, top, width, height]: Place): NonNullable<Flaws["shade"]> {
  return (x, y) =>
    x < left || x > left + width || y < top || y > top + height
      ? 0
      : -90 + 40 * Math.sin(x / 3.1) * Math.cos(y / 4.3) + 25 * Math.sin((x + 2 * y) / 7);
}

export const MARKS = {
  print: [20, 12, 240, 48],
  pencil: [20, 72, 240, 12],
  bluePen: [20, 90, 240, 12],
  paleStamp: [20, 108, 240, 12],
  highlighted: [20, 126, 240, 12],
  onRed: [20, 150, 240, 12],
  whiteOnOrange: [20, 252, 240, 12],
  photo: [30, 180, 60, 48],
} satisfies Record<string, Place>;

/** One of each of MARKS, with a pale rule right under each line of print. */
export function markedScan(short = 0) {
  return scanOf(
    (sheet) => {
      sheet.print(MARKS.print[1], [20, 20, 20], 4);
      for (let line = 0; line < 4; line++) {
        sheet.fill([16, MARKS.print[1] + 11 + line * 12, 256, 0.6], [190, 190, 190]);
      }
      sheet.print(MARKS.pencil[1], [185, 185, 185]);
      sheet.print(MARKS.bluePen[1], [28, 58, 176]);
      sheet.print(MARKS.paleStamp[1], [240, 170, 180]);
      sheet.fill(MARKS.highlighted, [255, 250, 90]);
      sheet.print(MARKS.highlighted[1]);
      sheet.fill([12, MARKS.onRed[1] - 3, 264, 18], [210, 50, 50]);
      sheet.print(MARKS.onRed[1]);
      sheet.fill([12, MARKS.whiteOnOrange[1] - 3, 264, 18], [245, 150, 40]);
      sheet.print(MARKS.whiteOnOrange[1], [255, 255, 255]);
    },
    { shade: photoAt(MARKS.photo), short },
  );
}

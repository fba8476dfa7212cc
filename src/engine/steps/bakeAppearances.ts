/** Turns how fields and markups look into a form that is drawn over the page (ISO 32000-2, 12.5.5). */
import { type PDFDict, type PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { annotationsOf } from "@/engine/pdf/annotations";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { listedFields } from "@/engine/pdf/fields";
import { UndecodableStream } from "@/engine/pdf/filters";
import {
  type Box,
  boxAt,
  concatenate,
  fit,
  isEmpty,
  type Matrix,
  multiply,
  pageBox,
  quarterTurns,
  toMatrix,
  transformBox,
  turnClockwise,
} from "@/engine/pdf/geometry";
import { key, nameAt, numberAt, numbersAt } from "@/engine/pdf/objects";
import type { FieldChangeKind } from "@/types/fieldChanges";
import { type Appearance, BLANK, fileToolsOf, UNDRAWABLE } from "./appearances/appearance";
import { type AppearancePainter, createAppearancePainter } from "./appearances/painter";
import { newPrintLayer } from "./printLayer";
import type { Workbench } from "@/engine/workbench/workbench";

const [HIDDEN, PRINT, NO_ROTATE, NO_VIEW] = [1 << 1, 1 << 2, 1 << 4, 1 << 5];
/** A picture of one of these would lose what it holds, or pass for a redaction that was never made. */
const MORE_THAN_A_LOOK = [
  "FileAttachment",
  "Sound",
  "Movie",
  "Screen",
  "RichMedia",
  "3D",
  "Redact",
];

/** Nothing in the document changes, or leads to it, until it is drawn over its page. */
export interface Overlay {
  /** None when nothing shows. */
  form: PDFRef | undefined;
  /** The layer of what only prints, which must be listed in the document once this is drawn. */
  printLayer?: PDFRef;
  /** The annotations that it replaces, hidden and blank ones included. */
  baked: PDFDict[];
  /** Those that cannot be drawn, and must stay on the page. */
  live: PDFDict[];
  /** Those that stay live, or will not look as they do now. */
  changes: Map<PDFDict, FieldChangeKind>;
  /** The form of each annotation that shows. */
  looks: Map<PDFDict, PDFRef>;
}

interface Baking {
  isWanted(annotation: PDFDict): boolean;
  /** Bakes what prints but does not show into a layer that does the same. A picture cannot. */
  keepsPrintOnly: boolean;
}

export async function planOverlays(
  { pdf, ports }: Workbench,
  pages: Page[],
  baking: Baking,
): Promise<Map<Page, Overlay>> {
  let layer: PDFRef | undefined;
  const printLayer = baking.keepsPrintOnly ? () => (layer ??= newPrintLayer(pdf)) : undefined;
  const painter = createAppearancePainter({
    ...fileToolsOf(pdf),
    fields: await listedFields(pdf),
    loadFont: () => ports.loadFont(),
  });
  const overlays = new Map<Page, Overlay>();
  for (const page of pages) {
    overlays.set(page, await planOverlay(pdf, page, { painter, printLayer, ...baking }));
  }
  await painter.finish();
  return overlays;
}

async function planOverlay(
  pdf: PdfDocument,
  page: Page,
  {
    painter,
    printLayer,
    isWanted,
  }: Baking & { painter: AppearancePainter; printLayer?: () => PDFRef },
): Promise<Overlay> {
  const { context } = pdf;
  const overlay: Overlay = {
    form: undefined,
    baked: [],
    live: [],
    changes: new Map(),
    looks: new Map(),
  };
  const [forms, layers] = [context.obj({}), context.obj({})];
  const lines: string[] = [];
  for (const annotation of annotationsOf(pdf, page)) {
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    if (!isWanted(annotation)) {
      continue;
    }
    const flags = numberAt(annotation, "F") ?? 0;
    const isPrintOnly = (flags & (HIDDEN | PRINT | NO_VIEW)) === (PRINT | NO_VIEW) && printLayer;
    const isHidden = !isPrintOnly && (flags & (HIDDEN | NO_VIEW)) !== 0;
    const appearance = await appearanceOf(annotation, isHidden, painter);
    (appearance.kind === "undrawable" ? overlay.live : overlay.baked).push(annotation);
    if (appearance.change) {
      overlay.changes.set(annotation, appearance.change);
    }
    if (!("form" in appearance)) {
      continue;
    }
    const { dict } = context.lookup(appearance.form, PDFStream);
    const rect = appearance.kind === "drawn" ? appearance.rect : boxAt(annotation, "Rect");
    const matrix = rect && placement(annotation, rect, dict, page);
    if (!matrix) {
      continue;
    }

    const name = key(`A${lines.length}`);
    overlay.looks.set(annotation, appearance.form);
    forms.set(name, appearance.form);
    const drawing = `q ${concatenate(matrix)} ${name} Do Q`;
    if (isPrintOnly) {
      overlay.printLayer = printLayer();
    }
    const layer = isPrintOnly ? overlay.printLayer : annotation.get(key("OC"));
    if (layer) {
      layers.set(name, layer);
    }
    lines.push(layer ? `/OC ${name} BDC ${drawing} EMC` : drawing);
  }
  if (lines.length === 0) {
    return overlay;
  }
  const Resources = { XObject: forms, Properties: layers };
  const form = context.stream(lines.join("\n"), {
    Subtype: "Form",
    BBox: pageBox(page.dict, "MediaBox"),
    Resources,
  });
  return { ...overlay, form: context.register(form) };
}

async function appearanceOf(
  annotation: PDFDict,
  isHidden: boolean,
  painter: AppearancePainter,
): Promise<Appearance> {
  if (MORE_THAN_A_LOOK.includes(nameAt(annotation, "Subtype") ?? "")) {
    return UNDRAWABLE;
  }
  if (isHidden) {
    return BLANK;
  }
  try {
    return await painter.appearanceOf(annotation);
  } catch (error) {
    if (error instanceof UndecodableStream) {
      return UNDRAWABLE;
    }
    throw error;
  }
}

/**
 * A viewer transforms the appearance's BBox by its Matrix, and stretches the upright box around the
 * result onto the annotation's Rect. "Do" applies the Matrix itself, so only the stretch is left.
 * An annotation that does not turn with its page is turned back about its top left corner.
 */
function placement(annotation: PDFDict, rect: Box, form: PDFDict, page: Page): Matrix | undefined {
  const bounds = boxAt(form, "BBox");
  const drawn = bounds && transformBox(bounds, toMatrix(numbersAt(form, "Matrix")));
  if (!drawn || isEmpty(rect) || isEmpty(drawn)) {
    return undefined;
  }
  const staysUpright =
    (numberAt(annotation, "F") ?? 0) & NO_ROTATE || nameAt(annotation, "Subtype") === "Text";
  if (!staysUpright) {
    return fit(drawn, rect);
  }
  const [left, , , top] = rect;
  const turnBack: Matrix[] = [
    [1, 0, 0, 1, -left, -top],
    turnClockwise(-quarterTurns(page.dict)),
    [1, 0, 0, 1, left, top],
  ];
  return turnBack.reduce(multiply, fit(drawn, rect));
}

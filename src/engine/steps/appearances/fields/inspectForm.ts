/** Reads what a widget's stored appearance shows (ISO 32000-2, 8.2 and 9.4.3). */
import {
  PDFArray,
  type PDFContext,
  type PDFDict,
  type PDFStream,
  typedArrayFor,
} from "@cantoo/pdf-lib";
import { latin1 } from "@/engine/pdf/bytes";
import { operations } from "@/engine/pdf/content";
import { parseOrUndefined } from "@/engine/pdf/indirectObject";
import { ObjectParser } from "@/engine/pdf/parser";
import { dictAt, isString, nameAt, streamAt } from "@/engine/pdf/objects";
import { PAINTS_PATH, SHOWS_TEXT } from "@/engine/pdf/operators";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { textOfCodes } from "./fontCodes";

export interface LookContent {
  /** Undefined when it cannot be read: a picture, outlines, or a font that does not tell. */
  text: string | undefined;
  /** No more than a background and a border. */
  isEmpty: boolean;
  /** Not even those. */
  isBare: boolean;
  /** The fonts that the stream names and its own resources lack. */
  missingFonts: Set<string>;
}

/** Inline images, shadings and curves, which may be a barcode or the outlines of letters. */
const PICTORIAL = new Set(["BI", "sh", "c", "v", "y"]);
/** Writers wrap a field's text in a form or two. More than this is a picture, or a cycle. */
const MOST_FORMS = 8;

export async function inspectForm(form: PDFStream, tools: DrawingTools): Promise<LookContent> {
  const missingFonts = new Set<string>();
  let text = "";
  let isLegible = true;
  let paintsPath = false;
  let formsLeft = MOST_FORMS;

  async function visit(stream: PDFStream, resources: PDFDict | undefined): Promise<void> {
    let font: PDFDict | undefined;
    const content = latin1(await tools.readStream(stream));
    let operandsStart = 0;
    for (const { operator, name = "", start, end } of operations(content)) {
      if (tools.pacer.isDue) {
        await tools.pacer.rest();
      }
      const operands = SHOWS_TEXT.has(operator) ? content.slice(operandsStart, start) : "";
      operandsStart = end;
      if (PAINTS_PATH.has(operator)) {
        paintsPath = true;
      }
      if (PICTORIAL.has(operator)) {
        isLegible = false;
      }
      if (operator === "Tf") {
        font = dictAt(dictAt(resources, "Font"), name);
        if (!font && stream === form) {
          missingFonts.add(name);
        }
        font ??= dictAt(dictAt(dictAt(tools.acroForm, "DR"), "Font"), name);
      }
      for (const codes of stringsIn(operands, tools.context)) {
        const shown = await textOfCodes(codes, font, tools);
        if (shown === undefined) {
          isLegible = false;
        } else {
          text += shown;
        }
      }
      const inner = operator === "Do" && streamAt(dictAt(resources, "XObject"), name);
      if (!inner) {
        continue;
      }
      if (nameAt(inner.dict, "Subtype") === "Image" || formsLeft-- <= 0) {
        isLegible = false;
      } else {
        await visit(inner, dictAt(inner.dict, "Resources") ?? resources);
      }
    }
  }

  await visit(form, dictAt(form.dict, "Resources"));
  const isEmpty = isLegible && !text.trim();
  return {
    text: isLegible ? text : undefined,
    isEmpty,
    isBare: isEmpty && !paintsPath,
    missingFonts,
  };
}

/** The bytes of each string among an operator's operands, those within an array included. */
function stringsIn(operands: string, context: PDFContext): Uint8Array[] {
  const list =
    operands && parseOrUndefined(new ObjectParser(typedArrayFor(`[${operands}\n]`), context));
  if (!(list instanceof PDFArray)) {
    return [];
  }
  return list
    .asArray()
    .flatMap((item) => (item instanceof PDFArray ? item.asArray() : [item]))
    .filter(isString)
    .map((string) => string.asBytes());
}

/** Reads the entries that a widget inherits from its field and its form (ISO 32000-2, 12.7.4). */
import { PDFArray, type PDFDict, type PDFObject } from "@cantoo/pdf-lib";
import { boolAt, dictAt, holderOf, itemsAt, numberAt, textAt, valueAt } from "@/engine/pdf/objects";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { plainTextOf, withoutMarkup } from "@/engine/steps/appearances/text/plainText";
import { readStyle, type TextStyle } from "@/engine/steps/appearances/text/style";

/** Bit positions in Ff, counted from 1 as the standard does. */
const FLAGS = { multiline: 13, password: 14, radio: 16, pushButton: 17, combo: 18, comb: 25 };

export interface ListOption {
  value: string;
  label: string;
}

export function inherited(widget: PDFDict, name: string): PDFObject | undefined {
  return valueAt(holderOf(widget, name), name);
}

export function inheritedNumber(widget: PDFDict, name: string): number | undefined {
  return numberAt(holderOf(widget, name), name);
}

export function hasFlag(widget: PDFDict, flag: keyof typeof FLAGS): boolean {
  return (((inheritedNumber(widget, "Ff") ?? 0) >>> (FLAGS[flag] - 1)) & 1) === 1;
}

export function needsAppearances({ acroForm }: DrawingTools): boolean {
  return boolAt(acroForm, "NeedAppearances") === true;
}

export function styleOf(widget: PDFDict, { acroForm }: DrawingTools): TextStyle {
  return readStyle(
    textAt(holderOf(widget, "DA") ?? acroForm, "DA"),
    numberAt(holderOf(widget, "Q") ?? acroForm, "Q"),
    dictAt(acroForm, "DR") ?? dictAt(holderOf(widget, "DR"), "DR"),
  );
}

/** What a text field or a combo box shows, before any script formats it. */
export async function displayedValue(widget: PDFDict, tools: DrawingTools): Promise<string> {
  if (inherited(widget, "V") === undefined) {
    return withoutMarkup(await plainTextOf(inherited(widget, "RV"), tools));
  }
  const [value = ""] = await fieldValues(widget, tools);
  if (hasFlag(widget, "password")) {
    return "*".repeat([...value].length);
  }
  if (!value) {
    return value;
  }
  const options = await optionsOf(widget, tools);
  return options.find((option) => option.value === value)?.label ?? value;
}

export function fieldValues(widget: PDFDict, tools: DrawingTools): Promise<string[]> {
  return Promise.all(itemsAt(holderOf(widget, "V"), "V").map((item) => plainTextOf(item, tools)));
}

/** An option is a text, or a pair of the value that is stored and the text that is shown. */
export async function optionsOf(widget: PDFDict, tools: DrawingTools): Promise<ListOption[]> {
  const options: ListOption[] = [];
  for (const option of itemsAt(holderOf(widget, "Opt"), "Opt")) {
    if (tools.pacer.isDue) {
      await tools.pacer.rest();
    }
    const [value, label = value] =
      option instanceof PDFArray ? [option.lookup(0), option.lookup(1)] : [option];
    options.push({
      value: await plainTextOf(value, tools),
      label: await plainTextOf(label, tools),
    });
  }
  return options;
}

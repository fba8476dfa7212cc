/** Reads the entries that a widget inherits from its field and its form (ISO 32000-2, 12.7.4). */
import { PDFArray, type PDFDict, type PDFObject } from "@cantoo/pdf-lib";
import { holderOfEntry, type Widget } from "@/engine/pdf/fields";
import {
  boolAt,
  dictAt,
  itemsAt,
  numberAt,
  numbersAt,
  textAt,
  valueAt,
} from "@/engine/pdf/objects";
import type { DrawingTools } from "@/engine/steps/appearances/appearance";
import { plainTextOf, withoutMarkup } from "@/engine/steps/appearances/text/plainText";
import { readStyle, type TextStyle } from "@/engine/steps/appearances/text/style";

/** Bit positions in Ff, counted from 1 as the standard does. */
const FLAGS = { multiline: 13, password: 14, radio: 16, pushButton: 17, combo: 18, comb: 25 };

interface ListOption {
  value: string;
  label: string;
}

export function inherited(widget: Widget, name: string): PDFObject | undefined {
  return valueAt(holder(widget, name), name);
}

export function inheritedNumber(widget: Widget, name: string): number | undefined {
  return numberAt(holder(widget, name), name);
}

function holder({ dict, field }: Widget, name: string): PDFDict | undefined {
  return holderOfEntry(field, name, dict);
}

export function hasFlag(widget: Widget, flag: keyof typeof FLAGS): boolean {
  return (((inheritedNumber(widget, "Ff") ?? 0) >>> (FLAGS[flag] - 1)) & 1) === 1;
}

export function needsAppearances({ acroForm }: DrawingTools): boolean {
  return boolAt(acroForm, "NeedAppearances") === true;
}

export function styleOf(widget: Widget, { acroForm }: DrawingTools): TextStyle {
  return readStyle(
    textAt(holder(widget, "DA") ?? acroForm, "DA"),
    numberAt(holder(widget, "Q") ?? acroForm, "Q"),
    dictAt(acroForm, "DR") ?? dictAt(holder(widget, "DR"), "DR"),
  );
}

/** What a text field or a combo box shows, before any script formats it. */
export async function displayedValue(widget: Widget, tools: DrawingTools): Promise<string> {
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

function fieldValues(widget: Widget, tools: DrawingTools): Promise<string[]> {
  return Promise.all(itemsAt(holder(widget, "V"), "V").map((item) => plainTextOf(item, tools)));
}

/** An option is a text, or a pair of the value that is stored and the text that is shown. */
async function optionsOf(widget: Widget, tools: DrawingTools): Promise<ListOption[]> {
  const options: ListOption[] = [];
  for (const option of itemsAt(holder(widget, "Opt"), "Opt")) {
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

/** The value decides what is chosen. I only tells apart the options that share a value. */
export async function readList(
  widget: Widget,
  tools: DrawingTools,
): Promise<{ options: ListOption[]; chosen: number[] }> {
  const options = await optionsOf(widget, tools);
  const indices = numbersAt(holder(widget, "I"), "I");
  const values = (await fieldValues(widget, tools)).filter(Boolean);
  const chosen = values.flatMap((value) => {
    const indexed = indices.filter((at) => options[at]?.value === value);
    if (indexed.length > 0) {
      return indexed;
    }
    const at = options.findIndex((option) => option.value === value || option.label === value);
    // A value that is no option gets a row, so that it is not lost.
    return at < 0 ? options.push({ value, label: value }) - 1 : at;
  });
  return { options, chosen };
}

/** A widget has actions of its own, which do not hide those of its field. */
export async function formatScriptOf(
  { dict, field }: Widget,
  tools: DrawingTools,
): Promise<string | undefined> {
  const action = [dict, field.dict, dictAt(dict, "Parent")]
    .map((node) => dictAt(dictAt(node, "AA"), "F"))
    .find(Boolean);
  const script = await plainTextOf(valueAt(action, "JS"), tools);
  return script.trim() || undefined;
}

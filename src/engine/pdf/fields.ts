/** The tree of form fields (ISO 32000-2, 12.7.4), and what stands in for it in a shell. */
import { PDFArray, type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { Shell } from "@/types/vocabulary";
import { allAnnotations, kindOf } from "./annotations";
import type { PdfDocument } from "./document";
import {
  arrayAt,
  asName,
  asText,
  boolAt,
  dictAt,
  eachDictAt,
  holderOf,
  key,
  nameAt,
  numberAt,
  textAt,
  valueAt,
} from "./objects";
import { isPageOrResource } from "./pageTree";

const PUSH_BUTTON = 1 << 16;

/** A terminal field. */
export interface Field {
  dict: PDFDict;
  /** The field itself when it has no kids. */
  widgets: PDFDict[];
  /** The nearest first. */
  ancestors: PDFDict[];
}

/** One of the places where a field shows. */
export interface Widget {
  dict: PDFDict;
  field: Field;
}

export function acroFormOf(pdf: PdfDocument): PDFDict | undefined {
  return dictAt(pdf.catalog, "AcroForm");
}

/** The fields that the form lists. */
export async function listedFields(pdf: PdfDocument): Promise<Field[]> {
  const fields: Field[] = [];
  const seen = new Set<PDFDict>();
  async function visit(dict: PDFDict, ancestors: PDFDict[]): Promise<void> {
    if (seen.has(dict) || pdf.discarded.has(dict) || isPageOrResource(dict)) {
      return;
    }
    if (ancestors.length >= LIMITS.nesting) {
      throw new PrepError("NestedTooDeep");
    }
    seen.add(dict);
    const widgets: PDFDict[] = [];
    let hasSubfields = false;
    for (const kid of eachDictAt(dict, "Kids")) {
      if (kid.has(key("T")) || kid.has(key("Kids"))) {
        hasSubfields = true;
        await visit(kid, [dict, ...ancestors]);
      } else if (!isPageOrResource(kid)) {
        widgets.push(kid);
      }
    }
    if (widgets.length > 0 || !hasSubfields) {
      fields.push({ dict, widgets: widgets.length > 0 ? widgets : [dict], ancestors });
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  for (const root of eachDictAt(acroFormOf(pdf), "Fields")) {
    await visit(root, []);
  }
  return fields;
}

/** The listed fields, and those that only a widget on a page reveals. */
export async function allFields(pdf: PdfDocument): Promise<Field[]> {
  const fields = await listedFields(pdf);
  const listed = new Set(fields.flatMap(({ widgets }) => widgets));
  const strays = new Map<PDFDict, Field>();
  for (const widget of await allAnnotations(pdf)) {
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    if (listed.has(widget) || kindOf(widget) !== "widget") {
      continue;
    }
    const revealed = unlistedField(widget);
    const known = strays.get(revealed.dict);
    known?.widgets.push(widget);
    strays.set(revealed.dict, known ?? revealed);
  }
  return [...fields, ...strays.values()];
}

/** The field of a widget that the form does not list. */
export function unlistedField(widget: PDFDict): Field {
  return { dict: holderOf(widget, "T") ?? widget, widgets: [widget], ancestors: [] };
}

export function fieldsByWidget(fields: Field[]): Map<PDFDict, Field> {
  return new Map(fields.flatMap((field) => field.widgets.map((widget) => [widget, field])));
}

/**
 * The dictionary from which a field, or one widget of it, takes an entry: the nearest that has it.
 * Files link their tree by Kids, by Parent or by both, and some leave a field's entries on its widgets.
 */
export function holderOfEntry(field: Field, name: string, widget?: PDFDict): PDFDict | undefined {
  const hasEntry = (node: PDFDict): boolean => valueAt(node, name) !== undefined;
  const nearest = widget ?? field.dict;
  return (
    [nearest, field.dict, ...field.ancestors].find(hasEntry) ??
    holderOf(nearest, name) ??
    (widget ? undefined : field.widgets.find(hasEntry))
  );
}

export function isSignatureField(field: Field): boolean {
  return nameAt(holderOfEntry(field, "FT"), "FT") === "Sig";
}

export function signatureOf(field: Field): PDFDict | undefined {
  return isSignatureField(field) ? dictAt(holderOfEntry(field, "V"), "V") : undefined;
}

export function isPushButton(field: Field): boolean {
  const flags = numberAt(holderOfEntry(field, "Ff"), "Ff") ?? 0;
  return nameAt(holderOfEntry(field, "FT"), "FT") === "Btn" && (flags & PUSH_BUTTON) !== 0;
}

export function hasValue(field: Field): boolean {
  const value = valueAt(holderOfEntry(field, "V"), "V");
  if (value instanceof PDFArray) {
    return value.size() > 0;
  }
  const state = asName(value);
  return value instanceof PDFStream || (state ? state !== "Off" : !!asText(value)?.trim());
}

export function fullName({ dict, ancestors }: Field): string {
  return [dict, ...ancestors]
    .flatMap((node) => textAt(node, "T") ?? [])
    .reverse()
    .join(".");
}

/** What to call a field before its user: its tooltip, or else its name. */
export function labelOf(field: Field): string {
  return textAt(field.dict, "TU")?.trim() || fullName(field);
}

export function shellOf(pdf: PdfDocument): Shell | null {
  if (dictAt(pdf.catalog, "Collection")) {
    return "portfolio";
  }
  const form = acroFormOf(pdf);
  if (!valueAt(form, "XFA")) {
    return null;
  }
  const hasNoFields = !arrayAt(form, "Fields")?.size();
  return boolAt(pdf.catalog, "NeedsRendering") || (hasNoFields && pdf.pages.length === 1)
    ? "dynamicXfa"
    : null;
}

/** What a job may be refused for. */
export async function groundsForRefusal(
  pdf: PdfDocument,
): Promise<{ hasSignature: boolean; shell: Shell | null }> {
  return { hasSignature: (await allFields(pdf)).some(signatureOf), shell: shellOf(pdf) };
}

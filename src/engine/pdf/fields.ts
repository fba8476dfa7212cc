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
import { isPageNode } from "./pageTree";

const PUSH_BUTTON = 1 << 16;

/** A terminal field. */
export interface Field {
  dict: PDFDict;
  /** The field itself when it has no kids. */
  widgets: PDFDict[];
  /** The nearest first. */
  ancestors: PDFDict[];
}

export function acroFormOf(pdf: PdfDocument): PDFDict | undefined {
  return dictAt(pdf.catalog, "AcroForm");
}

/** The fields that the form lists. */
export async function listedFields(pdf: PdfDocument): Promise<Field[]> {
  const fields: Field[] = [];
  const seen = new Set<PDFDict>();
  async function visit(dict: PDFDict, ancestors: PDFDict[]): Promise<void> {
    if (seen.has(dict) || pdf.discarded.has(dict) || isPageNode(dict)) return;
    if (ancestors.length >= LIMITS.nesting) throw new PrepError("NestedTooDeep");
    seen.add(dict);
    const widgets: PDFDict[] = [];
    let hasSubfields = false;
    for (const kid of eachDictAt(dict, "Kids")) {
      if (kid.has(key("T")) || kid.has(key("Kids"))) {
        hasSubfields = true;
        await visit(kid, [dict, ...ancestors]);
      } else if (!isPageNode(kid)) widgets.push(kid);
    }
    if (widgets.length > 0 || !hasSubfields) {
      fields.push({ dict, widgets: widgets.length > 0 ? widgets : [dict], ancestors });
    }
    if (pdf.pacer.isDue) await pdf.pacer.rest();
  }
  for (const root of eachDictAt(acroFormOf(pdf), "Fields")) await visit(root, []);
  return fields;
}

/** The listed fields, and those that only a widget on a page reveals. */
export async function allFields(pdf: PdfDocument): Promise<Field[]> {
  const fields = await listedFields(pdf);
  const listed = new Set(fields.flatMap(({ widgets }) => widgets));
  const strays = new Map<PDFDict, Field>();
  for (const widget of await allAnnotations(pdf)) {
    if (pdf.pacer.isDue) await pdf.pacer.rest();
    if (listed.has(widget) || kindOf(widget) !== "widget") continue;
    const dict = holderOf(widget, "T") ?? widget;
    const field = strays.get(dict) ?? { dict, widgets: [], ancestors: [] };
    field.widgets.push(widget);
    strays.set(dict, field);
  }
  return [...fields, ...strays.values()];
}

function holder({ dict, widgets, ancestors }: Field, name: string): PDFDict | undefined {
  return (
    [dict, ...ancestors, ...widgets].find((node) => valueAt(node, name)) ?? holderOf(dict, name)
  );
}

export function isSignatureField(field: Field): boolean {
  return nameAt(holder(field, "FT"), "FT") === "Sig";
}

export function signatureOf(field: Field): PDFDict | undefined {
  return isSignatureField(field) ? dictAt(holder(field, "V"), "V") : undefined;
}

export function isPushButton(field: Field): boolean {
  const flags = numberAt(holder(field, "Ff"), "Ff") ?? 0;
  return nameAt(holder(field, "FT"), "FT") === "Btn" && (flags & PUSH_BUTTON) !== 0;
}

export function hasValue(field: Field): boolean {
  const value = valueAt(holder(field, "V"), "V");
  if (value instanceof PDFArray) return value.size() > 0;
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
  if (dictAt(pdf.catalog, "Collection")) return "portfolio";
  const form = acroFormOf(pdf);
  if (!valueAt(form, "XFA")) return null;
  const hasNoFields = !arrayAt(form, "Fields")?.size();
  return boolAt(pdf.catalog, "NeedsRendering") || (hasNoFields && pdf.pages.length === 1)
    ? "dynamicXfa"
    : null;
}

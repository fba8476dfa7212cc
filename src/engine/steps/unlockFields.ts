/** Makes fillable again what signing has locked (ISO 32000-2, 12.7.5.5 and 12.8.2.4). */
import type { PDFDict } from "@cantoo/pdf-lib";
import { allAnnotations, kindOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { type Field, fullName, signatureOf } from "@/engine/pdf/fields";
import {
  asText,
  dictAt,
  dictsAt,
  holderOf,
  itemsAt,
  key,
  nameAt,
  numberAt,
} from "@/engine/pdf/objects";

const FIELD_READ_ONLY = 1;
const [READ_ONLY, LOCKED, CONTENTS_LOCKED] = [1 << 6, 1 << 7, 1 << 9];
const ANNOTATION_LOCKS = READ_ONLY | LOCKED | CONTENTS_LOCKED;

/**
 * Signing services set the flags and do not say which. So a field stays read-only only where that
 * is known to be the form's design: it is calculated, or each signature lists its locks without it.
 */
export async function unlockFields(pdf: PdfDocument, fields: Field[]): Promise<void> {
  const stated = fields.filter(signatureOf).map(locksOf);
  if (stated.length === 0) {
    return;
  }
  const areAllStated = stated.every((locks) => locks.length > 0);
  const locks = stated.flat();
  for (const field of fields) {
    const nodes = [field.dict, ...field.widgets];
    const isCalculated = nodes.some((node) => dictAt(dictAt(node, "AA"), "C"));
    const isFlagged = field.widgets.some(
      (widget) => (numberAt(widget, "F") ?? 0) & ANNOTATION_LOCKS,
    );
    const isLocked =
      locks.some((lock) => covers(lock, field)) || (!isCalculated && (isFlagged || !areAllStated));
    for (const node of isLocked ? nodes : []) {
      clearFlags(node, "Ff", numberAt(holderOf(node, "Ff"), "Ff"), FIELD_READ_ONLY);
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  for (const annotation of await allAnnotations(pdf)) {
    if (kindOf(annotation) !== "link") {
      clearFlags(annotation, "F", numberAt(annotation, "F"), ANNOTATION_LOCKS);
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
}

function locksOf(field: Field): PDFDict[] {
  const references = dictsAt(signatureOf(field), "Reference").filter(
    (entry) => nameAt(entry, "TransformMethod") === "FieldMDP",
  );
  return [
    ...dictsAt(field.dict, "Lock"),
    ...references.flatMap((entry) => dictsAt(entry, "TransformParams")),
  ];
}

function covers(lock: PDFDict, field: Field): boolean {
  const action = nameAt(lock, "Action");
  const name = `${fullName(field)}.`;
  const isNamed = itemsAt(lock, "Fields").some((named) => name.startsWith(`${asText(named)}.`));
  return action === "All" || isNamed === (action === "Include");
}

function clearFlags(dict: PDFDict, entry: string, flags: number | undefined, mask: number): void {
  if (flags && flags & mask) {
    dict.set(key(entry), dict.context.obj(flags & ~mask));
  }
}

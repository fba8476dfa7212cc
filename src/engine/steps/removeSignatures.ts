/** No rewritten file can keep a signature valid, so none carries a broken one (ISO 32000-2, 12.8). */
import type { PDFDict } from "@cantoo/pdf-lib";
import {
  acroFormOf,
  allFields,
  type Field,
  fullName,
  isSignatureField,
  signatureOf,
} from "@/engine/pdf/fields";
import { walk } from "@/engine/pdf/graph";
import {
  asDict,
  asText,
  dictAt,
  dictsAt,
  holderOf,
  itemsAt,
  key,
  nameAt,
  numberAt,
  removeEntries,
  valueAt,
} from "@/engine/pdf/objects";
import { bakeIntoPages } from "./bakeIntoPages";
import { removeAnnotations } from "./removeAnnotations";
import { removeXfa } from "./removeXfa";
import type { Workbench } from "./workbench";

const READ_ONLY = 1;

/** A visible signature's picture stays, as page content. Empty signature boxes stay fillable. */
export async function removeSignatures(bench: Workbench): Promise<void> {
  const signed = (await allFields(bench.pdf)).filter(signatureOf);
  if (signed.length > 0) {
    const widgets = new Set(signed.flatMap((field) => field.widgets));
    await bakeIntoPages(bench, (annotation) => widgets.has(annotation));
  }
  await removeWithTraces(bench, signed);
}

/** For a copy that will be signed afresh: no seal, no box, and no field still locked by one. */
export async function removeSignatureFields(bench: Workbench): Promise<void> {
  const fields = await allFields(bench.pdf);
  const signatureFields = fields.filter(isSignatureField);
  for (const lock of signatureFields.flatMap(locksOf)) unlock(fields, lock);
  removeEntries(acroFormOf(bench.pdf), "SigFlags");
  await removeWithTraces(bench, signatureFields);
  // A field of a deleted page is in no list, but a tag or an action may still name it.
  await walk(bench.pdf, [bench.pdf.catalog], {
    enter({ object }) {
      if (nameAt(asDict(object), "FT") === "Sig") bench.pdf.discarded.add(object);
      return true;
    },
  });
  removeXfa(bench);
}

async function removeWithTraces(bench: Workbench, fields: Field[]): Promise<void> {
  const { pdf, limitations } = bench;
  const signatures = fields.flatMap((field) => signatureOf(field) ?? []);
  const permissions = dictAt(pdf.catalog, "Perms");
  if (signatures.length > 0 || valueAt(permissions, "DocMDP")) limitations.add("signaturesRemoved");
  if (valueAt(permissions, "UR3") ?? valueAt(permissions, "UR"))
    limitations.add("usageRightsRemoved");
  // Its flags tell viewers to warn of signatures, and to save by appending.
  if (signatures.length > 0 || permissions) removeEntries(acroFormOf(pdf), "SigFlags");
  removeEntries(pdf.catalog, "Perms", "DSS", "Legal");
  for (const signature of signatures) pdf.discarded.add(signature);
  if (fields.length > 0)
    await removeAnnotations(
      bench,
      fields.flatMap(({ widgets }) => widgets),
    );
}

function locksOf(field: Field): PDFDict[] {
  const signature = signatureOf(field);
  if (!signature) return [];
  const stated = dictsAt(signature, "Reference").filter(
    (entry) => nameAt(entry, "TransformMethod") === "FieldMDP",
  );
  return [
    ...dictsAt(field.dict, "Lock"),
    ...stated.flatMap((entry) => dictsAt(entry, "TransformParams")),
  ];
}

function unlock(fields: Field[], lock: PDFDict): void {
  const named = itemsAt(lock, "Fields").map((name) => `${asText(name)}.`);
  const action = nameAt(lock, "Action");
  for (const field of fields) {
    const isNamed = named.some((name) => `${fullName(field)}.`.startsWith(name));
    if (action !== "All" && isNamed !== (action === "Include")) continue;
    const flags = numberAt(holderOf(field.dict, "Ff"), "Ff") ?? 0;
    if (flags & READ_ONLY) field.dict.set(key("Ff"), lock.context.obj(flags & ~READ_ONLY));
  }
}

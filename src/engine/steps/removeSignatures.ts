/** No rewritten file can keep a signature valid, so none carries a broken one (ISO 32000-2, 12.8). */
import type { PDFDict } from "@cantoo/pdf-lib";
import {
  acroFormOf,
  allFields,
  type Field,
  isSignatureField,
  signatureOf,
} from "@/engine/pdf/fields";
import { walk } from "@/engine/pdf/graph";
import { asDict, dictAt, nameAt, removeEntries, valueAt } from "@/engine/pdf/objects";
import { isPageOrResource } from "@/engine/pdf/pageTree";
import { bakeIntoPages } from "./bakeIntoPages";
import { listStrayFields } from "./listStrayFields";
import { removeAnnotations } from "./removeAnnotations";
import { removeXfa } from "./removeXfa";
import { unlockFields } from "./unlockFields";
import type { Workbench } from "@/engine/workbench/workbench";

/** A visible signature's seal stays, as page content. Empty signature boxes stay fillable. */
export async function removeSignatures(bench: Workbench): Promise<void> {
  const fields = await allFields(bench.pdf);
  const signed = fields.filter(signatureOf);
  if (signed.length > 0) {
    const widgets = new Set(signed.flatMap((field) => field.widgets));
    await bakeIntoPages(bench, (annotation) => widgets.has(annotation));
  }
  await removeWithTraces(bench, signed, fields);
}

/** For a copy that will be signed afresh: no seal, no box, and no field still locked by one. */
export async function removeSignatureFields(bench: Workbench): Promise<void> {
  const fields = await allFields(bench.pdf);
  const signatureFields = fields.filter(isSignatureField);
  if (!signatureFields.every(signatureOf)) {
    bench.limitations.add("signatureBoxesRemoved");
  }
  await unlockFields(bench.pdf, fields);
  removeEntries(acroFormOf(bench.pdf), "SigFlags");
  await removeWithTraces(bench, signatureFields, fields);
  await listStrayFields(bench.pdf, fields);
  // A field of a deleted page is in no list, but a tag or an action may still name it.
  await walk(bench.pdf, [bench.pdf.catalog], {
    mayMatter: isOfTypeSig,
    enter({ object }) {
      if (isOfTypeSig(asDict(object))) {
        bench.pdf.discarded.add(object);
      }
      return true;
    },
  });
  removeXfa(bench);
}

function isOfTypeSig(dict: PDFDict | undefined): boolean {
  return nameAt(dict, "FT") === "Sig";
}

async function removeWithTraces(bench: Workbench, going: Field[], fields: Field[]): Promise<void> {
  const { pdf, limitations } = bench;
  const signatures = going.flatMap((field) => signatureOf(field) ?? []);
  const permissions = dictAt(pdf.catalog, "Perms");
  if (signatures.length > 0 || valueAt(permissions, "DocMDP")) {
    limitations.add("signaturesRemoved");
  }
  if (valueAt(permissions, "UR3") ?? valueAt(permissions, "UR")) {
    limitations.add("usageRightsRemoved");
  }
  // Its flags tell viewers to warn of signatures, and to save by appending.
  if (signatures.length > 0 || permissions) {
    removeEntries(acroFormOf(pdf), "SigFlags");
  }
  removeEntries(pdf.catalog, "Perms", "DSS", "Legal");
  for (const signature of signatures.filter((dict) => !isPageOrResource(dict))) {
    pdf.discarded.add(signature);
  }
  if (going.length > 0) {
    const widgets = going.flatMap((field) => field.widgets);
    await removeAnnotations(bench, widgets, undefined, fields);
  }
}

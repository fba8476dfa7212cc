/** Looks up what content names (ISO 32000-2, 7.8.3). */
import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import { asDict, dictAt, nameAt, numberAt, valueAt } from "./objects";

/** The resources in force, the nearest first. */
export type Scopes = (PDFDict | undefined)[];

export function resourceNamed(
  scopes: Scopes,
  category: string,
  name: string | undefined,
): PDFObject | undefined {
  if (name === undefined) {
    return undefined;
  }
  return scopes.map((scope) => valueAt(dictAt(scope, category), name)).find(Boolean);
}

/** A graphics state with no transparency, blending or transfer function. */
export function isNeutralState(resource: PDFObject | undefined): boolean {
  const state = asDict(resource);
  const isDefault = (name: string, ...defaults: string[]): boolean =>
    !valueAt(state, name) || defaults.includes(nameAt(state, name) ?? "");
  const isOpaque = (numberAt(state, "ca") ?? 1) === 1 && isDefault("SMask", "None");
  return (
    isOpaque &&
    isDefault("BM", "Normal") &&
    isDefault("TR", "Identity") &&
    isDefault("TR2", "Identity", "Default")
  );
}

/** Chooses among the appearance streams that an annotation carries (ISO 32000-2, 12.5.5). */
import { type PDFDict, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { asName, dictAt, key, nameAt } from "@/engine/pdf/objects";
import { boundsAt, hasArea } from "./drawing/shapes";
import type { Appearance } from "./studio";

export interface StoredForm {
  ref: PDFRef;
  stream: PDFStream;
}

/** The names under which the normal appearance has a stream each. None when it is one stream. */
export function statesOf(annotation: PDFDict): string[] {
  const states = dictAt(dictAt(annotation, "AP"), "N");
  return states?.keys().flatMap((state) => asName(state) ?? []) ?? [];
}

/** Undefined when the stream is missing, or has no bounding box to be placed by. */
export function storedForm(
  annotation: PDFDict,
  state = nameAt(annotation, "AS"),
): StoredForm | undefined {
  const appearances = dictAt(annotation, "AP");
  const states = dictAt(appearances, "N")?.entries();
  const wanted = state ?? (states?.length === 1 ? asName(states[0]?.[0]) : "Off");
  const ref = states
    ? states.find(([name]) => asName(name) === wanted)?.[1]
    : appearances?.get(key("N"));
  if (!(ref instanceof PDFRef)) return undefined;
  const stream = annotation.context.lookup(ref);
  if (!(stream instanceof PDFStream) || !hasArea(boundsAt(stream.dict, "BBox"))) return undefined;
  return { ref, stream };
}

/** The annotation's CA and BM are not applied: viewers leave both to the stream. */
export function asStored({ ref, stream }: StoredForm): Appearance {
  // Some writers leave Subtype out. An annotation does without it, but the Do operator does not.
  stream.dict.set(key("Subtype"), key("Form"));
  return { kind: "stored", form: ref };
}

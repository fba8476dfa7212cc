/** Chooses among the appearance streams that an annotation carries (ISO 32000-2, 12.5.5). */
import { type PDFDict, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { isEmpty } from "@/engine/pdf/geometry";
import { asName, dictAt, key, nameAt } from "@/engine/pdf/objects";
import { boxIn } from "./drawing/shapes";
import type { Appearance, DrawingTools } from "./appearance";
import type { Span } from "./reading/readLook";
import { nearestStandardFont } from "./text/style";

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
  if (!(ref instanceof PDFRef)) {
    return undefined;
  }
  const stream = annotation.context.lookup(ref);
  if (!(stream instanceof PDFStream) || isEmpty(boxIn(stream.dict, "BBox"))) {
    return undefined;
  }
  return { ref, stream };
}

export type StoredAppearance = Extract<Appearance, { kind: "stored" }>;

const SPACE = 0x20;

interface Amendments {
  /** The fonts that the stream names and its own resources lack. */
  missingFonts?: string[];
  dropsGroup?: boolean;
  /** Operators to leave out. */
  erased?: Span[];
}

/**
 * The form as a page can draw it. One that needs amending is copied, so that the annotation stays
 * as it was. The annotation's CA and BM are not applied: viewers leave both to the stream.
 */
export async function asStored(
  { ref, stream }: StoredForm,
  tools: DrawingTools,
  { missingFonts = [], dropsGroup, erased = [] }: Amendments = {},
): Promise<StoredAppearance> {
  const { context } = tools;
  // Viewers lend the form's resources to an appearance, but not to page content.
  const defaults = dictAt(tools.acroForm, "DR");
  const own = dictAt(stream.dict, "Resources");
  // Some writers leave Subtype out. An annotation does without it, but the Do operator does not.
  const standsAlone = nameAt(stream.dict, "Subtype") === "Form" && (own || !defaults);
  if (standsAlone && missingFonts.length + erased.length === 0 && !dropsGroup) {
    return { kind: "stored", form: ref };
  }

  const resources = (own ?? defaults)?.clone() ?? context.obj({});
  const fonts = dictAt(resources, "Font")?.clone() ?? context.obj({});
  for (const name of missingFonts) {
    const lent = dictAt(defaults, "Font")?.get(key(name));
    fonts.set(key(name), lent ?? tools.typefaces.standard(nearestStandardFont(name)).ref);
  }
  resources.set(key("Font"), fonts);
  const content = new Uint8Array(await tools.readStream(stream));
  for (const [start, end] of erased) {
    content.fill(SPACE, start, end);
  }
  const copy = context.stream(content, {
    Subtype: "Form",
    Resources: resources,
  });
  for (const name of ["BBox", "Matrix", "OC", ...(dropsGroup ? [] : ["Group"])]) {
    const value = stream.dict.get(key(name));
    if (value) {
      copy.dict.set(key(name), value);
    }
  }
  return { kind: "stored", form: context.register(copy) };
}

/** Finds which of some pages can become pictures, and which of those can share one. */
import { type PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { kindOf } from "@/engine/pdf/annotations";
import type { Page } from "@/engine/pdf/document";
import { heightOf, pageBox, widthOf } from "@/engine/pdf/geometry";
import { key } from "@/engine/pdf/objects";
import { paperInchesPerUnit } from "@/engine/pdf/pageKinds";
import { identitySpelling, serialize } from "@/engine/pdf/serializer";
import { type Survey, surveyPage } from "@/engine/pdf/survey";
import { type Overlay, planOverlays } from "@/engine/steps/bakeAppearances";
import type { Workbench } from "@/engine/workbench/workbench";

const LOOK_ENTRIES = ["Contents", "Resources", "MediaBox", "CropBox", "UserUnit", "Group"].map(key);

/** One picture's worth: a page, and any others that look exactly like it. */
export interface Candidate {
  page: Page;
  survey: Survey | undefined;
  overlay: Overlay;
  /** Its width and height as on paper, before its rotation. */
  inches: [width: number, height: number];
  /** With `page` first. */
  alike: Map<Page, Overlay>;
}

/** A page that needs a font which the file lacks is left out. One with no survey needs none. */
export async function findCandidates(
  bench: Workbench,
  pages: Page[],
  surveys: Map<Page, Survey>,
): Promise<Candidate[]> {
  const { pdf } = bench;
  const drawable = pages.filter((page) => !surveys.get(page)?.needsSystemFont);
  const spelling = identitySpelling(pdf);
  const byLook = new Map<string, Candidate>();
  for (const [page, overlay] of await planPictureOverlays(bench, drawable)) {
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    const form = overlay.form && pdf.context.lookup(overlay.form, PDFStream);
    if (form && (await surveyPage(pdf, page, form)).needsSystemFont) {
      continue;
    }
    const entries = [...LOOK_ENTRIES.map((name) => page.dict.get(name)), overlay.form];
    const look = serialize(pdf.context.obj(entries), spelling);
    const candidate = byLook.get(look) ?? {
      page,
      survey: surveys.get(page),
      overlay,
      inches: paperInches(page, surveys.get(page)),
      alike: new Map(),
    };
    candidate.alike.set(page, overlay);
    byLook.set(look, candidate);
  }
  return [...byLook.values()];
}

function paperInches(page: Page, survey: Survey | undefined): Candidate["inches"] {
  const [area, unit] = [pageBox(page.dict), paperInchesPerUnit(page, survey)];
  return [widthOf(area) * unit, heightOf(area) * unit];
}

/** The fields and markups that a viewer shows over each page. */
export function planPictureOverlays(bench: Workbench, pages: Page[]): Promise<Map<Page, Overlay>> {
  const isWanted = (annotation: PDFDict): boolean =>
    ["widget", "markup"].includes(kindOf(annotation));
  return planOverlays(bench, pages, { isWanted, keepsPrintOnly: false });
}

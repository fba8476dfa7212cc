/** Annotations stay with their page. Whatever leads to a page is only in the part that has it. */
import { PDFArray, PDFDict, type PDFName, type PDFObject } from "@cantoo/pdf-lib";
import { annotationsOf, kindOf } from "@/engine/pdf/annotations";
import type { PdfDocument } from "@/engine/pdf/document";
import { walk } from "@/engine/pdf/graph";
import {
  dictAt,
  key,
  nameAt,
  numberAt,
  numbersAt,
  removeEntries,
  valueAt,
} from "@/engine/pdf/objects";
import { nameTree } from "./keyedTrees";
import { ByPage, holds, setEntry, type Trim, type Withheld } from "./part";
import type { Places } from "./places";

export async function divideAnnotations(
  pdf: PdfDocument,
  places: Places,
  withheld: Withheld,
): Promise<Trim> {
  const annotations = new ByPage<{
    annotation: PDFDict;
    target: number;
    destination: PDFObject | undefined;
  }>();
  for (const page of pdf.pages) {
    for (const annotation of annotationsOf(pdf, page)) {
      withheld.push(annotation);
      const target = places.pageOpenedBy(annotation) ?? page.index;
      annotations.add(page.index, { annotation, target, destination: annotation.get(key("Dest")) });
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  }
  return async (part) => {
    for (const { annotation, target, destination } of annotations.within(part)) {
      if (!holds(part, target)) {
        part.limitations.add("linksBetweenPartsLost");
      }
      if (destination) {
        setEntry(annotation, "Dest", holds(part, target) && destination);
      }
      // A button or a framed link is part of the page's look, and loses only where it led.
      if (holds(part, target) || !isUnseenLink(annotation)) {
        part.admit(annotation);
      }
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  };
}

/** A link that says nothing of its border has one (ISO 32000-2, 12.5.2). */
function isUnseenLink(annotation: PDFDict): boolean {
  const width = numberAt(dictAt(annotation, "BS"), "W") ?? numbersAt(annotation, "Border")[2];
  return kindOf(annotation) === "link" && width === 0 && !dictAt(annotation, "AP");
}

const isJump = (action: PDFDict): boolean => nameAt(action, "S") === "GoTo";

/** A jump can hang on a link, a bookmark, a field, a page, the catalog or another action. */
export async function divideJumps(
  pdf: PdfDocument,
  places: Places,
  withheld: Withheld,
): Promise<Trim> {
  const jumps = new ByPage<PDFDict>();
  await walk(pdf, [pdf.catalog], {
    mayMatter: isJump,
    enter({ object }) {
      if (object instanceof PDFDict && isJump(object)) {
        const target = places.settle(valueAt(object, "D"));
        if (target !== undefined) {
          removeEntries(object, "SD");
          withheld.push(object);
          jumps.add(target, object);
        }
      }
      return true;
    },
  });
  const opening = valueAt(pdf.catalog, "OpenAction");
  const openingPage = opening instanceof PDFArray ? places.settle(opening) : undefined;
  return async (part) => {
    for (const jump of jumps.within(part)) {
      part.admit(jump);
    }
    if (openingPage !== undefined) {
      setEntry(pdf.catalog, "OpenAction", holds(part, openingPage) && opening);
    }
  };
}

/** `names` is the parts' own dictionary of name trees. */
export async function divideNamedDestinations(
  pdf: PdfDocument,
  places: Places,
  names: PDFDict,
): Promise<Trim> {
  const { catalog, context, pacer } = pdf;
  async function byPage<Name>(
    entries: Iterable<[Name, PDFObject]>,
  ): Promise<ByPage<[Name, PDFObject]>> {
    const sorted = new ByPage<[Name, PDFObject]>();
    for (const entry of entries) {
      const page = places.settle(entry[1]);
      if (page !== undefined) {
        sorted.add(page, entry);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    return sorted;
  }
  const inTree = await byPage(places.named);
  const inCatalog = await byPage<PDFName>(dictAt(catalog, "Dests")?.entries() ?? []);
  return async (part) => {
    setEntry(names, "Dests", nameTree(context, new Map(inTree.within(part))));
    const own = new Map(inCatalog.within(part));
    // The standard wants this one to be indirect.
    const list = own.size > 0 && context.register(PDFDict.fromMapWithContext(own, context));
    setEntry(catalog, "Dests", list);
  };
}

/** An article's thread is kept by the part that has all of its beads (ISO 32000-2, 12.4.3). */
import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { asDict, dictAt, dictsAt } from "@/engine/pdf/objects";
import { ByPage, holds, setEntry, type Trim, type Withheld } from "./part";
import type { Places } from "./places";
import { listedAt } from "./tree";

interface Thread {
  value: PDFObject;
  /** The thread and its beads. */
  objects: PDFDict[];
  pages: Set<number>;
}

export function divideThreads(pdf: PdfDocument, places: Places, withheld: Withheld): Trim {
  const { catalog, context } = pdf;
  const threads = new ByPage<Thread>();
  // A bead of a thread that the catalog does not list is in no part.
  for (const bead of pdf.pages.flatMap(({ dict }) => dictsAt(dict, "B"))) {
    withheld.push(bead);
  }
  for (const value of listedAt(catalog, "Threads")) {
    const dict = asDict(context.lookup(value));
    const beads = new Set<PDFDict>();
    for (let bead = dictAt(dict, "F"); bead && !beads.has(bead); bead = dictAt(bead, "N")) {
      beads.add(bead);
    }
    const pages = new Set([...beads].flatMap((bead) => places.pageOf(dictAt(bead, "P")) ?? []));
    const thread = { value, objects: dict ? [dict, ...beads] : [], pages };
    for (const object of thread.objects) {
      withheld.push(object);
    }
    for (const page of pages) {
      threads.add(page, thread);
    }
  }
  return async (part) => {
    const whole: PDFObject[] = [];
    for (const { value, objects, pages } of new Set(threads.within(part))) {
      if ([...pages].every((page) => holds(part, page))) {
        objects.forEach(part.admit);
        whole.push(value);
      } else {
        part.limitations.add("linksBetweenPartsLost");
      }
    }
    setEntry(catalog, "Threads", whole.length > 0 && context.register(context.obj(whole)));
  };
}

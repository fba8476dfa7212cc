/**
 * A part is the open document with all that belongs to other pages withheld. Each structure that
 * spans pages is indexed by page once, so that a part costs what it holds, not what the source does.
 */
import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import type { PdfDocument } from "@/engine/pdf/document";
import { key, removeEntries } from "@/engine/pdf/objects";
import type { Identity } from "@/engine/pdf/objectStore";
import type { Limitation } from "@/types/vocabulary";

/** Indices of the source's pages. `end` is the first that is left out. */
export interface PageRange {
  start: number;
  end: number;
}

export interface Part extends PageRange {
  /** Its pages are the part's alone. */
  pdf: PdfDocument;
  limitations: Set<Limitation>;
  /** Lets an object that was withheld into this part. */
  admit(object: Identity): void;
}

/** Makes one structure of the document that of a part. */
export type Trim = (part: Part) => Promise<void>;

/** Objects that belong to some pages only. The writer leaves them out unless a part admits them. */
export type Withheld = Identity[];

export function holds({ start, end }: PageRange, page: number): boolean {
  return page >= start && page < end;
}

export class ByPage<Item> {
  private readonly lists = new Map<number, Item[]>();

  add(page: number, item: Item): void {
    const list = this.lists.get(page) ?? [];
    list.push(item);
    this.lists.set(page, list);
  }

  *within({ start, end }: PageRange): Iterable<Item> {
    for (let page = start; page < end; page++) {
      yield* this.lists.get(page) ?? [];
    }
  }
}

export function setEntry(dict: PDFDict, name: string, value: PDFObject | false | undefined): void {
  if (value) {
    dict.set(key(name), value);
  } else {
    removeEntries(dict, name);
  }
}

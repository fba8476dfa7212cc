/**
 * Drops the resources that no content names: pages often share one Resources dictionary, which
 * would keep every image alive.
 */
import { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
import { arrayAt, asName, dictAt, key, removeEntries } from "@/engine/pdf/objects";
import { DamageFinder } from "./damagedPages";
import { ResourceReader, type ResourceUse } from "./resourceUse";
import type { Workbench } from "@/engine/workbench/workbench";

/** A direct dictionary with more entries is not copied into each page that shares it. */
const SMALL_CATEGORY = 16;

/** Content is read only once, so the same reading fills `bench.damagedPages`. */
export async function pruneResources(bench: Workbench): Promise<void> {
  const { pdf } = bench;
  const damage = new DamageFinder(pdf);
  const reader = new ResourceReader(pdf, (use) => {
    damage.note(use);
    dropUnused(use);
  });
  for (const page of pdf.pages) {
    await reader.readPage(page);
    if (await damage.isDamaged(page)) {
      bench.damagedPages.push(page);
    }
    dropEmptyParts(page);
    bench.report((page.index + 1) / pdf.pages.length);
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  pruneFormDefaults(pdf, reader.borrowedByAppearances);
}

function dropUnused({ holder, content, categories }: ResourceUse): void {
  const { context } = holder;
  const resources = dictAt(holder, "Resources");
  const oversupplied = categories.filter(({ known, used }) => used.size < known.size);
  if (!resources || !content.isWhole || oversupplied.length === 0) {
    return;
  }
  for (const { category, all, known } of categories) {
    if (known.size > SMALL_CATEGORY && resources.get(key(category)) === all) {
      resources.set(key(category), context.register(all));
    }
  }
  const pruned = resources.clone();
  removeEntries(pruned, "ProcSet");
  for (const { category, used } of oversupplied) {
    if (used.size > 0) {
      pruned.set(key(category), PDFDict.fromMapWithContext(used, context));
    } else {
      removeEntries(pruned, category);
    }
  }
  holder.set(key("Resources"), pruned);
}

/** A null is allowed in place of the content, but not as one of its parts. */
function dropEmptyParts({ dict }: Page): void {
  const streams = arrayAt(dict, "Contents")
    ?.asArray()
    .filter((part) => dict.context.lookup(part) instanceof PDFStream);
  if (streams) {
    dict.set(key("Contents"), dict.context.obj(streams));
  }
}

/** Some writers hand the form the same dictionary as the pages, images and all. */
function pruneFormDefaults(pdf: PdfDocument, borrowed: Set<string>): void {
  const form = acroFormOf(pdf);
  const defaults = dictAt(form, "DR")?.clone();
  const names = dictAt(defaults, "XObject")?.keys();
  if (defaults && names && !names.some((name) => borrowed.has(asName(name) ?? ""))) {
    removeEntries(defaults, "XObject");
    form?.set(key("DR"), defaults);
  }
}

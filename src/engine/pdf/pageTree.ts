/** Lists the pages, and leaves in place of the tree a flat and valid one (ISO 32000-2, 7.7.3). */
import { PDFDict, PDFNull, type PDFObject, PDFRef } from "@cantoo/pdf-lib";
import { LIMITS } from "@/rules/limits";
import { PrepError } from "@/types/errors";
import type { Page } from "./document";
import { pageBox } from "./geometry";
import { arrayAt, dictAt, key, nameAt, numberAt, numbersAt, valueAt } from "./objects";
import type { Pacer } from "./pacer";

const RESOURCE_TYPE = /^(Font|FontDescriptor|Encoding|ExtGState|Pattern|OCG)$/;

const INHERITED = ["Resources", "MediaBox", "CropBox", "Rotate"];

interface Branch {
  value: PDFObject | undefined;
  /** Its ancestors, the nearest first. */
  above: PDFDict[];
}

export async function readPages(
  catalog: PDFDict,
  pacer: Pacer,
  { wasRebuilt, onRepair }: { wasRebuilt: boolean; onRepair(): void },
): Promise<Page[]> {
  const { context } = catalog;
  const pages: Page[] = [];
  const seen = new Set<PDFDict>();
  const nodes: Branch[] = [];
  let firstGap: number | undefined;

  const stack: Branch[] = [{ value: catalog.get(key("Pages")), above: [] }];
  for (let branch; (branch = stack.pop());) {
    if (pacer.isDue) {
      await pacer.rest();
    }
    const { value, above } = branch;
    const dict = context.lookup(value);
    const kids = dict instanceof PDFDict ? arrayAt(dict, "Kids") : undefined;
    if (!(dict instanceof PDFDict) || (kids ? seen.has(dict) : !looksLikePage(dict))) {
      firstGap ??= pages.length + 1;
      continue;
    }
    if (kids) {
      if (above.length >= LIMITS.nesting) {
        throw new PrepError("NestedTooDeep");
      }
      const lineage = [dict, ...above];
      for (const kid of kids.asArray().reverse()) {
        stack.push({ value: kid, above: lineage });
      }
      nodes.push(branch);
    } else {
      if (pages.length >= LIMITS.pages) {
        throw new PrepError("TooManyPages");
      }
      // A page that is listed twice becomes two pages.
      const ref =
        value instanceof PDFRef && !seen.has(dict) ? value : context.register(dict.clone());
      const page = { index: pages.length, ref, dict: context.lookup(ref, PDFDict) };
      if (ref !== value || nameAt(dict, "Type") !== "Page") {
        onRepair();
      }
      settle(page.dict, above);
      pages.push(page);
    }
    seen.add(dict);
  }

  // A bad branch is harmless only when the tree's own count says that no page was on it.
  const expected = numberAt(dictAt(catalog, "Pages"), "Count");
  if (firstGap && expected !== pages.length) {
    throw new PrepError("PageMissing", String(firstGap));
  }
  if (pages.length === 0) {
    throw new PrepError("NoPages");
  }
  // In a sound file a count that is too high is only a slip; in a damaged one, pages are gone.
  // So they are when its catalog names a mere branch of the tree.
  const aboveRoot = dictAt(dictAt(catalog, "Pages"), "Parent");
  const isBranch = aboveRoot && numberAt(aboveRoot, "Count") !== pages.length;
  if (wasRebuilt && (isBranch || (expected ?? 0) > pages.length)) {
    throw new PrepError("PageMissing", String(pages.length + 1));
  }
  if (firstGap || expected !== pages.length) {
    onRepair();
  }

  for (const { value } of nodes) {
    if (value instanceof PDFRef) {
      context.assign(value, PDFNull);
    }
  }
  const root = context.register(
    context.obj({ Type: "Pages", Count: pages.length, Kids: pages.map(({ ref }) => ref) }),
  );
  for (const { dict } of pages) {
    dict.set(key("Parent"), root);
  }
  catalog.set(key("Type"), key("Catalog"));
  catalog.set(key("Pages"), root);
  return pages;
}

export function isPageNode(dict: PDFDict): boolean {
  return ["Page", "Pages", "Catalog"].includes(nameAt(dict, "Type") ?? "");
}

/** A damaged file may list one among its fields or annotations, where removing it would be fatal. */
export function isPageOrResource(dict: PDFDict): boolean {
  return isPageNode(dict) || RESOURCE_TYPE.test(nameAt(dict, "Type") ?? "");
}

function looksLikePage(dict: PDFDict): boolean {
  return nameAt(dict, "Type") === "Page" || dict.has(key("Contents"));
}

/** Hands the page what it inherits, and what every reader requires of it. */
function settle(page: PDFDict, above: PDFDict[]): void {
  const { context } = page;
  for (const name of INHERITED) {
    const holder = valueAt(page, name) ? undefined : above.find((node) => valueAt(node, name));
    let value = holder?.get(key(name));
    if (!holder || !value) {
      continue;
    }
    if (value instanceof PDFDict) {
      holder.set(key(name), (value = context.register(value)));
    }
    page.set(key(name), value);
  }
  page.set(key("Type"), key("Page"));
  if (numbersAt(page, "MediaBox").length !== 4) {
    page.set(key("MediaBox"), context.obj(pageBox(page, "MediaBox")));
  }
  if (!page.has(key("Resources"))) {
    page.set(key("Resources"), context.obj({}));
  }
}

/** A part's form has the fields that show on its pages (ISO 32000-2, 12.7). */
import { PDFDict, type PDFName, type PDFObject } from "@cantoo/pdf-lib";
import { annotationsOf, appearancesOf, kindOf } from "@/engine/pdf/annotations";
import { namesIn, readContent } from "@/engine/pdf/content";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf, allFields } from "@/engine/pdf/fields";
import { dictAt, key, removeEntries } from "@/engine/pdf/objects";
import { ByPage, setEntry, type Trim, type Withheld } from "./part";
import type { Places } from "./places";
import { listedAt, type Node, Tree, withKids } from "./tree";

/** Of the form's resources, these are never needed to type a value, and may be the pages' own. */
const DRAWINGS = ["XObject", "Pattern", "Shading"];

export async function divideForm(
  pdf: PdfDocument,
  places: Places,
  withheld: Withheld,
): Promise<Trim> {
  const { catalog, context, pacer } = pdf;
  const form = acroFormOf(pdf);
  const listedForm = catalog.get(key("AcroForm"));
  const tree = await fieldTree(pdf, places, withheld);
  const fieldNodeCount = (await tree.branches({ start: 0, end: pdf.pages.length })).length;
  const calculations = listedAt(form, "CO");
  const trimResources = await divideResources(pdf);

  return async (part) => {
    const branches = await tree.branches(part);
    setEntry(catalog, "AcroForm", branches.length > 0 && listedForm);
    if (form) {
      setEntry(form, "Fields", context.obj([]));
    }
    for (const [node, kids] of withKids(branches)) {
      const dict = tree.dictOf(node);
      if (dict) {
        part.admit(dict);
      }
      if (dict && kids.length > 0) {
        const values = context.obj(kids.map(({ value }) => value));
        setEntry(dict, dict === form ? "Fields" : "Kids", values);
      }
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    if (!form || branches.length === 0) {
      return;
    }
    part.admit(form);
    await trimResources(part);
    // A total worked out from some of its terms would be a wrong value.
    const isWhole = branches.length === fieldNodeCount;
    setEntry(form, "CO", isWhole && calculations.length > 0 && context.obj(calculations));
    if (!isWhole && calculations.length > 0) {
      part.limitations.add("calculationsStopped");
    }
  };
}

async function fieldTree(pdf: PdfDocument, places: Places, withheld: Withheld): Promise<Tree> {
  const form = acroFormOf(pdf);
  const tree = new Tree(pdf, withheld);
  const nodes = new Map<PDFDict | undefined, Node[]>();
  const grow = (root: PDFDict): Promise<void> =>
    tree.grow(root, (node, dict) => {
      nodes.set(dict, [...(nodes.get(dict) ?? []), node]);
      const resources = dict !== form && dictAt(dict, "DR")?.clone();
      if (dict && resources && removeEntries(resources, ...DRAWINGS)) {
        setEntry(dict, "DR", resources);
      }
      return listedAt(dict, dict === form ? "Fields" : "Kids");
    });

  /** A widget may name a parent that does not list it, or that the form does not list. */
  async function place(widget: PDFDict, page: number): Promise<void> {
    const lineage = new Set<PDFDict>();
    let dict: PDFDict | undefined = widget;
    for (; dict && !lineage.has(dict); dict = dictAt(dict, "Parent")) {
      lineage.add(dict);
    }
    for (const member of [...lineage].reverse()) {
      if (!tree.has(member)) {
        await grow(member);
      }
      for (const node of nodes.get(member) ?? []) {
        tree.place(node, page);
      }
    }
  }

  if (form) {
    await grow(form);
  }
  const shown = new Set<PDFDict | undefined>();
  for (const page of pdf.pages) {
    for (const annotation of annotationsOf(pdf, page)) {
      if (kindOf(annotation) === "widget") {
        await place(annotation, page.index);
        shown.add(annotation).add(dictAt(annotation, "Parent"));
      }
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  }
  // A field that shows nowhere goes with the page that it names, or else with the first.
  for (const { dict, widgets } of await allFields(pdf)) {
    if (![dict, ...widgets].some((member) => shown.has(member))) {
      for (const widget of widgets) {
        await place(widget, places.pageOf(dictAt(widget, "P")) ?? 0);
      }
    }
  }
  return tree;
}

/** Keeps of the form's drawings those that an appearance on the part's pages may name. */
async function divideResources(pdf: PdfDocument): Promise<Trim> {
  const { context, pacer } = pdf;
  const form = acroFormOf(pdf);
  const resources = dictAt(form, "DR");
  const categories = DRAWINGS.filter((category) => dictAt(resources, category));
  if (!form || !resources || categories.length === 0) {
    return async () => {};
  }
  const named = new ByPage<string>();
  for (const page of pdf.pages) {
    const appearances = [...annotationsOf(pdf, page)].flatMap(appearancesOf);
    for (const name of await namesIn((await readContent(appearances, pacer)).text, pacer)) {
      named.add(page.index, name);
    }
  }
  return async (part) => {
    const own = resources.clone();
    for (const category of categories) {
      const kept = new Map<PDFName, PDFObject>();
      for (const name of named.within(part)) {
        const value = dictAt(resources, category)?.get(key(name));
        if (value) {
          kept.set(key(name), value);
        }
      }
      setEntry(own, category, kept.size > 0 && PDFDict.fromMapWithContext(kept, context));
    }
    setEntry(form, "DR", own);
  };
}

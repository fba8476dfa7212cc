/**
 * Renders a view of a page through a one-page staging file: decrypted, repaired, its appearances
 * baked in and its geometry made simple, as platform renderers skip fields and refuse passwords.
 */
import type { PDFObject, PDFRef } from "@cantoo/pdf-lib";
import { layered, pageAsForm, resourcesOf } from "@/engine/pdf/artwork";
import { contentStreams, readContent } from "@/engine/pdf/content";
import type { Page } from "@/engine/pdf/document";
import { concatenate, type Matrix } from "@/engine/pdf/geometry";
import { key } from "@/engine/pdf/objects";
import { writeDocument } from "@/engine/pdf/writer";
import type { Workbench } from "@/engine/steps/workbench";
import type { PixelSize } from "./pixels";

export interface View extends PixelSize {
  page: Page;
  overlay: PDFRef | undefined;
  /** From the page's own space to the pixels. */
  matrix: Matrix;
  quality: number;
}

export async function renderView(
  bench: Workbench,
  view: View,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { ports, scratch } = bench;
  const path = scratch.newPath("pdf");
  await writeStagingFile(bench, view, path);
  const { width, height, quality } = view;
  const jpeg = await ports.rasterizer.renderPage({ path, width, height, quality }, signal);
  await ports.files.remove(path);
  return jpeg;
}

async function writeStagingFile(
  { pdf, scratch }: Workbench,
  view: View,
  path: string,
): Promise<void> {
  const { context, pacer } = pdf;
  const { page, overlay } = view;
  const temporary: PDFRef[] = [];
  function register(object: PDFObject): PDFRef {
    const ref = context.register(object);
    temporary.push(ref);
    return ref;
  }

  // The content becomes a form, because patterns follow a form's matrix and ignore a page's "cm".
  const { text } = await readContent(contentStreams(page.dict), pacer);
  const own = register(await pageAsForm(pdf, page, text));
  const { resources, drawing } = layered(resourcesOf(page), overlay ? [own, overlay] : [own]);

  const staged = context.obj({
    Type: "Page",
    MediaBox: [0, 0, view.width, view.height],
    Group: page.dict.get(key("Group")),
    Resources: resources,
    Contents: register(context.stream(`${concatenate(view.matrix)} ${drawing}`)),
  });
  const Pages = register(context.obj({ Type: "Pages", Count: 1, Kids: [register(staged)] }));
  staged.set(key("Parent"), Pages);
  const Root = register(
    context.obj({ Type: "Catalog", Pages, OCProperties: pdf.catalog.get(key("OCProperties")) }),
  );
  await scratch.write(path, (file) =>
    writeDocument({ ...pdf, trailer: context.obj({ Root }), security: undefined }, file),
  );
  for (const ref of temporary) context.delete(ref);
}

/**
 * Renders through a one-page staging file: decrypted, repaired, its appearances baked in, its
 * layers settled and its geometry made simple, as platform renderers skip fields and refuse passwords.
 */
import { type PDFDict, type PDFObject, PDFRef, type PDFStream } from "@cantoo/pdf-lib";
import { layered, pageAsForm, resourcesOf } from "@/engine/pdf/artwork";
import { contentStreams, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { concatenate, type Matrix } from "@/engine/pdf/geometry";
import { key } from "@/engine/pdf/objects";
import { writeDocument } from "@/engine/pdf/writer";
import type { Workbench } from "@/engine/workbench/workbench";
import type { PixelSize, WritableFile } from "@/types/ports";
import { settleLayers } from "./settleLayers";

export type JpegSettings = PixelSize & { quality: number };

export interface View extends JpegSettings {
  page: Page;
  overlay: PDFRef | undefined;
  /** From the page's own space to the pixels. */
  matrix: Matrix;
}

/** XObjects that are drawn in order, through one matrix. */
interface Scene extends PixelSize {
  objects: (PDFStream | PDFRef)[];
  matrix: Matrix;
  resources?: PDFDict;
  group?: PDFObject | undefined;
  showsAllLayers: boolean;
}

export async function renderView(
  bench: Workbench,
  view: View,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { page, overlay, width, height, quality, matrix } = view;
  // The content becomes a form, because patterns follow a form's matrix and ignore a page's "cm".
  const { text } = await readContent(contentStreams(page.dict), bench.pdf.pacer);
  const own = await pageAsForm(bench.pdf, page, text);
  const scene: Scene = {
    objects: overlay ? [own, overlay] : [own],
    width,
    height,
    matrix,
    resources: resourcesOf(page),
    group: page.dict.get(key("Group")),
    showsAllLayers: false,
  };
  return withStagingFile(bench, scene, (path) =>
    bench.ports.rasterizer.renderPage({ path, width, height, quality }, signal),
  );
}

/** An image of any kind, or a form that fills the unit square as an image does, as a JPEG. */
export function imageAsJpeg(
  bench: Workbench,
  image: PDFStream,
  { width, height, quality }: JpegSettings,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return withStagingFile(bench, filledBy(image, width, height), (path) =>
    bench.ports.rasterizer.renderPage({ path, width, height, quality }, signal),
  );
}

/** The same as four bytes a pixel. */
export function imageAsPixels(
  bench: Workbench,
  image: PDFStream,
  { width, height }: PixelSize,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return withStagingFile(bench, filledBy(image, width, height), (path) =>
    bench.ports.rasterizer.renderPixels({ path, width, height }, signal),
  );
}

function filledBy(image: PDFStream, width: number, height: number): Scene {
  return {
    objects: [image],
    width,
    height,
    matrix: [width, 0, 0, height, 0, 0],
    showsAllLayers: true,
  };
}

function withStagingFile(
  { pdf, scratch }: Workbench,
  scene: Scene,
  render: (path: string) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  return scratch.stage("pdf", (file) => writeStagingFile(pdf, scene, file), render);
}

async function writeStagingFile(pdf: PdfDocument, scene: Scene, file: WritableFile): Promise<void> {
  const { context } = pdf;
  const temporary: PDFRef[] = [];
  function register(object: PDFObject): PDFRef {
    const ref = context.register(object);
    temporary.push(ref);
    return ref;
  }

  const { resources, drawing } = layered(
    scene.resources ?? context.obj({}),
    scene.objects.map((object) => (object instanceof PDFRef ? object : register(object))),
  );
  const staged = context.obj({
    Type: "Page",
    MediaBox: [0, 0, scene.width, scene.height],
    Group: scene.group,
    Resources: resources,
    Contents: register(context.stream(`${concatenate(scene.matrix)} ${drawing}`)),
  });
  const OCProperties = await settleLayers(pdf, staged, {
    showsAll: scene.showsAllLayers,
    register,
  });
  const Pages = register(context.obj({ Type: "Pages", Count: 1, Kids: [register(staged)] }));
  staged.set(key("Parent"), Pages);
  const Root = register(context.obj({ Type: "Catalog", Pages, OCProperties }));
  await writeDocument({ ...pdf, trailer: context.obj({ Root }), security: undefined }, file);
  for (const ref of temporary) {
    context.delete(ref);
  }
}

/** Puts a scan in layers, and writes the page that shows them. */
import type { PDFStream } from "@cantoo/pdf-lib";
import { resourcesOf } from "@/engine/pdf/artwork";
import { pageInches } from "@/engine/pdf/geometry";
import { dictAt, key, numberAt, streamAt } from "@/engine/pdf/objects";
import { writeDocument } from "@/engine/pdf/writer";
import { storeImages } from "@/engine/steps/images/imageSet";
import { inLayers } from "@/engine/steps/layers/inLayers";
import { openWorkbench, withScratch } from "@/engine/workbench/workbench";
import type { LayerRule } from "@/rules/layers";
import type { Ports } from "@/types/ports";

interface Request {
  /** Its first page draws the image /Scan. */
  path: string;
  outputPath: string;
  rule: LayerRule;
}

/** Gives the copy's size, or null where the scan is better left to a JPEG. */
export function layeredCopy(
  ports: Ports,
  { path, outputPath, rule }: Request,
  signal = new AbortController().signal,
): Promise<number | null> {
  return withScratch(ports, signal, async (scratch) => {
    const bench = await openWorkbench(ports, scratch, { path });
    const { context, pages } = bench.pdf;
    const objects = dictAt(resourcesOf(pages[0]!), "XObject")!;
    const image = streamAt(objects, "Scan") as PDFStream;
    const [width, height] = [numberAt(image.dict, "Width")!, numberAt(image.dict, "Height")!];
    const dpi = width / pageInches(pages[0]!.dict)[0];
    const layered = await inLayers(bench, { image, width, height, dpi }, rule, signal);
    if (!layered) {
      return null;
    }

    await scratch.spool(async (append) => {
      objects.set(key("Scan"), context.register(await storeImages(bench.pdf, layered, append)));
    });
    return scratch.write(outputPath, (file) => writeDocument(bench.pdf, file));
  });
}

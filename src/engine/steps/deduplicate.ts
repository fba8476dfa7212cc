/**
 * Makes equal fonts, images and content one object. It starts from what pages are drawn from, and so
 * never meets the objects whose identity matters: pages, annotations, fields, tags and layers.
 */
import { type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { allAnnotations, appearancesOf } from "@/engine/pdf/annotations";
import { artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import { head, inPieces, latin1 } from "@/engine/pdf/bytes";
import type { PdfDocument } from "@/engine/pdf/document";
import { acroFormOf } from "@/engine/pdf/fields";
import { walk } from "@/engine/pdf/graph";
import { key, removeEntries } from "@/engine/pdf/objects";
import type { Pacer } from "@/engine/pdf/pacer";
import { identitySpelling, serialize, serializing } from "@/engine/pdf/serializer";
import { plainChunks } from "@/engine/pdf/streams";
import { paced } from "@/engine/pdf/task";
import type { Workbench } from "@/engine/workbench/workbench";

const FINGERPRINT_BYTES = 2048;
const COMPARED_BYTES = 16_384;
/** Bounds the work on many streams that differ only far from their start. */
const MAX_RIVALS = 16;

export async function deduplicate({ pdf }: Workbench): Promise<void> {
  const layers = new Set<PDFObject>();
  await walk(pdf, [pdf.catalog.get(key("OCProperties"))], {
    leave: (object) => layers.add(object),
  });
  const artwork: PDFObject[] = [];
  await walkArtwork(pdf, await roots(pdf), {
    leave: (object) => layers.has(object) || artwork.push(object),
  });
  await mergeEqual(pdf, artwork);
}

/** Each object that equals an earlier one is replaced by it. */
export async function mergeEqual(pdf: PdfDocument, objects: PDFObject[]): Promise<void> {
  const spelling = identitySpelling(pdf);
  const firstOfShape = new Map<string, PDFObject>();
  const rivals = new StreamRivals(pdf.pacer);

  // An object comes after those that it names, so merging fonts' files lets the fonts merge too.
  for (const object of objects) {
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
    const shape =
      object instanceof PDFStream
        ? streamShape(object)
        : await paced(serializing(object, spelling), pdf.pacer);
    const first = firstOfShape.get(shape);
    if (!first) {
      firstOfShape.set(shape, object);
      continue;
    }
    const twin =
      object instanceof PDFStream ? await rivals.twinOf(object, first as PDFStream) : first;
    if (twin) {
      pdf.replace(object, twin);
    }
  }

  function streamShape(stream: PDFStream): string {
    const dict = stream.dict.clone();
    removeEntries(dict, "Length");
    return `stream ${stream.getContentsSize()} ${serialize(dict, spelling)}`;
  }
}

/** Appearances themselves stay apart: some viewers redraw one in place when a field is filled. */
async function roots(pdf: PdfDocument): Promise<(PDFObject | undefined)[]> {
  const all = [...pdf.pages.flatMap(artworkRoots), acroFormOf(pdf)?.get(key("DR"))];
  for (const annotation of await allAnnotations(pdf)) {
    for (const { dict } of appearancesOf(annotation)) {
      all.push(dict.get(key("Resources")));
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
  return all;
}

/** Streams of one shape. Their bytes are read only once a second one turns up. */
class StreamRivals {
  private readonly groups = new Map<PDFStream, Map<number, PDFStream[]>>();

  constructor(private readonly pacer: Pacer) {}

  async twinOf(stream: PDFStream, firstOfShape: PDFStream): Promise<PDFStream | undefined> {
    const group =
      this.groups.get(firstOfShape) ?? new Map([[fingerprint(firstOfShape), [firstOfShape]]]);
    this.groups.set(firstOfShape, group);
    const print = fingerprint(stream);
    const rivals = group.get(print) ?? [];
    for (const rival of rivals) {
      if (await this.haveSameBytes(stream, rival)) {
        return rival;
      }
    }
    group.set(print, [stream, ...rivals].slice(0, MAX_RIVALS));
    return undefined;
  }

  /** Streams of one stored length come in the same chunks. */
  private async haveSameBytes(a: PDFStream, b: PDFStream): Promise<boolean> {
    const others = inPieces(plainChunks(b), COMPARED_BYTES)[Symbol.iterator]();
    for (const piece of inPieces(plainChunks(a), COMPARED_BYTES)) {
      const other = others.next();
      if (other.done || latin1(piece) !== latin1(other.value)) {
        return false;
      }
      if (this.pacer.isDue) {
        await this.pacer.rest();
      }
    }
    return others.next().done === true;
  }
}

function fingerprint(stream: PDFStream): number {
  return head(plainChunks(stream), FINGERPRINT_BYTES).reduce(
    (hash, byte) => (Math.imul(hash, 31) + byte) | 0,
    0,
  );
}

/** What each page weighs: the streams that it is drawn from, each shared out among its users. */
import { type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { appearanceRoots, artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import type { Page, PdfDocument } from "@/engine/pdf/document";

export class PageWeights {
  private readonly streams = new Map<Page, PDFStream[]>();
  private readonly userCounts = new Map<PDFStream, number>();

  private constructor(readonly pages: Page[]) {}

  static async of(pdf: PdfDocument): Promise<PageWeights> {
    const weights = new PageWeights(pdf.pages);
    for (const page of pdf.pages) {
      const streams: PDFStream[] = [];
      await walkArtwork(pdf, [...artworkRoots(page), ...(await appearanceRoots(pdf, [page]))], {
        visit({ object }) {
          if (object instanceof PDFStream) {
            streams.push(object);
            weights.userCounts.set(object, (weights.userCounts.get(object) ?? 0) + 1);
          }
        },
      });
      weights.streams.set(page, streams);
    }
    return weights;
  }

  /** `sizes` holds the streams that no longer weigh what they did. */
  weigh(pages: Iterable<Page>, sizes?: Map<PDFObject, number>): number {
    let weight = 0;
    for (const stream of this.streamsOf(pages)) {
      weight +=
        (sizes?.get(stream) ?? stream.getContentsSize()) / (this.userCounts.get(stream) ?? 1);
    }
    return weight;
  }

  streamsOf(pages: Iterable<Page>): PDFStream[] {
    return [...pages].flatMap((page) => this.streams.get(page) ?? []);
  }
}

/** What each page weighs: the streams that it is drawn from, each shared out among its users. */
import { type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { appearanceRoots, artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import type { Page, PdfDocument } from "@/engine/pdf/document";

export class PageWeights {
  private readonly streams = new Map<Page, PDFStream[]>();
  private readonly users = new Map<PDFStream, Page[]>();

  private constructor(readonly pages: Page[]) {}

  static async of(pdf: PdfDocument): Promise<PageWeights> {
    const weights = new PageWeights(pdf.pages);
    for (const page of pdf.pages) {
      const streams: PDFStream[] = [];
      await walkArtwork(pdf, [...artworkRoots(page), ...(await appearanceRoots(pdf, [page]))], {
        visit({ object }) {
          if (object instanceof PDFStream) {
            streams.push(object);
            const users = weights.usersOf(object);
            users.push(page);
            weights.users.set(object, users);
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
    for (const page of pages) {
      for (const stream of this.streamsOf(page)) {
        weight += (sizes?.get(stream) ?? stream.getContentsSize()) / this.usersOf(stream).length;
      }
    }
    return weight;
  }

  streamsOf(page: Page): PDFStream[] {
    return this.streams.get(page) ?? [];
  }

  usersOf(stream: PDFStream): Page[] {
    return this.users.get(stream) ?? [];
  }
}

/** What each page is drawn from, its annotations' appearances included. */
import { PDFStream } from "@cantoo/pdf-lib";
import { appearanceRoots, artworkRoots, walkArtwork } from "@/engine/pdf/artwork";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { dependsOnSystemFont } from "@/engine/pdf/fonts";
import { dictOf } from "@/engine/pdf/graph";
import { asDict, key, nameAt, valuesOf } from "@/engine/pdf/objects";

export interface Inventory {
  /** Its streams' bytes, each shared out among the pages that use it. */
  weight: number;
  imageWeight: number;
  hasImageOrForm: boolean;
  mayNeedSystemFont: boolean;
  hasLayers: boolean;
}

export async function takeInventories(
  pdf: PdfDocument,
  pages: Page[],
): Promise<Map<Page, Inventory>> {
  const inventories = new Map<Page, Inventory>();
  const users = new Map<PDFStream, Inventory[]>();
  for (const page of pages) {
    const inventory = {
      weight: 0,
      imageWeight: 0,
      hasImageOrForm: false,
      mayNeedSystemFont: false,
      hasLayers: false,
    };
    inventories.set(page, inventory);
    await walkArtwork(pdf, [...artworkRoots(page), ...(await appearanceRoots(pdf, [page]))], {
      visit({ object, via }) {
        const dict = dictOf(object);
        if (dict?.has(key("BaseFont"))) inventory.mayNeedSystemFont ||= dependsOnSystemFont(dict);
        inventory.hasImageOrForm ||= via === "XObject";
        const isLayer = (value: typeof object | undefined): boolean =>
          !!nameAt(asDict(value), "Type")?.startsWith("OC");
        inventory.hasLayers ||=
          !!dict?.has(key("OC")) || (via === "Properties" && valuesOf(dict).some(isLayer));
        if (!(object instanceof PDFStream)) return;
        const sharing = users.get(object) ?? [];
        sharing.push(inventory);
        users.set(object, sharing);
      },
    });
  }

  for (const [stream, sharing] of users) {
    const share = stream.getContentsSize() / sharing.length;
    const isImage = nameAt(stream.dict, "Subtype") === "Image";
    for (const inventory of sharing) {
      inventory.weight += share;
      if (isImage) inventory.imageWeight += share;
    }
    if (pdf.pacer.isDue) await pdf.pacer.rest();
  }
  return inventories;
}

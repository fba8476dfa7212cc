/**
 * Encodes the images of the pages around the one that shows, while that is drawn. A draft replaces
 * only images that are encoded already, so the two do not meet. The picture of a page is not encoded
 * ahead, as it might show such an image.
 */
import type { Page } from "@/engine/pdf/document";
import type { Workbench } from "@/engine/workbench/workbench";
import type { Compressor } from "./compressor";
import type { Unit } from "./unit";
import type { Scope } from "./units";

export class LookAhead {
  private readonly started = new Map<Unit, Promise<unknown>>();

  constructor(
    private readonly bench: Workbench,
    private readonly compressor: Compressor,
    private readonly scope: Scope,
  ) {}

  /** A failure is dropped: it will come again when that page is drawn. */
  startAround({ index }: Page): void {
    const { pdf, ports } = this.bench;
    const around = [(index + 1) % pdf.pages.length, index - 1].flatMap(
      (place) => pdf.pages.at(place) ?? [],
    );
    // One worker stays free to draw.
    for (const page of around.slice(0, ports.rasterizer.concurrency - 1)) {
      const units = this.imagesOn(page).filter((unit) => !this.started.has(unit));
      const ended = Promise.allSettled([this.compressor.encode(units, this.scope.settings.images)]);
      units.forEach((unit) => this.started.set(unit, ended));
    }
  }

  /** Of one page, or of all. */
  ended(page?: Page): Promise<unknown> {
    const units = page ? this.imagesOn(page) : [...this.started.keys()];
    return Promise.all(units.map((unit) => this.started.get(unit)));
  }

  private imagesOn(page: Page): Unit[] {
    return this.scope.images.filter(({ pages }) => pages.includes(page));
  }
}

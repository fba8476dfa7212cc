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

/** The largest ones. Each takes a scratch file, and a page may have thousands. */
const IMAGES_PER_PAGE = 8;

export class LookAhead {
  private waiting: Unit[] = [];
  private readonly running = new Map<Unit, Promise<void>>();

  constructor(
    private readonly bench: Workbench,
    private readonly compressor: Compressor,
    private readonly scope: Scope,
  ) {}

  startAround({ index }: Page): void {
    const { pages } = this.bench.pdf;
    this.waiting = [(index + 1) % pages.length, index - 1]
      .flatMap((place) => pages.at(place) ?? [])
      .flatMap((page) => this.largestOn(page));
    this.startMore();
  }

  /** Resolves once what is under way has ended, for one page or for all. */
  stop(page?: Page): Promise<unknown> {
    this.waiting = [];
    return Promise.all(
      [...this.running].map(([{ pages }, ended]) => (!page || pages.includes(page)) && ended),
    );
  }

  /** One worker stays free to draw. A failure is dropped: it will come again when its page is drawn. */
  private startMore(): void {
    const spare = this.bench.ports.rasterizer.concurrency - 1;
    while (this.running.size < spare && this.waiting.length > 0) {
      const unit = this.waiting.shift() as Unit;
      if (!this.running.has(unit)) {
        this.running.set(unit, this.encode(unit));
      }
    }
  }

  private async encode(unit: Unit): Promise<void> {
    await Promise.allSettled([this.compressor.encode([unit], this.scope.settings.images)]);
    this.running.delete(unit);
    this.startMore();
  }

  private largestOn(page: Page): Unit[] {
    return this.scope.images
      .filter(({ pages }) => pages.includes(page))
      .sort((a, b) => b.sourcePixels - a.sourcePixels)
      .slice(0, IMAGES_PER_PAGE);
  }
}

/** Finds the mildest rung that reaches a target: first on samples, then on the whole document. */
import type { Workbench } from "@/engine/workbench/workbench";
import { FIT_RUNGS } from "@/rules/fit";
import { LOSSLESS_SETTINGS } from "@/rules/presets";
import { PrepError } from "@/types/errors";
import type { ChoiceForecast, FitForecast } from "@/types/forecast";
import type { Compressor, Prediction } from "./compressor";
import type { Selection } from "./selection";

/** An encrypted string is spelt a few bytes longer or shorter each time that it is written. */
const ENCRYPTION_SLACK_BYTES = 500;
/** The least size is given as a round number, which can be typed back. */
const LEAST_SIZE_STEP_BYTES = 1000;
/** The rungs that change no pixel are counted exactly, so each is tried in its turn. */
const EXACT_RUNGS = FIT_RUNGS.filter(({ images }) => !images).length;
const FIRST_LAYERED_RUNG = FIT_RUNGS.findIndex(({ images }) => images?.layers);
const LAST_RUNG = FIT_RUNGS.length - 1;
/** Of the progress bar: the search, and of what then remains, each full attempt. */
const SHARES = { search: 0.2, attempt: 0.85 };

interface Rung extends ChoiceForecast {
  index: number;
  prediction: Prediction;
}

export class Fitter {
  private readonly rungs = new Map<number, Rung>();
  private readonly slackBytes: number;
  private readonly roomBytes: number;

  constructor(
    private readonly bench: Workbench,
    private readonly compressor: Compressor,
    private readonly targetBytes: number,
  ) {
    this.slackBytes = bench.pdf.security ? ENCRYPTION_SLACK_BYTES : 0;
    this.roomBytes = targetBytes - this.slackBytes;
  }

  /** Throws CannotFit, with a size that can be reached, when the last rung is still too large. */
  async fit(): Promise<Selection> {
    const { bench, compressor } = this;
    if (this.sourceFits) {
      return compressor.encodeAll(LOSSLESS_SETTINGS, () => {});
    }
    let [start, bytes] = [SHARES.search, Infinity];
    for (const settings of FIT_RUNGS.slice((await this.search()).index)) {
      const span = (1 - start) * SHARES.attempt;
      const selection = await compressor.encodeAll(settings, ({ fraction, next }) =>
        bench.report(start + span * fraction, next?.pages[0]),
      );
      bytes = (await compressor.measure(selection)).bytes;
      if (bytes <= this.roomBytes) {
        return selection;
      }
      start += span;
    }
    throw new PrepError("CannotFit", String(this.leastBytes(bytes)));
  }

  async forecast(): Promise<FitForecast> {
    const { bytes, marginBytes, isExact, shrinksImages, prediction } = await this.search();
    const isSure = this.sourceFits || bytes + marginBytes <= this.roomBytes;
    const last = isSure ? undefined : await this.measure(LAST_RUNG);
    const isInReach = !last || last.bytes + last.marginBytes <= this.roomBytes;
    const isOutOfReach =
      last && last.bytes - last.marginBytes > this.roomBytes && bytes > this.roomBytes;
    return {
      verdict: isInReach ? "fits" : isOutOfReach ? "over" : "mayFit",
      bytes: Math.min(bytes, this.bench.pdf.sizeBytes),
      isExact,
      imageDpi: shrinksImages ? (prediction.scope.settings.images?.dpi ?? null) : null,
      usesLayers: [...prediction.taken.values()].some(({ isLayered }) => isLayered),
      leastBytes: isInReach ? null : this.leastBytes(last.bytes + last.marginBytes),
    };
  }

  /**
   * The mildest rung that is predicted to fit, or else the last. The halving is the same for every
   * target, so a larger target never ends on a lower rung.
   */
  async search(): Promise<Rung> {
    for (let index = 0; index < EXACT_RUNGS; index++) {
      const rung = await this.measure(index);
      if (this.sourceFits || rung.bytes <= this.roomBytes) {
        return rung;
      }
    }
    let [low, high] = [EXACT_RUNGS, LAST_RUNG];
    while (low < high) {
      // Layers are slow to sample, and the finest are so much smaller than a JPEG that they often do.
      const middle = low === FIRST_LAYERED_RUNG ? low : (low + high) >> 1;
      [low, high] =
        (await this.measure(middle)).bytes <= this.roomBytes ? [low, middle] : [middle + 1, high];
      this.bench.report(SHARES.search / (high - low + 1));
    }
    return this.measure(low);
  }

  /** Then the copy is either the lossless one, being smaller, or the source's own bytes. */
  private get sourceFits(): boolean {
    return this.bench.pdf.sizeBytes <= this.targetBytes;
  }

  private leastBytes(lastRungBytes: number): number {
    const bytes = Math.min(lastRungBytes + 2 * this.slackBytes, this.bench.pdf.sizeBytes);
    return Math.ceil(bytes / LEAST_SIZE_STEP_BYTES) * LEAST_SIZE_STEP_BYTES;
  }

  private async measure(index: number): Promise<Rung> {
    let rung = this.rungs.get(index);
    if (!rung) {
      const [prediction] = await this.compressor.predict(FIT_RUNGS[index] ?? LOSSLESS_SETTINGS);
      rung = { ...(await this.compressor.measure(prediction)), index, prediction };
      this.rungs.set(index, rung);
    }
    return rung;
  }
}

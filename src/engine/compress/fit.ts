/** Finds the mildest rung that reaches a target: first on samples, then on the whole document. */
import type { Workbench } from "@/engine/workbench/workbench";
import { FIT_RUNGS } from "@/rules/fit";
import { BALANCED_IMAGES, LOSSLESS_SETTINGS } from "@/rules/presets";
import { PrepError } from "@/types/errors";
import type { ChoiceForecast, FitForecast } from "@/types/forecast";
import type { Compressor } from "./compressor";
import type { Precision } from "./sampling";
import type { Selection } from "./selection";

/** An encrypted string is spelt a few bytes longer or shorter each time that it is written. */
const ENCRYPTION_SLACK_BYTES = 500;
/** The least size is given as a round number, which can be typed back. */
const LEAST_SIZE_STEP_BYTES = 1000;
/** The rungs that change no pixel are counted exactly, so each is tried in its turn. */
const EXACT_RUNGS = FIT_RUNGS.filter(({ images }) => !images).length;
/** The last without layers. */
const BALANCED_RUNG = FIT_RUNGS.findIndex(({ images }) => images === BALANCED_IMAGES);
const LAST_RUNG = FIT_RUNGS.length - 1;
/**
 * A target this far from a rough prediction is on that side of it: so many of its margins, and a share
 * of its bytes, since an image that is predicted to stay as it is adds nothing to the margin.
 */
const CLEAR = { margins: 2, share: 0.25 };
/** Of the progress bar: the search, and of what then remains, each full attempt. */
const SHARES = { search: 0.2, attempt: 0.85 };

interface Rung extends ChoiceForecast {
  index: number;
  prediction: Selection;
}

export class Fitter {
  private readonly rungs = { rough: new Map<number, Rung>(), settled: new Map<number, Rung>() };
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
    const chosen = await this.measure((await this.search()).index, "settled");
    const { bytes, isExact, shrinksImages, prediction } = chosen;
    const last = await this.lastUnlessInReach(chosen);
    const isOutOfReach =
      last && last.bytes - last.marginBytes > this.roomBytes && bytes > this.roomBytes;
    return {
      verdict: !last ? "fits" : isOutOfReach ? "over" : "mayFit",
      bytes: Math.min(bytes, this.bench.pdf.sizeBytes),
      isExact,
      imageDpi: shrinksImages ? (prediction.scope.settings.images?.dpi ?? null) : null,
      usesLayers: [...prediction.taken.values()].some(({ isLayered }) => isLayered),
      leastBytes: last ? this.leastBytes(last.bytes + last.marginBytes) : null,
    };
  }

  /** The mildest rung that is predicted to fit, or else the last. A larger target never ends lower. */
  async search(): Promise<Rung> {
    for (let index = 0; index < EXACT_RUNGS; index++) {
      const rung = await this.probe(index);
      if (this.sourceFits || rung.bytes <= this.roomBytes) {
        return rung;
      }
    }
    // The presets' forecast has most often sampled this one already.
    const balanced = await this.probe(BALANCED_RUNG);
    const isPlain = balanced.bytes <= this.roomBytes;
    let [low, high] = isPlain ? [EXACT_RUNGS, BALANCED_RUNG] : [BALANCED_RUNG + 1, LAST_RUNG];
    // The finest layers are so much smaller than a JPEG that they often do.
    let next = isPlain ? this.likelyPlainRung(balanced) : low;
    while (low < high) {
      const index = Math.max(low, Math.min(next, high - 1));
      [low, high] =
        (await this.probe(index)).bytes <= this.roomBytes ? [low, index] : [index + 1, high];
      next = isPlain ? index : (low + high) >> 1;
      this.bench.report(SHARES.search / (high - low + 1));
    }
    return this.probe(low);
  }

  /** If bytes grew in step with pixels. The search walks on from there. */
  private likelyPlainRung(balanced: Rung): number {
    const dpi = BALANCED_IMAGES.dpi * Math.sqrt(this.roomBytes / balanced.bytes);
    return FIT_RUNGS.findIndex(({ images }) => images && images.dpi <= dpi);
  }

  /** A run goes down until it fits, so one rung that surely does puts the target in reach. */
  private async lastUnlessInReach(chosen: Rung): Promise<Rung | undefined> {
    const surelyFits = ({ bytes, marginBytes }: Rung): boolean =>
      bytes + marginBytes <= this.roomBytes;
    const isInReach =
      this.sourceFits ||
      surelyFits(chosen) ||
      (chosen.index < BALANCED_RUNG && surelyFits(await this.probe(BALANCED_RUNG))) ||
      surelyFits(await this.probe(LAST_RUNG));
    const last = isInReach ? undefined : await this.measure(LAST_RUNG, "settled");
    return last && !surelyFits(last) ? last : undefined;
  }

  /** Then the copy is either the lossless one, being smaller, or the source's own bytes. */
  private get sourceFits(): boolean {
    return this.bench.pdf.sizeBytes <= this.targetBytes;
  }

  private leastBytes(lastRungBytes: number): number {
    const bytes = Math.min(lastRungBytes + 2 * this.slackBytes, this.bench.pdf.sizeBytes);
    return Math.ceil(bytes / LEAST_SIZE_STEP_BYTES) * LEAST_SIZE_STEP_BYTES;
  }

  /** Samples no more than it takes to tell on which side of the target a rung lies. */
  private async probe(index: number): Promise<Rung> {
    const rough = await this.measure(index, "rough");
    const doubt = Math.max(CLEAR.margins * rough.marginBytes, CLEAR.share * rough.bytes);
    const isClear = Math.abs(rough.bytes - this.roomBytes) > doubt;
    return isClear ? rough : this.measure(index, "settled");
  }

  private async measure(index: number, precision: Precision): Promise<Rung> {
    const rough = this.rungs.rough.get(index);
    let rung = rough?.isExact ? rough : this.rungs[precision].get(index);
    if (!rung) {
      const settings = FIT_RUNGS[index] ?? LOSSLESS_SETTINGS;
      const [prediction] = await this.compressor.predict([settings], precision);
      rung = { ...(await this.compressor.measure(prediction)), index, prediction };
      this.rungs[precision].set(index, rung);
    }
    return rung;
  }
}

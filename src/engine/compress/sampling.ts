/**
 * Predicts the encodings of many units from a few. The units of a kind are put in order of density;
 * both ends are encoded, then the middle of whichever gap is least certain, until the gaps are small
 * or the samples are used up. A unit in a gap is predicted from the samples on either side.
 */
import { pacedEach } from "@/engine/pdf/paced";
import type { Pacer } from "@/engine/pdf/pacer";
import type { ImageRule } from "@/rules/presets";
import type { Encoder, Request } from "./encoder";
import { firstRulesOfSlow, scaleToLaterRules } from "./slowUnits";
import type { Encoding, Encodings, Unit } from "./unit";

const SAMPLES_A_ROUND = 4;
const MAX_SAMPLES = 24;
/** About sixteen pages scanned at 300 dpi. */
const MAX_SAMPLED_PIXELS = 140_000_000;
/** Of a kind's bytes: a margin this small needs no more samples. */
const SETTLED_MARGIN = 0.08;
/** Samples that happen to agree prove little. */
const LEAST_MARGIN = 0.05;
const MARGIN_IN_SPREADS = 3;

/** A rough prediction stops after the first round, however wide its margin is. */
export type Precision = "rough" | "settled";

interface Gap {
  /** Places in the order, both sampled. */
  from: number;
  to: number;
  bytes: number;
  /** How far `bytes` is likely to be off. */
  spread: number;
}

class Sample {
  private readonly units: Unit[];
  private readonly extents: number[];
  private places: number[] = [];
  private isLargeEnough = false;

  constructor(
    units: Unit[],
    readonly rule: ImageRule,
    private readonly encoder: Encoder,
    private readonly precision: Precision,
  ) {
    this.units = [...units].sort((a, b) => a.density - b.density);
    this.extents = this.units.map((unit) => unit.extent(rule));
  }

  /** What to encode next: nothing while some of it is under way, or once it is large enough. */
  grow(): Request[] {
    if (
      this.isLargeEnough ||
      !this.requestsAt(this.places).every((request) => this.encoder.has(request))
    ) {
      return [];
    }
    const added = this.places.length === 0 ? this.firstPlaces() : this.nextPlaces();
    this.isLargeEnough = added.length === 0 || this.precision === "rough";
    this.places = [...this.places, ...added].sort((a, b) => a - b);
    return this.requestsAt(added);
  }

  async predictInto(encodings: Encodings, pacer: Pacer): Promise<void> {
    const gaps = this.gaps();
    const marginShare = marginOf(gaps) / sum(gaps.map(({ bytes }) => bytes));
    for (const { from, to } of gaps) {
      const isLayered = [from, to].some((end) => this.encodingAt(end)?.isLayered);
      await pacedEach(pacer, this.units.slice(from + 1, to).entries(), ([offset, unit]) => {
        const bytes = this.predict(from, to, from + 1 + offset);
        const object = unit.standIn(bytes, this.rule);
        // A little more, and the encoding would not be worth taking: the unit would keep its weight.
        const isBorderline = !unit.standIn(bytes * (1 + marginShare), this.rule);
        const marginBytes = isBorderline ? unit.weight - bytes : bytes * marginShare;
        encodings.set(unit, object && { object, bytes, marginBytes, isLayered });
      });
    }
    for (const request of this.requestsAt(this.places)) {
      encodings.set(request.unit, this.encoder.get(request));
    }
  }

  private requestsAt(places: number[]): Request[] {
    return places
      .flatMap((place) => this.units[place] ?? [])
      .map((unit) => ({ unit, rule: this.rule }));
  }

  private firstPlaces(): number[] {
    const last = this.units.length - 1;
    const places = Array.from({ length: SAMPLES_A_ROUND }, (_, index) =>
      Math.round((index * last) / (SAMPLES_A_ROUND - 1)),
    );
    return [...new Set(places)];
  }

  private nextPlaces(): number[] {
    const gaps = this.gaps();
    const total = sum([
      ...this.places.map((place) => this.bytesAt(place)),
      ...gaps.map(({ bytes }) => bytes),
    ]);
    const pixels = sum(this.places.map((place) => this.units[place]?.sourcePixels ?? 0));
    if (
      marginOf(gaps) <= SETTLED_MARGIN * total ||
      this.places.length >= MAX_SAMPLES ||
      pixels >= MAX_SAMPLED_PIXELS
    ) {
      return [];
    }
    return gaps
      .sort((a, b) => b.spread - a.spread)
      .slice(0, SAMPLES_A_ROUND)
      .map((gap) => this.middleOf(gap));
  }

  /** By extent, so that a large unit is the likelier to be encoded. */
  private middleOf({ from, to }: Gap): number {
    let left = sum(this.extents.slice(from + 1, to)) / 2;
    let place = from + 1;
    while (place < to - 1 && (left -= this.extents[place] ?? 0) > 0) {
      place++;
    }
    return place;
  }

  private gaps(): Gap[] {
    const pairs = this.places.slice(1).map((to, index) => {
      const from = this.places[index] ?? 0;
      const [a, b] = [this.ratioAt(from), this.ratioAt(to)];
      return { from, to, difference: Math.abs(a - b) / (a + b) };
    });
    const typical = Math.sqrt(sum(pairs.map(({ difference }) => difference ** 2)) / pairs.length);
    return pairs
      .filter(({ from, to }) => to > from + 1)
      .map(({ from, to, difference }) => {
        let bytes = 0;
        for (let place = from + 1; place < to; place++) {
          bytes += this.predict(from, to, place);
        }
        return {
          from,
          to,
          bytes,
          spread: bytes * (Math.max(difference, typical) + Number.EPSILON),
        };
      });
  }

  private predict(from: number, to: number, place: number): number {
    const along = (place - from) / (to - from);
    return (
      (this.ratioAt(from) * (1 - along) + this.ratioAt(to) * along) * (this.extents[place] ?? 0)
    );
  }

  private ratioAt(place: number): number {
    return this.bytesAt(place) / (this.extents[place] ?? 1);
  }

  private bytesAt(place: number): number {
    return this.encodingAt(place)?.bytes ?? this.units[place]?.weight ?? 0;
  }

  private encodingAt(place: number): Encoding | undefined {
    const unit = this.units[place];
    return unit && this.encoder.get({ unit, rule: this.rule });
  }
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function marginOf(gaps: Gap[]): number {
  const spread = Math.sqrt(sum(gaps.map((gap) => gap.spread ** 2)));
  return MARGIN_IN_SPREADS * spread + LEAST_MARGIN * sum(gaps.map(({ bytes }) => bytes));
}

/** For each rule, an encoding of each of its units: real, or predicted. */
export async function predictEncodings(
  encoder: Encoder,
  wanted: Map<ImageRule, Set<Unit>>,
  precision: Precision,
  pacer: Pacer,
): Promise<Map<ImageRule, Encodings>> {
  const samples: Sample[] = [];
  const firstRules = firstRulesOfSlow(wanted);
  for (const [rule, all] of wanted) {
    const units = [...all].filter((unit) => (firstRules.get(unit) ?? rule) === rule);
    await pacedEach(pacer, new Set(units.map(({ kind }) => kind)), (kind) => {
      const alike = units.filter((unit) => unit.kind === kind);
      samples.push(new Sample(alike, rule, encoder, precision));
    });
  }
  // Run most often wants the first rule's. Then the slowest go first, so that none is left to run alone at the end.
  const [firstRule] = wanted.keys();
  const isLater = ({ rule }: Request): number => Number(rule !== firstRule);
  const more = (): Request[] =>
    samples
      .flatMap((sample) => sample.grow())
      .sort((a, b) => isLater(a) - isLater(b) || b.unit.sourcePixels - a.unit.sourcePixels);
  await encoder.encode([], { more });
  const predictions = new Map([...wanted.keys()].map((rule) => [rule, new Map() as Encodings]));
  for (const sample of samples) {
    await sample.predictInto(predictions.get(sample.rule) as Encodings, pacer);
  }
  scaleToLaterRules(firstRules, predictions);
  return predictions;
}

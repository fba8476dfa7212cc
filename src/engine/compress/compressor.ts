/**
 * The one pipeline of compress. A run encodes every unit, a forecast a sample of them, a comparison
 * those of one page, and Fit a sample at several settings. All four then select and count alike.
 */
import type { Page } from "@/engine/pdf/document";
import { writeDocument } from "@/engine/pdf/writer";
import { Interrupted, type Workbench } from "@/engine/workbench/workbench";
import type { CompressSettings, ImageRule } from "@/rules/presets";
import { PrepError } from "@/types/errors";
import type { ChoiceForecast } from "@/types/forecast";
import { PICTURE_LOSSES } from "@/types/vocabulary";
import { withDraft } from "./draft";
import { type Encoded, Encoder } from "./encoder";
import { type Precision, predictEncodings } from "./sampling";
import { apply, select, type Selection } from "./selection";
import type { Encodings, Unit } from "./unit";
import { type Scope, Units } from "./units";

type Count = Pick<ChoiceForecast, "bytes" | "picturePageCount" | "losses">;

/** A prediction that is a little off can also tip a page into staying, or becoming a picture. */
const LEAST_MARGIN = 0.025;

const unitsOf = ({ images, pages }: Scope): Unit[] => [...images, ...pages];

/** Works on a document that has been through the lossless steps, and leaves it as it is. */
export class Compressor {
  private readonly units: Units;
  private readonly encoder: Encoder;
  /** Of selections with no image or picture, by what they do to fonts. Most settings give one of these on text. */
  private readonly plainCounts = new Map<CompressSettings["fonts"], Count>();

  constructor(private readonly bench: Workbench) {
    this.units = new Units(bench);
    this.encoder = new Encoder(bench);
  }

  async encodeAll(
    settings: CompressSettings,
    onEncoded: (encoded: Encoded) => void,
  ): Promise<Selection> {
    const scope = await this.units.scopeOf(settings);
    const inPageOrder = unitsOf(scope).sort(
      (a, b) => (a.pages[0]?.index ?? 0) - (b.pages[0]?.index ?? 0),
    );
    return select(this.units, scope, await this.encode(inPageOrder, settings.images, onEncoded));
  }

  /** Several settings are sampled side by side, and those with one rule share their samples. */
  async predict<const All extends CompressSettings[]>(
    all: All,
    precision: Precision = "settled",
  ): Promise<{ [Index in keyof All]: Selection }> {
    const scopes: Scope[] = [];
    const wanted = new Map<ImageRule, Set<Unit>>();
    for (const settings of all) {
      this.bench.checkpoint();
      const scope = await this.units.scopeOf(settings);
      scopes.push(scope);
      if (settings.images) {
        wanted.set(
          settings.images,
          new Set([...(wanted.get(settings.images) ?? []), ...unitsOf(scope)]),
        );
      }
    }
    const { pacer } = this.bench.pdf;
    const predicted = await predictEncodings(this.encoder, wanted, precision, pacer).catch(
      (error: unknown) => {
        throw PrepError.from(error).name === "Cancelled" ? new Interrupted() : error;
      },
    );
    const predictions: Selection[] = [];
    for (const scope of scopes) {
      const encodings =
        (scope.settings.images && predicted.get(scope.settings.images)) ?? new Map();
      predictions.push(await select(this.units, scope, encodings));
    }
    return predictions as { [Index in keyof All]: Selection };
  }

  /** The prediction again, with all that this page shows really encoded. */
  async encodePage({ scope, encodings }: Selection, page: Page): Promise<Selection> {
    const shown = unitsOf(scope).filter(({ pages }) => pages.includes(page));
    const real = await this.encode(shown, scope.settings.images);
    return select(this.units, scope, new Map([...encodings, ...real]));
  }

  /** What the copy would be: the writer counts its bytes on a draft. */
  async measure(selection: Selection): Promise<ChoiceForecast> {
    this.bench.checkpoint();
    const { scope, encodings, taken, pictures, shrinksImages } = selection;
    const fonts = scope.fonts.size > 0 ? scope.settings.fonts : "whole";
    const isPlain = taken.size + pictures.size === 0;
    const count = (isPlain && this.plainCounts.get(fonts)) || (await this.count(selection));
    if (isPlain) {
      this.plainCounts.set(fonts, count);
    }
    const rule = scope.settings.images;
    const isReal = (unit: Unit): boolean =>
      !!rule &&
      this.encoder.has({ unit, rule }) &&
      this.encoder.get({ unit, rule }) === encodings.get(unit);
    const marginBytes = [...taken.values()].reduce(
      (sum, encoding) => sum + encoding.marginBytes,
      0,
    );
    return {
      ...count,
      shrinksImages,
      marginBytes:
        marginBytes > 0 ? Math.ceil(Math.max(marginBytes, count.bytes * LEAST_MARGIN)) : 0,
      isExact: unitsOf(scope).every(isReal),
    };
  }

  private count(selection: Selection): Promise<Count> {
    return withDraft(this.bench, async (draft) => {
      await apply(draft, selection);
      return {
        bytes: await writeDocument(draft.pdf, undefined),
        picturePageCount: draft.pictures.pageCount,
        losses: PICTURE_LOSSES.filter((loss) => draft.pictures.losses.has(loss)),
      };
    });
  }

  async encode(
    units: Unit[],
    rule: ImageRule | null,
    onEncoded?: (encoded: Encoded) => void,
  ): Promise<Encodings> {
    if (!rule) {
      return new Map();
    }
    const requests = units.map((unit) => ({ unit, rule }));
    await this.encoder.encode(requests, { onEncoded });
    return new Map(requests.map((request) => [request.unit, this.encoder.get(request)]));
  }
}

/** Chooses a font that has every letter of a text: the form's own, a standard one, or ours. */
import {
  PDFDict,
  type PDFRef,
  type StandardFontEmbedder,
  type StandardFonts,
} from "@cantoo/pdf-lib";
import { appearancesOf } from "@/engine/pdf/annotations";
import { dictAt, valuesOf } from "@/engine/pdf/objects";
import type { FileTools } from "@/engine/steps/appearances/appearance";
import { type OwnTypeface, typefacesOf } from "./ownFonts";
import { openBundledFont } from "./fontFile";
import { needsShaper } from "./scripts";
import { standardEmbedder } from "./standardFonts";
import type { TextStyle } from "./style";
import { type Typeface, typefaceOf } from "./typeface";

type Embedder = Pick<StandardFontEmbedder, "encodeText" | "widthOfTextAtSize">;

export interface FontSources extends FileTools {
  /** Their appearances may hold fonts that the form does not list. */
  widgets: PDFDict[];
  loadFont(): Promise<Uint8Array>;
}

export class Typefaces {
  private readonly standardFaces = new Map<StandardFonts, Typeface>();
  private readonly ownFaces = new Map<PDFDict, OwnTypeface[]>();
  private readonly used = new Set<Typeface>();
  private bundled: Typeface | undefined;
  private formFonts: Set<PDFDict> | undefined;

  constructor(private readonly sources: FontSources) {}

  /** Undefined when no font has all of the text's letters. */
  async choose(style: TextStyle, text: string): Promise<Typeface | undefined> {
    const letters = [...new Set(text)];
    const face = needsShaper(text)
      ? undefined
      : await this.find(style, (one) => letters.every(one.has));
    if (face) {
      this.used.add(face);
    }
    return face;
  }

  standard(name: StandardFonts): Typeface {
    let face = this.standardFaces.get(name);
    if (!face) {
      const embedder = standardEmbedder(name);
      const ref = embedder.embedIntoContext(this.sources.context);
      face = fromEmbedder(embedder, ref, embedder.encoding.canEncodeUnicodeCodePoint);
      this.standardFaces.set(name, face);
    }
    return face;
  }

  async finish(): Promise<void> {
    for (const face of this.used) {
      await this.sources.pacer.rest();
      await face.finish?.();
    }
  }

  /** Each font is opened only once those before it have failed. */
  private async find(
    { font, ownFont }: TextStyle,
    suits: (face: Typeface) => boolean,
  ): Promise<Typeface | undefined> {
    const own = ownFont ? await this.facesOf(ownFont) : [];
    const preferred = own.find((face) => face.isChecked && suits(face)) ?? this.standard(font);
    await this.sources.pacer.rest();
    if (suits(preferred)) {
      return preferred;
    }
    this.bundled ??= await this.openBundled();
    const fallback = [this.bundled, ...own].find(suits);
    if (fallback) {
      return fallback;
    }
    this.formFonts ??= await this.listFormFonts();
    for (const other of this.formFonts) {
      const face = (await this.facesOf(other)).find(suits);
      if (face) {
        return face;
      }
    }
    return undefined;
  }

  private async facesOf(font: PDFDict): Promise<OwnTypeface[]> {
    const faces = this.ownFaces.get(font) ?? (await typefacesOf(font, this.sources));
    this.ownFaces.set(font, faces);
    await this.sources.pacer.rest();
    return faces;
  }

  private async listFormFonts(): Promise<Set<PDFDict>> {
    const { acroForm, widgets, pacer } = this.sources;
    const fonts = new Set<PDFDict>();
    function addFrom(resources: PDFDict | undefined): void {
      for (const font of valuesOf(dictAt(resources, "Font"))) {
        if (font instanceof PDFDict) {
          fonts.add(font);
        }
      }
    }
    addFrom(dictAt(acroForm, "DR"));
    for (const widget of widgets) {
      appearancesOf(widget).forEach(({ dict }) => addFrom(dictAt(dict, "Resources")));
      if (pacer.isDue) {
        await pacer.rest();
      }
    }
    return fonts;
  }

  private async openBundled(): Promise<Typeface> {
    const { context, loadFont, pacer } = this.sources;
    const embedder = await openBundledFont(await loadFont(), pacer);
    // Glyph 0 is the box that stands for a missing letter.
    const hasCode = (code: number): boolean => Boolean(embedder.font.glyphForCodePoint(code)?.id);
    const face = fromEmbedder(embedder, context.nextRef(), hasCode);
    return { ...face, finish: () => embedder.embedIntoContext(context, face.ref) };
  }
}

function fromEmbedder(
  embedder: Embedder,
  ref: PDFRef,
  hasCode: (code: number) => boolean,
): Typeface {
  return typefaceOf(ref, {
    has: (letter) => hasCode(letter.codePointAt(0) ?? 0),
    encode: (text) => embedder.encodeText(text),
    widthOf: (letter) => embedder.widthOfTextAtSize(letter, 1),
  });
}

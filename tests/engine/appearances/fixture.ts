/** One-page documents whose annotations are written out in PDF syntax, and a painter over them. */
import { readFile } from "node:fs/promises";
import {
  type PDFDict,
  PDFDocument,
  PDFHexString,
  PDFObjectParser,
  type PDFRef,
} from "@cantoo/pdf-lib";
import { collect } from "@/engine/pdf/bytes";
import { decodedChunks } from "@/engine/pdf/filters";
import { dictAt, key } from "@/engine/pdf/objects";
import { Pacer } from "@/engine/pdf/pacer";
import {
  type AppearancePainter,
  createAppearancePainter,
} from "@/engine/steps/appearances/painter";

export const FONT =
  "node_modules/@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";
const STANDARD_FONTS = { Helv: "Helvetica", TiRo: "Times-Roman", ZaDb: "ZapfDingbats" };

/** In points. At 72 dpi a point is a pixel. */
export const PAGE = { width: 300, height: 200 };

/** A text string in UTF-16. */
export const unicode = (text: string): string => PDFHexString.fromText(text).toString();

export class Fixture {
  fontLoads = 0;
  private cachedPainter: AppearancePainter | undefined;

  private constructor(readonly document: PDFDocument) {}

  /** `form` holds more entries for the AcroForm dictionary. */
  static async create({ form = "", content = "" } = {}): Promise<Fixture> {
    const fixture = new Fixture(await PDFDocument.create());
    const { document } = fixture;
    const fonts = Object.entries(STANDARD_FONTS).map(([name, baseFont]) => {
      const encoding = name === "ZaDb" ? "" : "/Encoding/WinAnsiEncoding";
      return `/${name} ${fixture.object(`/Type/Font/Subtype/Type1/BaseFont/${baseFont}${encoding}`)}`;
    });
    const resources = fixture.object(`/Font<<${fonts.join("")}>>`);
    const acroForm = fixture.object(`/Fields[]/DA(/Helv 12 Tf 0 g)/DR ${resources}${form}`);
    document.catalog.set(key("AcroForm"), acroForm);
    const { node } = document.addPage([PAGE.width, PAGE.height]);
    node.set(key("Resources"), fixture.object(`/Font<<${fonts.join("")}>>`));
    node.set(key("Contents"), fixture.stream("", content));
    return fixture;
  }

  object(entries: string): PDFRef {
    return this.document.context.register(this.parse(entries));
  }

  stream(entries: string, content: string | Uint8Array): PDFRef {
    const { context } = this.document;
    const stream = context.stream(content);
    for (const [name, value] of this.parse(entries).entries()) {
      stream.dict.set(name, value);
    }
    return context.register(stream);
  }

  /** An appearance stream, by default of a field's size and with no resources of its own. */
  form(content: string, entries = ""): PDFRef {
    return this.stream(`/Type/XObject/Subtype/Form/BBox[0 0 200 20]${entries}`, content);
  }

  annotate(entries: string): PDFDict {
    const annotation = this.parse(`/Type/Annot/F 4${entries}`);
    this.document.getPage(0).node.addAnnot(this.document.context.register(annotation));
    return annotation;
  }

  /** A field that is its own widget, 200 by 20 points unless `entries` gives a Rect. */
  field(entries: string): PDFDict {
    const name = `f${this.document.context.largestObjectNumber}`;
    const widget = this.annotate(`/Subtype/Widget/T(${name})/Rect[50 100 250 120]${entries}`);
    this.addField(this.document.context.getObjectRef(widget)!);
    return widget;
  }

  /** A radio group, with a button every 40 points. */
  radioGroup(entries: string, buttons: string[]): PDFDict[] {
    const { context } = this.document;
    const parent = this.object(`/FT/Btn/Ff 32768/T(group)${entries}`);
    const kids = buttons.map((button, at) =>
      this.annotate(
        `/Subtype/Widget/Parent ${parent}/Rect[${50 + 40 * at} 100 ${70 + 40 * at} 120]${button}`,
      ),
    );
    const refs = kids.map((kid) => context.getObjectRef(kid)!);
    (context.lookup(parent) as PDFDict).set(key("Kids"), context.obj(refs));
    this.addField(parent);
    return kids;
  }

  get painter(): AppearancePainter {
    return (this.cachedPainter ??= createAppearancePainter({
      context: this.document.context,
      acroForm: dictAt(this.document.catalog, "AcroForm"),
      pacer: new Pacer(),
      fields: [],
      readStream: (stream) => collect(decodedChunks(stream), new Pacer()),
      loadFont: async () => {
        this.fontLoads++;
        return new Uint8Array(await readFile(FONT));
      },
    }));
  }

  async kindOf(annotation: PDFDict): Promise<string> {
    return (await this.painter.appearanceOf(annotation)).kind;
  }

  save(): Promise<Uint8Array> {
    return this.document.save({ updateFieldAppearances: false, useObjectStreams: false });
  }

  private addField(ref: PDFRef): void {
    this.document.catalog.getOrCreateAcroForm().addField(ref);
  }

  private parse(entries: string): PDFDict {
    const bytes = new TextEncoder().encode(`<<${entries}>>`);
    return PDFObjectParser.forBytes(bytes, this.document.context).parseObject() as PDFDict;
  }
}

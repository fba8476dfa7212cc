/**
 * Writes the reachable objects as one fresh revision: streams first, copied in chunks, then all
 * else packed into object streams (ISO 32000-2, 7.5.7).
 */
import { type PDFObject, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import type { WritableFile } from "@/types/ports";
import { collect, textChunks } from "./bytes";
import type { Writable } from "./document";
import { deflated, filtersOf, withFilters } from "./filters";
import { walk } from "./graph";
import { asName, itemsAt, key, removeEntries, valueAt } from "./objects";
import { Output } from "./output";
import { serialize, type Spelling } from "./serializer";
import { FileStream, plainChunks, rangeChunks } from "./streams";

/** Larger packs compress better, but a viewer must inflate a whole one to reach any member. */
const PACK_BYTES = 200_000;
const PACK_MEMBERS = 2000;
const OBJECT_STREAMS_VERSION = "1.5";
const END_OF_STREAM = "\nendstream\nendobj\n";

/** Returns the size. With no file, it counts the bytes without reading the streams. */
export function writeDocument(
  pdf: Writable,
  file: WritableFile | undefined,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  return new Writer(pdf, new Output(file, pdf.pacer)).write(onProgress);
}

class Writer {
  private readonly numbers = new Map<
    PDFObject,
    { objectNumber: number; generationNumber: number }
  >();
  private readonly reserved = new Set<number>();
  private lastNumber = 0;
  private readonly spelling: Spelling;

  constructor(
    private readonly pdf: Writable,
    private readonly output: Output,
  ) {
    const referenceTo = (object: PDFObject): string | undefined => {
      const id = this.numbers.get(object);
      return id && `${id.objectNumber} ${id.generationNumber} R`;
    };
    this.spelling = { context: pdf.context, discarded: pdf.discarded, referenceTo };
  }

  async write(onProgress?: (fraction: number) => void): Promise<number> {
    const { pdf, output } = this;
    const { streams, others } = await this.numberObjects();
    const total = streams.reduce((sum, stream) => sum + stream.getContentsSize(), 1);
    const version =
      !pdf.isClassic && pdf.version < OBJECT_STREAMS_VERSION ? OBJECT_STREAMS_VERSION : pdf.version;
    output.text(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);
    for (const stream of streams) {
      await this.writeStream(stream, this.refOf(stream));
      onProgress?.(Math.min(1, output.size / total));
      if (pdf.pacer.isDue) await pdf.pacer.rest();
    }

    // Adobe Reader cannot open an encrypted file whose catalog is in an object stream.
    const catalog = pdf.security && valueAt(pdf.trailer, "Root");
    for (const object of others.filter((other) => pdf.isClassic || other === catalog)) {
      const ref = this.refOf(object);
      this.writeObject(ref, serialize(object, this.encrypting(ref)));
      if (pdf.pacer.isDue) await pdf.pacer.rest();
    }
    if (!pdf.isClassic) await this.pack(others.filter((other) => other !== catalog));

    const entries = this.trailerEntries();
    await (pdf.isClassic
      ? output.finishWithTable(entries)
      : output.finishWithStream(this.nextNumber(), entries));
    return output.size;
  }

  private async numberObjects(): Promise<{ streams: PDFStream[]; others: PDFObject[] }> {
    const { pdf } = this;
    const streams: PDFStream[] = [];
    const others: PDFObject[] = [];
    const roots = ["Root", "Info"].map((name) => {
      const value = pdf.trailer.get(key(name));
      if (value && !(value instanceof PDFRef))
        pdf.trailer.set(key(name), pdf.context.register(value));
      return pdf.trailer.get(key(name));
    });
    await walk(pdf, roots, {
      enter: ({ object, ref }) => {
        if (object instanceof PDFStream) streams.push(object);
        else if (ref) others.push(object);
        // While an encrypted stream keeps its number, its key holds and it is copied as it is.
        if (pdf.security && object instanceof FileStream && object.encryption) {
          this.numbers.set(object, object.encryption.owner);
          this.reserved.add(object.encryption.owner.objectNumber);
        }
        return true;
      },
    });
    for (const object of [...others, ...streams]) {
      if (!this.numbers.has(object))
        this.numbers.set(object, { objectNumber: this.nextNumber(), generationNumber: 0 });
      if (pdf.pacer.isDue) await pdf.pacer.rest();
    }
    return { streams, others };
  }

  private nextNumber(): number {
    do this.lastNumber++;
    while (this.reserved.has(this.lastNumber));
    return this.lastNumber;
  }

  private refOf(object: PDFObject): PDFRef {
    const id = this.numbers.get(object);
    return PDFRef.of(id?.objectNumber ?? this.nextNumber(), id?.generationNumber);
  }

  private encrypting(owner: PDFRef): Spelling {
    const { security } = this.pdf;
    return {
      ...this.spelling,
      encrypt: security && ((bytes) => security.encryptString(bytes, owner)),
    };
  }

  private writeObject(ref: PDFRef, text: string): void {
    this.output.beginObject(ref.objectNumber, ref.generationNumber);
    this.output.text(`${text}\nendobj\n`);
  }

  private async writeStream(stream: PDFStream, ref: PDFRef): Promise<void> {
    const { output } = this;
    const { security } = this.pdf;
    const namesCipher = itemsAt(stream.dict, "Filter").some((filter) => asName(filter) === "Crypt");
    const dict =
      namesCipher && !security
        ? withFilters(stream.dict, filtersOf(stream.dict))
        : stream.dict.clone();
    removeEntries(dict, "Length");

    const isEncrypted = stream instanceof FileStream && stream.encryption !== undefined;
    output.beginObject(ref.objectNumber, ref.generationNumber);
    const opening = serialize(dict, this.encrypting(ref)).slice(0, -2);
    if (isEncrypted && !security) return this.writeDecrypted(opening, stream);

    const cipher = isEncrypted ? undefined : security?.streamCipher(dict, ref);
    const stored =
      stream instanceof FileStream ? rangeChunks(stream.range) : [stream.getContents()];
    const length = cipher?.encryptedLength(stream.getContentsSize()) ?? stream.getContentsSize();
    output.text(`${opening}/Length ${length}>>stream\n`);
    await output.chunksOfLength(length, cipher?.encrypt(stored) ?? stored);
    output.text(END_OF_STREAM);
  }

  /** Padding hides a stream's length until it has been decrypted, so that length follows it. */
  private async writeDecrypted(opening: string, stream: PDFStream): Promise<void> {
    const { output } = this;
    const lengthRef = PDFRef.of(this.nextNumber());
    output.text(`${opening}/Length ${lengthRef}>>stream\n`);
    const start = output.size;
    await output.chunks(plainChunks(stream));
    const length = output.size - start;
    output.text(END_OF_STREAM);
    this.writeObject(lengthRef, String(length));
  }

  private async pack(objects: PDFObject[]): Promise<void> {
    const { context, pacer } = this.pdf;
    for (let next = 0; next < objects.length;) {
      const container = PDFRef.of(this.nextNumber());
      let [header, body, count] = ["", "", 0];
      for (
        let object;
        body.length < PACK_BYTES && count < PACK_MEMBERS && (object = objects[next]);
        next++
      ) {
        const number = this.numbers.get(object)?.objectNumber ?? 0;
        this.output.notePacked(number, container.objectNumber, count++);
        header += `${number} ${body.length} `;
        body += `${serialize(object, this.spelling)}\n`;
        if (pacer.isDue) await pacer.rest();
      }
      const bytes = await collect(deflated(textChunks(header + body)), pacer);
      const dict = { Type: "ObjStm", N: count, First: header.length, Filter: "FlateDecode" };
      await this.writeStream(context.stream(bytes, dict), container);
    }
  }

  /** The ID and the Encrypt dictionary are written in clear, with nothing indirect inside them. */
  private trailerEntries(): string {
    const { trailer, security } = this.pdf;
    const inPlace = (name: string): string | undefined => {
      const value = valueAt(trailer, name);
      return value && serialize(value, { ...this.spelling, referenceTo: () => undefined });
    };
    const roots = trailer.clone();
    removeEntries(roots, "ID", "Encrypt");
    let entries = serialize(roots, this.spelling).slice(2, -2);
    const id = inPlace("ID");
    if (id) entries += `/ID ${id}`;
    const encrypt = security && inPlace("Encrypt");
    if (encrypt) {
      const ref = PDFRef.of(this.nextNumber());
      this.writeObject(ref, encrypt);
      entries += `/Encrypt ${ref}`;
    }
    return entries;
  }
}

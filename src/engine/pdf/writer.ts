/**
 * Writes the reachable objects as one fresh revision: streams first, copied in chunks, then all
 * else packed into object streams (ISO 32000-2, 7.5.7).
 */
import { PDFRef, type PDFStream } from "@cantoo/pdf-lib";
import type { WritableFile } from "@/types/ports";
import { gathered, textChunks } from "./bytes";
import type { Writable } from "./document";
import { deflated, filtersOf, withFilters } from "./filters";
import { newRef } from "./libraryInternals";
import { Numbering } from "./numbering";
import { asName, itemsAt, key, removeEntries, valueAt } from "./objects";
import { Output } from "./output";
import { serialize, serializing, type Spelling } from "./serializer";
import { FileStream, plainChunks, rangeChunks } from "./streams";
import { paced, type Task } from "./task";

/** Larger packs compress better, but a viewer must inflate a whole one to reach any member. */
const PACK_BYTES = 200_000;
const PACK_MEMBERS = 2000;
/** Packing an object takes about as long as copying this much of a stream. */
const PROGRESS_BYTES_PER_OBJECT = 2000;
const OBJECT_STREAMS_VERSION = "1.5";
/** The second line: any four bytes above 127 say that a file is binary (7.5.2). */
const BINARY_COMMENT = "%\xf2\xe5\xe1\xe4\n";
export const END_OF_STREAM = "\nendstream\nendobj\n";

/** Returns the size. With no file, it counts the bytes without reading the streams. */
export async function writeDocument(
  pdf: Writable,
  file: WritableFile | undefined,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  const roots = ["Root", "Info"].map((name) => {
    const value = pdf.trailer.get(key(name));
    if (value && !(value instanceof PDFRef)) {
      pdf.trailer.set(key(name), pdf.context.register(value));
    }
    return pdf.trailer.get(key(name));
  });
  const numbering = new Numbering(pdf);
  await numbering.add(roots);
  const output = new Output(file);
  await paced(new Writer(pdf, numbering, output, onProgress).write(), pdf.pacer);
  return output.size;
}

interface Member {
  objectNumber: number;
  offset: number;
  text: string;
}

class Writer {
  private readonly progress = { done: 0, total: 1 };
  /** Joined only when full: on Hermes, adding to a long string waits for a whole collection. */
  private pack = { members: [] as Member[], size: 0 };

  constructor(
    private readonly pdf: Writable,
    private readonly numbering: Numbering,
    private readonly output: Output,
    private readonly onProgress: ((fraction: number) => void) | undefined,
  ) {}

  *write(): Task {
    const { pdf, output, numbering } = this;
    const { streams, others } = numbering;
    this.progress.total += streams.reduce(
      (sum, stream) => sum + stream.getContentsSize(),
      others.length * PROGRESS_BYTES_PER_OBJECT,
    );
    const version =
      !pdf.isClassic && pdf.version < OBJECT_STREAMS_VERSION ? OBJECT_STREAMS_VERSION : pdf.version;
    output.text(`%PDF-${version}\n${BINARY_COMMENT}`);
    for (const stream of streams) {
      yield* this.writeStream(stream, numbering.refOf(stream));
      this.advance(stream.getContentsSize());
      yield;
    }

    // Adobe Reader cannot open an encrypted file whose catalog is in an object stream.
    const catalog = pdf.security && valueAt(pdf.trailer, "Root");
    const unpacked = catalog && numbering.identityOf(catalog);
    for (const listed of others) {
      const ref = numbering.refOf(listed);
      const isAlone = pdf.isClassic || listed === unpacked;
      const spelling = isAlone ? this.encrypting(ref) : numbering.spelling;
      const object = numbering.objectOf(listed);
      // What is listed by number is never large.
      const text =
        listed === object ? yield* serializing(object, spelling) : serialize(object, spelling);
      if (isAlone) {
        yield* this.writeObject(ref, text);
      } else if (this.addToPack(ref, text)) {
        yield* this.writePack();
      }
      this.advance(PROGRESS_BYTES_PER_OBJECT);
      yield;
    }
    yield* this.writePack();

    const entries = yield* this.trailerEntries();
    yield* pdf.isClassic
      ? output.finishWithTable(entries)
      : output.finishWithStream(numbering.nextNumber(), entries);
  }

  private advance(bytes: number): void {
    this.progress.done += bytes;
    this.onProgress?.(this.progress.done / this.progress.total);
  }

  private encrypting(owner: PDFRef): Spelling {
    const { security } = this.pdf;
    const { spelling } = this.numbering;
    return security
      ? { ...spelling, encrypt: (bytes) => security.encryptString(bytes, owner) }
      : spelling;
  }

  private *writeObject(ref: PDFRef, text: string): Task {
    this.output.beginObject(ref);
    yield* this.output.chunks(textChunks(`${text}\nendobj\n`));
  }

  private *writeStream(stream: PDFStream, ref: PDFRef): Task {
    const { output } = this;
    const { security } = this.pdf;
    const namesCipher = itemsAt(stream.dict, "Filter").some((filter) => asName(filter) === "Crypt");
    const dict =
      namesCipher && !security
        ? withFilters(stream.dict, filtersOf(stream.dict))
        : stream.dict.clone();
    removeEntries(dict, "Length");

    const isEncrypted = stream instanceof FileStream && stream.encryption !== undefined;
    output.beginObject(ref);
    const opening = (yield* serializing(dict, this.encrypting(ref))).slice(0, -2);
    if (isEncrypted && !security) {
      return yield* this.writeDecrypted(opening, stream);
    }

    const cipher = isEncrypted ? undefined : security?.streamCipher(dict, ref);
    const stored =
      stream instanceof FileStream ? rangeChunks(stream.range) : [stream.getContents()];
    const length = cipher?.encryptedLength(stream.getContentsSize()) ?? stream.getContentsSize();
    output.text(`${opening}/Length ${length}>>stream\n`);
    yield* output.chunksOfLength(length, cipher?.encrypt(stored) ?? stored);
    output.text(END_OF_STREAM);
  }

  /** Padding hides a stream's length until it has been decrypted, so that length follows it. */
  private *writeDecrypted(opening: string, stream: PDFStream): Task {
    const { output } = this;
    const lengthRef = newRef(this.numbering.nextNumber());
    output.text(`${opening}/Length ${lengthRef}>>stream\n`);
    const start = output.size;
    yield* output.chunks(plainChunks(stream));
    const length = output.size - start;
    output.text(END_OF_STREAM);
    yield* this.writeObject(lengthRef, String(length));
  }

  /** True once the pack is full. */
  private addToPack({ objectNumber }: PDFRef, text: string): boolean {
    const { pack } = this;
    pack.members.push({ objectNumber, offset: pack.size, text });
    pack.size += text.length + 1;
    return pack.members.length >= PACK_MEMBERS || pack.size >= PACK_BYTES;
  }

  private *writePack(): Task {
    const { members } = this.pack;
    if (members.length === 0) {
      return;
    }
    this.pack = { members: [], size: 0 };
    const container = this.numbering.nextNumber();
    members.forEach(({ objectNumber }, at) => this.output.notePacked(objectNumber, container, at));
    const header = members.map(({ objectNumber, offset }) => `${objectNumber} ${offset} `).join("");
    const body = members.map(({ text }) => `${text}\n`).join("");
    const bytes = yield* gathered(deflated(textChunks(header + body)));
    const dict = { Type: "ObjStm", N: members.length, First: header.length, Filter: "FlateDecode" };
    yield* this.writeStream(this.pdf.context.stream(bytes, dict), newRef(container));
  }

  /** The ID and the Encrypt dictionary are written in clear, with nothing indirect inside them. */
  private *trailerEntries(): Task<string> {
    const { trailer, security, context, discarded } = this.pdf;
    const inPlace = (name: string): string | undefined => {
      const value = valueAt(trailer, name);
      return value && serialize(value, { context, discarded, referenceTo: () => undefined });
    };
    const roots = trailer.clone();
    removeEntries(roots, "ID", "Encrypt");
    let entries = serialize(roots, this.numbering.spelling).slice(2, -2);
    const id = inPlace("ID");
    if (id) {
      entries += `/ID ${id}`;
    }
    const encrypt = security && inPlace("Encrypt");
    if (encrypt) {
      const ref = newRef(this.numbering.nextNumber());
      yield* this.writeObject(ref, encrypt);
      entries += `/Encrypt ${ref}`;
    }
    return entries;
  }
}

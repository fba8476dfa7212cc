/** Finds what a copy will hold, and gives each object its number there. */
import { PDFNull, type PDFObject, type PDFRef, PDFStream } from "@cantoo/pdf-lib";
import type { Writable } from "./document";
import { walk } from "./graph";
import { newRef } from "./libraryInternals";
import { type Identity, identityIn, type ObjectStore, storeOf } from "./objectStore";
import type { Spelling } from "./serializer";
import { FileStream } from "./streams";
import { Table } from "./table";

export class Numbering {
  readonly streams: PDFStream[] = [];
  readonly others: Identity[] = [];
  readonly spelling: Spelling;
  private readonly store: ObjectStore | undefined;
  private readonly numbers = new Table<number, Identity>();
  /** The generation of each number that an encrypted stream keeps. */
  private readonly reserved = new Table<number>();
  private lastNumber = 0;

  constructor(private readonly pdf: Writable) {
    const store = (this.store = storeOf(pdf.context));
    this.spelling = {
      context: pdf.context,
      discarded: pdf.discarded,
      referenceTo: (object) => this.referenceTo(this.identityOf(object)),
      knownReference: (ref) =>
        store?.isUnloaded(ref) ? this.referenceTo(ref.objectNumber) : undefined,
    };
  }

  async add(roots: (PDFObject | undefined)[]): Promise<void> {
    const { pdf, streams, others, numbers } = this;
    await walk(pdf, roots, {
      pass: (number) => others.push(number),
      enter: ({ object, ref }) => {
        if (object instanceof PDFStream) {
          streams.push(object);
        } else if (ref) {
          others.push(this.identityOf(object));
        }
        // While an encrypted stream keeps its number, its key holds and it is copied as it is.
        if (pdf.security && object instanceof FileStream && object.encryption) {
          const { objectNumber, generationNumber } = object.encryption.owner;
          numbers.set(this.identityOf(object), objectNumber);
          this.reserved.set(objectNumber, generationNumber);
        }
        return true;
      },
    });
    for (const list of [others, streams]) {
      for (const listed of list) {
        const identity = this.identityOf(listed);
        if (!numbers.has(identity)) {
          numbers.set(identity, this.nextNumber());
        }
        if (pdf.pacer.isDue) {
          await pdf.pacer.rest();
        }
      }
    }
  }

  /** For an object that the writer itself adds. */
  nextNumber(): number {
    do {
      this.lastNumber++;
    } while (this.reserved.has(this.lastNumber));
    return this.lastNumber;
  }

  refOf(listed: Identity): PDFRef {
    const number = this.numbers.get(this.identityOf(listed)) ?? this.nextNumber();
    return newRef(number, this.reserved.get(number));
  }

  objectOf(listed: Identity): PDFObject {
    return typeof listed === "number" ? (this.store?.peek(listed) ?? PDFNull) : listed;
  }

  identityOf(listed: Identity): Identity {
    return identityIn(this.pdf.context, listed);
  }

  private referenceTo(identity: Identity): string | undefined {
    const number = this.numbers.get(identity);
    return number === undefined ? undefined : `${number} ${this.reserved.get(number) ?? 0} R`;
  }
}

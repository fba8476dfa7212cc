/** Everything that touches pdf-lib's private or protected members. Check it at each upgrade. */
import {
  PDFArray,
  PDFContext,
  type PDFDict,
  type PDFName,
  type PDFObject,
  PDFRef,
} from "@cantoo/pdf-lib";

/** What a context asks of the place where its indirect objects are. */
export interface IndirectObjects {
  get(ref: PDFRef): PDFObject | undefined;
  set(ref: PDFRef, object: PDFObject): void;
  delete(ref: PDFRef): boolean;
  /** Called before any dictionary or array of the context is changed, direct ones too. */
  noteChange(object: PDFObject): void;
}

export function contextOver(objects: IndirectObjects): PDFContext {
  return Object.assign(PDFContext.create(), {
    indirectObjects: objects,
    registerObjectChange: (object: PDFObject) => objects.noteChange(object),
  });
}

class UnpooledRef {
  constructor(
    readonly objectNumber: number,
    readonly generationNumber: number,
  ) {}

  get tag(): string {
    return `${this.objectNumber} ${this.generationNumber} R`;
  }
}
Object.setPrototypeOf(UnpooledRef.prototype, Object.getPrototypeOf(PDFRef.of(0)));

/** Unlike `PDFRef.of`, which keeps each reference until the app is closed, a new one every time. */
export function newRef(objectNumber: number, generationNumber = 0): PDFRef {
  return new UnpooledRef(objectNumber, generationNumber) as PDFRef;
}

export function arrayOf(items: PDFObject[], context: PDFContext): PDFArray {
  const array = PDFArray.withContext(context);
  (array as unknown as { array: PDFObject[] }).array = items;
  return array;
}

/** The array's own list: `asArray` makes a copy. */
export function itemsOf(array: PDFArray): readonly PDFObject[] {
  return (array as unknown as { array: PDFObject[] }).array;
}

/** The dictionary's own map: `entries`, `keys` and `values` each make a copy. */
export function entriesOf(dict: PDFDict): ReadonlyMap<PDFName, PDFObject> {
  return (dict as unknown as { dict: Map<PDFName, PDFObject> }).dict;
}

/** A set of a document's objects that does not keep them in memory. */
import { type PDFContext, type PDFObject, PDFRef } from "@cantoo/pdf-lib";
import { type Identity, identityIn, storeOf } from "./objectStore";
import { Table } from "./table";

export class ObjectSet {
  private readonly members = new Table<true, Identity>();

  /** It also has all that `base` has, and leaves that as it is. */
  constructor(
    private readonly context: PDFContext,
    private readonly base?: ObjectSet,
  ) {}

  has(member: Identity): boolean {
    const isOwn = this.members.size > 0 && this.members.has(identityIn(this.context, member));
    return isOwn || !!this.base?.has(member);
  }

  /** Whether it has what a reference leads to, which need not be read for that. */
  hasTarget(value: PDFObject): boolean {
    const isUnloaded = value instanceof PDFRef && storeOf(this.context)?.isUnloaded(value);
    return this.has(isUnloaded ? value.objectNumber : (this.context.lookup(value) ?? value));
  }

  add(member: Identity): this {
    this.members.set(identityIn(this.context, member), true);
    return this;
  }

  /** False when it was not there. */
  delete(member: Identity): boolean {
    const { size } = this.members;
    this.members.set(identityIn(this.context, member), undefined);
    return this.members.size < size;
  }
}

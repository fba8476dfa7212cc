/**
 * Objects by number, for as long as something else holds them. Hermes visits every weak reference
 * at each collection, dead ones too, so those are forgotten as new ones come.
 */
import { Table } from "./table";

/** More than one, to gain on those that come. Few, as a look keeps a dying object for a while longer. */
const LOOKS_PER_ENTRY = 2;
const LEAST_ROUND = 20_000;

export class WeakTable<Value extends object> {
  private readonly refs = new Table<WeakRef<Value>>();
  /** The numbers of this round, in the order of their coming, and those of the next. */
  private round: number[] = [];
  private nextRound: number[] = [];
  private at = 0;

  get size(): number {
    return this.refs.size;
  }

  get(number: number): Value | undefined {
    return this.refs.get(number)?.deref();
  }

  set(number: number, value: Value): void {
    for (let look = 0; look < LOOKS_PER_ENTRY; look++) {
      this.lookAtNext();
    }
    if (!this.refs.has(number)) {
      this.nextRound.push(number);
    }
    this.refs.set(number, new WeakRef(value));
  }

  private lookAtNext(): void {
    const number = this.round[this.at++];
    if (number === undefined) {
      if (this.nextRound.length >= LEAST_ROUND) {
        [this.round, this.nextRound, this.at] = [this.nextRound, [], 0];
      }
    } else if (this.get(number)) {
      this.nextRound.push(number);
    } else {
      this.refs.set(number, undefined);
    }
  }
}

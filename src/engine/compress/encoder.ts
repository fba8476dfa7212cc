/** Encodes units side by side into a scratch file, each at most once for a rule. */
import { sideBySide } from "@/engine/steps/rasterize/sideBySide";
import type { Workbench } from "@/engine/workbench/workbench";
import type { ImageRule } from "@/rules/presets";
import type { Encoding, Encodings, Unit } from "./unit";

export interface Request {
  unit: Unit;
  rule: ImageRule;
}

export interface Encoded {
  unit: Unit;
  encoding: Encoding | undefined;
  /** The share of this call's requests that is done. */
  fraction: number;
  /** The first unit that is not. */
  next: Unit | undefined;
}

export interface Listeners {
  onEncoded?: ((encoded: Encoded) => void) | undefined;
  /** Asked after each encoding for those that it makes necessary, until it has none. */
  more?(): Request[];
}

export class Encoder {
  private readonly byRule = new Map<ImageRule, Encodings>();

  constructor(private readonly bench: Workbench) {}

  has(request: Request): boolean {
    return this.encodingsFor(request).has(request.unit);
  }

  get(request: Request): Encoding | undefined {
    return this.encodingsFor(request).get(request.unit);
  }

  async encode(requests: Request[], { onEncoded, more = () => [] }: Listeners): Promise<void> {
    const todo: Request[] = [];
    const queued = new Map<ImageRule, Set<Unit>>();
    const queue = (request: Request): void => {
      const { unit } = request;
      const rule = unit.ruleFor(request.rule);
      const units = queued.get(rule) ?? new Set();
      if (!units.has(unit) && !this.has(request)) {
        queued.set(rule, units.add(unit));
        todo.push({ unit, rule });
      }
    };
    /** Returns what it has added to the queue. */
    const add = (first: Request[]): Request[] => {
      const start = todo.length;
      for (let some = [...first, ...more()]; some.length > 0; some = more()) {
        some.forEach(queue);
      }
      return todo.slice(start);
    };
    if (add(requests).length === 0) {
      return;
    }
    let done = 0;
    await this.bench.scratch.spool((append) =>
      sideBySide(this.bench, todo, async (request, signal) => {
        const { unit, rule } = request;
        this.bench.checkpoint();
        const encoding = await unit.encode(rule, append, signal);
        this.encodingsFor(request).set(unit, encoding);
        done++;
        onEncoded?.({ unit, encoding, fraction: done / todo.length, next: todo[done]?.unit });
        return add([]);
      }),
    );
  }

  private encodingsFor({ unit, rule }: Request): Encodings {
    const encodings = this.byRule.get(unit.ruleFor(rule)) ?? new Map();
    this.byRule.set(unit.ruleFor(rule), encodings);
    return encodings;
  }
}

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

export class Encoder {
  private readonly byRule = new Map<ImageRule, Encodings>();

  constructor(private readonly bench: Workbench) {}

  /** All that has been encoded at this rule. */
  at(rule: ImageRule): Encodings {
    const encodings = this.byRule.get(rule) ?? new Map();
    this.byRule.set(rule, encodings);
    return encodings;
  }

  async encode(requests: Request[], onEncoded?: (encoded: Encoded) => void): Promise<void> {
    const todo = requests.filter(({ unit, rule }) => !this.at(rule).has(unit));
    if (todo.length === 0) {
      return;
    }
    let done = 0;
    await this.bench.scratch.spool((append) =>
      sideBySide(this.bench, todo, async ({ unit, rule }, signal) => {
        const encoding = await unit.encode(rule, append, signal);
        this.at(rule).set(unit, encoding);
        done++;
        onEncoded?.({ unit, encoding, fraction: done / todo.length, next: todo[done]?.unit });
      }),
    );
  }
}

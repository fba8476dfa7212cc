/** Work that is written once, and then done either in one go or with rests. */
import type { Pacer } from "./pacer";

/** It yields wherever it could rest. */
export type Task<Result = void> = Generator<void, Result, void>;

export function atOnce<Result>(task: Task<Result>): Result {
  for (;;) {
    const next = task.next();
    if (next.done) {
      return next.value;
    }
  }
}

export async function paced<Result>(task: Task<Result>, pacer: Pacer): Promise<Result> {
  for (;;) {
    const next = task.next();
    if (next.done) {
      return next.value;
    }
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
}

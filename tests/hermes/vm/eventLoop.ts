/** Timers that keep their delay, as the VM's own do not, and the measure of the longest pause. */
declare const HermesInternal: { getInstrumentedStats(): { js_heapSize: number } };

const queueTask = globalThis.setTimeout;

interface Timer {
  id: number;
  dueAt: number;
  fire(): void;
}

let timers: Timer[] = [];
let lastId = 0;
let uncountedMs = 0;
const now = (): number => Date.now() - uncountedMs;

Object.assign(globalThis, {
  setTimeout(callback: (...args: unknown[]) => void, delay = 0, ...args: unknown[]): number {
    timers.push({ id: ++lastId, dueAt: now() + delay, fire: () => callback(...args) });
    timers.sort((a, b) => a.dueAt - b.dueAt || a.id - b.id);
    return lastId;
  },
  clearTimeout(id: number): void {
    timers = timers.filter((timer) => timer.id !== id);
  },
});

export interface Timing {
  elapsedMs: number;
  /** The longest time in which the screen could not have drawn. */
  longestPauseMs: number;
  /** At the end, as it hardly shrinks. The bytes of typed arrays, and so of all files, lie outside it. */
  heapBytes: number;
}

/** For work that a phone does off the JavaScript thread, or not at all. */
export function uncounted<Result>(work: () => Result): Result {
  const startedAt = Date.now();
  const result = work();
  uncountedMs += Date.now() - startedAt;
  return result;
}

/** Fires timers until `work` settles. Rejects if it waits for something that can never come. */
export function runToEnd<Result>(work: () => Promise<Result>): Promise<[Result, Timing]> {
  return new Promise((resolve, reject) => {
    const startedAt = now();
    let turnStartedAt = startedAt;
    let longestPauseMs = 0;
    let done: { result: Result } | undefined;

    function turn(): void {
      longestPauseMs = Math.max(longestPauseMs, now() - turnStartedAt);
      turnStartedAt = now();
      const [next] = timers;
      if (done) {
        // Asked for only now, as it waits for the collector and so would hide that one's pauses.
        const heapBytes = HermesInternal.getInstrumentedStats().js_heapSize;
        resolve([done.result, { elapsedMs: now() - startedAt, longestPauseMs, heapBytes }]);
      } else if (!next) {
        reject(new Error("The scenario waits, and no timer is set"));
      } else {
        queueTask(turn);
        if (next.dueAt <= now()) {
          timers.shift();
          next.fire();
        }
      }
    }
    queueTask(turn);
    work().then((result) => (done = { result }), reject);
  });
}

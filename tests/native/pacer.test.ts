/** Pacer on a clock of the test's own, with timers that fire at a frame as a phone's do. */
import { Pacer } from "@/engine/pdf/pacer";

const FRAME_MS = 1000 / 60;

async function workFor(workMs: number) {
  let clock = 1;
  const timers: { dueAt: number; fire: () => void }[] = [];
  jest.spyOn(Date, "now").mockImplementation(() => Math.floor(clock));
  jest.spyOn(globalThis, "setTimeout").mockImplementation(((fire: () => void) => {
    timers.push({ dueAt: (Math.floor(clock / FRAME_MS + 1e-9) + 1) * FRAME_MS, fire });
  }) as typeof setTimeout);

  const pacer = new Pacer();
  const [turns, idleTurns] = [[clock], [clock]];
  for (let done = 0; done < workMs; done++) {
    clock++;
    if (!pacer.isDue) {
      continue;
    }
    let hasRested = false;
    void pacer.rest().then(() => (hasRested = true));
    await new Promise(setImmediate);
    while (!hasRested) {
      const { dueAt, fire } = timers.shift()!;
      turns.push(clock);
      if (dueAt > clock) {
        idleTurns.push(clock);
        clock = dueAt;
      }
      fire();
      await new Promise(setImmediate);
    }
  }
  return { elapsedMs: clock, turns: [...turns, clock], idleTurns: [...idleTurns, clock] };
}

const longestGap = (times: number[]) => Math.max(...times.slice(1).map((at, i) => at - times[i]!));

afterEach(() => jest.restoreAllMocks());

it("spends little of a job waiting for frames", async () => {
  expect((await workFor(2000)).elapsedMs).toBeLessThan(2300);
});

it("lets a tap in after every slice, and leaves the thread idle now and then", async () => {
  const { turns, idleTurns } = await workFor(2000);
  expect(longestGap(turns)).toBeLessThan(40);
  expect(longestGap(idleTurns)).toBeLessThan(80);
});

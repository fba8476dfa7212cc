/** `npm run mutate -- [RUNS] [SEED]`: the long run of the test that damages our own fixtures. */
import cluster from "node:cluster";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { type Counts, runShare } from "./mutation/share";

const runs = Number(process.argv[2] ?? 5000);
const seed = Number(process.argv[3] ?? 1);
const shares = availableParallelism();

async function runAllShares(): Promise<void> {
  const total: Counts = {};
  const exits = Array.from({ length: shares }, (_, share) => {
    const worker = cluster.fork({ MUTATION_SHARE: share });
    worker.on("message", (counts: Counts) => {
      for (const [kind, count] of Object.entries(counts)) {
        total[kind] = (total[kind] ?? 0) + count;
      }
    });
    return once(worker, "disconnect");
  });
  await Promise.all(exits);
  console.table(total);
  const done = Object.values(total).reduce((sum, count) => sum + count, 0);
  console.log(`${done} of ${runs} files on seed ${seed}, ${total.FAULT ?? 0} faults`);
  process.exitCode = done === runs && !total.FAULT ? 0 : 1;
}

async function runOwnShare(): Promise<void> {
  const counts = await runShare({ runs, seed, shares, share: Number(process.env.MUTATION_SHARE) });
  process.send?.(counts, () => cluster.worker?.disconnect());
}

void (cluster.isPrimary ? runAllShares() : runOwnShare());

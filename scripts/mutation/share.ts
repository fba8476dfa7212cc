/** One process's part of a long run. A seed makes the same edits however many processes share it. */
import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { createPdfEngine } from "@/engine/pdfEngine";
import { createNodePorts } from "@/platform/node/ports";
import { encrypt, formPdf, signedPdf, textPdf, throughQpdf } from "../../tests/support/fixtures";
import { mutations } from "./mutations";
import { outcomeOf } from "./outcome";

const BATCH_FILES = 250;

/** How many files ended in each way. */
export type Counts = Record<string, number>;

interface Share {
  runs: number;
  seed: number;
  shares: number;
  /** From 0. */
  share: number;
}

export async function runShare({ runs, seed, shares, share }: Share): Promise<Counts> {
  const ports = createNodePorts();
  const engine = createPdfEngine(ports);
  const plain = [await textPdf(), await formPdf(), await signedPdf()];
  const originals = plain.flatMap((bytes) => [
    bytes,
    throughQpdf(bytes, "--qdf"),
    throughQpdf(bytes, "--object-streams=generate"),
    throughQpdf(bytes, "--linearize"),
    encrypt(bytes, { bits: 128 }),
  ]);
  const seeds = fc.sample(fc.noBias(fc.integer()), {
    seed,
    numRuns: Math.ceil(runs / BATCH_FILES),
  });

  const counts: Counts = {};
  for (let batch = share; batch < seeds.length; batch += shares) {
    const first = batch * BATCH_FILES;
    const sampling = { seed: seeds[batch], numRuns: Math.min(BATCH_FILES, runs - first) };
    for (const [index, mutation] of fc.sample(mutations(originals), sampling).entries()) {
      const outcome = await outcomeOf(engine, mutation);
      const [kind = ""] = outcome.split(":");
      counts[kind] = (counts[kind] ?? 0) + 1;
      if (kind === "FAULT") {
        const kept = join(tmpdir(), `mutation-${seed}-${first + index}.pdf`);
        writeFileSync(kept, mutation.bytes);
        console.error(`${kept} (${mutation.workflow}) ${outcome}`);
      }
    }
  }
  await ports.dispose();
  return counts;
}

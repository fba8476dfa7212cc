/** `npm run mutate -- [RUNS] [SEED]`: the long run of the test that damages our own fixtures. */
import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { createPdfEngine } from "@/engine/pdfEngine";
import { createNodePorts } from "@/platform/node/ports";
import { encrypt, formPdf, signedPdf, textPdf, throughQpdf } from "../tests/support/fixtures";
import { mutations } from "./mutation/mutations";
import { outcomeOf } from "./mutation/outcome";

async function main(numRuns: number, seed: number): Promise<void> {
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

  const counts: Record<string, number> = {};
  for (const [run, mutation] of fc.sample(mutations(originals), { numRuns, seed }).entries()) {
    const outcome = await outcomeOf(engine, mutation);
    const [kind = ""] = outcome.split(":");
    counts[kind] = (counts[kind] ?? 0) + 1;
    if (kind !== "FAULT") continue;
    const kept = join(tmpdir(), `mutation-${seed}-${run}.pdf`);
    writeFileSync(kept, mutation.bytes);
    console.error(`${kept} (${mutation.workflow}) ${outcome}`);
    process.exitCode = 1;
  }
  console.table(counts);
  await ports.dispose();
}

void main(Number(process.argv[2] ?? 5000), Number(process.argv[3] ?? 1));

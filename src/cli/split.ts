/** The verb that makes several files. */
import { basename } from "node:path";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { partNames } from "@/rules/partNames";
import type { OutputFile } from "@/types/records";
import type { WrittenPart } from "@/types/split";
import { deliver } from "./destination";
import { finishedJob } from "./finishedJob";
import type { Answer, Session } from "./session";
import { partLines } from "./text";

export interface SplitFlags {
  max: number;
  json?: boolean;
  outDir?: string;
  acceptSignatureWarning?: boolean;
}

export type PartFile = OutputFile & Pick<WrittenPart, "firstPage" | "lastPage">;

export async function split(session: Session, flags: SplitFlags): Promise<Answer> {
  const { engine, source, signal } = session;
  const { max: maxBytes, outDir, acceptSignatureWarning: signatureWarningAccepted = false } = flags;
  const createdAt = new Date().toISOString();
  const parts = await deliver(session, {
    outDir,
    async write(folder, onProgress) {
      const folders = { partialFolder: folder, outputFolder: folder };
      const job = { source, maxBytes, signatureWarningAccepted, ...folders };
      const outcome = await engine.split(job, onProgress, signal);
      return outcome.state === "cancelled"
        ? null
        : outcome.parts.map(({ copy, ...part }) => ({ ...part, ...copy }));
    },
    names: (count, taken) =>
      partNames(basename(source.path), DEFAULT_SETTINGS.suffix, count, taken),
  });
  const options = { target: { kind: "custom", bytes: maxBytes }, signatureWarningAccepted };
  const job = finishedJob({ workflow: "split", options }, createdAt);
  const outputs: PartFile[] = parts.map((part) => ({ jobId: job.id, ...part }));
  return { json: { job, outputs }, lines: () => partLines(outputs) };
}

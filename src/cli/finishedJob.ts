import type { Job } from "@/types/records";

/** The record of a job that succeeded just now. The command keeps none, so its ids lead nowhere. */
export function finishedJob<Work>(
  work: Work,
  createdAt: string,
): Omit<Job, "workflow" | "options"> & Work {
  return {
    id: crypto.randomUUID(),
    sourceId: crypto.randomUUID(),
    parentJobId: null,
    ...work,
    state: "succeeded",
    progress: 1,
    error: null,
    createdAt,
    finishedAt: new Date().toISOString(),
  };
}

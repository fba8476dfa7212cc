import { type HistoryRecord, isSplit } from "@/store/storage";
import { reopenJob } from "@/store/thunks/followUps";
import { reopenSplit } from "@/store/thunks/splitting";
import { useFollowUp } from "../result/useFollowUp";
import { useSplit } from "../split/useSplit";

/** A workflow reopens on Options. A split has none, and runs at once. */
export function useRetry(): (record: HistoryRecord) => Promise<void> {
  const followUp = useFollowUp();
  const split = useSplit();
  return (record) =>
    isSplit(record) ? split(reopenSplit(record)) : followUp(reopenJob(record), "/options");
}

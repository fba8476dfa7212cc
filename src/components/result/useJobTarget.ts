import { type Target, targetOf } from "@/rules/target";
import { selectSettings } from "@/store/slices/preferences";
import { useAppSelector } from "@/store/store";
import type { Job } from "@/types/records";

/** A job of release 1.0.0 stored none, and answers to the lower limit. */
export function useJobTarget({ options }: Pick<Job, "options">): Target {
  return targetOf(options, useAppSelector(selectSettings));
}

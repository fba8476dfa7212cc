import type { HistoryRecord } from "@/store/storage";
import { SPLIT_ICON, WORKFLOW_ICONS } from "../symbols";
import type { IconName } from "../ui/Icon";
import { useWording } from "./useWording";

/** The name and icon of a job's workflow, or of Split. */
export function useJobLabel({ workflow }: HistoryRecord["job"]): { name: string; icon: IconName } {
  const { words } = useWording();
  return workflow === "split"
    ? { name: words.split.name, icon: SPLIT_ICON }
    : { name: words.workflows[workflow].name, icon: WORKFLOW_ICONS[workflow] };
}

import type { IconName } from "../ui/Icon";

export const SPLIT_ICON: IconName = "cut-outline";

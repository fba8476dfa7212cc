import type { ChoiceVerdict } from "@/rules/verdicts";
import type { Tone } from "@/theme";
import type { Workflow } from "@/types/vocabulary";
import type { IconName } from "./ui/Icon";

export const WORKFLOW_ICONS: Record<Workflow, IconName> = {
  signingReady: "create-outline",
  correction: "lock-open-outline",
  compress: "contract-outline",
  flatten: "layers-outline",
  metadata: "eye-off-outline",
};

export const SPLIT_ICON: IconName = "cut-outline";

export const VERDICT_TONES: Record<ChoiceVerdict, Tone> = {
  fits: "good",
  mayFit: "caution",
  over: "caution",
  noGain: "neutral",
};

export const TABS = [
  { name: "index", symbol: "doc.text", icon: "document-text-outline" },
  { name: "history", symbol: "clock", icon: "time-outline" },
  { name: "settings", symbol: "gearshape", icon: "settings-outline" },
] as const;

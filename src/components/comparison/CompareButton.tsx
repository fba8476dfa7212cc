import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWording } from "../hooks/useWording";
import { Button } from "../ui/Button";

/** Opens "Before and after" on a job's output, or else on what the open draft would make. */
export function CompareButton({ jobId }: { jobId?: string }): ReactNode {
  const open = (): void =>
    router.push({ pathname: "/comparison", params: jobId ? { job: jobId } : {} });
  return (
    <Button
      kind="secondary"
      icon="search-outline"
      label={useWording().words.comparison.title}
      onPress={open}
    />
  );
}

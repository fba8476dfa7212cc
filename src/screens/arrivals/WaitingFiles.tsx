import type { ReactNode } from "react";
import { useWording } from "@/components/hooks/useWording";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Notes";
import { selectArrivals } from "@/store/slices/arrivals";
import { useAppSelector } from "@/store/store";
import { useOpenArrival } from "./useOpenArrival";

/** The files that came from other apps during a job. */
export function WaitingFiles(): ReactNode {
  const text = useWording().words.shell.waiting;
  const open = useOpenArrival();
  const arrivals = useAppSelector(selectArrivals).filter(({ isHeld }) => isHeld);
  const isRunning = useAppSelector((state) => state.activity.run !== null);
  return arrivals.map(({ id, name }) => (
    <Callout
      key={id}
      tone="brand"
      icon="time-outline"
      title={name}
      text={isRunning ? text.duringJob : text.afterJob}
    >
      {!isRunning && <Button isCompact label={text.open} onPress={() => open(id)} />}
    </Callout>
  ));
}

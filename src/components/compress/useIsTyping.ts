import { useEffect, useState } from "react";
import { useAppSelector } from "@/store/store";

const PAUSE_MS = 600;

/** True until typing the target has paused: "5" on its way to "500 kB" is not worth an answer. */
export function useIsTyping(): boolean {
  const typed = useAppSelector((state) => state.draft?.typedTarget);
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return typed !== undefined && typed !== settled;
}

import { fromByteArray } from "base64-js";
import { type ReactNode, useMemo } from "react";
import { Image } from "react-native";
import { firstChangeOf } from "@/store/thunks/questions";
import { useAnswer } from "@/store/useAnswer";
import type { ComparedCopy } from "@/types/comparison";
import { Failure } from "./Failure";
import { useWording } from "./hooks/useWording";
import { Point, Waiting } from "./ui/Notes";

/** The page of the copy that changed most. `copy` must be memoized. */
export function Comparison({
  sourceId,
  copy,
}: {
  sourceId: string;
  copy: ComparedCopy;
}): ReactNode {
  const text = useWording().words.compress.sample;
  const reply = useAnswer(useMemo(() => firstChangeOf(sourceId, copy), [sourceId, copy]));
  if (reply.state === "waiting") {
    return <Waiting text={text.drawing} />;
  }
  if (reply.state === "failed") {
    return reply.error.name === "PasswordRequired" ? (
      <Point text={text.locked} />
    ) : (
      <Failure error={reply.error} />
    );
  }
  if (!reply.answer) {
    return <Point tone="good" text={text.unchanged} />;
  }
  const { jpeg, width, height } = reply.answer;
  const uri = `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
  return (
    <Image
      aria-label={text.after}
      source={{ uri }}
      style={{ width: "100%", aspectRatio: width / height }}
    />
  );
}

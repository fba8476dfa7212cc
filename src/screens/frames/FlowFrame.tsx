import { Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Measuring } from "@/components/compress/Measuring";
import { Exit } from "@/components/page/Exit";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { closeDraft } from "@/store/thunks/drafts";
import { BareStack } from "./BareStack";

/** Analysis, Options and Processing, or a split. The draft lives exactly as long as this frame. */
export function FlowFrame(): ReactNode {
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.draft?.identity);
  const [identity] = useState(current);

  useEffect(() => () => identity && void dispatch(closeDraft(identity)), [dispatch, identity]);

  if (!identity || identity !== current) {
    return <Exit to="/" />;
  }
  return (
    <Measuring>
      <BareStack>
        <Stack.Screen name="analysis" />
        <Stack.Screen name="options" />
        <Stack.Screen name="processing" options={{ gestureEnabled: false }} />
        <Stack.Screen name="split" />
      </BareStack>
    </Measuring>
  );
}

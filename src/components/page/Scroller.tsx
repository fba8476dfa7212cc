import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useLook } from "../hooks/useLook";

/** A page's content: topics in one column. */
export function Scroller({
  isCentred,
  children,
}: {
  isCentred?: boolean;
  children: ReactNode;
}): ReactNode {
  const { space, margins } = useLook();
  return (
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        margins,
        { gap: space.xl, paddingTop: space.s, paddingBottom: space.xl },
        isCentred && { flexGrow: 1, justifyContent: "center" },
      ]}
    >
      {children}
    </ScrollView>
  );
}

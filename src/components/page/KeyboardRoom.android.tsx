import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";

/** An edge-to-edge window no longer shrinks for the keyboard, so the content must. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

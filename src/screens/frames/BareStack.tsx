import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** Every screen draws its own title. */
export function BareStack({ children }: { children?: ReactNode }): ReactNode {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}

import { type Href, router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Stands in for a screen with nothing to show. Unlike Redirect, it stacks no second set of tabs. */
export function Exit({ to }: { to: Href }): null {
  useFocusEffect(useCallback(() => router.dismissTo(to), [to]));
  return null;
}

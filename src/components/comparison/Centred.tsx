import type { ReactNode } from "react";
import { useLook } from "../hooks/useLook";
import { Column } from "../ui/Flex";

/** A message in the place of a page. */
export function Centred({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fills align="center" style={[useLook().margins, { justifyContent: "center" }]}>
      {children}
    </Column>
  );
}

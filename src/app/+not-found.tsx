import type { ReactNode } from "react";
import { Exit } from "@/components/page/Exit";

export default function UnknownLink(): ReactNode {
  return <Exit to="/" />;
}

import { acroFormOf } from "@/engine/pdf/fields";
import { removeEntries } from "@/engine/pdf/objects";
import type { Workbench } from "@/engine/workbench/workbench";

/** A static XFA form holds a second copy of the values, properties, scripts and signatures. */
export function removeXfa({ pdf, limitations }: Workbench): void {
  if (removeEntries(acroFormOf(pdf), "XFA")) {
    limitations.add("xfaRemoved");
  }
}

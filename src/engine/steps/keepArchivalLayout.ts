import { archivalPart } from "@/engine/pdf/archival";
import type { Workbench } from "@/engine/workbench/workbench";

/** PDF/A-1, which courts and archives ask for, forbids object streams and deflated metadata. */
export async function keepArchivalLayout({ pdf }: Workbench): Promise<void> {
  const part = await archivalPart(pdf);
  pdf.isArchival = part !== undefined;
  pdf.isClassic = part === 1;
}

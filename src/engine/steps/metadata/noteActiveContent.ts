import { invoiceFiles } from "@/engine/pdf/attachments";
import { readXmp } from "@/engine/pdf/xmp";
import type { Workbench } from "@/engine/workbench/workbench";
import { findHidingPlaces } from "./hidingPlaces";

/** Portals refuse scripts and attached files. An e-invoice's XML is what they are there to take. */
export async function noteActiveContent({ pdf, limitations }: Workbench): Promise<void> {
  const { findings } = await findHidingPlaces(pdf);
  const invoice = await invoiceFiles(pdf, await readXmp(pdf));
  const isActive = findings.some(
    ({ kind, dict }) => kind === "scripts" || (kind === "attachments" && !invoice.includes(dict)),
  );
  if (isActive) {
    limitations.add("activeContentKept");
  }
}

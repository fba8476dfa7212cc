import { PDFHexString } from "@cantoo/pdf-lib";
import { archivalPart } from "@/engine/pdf/archival";
import { dictAt, itemsAt, key, numberAt } from "@/engine/pdf/objects";
import type { Workbench } from "@/engine/workbench/workbench";

const FIRST_REVISION_WITHOUT_ID = 5;

/**
 * The ID ties a copy to its source. An encrypted or archival file must have one, so it gets a new
 * one, unless its key is made from the first half, as it is before AES-256.
 */
export async function forgetFileId({ pdf, ports }: Workbench): Promise<void> {
  const { trailer, security } = pdf;
  const revision = numberAt(dictAt(trailer, "Encrypt"), "R") ?? 0;
  const isInKey = security && revision < FIRST_REVISION_WITHOUT_ID;
  const isNeeded = security || (await archivalPart(pdf)) !== undefined;
  const id = isInKey
    ? itemsAt(trailer, "ID")[0]
    : isNeeded && PDFHexString.fromBytes(ports.randomBytes(16));
  if (id) {
    trailer.set(key("ID"), pdf.context.obj([id, id]));
  } else {
    trailer.delete(key("ID"));
  }
}

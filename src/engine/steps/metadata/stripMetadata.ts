/** Clears the document's properties and every hiding place. Earlier revisions go with any rewrite. */
import { PDFString } from "@cantoo/pdf-lib";
import { key, removeEntries } from "@/engine/pdf/objects";
import { FileStream } from "@/engine/pdf/streams";
import { forgetFileId } from "@/engine/steps/forgetFileId";
import { removeAnnotations } from "@/engine/steps/removeAnnotations";
import { removeXfa } from "@/engine/steps/removeXfa";
import type { Workbench } from "@/engine/steps/workbench";
import { withoutPhotoData } from "./cleanStream";
import { findHidingPlaces } from "./hidingPlaces";

export async function stripMetadata(bench: Workbench): Promise<void> {
  const { pdf, scratch, limitations } = bench;
  const { findings, streams } = await findHidingPlaces(pdf);
  const attachmentIcons = findings.filter(({ kind, entry }) => kind === "attachments" && !entry);
  if (attachmentIcons.length > 0)
    await removeAnnotations(
      bench,
      attachmentIcons.map(({ dict }) => dict),
    );
  for (const { kind, dict, entry } of findings) {
    if (entry) removeEntries(dict, entry);
    else pdf.discarded.add(dict);
    if (kind === "scripts") limitations.add("scriptsRemoved");
    if (kind === "attachments") limitations.add("attachmentsRemoved");
    if (pdf.pacer.isDue) await pdf.pacer.rest();
  }
  removeXfa(bench);
  pdf.trailer.set(key("Info"), pdf.context.obj({ Producer: PDFString.of("") }));
  await forgetFileId(bench);
  limitations.add("notRedaction");

  await scratch.spool(async (append) => {
    for (const [done, found] of streams.entries()) {
      const clean = await withoutPhotoData(found, pdf.pacer);
      if (clean) pdf.replace(found.stream, new FileStream(clean.dict, await append(clean.chunks)));
      bench.report(done / streams.length);
      if (pdf.pacer.isDue) await pdf.pacer.rest();
    }
  });
}

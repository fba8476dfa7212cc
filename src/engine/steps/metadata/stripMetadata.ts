/** Clears the document's properties and every hiding place. Earlier revisions go with any rewrite. */
import { PDFStream, PDFString } from "@cantoo/pdf-lib";
import { claimsIn } from "@/engine/pdf/archival";
import { invoiceFiles } from "@/engine/pdf/attachments";
import { key, removeEntries } from "@/engine/pdf/objects";
import { FileStream } from "@/engine/pdf/streams";
import { readXmp } from "@/engine/pdf/xmp";
import { forgetFileId } from "@/engine/steps/forgetFileId";
import { removeAnnotations } from "@/engine/steps/removeAnnotations";
import { removeXfa } from "@/engine/steps/removeXfa";
import type { Step, Workbench } from "@/engine/workbench/workbench";
import type { Limitation } from "@/types/vocabulary";
import { type FoundStream, streamForCopy } from "./cleanStream";
import { type Finding, findHidingPlaces } from "./hidingPlaces";
import { keepInvoice } from "./keepInvoice";
import { textString } from "./textString";

const LOSSES: Partial<Record<Finding["kind"], Limitation>> = {
  scripts: "scriptsRemoved",
  attachments: "attachmentsRemoved",
  localLinks: "localLinksCut",
};

export function stripMetadata({ keepsInvoice }: { keepsInvoice: boolean }): Step {
  return async (bench) => {
    const { pdf, limitations } = bench;
    const xmp = await readXmp(pdf);
    const invoice = await invoiceFiles(pdf, xmp);
    const kept = keepsInvoice ? invoice : [];
    const { findings, streams } = await findHidingPlaces(pdf);
    await clear(
      bench,
      findings.filter(({ kind, dict }) => kind !== "attachments" || !kept.includes(dict)),
    );
    if (kept[0]) {
      keepInvoice(pdf, kept[0], xmp);
    }
    if (invoice.length > 0) {
      limitations.add(keepsInvoice ? "invoiceKept" : "invoiceRemoved");
    }
    const { isAccessible, archivalPart } = claimsIn(xmp);
    if (isAccessible || (archivalPart && kept.length === 0)) {
      limitations.add("claimWithdrawn");
    }
    removeXfa(bench);
    pdf.trailer.set(key("Info"), pdf.context.obj({ Producer: PDFString.of("") }));
    await forgetFileId(bench);
    limitations.add("notRedaction");
    await cleanStreams(bench, streams);
  };
}

async function clear(bench: Workbench, findings: Finding[]): Promise<void> {
  const { pdf, limitations } = bench;
  const icons = findings.filter(({ kind }) => kind === "attachmentIcons").map(({ dict }) => dict);
  if (icons.length > 0) {
    await removeAnnotations(bench, icons);
  }
  for (const { kind, dict, entry, rest } of findings) {
    // An entry's name may be empty.
    if (entry === undefined) {
      pdf.discarded.add(dict);
    } else if (rest) {
      dict.set(key(entry), textString(rest));
    } else {
      removeEntries(dict, entry);
    }
    const loss = LOSSES[kind];
    if (loss) {
      limitations.add(loss);
    }
    if (pdf.pacer.isDue) {
      await pdf.pacer.rest();
    }
  }
}

async function cleanStreams(bench: Workbench, streams: FoundStream[]): Promise<void> {
  const { pdf, scratch } = bench;
  await scratch.spool(async (append) => {
    for (const [done, { ref, isContent }] of streams.entries()) {
      const stream = pdf.context.lookup(ref, PDFStream);
      const clean = await streamForCopy(pdf, stream, isContent);
      if (clean) {
        pdf.replace(stream, new FileStream(clean.dict, await append(clean.chunks)));
      }
      bench.report(done / streams.length);
      if (pdf.pacer.isDue) {
        await pdf.pacer.rest();
      }
    }
  });
}

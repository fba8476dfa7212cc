/** Gives each part as many pages as fit, which makes the fewest parts. */
import type { PdfDocument } from "@/engine/pdf/document";
import { rangeChunks } from "@/engine/pdf/streams";
import { writeDocument } from "@/engine/pdf/writer";
import type { Workbench } from "@/engine/workbench/workbench";
import { PrepError } from "@/types/errors";
import type { SplitJob, WrittenPart } from "@/types/split";
import { type Limitation, LIMITATIONS } from "@/types/vocabulary";
import { dividerFor } from "./divider";
import { longestRun } from "./longestRun";
import type { PageRange } from "./part";

export async function writeParts(
  bench: Workbench,
  job: SplitJob,
  newPath: () => string,
): Promise<WrittenPart[]> {
  const { pdf, ports, scratch, report } = bench;
  const { maxBytes } = job;
  const pageCount = pdf.pages.length;
  const divider = await dividerFor(bench);

  async function measure(range: PageRange, withAttachments: boolean): Promise<number> {
    return writeDocument((await divider.select(range, withAttachments)).pdf, undefined);
  }
  if (pdf.sizeBytes <= maxBytes && (await measure({ start: 0, end: pageCount }, true)) > maxBytes) {
    return [await sourceAsPart(bench, job, newPath())];
  }
  const keepsAttachments =
    divider.hasAttachments && (await measure({ start: 0, end: 1 }, true)) <= maxBytes;

  async function write(range: PageRange, withAttachments: boolean): Promise<WrittenPart> {
    const part = await divider.select(range, withAttachments);
    if (divider.hasAttachments && !withAttachments) {
      part.limitations.add(keepsAttachments ? "attachmentsInFirstPart" : "attachmentsRemoved");
    }
    const path = newPath();
    const sizeBytes = await scratch.write(path, (file) =>
      writeDocument(part.pdf, file, (fraction) =>
        report((range.start + fraction * part.pdf.pages.length) / pageCount),
      ),
    );
    return described(pdf, range, { path, sizeBytes }, part.limitations);
  }

  const parts: WrittenPart[] = [];
  let guess = (pageCount * maxBytes) / pdf.sizeBytes;
  for (let start = 0, most = pageCount; start < pageCount;) {
    const withAttachments = keepsAttachments && start === 0;
    const count = await longestRun({
      most,
      guess,
      maxBytes,
      measure: (tried) => measure({ start, end: start + tried }, withAttachments),
    });
    if (count === 0) {
      throw new PrepError("PageTooLarge", String(start + 1));
    }
    const part = await write({ start, end: start + count }, withAttachments);
    guess = count;
    // Encrypted strings are spelt anew each time, so a part can be a few bytes over its measure.
    if (part.copy.sizeBytes > maxBytes) {
      await ports.files.remove(part.path);
      most = count - 1;
    } else {
      parts.push(part);
      start += count;
      most = pageCount - start;
    }
  }
  return parts;
}

/** A source that fits is one part, even where writing it afresh would take a little more room. */
async function sourceAsPart(
  { pdf, scratch }: Workbench,
  { source }: SplitJob,
  path: string,
): Promise<WrittenPart> {
  const whole = { file: await scratch.open(source.path), offset: 0, length: pdf.sizeBytes };
  const sizeBytes = await scratch.write(path, (file) => scratch.pour(rangeChunks(whole), file));
  return described(pdf, { start: 0, end: pdf.pages.length }, { path, sizeBytes }, new Set());
}

function described(
  { security }: PdfDocument,
  { start, end }: PageRange,
  { path, sizeBytes }: { path: string; sizeBytes: number },
  noted: Set<Limitation>,
): WrittenPart {
  const protection = security && (security.needsOpenPassword ? "passwordKept" : "restrictionsKept");
  return {
    path,
    firstPage: start + 1,
    lastPage: end,
    copy: {
      sizeBytes,
      pageCount: end - start,
      rasterized: false,
      limitations: LIMITATIONS.filter((name) => name === protection || noted.has(name)),
      picturePageCount: 0,
      pictureLosses: [],
      samplePage: null,
    },
  };
}

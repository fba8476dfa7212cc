/** What a step works on. */
import type { PDFDict } from "@cantoo/pdf-lib";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { Pacer } from "@/engine/pdf/pacer";
import { readDocument } from "@/engine/pdf/reader";
import type { PdfSource } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { Ports } from "@/types/ports";
import type { Limitation, PictureLoss } from "@/types/vocabulary";
import { Scratch } from "./scratch";

export interface Workbench {
  pdf: PdfDocument;
  ports: Ports;
  scratch: Scratch;
  /** What the steps really did, for Result to say. */
  limitations: Set<Limitation>;
  /** Annotations that could not be baked. A later step may yet remove them. */
  leftLive: Set<PDFDict>;
  /** Found by `pruneResources`. */
  damagedPages: Page[];
  /** The pages that became pictures, and what they really had to lose. */
  pictures: { pageCount: number; losses: Set<PictureLoss> };
  mostChangedPage: number | null;
  /** How far the current step is, from 0 to 1, and on which page if it goes page by page. */
  report(fraction: number, page?: Page): void;
  /** Marks a moment from which a later call could go on. Throws Interrupted if this one is cancelled. */
  checkpoint(): void;
}

/** Unlike Cancel at any other moment, it leaves the document and the finished samples fit for use. */
export class Interrupted extends PrepError {
  constructor() {
    super("Cancelled");
  }
}

export type Step = (bench: Workbench) => Promise<void>;

export function failureOf(thrown: unknown, signal: AbortSignal): PrepError {
  return signal.aborted ? new PrepError("Cancelled") : PrepError.from(thrown);
}

/** Runs `work` with files that are cleared afterwards, and gives any failure a name. */
export function withScratch<Result>(
  ports: Ports,
  signal: AbortSignal | undefined,
  work: (scratch: Scratch) => Promise<Result>,
): Promise<Result> {
  return clearing(new Scratch(ports, new Pacer(signal)), work);
}

/** The same with files that are there already. */
export async function clearing<Result>(
  scratch: Scratch,
  work: (scratch: Scratch) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(scratch);
  } catch (error) {
    throw failureOf(error, scratch.pacer.signal);
  } finally {
    await scratch.clear();
  }
}

export async function openWorkbench(
  ports: Ports,
  scratch: Scratch,
  { path, password }: PdfSource,
): Promise<Workbench> {
  const opening = { password, randomBytes: ports.randomBytes, pacer: scratch.pacer };
  return {
    pdf: await readDocument(await scratch.open(path), opening),
    ports,
    scratch,
    limitations: new Set(),
    leftLive: new Set(),
    damagedPages: [],
    pictures: { pageCount: 0, losses: new Set() },
    mostChangedPage: null,
    report() {},
    checkpoint() {},
  };
}

/** A document for one call, which clears `scratch` when it is done. */
export interface Opener {
  scratch: Scratch;
  open(): Promise<Workbench>;
}

export function freshOpener(ports: Ports, source: PdfSource, signal: AbortSignal): Opener {
  const scratch = new Scratch(ports, new Pacer(signal));
  return { scratch, open: () => openWorkbench(ports, scratch, source) };
}

/** What Result must say of the steps so far. */
export function limitationsOf({ pdf, limitations, leftLive }: Workbench): Set<Limitation> {
  const someStayLive = [...leftLive].some((annotation) => !pdf.discarded.has(annotation));
  return new Set(someStayLive ? [...limitations, "someStayLive"] : limitations);
}

/** The bytes of a file being written, and its index (ISO 32000-2, 7.5.4 and 7.5.8). */
import { type PDFRef, typedArrayFor } from "@cantoo/pdf-lib";
import type { WritableFile } from "@/types/ports";
import { type Chunks, gathered } from "./bytes";
import { deflated } from "./filters";
import { newRef } from "./libraryInternals";
import { Table } from "./table";
import type { Task } from "./task";

const [FREE, AT_OFFSET, IN_OBJECT_STREAM] = [0, 1, 2];
const ROW_WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
const BATCH_ROWS = 1024;
const PNG_UP = 2;
/** A longer run of unused numbers starts a new subsection, in place of free rows. */
const MAX_FREE_RUN = 10_000;
const LAST_GENERATION = 0xffff;

type Run = [first: number, count: number];

const toRow = (type: number, place: number, position: number): number =>
  (type * 2 ** 32 + place) * 2 ** 16 + position;
const placeIn = (row: number): number => (row / 2 ** 16) >>> 0;
const positionIn = (row: number): number => row & 0xffff;

export class Output {
  size = 0;
  /** Each row of the index as the one number that its bytes spell. */
  private readonly rows = new Table<number>();

  /** With no file, the bytes are only counted. */
  constructor(private readonly file: WritableFile | undefined) {}

  text(text: string): void {
    this.file?.write(typedArrayFor(text));
    this.size += text.length;
  }

  *chunks(chunks: Chunks): Task {
    for (const chunk of chunks) {
      this.file?.write(chunk);
      this.size += chunk.length;
      yield;
    }
  }

  /** When only counting, the chunks are not read. */
  *chunksOfLength(length: number, chunks: Chunks): Task {
    if (this.file) {
      yield* this.chunks(chunks);
    } else {
      this.size += length;
    }
  }

  beginObject({ objectNumber, generationNumber }: PDFRef): void {
    this.rows.set(objectNumber, toRow(AT_OFFSET, this.size, generationNumber));
    this.text(`${objectNumber} ${generationNumber} obj\n`);
  }

  notePacked(number: number, container: number, position: number): void {
    this.rows.set(number, toRow(IN_OBJECT_STREAM, container, position));
  }

  /** Ends a file that has no object streams. */
  *finishWithTable(trailerEntries: string): Task {
    const start = this.size;
    const runs = yield* this.runs();
    this.text("xref\n");
    for (const [first, count] of runs) {
      this.text(`${first} ${count}\n`);
      for (let number = first; number < first + count; number++) {
        const row = this.rows.get(number);
        const place = String(row ? placeIn(row) : 0).padStart(10, "0");
        const generation = String(row ? positionIn(row) : LAST_GENERATION).padStart(5, "0");
        this.text(`${place} ${generation} ${row ? "n" : "f"} \n`);
        yield;
      }
    }
    this.text(`trailer\n<</Size ${endOf(runs)}${trailerEntries}>>\nstartxref\n${start}\n%%EOF\n`);
  }

  /** Ends the file with the index, as object `number`. `trailerEntries` go into its dictionary. */
  *finishWithStream(number: number, trailerEntries: string): Task {
    const start = this.size;
    this.beginObject(newRef(number));
    const runs = yield* this.runs();
    const table = yield* gathered(deflated(this.predictedRows(runs)));
    const subsections = runs.length > 1 ? `/Index[${runs.flat().join(" ")}]` : "";
    this.text(
      `<</Type/XRef/Size ${endOf(runs)}${subsections}/W[${ROW_WIDTHS.join(" ")}]${trailerEntries}`,
    );
    this.text(
      `/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns ${ROW_BYTES}>>/Length ${table.length}>>stream\n`,
    );
    yield* this.chunks([table]);
    this.text(`\nendstream\nendobj\nstartxref\n${start}\n%%EOF\n`);
  }

  private *runs(): Task<Run[]> {
    let run: Run = [0, 1];
    const runs = [run];
    for (const batch of this.rows.batches()) {
      for (const [used] of batch) {
        if (used - run[0] - run[1] > MAX_FREE_RUN) {
          runs.push((run = [used, 0]));
        }
        run[1] = used - run[0] + 1;
      }
      yield;
    }
    return runs;
  }

  /** Each row as its difference from the one above, which deflates to almost nothing. */
  private *predictedRows(runs: Run[]): Chunks {
    let [typeAbove, placeAbove, positionAbove] = [0, 0, 0];
    let batch: number[] = [];
    for (const [first, count] of runs) {
      for (let number = first; number < first + count; number++) {
        const row = this.rows.get(number) ?? toRow(FREE, 0, number === 0 ? LAST_GENERATION : 0);
        const type = Math.floor(row / 2 ** 48);
        const place = placeIn(row);
        const position = positionIn(row);
        batch.push(PNG_UP, type - typeAbove);
        for (let shift = 24; shift >= 0; shift -= 8) {
          batch.push((place >>> shift) - (placeAbove >>> shift));
        }
        batch.push((position >> 8) - (positionAbove >> 8), position - positionAbove);
        typeAbove = type;
        placeAbove = place;
        positionAbove = position;
        if (batch.length >= BATCH_ROWS * (ROW_BYTES + 1)) {
          yield new Uint8Array(batch);
          batch = [];
        }
      }
    }
    yield new Uint8Array(batch);
  }
}

function endOf(runs: Run[]): number {
  const [first, count] = runs.at(-1) ?? [0, 0];
  return first + count;
}

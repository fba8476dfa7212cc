/** The bytes of a file being written, and its index (ISO 32000-2, 7.5.4 and 7.5.8). */
import { typedArrayFor } from "@cantoo/pdf-lib";
import type { WritableFile } from "@/types/ports";
import { type Chunks, collect } from "./bytes";
import { deflated } from "./filters";
import type { Pacer } from "./pacer";

const [FREE, AT_OFFSET, IN_OBJECT_STREAM] = [0, 1, 2];
const ROW_WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
const BYTE_UNITS = Array.from({ length: ROW_BYTES }, (_, byte) => 256 ** (ROW_BYTES - 1 - byte));
const BATCH_BYTES = 8192;
const PNG_UP = 2;
/** A longer run of unused numbers starts a new subsection, in place of free rows. */
const MAX_FREE_RUN = 10_000;

const toRow = (type: number, place: number, position: number): number =>
  (type * 2 ** 32 + place) * 2 ** 16 + position;

export class Output {
  size = 0;
  /** Each row of the index as the one number that its bytes spell. */
  private readonly rows = new Map<number, number>();

  /** With no file, the bytes are only counted. */
  constructor(
    private readonly file: WritableFile | undefined,
    private readonly pacer: Pacer,
  ) {}

  text(text: string): void {
    this.file?.write(typedArrayFor(text));
    this.size += text.length;
  }

  async chunks(chunks: Chunks): Promise<void> {
    for (const chunk of chunks) {
      this.file?.write(chunk);
      this.size += chunk.length;
      if (this.pacer.isDue) await this.pacer.rest();
    }
  }

  /** When only counting, the chunks are not read. */
  async chunksOfLength(length: number, chunks: Chunks): Promise<void> {
    if (this.file) await this.chunks(chunks);
    else this.size += length;
  }

  beginObject(number: number, generation = 0): void {
    this.rows.set(number, toRow(AT_OFFSET, this.size, generation));
    this.text(`${number} ${generation} obj\n`);
  }

  notePacked(number: number, container: number, position: number): void {
    this.rows.set(number, toRow(IN_OBJECT_STREAM, container, position));
  }

  /** Ends a file that has no object streams. */
  async finishWithTable(trailerEntries: string): Promise<void> {
    const start = this.size;
    const last = new Float64Array([...this.rows.keys()]).sort().at(-1) ?? 0;
    this.text(`xref\n0 ${last + 1}\n`);
    for (let number = 0; number <= last; number++) {
      const row = this.rows.get(number);
      const [place, generation] = row
        ? [Math.floor(row / 2 ** 16) % 2 ** 32, row % 2 ** 16]
        : [0, 0xffff];
      this.text(
        `${String(place).padStart(10, "0")} ${String(generation).padStart(5, "0")} ${row ? "n" : "f"} \n`,
      );
      if (this.pacer.isDue) await this.pacer.rest();
    }
    this.text(`trailer\n<</Size ${last + 1}${trailerEntries}>>\nstartxref\n${start}\n%%EOF\n`);
  }

  /** Ends the file with the index, as object `number`. `trailerEntries` go into its dictionary. */
  async finishWithStream(number: number, trailerEntries: string): Promise<void> {
    const start = this.size;
    this.beginObject(number);
    const runs: [first: number, count: number][] = [];
    let run: [number, number] = [0, 1];
    for (const used of new Float64Array([...this.rows.keys()]).sort()) {
      if (used - run[0] - run[1] > MAX_FREE_RUN) {
        runs.push(run);
        run = [used, 0];
      }
      run[1] = used - run[0] + 1;
    }
    runs.push(run);

    const table = await collect(deflated(this.predictedRows(runs)), this.pacer);
    const subsections = runs.length > 1 ? `/Index[${runs.flat().join(" ")}]` : "";
    this.text(
      `<</Type/XRef/Size ${run[0] + run[1]}${subsections}/W[${ROW_WIDTHS.join(" ")}]${trailerEntries}`,
    );
    this.text(
      `/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns ${ROW_BYTES}>>/Length ${table.length}>>stream\n`,
    );
    await this.chunks([table]);
    this.text(`\nendstream\nendobj\nstartxref\n${start}\n%%EOF\n`);
  }

  /** Each row as its difference from the one above, which deflates to almost nothing. */
  private *predictedRows(runs: [number, number][]): Chunks {
    let above = 0;
    let batch: number[] = [];
    for (const [first, count] of runs) {
      for (let number = first; number < first + count; number++) {
        const row = this.rows.get(number) ?? toRow(FREE, 0, number === 0 ? 0xffff : 0);
        batch.push(PNG_UP);
        for (const unit of BYTE_UNITS)
          batch.push(Math.floor(row / unit) - Math.floor(above / unit));
        above = row;
        if (batch.length < BATCH_BYTES) continue;
        yield new Uint8Array(batch);
        batch = [];
      }
    }
    yield new Uint8Array(batch);
  }
}

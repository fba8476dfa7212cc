/** The files of one engine call. They all go when it ends, however it ends. */
import { bytesToHex } from "@noble/hashes/utils.js";
import pLimit, { type LimitFunction } from "p-limit";
import { type Chunks, withReadCache, withWriteBuffer } from "@/engine/pdf/bytes";
import type { Pacer } from "@/engine/pdf/pacer";
import type { FileRange } from "@/engine/pdf/streams";
import type { Files, Ports, ReadableFile, WritableFile } from "@/types/ports";

export type Append = (chunks: Chunks) => Promise<FileRange>;

export class Scratch {
  private readonly folder: string;
  private readonly openFiles: ReadableFile[] = [];
  private readonly inTurn: LimitFunction;
  private fileCount = 0;

  constructor(
    private readonly ports: Ports,
    readonly pacer: Pacer,
  ) {
    this.folder = `${ports.scratchFolder}/${bytesToHex(ports.randomBytes(8))}`;
    this.inTurn = pLimit(ports.rasterizer.concurrency);
  }

  newPath(extension: string): string {
    return `${this.folder}/${++this.fileCount}.${extension}`;
  }

  /** Opens any file until the call ends. */
  async open(path: string): Promise<ReadableFile> {
    const file = await this.ports.files.openRead(path);
    this.openFiles.push(file);
    return file;
  }

  async write<Result>(
    path: string,
    fill: (file: WritableFile) => Promise<Result>,
    files: Pick<Files, "openWrite"> = this.ports.files,
  ): Promise<Result> {
    const file = withWriteBuffer(await files.openWrite(path));
    try {
      return await fill(file);
    } finally {
      file.close();
    }
  }

  /** A file for the rasterizer, once it is free to take one. It goes as soon as `use` has ended. */
  stage<Result>(
    extension: string,
    fill: (file: WritableFile) => Promise<unknown>,
    use: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const files = this.ports.rasterizer.inputs ?? this.ports.files;
    return this.inTurn(async () => {
      const path = this.newPath(extension);
      try {
        await this.write(path, fill, files);
        return await use(path);
      } finally {
        await files.remove(path);
      }
    });
  }

  async pour(chunks: Chunks, file: WritableFile): Promise<number> {
    let length = 0;
    for (const chunk of chunks) {
      file.write(chunk);
      length += chunk.length;
      if (this.pacer.isDue) {
        await this.pacer.rest();
      }
    }
    return length;
  }

  /**
   * Keeps new streams in a file, so that memory stays flat. Their ranges can be read once `fill`
   * has ended, also by Cancel. Appends that overlap in time must each be a single chunk.
   */
  async spool(fill: (append: Append) => Promise<void>): Promise<void> {
    const path = this.newPath("bin");
    const spooled: FileRange["file"] = {
      read() {
        throw new Error("A spooled stream was read too early");
      },
    };
    let size = 0;
    const [filled] = await this.write(path, (file) => {
      const counted: WritableFile = {
        close: file.close,
        write(bytes) {
          file.write(bytes);
          size += bytes.length;
        },
      };
      const append: Append = async (chunks) => ({
        file: spooled,
        offset: size,
        length: await this.pour(chunks, counted),
      });
      return Promise.allSettled([fill(append)]);
    });
    spooled.read = withReadCache(await this.open(path)).read;
    if (filled.status === "rejected") {
      throw filled.reason;
    }
  }

  async clear(): Promise<void> {
    for (const file of this.openFiles.splice(0)) {
      file.close();
    }
    if (this.fileCount > 0) {
      await this.ports.files.remove(this.folder);
    }
  }
}

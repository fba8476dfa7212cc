/** Streams whose bytes stay in a file until they are needed (ISO 32000-2, 7.3.8). */
import { type PDFDict, type PDFRef, PDFStream } from "@cantoo/pdf-lib";
import type { ReadableFile } from "@/types/ports";
import type { Chunks } from "./bytes";
import type { StreamCipher } from "./security/ciphers";

const FIRST_CHUNK_BYTES = 16_384;
const COPY_CHUNK_BYTES = 1_048_576;

export interface FileRange {
  file: Pick<ReadableFile, "read">;
  offset: number;
  length: number;
}

export class FileStream extends PDFStream {
  constructor(
    dict: PDFDict,
    readonly range: FileRange,
    /** Set when the stored bytes are encrypted; `owner` went into their key. */
    readonly encryption?: { cipher: StreamCipher; owner: PDFRef },
  ) {
    super(dict);
  }

  override getContentsSize(): number {
    return this.range.length;
  }
}

/** The first chunk is small, as many readers want no more than a header. */
export function* rangeChunks({ file, offset, length }: FileRange): Chunks {
  for (
    let done = 0, size = FIRST_CHUNK_BYTES;
    done < length;
    done += size, size = COPY_CHUNK_BYTES
  ) {
    yield file.read(offset + done, Math.min(size, length - done));
  }
}

/** The stream's bytes decrypted, with its filters still applied. */
export function plainChunks(stream: PDFStream): Chunks {
  if (!(stream instanceof FileStream)) {
    return [stream.getContents()];
  }
  const stored = rangeChunks(stream.range);
  return stream.encryption?.cipher.decrypt(stored) ?? stored;
}

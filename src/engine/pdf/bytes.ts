/** Bytes as text and as chunks, and buffers that spare the Files port many small calls. */
import { mergeUint8Arrays, typedArrayFor } from "@cantoo/pdf-lib";
import type { ReadableFile, WritableFile } from "@/types/ports";
import type { Pacer } from "./pacer";
import { paced, type Task } from "./task";

export type Chunks = Iterable<Uint8Array>;

const MAX_CALL_ARGUMENTS = 8192;
const BLOCK_BYTES = 16_384;
const CACHED_BLOCKS = 128;
const WRITE_BUFFER_BYTES = 262_144;

/** One character for each byte, so that regular expressions can do the searching. */
export function latin1(bytes: Uint8Array): string {
  if (bytes.length <= MAX_CALL_ARGUMENTS) {
    return Reflect.apply(String.fromCharCode, null, bytes);
  }
  let text = "";
  for (let start = 0; start < bytes.length; start += MAX_CALL_ARGUMENTS) {
    text += latin1(bytes.subarray(start, start + MAX_CALL_ARGUMENTS));
  }
  return text;
}

/** The reverse of `latin1`, a piece at a time. */
export function* textChunks(text: string): Chunks {
  for (let start = 0; start < text.length; start += BLOCK_BYTES) {
    yield typedArrayFor(text.slice(start, start + BLOCK_BYTES));
  }
}

export function* inPieces(chunks: Chunks, size: number): Chunks {
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += size) {
      yield chunk.subarray(start, start + size);
    }
  }
}

export function* gathered(chunks: Chunks): Task<Uint8Array> {
  const all: Uint8Array[] = [];
  for (const chunk of chunks) {
    all.push(chunk);
    yield;
  }
  return mergeUint8Arrays(all);
}

export function collect(chunks: Chunks, pacer: Pacer): Promise<Uint8Array> {
  return paced(gathered(chunks), pacer);
}

/** The first `length` bytes, without reading on. */
export function head(chunks: Chunks, length: number): Uint8Array {
  const first: Uint8Array[] = [];
  let missing = length;
  for (const chunk of chunks) {
    first.push(chunk.subarray(0, missing));
    missing -= chunk.length;
    if (missing <= 0) {
      break;
    }
  }
  return mergeUint8Arrays(first);
}

export function withReadCache(file: ReadableFile): ReadableFile {
  const blocks = new Map<number, Uint8Array>();
  function block(number: number): Uint8Array {
    let bytes = blocks.get(number);
    if (!bytes) {
      if (blocks.size === CACHED_BLOCKS) {
        blocks.clear();
      }
      const offset = number * BLOCK_BYTES;
      // Blocks overlap, so that any read of a block's length or less lies within one.
      bytes = file.read(offset, Math.min(2 * BLOCK_BYTES, file.size - offset));
      blocks.set(number, bytes);
    }
    return bytes;
  }
  return {
    size: file.size,
    close: () => file.close(),
    read(offset, length) {
      if (offset < 0 || offset >= file.size || length <= 0) {
        return new Uint8Array(0);
      }
      if (length > BLOCK_BYTES) {
        return file.read(offset, Math.min(length, file.size - offset));
      }
      const start = offset % BLOCK_BYTES;
      return block((offset - start) / BLOCK_BYTES).subarray(start, start + length);
    },
  };
}

export function withWriteBuffer(file: WritableFile): WritableFile {
  let waiting: Uint8Array[] = [];
  let waitingBytes = 0;
  function flush(): void {
    const bytes = mergeUint8Arrays(waiting);
    waiting = [];
    waitingBytes = 0;
    if (bytes.length > 0) {
      file.write(bytes);
    }
  }
  return {
    write(bytes) {
      if (waitingBytes + bytes.length > WRITE_BUFFER_BYTES) {
        flush();
      }
      if (bytes.length >= WRITE_BUFFER_BYTES) {
        return file.write(bytes);
      }
      waiting.push(bytes);
      waitingBytes += bytes.length;
    },
    close() {
      try {
        flush();
      } finally {
        file.close();
      }
    },
  };
}

/** The Files port in memory, since a Hermes VM has no files. */
import { PrepError } from "@/types/errors";
import type { Files } from "@/types/ports";

export interface MemoryFiles extends Files {
  bytesOf(path: string): Uint8Array;
  snapshot(): Record<string, Uint8Array>;
}

export function memoryFiles(initial: Record<string, Uint8Array>): MemoryFiles {
  const stored = new Map(Object.entries(initial).map(([path, bytes]) => [path, { bytes }]));
  const inside = (folder: string): string[] =>
    [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));

  function existing(path: string): { bytes: Uint8Array } {
    const file = stored.get(path);
    if (!file) {
      throw new PrepError("FileMissing", path);
    }
    return file;
  }

  function add(path: string, file: { bytes: Uint8Array }): void {
    if (stored.has(path)) {
      throw new PrepError("FileAccessFailed", `${path} exists`);
    }
    stored.set(path, file);
  }

  function handle(): { check(): void; close(): void } {
    let isOpen = true;
    return {
      check() {
        if (!isOpen) {
          throw new PrepError("FileAccessFailed", "The file is closed");
        }
      },
      close: () => void (isOpen = false),
    };
  }

  return {
    bytesOf: (path) => existing(path).bytes,
    snapshot: () => Object.fromEntries([...stored].map(([path, { bytes }]) => [path, bytes])),

    async openRead(path) {
      const { bytes } = existing(path);
      const { check, close } = handle();
      return {
        size: bytes.length,
        read(offset, length) {
          check();
          return bytes.slice(offset, offset + length);
        },
        close,
      };
    },

    async openWrite(path) {
      let room = new Uint8Array(0);
      const file = { bytes: room };
      add(path, file);
      const { check, close } = handle();
      return {
        write(bytes) {
          check();
          const size = file.bytes.length + bytes.length;
          if (size > room.length) {
            room = new Uint8Array(size * 2);
            room.set(file.bytes);
          }
          room.set(bytes, file.bytes.length);
          file.bytes = room.subarray(0, size);
        },
        close,
      };
    },

    async move(from, to) {
      add(to, existing(from));
      stored.delete(from);
    },

    async remove(path) {
      for (const gone of [path, ...inside(path)]) {
        stored.delete(gone);
      }
    },

    list: async (folder) => [
      ...new Set(inside(folder).map((path) => path.slice(folder.length + 1).replace(/\/.*/, ""))),
    ],
    size: async (path) => stored.get(path)?.bytes.length ?? null,
    freeBytes: async () => null,
  };
}

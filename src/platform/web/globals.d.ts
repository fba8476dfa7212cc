/** What TypeScript's DOM library leaves out: a worker's file APIs, and Expo's worker bundling. */
declare class FileReaderSync {
  readAsArrayBuffer(blob: Blob): ArrayBuffer;
}

interface FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ write(bytes: Uint8Array): number; close(): void }>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

declare namespace NodeJS {
  interface Require {
    /** Bundles a module as a worker's script, and gives the script's address. */
    unstable_resolveWorker(module: string): string;
  }
}

/** What TypeScript's DOM library leaves out: a worker's file APIs, and Expo's worker bundling. */
interface FileSystemSyncAccessHandle {
  getSize(): number;
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array): number;
  close(): void;
}

interface FileSystemFileHandle {
  createSyncAccessHandle(): Promise<FileSystemSyncAccessHandle>;
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

declare namespace NodeJS {
  interface Require {
    /** Bundles a module as a worker's script, and gives the script's address. */
    unstable_resolveWorker(module: string): string;
  }
}

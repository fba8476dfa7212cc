/**
 * Stands in for the Swift and Kotlin of expo-file-system, over a real temporary folder. It is
 * written from their source, and refuses what either of them refuses.
 */
import fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const isAndroid = process.env.EXPO_OS === "android";
/** All that java.net.URI takes in a path. */
const JAVA_URI = /^([\w\-!.~'()*,;:$&+=/@]|%[\dA-F]{2})*$/i;

export const container = fs.mkdtempSync(join(tmpdir(), "phone-"));
/** iOS can free `purgeableBytes` for a write, and does so when it must. */
export const disk = { freeBytes: 10e9 as number | null, purgeableBytes: 0, openHandles: 0 };
/** Android's providers: a content address, and the file behind it. A pipe has no length. */
export const providers = new Map<string, { path: string; isPipe?: boolean; name?: string }>();

export function pathOf(uri: string): string {
  if (isAndroid && !JAVA_URI.test(uri)) {
    throw new Error(`URISyntaxException: ${uri}`);
  }
  return providers.get(uri)?.path ?? fileURLToPath(uri).replace(/\/$/, "");
}

const uncountedBuffers = new WeakSet<ArrayBufferLike>();

/** Android returns bytes in an ordinary array, and iOS in memory that the collector does not count. */
export function fromNative(bytes: Uint8Array): Uint8Array {
  const returned = new Uint8Array(bytes);
  if (!isAndroid) {
    uncountedBuffers.add(returned.buffer);
  }
  return returned;
}

export const isUncounted = (bytes: Uint8Array) => uncountedBuffers.has(bytes.buffer);

function folderUri(name: string): string {
  fs.mkdirSync(join(container, name), { recursive: true });
  return `${pathToFileURL(join(container, name)).href}/`;
}

function spend(bytes: number): void {
  if (disk.freeBytes === null) {
    return;
  }
  disk.freeBytes = Math.max(0, disk.freeBytes - bytes);
  if (disk.freeBytes > 0) {
    return;
  }
  throw new Error(isAndroid ? "write failed: ENOSPC" : "L’espace disponible est insuffisant.");
}

class Handle {
  offset = 0;

  constructor(private descriptor: number) {
    disk.openHandles++;
  }

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return fromNative(bytes.subarray(0, count));
  }

  writeBytes(bytes: Uint8Array): void {
    if (bytes[Symbol.toStringTag] !== "Uint8Array") {
      throw new Error("Not a Uint8Array");
    }
    spend(bytes.length);
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
    this.descriptor = -1;
    disk.openHandles--;
  }
}

class Entry {
  constructor(public uri: string) {}

  validatePath(): void {}

  protected stat(): fs.Stats | undefined {
    return fs.statSync(pathOf(this.uri), { throwIfNoEntry: false });
  }

  delete(): void {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get exists(): boolean {
    return this.stat()?.isFile() ?? false;
  }

  get size(): number | null {
    return this.stat()?.size ?? null;
  }

  create({ intermediates = false } = {}): void {
    if (intermediates) {
      fs.mkdirSync(dirname(pathOf(this.uri)), { recursive: true });
    }
    fs.writeFileSync(pathOf(this.uri), "", { flag: "wx" });
  }

  /** As on iOS, no mode makes a missing file. */
  open(mode: string): Handle {
    return new Handle(fs.openSync(pathOf(this.uri), mode === "r" ? "r" : "r+"));
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }

  /** A full disk leaves what was copied so far. Android copies a pipe's length, 0, and succeeds. */
  async copy(to: Entry): Promise<void> {
    if (providers.get(this.uri)?.isPipe) {
      return fs.writeFileSync(pathOf(to.uri), "");
    }
    fs.copyFileSync(pathOf(this.uri), pathOf(to.uri), fs.constants.COPYFILE_EXCL);
    spend(this.size!);
  }

  async move(to: Entry): Promise<void> {
    fs.linkSync(pathOf(this.uri), pathOf(to.uri));
    this.delete();
    this.uri = to.uri;
  }
}

class FileSystemDirectory extends Entry {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, "/"));
  }

  get exists(): boolean {
    return this.stat()?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) {
      throw new Error("It already exists");
    }
    if (!this.exists) {
      fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
    }
  }

  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURIComponent(entry.name),
    }));
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: folderUri("Documents"),
  cacheDirectory: folderUri("Caches"),
  get availableDiskSpace() {
    return disk.freeBytes && disk.freeBytes - (isAndroid ? 0 : disk.purgeableBytes);
  },
};

export const nativeLegacyFileSystem = {
  async copyAsync({ from, to }: { from: string; to: string }): Promise<void> {
    fs.copyFileSync(pathOf(from), pathOf(to));
    spend(fs.statSync(pathOf(to)).size);
  },
  async getFreeDiskStorageAsync(): Promise<number> {
    if (disk.freeBytes === null) {
      throw Object.assign(new Error("Unable to determine free disk storage capacity"), {
        code: "ERR_CANNOT_DETERMINE_DISK_CAPACITY",
      });
    }
    return disk.freeBytes;
  },
};

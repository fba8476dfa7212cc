/**
 * An access handle reads much faster than a blob's slice, but locks its file. So the
 * readers of a file share one, and give it up when the file is removed.
 */
interface Shared {
  opening: Promise<FileSystemSyncAccessHandle>;
  readers: number;
}

const sharedByPath = new Map<string, Shared>();

export async function borrow(
  path: string,
  open: () => Promise<FileSystemSyncAccessHandle>,
): Promise<{ access: FileSystemSyncAccessHandle; release(): void }> {
  const shared = sharedByPath.get(path) ?? { opening: open(), readers: 0 };
  const forget = (): void => {
    if (sharedByPath.get(path) === shared) {
      sharedByPath.delete(path);
    }
  };
  sharedByPath.set(path, shared);
  shared.readers++;
  const access = await shared.opening.catch((thrown: unknown) => {
    forget();
    throw thrown;
  });
  return {
    access,
    release() {
      if (--shared.readers > 0) {
        return;
      }
      forget();
      access.close();
    },
  };
}

/** Closes the handles of a file, or of all the files in a folder. */
export async function evict(path: string): Promise<void> {
  const within = [...sharedByPath].filter(([open]) => `${open}/`.startsWith(`${path}/`));
  for (const [open] of within) {
    sharedByPath.delete(open);
  }
  await Promise.allSettled(within.map(async ([, { opening }]) => (await opening).close()));
}

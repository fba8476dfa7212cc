/** A file's address on iOS and Android, and the link that announces a share on Android. */
const FILE_LINK = /^(file|content):|^[^/]+\/\/expo-sharing/;

/** The device receives these files. Routing their links would leave the screen, and cancel a job. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!FILE_LINK.test(path)) {
    return path;
  }
  return initial ? "/" : null;
}

/**
 * iOS returns bytes in memory that the collector does not count, so such arrays could pile up to a
 * file's size. An ordinary copy is counted, and brings on the collection that frees both.
 */
export function countedCopy(nativeBytes: Uint8Array): Uint8Array {
  return new Uint8Array(nativeBytes);
}

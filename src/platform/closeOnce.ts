/** Makes a second `close` harmless. In Node it could close another file, and on iOS it throws. */
export function closeOnce(close: () => void): () => void {
  let isOpen = true;
  return () => {
    if (!isOpen) {
      return;
    }
    isOpen = false;
    close();
  };
}

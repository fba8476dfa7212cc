/** Takes a file that is dropped anywhere: left to itself, the browser would open it over the app. */
export function watchDrops(onDrop: (file: File) => void): () => void {
  const accept = (event: DragEvent): void => {
    if (event.dataTransfer?.types.includes("Files")) {
      event.preventDefault();
    }
  };
  const take = (event: DragEvent): void => {
    accept(event);
    // As in the picker, one file at a time.
    const files = [...(event.dataTransfer?.files ?? [])];
    const file = files.find(({ type }) => type === "application/pdf") ?? files[0];
    if (file) {
      onDrop(file);
    }
  };
  const watch = new AbortController();
  addEventListener("dragover", accept, { signal: watch.signal });
  addEventListener("drop", take, { signal: watch.signal });
  return () => watch.abort();
}

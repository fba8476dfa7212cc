import { createPdfEngine } from "@/engine/pdfEngine";
import type { ComparedCopy } from "@/types/comparison";
import type { Ports } from "@/types/ports";

/** Both sides of the page that changes most. */
export async function firstChange(
  ports: Ports,
  { path, copy }: { path: string; copy: ComparedCopy },
) {
  const { signal } = new AbortController();
  const { mostChangedPage, draw, close } = await createPdfEngine(ports).openComparison(
    { path },
    copy,
    signal,
  );
  const sides = [
    await draw(mostChangedPage!, "original", signal),
    await draw(mostChangedPage!, "copy", signal),
  ];
  const stop = new AbortController();
  const dropped = draw(0, "original", stop.signal).catch(({ name }) => name);
  stop.abort();
  const result = { mostChangedPage, sides, dropped: await dropped };
  await close();
  return result;
}

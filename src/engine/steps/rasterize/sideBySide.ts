import type { Workbench } from "@/engine/workbench/workbench";

/**
 * Works through the items in order, as many at once as the rasterizer can use. The first failure
 * stops the rest, and is thrown only once they have all let go of their files.
 */
export async function sideBySide<Item>(
  { pdf: { pacer }, ports }: Workbench,
  items: Item[],
  work: (item: Item, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const failures: unknown[] = [];
  const queue = [...items].reverse();
  async function lane(): Promise<void> {
    try {
      for (let item; failures.length === 0 && (item = queue.pop());) {
        await pacer.rest();
        await work(item, controller.signal);
      }
    } catch (error) {
      failures.push(error);
      stop();
    }
  }
  pacer.signal.addEventListener("abort", stop);
  await Promise.all(Array.from({ length: ports.rasterizer.concurrency }, lane));
  pacer.signal.removeEventListener("abort", stop);
  if (failures.length > 0) {
    throw failures[0];
  }
}

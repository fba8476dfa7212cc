import { Interrupted, type Workbench } from "@/engine/workbench/workbench";
import { PrepError } from "@/types/errors";

/**
 * Works through the items in order, as many at once as the rasterizer can use. `work` may give
 * more items. The first failure stops the rest, and is thrown only once they have all let go of
 * their files. A checkpoint lets those under way finish.
 */
export async function sideBySide<Item>(
  { pdf: { pacer }, ports }: Workbench,
  items: Item[],
  work: (item: Item, signal: AbortSignal) => Promise<Item[]> | Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const failures: unknown[] = [];
  const queue = [...items];
  const running = new Set<Promise<unknown>>();
  async function workOn(item: Item): Promise<void> {
    try {
      await pacer.rest();
      queue.push(...((await work(item, controller.signal)) ?? []));
    } catch (error) {
      failures.push(error);
      if (!(error instanceof Interrupted)) {
        stop();
      }
    }
  }
  pacer.signal.addEventListener("abort", stop);
  let next = 0;
  const hasMore = (): boolean => failures.length === 0 && next < queue.length;
  while (hasMore() || running.size > 0) {
    if (hasMore() && running.size < ports.rasterizer.concurrency) {
      const task: Promise<unknown> = workOn(queue[next++] as Item).then(() => running.delete(task));
      running.add(task);
    } else {
      await Promise.race([...running]);
    }
  }
  pacer.signal.removeEventListener("abort", stop);
  if (failures.length > 0) {
    throw failures.find((failure) => PrepError.from(failure).name !== "Cancelled") ?? failures[0];
  }
}

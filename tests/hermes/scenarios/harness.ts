/** Trials of the harness itself. */
import type { Ports } from "@/types/ports";
import { supplied } from "../vm/olderVm";

const isHermes = "HermesInternal" in globalThis;

export const suppliedNames = (): string[] => supplied;

export const sortedKeys = (): unknown => Uint32Array.from(new Set([2, 1]).keys()).sort();

/** Asks for a page's pixels at two sizes, on Hermes in the other order. Gives their corners. */
export async function pixels({ rasterizer }: Ports, path: string): Promise<unknown> {
  const { signal } = new AbortController();
  const widths = [1654, 827];
  const corners: Record<number, unknown> = {};
  for (const width of isHermes ? widths.reverse() : widths) {
    const drawn = await rasterizer.renderPixels({ path, width, height: width }, signal);
    corners[width] = [drawn.length, [...drawn.subarray(0, 3)], [...drawn.subarray(-4, -1)]];
  }
  return corners;
}

export async function ownPicture({ rasterizer }: Ports, path: string): Promise<unknown> {
  const request = { path, width: isHermes ? 10 : 20, height: 10 };
  return rasterizer.renderPixels(request, new AbortController().signal).catch((error) => error);
}

/** Holds the thread for each of these times, with a rest between them. */
export async function pauses(_: Ports, timesMs: number[]): Promise<void> {
  for (const timeMs of timesMs) {
    const end = Date.now() + timeMs;
    while (Date.now() < end) {
      await Promise.resolve();
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

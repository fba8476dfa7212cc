import type { BrowserContextOptions } from "playwright-core";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { openSite, type Site } from "./site";
import { PATIENCE_MS, type Visitor } from "./visitor";

/** Chromium's built-in viewer loads its own parts from these. */
const PDF_VIEWER = ["chrome-extension://", "chrome://"];

export const eventually = <Value>(read: () => Promise<Value>) =>
  expect.poll(read, { timeout: PATIENCE_MS });

/** Every visit fails its test on an uncaught error, or on a request beyond the app's own files. */
export function visits(): (options?: BrowserContextOptions) => Promise<Visitor> {
  let site: Site;
  beforeAll(async () => {
    site = await openSite();
  });
  afterAll(() => site.close());

  return async (options) => {
    const visitor = await site.visit(options);
    const own = [visitor.origin, `blob:${visitor.origin}`, "data:", ...PDF_VIEWER];
    onTestFinished(async () => {
      await visitor.page.context().close();
      expect(visitor.crashes).toEqual([]);
      expect(visitor.requests.filter((url) => !own.some((start) => url.startsWith(start)))).toEqual(
        [],
      );
    });
    return visitor;
  };
}

/** What a test sees and does behind the screens. */
import type { Page } from "playwright-core";
import type { JobRecord } from "@/store/storage";

/** Oldest first. */
export async function storedJobs(page: Page): Promise<JobRecord[]> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return entries
    .filter(([key]) => key.startsWith("job/"))
    .map(([, text]): JobRecord => JSON.parse(text).value)
    .sort((a, b) => a.job.createdAt.localeCompare(b.job.createdAt));
}

/** The path of every file in the app's folder. */
export function storedFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const paths: string[] = [];
    const folders = [{ path: "", handle: await navigator.storage.getDirectory() }];
    for (const { path, handle } of folders) {
      for await (const [name, entry] of handle.entries()) {
        if (entry.kind === "file") {
          paths.push(path + name);
        } else {
          folders.push({ path: `${path}${name}/`, handle: entry });
        }
      }
    }
    return paths.sort();
  });
}

export function sourceChecksum(page: Page, { source }: JobRecord): Promise<string> {
  return page.evaluate(async (name) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("sources");
    const file = await (await folder.getFileHandle(name)).getFile();
    const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", await file.arrayBuffer()));
    return [...digest].map((byte) => byte.toString(16).padStart(2, "0")).join("");
  }, `${source.id}.pdf`);
}

/** Acts from inside the page once the bar has moved, so no job can finish first. */
export function midJob(page: Page, action: "cancel" | "reload" | "back"): Promise<void> {
  return page.evaluate((action) => {
    new MutationObserver((_, observer) => {
      if (
        !document.querySelector(
          '[role="progressbar"][aria-valuemax="100"]:not([aria-valuenow="0"])',
        )
      ) {
        return;
      }
      observer.disconnect();
      if (action === "reload") {
        location.reload();
      } else if (action === "back") {
        history.back();
      } else {
        [...document.querySelectorAll("button")].find((b) => b.innerText === "Cancel")?.click();
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  }, action);
}

/** Keeps the next job from reaching the engine, so that Processing can be looked at. */
export async function holdNextJob(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const post = MessagePort.prototype.postMessage;
    MessagePort.prototype.postMessage = function (
      this: MessagePort,
      ...call: Parameters<typeof post>
    ) {
      if (call[0]?.path?.[0] !== "run") {
        return post.apply(this, call);
      }
      MessagePort.prototype.postMessage = post;
      addEventListener("release-job", () => post.apply(this, call), { once: true });
    } as typeof post;
  });
  return () => page.evaluate(() => void dispatchEvent(new Event("release-job")));
}

import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { holdNextJob } from "./support/browserStorage";
import { letter } from "./support/documents";
import type { Visitor } from "./support/visitor";
import { eventually, visits } from "./support/visits";

const visit = visits();
const LONG = "Tenancy agreement with annexes for the flat on the second floor, signed copy";

/** One real job, and older ones that differ from it only in the end of their names. */
async function visitWithJobs(count: number): Promise<Visitor> {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  await user.run();
  await user.page.evaluate(
    ([count, name]) => {
      const [, text] = Object.entries<string>(localStorage).find(([key]) => /^job/.test(key))!;
      for (let number = 1; number <= count; number++) {
        const stored = JSON.parse(text);
        const { job, source } = stored.value;
        Object.assign(job, { id: `${number}`, createdAt: new Date(1e12 - number).toISOString() });
        source.originalName = `${name} ${number}.pdf`;
        localStorage.setItem(`job/${job.id}/${source.id}`, JSON.stringify(stored));
      }
    },
    [count, LONG] as const,
  );
  await user.open("history");
  return user;
}

/** Scrolls the list to `top`, and gives its height at each of the frames that follow. */
function heightsAt(page: Page, top: number): Promise<number[]> {
  return page.evaluate(async (top) => {
    const list = [...document.querySelectorAll("div")].find(
      (view) => view.checkVisibility() && getComputedStyle(view).overflowY === "auto",
    )!;
    list.scrollTop = top;
    const heights: number[] = [];
    while (heights.length < 8) {
      await new Promise((resolve) => setTimeout(resolve, 60));
      heights.push(list.scrollHeight);
    }
    return heights;
  }, top);
}

test("a long History never shrinks as it scrolls, and shows a new job at its top", async () => {
  const user = await visitWithJobs(150);
  const heights: number[] = [];
  for (let top = 0; top <= 16_000; top += 1_000) {
    heights.push(...(await heightsAt(user.page, top)));
  }
  expect(heights).toEqual(heights.toSorted((a, b) => a - b));

  await user.tap("Home", "tab");
  await user.openOptions("Remove Metadata", await letter());
  await user.run();
  await user.tap("Done");
  const newest = user.text(/^Remove Metadata · /);
  await eventually(async () => (await newest.boundingBox())?.y).toBeGreaterThan(0);
});

test("rows show the ends of their names, and one is open at a time", async () => {
  const user = await visitWithJobs(3);
  const rows = [1, 2].map((number) => user.text(`${LONG} ${number}.pdf`));
  expect(await rows[0].evaluate((name) => name.scrollHeight - name.clientHeight)).toBe(0);

  const isOpen = async () =>
    Promise.all(rows.map(async (row) => (await row.boundingBox())!.x < 50));
  await user.swipe(rows[0], 120);
  await eventually(isOpen).toEqual([true, false]);
  await user.swipe(rows[1], 120);
  await eventually(isOpen).toEqual([false, true]);
});

test("closing the Result of a retry leads to History", async () => {
  const user = await visit();
  await user.openOptions("Flatten", await letter());
  await holdNextJob(user.page);
  await user.tap("Run");
  await user.control("Cancel").waitFor();
  await user.open("");
  await user.sees("letter.pdf", "Try again");
  await user.tap("History", "tab");
  await user.tap(/Flatten · Failed/);
  await user.tap("Try again");
  await user.run();
  await user.tap("Close");
  await user.sees("Flatten · Failed");
});

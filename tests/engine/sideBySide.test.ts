import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { sideBySide } from "@/engine/steps/rasterize/sideBySide";
import { withScratch } from "@/engine/workbench/workbench";
import { ports } from "../support/engine";

const twoAtOnce = { ...ports, rasterizer: { ...ports.rasterizer, concurrency: 2 } };
const onBench = (work) =>
  withScratch(twoAtOnce, undefined, (scratch) =>
    work({ pdf: { pacer: scratch.pacer }, ports: twoAtOnce, scratch }),
  );

test("work that an item gives is done while a slower item is still under way", async () => {
  const done = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await onBench((bench) =>
    sideBySide(bench, ["slow", "first"], async (item) => {
      await (item === "slow" ? held : item === "third" && release());
      done.push(item);
      return { first: ["second"], second: ["third"] }[item];
    }),
  );
  expect(done.slice(0, 2)).toEqual(["first", "second"]);
  expect(done).toHaveLength(4);
});

test("the bands of several images together are no more than the rasterizer takes", async () => {
  let [open, most] = [0, 0];
  async function draw() {
    most = Math.max(most, ++open);
    await sleep(5);
    open--;
  }
  await onBench((bench) =>
    sideBySide(bench, [1, 2], () =>
      sideBySide(bench, [1, 2], () => bench.scratch.stage("pdf", async () => {}, draw)),
    ),
  );
  expect(most).toBe(2);
});

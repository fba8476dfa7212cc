/** Turns pages into pictures. */
import type { Step, Workbench } from "@/engine/steps/workbench";
import { DAMAGED_PAGE_RULE, type PictureRule } from "@/rules/presets";
import { PrepError } from "@/types/errors";
import { type Candidate, findCandidates, mostTelling } from "./candidates";
import { makePicture } from "./picture";
import { leastJpegBytes, pixelsFor } from "./pixels";
import { replacePages, type StoredPicture } from "./replacePages";
import { sideBySide } from "./sideBySide";

/** The copy can no longer come out smaller than its source. */
export class NoGain extends Error {}

export interface Rasterizing {
  rule: PictureRule;
  keepSmallerPages: boolean;
  /** Throws NoGain as soon as the pictures alone reach this size. */
  budgetBytes: number;
}

export function rasterize(rasterizing: Rasterizing): Step {
  return async (bench) =>
    rasterizeCandidates(bench, await findCandidates(bench, rasterizing.rule.pages), rasterizing);
}

export function rasterizeDamagedPages({ allowRasterize }: { allowRasterize: boolean }): Step {
  return async (bench) => {
    const { damagedPages } = bench;
    if (!damagedPages[0]) return;
    const firstPage = String(damagedPages[0].index + 1);
    if (!allowRasterize) throw new PrepError("RasterizeNotAllowed", firstPage);
    const candidates = await findCandidates(bench, "all", damagedPages);
    await rasterizeCandidates(bench, candidates, {
      rule: DAMAGED_PAGE_RULE,
      keepSmallerPages: false,
      budgetBytes: Infinity,
    });
    if (bench.pictures.pageCount < damagedPages.length)
      throw new PrepError("PageDamaged", firstPage);
    bench.limitations.add("damagedPagesPictured");
  };
}

export async function rasterizeCandidates(
  bench: Workbench,
  candidates: Candidate[],
  { rule, keepSmallerPages, budgetBytes }: Rasterizing,
): Promise<void> {
  const staysAt = (candidate: Candidate, pictureBytes: number): boolean =>
    keepSmallerPages && candidate.weight <= pictureBytes;
  const todo = candidates.filter(
    (candidate) => !staysAt(candidate, leastJpegBytes(pixelsFor(candidate, rule.dpi))),
  );
  if (todo.length === 0) return;

  const stored = new Map<Candidate, StoredPicture>();
  let [done, spentBytes] = [0, 0];
  await bench.scratch.spool((append) =>
    sideBySide(bench, todo, async (candidate, signal) => {
      const { jpeg, layout } = await makePicture(bench, candidate, rule, signal);
      if (!staysAt(candidate, jpeg.length)) {
        spentBytes += jpeg.length;
        if (spentBytes >= budgetBytes) throw new NoGain();
        stored.set(candidate, { range: await append([jpeg]), layout });
      }
      done++;
      bench.report(done / todo.length, todo[done]?.page ?? bench.pdf.pages.at(-1));
    }),
  );
  await replacePages(bench, stored);
  const pictured = todo.filter((candidate) => stored.has(candidate));
  bench.pictures.samplePage = mostTelling(pictured, keepSmallerPages)?.page.index ?? null;
}

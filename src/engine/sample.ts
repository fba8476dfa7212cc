/** Enlarges the same piece of a page before and after it becomes a picture. */
import { PRESET_RULES } from "@/rules/presets";
import type { PdfSource, Sample, SampleSubject } from "@/types/engine";
import type { Page } from "./pdf/document";
import {
  type Box,
  fit,
  heightOf,
  intersect,
  isEmpty,
  type Matrix,
  multiply,
  pageBox,
  quarterTurns,
  transformBox,
  turnClockwise,
  widthOf,
} from "./pdf/geometry";
import { surveyPage } from "./pdf/survey";
import { deduplicate } from "./steps/deduplicate";
import { pruneResources } from "./steps/pruneResources";
import { type Candidate, findCandidates, mostTelling } from "./steps/rasterize/candidates";
import { rasterizeCandidates } from "./steps/rasterize/rasterize";
import { sideBySide } from "./steps/rasterize/sideBySide";
import { renderView, type View } from "./steps/rasterize/staging";
import { openWorkbench, type Workbench } from "./steps/workbench";

const SIZE = { width: 600, height: 400, quality: 0.92 };
/** Of the page's short side: 4 cm of A4, a few words across. */
const PIECE_WIDTH = 0.19;
/** Where print usually is, as shares of the displayed page from its top left. */
const SPOTS = [
  [0.2, 0.1],
  [0.3, 0.33],
  [0.7, 0.25],
  [0.5, 0.5],
  [0.3, 0.72],
  [0.7, 0.8],
] as const;

export async function sample(
  bench: Workbench,
  source: PdfSource,
  subject: SampleSubject,
): Promise<Sample | null> {
  await pruneResources(bench);
  const after =
    "preset" in subject
      ? await inAdvance(bench, subject)
      : await fromOutput(bench, source, subject);
  if (!after) return null;

  const { page, overlay } = after.candidate;
  const pieces = await piecesWithPrint(bench, page);
  const views = pieces.map((matrix) => ({ page, overlay: overlay.form, ...SIZE, matrix }));
  const before = await busiestPiece(bench, views);
  const pictured = await after.pictured();
  if (!before || !pictured) return null;
  const view = { ...before.view, page: pictured.page, overlay: undefined };
  const jpeg = await renderView(pictured.bench, view, bench.pdf.pacer.signal);
  return {
    pageNumber: page.index + 1,
    width: SIZE.width,
    height: SIZE.height,
    before: before.jpeg,
    after: jpeg,
  };
}

interface After {
  candidate: Candidate;
  /** May replace the candidate's page, so it is called once the original has been rendered. */
  pictured(): Promise<{ bench: Workbench; page: Page } | undefined>;
}

async function inAdvance(
  bench: Workbench,
  { preset, keepSmallerPages }: Extract<SampleSubject, { preset: unknown }>,
): Promise<After | undefined> {
  const rule = PRESET_RULES[preset].picture;
  if (!rule) return undefined;
  await deduplicate(bench);
  const candidate = mostTelling(await findCandidates(bench, rule.pages), keepSmallerPages);
  if (!candidate) return undefined;
  return {
    candidate,
    async pictured() {
      await rasterizeCandidates(bench, [candidate], {
        rule,
        keepSmallerPages,
        budgetBytes: Infinity,
      });
      return bench.pictures.pageCount > 0 ? { bench, page: candidate.page } : undefined;
    },
  };
}

async function fromOutput(
  bench: Workbench,
  source: PdfSource,
  { outputPath, page: index }: Extract<SampleSubject, { outputPath: unknown }>,
): Promise<After | undefined> {
  const [candidate] = await findCandidates(bench, "all", bench.pdf.pages.slice(index, index + 1));
  const output = await openWorkbench(bench.ports, bench.scratch, { ...source, path: outputPath });
  const page = output.pdf.pages[index];
  return candidate && page && { candidate, pictured: async () => ({ bench: output, page }) };
}

/** A photo would win for detail, so on a page with words of its own the photos are passed over. */
async function piecesWithPrint({ pdf }: Workbench, page: Page): Promise<Matrix[]> {
  const { images, characters, invisibleCharacters } = await surveyPage(pdf, page);
  const pieces = SPOTS.map((spot) => zoomOn(page, spot));
  const frame: Box = [0, 0, SIZE.width, SIZE.height];
  const clear = pieces.filter((matrix) =>
    images.every(({ box }) => isEmpty(intersect(transformBox(box, matrix), frame))),
  );
  return characters > invisibleCharacters && clear.length > 0 ? clear : pieces;
}

function zoomOn(page: Page, [across, down]: readonly [number, number]): Matrix {
  const turn = turnClockwise(quarterTurns(page.dict));
  const shown = transformBox(pageBox(page.dict), turn);
  const halfWidth = (Math.min(widthOf(shown), heightOf(shown)) * PIECE_WIDTH) / 2;
  const halfHeight = (halfWidth * SIZE.height) / SIZE.width;
  const [x, y] = [shown[0] + across * widthOf(shown), shown[3] - down * heightOf(shown)];
  return multiply(
    turn,
    fit(
      [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight],
      [0, 0, SIZE.width, SIZE.height],
    ),
  );
}

/** The piece with the finest detail makes the largest JPEG. */
async function busiestPiece(
  bench: Workbench,
  views: View[],
): Promise<{ view: View; jpeg: Uint8Array } | undefined> {
  const pieces: { view: View; jpeg: Uint8Array }[] = [];
  await sideBySide(bench, views, async (view, signal) => {
    pieces.push({ view, jpeg: await renderView(bench, view, signal) });
  });
  return pieces.sort((a, b) => a.jpeg.length - b.jpeg.length).at(-1);
}

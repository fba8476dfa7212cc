/**
 * Works out each preset's size. A few pages of each class are really rendered, and stand for the
 * pages of like weight; all else is counted by the writer, without being written.
 */
import { type PictureRule, PRESET_RULES } from "@/rules/presets";
import type { Forecast, PresetForecast } from "@/types/forecast";
import { PRESETS } from "@/types/vocabulary";
import { IDENTITY } from "./pdf/geometry";
import { writeDocument } from "./pdf/writer";
import { type Candidate, findCandidates } from "./steps/rasterize/candidates";
import { makePicture } from "./steps/rasterize/picture";
import { pixelsFor } from "./steps/rasterize/pixels";
import { replacePages, type StoredPicture } from "./steps/rasterize/replacePages";
import { sideBySide } from "./steps/rasterize/sideBySide";
import type { Workbench } from "./steps/workbench";
import { LOSSLESS } from "./workflows";

const SAMPLES_PER_CLASS = 4;

/** Pages of like weight, and the one in their middle that is rendered. */
interface Stratum {
  sample: Candidate;
  members: Candidate[];
}

export async function forecast(bench: Workbench): Promise<Forecast> {
  for (const step of LOSSLESS) await step(bench);
  const losslessBytes = await writeDocument(bench.pdf, undefined);
  const candidates = await findCandidates(bench, "all");
  const imagePages = candidates.filter((candidate) => candidate.isImagePage);
  const otherPages = candidates.filter((candidate) => !candidate.isImagePage);
  const strata = {
    image: stratify(imagePages),
    all: [...stratify(imagePages), ...stratify(otherPages)],
  };

  const rules = PRESETS.flatMap((preset) => PRESET_RULES[preset].picture ?? []);
  const pictureBytes = new Map(rules.map((rule) => [rule, new Map<Candidate, number>()]));
  const renderings = rules.flatMap((rule) =>
    strata[rule.pages].map((stratum) => ({ rule, ...stratum })),
  );
  await sideBySide(bench, renderings, async ({ rule, sample, members }, signal) => {
    const { jpeg } = await makePicture(bench, sample, rule, signal);
    for (const member of members) {
      pictureBytes
        .get(rule)
        ?.set(member, (jpeg.length * pixelCount(member, rule)) / pixelCount(sample, rule));
    }
  });

  // Pages are replaced for good, so the presets that take fewer of them are counted first.
  const image = await bytesWithout(bench, imagePages, losslessBytes);
  const restBytes = { image, all: await bytesWithout(bench, otherPages, image) };

  function forecastOf(rule: PictureRule | null): PresetForecast {
    const pictures = [...((rule && pictureBytes.get(rule)) ?? [])];
    const bytes = pictures.reduce(
      (sum, [, size]) => sum + size,
      rule ? restBytes[rule.pages] : losslessBytes,
    );
    const savings = pictures.map(([{ weight }, size]) => Math.max(0, weight - size));
    const keeping = savings.includes(0)
      ? savings.reduce((left, saved) => left - saved, losslessBytes)
      : bytes;
    return {
      bytes: Math.round(bytes),
      bytesKeepingSmallerPages: Math.max(0, Math.round(keeping)),
      picturePageCount: pictures.reduce((count, [{ alike }]) => count + alike.size, 0),
      isExact: !rule || strata[rule.pages].length === pictures.length,
    };
  }
  return Object.fromEntries(
    PRESETS.map((preset) => [preset, forecastOf(PRESET_RULES[preset].picture)]),
  ) as Forecast;
}

function stratify(candidates: Candidate[]): Stratum[] {
  const byWeight = [...candidates].sort(
    (a, b) => a.weight / a.alike.size - b.weight / b.alike.size,
  );
  const edge = (index: number): number => Math.round((index * byWeight.length) / SAMPLES_PER_CLASS);
  return Array.from({ length: SAMPLES_PER_CLASS }, (_, index) =>
    byWeight.slice(edge(index), edge(index + 1)),
  ).flatMap((members) => {
    const sample = members[members.length >> 1];
    return sample ? [{ sample, members }] : [];
  });
}

function pixelCount(candidate: Candidate, { dpi }: PictureRule): number {
  const { width, height } = pixelsFor(candidate, dpi);
  return width * height;
}

/** The document's size once these pages are pictures of no bytes. */
async function bytesWithout(
  bench: Workbench,
  candidates: Candidate[],
  bytesSoFar: number,
): Promise<number> {
  if (candidates.length === 0) return bytesSoFar;
  const nothing: StoredPicture = {
    range: { file: { read: () => new Uint8Array(0) }, offset: 0, length: 0 },
    layout: { width: 1000, height: 1000, components: 3, matrix: IDENTITY },
  };
  await replacePages(bench, new Map(candidates.map((candidate) => [candidate, nothing])));
  return writeDocument(bench.pdf, undefined);
}

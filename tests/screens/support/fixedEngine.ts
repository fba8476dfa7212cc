/** The PdfEngine of the screen tests: fixed numbers, and no rendering. */
import { presetSettings } from "@/rules/presets";
import type { PdfEngine, PdfSource } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { FieldChange } from "@/types/fieldChanges";
import type { FitForecast, Forecast } from "@/types/forecast";
import { PICTURE_LOSSES, type Preset, PRESETS } from "@/types/vocabulary";
import type { FakePdf } from "./documents";
import { phone } from "./phone";

const aborted = (signal: AbortSignal): Promise<unknown> =>
  new Promise((resolve) => signal.addEventListener("abort", resolve));

/** A form whose fields will not all be baked as they show. */
export type FakeForm = FakePdf & { fieldChanges?: FieldChange[] };

function open({ path, password }: PdfSource): FakeForm {
  const pdf = phone.files.get(path);
  if (!pdf) {
    throw new PrepError("FileMissing");
  }
  if (pdf.unreadable) {
    throw new PrepError(pdf.unreadable);
  }
  if (pdf.password && pdf.password !== password) {
    throw new PrepError(password ? "PasswordIncorrect" : "PasswordRequired");
  }
  return pdf;
}

function measure({ inspection, shares }: FakePdf, preset: Preset): Forecast[Preset] {
  const { pictures } = presetSettings({ preset, keepSmallerPages: false });
  const share = { all: 1, imagesOnly: inspection.imagePageRatio, none: 0 }[pictures];
  const bytes = Math.round(inspection.sizeBytes * shares[preset]);
  const plain = {
    bytes,
    marginBytes: share === 0 ? 0 : Math.round(bytes / 10),
    picturePageCount: inspection.pageCount * share,
    isExact: share === 0,
    losses: pictures === "all" && inspection.textCharsPerPage > 0 ? ["textLost"] : [],
    shrinksImages: pictures === "imagesOnly" && share < 1 && shares[preset] < shares.best,
  };
  const keeping = pictures === "none" ? bytes : Math.min(bytes, inspection.sizeBytes * shares.best);
  return { ...plain, keepingSmallerPages: { ...plain, bytes: keeping } };
}

/** Lossless where that is enough, and otherwise a little under the target. */
function measureFit(pdf: FakePdf, targetBytes: number): FitForecast {
  const { sizeBytes } = pdf.inspection;
  const leastBytes = pdf.leastBytes ?? sizeBytes / 10;
  const losslessBytes = Math.min(measure(pdf, "best").bytes, sizeBytes);
  const isLossless = losslessBytes <= targetBytes;
  const isOver = !isLossless && leastBytes > targetBytes;
  return {
    verdict: isOver ? "over" : "fits",
    bytes: isLossless ? losslessBytes : Math.max(leastBytes, Math.round(targetBytes * 0.9)),
    isExact: isLossless,
    imageDpi: isLossless ? null : 150,
    usesLayers: false,
    leastBytes: isOver ? leastBytes : null,
  };
}

/** Gets part of the way into a job, where it fails if it was told to. */
function begin(source, onProgress) {
  const pdf = open(source);
  onProgress({ fraction: 0.36, page: 12, pageCount: pdf.inspection.pageCount });
  if (phone.runFailure) {
    throw new PrepError(phone.runFailure, "7");
  }
  return pdf;
}

export const fixedEngine: PdfEngine = {
  analyze: async (path, password) => open({ path, password }).inspection,

  async run({ source, options, outputPath }, onProgress, signal) {
    const pdf = begin(source, onProgress);
    const { pageCount, sizeBytes: sourceBytes } = pdf.inspection;
    if (phone.stalled.has("run")) {
      return aborted(signal).then(() => ({ state: "cancelled" }));
    }

    const measured = options.preset && measure(pdf, options.preset);
    const bytes = options.keepSmallerPages ? measured?.keepingSmallerPages.bytes : measured?.bytes;
    // Like the real engine, it knows nothing of Settings.
    const fit = options.fitsTarget ? measureFit(pdf, options.target?.bytes ?? 10_000_000) : null;
    if (fit?.leastBytes) {
      throw new PrepError("CannotFit", String(fit.leastBytes));
    }
    const sizeBytes = Math.min(fit?.bytes ?? bytes ?? sourceBytes, sourceBytes);
    const picturePageCount =
      measured && sizeBytes < sourceBytes && !options.keepSmallerPages
        ? measured.picturePageCount
        : 0;
    const rasterized = picturePageCount > 0;
    const shrinksImages = sizeBytes < sourceBytes && (fit?.imageDpi || measured?.shrinksImages);
    phone.files.set(outputPath, { ...pdf, inspection: { ...pdf.inspection, sizeBytes } });
    const limitations = [
      ...(rasterized ? PICTURE_LOSSES : []),
      ...(shrinksImages ? (["imagesShrunk"] as const) : []),
      ...(pdf.password ? (["passwordKept"] as const) : []),
    ];
    const samplePage = rasterized || shrinksImages ? 0 : null;
    const copy = {
      sizeBytes,
      pageCount,
      rasterized,
      limitations,
      picturePageCount,
      pictureLosses: rasterized ? measured.losses : [],
      samplePage,
    };
    return { state: "succeeded", copy };
  },

  async split({ source, maxBytes, outputFolder }, onProgress, signal) {
    const pdf = begin(source, onProgress);
    const { pageCount, sizeBytes: sourceBytes } = pdf.inspection;
    if (phone.stalled.has("run")) {
      return aborted(signal).then(() => ({ state: "cancelled" }));
    }
    const pageBytes = Math.floor(sourceBytes / pageCount);
    const perPart = Math.floor(maxBytes / pageBytes);
    if (perPart === 0) {
      throw new PrepError("PageTooLarge", "1");
    }
    const parts = Array.from({ length: Math.ceil(pageCount / perPart) }, (_, index) => {
      const path = `${outputFolder}/${index + 1}.pdf`;
      const [before, lastPage] = [index * perPart, Math.min((index + 1) * perPart, pageCount)];
      const size = { pageCount: lastPage - before, sizeBytes: (lastPage - before) * pageBytes };
      phone.files.set(path, { ...pdf, inspection: { ...pdf.inspection, ...size } });
      const limitations = pdf.password ? ["passwordKept" as const] : [];
      const copy = {
        ...size,
        limitations,
        rasterized: false,
        picturePageCount: 0,
        pictureLosses: [],
        samplePage: null,
      };
      return { path, copy, firstPage: before + 1, lastPage };
    });
    return { state: "succeeded", parts };
  },

  async forecast(source, signal) {
    const pdf = open(source);
    if (phone.stalled.has("forecast")) {
      await aborted(signal);
      phone.stoppedForecasts++;
      throw new PrepError("Cancelled");
    }
    phone.prepared = source.staysPrepared ? source.path : phone.prepared;
    return Object.fromEntries(PRESETS.map((preset) => [preset, measure(pdf, preset)])) as Forecast;
  },

  async forecastFit(source, targetBytes) {
    const pdf = open(source);
    const fit = measureFit(pdf, targetBytes);
    return pdf.misleadsFit && fit.verdict === "over" ? { ...fit, verdict: "mayFit" } : fit;
  },

  async release() {
    phone.prepared = null;
  },

  async openComparison(source, copy) {
    const pdf = open(source);
    const isUnchanged = "preset" in copy && measure(pdf, copy.preset).picturePageCount === 0;
    return {
      pageCount: pdf.inspection.pageCount,
      mostChangedPage: isUnchanged ? null : 2,
      draw: async (page, side) => ({
        width: 4,
        height: 6,
        uri: `data:,${side}-${page}`,
      }),
      close: async () => void phone.closedComparisons++,
    };
  },

  findFieldChanges: async (source) => open(source).fieldChanges ?? [],

  findMetadata: async () => ({
    properties: [
      { key: "Author", value: "Ada Lovelace" },
      { key: "ModDate", value: "D:20240305143000+01'00'" },
    ],
    attachments: ["salaries.xlsx"],
    markupAuthors: [],
    found: {
      xmp: true,
      scripts: false,
      thumbnails: false,
      editorData: false,
      photoData: false,
      xfa: false,
      revisions: false,
    },
  }),
};

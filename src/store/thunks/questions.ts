/** What screens ask of a document while they are open. Of the answers, only forecasts are kept. */
import { fitRuledOut } from "@/rules/forecastAdvice";
import type { ComparedCopy, Comparison } from "@/types/comparison";
import type { PdfSource } from "@/types/engine";
import type { BakeTarget, FieldChange } from "@/types/fieldChanges";
import type { MetadataReport } from "@/types/metadataReport";
import type { FitForecast, Forecast } from "@/types/forecast";
import { sourcePath } from "../paths";
import { type Draft, draftChanged, fitMeasured } from "../slices/draft";
import { selectJob, selectJobs } from "../slices/jobs";
import type { AppThunk } from "../store";
import { recordJob } from "./running";

export type Question<Answer> = (signal: AbortSignal) => AppThunk<Answer>;

function pdfSource(sourceId: string, passwords: Map<string, string>): PdfSource {
  return { path: sourcePath(sourceId), password: passwords.get(sourceId) };
}

/** The draft's source stays prepared for Run, until the draft is closed. */
function forecastSource(
  sourceId: string,
  passwords: Map<string, string>,
  draft: Draft | null,
): PdfSource {
  return { ...pdfSource(sourceId, passwords), staysPrepared: draft?.identity.id === sourceId };
}

/** The answer goes to the job that is named, or else to the draft. */
export function forecastOf(sourceId: string, jobId?: string): Question<Forecast> {
  return (signal) =>
    async (dispatch, getState, { device, passwords }) => {
      const source = forecastSource(sourceId, passwords, getState().draft);
      const forecast = await device.engine.forecast(source, signal);
      const record = selectJob(getState(), jobId);
      if (record) {
        await dispatch(recordJob({ ...record, forecast }));
      } else if (getState().draft?.identity.id === sourceId) {
        dispatch(draftChanged({ forecast }));
      }
      return forecast;
    };
}

/** An open draft of this source keeps the answer. */
export function fitForecastOf(sourceId: string, targetBytes: number): Question<FitForecast> {
  return (signal) =>
    async (dispatch, getState, { device, passwords }) => {
      const source = forecastSource(sourceId, passwords, getState().draft);
      const fit =
        fitRuledOut(selectJobs(getState()), sourceId, targetBytes) ??
        (await device.engine.forecastFit(source, targetBytes, signal));
      if (getState().draft?.identity.id === sourceId) {
        dispatch(fitMeasured({ targetBytes, fit }));
      }
      return fit;
    };
}

export function openComparison(
  sourceId: string,
  copy: ComparedCopy,
  signal: AbortSignal,
): AppThunk<Comparison> {
  return (_, __, { device, passwords }) =>
    device.engine.openComparison(pdfSource(sourceId, passwords), copy, signal);
}

export function metadataOf(sourceId: string): Question<MetadataReport> {
  return (signal) =>
    (_, __, { device, passwords }) =>
      device.engine.findMetadata(pdfSource(sourceId, passwords), signal);
}

export function fieldChangesOf(sourceId: string, target: BakeTarget): Question<FieldChange[]> {
  return (signal) =>
    (_, __, { device, passwords }) =>
      device.engine.findFieldChanges(pdfSource(sourceId, passwords), target, signal);
}

export function isFileMissing(path: string): Question<boolean> {
  return () =>
    async (_, __, { device }) =>
      (await device.files.size(path)) === null;
}

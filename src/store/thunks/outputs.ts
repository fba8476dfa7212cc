/** Has the engine write a job's files, and names them. Each resolves to none after Cancel. */
import { withInheritedLosses } from "@/rules/afterRun";
import { outputName } from "@/rules/names";
import { partNames } from "@/rules/partNames";
import { targetOf } from "@/rules/target";
import { SCRATCH_FOLDER } from "@/types/device";
import type { PdfSource, Progress, WrittenCopy } from "@/types/engine";
import type { OutputFile } from "@/types/records";
import { outputFolder, outputPath, partialPath } from "../paths";
import { selectOutputNames } from "../slices/jobs";
import { selectSettings } from "../slices/preferences";
import { type HistoryRecord, isSplit, type JobRecord, type SplitRecord } from "../storage";
import type { AppThunk } from "../store";

type Watch = [onProgress: (progress: Progress) => void, signal: AbortSignal];

function outputOf({ job, inherited }: HistoryRecord, copy: WrittenCopy, name: string): OutputFile {
  const whole = inherited ? withInheritedLosses(copy, inherited) : copy;
  return { ...whole, jobId: job.id, path: outputPath(job.id, name), name };
}

function writeCopy(record: JobRecord, source: PdfSource, watch: Watch): AppThunk<OutputFile[]> {
  const { id, workflow, options } = record.job;
  return async (_, getState, { device }) => {
    const { suffix } = selectSettings(getState());
    const taken = selectOutputNames(getState());
    const name = outputName(record.source.originalName, suffix, workflow, taken);
    const paths = { partialPath: partialPath(id), outputPath: outputPath(id, name) };
    const outcome = await device.engine.run({ source, workflow, options, ...paths }, ...watch);
    return outcome.state === "cancelled" ? [] : [outputOf(record, outcome.copy, name)];
  };
}

function writeParts(record: SplitRecord, source: PdfSource, watch: Watch): AppThunk<OutputFile[]> {
  const { id, options } = record.job;
  return async (_, getState, { device }) => {
    const settings = selectSettings(getState());
    const work = {
      source,
      maxBytes: targetOf(options, settings).bytes,
      signatureWarningAccepted: options.signatureWarningAccepted,
      partialFolder: SCRATCH_FOLDER,
      outputFolder: outputFolder(id),
    };
    const outcome = await device.engine.split(work, ...watch);
    if (outcome.state === "cancelled") {
      return [];
    }
    // A part's name says how many there are, which is known only now.
    const { parts } = outcome;
    const taken = selectOutputNames(getState());
    const names = partNames(record.source.originalName, settings.suffix, parts.length, taken);
    const outputs: OutputFile[] = [];
    for (const [index, { path, copy }] of parts.entries()) {
      const output = outputOf(record, copy, names[index] as string);
      await device.files.move(path, output.path);
      outputs.push(output);
    }
    return outputs;
  };
}

export function writeOutputs(record: HistoryRecord, ...watch: Watch): AppThunk<OutputFile[]> {
  return (dispatch, _, { passwords }) => {
    const source = { path: record.source.sandboxPath, password: passwords.get(record.source.id) };
    return dispatch(
      isSplit(record) ? writeParts(record, source, watch) : writeCopy(record, source, watch),
    );
  };
}

/** Records in async-storage: one key each, with a format version, read back through zod. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import { type Settings, settingsSchema } from "@/rules/settings";
import { forecastSchema } from "@/types/forecast";
import {
  analysisSchema,
  type Job,
  jobSchema,
  type OutputFile,
  outputFileSchema,
  sourceDocumentSchema,
  splitJobSchema,
} from "@/types/records";
import { WORKFLOWS } from "@/types/vocabulary";
import { FORMAT_VERSION, JOB_MIGRATIONS, migrate, type Migration } from "./migrations";

const JOB_PREFIX = "job/";

/** An option that came after the job was stored has its default. */
const storedJobSchema = z
  .looseObject({ workflow: z.enum(WORKFLOWS), options: z.looseObject({}) })
  .transform((job): unknown => ({
    ...job,
    options: { ...defaultOptions(job.workflow, DEFAULT_SETTINGS), ...job.options },
  }))
  .pipe(jobSchema);

const jobRecordSchema = z.object({
  job: storedJobSchema,
  source: sourceDocumentSchema,
  analysis: analysisSchema,
  /** What the source had already lost, when it is a copy of an earlier job's output. */
  inherited: outputFileSchema
    .pick({ rasterized: true, limitations: true, pictureLosses: true })
    .nullable(),
  /** One that cannot be read is measured again. */
  forecast: forecastSchema.nullable().catch(null),
  /** In page order. Empty until the job has succeeded. */
  outputs: z.array(outputFileSchema),
});
/** All that History and Result need of one job, so that no record depends on another. */
export type JobRecord = z.infer<typeof jobRecordSchema>;
/** `output` is the first of its outputs. */
export type FinishedRecord = JobRecord & { output: OutputFile };

const splitRecordSchema = jobRecordSchema.extend({ job: splitJobSchema });
/** Its source is a copy of its parent's output, and its outputs are the parts. */
export type SplitRecord = z.infer<typeof splitRecordSchema>;

const historyRecordSchema = z.union([jobRecordSchema, splitRecordSchema]);
export type HistoryRecord = JobRecord | SplitRecord;

export function isSplit(record: HistoryRecord): record is SplitRecord {
  return record.job.workflow === "split";
}

export function withJobChanged<Kind extends HistoryRecord>(
  record: Kind,
  change: Partial<Omit<Job, "workflow">>,
): Kind {
  return { ...record, job: { ...record.job, ...change } };
}

const preferenceSchemas = { settings: settingsSchema, workflow: z.enum(WORKFLOWS).nullable() };
export type Preferences = z.infer<z.ZodObject<typeof preferenceSchemas>>;

/** The key names the job's files, so that they are spared even when its record is unreadable. */
export type JobKey = Pick<Job, "id" | "sourceId">;
const keyOf = ({ id, sourceId }: JobKey): string => `${JOB_PREFIX}${id}/${sourceId}`;

function write(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

/** Undefined for a record that is missing, damaged or of a later format version. */
function parse<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
  migrations: Record<number, Migration> = {},
): Value | undefined {
  try {
    return schema.parse(migrate(JSON.parse(text ?? ""), migrations));
  } catch (thrown) {
    if (thrown instanceof SyntaxError || thrown instanceof z.ZodError) {
      return undefined;
    }
    throw thrown;
  }
}

/** Each setting is judged alone, so that one that is bad or new leaves the others as they are. */
async function readSettings(fallback: Settings): Promise<Settings> {
  const stored = parse(await AsyncStorage.getItem("settings"), z.looseObject({})) ?? {};
  const sound = Object.entries(settingsSchema.shape)
    .filter(([name, schema]) => schema.safeParse(stored[name]).success)
    .map(([name]) => [name, stored[name]]);
  return settingsSchema.parse({ ...fallback, ...Object.fromEntries(sound) });
}

export async function readPreferences(fallback: Preferences): Promise<Preferences> {
  const workflow = parse(await AsyncStorage.getItem("workflow"), preferenceSchemas.workflow);
  return {
    settings: await readSettings(fallback.settings),
    workflow: workflow ?? fallback.workflow,
  };
}

export function writePreference<Key extends keyof Preferences>(
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  return write(key, preferenceSchemas[key].parse(value));
}

async function jobKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(JOB_PREFIX));
}

export interface StoredJobs {
  records: HistoryRecord[];
  unreadable: JobKey[];
}

export async function readJobs(): Promise<StoredJobs> {
  const stored: StoredJobs = { records: [], unreadable: [] };
  for (const [key, text] of await AsyncStorage.multiGet(await jobKeys())) {
    const record = parse(text, historyRecordSchema, JOB_MIGRATIONS);
    const [, id = "", sourceId = ""] = key.split("/");
    if (record) {
      stored.records.push(record);
    } else {
      stored.unreadable.push({ id, sourceId });
    }
  }
  return stored;
}

export const writeJob = (record: HistoryRecord): Promise<void> => write(keyOf(record.job), record);
export const eraseJob = (job: JobKey): Promise<void> => AsyncStorage.removeItem(keyOf(job));

export async function eraseAllJobs(): Promise<void> {
  const keys = await jobKeys();
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

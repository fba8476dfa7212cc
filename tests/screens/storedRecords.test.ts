/** stored/version1.json is what release 1.0.0's own store wrote, by key. Never edit it. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { readJobs, readPreferences, writeJob } from "@/store/storage";
import version1 from "./stored/version1.json";
import { scanPdf } from "./support/documents";
import { phone } from "./support/phone";
import { expectAbsent, expectShown, launchApp, press, storedJobs } from "./support/user";

const FALLBACK = { settings: DEFAULT_SETTINGS, workflow: null };
const OLD_JOBS = Object.values(version1).flatMap(({ value }) =>
  typeof value === "object" && "job" in value ? [value] : [],
);

/** Changes the first job as it lies in storage, in the present format. */
async function alterStoredJob(alter: (record: Record<string, Record<string, unknown>>) => void) {
  const record = (await storedJobs())[0]!;
  await writeJob(record);
  const key = `job/${record.job.id}/${record.job.sourceId}`;
  const stored = JSON.parse((await AsyncStorage.getItem(key))!);
  alter(stored.value);
  await AsyncStorage.setItem(key, JSON.stringify(stored));
  return record;
}

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(version1).map(([key, stored]) => [key, JSON.stringify(stored)]),
  ),
);

test("every job of release 1.0.0 opens whole, but for its forecast", async () => {
  expect(OLD_JOBS.some(({ forecast }) => forecast)).toBe(true);
  expect(await readJobs()).toEqual({
    unreadable: [],
    records: OLD_JOBS.map(({ job, output, inherited, ...rest }) => ({
      ...rest,
      inherited: inherited && { ...inherited, pictureLosses: null },
      job: { ...job, options: { ...job.options, target: null, fitsTarget: false } },
      forecast: null,
      outputs: output ? [{ ...output, pictureLosses: null }] : [],
    })),
  });
});

test("so do its settings and its remembered workflow", async () => {
  expect(await readPreferences(FALLBACK)).toEqual({
    settings: version1.settings.value,
    workflow: "flatten",
  });
});

test("the app lists those jobs, keeps their files, and shares their copies", async () => {
  for (const { source, output } of OLD_JOBS) {
    phone.files.set(source.sandboxPath, scanPdf());
    if (output) {
      phone.files.set(output.path, scanPdf());
    }
  }
  const files = phone.paths();
  await launchApp("/history");
  expectShown(...OLD_JOBS.map(({ source }) => source.originalName));
  expectAbsent(/could not be read/);
  await press(/^Bail été\.pdf/);
  await press("Share/Save");
  expect([phone.handedOver, phone.paths()]).toEqual([
    [`share ${OLD_JOBS[0]!.output!.path}`],
    files,
  ]);
});

test("a target and several outputs are read back as they were written", async () => {
  const { job, outputs, ...rest } = (await storedJobs())[0]!;
  const target = { kind: "custom", bytes: 300_000 } as const;
  const record = {
    ...rest,
    job: { ...job, options: { ...job.options, target, fitsTarget: true } },
    outputs: [outputs[0]!, { ...outputs[0]!, name: "second.pdf" }],
  };
  await writeJob(record);
  expect((await storedJobs())[0]).toEqual(record);
});

test("an option that a job was stored without has its default", async () => {
  const record = await alterStoredJob(({ job }) => {
    delete (job!.options as Record<string, unknown>).includeAnnotations;
  });
  expect((await storedJobs())[0]).toEqual(record);
});

test("a forecast that cannot be read does not hide its job", async () => {
  const record = await alterStoredJob((stored) => {
    stored.forecast = { tiny: { bytes: "few" } };
  });
  expect((await storedJobs())[0]).toEqual(record);
});

test.each([
  ["suffix", "a/b"],
  ["defaultPreset", "tiny"],
  ["emailLimitMB", 0],
  ["uploadLimitMB", undefined],
] as const)("a stored %s of %s does not reset the other settings", async (name, bad) => {
  const { value } = version1.settings;
  await AsyncStorage.setItem(
    "settings",
    JSON.stringify({ version: 1, value: { ...value, [name]: bad } }),
  );
  expect((await readPreferences(FALLBACK)).settings).toEqual({
    ...value,
    [name]: DEFAULT_SETTINGS[name],
  });
});

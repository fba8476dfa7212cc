/** Brings what an earlier release stored to the present format, one version at a time. */
import { z } from "zod";

export const FORMAT_VERSION = 2;

export type Migration = (value: unknown) => unknown;

/** Version 1 held one output, and forecasts that later presets no longer keep to. */
function jobFromVersion1(value: unknown): unknown {
  const { output, ...record } = z.looseObject({ output: z.unknown() }).parse(value);
  return { ...record, forecast: null, outputs: output ? [output] : [] };
}

/** By the version that each reads. A version with no entry left the record as it was. */
export const JOB_MIGRATIONS: Record<number, Migration> = { 1: jobFromVersion1 };

const envelopeSchema = z.object({
  version: z.int().min(1).max(FORMAT_VERSION),
  value: z.unknown(),
});

/** Throws a ZodError for a value that is damaged, or that a later release stored. */
export function migrate(stored: unknown, migrations: Record<number, Migration>): unknown {
  const envelope = envelopeSchema.parse(stored);
  let { value } = envelope;
  for (let { version } = envelope; version < FORMAT_VERSION; version++) {
    value = migrations[version]?.(value) ?? value;
  }
  return value;
}

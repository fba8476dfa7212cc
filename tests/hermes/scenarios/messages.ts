/** Every message and every format of a language, found by walking them. */
import { wordingFor } from "@/lang/wording";
import { DEFAULT_SETTINGS, defaultOptions } from "@/rules/defaults";
import { PrepError } from "@/types/errors";

const TIME = "2026-03-04T05:06:07.000Z";

/** Each function is tried with each of these, in the place of all its arguments. */
const SAMPLES = [
  ...[0, 1, 2, -35, 2.5, 999_600, 10_000_001],
  TIME,
  { kind: "emailLimit", bytes: 10_000_000 },
  { kind: "custom", bytes: 300_000 },
  ...["D:20260304050607+01'00'", "D:20260231050607", "D:00000000000000", "D:20261304256107"],
  ["one", "two", "three"],
  defaultOptions("compress", DEFAULT_SETTINGS),
  new PrepError("PageDamaged", "3"),
  new PrepError("CannotFit", "1231000"),
];

/** No Hermes for a desktop has Intl, which a phone takes from its system. This one echoes. */
class EchoingFormat {
  constructor(private readonly tag: string) {}

  format(value: number | Date): string {
    return `${this.tag}:${Number(value)}`;
  }
}

function attempt(message: (...args: unknown[]) => unknown, sample: unknown): unknown {
  try {
    return message(...Array(message.length).fill(sample));
  } catch {
    return undefined;
  }
}

function textsOf(node: unknown, path: string): [path: string, texts: unknown[]][] {
  if (typeof node === "function") {
    return [[path, SAMPLES.map((sample) => attempt(node as never, sample))]];
  }
  return node instanceof Object
    ? Object.entries(node).flatMap(([key, child]) => textsOf(child, `${path}.${key}`))
    : [[path, [node]]];
}

export function everyMessage(_: unknown, languageCode: string): unknown {
  const { Intl } = globalThis;
  Object.assign(globalThis, {
    Intl: { NumberFormat: EchoingFormat, DateTimeFormat: EchoingFormat },
  });
  try {
    const locale = { languageCode, languageTag: `${languageCode}-CA` };
    const { format, ...wording } = wordingFor([locale], DEFAULT_SETTINGS);
    // It is given only the app's own times. Each runtime makes its own guess at any other text.
    const date = format.date(TIME);
    return textsOf({ ...wording, format: { ...format, date } }, languageCode);
  } finally {
    Object.assign(globalThis, { Intl });
  }
}

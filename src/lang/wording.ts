/** The messages of the user's language, and figures and dates in the user's locale. */
import { MB, roundSize, type SizeLimits, wholeSize } from "@/rules/sizes";
import { leastBytesIn, leastTarget, type Target } from "@/rules/target";
import type { PresetChoice } from "@/types/compressGoal";
import type { PrepError } from "@/types/errors";
import { en, type Messages } from "./en/messages";
import { fr } from "./fr/messages";

const LANGUAGES: Record<string, Messages> = { en, fr };
/** D:YYYYMMDDHHmm, then seconds and a time zone. It is shown in the time of whoever wrote it. */
const PDF_DATE = /^D:(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)/;

const DATE_AND_TIME = {
  year: "numeric",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
} as const;

interface Locale {
  languageCode: string | null;
  languageTag: string;
}

export interface Wording {
  language: string;
  words: Messages;
  format: {
    number(value: number): string;
    /** Rounded, but never to the wrong side of the target or of a limit. */
    size(bytes: number, target?: Target | null): string;
    /** "10 MB" */
    target(target: Target): string;
    /** "10 MB e-mail limit" */
    namedTarget(target: Target): string;
    percent(wholePercent: number): string;
    date(iso: string): string;
    /** A document property's value, with a PDF date made readable. */
    property(value: string): string;
    choice(choice: PresetChoice): string;
    /** The page, the size or the platform's own message that an error carries. */
    detail(error: PrepError): string | undefined;
  };
}

/** On a phone, a new formatter is a round of calls into the system, and a list needs hundreds. */
function remembered<Options, Formatter>(
  create: (tag: string | undefined, options: Options) => Formatter,
): typeof create {
  const formatters = new Map<string, Formatter>();
  return (tag, options) => {
    // A formatter keeps the time zone that it was made in.
    const key = JSON.stringify([tag, options, new Date().getTimezoneOffset()]);
    const formatter = formatters.get(key) ?? create(tag, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const numberFormat = remembered(
  (tag, options?: Intl.NumberFormatOptions) => new Intl.NumberFormat(tag, options),
);
const dateFormat = remembered(
  (tag, timeZone?: string) => new Intl.DateTimeFormat(tag, { ...DATE_AND_TIME, timeZone }),
);

/** The written day and time, as if in UTC. Null for one that no calendar has. */
function pdfDate(value: string): Date | null {
  const [, year, month, day, hour, minute] = PDF_DATE.exec(value) ?? [];
  const iso = `${year}-${month}-${day}T${hour}:${minute}:00.000Z`;
  const date = new Date(iso);
  // Hermes refuses no month or hour: it reads "D:00000000000000" as a day before the year 0.
  return date.toJSON() === iso ? date : null;
}

/** `locales` is in the order of the user's preference. */
export function wordingFor(locales: readonly Locale[], limits: SizeLimits): Wording {
  const spoken = locales.find(({ languageCode }) => languageCode && languageCode in LANGUAGES);
  const language = spoken?.languageCode ?? "en";
  const words = LANGUAGES[language] ?? en;
  const tag = (spoken ?? locales[0])?.languageTag;
  const { units, onPage } = words.shell;

  const number = (value: number, style?: Intl.NumberFormatOptions): string =>
    numberFormat(tag, style).format(value);
  const targetSize = ({ bytes }: Target): string => {
    const { value, unit } = wholeSize(bytes);
    return `${number(value)}\u00a0${units[unit]}`;
  };

  const format: Wording["format"] = {
    number,
    target: targetSize,
    namedTarget(target) {
      const name =
        target.kind === "custom"
          ? words.compress.target.named
          : words.size.limits[`${target.kind}MB`];
      return name(targetSize(target));
    },
    size(bytes, target) {
      const { value, decimals, unit } = roundSize(bytes, [
        ...(target ? [target.bytes / MB] : []),
        limits.emailLimitMB,
        limits.uploadLimitMB,
      ]);
      return `${number(value, { minimumFractionDigits: decimals })}\u00a0${units[unit]}`;
    },
    percent: (whole) => number(whole / 100, { style: "percent" }).replace("-", "−"),
    date: (iso) => dateFormat(tag, undefined).format(new Date(iso)),
    property(value) {
      const date = pdfDate(value);
      return date ? dateFormat(tag, "UTC").format(date) : value;
    },
    choice({ preset, keepSmallerPages }) {
      const { name } = words.presets[preset];
      return keepSmallerPages ? words.compress.keepingPages(name) : name;
    },
    detail({ name, detail, message }) {
      const leastBytes = leastBytesIn(message);
      if (leastBytes !== null) {
        return words.compress.leastSize(targetSize(leastTarget(leastBytes)));
      }
      // Its detail is a path inside the app, which the user has never seen.
      if (name === "FileMissing") {
        return undefined;
      }
      const isPage = ["PageMissing", "PageDamaged", "RasterizeNotAllowed"].includes(name);
      return detail && isPage ? onPage(detail) : detail;
    },
  };
  return { language, words, format };
}

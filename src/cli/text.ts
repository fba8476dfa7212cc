/** What the command says to a person. Choices are named by their flags, so they can be copied. */
import { analysis as analysisWords, size as sizeWords } from "@/lang/en/analysis";
import { errors } from "@/lang/en/errors";
import { limitations } from "@/lang/en/limitations";
import { result } from "@/lang/en/result";
import type { AnalysedSource } from "@/rules/analysis";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import {
  forecastFor,
  forecastVerdict,
  isNoGain,
  keepingSmallerPagesHelps,
  type NoGainAdvice,
  type Outlook,
} from "@/rules/forecastAdvice";
import { megabytesToBytes, percentChange, roundSize } from "@/rules/sizes";
import type { PresetChoice } from "@/types/compressGoal";
import { type ErrorName, PrepError } from "@/types/errors";
import type { OutputFile } from "@/types/records";
import { type Limitation, LIMITATIONS, PRESETS, type SizeHint } from "@/types/vocabulary";
import type { PartFile } from "./split";

const { emailLimitMB, uploadLimitMB } = DEFAULT_SETTINGS;
export const EMAIL_LIMIT = sizeWords.limits.emailLimitMB(`${emailLimitMB} MB`);
export const UPLOAD_LIMIT = sizeWords.limits.uploadLimitMB(`${uploadLimitMB} MB`);

/** Where the app's wording points at a screen. */
const COMMAND_ERRORS: Partial<Record<ErrorName, string>> = {
  FileMissing: "There is no such file.",
  PasswordRequired: `${errors.PasswordRequired} Set PDFPREP_PASSWORD, or run in a terminal.`,
  SignatureWarningRequired:
    "This PDF is signed, and the signatures will not be valid in a copy. Add --accept-signature-warning to go on.",
  RasterizeNotAllowed:
    "A page is damaged and cannot be copied as it is. Add --allow-rasterize to keep what can be seen of it as a picture.",
};

const HINTS: Record<SizeHint, string> = {
  overEmailLimit: sizeWords.fit.over(EMAIL_LIMIT),
  overUploadLimit: sizeWords.fit.over(UPLOAD_LIMIT),
  heavyPages: "Over 1 MB per page",
};

function size(bytes: number): string {
  const { value, decimals, unit } = roundSize(bytes, [emailLimitMB, uploadLimitMB]);
  return `${value.toFixed(decimals)} ${unit}`;
}

const pages = (count: number): string => `${count} ${count === 1 ? "page" : "pages"}`;

const flags = ({ preset, keepSmallerPages }: PresetChoice): string =>
  `--preset ${preset}${keepSmallerPages ? " --keep-smaller-pages" : ""}`;

function table(rows: [label: string, value: string | number][]): string[] {
  const width = Math.max(...rows.map(([label]) => label.length));
  return rows.map(([label, value]) => `${label.padEnd(width)}  ${value}`);
}

/** With --json, this is all of the answer. */
export function failureOf(error: PrepError): {
  error: ErrorName;
  message: string;
  leastBytes?: number;
} {
  const failure = { error: error.name, message: errorText(error) };
  return error.name === "CannotFit" ? { ...failure, leastBytes: Number(error.detail) } : failure;
}

function errorText({ name, detail }: PrepError): string {
  if (name === "CannotFit") {
    return `${errors.CannotFit} The least it can reach is ${Number(detail) / 1000} kB: use --fit ${detail}B. Or cut it into parts with pdfprep split, or make pictures of its pages with --preset smallest.`;
  }
  if (name === "PageTooLarge") {
    return `Page ${detail} is over that size by itself, so splitting cannot help. Make the file smaller first, with pdfprep compress --fit SIZE.`;
  }
  const text = COMMAND_ERRORS[name] ?? errors[name];
  return detail ? `${text} (${detail})` : text;
}

export function analysisLines({ source, analysis }: AnalysedSource): string[] {
  const yesNo = (flag: boolean): string => (flag ? "yes" : "no");
  const { bytes, shell } = analysis.traits;
  const shares = Object.entries(bytes).map(([kind, count]) => `${kind} ${size(count)}`);
  return [
    `${source.originalName}: ${size(source.sizeBytes)}, ${pages(source.pageCount)}`,
    ...table([
      ["Content", analysisWords.content.types[analysis.contentType]],
      ["Made of", shares.join(", ")],
      ["Encrypted", yesNo(source.isEncrypted)],
      ["Open password", yesNo(source.needsOpenPassword)],
      ["Restricted", yesNo(source.hasRestrictions)],
      ["Signed", yesNo(source.hasSignature)],
      ["Form fields", source.formFieldCount],
      ["Markups", source.annotationCount],
      ["Recommended preset", analysis.recommendedPreset ?? "none"],
    ]),
    ...analysis.sizeHints.map((hint) => HINTS[hint]),
    ...(shell ? [analysisWords.content.shells[shell]] : []),
  ];
}

export function forecastLines(outlook: Outlook): string[] {
  const row = (choice: PresetChoice): [string, string] => {
    const { bytes } = forecastFor(outlook.forecast, choice);
    const verdict = isNoGain(outlook.sourceBytes, bytes)
      ? "No smaller than the original"
      : sizeWords.fit[forecastVerdict(outlook, choice, megabytesToBytes(emailLimitMB))](
          EMAIL_LIMIT,
        );
    return [flags(choice), `${size(bytes).padStart(9)}  ${verdict}`];
  };
  return table([
    ["Original", size(outlook.sourceBytes).padStart(9)],
    ...PRESETS.flatMap((preset) => [
      row({ preset, keepSmallerPages: false }),
      ...(keepingSmallerPagesHelps(outlook, preset)
        ? [row({ preset, keepSmallerPages: true })]
        : []),
    ]),
  ]);
}

export function outputLines(sourceBytes: number, output: OutputFile): string[] {
  const change = percentChange(sourceBytes, output.sizeBytes);
  const pictures = output.picturePageCount ? `, ${output.picturePageCount} as pictures` : "";
  return [
    output.path,
    `${size(sourceBytes)} → ${size(output.sizeBytes)} (${change > 0 ? "+" : ""}${change}%), ${pages(output.pageCount)}${pictures}`,
    ...output.limitations.map((limitation) => `- ${limitations[limitation]}`),
  ];
}

/** What holds for all parts is said once. */
export function partLines(parts: PartFile[]): string[] {
  const said = (limitation: Limitation): string[] => {
    const numbers = parts.flatMap((part, index) =>
      part.limitations.includes(limitation) ? [index + 1] : [],
    );
    const some = ` (${numbers.length === 1 ? "part" : "parts"} ${numbers.join(", ")})`;
    const where = numbers.length < parts.length ? some : "";
    return numbers.length > 0 ? [`- ${limitations[limitation]}${where}`] : [];
  };
  return [
    ...parts.flatMap(({ path, sizeBytes, firstPage, lastPage }) => [
      path,
      `${size(sizeBytes)}, ${firstPage === lastPage ? "page" : `pages ${firstPage} to`} ${lastPage}`,
    ]),
    ...LIMITATIONS.flatMap(said),
  ];
}

export function noGainLines(advice: NoGainAdvice | PrepError): string[] {
  const verdict = `${result.noGain.title}. ${result.noGain.unchanged}`;
  if (advice instanceof PrepError) {
    return [verdict, `No advice was worked out (${advice.message}).`];
  }
  const next = advice.choice ? ` Try: ${flags(advice.choice)}` : "";
  return [verdict, result.noGain.stronger[advice.stronger] + next];
}

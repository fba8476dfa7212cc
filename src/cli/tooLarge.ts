/** What the command says of a copy that is over a limit, with commands that can be pasted. */
import type { Plan } from "@/rules/beforeRun";
import { DEFAULT_SETTINGS } from "@/rules/defaults";
import { exceeds } from "@/rules/sizes";
import type { OutputFile } from "@/types/records";
import { EMAIL_LIMIT, UPLOAD_LIMIT } from "./text";

const quoted = (path: string): string =>
  /^[\w./-]+$/.test(path) ? path : `'${path.replaceAll("'", "'\\''")}'`;

/** A job with a size of its own answers to that size alone, and Fit is never over it. */
export function overLimitLines(
  { workflow, options }: Plan,
  sourcePath: string,
  copy: OutputFile,
): string[] {
  const { emailLimitMB, uploadLimitMB } = DEFAULT_SETTINGS;
  if (options.fitsTarget || !exceeds(copy.sizeBytes, emailLimitMB)) {
    return [];
  }
  const alsoUpload = exceeds(copy.sizeBytes, uploadLimitMB) ? ` and the ${UPLOAD_LIMIT}` : "";
  const accepted = options.signatureWarningAccepted ? " --accept-signature-warning" : "";
  // Fit starts from the source, not from a lossy copy. Any other workflow's copy is the point of it.
  const toFit = workflow === "compress" ? quoted(sourcePath) + accepted : quoted(copy.path);
  const splitting = `  pdfprep split ${quoted(copy.path)} --max ${emailLimitMB}MB`;
  return [
    `The copy is over the ${EMAIL_LIMIT}${alsoUpload}. To get under it:`,
    `  pdfprep compress ${toFit} --fit ${emailLimitMB}MB`,
    ...(copy.pageCount > 1 ? [splitting] : []),
  ];
}

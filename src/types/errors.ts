/** One name for each way that work can fail. src/lang says what the user can do about each. */
const ERROR_NAMES = [
  "NotAPdf",
  "EmptyFile",
  "Incomplete",
  "NoPages",
  "PageMissing",
  "PageDamaged",
  "PasswordRequired",
  "PasswordIncorrect",
  "CertificateProtected",
  "UnknownProtection",
  "FileTooLarge",
  "TooManyPages",
  "TooManyObjects",
  "NestedTooDeep",
  "StreamTooLarge",
  "DynamicXfa",
  "Portfolio",
  "RasterizeNotAllowed",
  "SignatureWarningRequired",
  "CannotFit",
  "PageTooLarge",
  "SourceChanged",
  "NotEnoughStorage",
  "FileMissing",
  "FileAccessFailed",
  "OpenInAnotherTab",
  "RasterizerFailed",
  "OutputInvalid",
  "Interrupted",
  "Cancelled",
  "Unexpected",
] as const;
export type ErrorName = (typeof ERROR_NAMES)[number];

/** Its message is "Name" or "Name: detail", so it survives storage and a worker's boundary. */
export class PrepError extends Error {
  override readonly name: ErrorName;
  /** A page number, a path or a platform's own message. Never a password. */
  readonly detail: string | undefined;

  constructor(name: ErrorName, detail?: string) {
    super(detail ? `${name}: ${detail}` : name);
    this.name = name;
    this.detail = detail;
  }

  /** Reads a thrown value or a stored message. One without a name of ours gets `fallback`. */
  static from(thrown: unknown, fallback: ErrorName = "Unexpected"): PrepError {
    if (thrown instanceof PrepError) {
      return thrown;
    }
    const message = String(
      thrown instanceof Object && "message" in thrown ? thrown.message : thrown,
    );
    const name = ERROR_NAMES.find((known) => message === known || message.startsWith(`${known}: `));
    if (!name) {
      return new PrepError(fallback, message);
    }
    return new PrepError(name, message.slice(name.length + 2) || undefined);
  }
}

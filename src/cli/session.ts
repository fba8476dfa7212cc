/** What every verb shares: the source's checks, its password, Ctrl-C, clean-up and the answer. */
import { statSync } from "node:fs";
import { constants, tmpdir } from "node:os";
import { resolve } from "node:path";
import { createPdfEngine } from "@/engine/pdfEngine";
import { nodeFiles } from "@/platform/node/files";
import { createNodePorts } from "@/platform/node/ports";
import { sweepAbandoned } from "@/platform/node/privateFolders";
import { checkSourceSize } from "@/rules/limits";
import type { PdfEngine, PdfSource } from "@/types/engine";
import { PrepError } from "@/types/errors";
import { askPassword } from "./terminal";
import { errorText } from "./text";

const EXIT_REFUSED = 1;
/** Shells report a process that a signal ended as this plus the signal's number. */
const EXIT_SIGNALLED = 128;
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

export interface Session {
  engine: PdfEngine;
  source: PdfSource;
  sizeBytes: number;
  signal: AbortSignal;
}

export interface Answer {
  json: object;
  /** Worked out only when it is wanted, since advice can take a forecast. */
  lines(): string[] | Promise<string[]>;
}

type Verb = (session: Session) => Promise<Answer>;

async function checkedSize(path: string): Promise<number> {
  const sizeBytes = await nodeFiles.size(path);
  if (sizeBytes === null) throw new PrepError("FileMissing", path);
  const stats = statSync(path);
  if (!stats.isFile()) {
    throw new PrepError("NotAPdf", `${path} is ${stats.isDirectory() ? "a folder" : "not a file"}`);
  }
  checkSourceSize(sizeBytes);
  return sizeBytes;
}

async function withPassword(session: Session, verb: Verb): Promise<Answer> {
  try {
    return await verb(session);
  } catch (thrown) {
    if (PrepError.from(thrown).name !== "PasswordRequired" || !process.stdin.isTTY) throw thrown;
    const password = await askPassword(session.signal);
    return verb({ ...session, source: { ...session.source, password } });
  }
}

async function answer(
  path: string,
  asJson: boolean,
  verb: Verb,
  signal: AbortSignal,
): Promise<string> {
  const sizeBytes = await checkedSize(path);
  await sweepAbandoned(tmpdir());
  const ports = createNodePorts();
  try {
    const { json, lines } = await withPassword(
      {
        engine: createPdfEngine(ports),
        source: { path, password: process.env.PDFPREP_PASSWORD || undefined },
        sizeBytes,
        signal,
      },
      verb,
    );
    return asJson ? JSON.stringify(json) : (await lines()).join("\n");
  } finally {
    await ports.dispose();
  }
}

export async function perform(file: string, asJson = false, verb: Verb): Promise<void> {
  const stop = new AbortController();
  for (const name of STOP_SIGNALS) {
    process.on(name, () => stop.abort(EXIT_SIGNALLED + constants.signals[name]));
  }
  try {
    console.log(await answer(resolve(file), asJson, verb, stop.signal));
  } catch (thrown) {
    const error = PrepError.from(thrown);
    if (asJson) console.log(JSON.stringify({ error: error.name, message: errorText(error) }));
    else console.error(errorText(error));
    // The files are gone by now, and work that cannot be stopped is not waited for.
    if (stop.signal.aborted) process.exit(stop.signal.reason);
    process.exitCode = EXIT_REFUSED;
  }
}

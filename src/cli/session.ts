/** What every verb shares: the source's checks, its password, Ctrl-C, clean-up and the answer. */
import { constants, tmpdir } from "node:os";
import { resolve } from "node:path";
import { createNodePorts } from "@/platform/node/ports";
import { sweepAbandoned } from "@/platform/node/privateFolders";
import type { PdfSource } from "@/types/engine";
import { PrepError } from "@/types/errors";
import { type CommandEngine, commandEngine } from "./engine";
import { SourceFile } from "./sourceFile";
import { askPassword } from "./terminal";
import { failureOf } from "./text";

const EXIT_REFUSED = 1;
/** Shells report a process that a signal ended as this plus the signal's number. */
const EXIT_SIGNALLED = 128;
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

export interface Session {
  engine: CommandEngine;
  source: PdfSource;
  file: SourceFile;
  signal: AbortSignal;
}

export interface Answer {
  json: object;
  /** Worked out only when it is wanted, since advice can take a forecast. */
  lines(): string[] | Promise<string[]>;
}

type Verb = (session: Session) => Promise<Answer>;

/** Why the work was stopped from outside. */
interface Stop {
  error: PrepError;
  exitCode: number;
}

function stopSignal(): AbortSignal {
  const controller = new AbortController();
  const stop = (reason: Stop): void => controller.abort(reason);
  for (const name of STOP_SIGNALS) {
    const exitCode = EXIT_SIGNALLED + constants.signals[name];
    process.on(name, () => stop({ error: new PrepError("Cancelled"), exitCode }));
  }
  // Only the renderer's threads can fail outside any call, as when one cannot start.
  process.on("uncaughtException", (thrown) =>
    stop({ error: PrepError.from(thrown, "RasterizerFailed"), exitCode: EXIT_REFUSED }),
  );
  return controller.signal;
}

async function withPassword(session: Session, verb: Verb): Promise<Answer> {
  try {
    return await verb(session);
  } catch (thrown) {
    if (PrepError.from(thrown).name !== "PasswordRequired" || !process.stdin.isTTY) {
      throw thrown;
    }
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
  const file = await SourceFile.at(path);
  await sweepAbandoned(tmpdir());
  const ports = createNodePorts();
  try {
    const source = { path, password: process.env.PDFPREP_PASSWORD || undefined };
    const session = { engine: commandEngine(ports), source, file, signal };
    const { json, lines } = await withPassword(session, verb);
    return asJson ? JSON.stringify(json) : (await lines()).join("\n");
  } catch (thrown) {
    // A file that changes under the reader looks damaged, and is not.
    file.checkUnchanged();
    throw thrown;
  } finally {
    await ports.dispose();
  }
}

export async function perform(file: string, asJson = false, verb: Verb): Promise<void> {
  const signal = stopSignal();
  try {
    console.log(await answer(resolve(file), asJson, verb, signal));
  } catch (thrown) {
    const stop: Stop | undefined = signal.reason;
    const failure = failureOf(stop?.error ?? PrepError.from(thrown));
    if (asJson) {
      console.log(JSON.stringify(failure));
    } else {
      console.error(failure.message);
    }
    // The files are gone by now, and work that cannot be stopped is not waited for.
    if (stop) {
      process.exit(stop.exitCode);
    }
    process.exitCode = EXIT_REFUSED;
  }
}

/** Runs the built command as a user would, with a temporary folder of its own. */
import { spawn } from "node:child_process";
import { resolve } from "node:path";
import { bin } from "../../../package.json";
import { newFolder } from "../../support/fixtures";

export const COMMAND = resolve(bin.pdfprep);

export function start(args: string[], env: Record<string, string> = {}) {
  const temporary = env.TMPDIR ?? newFolder();
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { ...process.env, TMPDIR: temporary, ...env },
  });
  const printed = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"] as const) {
    child[stream].setEncoding("utf8").on("data", (text) => (printed[stream] += text));
  }
  const ended = new Promise<{ code: number | null } & typeof printed>((done) =>
    child.on("close", (code) => done({ code, ...printed })),
  );
  return { child, temporary, ended };
}

export const pdfprep = (args: string[], env?: Record<string, string>) => start(args, env).ended;

export async function asJson(args: string[], env?: Record<string, string>) {
  const { code, stdout } = await pdfprep([...args, "--json"], env);
  return { code, ...JSON.parse(stdout) };
}

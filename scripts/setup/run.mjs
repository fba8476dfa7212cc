// The set-up scripts run before any package is installed, so they are plain JavaScript.
import { spawnSync } from "node:child_process";

/** Runs a program in this terminal, and tells whether it succeeded. */
export function succeeds(program, ...args) {
  // On Windows, npm and npx are batch files.
  const shell = process.platform === "win32";
  const { status, error } = spawnSync(program, args, { stdio: "inherit", shell });
  if (error) {
    console.error(error.message);
  }
  return status === 0;
}

export function runOrExit(program, ...args) {
  if (succeeds(program, ...args)) {
    return;
  }
  console.error(`Failed: ${[program, ...args].join(" ")}`);
  process.exit(1);
}

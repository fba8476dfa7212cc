/** `npm test`: builds the command and the web app, runs both test runners, and adds them up. */
import { existsSync, readFileSync, rmSync } from "node:fs";
import { NO_VM, vm } from "../tests/hermes/support/vm";
import { findProgram, installMissing } from "./setup/programs.mjs";
import { runOrExit, succeeds } from "./setup/run.mjs";

const REPORT = "dist/test-report.json";

/** Both runners write Jest's report format. */
interface Report {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
}

const total = { passed: 0, failed: 0, skipped: 0 };

function runTests(...command: string[]): void {
  rmSync(REPORT, { force: true });
  const isGreen = succeeds("npx", ...command, `--outputFile=${REPORT}`);
  const report: Partial<Report> = existsSync(REPORT)
    ? JSON.parse(readFileSync(REPORT, "utf8"))
    : {};
  total.passed += report.numPassedTests ?? 0;
  total.skipped += report.numPendingTests ?? 0;
  // A file that does not load fails the run without failing any test.
  total.failed += Math.max(report.numFailedTests ?? 0, isGreen ? 0 : 1);
}

installMissing(["chromium", "qpdf", "poppler"]);
process.env.CHROMIUM_PATH = findProgram("chromium");
runOrExit("npm", "run", "build:command");
runOrExit("npm", "run", "build:web");
runTests("vitest", "run", "--reporter=default", "--reporter=json");
runTests("jest", "--json");

if (!vm) {
  console.log(`\n${NO_VM}`);
}
console.log(`\n${total.passed} passed, ${total.failed} failed, ${total.skipped} skipped`);
process.exitCode = total.failed > 0 ? 1 : 0;

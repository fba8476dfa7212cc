/** Installs the packages, unless node_modules already holds what the lock file lists. */
import { existsSync, readFileSync } from "node:fs";
import { runOrExit } from "./run.mjs";

const packagesIn = (lockFile) =>
  existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, "utf8")).packages : {};

// npm keeps this record of what it installed. An optional package may be for another system.
const installed = packagesIn("node_modules/.package-lock.json");
const isStale = Object.entries(packagesIn("package-lock.json")).some(
  ([path, { version, optional }]) =>
    path !== "" && (installed[path] ? installed[path].version !== version : !optional),
);

if (isStale) {
  console.log("Installing the packages with npm ci…");
  runOrExit("npm", "ci", "--include=dev", "--no-audit", "--no-fund");
}

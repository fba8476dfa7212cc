/** Finds a Hermes VM: the one that `HERMES` names, or else hermes-engine-cli's for this machine. */
import { execFileSync, spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const PACKAGED: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};
/** The bytecode of Hermes V1, which React Native ships, starts at this version. */
const FIRST_V1_BYTECODE = 97;

export interface Vm {
  path: string;
  version: string;
  /** The profile of the app's Babel preset that this VM needs. A phone's is "hermes-stable". */
  profile: "hermes-stable" | "hermes-v0";
}

function packagedVm(): string | undefined {
  const file = PACKAGED[process.platform];
  const path = file && createRequire(import.meta.url).resolve(`hermes-engine-cli/${file}`);
  // They are built for x64 alone.
  return path && spawnSync(path, ["-version"]).status === 0 ? path : undefined;
}

function describeVm(path: string): Vm {
  const version = execFileSync(path, ["-version"], { encoding: "utf8" });
  const bytecode = Number(/bytecode version: (\d+)/.exec(version)?.[1]);
  return { path, version, profile: bytecode < FIRST_V1_BYTECODE ? "hermes-v0" : "hermes-stable" };
}

const path = process.env.HERMES || packagedVm();

export const vm: Vm | undefined = path ? describeVm(path) : undefined;

export const NO_VM =
  "The tests on Hermes are skipped: hermes-engine-cli has no VM for this machine. Set HERMES to the path of one.";

/** Builds a file of scenarios twice: plainly for Node, and as a release build does for Hermes. */
import { execFile } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { compileFunction } from "node:vm";
import { type TransformCaller, transformAsync } from "@babel/core";
import { build, type BuildOptions, type Plugin } from "esbuild";
import type { Host, Outcome, Request } from "../vm/perform";
import type { Vm } from "./vm";

const ROOT = fileURLToPath(new URL("../../../", import.meta.url));
const SUITE = join(ROOT, "tests/hermes");
const CACHE = join(ROOT, "dist/hermes");
/** The files that decide what Babel makes of a source. */
const BABEL_INPUTS = [
  "babel.config.js",
  "node_modules/@babel/core/package.json",
  "node_modules/babel-preset-expo/package.json",
  "tests/hermes/support/build.ts",
];

/** Packages with native code, and the test runner. Both runtimes get the same stand-ins. */
const STAND_INS = {
  "@react-native-async-storage/async-storage": join(SUITE, "standIns/asyncStorage.ts"),
  "expo-crypto": join(SUITE, "standIns/expoCrypto.ts"),
  vitest: join(SUITE, "standIns/vitest.ts"),
};

interface Program {
  /** The path of its bytecode. */
  bytecode: string;
  performInNode(request: Request, host: Host): Promise<Outcome>;
}

const digest = (...parts: string[]): string =>
  createHash("sha256").update(parts.join("\0")).digest("hex");

/** Test files run side by side, so a cached file appears only once it is whole. */
async function cached(name: string, write: (path: string) => Promise<unknown>): Promise<string> {
  const path = join(CACHE, name);
  if (!existsSync(path)) {
    const partial = `${path}.${randomUUID()}`;
    await mkdir(CACHE, { recursive: true });
    await write(partial);
    await rename(partial, path);
  }
  return path;
}

async function bundle(contents: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: SUITE },
    absWorkingDir: ROOT,
    alias: { "@": join(ROOT, "src"), ...STAND_INS },
    define: { "process.env.NODE_ENV": '"production"', __DEV__: "false" },
    bundle: true,
    logLevel: "silent",
    ...options,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join("");
}

/** The app's own Babel configuration, called as Metro calls it for a phone. */
async function babelPlugin({ profile }: Vm): Promise<Plugin> {
  const inputs = await Promise.all(BABEL_INPUTS.map((file) => readFile(join(ROOT, file), "utf8")));
  const setting = digest(profile, ...inputs);

  async function transform(path: string, source: string): Promise<string> {
    const caller = {
      name: "metro",
      bundler: "metro",
      platform: "android",
      // Without this engine, the preset falls back on the transforms of "hermes-v0".
      engine: profile === "hermes-stable" ? "hermes" : undefined,
      isDev: false,
      isNodeModule: path.includes("node_modules"),
      supportsStaticESM: true,
    } as TransformCaller;
    const options = { cwd: ROOT, filename: path, envName: "production", caller };
    return (await transformAsync(source, { ...options, sourceType: "unambiguous" }))?.code ?? "";
  }

  return {
    name: "babel",
    setup({ onLoad }) {
      onLoad({ filter: /\.[cm]?[jt]sx?$/ }, async ({ path }) => {
        const source = await readFile(path, "utf8");
        const file = await cached(`${digest(setting, path, source)}.js`, async (target) =>
          writeFile(target, await transform(path, source)),
        );
        return { contents: await readFile(file), loader: "js" };
      });
    },
  };
}

async function compile(vm: Vm, scenarios: string): Promise<string> {
  const entry = `import "./vm/phoneGlobals"; import { main } from "./vm/main";
    import * as scenarios from ${scenarios}; main(scenarios);`;
  const code = await bundle(entry, {
    plugins: [await babelPlugin(vm)],
    // As Metro resolves for a phone. It keeps code that nothing uses, and runs it at load.
    platform: "neutral",
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
    treeShaking: false,
    ignoreAnnotations: true,
    format: "iife",
    // Hermes gives a loop's variable no scope of its own, so the bundler's helpers need `var`.
    supported: { "const-and-let": false },
  });
  return cached(`${digest(vm.path, vm.version, code)}.hbc`, async (target) => {
    const source = `${target}.js`;
    await writeFile(source, code);
    await promisify(execFile)(vm.path, ["-O", "-w", "-emit-binary", "-out", target, source]);
    await rm(source);
  });
}

async function loadInNode(scenarios: string): Promise<Program["performInNode"]> {
  const entry = `import { perform } from "./vm/perform"; import * as scenarios from ${scenarios};
    export default (request, host) => perform(scenarios, request, host);`;
  const code = await bundle(entry, { platform: "node", format: "cjs" });
  const load = compileFunction(code, ["module", "require"], { filename: scenarios });
  return (request, host) => {
    // Each run starts from nothing, as it does on Hermes.
    const module = { exports: {} as { default: Program["performInNode"] } };
    load(module, createRequire(import.meta.url));
    return module.exports.default(request, host);
  };
}

/** `module` is a file in ../scenarios, without its extension. */
export async function buildProgram(vm: Vm, module: string): Promise<Program> {
  const scenarios = JSON.stringify(`./scenarios/${module}`);
  const [bytecode, performInNode] = await Promise.all([
    compile(vm, scenarios),
    loadInNode(scenarios),
  ]);
  return { bytecode, performInNode };
}

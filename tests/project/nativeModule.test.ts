/** Swift and Kotlin are not compiled by these tests: a misspelt system call would pass. */
import { readFileSync } from "node:fs";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { describe, expect, it } from "vitest";
import { linkedModules } from "./support/autolinking";

registerDynamicLanguage({ kotlin, swift });

const MODULE = "modules/page-renderer";
const SOURCES = {
  swift: readFileSync(`${MODULE}/ios/PageRendererModule.swift`, "utf8"),
  kotlin: readFileSync(
    `${MODULE}/android/src/main/java/app/pdfprep/pagerenderer/PageRendererModule.kt`,
    "utf8",
  ),
};
const binding = readFileSync("src/platform/phone/pageRenderer.ts", "utf8");

describe.each([
  ["swift", ["renderPage", "renderPixels", "encodeBlankJpeg", "excludeFromBackup"]],
  ["kotlin", ["renderPage", "renderPixels", "describeContent"]],
] as const)("the %s source", (language, functions) => {
  const source = SOURCES[language];
  const faultsIn = (text: string) =>
    parse(language, text)
      .root()
      .findAll({ rule: { kind: "ERROR" } })
      .map((node) => node.text());

  it("parses, where a damaged copy does not", () => {
    expect(faultsIn(source)).toEqual([]);
    expect(faultsIn(source.replace("definition()", "definition(("))).not.toEqual([]);
  });

  it("has the name that TypeScript asks for", () => {
    expect(binding).toContain(`("${/Name\("(\w+)"\)/.exec(source)![1]}")`);
  });

  it.each(functions)("takes as many arguments in %s as TypeScript passes", (name) => {
    const count = (pattern: string, text: string) =>
      new RegExp(pattern).exec(text)![1]!.split(",").length;
    expect(count(`AsyncFunction\\("${name}"\\) \\{(.*)`, source)).toBe(
      count(`${name}\\((.*)\\)`, binding),
    );
  });
});

it("is linked on iOS", () => {
  expect(linkedModules("apple")).toContainEqual(
    expect.objectContaining({
      pods: [expect.objectContaining({ podName: "PageRenderer" })],
      modules: [expect.objectContaining({ class: /class (\w+): Module/.exec(SOURCES.swift)![1] })],
    }),
  );
});

it("is linked on Android", () => {
  const [, namespace, name] = /^package (\S+).*class (\w+) : Module/s.exec(SOURCES.kotlin)!;
  const projects = linkedModules("android").flatMap((module) => module.projects ?? []);
  expect(projects).toContainEqual(
    expect.objectContaining({
      modules: [expect.objectContaining({ classifier: `${namespace}.${name}` })],
    }),
  );
});

/** The project's own lint rules, through its real configuration. */
import { ESLint } from "eslint";
import { describe, expect, test } from "vitest";

const eslint = new ESLint();

/** The code stands in for the file's own. A rule that reads types needs a file that exists. */
async function complaints(rule: string, filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.filter(({ fatal }) => fatal)).toEqual([]);
  return messages.filter(({ ruleId }) => ruleId === rule).map(({ messageId }) => messageId);
}

const ENGINE = "src/engine/pdfEngine.ts";
const SCREEN = "src/screens/HomeScreen.tsx";

describe("what Hermes lacks or gets wrong", () => {
  const onPhone = (code: string, file = ENGINE) => complaints("local/hermes", file, code);
  const TYPED_ARRAYS = Object.getOwnPropertyNames(globalThis).filter((name) =>
    /\d(Clamped)?Array$/.test(name),
  );

  test.each(TYPED_ARRAYS)("%s.from is refused", async (name) => {
    expect(await onPhone(`${name}.from(new Set([]));`)).toContain("typedFrom");
  });

  test.each([
    ["const Bytes = Uint8Array; Bytes.from([1]);", "typedFrom"],
    ["const { from } = Uint8Array;", "typedFrom"],
    ["const numbers = new Set([1]); new Uint32Array(numbers);", "typedIterable"],
    ["(items: Iterable<number>) => new Float64Array(items);", "typedIterable"],
    ["new Uint8Array(new Map([[1, 2]]).keys());", "typedIterable"],
    ["new Map().keys().map(String);", "missing"],
    ["(function* () {})().toArray();", "missing"],
    ["[2, 1].toSorted();", "missing"],
    ["new Uint8Array(1).toReversed();", "missing"],
    ["Object.groupBy([1], String);", "missing"],
    ["(signal?: AbortSignal) => signal?.throwIfAborted();", "missing"],
    ["new Intl.ListFormat('en');", "missing"],
    ["new Intl.NumberFormat('en').formatToParts(1);", "missing"],
    ["Buffer.from('');", "missing"],
    ["crypto.randomUUID();", "missing"],
    ["new Intl.NumberFormat('en', { signDisplay: 'always' });", "intlOption"],
    ["new TextDecoder('latin1');", "encoding"],
    ["Date.parse('2026-13-01');", "parse"],
  ])("%s is refused", async (code, complaint) => {
    expect(await onPhone(code)).toEqual([complaint]);
  });

  test("what a phone has is accepted", async () => {
    const code = `new Uint8Array([...new Set([1])]); new Uint8Array(new ArrayBuffer(1));
      new Uint8Array(2).map(Number); Array.from(new Set()).toReversed(); new Set().forEach(String);
      new TextDecoder(); ({ reason: 1, unit: "MB" }).reason; (crypto: string) => crypto;`;
    expect(await onPhone(code)).toEqual([]);
  });

  test.each([
    [SCREEN, 1],
    ["src/store/store.ts", 1],
    ["src/platform/device.ts", 1],
    ["src/platform/device.web.ts", 0],
    ["src/cli/main.ts", 0],
  ])("%s gets %i complaints", async (file, count) => {
    expect(await onPhone("Uint8Array.from([]);", file)).toHaveLength(count);
  });
});

describe("layers", () => {
  const STEP = "src/engine/steps/flatten.ts";
  const READER = "src/engine/pdf/reader.ts";

  test.each([
    [SCREEN, 'import "../engine/run";'],
    [SCREEN, 'import "@/engine/run";'],
    [SCREEN, 'import "@/store/../engine/run";'],
    [SCREEN, 'import "@/platform/phone/files";'],
    [SCREEN, 'import("../platform/device");'],
    [SCREEN, 'require("@/cli/main");'],
    [SCREEN, 'export * from "../engine/run";'],
    [SCREEN, 'type Run = typeof import("../engine/run");'],
    ["src/store/store.ts", 'import "../theme";'],
    ["src/store/store.ts", 'import "@/platform/device";'],
    ["src/platform/device.ts", 'import "../store/store";'],
    ["src/lang/wording.ts", 'import "@/store/store";'],
    [ENGINE, 'import "expo-crypto";'],
    [ENGINE, 'import "fs";'],
    [STEP, 'import "../run";'],
    [READER, 'import "../steps/flatten";'],
    ["src/rules/names.ts", 'import "@/engine/pdf/reader";'],
    ["src/rules/names.ts", 'import "react-native";'],
    ["src/types/ports.ts", 'import "../rules/names";'],
  ])("%s may not %s", async (file, code) => {
    expect(await complaints("local/layers", file, code)).toEqual(["wrongWay"]);
  });

  test.each([
    [SCREEN, 'import "@/store/store"; import "../components/ui/Text"; import "react";'],
    ["src/app/_layout.tsx", 'import "@/platform/device";'],
    [ENGINE, 'import "./steps/flatten"; import "@/rules/names"; import "fflate";'],
    [STEP, 'import "@/engine/pdf/reader";'],
  ])("%s may %s", async (file, code) => {
    expect(await complaints("local/layers", file, code)).toEqual([]);
  });
});

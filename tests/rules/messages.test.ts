import { expect, test } from "vitest";
import { errors as english } from "@/lang/en/errors";
import { errors as french } from "@/lang/fr/errors";
import { LIMITS } from "@/rules/limits";

test.each([
  ["FileTooLarge", LIMITS.sourceBytes / 1e6],
  ["TooManyPages", LIMITS.pages],
  ["TooManyObjects", LIMITS.objects],
  ["NestedTooDeep", LIMITS.nesting],
  ["StreamTooLarge", LIMITS.inflatedStreamBytes / 1e6],
])("%s names its limit in both languages", (name, limit) => {
  for (const errors of [english, french]) {
    expect(errors[name].replace(/\D/g, "")).toBe(String(limit));
  }
});

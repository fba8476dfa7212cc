/**
 * Any file of tests/rules, so that a rule joins this suite as soon as it has a test. Those files
 * must therefore use nothing of Node's, and seed whatever is random.
 */
import { runTests } from "../standIns/vitest";

export function testFile(_: unknown, name: string): Promise<unknown> {
  // The bundler takes in every file that this path could name.
  require("../../rules/" + name + ".test.ts");
  return runTests();
}

/**
 * Vitest, as a recorder: `expect` notes the value that it is given, and judges nothing. The real
 * Vitest shows those values right in Node, so on Hermes they need only be the same.
 */
type Body = (...row: unknown[]) => unknown;

const tests: { name: string; body: Body }[] = [];
let seen: unknown[] = [];

function withEach(declare: (name: string, body: Body) => unknown) {
  const each = (rows: unknown[]) => (name: string, body: Body) =>
    rows.forEach((row, index) =>
      declare(`${name} #${index}`, () => (Array.isArray(row) ? body(...row) : body(row))),
    );
  return Object.assign(declare, { each });
}

export const describe = withEach((_, body) => body());
const test = withEach((name, body) => tests.push({ name, body }));
export { test, test as it };

/** Stands for any chain of matchers, such as `.not.toThrow()`. */
const anyMatcher: unknown = new Proxy(() => undefined, {
  get: (_, name) => (name === "then" ? undefined : anyMatcher),
  apply: () => anyMatcher,
});

function outcomeOf(actual: unknown): unknown {
  try {
    return typeof actual === "function" ? actual() : actual;
  } catch (thrown) {
    return thrown;
  }
}

export const expect = new Proxy(
  (actual: unknown) => {
    seen.push(outcomeOf(actual));
    return anyMatcher;
  },
  { get: () => anyMatcher },
);

/** Runs the tests that have been declared, and gives what each one saw. */
export async function runTests(): Promise<{ name: string; seen: unknown[] }[]> {
  const results = [];
  for (const { name, body } of tests) {
    seen = [];
    await body();
    const settled = seen.map((value) => Promise.resolve(value).catch((thrown) => thrown));
    results.push({ name, seen: await Promise.all(settled) });
  }
  return results;
}

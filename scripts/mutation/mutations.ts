/** Files as a bad download or a careless tool leaves them: cut, altered or spliced. */
import fc from "fast-check";
import { type Workflow, WORKFLOWS } from "@/types/vocabulary";

export interface Mutation {
  original: Uint8Array;
  bytes: Uint8Array;
  workflow: Workflow;
}

const TOKENS = [
  "0",
  "9",
  "-",
  "/",
  "(",
  ")",
  "[",
  "]",
  "<<",
  ">>",
  " ",
  "null",
  "1 0 R",
  "\xff",
  "stream",
];

export function mutations(originals: Uint8Array[]): fc.Arbitrary<Mutation> {
  const file = fc.constantFrom(...originals);
  const place = fc.noBias(fc.nat(1e9));
  const token = fc.constantFrom(...TOKENS).map((text) => Buffer.from(text, "latin1"));
  const borrowed = fc
    .tuple(file, place, fc.nat(400))
    .map(([from, at, length]) => from.subarray(at % from.length).subarray(0, length));
  const edit = fc.oneof(
    {
      weight: 1,
      arbitrary: fc.record({ at: place, removed: fc.constant(Infinity), added: token }),
    },
    {
      weight: 6,
      arbitrary: token.chain((added) =>
        fc.record({ at: place, removed: fc.constant(added.length), added: fc.constant(added) }),
      ),
    },
    { weight: 3, arbitrary: fc.record({ at: place, removed: fc.nat(400), added: borrowed }) },
  );
  return fc
    .tuple(file, fc.array(edit, { minLength: 1, maxLength: 3 }), fc.constantFrom(...WORKFLOWS))
    .map(([original, edits, workflow]) => {
      const bytes = edits.reduce((current, { at, removed, added }) => {
        const offset = at % (current.length + 1);
        return Buffer.concat([
          current.subarray(0, offset),
          added,
          current.subarray(offset + removed),
        ]);
      }, original);
      return { original, bytes, workflow };
    });
}

import { readFileSync } from "node:fs";
import { save } from "./fixtures";

/** The same PDF with a long comment at its end. On a small file, no gain would hide what a preset does. */
export function withBallast(path: string, bytes = 3_000_000): string {
  const file = readFileSync(path);
  const ending = file.toString("latin1", file.lastIndexOf("startxref"));
  return save(Buffer.concat([file, Buffer.from(`\n%${"-".repeat(bytes)}\n${ending}`, "latin1")]));
}

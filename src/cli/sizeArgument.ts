import { InvalidArgumentError } from "commander";
import { parseTarget, TARGET_BYTES, type TargetProblem } from "@/rules/typedSize";

const PROBLEMS: Record<TargetProblem, string> = {
  sizeMissing: "Give a size, such as 2MB or 500KB.",
  sizeUnreadable: "Give a size, such as 2MB or 500KB.",
  sizeAmbiguous: "That could mean thousands or decimals. Write it as 1500KB or 1.5MB.",
  targetTooSmall: "The least is 20KB.",
  targetTooLarge: "The most is 500MB. A number with no unit is in MB.",
};

/** In bytes. So is a bare number that no target in MB could be, such as a failure's `leastBytes`. */
export function sizeArgument(typed: string): number {
  const isBytes = /^\d+$/.test(typed) && Number(typed) >= TARGET_BYTES.least;
  const target = parseTarget(isBytes ? `${typed}B` : typed);
  if ("problem" in target) {
    throw new InvalidArgumentError(PROBLEMS[target.problem]);
  }
  return target.bytes;
}

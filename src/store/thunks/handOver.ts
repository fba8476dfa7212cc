import type { OutputFile } from "@/types/records";
import type { AppThunk } from "../store";
import { step } from "./guards";

/** Gives a copy to the system, to share or to show. */
export function handOver(output: OutputFile, purpose: "share" | "preview"): AppThunk {
  return step((_, __, { device }) => device[purpose](output.path));
}

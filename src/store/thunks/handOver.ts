import type { OutputFile } from "@/types/records";
import type { AppThunk } from "../store";
import { reported } from "./guards";

/** Gives a copy to the system. Nothing waits for it: a share sheet may never say that it closed. */
export function handOver(output: OutputFile, purpose: "share" | "preview"): AppThunk {
  return reported((_, __, { device }) => device[purpose](output.path));
}

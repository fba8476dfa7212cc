/** What a setting may hold. Each failure's message is a SettingProblem, which src/lang words. */
import { z } from "zod";
import { PRESETS } from "@/types/vocabulary";
import { MB, megabytesToBytes } from "./sizes";
import { parseSize } from "./typedSize";

export type SettingProblem =
  "suffixLength" | "suffixSlash" | "limitNotANumber" | "limitAmbiguous" | "limitRange";
const problem = (name: SettingProblem): { error: string } => ({ error: name });

export const suffixSchema = z
  .string()
  .refine((text) => text.trim() !== "" && [...text].length <= 20, problem("suffixLength"))
  .regex(/^[^/\\]*$/, problem("suffixSlash"));

const limitSchema = z.number().min(1, problem("limitRange")).max(500, problem("limitRange"));

/** A limit as people type it, in MB. It is cut to the three decimals that a screen shows. */
export const typedLimitSchema = z
  .string()
  .transform((text, context) => {
    const unsigned = text.replace(/^\s*[-−]/, "");
    const size = parseSize(unsigned);
    if ("problem" in size) {
      const name = size.problem === "sizeAmbiguous" ? "limitAmbiguous" : "limitNotANumber";
      context.addIssue(problem(name).error);
      return z.NEVER;
    }
    return (unsigned === text ? size.bytes : -size.bytes) / MB;
  })
  .pipe(limitSchema)
  .transform((limitMB) => Math.floor(megabytesToBytes(limitMB) / 1_000) / 1_000);

export const settingsSchema = z.object({
  suffix: suffixSchema,
  defaultPreset: z.enum(PRESETS),
  emailLimitMB: limitSchema,
  uploadLimitMB: limitSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

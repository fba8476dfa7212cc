/** What a setting may hold. Each failure's message is a SettingProblem, which src/lang words. */
import { z } from "zod";
import { PRESETS } from "@/types/vocabulary";

export type SettingProblem = "suffixLength" | "suffixSlash" | "limitNotANumber" | "limitRange";
const problem = (name: SettingProblem): { error: string } => ({ error: name });

export const suffixSchema = z
  .string()
  .refine((text) => text.trim() !== "" && [...text].length <= 20, problem("suffixLength"))
  .regex(/^[^/\\]*$/, problem("suffixSlash"));

const limitSchema = z.number().min(1, problem("limitRange")).max(500, problem("limitRange"));

/** A limit as people type it: "2,5", "2.5" or "10 MB". "1,000" could mean two things, so it fails. */
export const typedLimitSchema = z
  .string()
  .trim()
  .regex(/^-?\d+([.,]\d{0,2})?\s*(MB|Mo)?$/i, problem("limitNotANumber"))
  .transform((text) => parseFloat(text.replace(",", ".")))
  .pipe(limitSchema);

export const settingsSchema = z.object({
  suffix: suffixSchema,
  defaultPreset: z.enum(PRESETS),
  emailLimitMB: limitSchema,
  uploadLimitMB: limitSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

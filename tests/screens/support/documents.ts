/** Stand-ins for PDFs: each is only the numbers that the fixed engine gives for it. */
import type { Inspection } from "@/types/engine";
import type { ErrorName } from "@/types/errors";
import type { Traits } from "@/types/records";
import type { Preset } from "@/types/vocabulary";
import { inspection } from "../../support/inspection";

export const MB = 1_000_000;

export interface FakePdf {
  inspection: Inspection;
  /** What each preset writes, as a share of the file's size. */
  shares: Record<Preset, number>;
  /** The least that Fit can reach; a tenth of the file unless given. */
  leastBytes?: number;
  /** The forecast then says only that Fit may reach a target that it cannot. */
  misleadsFit?: boolean;
  password?: string;
  unreadable?: ErrorName;
}

export function textPdf(facts: Partial<Inspection> = {}, traits: Partial<Traits> = {}): FakePdf {
  const text = { sizeBytes: 2 * MB, pageCount: 40, textCharsPerPage: 2_000 };
  return {
    inspection: inspection({ ...text, ...facts }, traits),
    shares: { best: 0.8, balanced: 0.8, smallLegible: 6, smallest: 3 },
  };
}

export const scanPdf = (): FakePdf => ({
  ...textPdf({ sizeBytes: 35 * MB, pageCount: 33, imagePageRatio: 1, textCharsPerPage: 0 }),
  shares: { best: 0.99, balanced: 0.22, smallLegible: 0.12, smallest: 0.04 },
  leastBytes: 2_341_000,
});

export const formPdf = (): FakePdf =>
  textPdf(
    { sizeBytes: 15 * MB, formFieldCount: 12 },
    { emptyFieldCount: 3, emptySignatureCount: 1 },
  );

export const lockedPdf = (password: string): FakePdf => ({
  ...textPdf({ sizeBytes: 15 * MB, isEncrypted: true, needsOpenPassword: true }),
  password,
});

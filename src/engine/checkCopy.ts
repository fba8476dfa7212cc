/** The last check before a copy is given its name. */
import type { PdfSource, WrittenCopy } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { Ports } from "@/types/ports";
import { readDocument } from "./pdf/reader";
import type { Scratch } from "./steps/scratch";

export async function checkCopy(
  ports: Ports,
  scratch: Scratch,
  { path, password }: PdfSource,
  expected: Pick<WrittenCopy, "pageCount" | "sizeBytes">,
): Promise<void> {
  const file = await scratch.open(path);
  const opening = { password, randomBytes: ports.randomBytes, pacer: scratch.pacer };
  const { pages } = await readDocument(file, opening).catch((error: unknown) => {
    throw new PrepError("OutputInvalid", PrepError.from(error).message);
  });
  if (pages.length !== expected.pageCount || file.size !== expected.sizeBytes) {
    throw new PrepError("OutputInvalid");
  }
}

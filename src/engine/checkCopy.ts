/** The last check before a copy is given its name: it must read back with no repair of any kind. */
import type { PdfSource, WrittenCopy } from "@/types/engine";
import { PrepError } from "@/types/errors";
import type { Ports, ReadableFile } from "@/types/ports";
import { latin1 } from "./pdf/bytes";
import type { PdfDocument } from "./pdf/document";
import { walk } from "./pdf/graph";
import { type Opening, readDocument, readExactly } from "./pdf/reader";
import { FileStream } from "./pdf/streams";
import { END_OF_STREAM } from "./pdf/writer";
import type { Scratch } from "./workbench/scratch";

interface Expected extends Pick<WrittenCopy, "pageCount" | "sizeBytes"> {
  /** A copy with no gain is the source's own bytes, which are taken as they are. */
  isSourceItself?: boolean;
}

export async function checkCopy(
  ports: Ports,
  scratch: Scratch,
  { path, password }: PdfSource,
  expected: Expected,
): Promise<void> {
  const file = await scratch.open(path);
  const opening = { password, randomBytes: ports.randomBytes, pacer: scratch.pacer };
  const read = expected.isSourceItself ? readDocument : readRewrite;
  const { pages } = await read(file, opening).catch((thrown: unknown) => {
    const error = PrepError.from(thrown);
    throw error.name === "OutputInvalid" ? error : new PrepError("OutputInvalid", error.message);
  });
  if (pages.length !== expected.pageCount || file.size !== expected.sizeBytes) {
    throw new PrepError("OutputInvalid");
  }
}

async function readRewrite(file: ReadableFile, opening: Opening): Promise<PdfDocument> {
  const pdf = await readExactly(file, opening);
  if (!pdf) {
    throw new PrepError("OutputInvalid", "index");
  }
  await walk(pdf, [pdf.trailer], {
    pass() {},
    enter({ object, ref }) {
      if (object instanceof FileStream && !endsExactly(object)) {
        throw new PrepError("OutputInvalid", String(ref));
      }
      return true;
    },
    onMissing(ref) {
      throw new PrepError("OutputInvalid", String(ref));
    },
  });
  if (pdf.wasRepaired) {
    throw new PrepError("OutputInvalid", "syntax");
  }
  return pdf;
}

/** A reader lets a length pass that takes in the line break after the data. */
function endsExactly({ range: { file, offset, length } }: FileStream): boolean {
  return latin1(file.read(offset + length, END_OF_STREAM.length)) === END_OF_STREAM;
}

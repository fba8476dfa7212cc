/** Rebuilds a broken index by reading the file from start to end. A later object replaces an earlier. */
import { PDFContext, PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { PrepError } from "@/types/errors";
import { latin1 } from "./bytes";
import { FileIndex, type IndexSource } from "./crossReference";
import { OBJECT_HEADER, readIndirectObject, readValue } from "./indirectObject";
import { nameAt, valueAt } from "./objects";

const LANDMARK = new RegExp(`${OBJECT_HEADER.source}|trailer|xref|%%EOF`);
const FIRST_WINDOW_BYTES = 128;
const WINDOW_BYTES = 16_384;
const OVERLAP_BYTES = 64;
/** Each broken object may be read to the end of the file, so their number is bounded. */
const MAX_BROKEN_OBJECTS = 100;

export interface RebuiltIndex {
  index: FileIndex;
  /** Their members can be listed only once they can be decrypted. In the file's order. */
  objectStreams: number[];
  /** The file stops before its last "%%EOF". */
  endIsMissing: boolean;
}

export async function rebuildIndex({
  file,
  headerOffset,
  pacer,
}: IndexSource): Promise<RebuiltIndex> {
  const index = new FileIndex();
  const objectStreams: number[] = [];
  const context = PDFContext.create();
  const seen = { end: false, encryption: false, brokenObjects: 0 };
  let last: "object" | "brokenObject" | "index" | "end" = "object";

  for (let position = headerOffset, size = FIRST_WINDOW_BYTES; position < file.size;) {
    if (pacer.isDue) await pacer.rest();
    const match = LANDMARK.exec(latin1(file.read(position, size)));
    if (!match) {
      position += size - OVERLAP_BYTES;
      size = WINDOW_BYTES;
      continue;
    }
    const offset = position + match.index;
    position = offset + match[0].length;
    size = FIRST_WINDOW_BYTES;

    if (!match[1]) {
      last = match[0] === "%%EOF" ? "end" : "index";
      seen.end ||= last === "end";
      const trailer =
        match[0] === "trailer" && readValue({ file, offset: position, limit: file.size }, context);
      if (trailer && trailer.value instanceof PDFDict) index.trailers.unshift(trailer.value);
      continue;
    }
    const object = readIndirectObject({ file, offset, limit: file.size }, context);
    // A broken object is listed too: its earlier revision must not stand in for it.
    index.offsets.set(Number(match[1]), offset);
    index.checkSize();
    if (!object) {
      if (++seen.brokenObjects > MAX_BROKEN_OBJECTS) throw new PrepError("NotAPdf");
      last = /\/Type\s*\/XRef/.test(latin1(file.read(offset, 512))) ? "index" : "brokenObject";
      continue;
    }
    const { ref, value, end } = object;
    const type = value instanceof PDFStream ? nameAt(value.dict, "Type") : undefined;
    if (type === "ObjStm") objectStreams.push(ref.objectNumber);
    if (type === "XRef") index.trailers.unshift((value as PDFStream).dict);
    seen.encryption ||=
      value instanceof PDFDict && nameAt(value, "Filter") === "Standard" && !!valueAt(value, "U");
    last = type === "XRef" ? "index" : "object";
    position = end;
  }

  if (index.offsets.size === 0) throw new PrepError("NotAPdf");
  // Without its trailer an encrypted file would pass for a plain one, full of noise.
  const keyIsLost = seen.encryption && index.trailers.length === 0;
  const revisionIsCut = last === "brokenObject" || (last === "object" && seen.end);
  if (keyIsLost || revisionIsCut) throw new PrepError(last === "end" ? "NotAPdf" : "Incomplete");
  return { index, objectStreams, endIsMissing: last !== "end" };
}

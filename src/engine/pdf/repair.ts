/** Rebuilds a broken index by reading the file from start to end. A later object replaces an earlier. */
import { PDFDict, PDFStream } from "@cantoo/pdf-lib";
import { PrepError } from "@/types/errors";
import { latin1 } from "./bytes";
import { type IndexSource, withoutIndex } from "./crossReference";
import { FileIndex } from "./fileIndex";
import { OBJECT_HEADER, readIndirectObject, readValue } from "./indirectObject";
import { nameAt, valueAt } from "./objects";
import type { Task } from "./task";

const LANDMARK = new RegExp(`${OBJECT_HEADER.source}|trailer|xref|%%EOF`);
const FIRST_WINDOW_BYTES = 128;
const WINDOW_BYTES = 16_384;
const OVERLAP_BYTES = 96;
/** Each broken object may be read to the end of the file, so their number is bounded. */
const MAX_BROKEN_OBJECTS = 100;

interface RebuiltIndex {
  /** The members of its object streams can be listed only once they can be decrypted. */
  index: FileIndex;
  /** The file stops before its last "%%EOF". */
  endIsMissing: boolean;
}

export function* rebuildIndex({ file, headerOffset }: IndexSource): Task<RebuiltIndex> {
  const index = new FileIndex();
  index.wasRebuilt = true;
  const parsing = withoutIndex();
  const seen = { end: false, encryption: false, brokenObjects: 0 };
  let last: "object" | "brokenObject" | "index" | "end" = "object";

  for (let position = headerOffset, size = FIRST_WINDOW_BYTES; position < file.size;) {
    yield;
    const match = LANDMARK.exec(latin1(file.read(position, size)));
    if (!match) {
      position += size === WINDOW_BYTES ? size - OVERLAP_BYTES : 0;
      size = WINDOW_BYTES;
      continue;
    }
    const offset = position + match.index;
    position = offset + match[0].length;
    size = FIRST_WINDOW_BYTES;

    if (!match[1]) {
      last = match[0] === "%%EOF" ? "end" : "index";
      seen.end ||= last === "end";
      if (match[0] === "trailer") {
        const { value } = yield* readValue({ file, offset: position, limit: file.size }, parsing);
        if (value instanceof PDFDict) {
          index.trailers.unshift(value);
        }
      }
      continue;
    }
    const object = yield* readIndirectObject({ file, offset, limit: file.size }, parsing);
    // A broken object is listed too: its earlier revision must not stand in for it.
    index.addAtOffset(Number(match[1]), offset, Number(match[2]));
    if (!object) {
      if (++seen.brokenObjects > MAX_BROKEN_OBJECTS) {
        throw new PrepError("NotAPdf");
      }
      last = /\/Type\s*\/XRef/.test(latin1(file.read(offset, 512))) ? "index" : "brokenObject";
      continue;
    }
    const { ref, value, end } = object;
    const type = value instanceof PDFStream ? nameAt(value.dict, "Type") : undefined;
    if (type === "ObjStm") {
      index.objectStreams.delete(ref.objectNumber);
      index.objectStreams.add(ref.objectNumber);
    } else if (type === "XRef") {
      index.trailers.unshift((value as PDFStream).dict);
    }
    seen.encryption ||=
      value instanceof PDFDict && nameAt(value, "Filter") === "Standard" && !!valueAt(value, "U");
    last = type === "XRef" ? "index" : "object";
    position = end;
  }

  if (index.offsets.size === 0) {
    throw new PrepError("NotAPdf");
  }
  // Without its trailer an encrypted file would pass for a plain one, full of noise.
  const keyIsLost = seen.encryption && index.trailers.length === 0;
  const revisionIsCut = last === "brokenObject" || (last === "object" && seen.end);
  if (keyIsLost || revisionIsCut) {
    throw new PrepError(last === "end" ? "NotAPdf" : "Incomplete");
  }
  return { index, endIsMissing: last !== "end" };
}

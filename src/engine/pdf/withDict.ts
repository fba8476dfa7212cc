import { type PDFDict, PDFRawStream, type PDFStream } from "@cantoo/pdf-lib";
import { FileStream } from "./streams";

/** The same bytes under another dictionary. The stream itself is not changed. */
export function withDict(stream: PDFStream, dict: PDFDict): PDFStream {
  return stream instanceof FileStream
    ? new FileStream(dict, stream.range, stream.encryption)
    : PDFRawStream.of(dict, stream.getContents());
}

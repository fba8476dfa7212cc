/** Splits a small content stream or a CMap into operators with their operands (ISO 32000-2, 7.8.2). */
import { PDFHexString, PDFName, type PDFObject, PDFString } from "@cantoo/pdf-lib";

export interface Instruction {
  operator: string;
  /** Names and strings alone, with those of an array among them. */
  operands: PDFObject[];
}

export function* instructionsIn(bytes: Uint8Array): Iterable<Instruction> {
  let source = "";
  for (let at = 0; at < bytes.length; at += 4096)
    source += String.fromCharCode(...bytes.subarray(at, at + 4096));
  const tokens = /%[^\r\n]*|<<|<([^<>]*)>|\(|\/([^\s()<>[\]{}/%]*)|([A-Za-z'"][\w*]*)/g;
  let operands: PDFObject[] = [];
  for (let match = tokens.exec(source); match; match = tokens.exec(source)) {
    const [token, hex, name, operator] = match;
    if (hex !== undefined) operands.push(PDFHexString.of(hex.replace(/\s/g, "")));
    if (name !== undefined) operands.push(PDFName.of(name));
    if (token === "(") {
      const start = tokens.lastIndex;
      let end = start;
      for (let depth = 1; end < source.length; end++) {
        if (source[end] === "\\") end++;
        else if (source[end] === "(") depth++;
        else if (source[end] === ")" && --depth === 0) break;
      }
      operands.push(PDFString.of(source.slice(start, end)));
      tokens.lastIndex = end + 1;
    }
    if (operator === undefined) continue;
    yield { operator, operands };
    operands = [];
  }
}

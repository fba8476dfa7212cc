/** Understands a format script that is one of Acrobat's standard calls. No script is ever run. */
import { DATE_PATTERNS, formatDate, TIME_PATTERNS } from "./dates";
import { formatAmount, formatPercent, formatSpecial, type Formatted } from "./numbers";

const STRING = String.raw`"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'`;
const LITERAL = String.raw`${STRING}|-?\d+|true|false`;
const STRING_OR_COMMENT = new RegExp(String.raw`(${STRING})|//.*|/\*[^]*?\*/`, "g");
const SOLE_CALL = new RegExp(
  String.raw`^(AF\w+)\s*\(((?:\s*(?:${LITERAL})\s*(?:,|(?=\))))*)\)[\s;]*$`,
);
const LONGEST_CALL = 1000;

/** Undefined for any other script, and for a value that the call would mangle. */
export function applyFormat(script: string, value: string): Formatted | undefined {
  if (script.length > LONGEST_CALL) {
    return undefined;
  }
  const [, name, list = ""] = SOLE_CALL.exec(script.replace(STRING_OR_COMMENT, "$1").trim()) ?? [];
  if (!name) {
    return undefined;
  }
  if (!value.trim()) {
    return { text: "" };
  }
  const values = list.match(new RegExp(LITERAL, "g"))?.map(valueOfLiteral) ?? [];
  const [first = "", second, third, , currency = "", isCurrencyFirst] = values;
  const style = { decimals: Number(first), sepStyle: Number(second) };
  switch (name) {
    case "AFNumber_Format":
      return formatAmount(value, {
        ...style,
        negStyle: Number(third ?? 0),
        currency: String(currency),
        isCurrencyFirst: Boolean(isCurrencyFirst),
      });
    case "AFPercent_Format":
      return formatPercent(value, { ...style, isSignFirst: Boolean(third) });
    case "AFSpecial_Format":
      return formatSpecial(value, Number(first));
    case "AFDate_Format":
      return formatDate(value, DATE_PATTERNS[Number(first)] ?? String(first));
    case "AFTime_Format":
      return formatDate(value, TIME_PATTERNS[Number(first)] ?? String(first));
    case "AFDate_FormatEx":
    case "AFTime_FormatEx":
      return formatDate(value, String(first));
    default:
      return undefined;
  }
}

function valueOfLiteral(literal: string): string | number | boolean {
  if (!/^["']/.test(literal)) {
    return /\d/.test(literal) ? Number(literal) : literal === "true";
  }
  return literal
    .slice(1, -1)
    .replace(/\\(u[\da-fA-F]{4}|x[\da-fA-F]{2}|.)/g, (_, escape: string) =>
      escape.length > 1 ? String.fromCharCode(parseInt(escape.slice(1), 16)) : escape,
    );
}

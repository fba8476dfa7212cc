import { plainSpelling } from "./typedSize";

/** From 0. Undefined for anything but the number of one of the pages. */
export function typedPageIndex(typed: string, pageCount: number): number | undefined {
  const number = Number(plainSpelling(typed));
  return Number.isInteger(number) && number >= 1 && number <= pageCount ? number - 1 : undefined;
}

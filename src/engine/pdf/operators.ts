/** The operators of a content stream (ISO 32000-2, annex A). */

const words = (text: string): string[] => text.split(" ");

export const SHOWS_TEXT = new Set(words(`Tj TJ ' "`));
export const PAINTS_PATH = new Set(words("S s f F f* B B* b b*"));

/** Every operator, by how many numbers must come right before it. */
const BY_NUMBER_COUNT: Record<number, string[]> = {
  0: [
    ...SHOWS_TEXT,
    ...PAINTS_PATH,
    ...words("BDC BI BMC BT BX CS cs Do DP EMC ET EX gs h MP n q Q ri SCN scn sh T* W W*"),
  ],
  1: words("d G g i j J M SC sc Tc Tf TL Tr Ts Tw Tz w"),
  2: words("d0 l m Td TD"),
  3: words("RG rg"),
  4: words("K k re v y"),
  6: words("c cm d1 Tm"),
};

export const NUMBER_COUNTS = new Map(
  Object.entries(BY_NUMBER_COUNT).flatMap(([count, operators]) =>
    operators.map((operator) => [operator, Number(count)] as const),
  ),
);

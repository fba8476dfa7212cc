/** Acrobat's format calls, and what a script that we do not know could show. */
import { expect, test } from "vitest";
import { couldShow } from "@/engine/steps/appearances/formats/couldShow";
import { applyFormat } from "@/engine/steps/appearances/formats/formatScript";
import { inVisualOrder, withJoinedLetters } from "@/engine/steps/appearances/text/scripts";

const DOLLARS = 'AFNumber_Format(2, 0, 0, 0, "$", true);';

test.each([
  [DOLLARS, "2870.5", "$2,870.50"],
  [DOLLARS, "-1234567.891", "-$1,234,567.89"],
  [DOLLARS, "1.005", "$1.01"],
  [DOLLARS, "-0.001", "$0.00"],
  [DOLLARS, "2,5", "$2.50"],
  [DOLLARS, "", ""],
  [DOLLARS, "2,500", undefined],
  [DOLLARS, "12 or 13", undefined],
  [DOLLARS, "12345678901234567890", undefined],
  [String.raw`AFNumber_Format(2, 2, 2, 0, " \u20ac", false)`, "-1250", "(1.250,00 €)"],
  ["/* Swiss */ AFNumber_Format(0,4,0,0,'CHF, ',true); // francs", "12345.5", "CHF, 12'346"],
  ["AFPercent_Format(1, 0);", "0.075", "7.5%"],
  ["AFPercent_Format(2, 3, true);", "0.5", "%50,00"],
  ["AFTime_Format(1);", "14:30", "2:30 pm"],
  ["AFTime_Format(2);", "12:05 AM", "00:05:00"],
  ["AFTime_Format(0);", "25:00", undefined],
  ["AFDate_Format(11);", "3/4/21", "March 4, 2021"],
  ['AFDate_FormatEx("dd/mm/yyyy");', "3.4.2021", "03/04/2021"],
  ['AFDate_FormatEx("ddd d mmm yy");', "2021-03-04", "Thu 4 Mar 21"],
  ['AFDate_FormatEx("yyyy-mm-dd HH:MM");', "2021-03-04T09:05", "2021-03-04 09:05"],
  ['AFDate_FormatEx("mm/dd/yyyy");', "March 4th, 2021", "03/04/2021"],
  ['AFDate_FormatEx("mm/dd/yyyy");', "25/12/2020", undefined],
  ['AFDate_FormatEx("mm/dd/yyyy");', "3/4", undefined],
  ['AFDate_FormatEx("mm/dd/yyyy");', "before 3/4/2021", undefined],
  ["AFSpecial_Format(1);", "021391234", "02139-1234"],
  ["AFSpecial_Format(2);", "555 123 4567", "(555) 123-4567"],
  ["AFSpecial_Format(2);", "+44 20 7946 0958", undefined],
  ["AFSpecial_Format(3);", "123456789", "123-45-6789"],
  [`event.value /= 100; ${DOLLARS}`, "5", undefined],
])("%s shows %j as %j", (script, value, text) => {
  expect(applyFormat(script, value)?.text).toBe(text);
});

test.each([
  ["1 234,50 kr", "1234.5", true],
  ["(250.00)", "-250", true],
  ["two hundred", "200", true],
  ["***-**-6789", "123456789", true],
  ["2:30 PM", "14:30", true],
  ["4 mars 2021", "2021-03-04", true],
  ["04/03/2021", "20210304", true],
  ["FR76 3000 6000", "fr7630006000", true],
  ["Your name", "", true],
  ["250.00", "-250", false],
  ["-250.00", "250", false],
  ["1,250.00", "125000", false],
  ["100", "1000", false],
  ["2:30 am", "14:30", false],
  ["Apr 4, 2021", "2021-03-04", false],
  ["Joan", "Joanna", false],
  ["Joanna", "Joan", false],
  ["Dear JOAN,", "Joan", true],
  ["山田様", "山田", true],
  ["4 avr. 2021", "2021-03-04", false],
  ["mardi 4 mai 2021", "2021-05-04", true],
  ["12 Elm Street", "12 Oak Street", false],
  ["1,250.00", "", false],
])("an unknown script could show %j for %j: %s", (text, value, could) => {
  expect(couldShow({ text, isRed: false }, value, "format()")).toBe(could);
});

test.each([
  ["event.value = event.value.toUpperCase();", "OLD TENANT", false],
  ["event.value = event.value.toUpperCase();", "0.00", true],
  ['if (!event.value) event.value = "Your name";', "Your name", true],
  ['if (!event.value) event.value = "Your name";', "Old Tenant", false],
  ["event.value = event.value || event.target.userName;", "Your name", true],
])("%s could show %j in an empty field: %s", (script, text, could) => {
  expect(couldShow({ text, isRed: false }, "", script)).toBe(could);
});

test.each([
  ["אב (12.5) גד", "דג (12.5) בא"],
  ["אב Main St גד", "דג Main St בא"],
  ["To אב גד now", "To דג בא now"],
])("%s stands from left to right as %s", (text, visual) => {
  expect(inVisualOrder(text)).toBe(visual);
});

test("Arabic letters join, but not after an alef", () => {
  expect(withJoinedLetters("سلام بيت")).toBe("\ufeb3\ufefc\u0645 \ufe91\ufef4\ufe96");
  expect(withJoinedLetters("سڵاو")).toBeUndefined();
});

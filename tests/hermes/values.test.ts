/** Field values on Hermes, whose dates, numbers, Unicode tables and regular expressions are its own. */
import { expect } from "vitest";
import { Fixture, unicode } from "../engine/appearances/fixture";
import { fieldsOf, qpdfSeverity, textOf } from "../support/readers";
import { engineOnHermes, job, SOURCE, testOnHermes as test } from "./support/suite";

const onHermes = engineOnHermes();

test("formats, corrects and names fields", async () => {
  const fixture = await Fixture.create();
  const script = (source: string) => `/AA<</F<</S/JavaScript/JS(${source})>>>>`;
  const stale = fixture.form("BT /Helv 12 Tf 2 6 Td (100) Tj ET");
  [
    `/V(-2870.505)${script('AFNumber_Format(2, 0, 2, 0, "$", true);')}`,
    `/V(2021-03-04 14:30)${script('AFDate_FormatEx("ddd d mmm yy h:MM tt");')}`,
    `/V${unicode("Київ")}`,
    `/TU(Rent)/V(1000)/AP<</N ${stale}>>`,
    `/TU(Name)/V${unicode("سلام 12")}`,
  ].forEach((entries, row) =>
    fixture.field(`/FT/Tx/Rect[50 ${30 * row} 250 ${30 * row + 20}]${entries}`),
  );

  const { answers, copies } = await onHermes(await fixture.save(), [
    ["findFieldChanges", { path: SOURCE }, "pageContent", "$signal"],
    job("flat", "flatten"),
  ]);
  expect(answers[0]).toEqual([
    { kind: "corrected", name: "Rent", page: 1 },
    { kind: "staysLive", name: "Name", page: 1 },
  ]);
  expect([qpdfSeverity(copies.flat), fieldsOf(copies.flat).length]).toEqual([0, 1]);
  for (const text of ["($2,870.51)", "Thu 4 Mar 21 2:30 pm", "Київ", "1000"]) {
    expect(textOf(copies.flat)).toContain(text);
  }
});

/** In a file of its own, so that fontkit is first loaded here, under the phone's TextDecoder. */
import { expect, onTestFinished, test, vi } from "vitest";
import { Fixture, unicode } from "./appearances/fixture";

class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = "utf-8") {
    if (label !== "utf-8") {
      throw new RangeError(`Unknown encoding: ${label}`);
    }
    super(label);
  }
}

test("the bundled font is embedded where TextDecoder knows only UTF-8", async () => {
  vi.stubGlobal("TextDecoder", Utf8OnlyDecoder);
  onTestFinished(() => void vi.unstubAllGlobals());
  const fixture = await Fixture.create();
  expect(await fixture.kindOf(fixture.field(`/FT/Tx/V${unicode("Київ")}`))).toBe("drawn");
  await fixture.painter.finish();
  expect(TextDecoder).toBe(Utf8OnlyDecoder);
  expect(Buffer.from(await fixture.save()).includes("/FontFile2")).toBe(true);
});

import { expect, test } from "vitest";
import { engine, NEVER, ports } from "../support/engine";
import { pictured } from "../support/pictured";
import { corpus, isAbsent } from "./corpus";

test.skipIf(isAbsent)(
  "the forecast is close on the corpus's longer files",
  { timeout: 900_000 },
  async () => {
    const errors = { all: [], keeping: [] };
    for (const source of corpus.filter(({ pages }) => Number(pages) > 5)) {
      const forecast = await engine.forecast(source, NEVER);
      for (const preset of ["balanced", "smallLegible", "smallest"]) {
        // A preset that makes no picture is exact, which would flatter the figures.
        if (forecast[preset].picturePageCount === 0) continue;
        const error = async (bytes: number, keeps: boolean) =>
          Math.abs(bytes / (await pictured(ports, source, preset, keeps)).sizeBytes - 1);
        errors.all.push(await error(forecast[preset].bytes, false));
        errors.keeping.push(await error(forecast[preset].bytesKeepingSmallerPages, true));
      }
    }
    for (const [mode, list] of Object.entries(errors)) {
      const [median, ninetieth] = [0.5, 0.9].map(
        (share) => list.toSorted((a, b) => a - b)[Math.floor(share * list.length)],
      );
      console.info(
        `Forecast error, ${mode}, ${list.length} cases: median ${median.toFixed(3)}, 90th percentile ${ninetieth.toFixed(3)}`,
      );
      expect(median).toBeLessThanOrEqual(0.07);
      expect(ninetieth).toBeLessThanOrEqual(0.25);
    }
  },
);

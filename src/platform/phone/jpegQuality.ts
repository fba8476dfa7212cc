/**
 * Apple's JPEG quality has a scale of its own, which it does not publish. A JPEG's quantisation table
 * says how coarse it is, so trial images find the setting that matches a quality of libjpeg's.
 */
import { segments } from "@/engine/pdf/jpeg";

const QUANTISATION_TABLES = 0xdb;
/** After the marker, the length and the table's number. The brightness table comes first. */
const [TABLE_START, TABLE_END] = [5, 69];
/** The geometric mean of table K.1 of ITU-T T.81, which libjpeg scales. */
const STANDARD_STEP = 45.27;
/** At 100 Apple stops subsampling colour, and an image grows several times. */
const HIGHEST_PERCENT = 99;

function libjpegStep(quality: number): number {
  return Math.max(1, STANDARD_STEP * (quality < 0.5 ? 0.5 / quality : 2 - 2 * quality));
}

/** The geometric mean, since a coefficient costs bits by the logarithm of its step. */
function meanStep(jpeg: Uint8Array): number {
  const tables = [...segments(jpeg, true)].find(({ marker }) => marker === QUANTISATION_TABLES);
  if (!tables) {
    throw new Error("The trial JPEG has no quantisation table");
  }
  const steps = tables.bytes.subarray(TABLE_START, TABLE_END);
  return Math.exp(steps.reduce((sum, step) => sum + Math.log(step), 0) / steps.length);
}

/** Returns a function from a quality on libjpeg's scale to the nearest one of this encoder. */
export function calibratedQuality(
  encodeTrial: (quality: number) => Promise<Uint8Array>,
): (quality: number) => Promise<number> {
  const measured = new Map<number, number>();
  async function stepAt(percent: number): Promise<number> {
    const step = measured.get(percent) ?? meanStep(await encodeTrial(percent / 100));
    measured.set(percent, step);
    return step;
  }

  return async (quality) => {
    const wanted = libjpegStep(quality);
    let [coarser, finer] = [0, HIGHEST_PERCENT];
    while (finer - coarser > 1) {
      const middle = Math.floor((coarser + finer) / 2);
      if ((await stepAt(middle)) > wanted) {
        coarser = middle;
      } else {
        finer = middle;
      }
    }
    const halfway = Math.sqrt((await stepAt(coarser)) * (await stepAt(finer)));
    return (wanted > halfway ? coarser : finer) / 100;
  };
}

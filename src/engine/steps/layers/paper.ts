/** Takes the ink and its blurred rim out of the blocks' colours, which leaves the paper. */
import type { Pacer } from "@/engine/pdf/pacer";
import { samplesOf } from "./cells";
import { type Bitmap, BLOCK, eachRow, type Grid } from "./grid";
import type { Levels } from "./levels";

/** Ink is never further than this many blocks from paper that shows. */
const MAX_ROUNDS = 6;
const HIDDEN = 255;

export async function clearPaper(
  bitmap: Bitmap,
  blocks: Uint8Array,
  levels: Levels,
  marked: Grid,
  pacer: Pacer,
): Promise<void> {
  const samples = samplesOf(bitmap);
  const width = bitmap.width / BLOCK;
  /** The round in which a block got its colour. */
  const rounds = new Uint8Array(blocks.length / 3);
  let hidden: number[] = [];
  await eachRow(marked.height, pacer, (row) => {
    for (let column = 0, cell = row * marked.width; column < marked.width; column++, cell++) {
      if (marked.values[cell]) {
        const darkest = (levels.paper.values[cell] as number) - levels.faintest * 0.7;
        for (let corner = 0; corner < 4; corner++) {
          const y = row * 2 + (corner >> 1);
          const x = column * 2 + (corner & 1);
          if (
            !takeBarePixels(
              bitmap.pixels,
              (y * bitmap.width + x) * BLOCK,
              samples,
              darkest,
              blocks,
              (y * width + x) * 3,
            )
          ) {
            rounds[y * width + x] = HIDDEN;
            hidden.push(y * width + x);
          }
        }
      }
    }
  });

  const around = [-1, 1, -width, width];
  const batch = 512;
  for (let round = 1; round <= MAX_ROUNDS; round++) {
    const waiting = hidden;
    hidden = [];
    await eachRow(waiting.length / batch, pacer, (index) => {
      for (const block of waiting.slice(index * batch, (index + 1) * batch)) {
        if (takeNeighbours(blocks, block, around, rounds, round)) {
          rounds[block] = round;
        } else {
          hidden.push(block);
        }
      }
    });
  }
}

/** False when too few of the block's pixels are paper. */
function takeBarePixels(
  pixels: Int32Array,
  first: number,
  samples: number[],
  darkest: number,
  blocks: Uint8Array,
  at: number,
): boolean {
  let redAndBlue = 0;
  let greens = 0;
  let count = 0;
  for (let index = 0, end = samples.length; index < end; index++) {
    const pixel = pixels[first + (samples[index] as number)] as number;
    const green = (pixel >> 8) & 255;
    if ((pixel & 255) + green > 2 * darkest) {
      redAndBlue += pixel & 0xff00ff;
      greens += green;
      count++;
    }
  }
  if (count === 0) {
    return false;
  }
  blocks[at] = (redAndBlue & 0xffff) / count;
  blocks[at + 1] = greens / count;
  blocks[at + 2] = (redAndBlue >> 16) / count;
  return true;
}

function takeNeighbours(
  blocks: Uint8Array,
  block: number,
  around: number[],
  rounds: Uint8Array,
  round: number,
): boolean {
  for (let index = 0; index < 4; index++) {
    const other = block + (around[index] as number);
    if ((rounds[other] ?? HIDDEN) < round) {
      blocks[block * 3] = blocks[other * 3] as number;
      blocks[block * 3 + 1] = blocks[other * 3 + 1] as number;
      blocks[block * 3 + 2] = blocks[other * 3 + 2] as number;
      return true;
    }
  }
  return false;
}

/** Calls on a platform's ports that take and give plain data, so they can cross into a browser. */
import { Pacer } from "@/engine/pdf/pacer";
import { cutScan } from "@/engine/steps/layers/cutScan";
import { PrepError } from "@/types/errors";
import type { Ports } from "@/types/ports";
import { FILES_CONTRACT, save } from "./filesContract";

export interface PictureTrial {
  call: "renderPage" | "renderPixels" | "scaleJpeg" | "decodeJpeg";
  input: number[];
  width: number;
  height: number;
  /** Of a JPEG, which is square. */
  side?: number;
  quality?: number;
  cancelAfterMs?: number;
}

export type Trials = ReturnType<typeof trialsOn>;

export function trialsOn({
  files,
  rasterizer,
  scratchFolder,
}: Pick<Ports, "files" | "rasterizer" | "scratchFolder">) {
  const freshPath = () => `${scratchFolder}/${crypto.randomUUID()}`;
  return {
    files: (index: number) => FILES_CONTRACT[index]!.observe(files, freshPath()),

    /** Its left half is red and its right half blue, with nothing in the fourth bytes. */
    async encoded(width: number, height: number): Promise<number[]> {
      const pixels = new Int32Array(200 * 100).map((_, at) => (at % 200 < 100 ? 0xff : 0xff0000));
      const request = { source: { width: 200, height: 100, pixels }, width, height, quality: 0.9 };
      return [...(await rasterizer.encodeJpeg(request, new AbortController().signal))];
    },

    /** The masks of a page of black bars, cut on another thread and on this one. */
    async masks(): Promise<number[][][]> {
      const bars = () => ({
        width: 320,
        height: 480,
        dpi: 200,
        pixels: new Int32Array(320 * 480).map((_, at) =>
          at % 40 < 3 && at % 9600 < 3200 ? 0 : -1,
        ),
      });
      const cuts = [
        await rasterizer.cutScan(bars(), new AbortController().signal),
        await cutScan(bars(), new Pacer()),
      ];
      return cuts.map((cut) => cut.inks.map(({ group4 }) => [...group4]));
    },

    /** The JPEG or the pixels, or the name of the failure. */
    async picture({
      call,
      input,
      cancelAfterMs,
      quality = 0.9,
      side = 200,
      ...size
    }: PictureTrial): Promise<number[] | string> {
      const path = freshPath();
      await save({ ...files, ...rasterizer.inputs }, path, input);
      const stop = new AbortController();
      if (cancelAfterMs === 0) {
        stop.abort();
      }
      if (cancelAfterMs) {
        setTimeout(() => stop.abort(), cancelAfterMs);
      }
      return rasterizer[call](
        { path, quality, ownSize: { width: side, height: side }, ...size },
        stop.signal,
      ).then(
        (jpeg) => [...jpeg],
        (thrown) => (thrown instanceof PrepError ? thrown.name : `unnamed: ${thrown}`),
      );
    },
  };
}

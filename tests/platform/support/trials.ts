/** Calls on a platform's ports that take and give plain data, so they can cross into a browser. */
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
      await save(files, path, input);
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

/** Made-up images, and pages that show them. */
import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { onePage, stream } from "./rawPdf";

/** Smooth colours under grain, which only a JPEG stores well. `channels` bytes a pixel. */
export function photoSamples(width: number, height: number, channels = 3, seed = 1): Buffer {
  const samples = Buffer.alloc(width * height * channels);
  let state = seed;
  for (let at = 0; at < samples.length; at++) {
    const [pixel, channel] = [Math.floor(at / channels), at % channels];
    const [x, y] = [(pixel % width) / width, pixel / width / height];
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const level = 110 + 90 * Math.sin((3 + seed) * x * (channel + 1) + 5 * y * (2 - channel));
    samples[at] = (channel === 3 ? level / 4 : level) + (state >>> 28);
  }
  return samples;
}

export function photoJpeg(width: number, height: number, seed = 1): Promise<Buffer> {
  return sharp(photoSamples(width, height, 3, seed), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

export function flateImage(
  samples: Uint8Array,
  width: number,
  height: number,
  entries = "/ColorSpace/DeviceRGB",
): string {
  const bits = entries.includes("BitsPerComponent") ? "" : "/BitsPerComponent 8";
  return stream(
    deflateSync(samples),
    `/Subtype/Image/Width ${width}/Height ${height}/Filter/FlateDecode${bits}${entries}`,
  );
}

/** A page with the word "Hello", and the image /I as object 10, two inches square on a green ground. */
export function pageWithImage(image: string, { objects = {}, ...parts } = {}): string {
  return onePage({
    content:
      "0 1 0 rg 0 0 200 200 re f 0 g q 144 0 0 144 20 20 cm /I Do Q BT /F 20 Tf 20 250 Td (Hello) Tj ET",
    resources: "/XObject<</I 10 0 R>>",
    ...parts,
    objects: { 10: image, ...objects },
  });
}

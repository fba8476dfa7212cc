/** Draws the app's mark, a sheet with a tick, into assets/icons: `npx tsx scripts/make-icons.ts`. */
import sharp from "sharp";
import { PALETTES } from "../src/theme";

const { brand, paper, border } = PALETTES.light;

/** Centred on 0,0 in a square of 1,024. */
const MARK = `
  <path fill="${paper}" d="M-170-300H70L230-140V240a60 60 0 0 1-60 60H-170a60 60 0 0 1-60-60V-240a60 60 0 0 1 60-60Z"/>
  <path fill="${border}" d="M70-300L230-140H120a50 50 0 0 1-50-50Z"/>
  <g fill="none" stroke="${brand}" stroke-linecap="round" stroke-linejoin="round">
    <path stroke-width="30" opacity="0.3" d="M-140-195H-20M-140-120H-20"/>
    <path stroke-width="62" d="M-112 92L-32 172L116 8"/>
  </g>`;

const ground = (radius: number): string =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${brand}"/>`;

const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { name: "icon", pixels: 1024, scale: 1, behind: ground(0), isOpaque: true },
  // Android's launchers keep only a circle of 61% of the width.
  { name: "adaptive-icon", pixels: 1024, scale: 0.72, behind: "", isOpaque: false },
  { name: "splash", pixels: 1024, scale: 0.88, behind: "", isOpaque: false },
  { name: "favicon", pixels: 96, scale: 1.25, behind: ground(220), isOpaque: false },
];

void Promise.all(
  ICONS.map(({ name, pixels, scale, behind, isOpaque }) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="-512 -512 1024 1024">${behind}<g transform="scale(${scale})">${MARK}</g></svg>`;
    return sharp(Buffer.from(svg))
      .flatten(isOpaque)
      .png({ compressionLevel: 9 })
      .toFile(`assets/icons/${name}.png`);
  }),
);

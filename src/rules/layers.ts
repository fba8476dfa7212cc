/** How fine a scan in layers is. */
export interface LayerRule {
  /** Of the ink's masks. The paper's colour gets a quarter of it. */
  dpi: number;
  /** For a photograph on the page, which stays a JPEG. */
  photo: { dpi: number; quality: number };
}

/** From the finest to the coarsest that is still legible. */
export const LAYER_RULES: readonly LayerRule[] = [
  { dpi: 300, photo: { dpi: 150, quality: 0.7 } },
  { dpi: 240, photo: { dpi: 150, quality: 0.6 } },
  { dpi: 200, photo: { dpi: 130, quality: 0.55 } },
  { dpi: 150, photo: { dpi: 110, quality: 0.5 } },
];

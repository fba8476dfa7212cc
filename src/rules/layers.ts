/** How fine a scan in layers is. */
export interface LayerRule {
  /** Of the ink's masks. The paper's colour gets a quarter of it. */
  dpi: number;
  /** For what stays a JPEG on the page: a photograph, or light print on a dark ground. */
  photo: { dpi: number; quality: number };
}

/** From the finest to the coarsest that is still legible. */
export const LAYER_RULES: readonly LayerRule[] = [
  { dpi: 300, photo: { dpi: 150, quality: 0.65 } },
  { dpi: 250, photo: { dpi: 140, quality: 0.6 } },
  { dpi: 210, photo: { dpi: 130, quality: 0.55 } },
  { dpi: 175, photo: { dpi: 120, quality: 0.5 } },
  { dpi: 150, photo: { dpi: 110, quality: 0.45 } },
];

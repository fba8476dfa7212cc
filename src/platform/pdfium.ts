/** Draws a page with PDFium in WebAssembly, for the browser's workers and Node's alike. */
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

/** Four bytes a pixel, row after row: red, green, blue and an opaque alpha. */
export type RgbaBytes = Uint8ClampedArray<ArrayBuffer>;

const WHITE = 0xffffffff;
/** FPDF_REVERSE_BYTE_ORDER gives RGB. FPDF_ANNOT is left off: the engine bakes appearances in. */
const RENDER_FLAGS = 0x10;

export async function startPdfium(wasmBinary: ArrayBuffer): Promise<WrappedPdfiumModule> {
  // Without `locateFile`, the loader builds an address from its own, which a blob does not have.
  const library = await init({ wasmBinary, locateFile: (name) => name });
  library.PDFiumExt_Init();
  return library;
}

/**
 * WebAssembly is optimised between calls only, and PDFium scales a whole image in one. Its first
 * large image would take over twice as long, had it not scaled this one.
 */
export function rehearse(library: WrappedPdfiumModule): void {
  const side = 600;
  const image = `BI/W ${side}/H ${side}/BPC 8/CS/RGB ID ${"abc".repeat(side * side)} EI`;
  const pdf = `%PDF-1.4
    1 0 obj<</Type/Catalog/Pages<</Type/Pages/Count 1/Kids[2 0 R]>>>>endobj
    2 0 obj<</Type/Page/MediaBox[0 0 1 1]/Resources<<>>/Contents 3 0 R>>endobj
    3 0 obj<</Length ${image.length}>>stream\n${image}\nendstream endobj
    trailer<</Root 1 0 R>>`;
  drawOnlyPage(library, new TextEncoder().encode(pdf), side / 2, side / 2);
}

export function drawOnlyPage(
  library: WrappedPdfiumModule,
  pdf: Uint8Array,
  width: number,
  height: number,
): RgbaBytes {
  const { malloc, free } = library.pdfium.wasmExports;
  const releases: (() => void)[] = [];
  const hold = (pointer: number, release: (pointer: number) => void, failure: string): number => {
    if (!pointer) {
      throw new Error(`PDFium ${failure}`);
    }
    releases.unshift(() => release(pointer));
    return pointer;
  };
  try {
    const data = hold(malloc(pdf.length), free, "has no memory for the file");
    library.pdfium.HEAPU8.set(pdf, data);
    const document = hold(
      library.FPDF_LoadMemDocument(data, pdf.length, ""),
      library.FPDF_CloseDocument,
      "cannot open the file",
    );
    const page = hold(
      library.FPDF_LoadPage(document, 0),
      library.FPDF_ClosePage,
      "cannot open the page",
    );
    const bitmap = hold(
      library.FPDFBitmap_Create(width, height, 0),
      library.FPDFBitmap_Destroy,
      "has no memory for the image",
    );
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
    const start = library.FPDFBitmap_GetBuffer(bitmap);
    return new Uint8ClampedArray(
      library.pdfium.HEAPU8.slice(start, start + width * height * 4).buffer,
    );
  } finally {
    for (const release of releases) {
      release();
    }
  }
}

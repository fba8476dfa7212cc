import { save } from "./fixtures";
import { photoJpeg } from "./images";
import { HELVETICA, jpegImage, rawPdf, stream } from "./rawPdf";

/** One captioned photo a page, two inches wide, with these many pixels across. */
export async function album(sides: number[], makeJpeg = photoJpeg): Promise<string> {
  const objects: Record<number, string> = { 1: "<</Type/Catalog/Pages 2 0 R>>", 3: HELVETICA };
  for (const [index, side] of sides.entries()) {
    const page = 10 + 3 * index;
    objects[page] =
      `<</Type/Page/Parent 2 0 R/Contents ${page + 1} 0 R/Resources<</Font<</F 3 0 R>>/XObject<</I ${page + 2} 0 R>>>>>>`;
    objects[page + 1] = stream(
      `q 144 0 0 144 20 60 cm /I Do Q BT /F 9 Tf 20 30 Td (Photo ${index + 1}) Tj ET`,
    );
    objects[page + 2] = jpegImage(await makeJpeg(side, side, index + 1), side, side);
  }
  const kids = sides.map((_, index) => `${10 + 3 * index} 0 R`).join(" ");
  objects[2] = `<</Type/Pages/Count ${sides.length}/Kids[${kids}]/MediaBox[0 0 300 400]>>`;
  return save(rawPdf(objects));
}

/** Makes the README's pictures from dist/web (`npm run build:web`) and a made-up scan of a lease. */
import { mkdirSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import { PageSizes, PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { openSite } from "../tests/browser/support/site";
import type { Visitor } from "../tests/browser/support/visitor";
import { save } from "../tests/support/fixtures";

const FOLDER = "docs/screenshots";
const PAGE_COUNT = 14;
const SCAN = { dpi: 300, width: 2480, height: 3508, margin: 240 };
const FONT = "node_modules/@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";
const CLAUSES = [
  "The tenant pays a rent of 840.00 on the first day of each month, by transfer to the account that the landlord names in writing.",
  "A deposit of two months’ rent is held for the term of this lease, and is returned within thirty days of its end, less the cost of any damage beyond fair wear.",
  "Either party may end the lease by giving three months’ notice. The keys are handed back by noon on the last day, and the meters are read together.",
];

async function scannedPage(pageNumber: number): Promise<Uint8Array> {
  const { dpi, width, height, margin } = SCAN;
  const clauses = Array.from(
    { length: 16 },
    (_, at) => `${pageNumber}.${at + 1}  ${CLAUSES[(at + pageNumber) % CLAUSES.length]}`,
  );
  const text = {
    text: clauses.join("\n\n"),
    font: "Montserrat 9",
    fontfile: FONT,
    dpi,
    width: width - 2 * margin,
    rgba: true,
  };
  const noise = { type: "gaussian", mean: 244, sigma: 3 } as const;
  const page = sharp({ create: { width, height, channels: 3, background: "white", noise } });
  return new Uint8Array(
    await page
      .composite([{ input: { text }, left: margin, top: margin }])
      .jpeg({ quality: 92 })
      .toBuffer(),
  );
}

async function scannedLease(): Promise<Uint8Array> {
  const lease = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber++) {
    const page = lease.addPage(PageSizes.A4);
    page.drawImage(await lease.embedJpg(await scannedPage(pageNumber)), page.getSize());
  }
  return lease.save();
}

async function shoot({ page }: Visitor, name: string): Promise<void> {
  await page.waitForTimeout(500);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`${FOLDER}/${name}.png`);
}

async function main(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const lease = save(await scannedLease(), "Lease.pdf");
  const site = await openSite();
  try {
    const user = await site.visit({ deviceScaleFactor: 2 });
    await shoot(user, "home");
    await user.pick(/^Compress/, lease);
    await user.tap("Continue");
    await user.tap(/^Other/, "radio");
    await user.fillIn("Largest size", "1 MB");
    await user.control(/^Fit to a size.*Fits/, "radio").waitFor();
    await user.control(/^Balanced.*Over/, "radio").waitFor();
    await shoot(user, "options");
    await user.run();
    await shoot(user, "result");
    await user.page.emulateMedia({ colorScheme: "dark" });
    await user.tap("Before and after");
    await user.control(/of the copy$/, "img").waitFor();
    await user.tap("Zoom in");
    await shoot(user, "comparison");
  } finally {
    await site.close();
    rmSync(dirname(lease), { recursive: true });
  }
}

void main();

/** The files that visitors pick. Each is made once for a test file. */
import { encrypt, formPdf, save, scanPdf, signedPdf, textPdf } from "../../support/fixtures";

export const PASSWORD = "öpen sesame";

function document(name: string, make: () => Promise<Uint8Array>): () => Promise<string> {
  let path: Promise<string> | undefined;
  return () => (path ??= make().then((bytes) => save(bytes, name)));
}

/** About 2 MB. */
export const textReport = document("report.pdf", () => textPdf({ pages: 1620 }));
/** About 35 MB. */
export const heavyScan = document("scan.pdf", () => scanPdf({ pages: 37 }));
/** About 15 MB. */
export const heavyForm = document("form.pdf", () => formPdf({ photos: 16 }));
export const lightForm = document("form.pdf", () => formPdf({ photos: 2 }));
export const letter = document("letter.pdf", () => textPdf({ pages: 30 }));
export const signedLetter = document("signed.pdf", () => signedPdf());
export const lockedLetter = document("locked.pdf", async () =>
  encrypt(await textPdf(), { user: PASSWORD }),
);
export const renamedText = document("notes.pdf", async () => Buffer.from("Buy milk.\n"));
export const longNamedForm = document(
  `${"Mietvertragsverlaengerung".repeat(5).slice(0, 116)}.pdf`,
  () => formPdf({ photos: 2 }),
);

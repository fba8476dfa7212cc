/** Real PDFs that live beside the project, in ../shared/corpus. Without them these tests are skipped. */
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const FOLDER = fileURLToPath(new URL("../../../shared/corpus/", import.meta.url));
const MANIFEST = `${FOLDER}manifest.tsv`;

const lines = existsSync(MANIFEST) ? readFileSync(MANIFEST, "utf8").trim().split("\n") : [];
const [columns = [], ...rows] = lines.map((line) => line.split("\t"));

export const corpus = rows.map((row) => {
  const facts = Object.fromEntries(columns.map((column, index) => [column, row[index]]));
  return {
    ...facts,
    path: FOLDER + facts.file,
    password: facts.password || undefined,
    isShell: facts.file.includes("xfa-dynamic"),
  };
});

const HEAVY = fileURLToPath(new URL("../../../shared/heavy/", import.meta.url));

/** Real files whose weight is in their pictures or their fonts. */
export const heavy = ["pictures", "fonts"].flatMap((kind) =>
  (existsSync(HEAVY + kind) ? readdirSync(HEAVY + kind) : []).map((name) => ({
    file: `heavy/${kind}/${name}`,
    path: `${HEAVY}${kind}/${name}`,
    password: undefined,
    isShell: false,
  })),
);

export const isAbsent = corpus.length === 0;

import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Vitest's global set-up: one folder for all fixtures and outputs, removed after the run. */
export default function setUp() {
  const folder = mkdtempSync(join(tmpdir(), "pdfprep-tests-"));
  process.env.PDFPREP_TEST_FOLDER = folder;
  return () => rmSync(folder, { recursive: true, force: true });
}

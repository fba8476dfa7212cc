/** Adds a form to a page's content, above all that is there. */
import { PDFArray, type PDFRef } from "@cantoo/pdf-lib";
import { resourcesOf, resourcesWith } from "@/engine/pdf/artwork";
import { collect, textChunks } from "@/engine/pdf/bytes";
import { contentStreams, operations, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { key } from "@/engine/pdf/objects";

/**
 * The page's content is put between "q" and "Q" so that its last state does not move the form.
 * Real pages leave a "q" open, or restore once too often, and either would undo that.
 */
export async function drawOverPage(
  { context, pacer }: PdfDocument,
  page: Page,
  form: PDFRef,
): Promise<void> {
  const { text, isWhole } = await readContent(contentStreams(page.dict), pacer);
  const pieces: string[] = [];
  let [depth, copiedTo, isInText] = [0, 0, false];
  for (const { operator, start, end } of operations(text)) {
    if (operator === "q") depth++;
    else if (operator === "Q" && depth > 0) depth--;
    else if (operator === "Q") {
      pieces.push(text.slice(copiedTo, start));
      copiedTo = end;
    } else if (operator === "BT" || operator === "ET") isInText = operator === "BT";
    if (pacer.isDue) await pacer.rest();
  }

  const stored = page.dict.get(key("Contents"));
  const listed = context.lookup(stored);
  let parts = listed instanceof PDFArray ? listed.asArray() : stored ? [stored] : [];
  if (pieces.length > 0 && isWhole) {
    const balanced = await collect(textChunks([...pieces, text.slice(copiedTo)].join(" ")), pacer);
    parts = [context.register(context.stream(balanced))];
  }
  const { resources, name } = resourcesWith(resourcesOf(page), form);
  const closing = `\n${isInText ? "ET " : ""}${"Q ".repeat(depth + 1)}q ${name} Do Q\n`;
  const [before, after] = ["q\n", closing].map((operators) =>
    context.register(context.stream(operators)),
  );
  page.dict.set(key("Resources"), resources);
  page.dict.set(
    key("Contents"),
    context.obj([before, ...parts.filter((part) => context.lookup(part)), after]),
  );
}

/** Adds a form to a page's content, above all that is there. */
import { PDFArray, type PDFRef } from "@cantoo/pdf-lib";
import { layered, pageAsForm, resourcesOf } from "@/engine/pdf/artwork";
import { contentStreams, numbersOf, operations, readContent } from "@/engine/pdf/content";
import type { Page, PdfDocument } from "@/engine/pdf/document";
import { key } from "@/engine/pdf/objects";
import { NUMBER_COUNTS } from "@/engine/pdf/operators";
import type { Pacer } from "@/engine/pdf/pacer";

/** Text objects and marked content. */
const OPENS = new Set(["BT", "BMC", "BDC"]);
const CLOSES = new Set(["ET", "EMC"]);

/**
 * The page's content goes between "q" and "Q", so that its last state does not move the form.
 * Flawed content could still swallow what follows it, so it is shut into a form of its own.
 */
export async function drawOverPage(pdf: PdfDocument, page: Page, form: PDFRef): Promise<void> {
  const { context, pacer } = pdf;
  const streamOf = (operators: string): PDFRef => context.register(context.stream(operators));
  const { text } = await readContent(contentStreams(page.dict), pacer);
  const openSaves = await countOpenSaves(text, pacer);
  const isFlawed = openSaves === undefined;
  const forms = isFlawed ? [context.register(await pageAsForm(pdf, page, text)), form] : [form];
  const { resources, drawing } = layered(resourcesOf(page), forms);

  const stored = page.dict.get(key("Contents"));
  const listed = context.lookup(stored);
  const parts = (listed instanceof PDFArray ? listed.asArray() : [stored]).filter((part) =>
    context.lookup(part),
  );
  const contents = isFlawed
    ? [streamOf(drawing)]
    : [streamOf("q\n"), ...parts, streamOf(`\n${"Q ".repeat(openSaves + 1)}${drawing}\n`)];
  page.dict.set(key("Resources"), resources);
  page.dict.set(key("Contents"), context.obj(contents));
}

/** How many "q" the content leaves open, or undefined when it is flawed in any other way. */
async function countOpenSaves(content: string, pacer: Pacer): Promise<number | undefined> {
  // An open string or image would swallow this last operator.
  const text = `${content} n`;
  let [saves, blocks, reachesEnd] = [0, 0, false];
  for (const operation of operations(text)) {
    const { operator, isSound, start } = operation;
    if (operator === "q") {
      saves++;
    } else if (operator === "Q") {
      saves--;
    } else if (OPENS.has(operator)) {
      blocks++;
    } else if (CLOSES.has(operator)) {
      blocks--;
    }
    const lacksOperands =
      numbersOf(operation).length < (NUMBER_COUNTS.get(operator) ?? 0) ||
      (operator === "Tf" && !operation.name);
    if (!isSound || lacksOperands || saves < 0) {
      return undefined;
    }
    reachesEnd = start === text.length - 1;
    if (pacer.isDue) {
      await pacer.rest();
    }
  }
  return reachesEnd && blocks === 0 ? saves : undefined;
}

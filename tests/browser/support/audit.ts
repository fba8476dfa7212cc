/** Finds what makes the screen in front hard to use. */
import axe from "axe-core";
import type { Page } from "playwright-core";

const TARGET = 44;

export async function axeFindings(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Text that is cut off or runs past the window, and controls too small for a thumb. */
export function layoutFindings(page: Page): Promise<string[]> {
  return page.evaluate((target) => {
    const findings: string[] = [];
    const controls = 'button, a, input:not([role="switch"]), [role="radio"], [role="checkbox"]';
    for (const element of document.querySelectorAll<HTMLElement>(`[dir="auto"], ${controls}`)) {
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) {
        continue;
      }
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.innerText;
      const isCut = !element.matches("input") && element.scrollWidth > element.clientWidth + 1;
      // History parks its delete buttons far outside the window until a row is swiped.
      if (right < 0) {
        continue;
      }
      if (left < 0 || right > innerWidth || isCut) {
        findings.push(`clipped: ${name}`);
      }
      if (element.matches(controls) && Math.min(width, height) < target - 0.5) {
        findings.push(`small: ${name}`);
      }
    }
    return findings;
  }, TARGET);
}

/** A browser's stand-in for a phone's large type: every text grows, and no icon or margin does. */
export function enlargeType(page: Page, factor: number): Promise<void> {
  return page.evaluate((factor) => {
    for (const text of document.querySelectorAll<HTMLElement>(
      '[dir="auto"]:not([aria-hidden], [data-large], [role="tab"] *), input:not([data-large])',
    )) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      text.dataset.large = "";
    }
  }, factor);
}

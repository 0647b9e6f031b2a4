import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const ANIMATION_DURATION_MS = 700;
// These rules concern a web page's document, which a phone app does not have.
const DOCUMENT_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** Saves build/screenshots/<project>/<name>.png and checks the screen against WCAG 2.1 AA. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(DOCUMENT_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** The last one is the viewport that the test continues with. */
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Longer than any transition. Reanimated's run in JavaScript, where Playwright cannot await them. */
const TRANSITION_TIMEOUT_MS = 700;

/** Rules about HTML documents, which say nothing about the screen on a phone. */
const DOCUMENT_RULES = ['aria-hidden-focus', 'scrollable-region-focusable', 'meta-viewport'];

/** Writes screenshots/LANGUAGE/NAME-WIDTH.png for each viewport, and checks accessibility. */
export async function captureScreen(page: Page, name: string) {
  const language = test.info().project.name.replace('screens-', '');
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    const filename = `${name}-${viewport.width}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, language, filename) });
  }

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(DOCUMENT_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

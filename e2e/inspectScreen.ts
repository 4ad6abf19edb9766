import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The browser has no system text size, so this enlarges every text as a phone would. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([aria-hidden="true"])')) {
      element.style.zoom = String(scale);
    }
  }, textScale);
}

export async function saveScreenshot(page: Page, path: string, textScale: number) {
  if (textScale !== 1) await scaleText(page, textScale);
  await page.screenshot({ path });
}

export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`));
  expect.soft(findings, `accessibility findings on ${screenName}`).toEqual([]);
}

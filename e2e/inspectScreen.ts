import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const RELAYOUT_MS = 300;
/** A component can answer the new layout with another font size, which must be scaled in turn. */
const SCALING_PASS_COUNT = 3;

/**
 * The browser has no system text size, so this scales the font size and line height of every text and input, as a phone
 * does. react-native-web drops the props that limit scaling, so they are read from the element's React ancestors.
 */
function scaleText(page: Page, textScale: number) {
  return page.evaluate((systemScale) => {
    function findProp(element: Element, name: string) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey].return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
      }
      return undefined;
    }

    // An animation overrides the inline style that React owns, and cancelling it restores that style.
    for (const animation of document.getAnimations()) if (animation.id === 'textScale') animation.cancel();
    const texts = [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => findProp(element, 'allowFontScaling') !== false)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });

    for (const { element, fontSize, lineHeight } of texts) {
      const applyScale = (scale: number) =>
        element.animate(
          { fontSize: `${fontSize * scale}px`, lineHeight: lineHeight ? `${lineHeight * scale}px` : 'normal' },
          { id: 'textScale', fill: 'forwards' },
        );
      let scale = Math.min(systemScale, findProp(element, 'maxFontSizeMultiplier') || Infinity);
      applyScale(scale);
      if (!findProp(element, 'adjustsFontSizeToFit')) continue;
      while (element.scrollWidth > element.clientWidth && scale > 0.5) applyScale((scale -= 0.05));
    }
  }, textScale);
}

export async function saveScreenshot(page: Page, path: string, textScale: number) {
  for (let pass = 0; textScale !== 1 && pass < SCALING_PASS_COUNT; pass++) {
    await scaleText(page, textScale);
    await page.waitForTimeout(RELAYOUT_MS);
  }
  await page.screenshot({ path });
}

export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`));
  expect.soft(findings, `accessibility findings on ${screenName}`).toEqual([]);
}

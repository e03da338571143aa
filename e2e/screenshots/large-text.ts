import type { Page } from '@playwright/test';

/**
 * Scales the text that is on the page as a phone does at 200%. React Native Web drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React's tree.
 */
export async function applyPhoneTextScale(page: Page): Promise<void> {
  await page.evaluate(() => {
    function getTextScale(element: HTMLElement): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 1;
    }

    const selector = ':is(div[dir], h1, h2, h3, input, textarea):not([data-is-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const scale = getTextScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.isScaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}

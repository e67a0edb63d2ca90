import type { Locator, Page } from '@playwright/test';

import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 350;
const HIDE_REFRESH_INDICATOR = '.__expo_fast_refresh { display: none !important }';
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 1 };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 1 };

// The last variant is the one in which the test continues.
const VARIANTS = {
  // A tall viewport shows what the user would scroll to.
  'large-text': { ...LARGE_PHONE, height: 1688, colorScheme: 'light', textScale: 2 },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  'small-light': { ...SMALL_PHONE, colorScheme: 'light' },
  dark: { ...LARGE_PHONE, colorScheme: 'dark' },
  light: { ...LARGE_PHONE, colorScheme: 'light' },
} as const;

/** Saves `screenshots/<name>.<variant>.png` for every variant, scrolled to `target` if given. */
export async function captureVariants(
  page: Page,
  name: string,
  target?: Locator,
  waitUntilDrawn?: (page: Page) => Promise<void>,
) {
  const devTools = await page.context().newCDPSession(page);

  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    const { width, height, insets, colorScheme, textScale } = variant;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(RENDER_DELAY_MS);
    // The app can miss a change of colour scheme that arrives while it renders a resize.
    await page.emulateMedia({ colorScheme });
    if (textScale !== 1) await page.evaluate(scaleText, textScale);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await target?.scrollIntoViewIfNeeded();
    await waitUntilDrawn?.(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`,
      style: HIDE_REFRESH_INDICATOR,
    });
    await page.evaluate(scaleText, 1);
  }
}

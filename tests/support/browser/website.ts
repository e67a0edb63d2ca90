import type { Page } from '@playwright/test';

import { getDevVariables } from '../../../dev/devVariables';

export const { WEBSITE_URL } = getDevVariables();

/** Submits a form of the stand-in website, and waits for the next page. */
export async function submitForm(
  page: Page,
  buttonName: string,
  valuesByLabel: Record<string, string>,
) {
  await page.waitForLoadState();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label).fill(value);
  }
  const nextPageLoad = page.waitForEvent('load');
  await page.getByRole('button', { name: buttonName }).click();
  await nextPageLoad;
}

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

/** The preview opens a new tab where a phone opens its in-app browser. */
export async function openWebsite(page: Page, buttonName: string) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  return popup;
}

/** Presses a share button of the app, and returns the URL in the shared message. */
export async function shareLink(page: Page, buttonName: string): Promise<string> {
  await page.evaluate(() => window.preview.device.setState({ sharedMessages: [] }));
  await page.getByRole('button', { name: buttonName }).click();
  const message = await page.waitForFunction(
    () => window.preview.device.getState().sharedMessages[0],
  );
  return (await message.jsonValue()).match(/http\S+/)[0];
}

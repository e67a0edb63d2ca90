import { expect } from '@playwright/test';

import { test } from '../support/browser/previewApp';
import { listDocuments } from '../support/emulators';
import { createWalkerWithDays } from '../support/walkerHistory';

test("the control panel's notification reopens its celebration", async ({ app, page }) => {
  const walker = await createWalkerWithDays([33_000]);
  await app.open();
  await app.signInAndConnect(walker);
  await app.pressButton('Notify me');
  await expect.poll(() => listDocuments('deviceTokens')).toHaveLength(1);
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  const title = phone.getByRole('heading', { name: 'You reached Limuru!' });
  await page.getByRole('button', { name: 'Add 2,600 steps today' }).click();
  await phone.getByRole('button', { name: 'Keep walking' }).click();
  await expect(title).toBeHidden();

  await page.getByRole('button', { name: /^You reached Limuru!/ }).click();

  await expect(title).toBeVisible();
});

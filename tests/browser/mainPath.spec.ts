import { expect } from '@playwright/test';

import { test } from '../support/browser/previewApp';
import { createAccount, listDocuments } from '../support/emulators';

test('a walker signs in, connects, walks offline and reconnects, through the preview controls', async ({
  page,
}) => {
  const account = await createAccount();
  const phone = page.frameLocator('iframe');
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/');

  await test.step('a wrong password is refused', async () => {
    await phone.getByRole('button', { name: 'Sign in' }).click();
    await phone.getByLabel('E-mail').fill(account.email);
    await phone.getByLabel('Password', { exact: true }).fill('wrong-password');
    await page.keyboard.press('Enter');
    await expect(phone.getByText('E-mail or password incorrect')).toBeVisible();
  });

  await test.step('a denied permission shows guidance', async () => {
    await phone.getByLabel('Password', { exact: true }).fill(account.password);
    await page.keyboard.press('Enter');
    await page.getByLabel('Deny the health permission').check();
    await phone.getByRole('button', { name: 'Connect Apple Health' }).click();
    await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  await test.step('a granted permission imports the steps', async () => {
    await page.getByRole('button', { name: 'Add 12,000 steps today' }).click();
    await page.getByLabel('Deny the health permission').uncheck();
    await expect(phone.getByLabel('9.1 km today')).toBeVisible();
  });

  await test.step('steps walked offline survive a restart', async () => {
    await page.getByLabel('Go offline').check();
    await page.getByRole('button', { name: 'Add 2,600 steps today' }).click();
    await page.reload();
    await expect(phone.getByLabel('14,600 steps today')).toBeVisible();
  });

  await test.step('reconnecting uploads them', async () => {
    await page.getByLabel('Go offline').uncheck();
    await expect
      .poll(() => listDocuments('dailyActivity'))
      .toMatchObject([{ steps: 14_600, distanceMeters: 11_100 }]);
  });
});

import { expect } from '@playwright/test';

import { test } from '../support/browser/previewApp';
import { openMap, pressPin } from '../support/browser/previewMap';
import { createAccount } from '../support/emulators';
import { createWalkerWithDays } from '../support/walkerHistory';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a tap on a pin opens its sheet, with no request to another host', async ({ app, page }) => {
  await openMap(app, await createWalkerWithDays());

  await pressPin(page, 'limuru');

  await expect(page.getByRole('heading', { name: 'Limuru', exact: true })).toBeInViewport();
  await expect(page.getByText('date reached')).toBeInViewport();
});

test('the overlapping pins of Nakuru and the gate each open their own sheet', async ({
  app,
  page,
}) => {
  await openMap(app, await createAccount());

  await pressPin(page, 'nakuru');
  await expect(page.getByRole('heading', { name: 'Nakuru', exact: true })).toBeInViewport();
  await app.pressButton('Close');
  await app.pressButton('Whole route');

  await pressPin(page, 'lake-nakuru');
  await expect(page.getByRole('heading', { name: 'Lake Nakuru' })).toBeInViewport();
});

test('a sheet that is taller than the screen scrolls to its last button', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 440 });
  await openMap(app, await createWalkerWithDays());
  await app.pressButton('Milestones');
  await app.pressButton(/^Limuru/);
  const shareButton = page.getByRole('button', { name: 'Share', exact: true });
  await page.getByRole('heading', { name: 'Limuru', exact: true }).hover();
  await expect(shareButton).not.toBeInViewport();

  await page.mouse.wheel(0, 500);

  await expect(shareButton).toBeInViewport({ ratio: 1 });
});

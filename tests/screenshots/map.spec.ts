import type { Page } from '@playwright/test';

import { captureVariants } from '../support/browser/captureVariants';
import { test } from '../support/browser/previewApp';
import { openMap, pressPin, waitForMap } from '../support/browser/previewMap';
import { createAccount, mergeDocument, writeDocument } from '../support/emulators';
import { buildMapTeam } from '../support/mapFixtures';
import { createWalkerWithDays } from '../support/walkerHistory';

const FIRST_NAMES = ['Brian', 'Chloe', 'Daniel', 'Grace', 'Joseph', 'Wanjiru', 'Łucja'];
const LAST_NAMES = ['Mwangi', 'Kamau', 'Achieng', 'Patel', 'Njoroge', 'Wekesa', 'Smith'];

// Headless Chromium draws the map in software, where a camera animation is slow.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function captureMap(page: Page, name: string) {
  return captureVariants(page, name, undefined, waitForMap);
}

test('the map at the start', async ({ app, page }) => {
  await openMap(app, await createAccount());
  await captureMap(page, 'map-start');

  await pressPin(page, 'start');
  await captureMap(page, 'map-start-sheet');
});

test('the map under way', async ({ app, page }) => {
  await openMap(app, await createWalkerWithDays());
  await captureMap(page, 'map-under-way');

  await pressPin(page, 'naivasha');
  await captureMap(page, 'map-unreached-sheet');

  await app.pressButton('Close');
  await app.pressButton('Milestones');
  await captureMap(page, 'map-list');

  await app.pressButton(/^Limuru/);
  await captureMap(page, 'map-reached-sheet');
});

test('the map at the finish', async ({ app, page }) => {
  await openMap(app, await createWalkerWithDays(Array(12).fill(13_500)));
  await captureMap(page, 'map-finished');

  await app.setDeviceState({ isOffline: true });
  await app.pressButton('Centre on me');
  await captureMap(page, 'map-offline');
});

test('the map with a full team', async ({ app, page }) => {
  const walker = await createWalkerWithDays();
  const names = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));
  // Most are near the start, and the first has finished.
  const entries = names.map((name, index) => [name, Math.round(170_000 * 0.9 ** index)]);
  const team = buildMapTeam(walker.userId, Object.fromEntries(entries));
  await writeDocument(`teams/${team.id}`, team);
  await mergeDocument(`users/${walker.userId}`, { teamId: team.id });
  await openMap(app, walker);
  await captureMap(page, 'map-teammates');

  await page
    .getByText(/^\+[2-5]$/)
    .first()
    .click();
  await captureMap(page, 'map-teammates-sheet');
});

test('a map that fails to load', async ({ app, page }) => {
  await page.route(/basemap\.pmtiles/, (route) => route.abort());
  await openMap(app, await createWalkerWithDays());
  await app.expectText("The map didn't load");
  await app.captureState('map-failed');
});

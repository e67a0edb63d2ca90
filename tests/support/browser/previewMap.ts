import type { Page } from '@playwright/test';

import { PIN_COORDINATES } from '../mapFixtures';

/** Waits until the map has drawn its tiles and the route, and its camera has stopped. */
export async function waitForMap(page: Page) {
  await page.waitForFunction(() => {
    const map = window.previewMap;
    return map?.style?.getLayer('pins') && map.loaded() && !map.isMoving();
  });
}

export async function pressPin(page: Page, pinId: string) {
  await waitForMap(page);
  const { x, y } = await page.evaluate(
    (lngLat) => window.previewMap.project(lngLat),
    PIN_COORDINATES[pinId],
  );
  await page.mouse.click(x, y);
}

/** Goes from a new page to the Map tab. */
export async function openMap(app, login: { email: string; password: string }) {
  await app.open();
  await app.signInAndConnect(login);
  await app.openTab('Map');
}

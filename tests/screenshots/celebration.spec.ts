import { test } from '../support/browser/previewApp';
import { buildPledge } from '../support/builders';
import { writeDocument } from '../support/emulators';
import { createWalkerWithDays } from '../support/walkerHistory';

// Reduced motion shows the frame on which the animation ends.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openCelebration(app, { pastMeters, todayMeters, pledgedCents = 0 }) {
  const walker = await createWalkerWithDays(pastMeters);
  if (pledgedCents > 0) {
    const pledge = buildPledge({ walkerId: walker.userId, amountCents: pledgedCents });
    await writeDocument('pledges/pledge-1', pledge);
  }
  await app.open();
  await app.signInAndConnect(walker);
  await app.addWalks({ steps: todayMeters, meters: todayMeters });
  await app.enterForeground();
  await app.expectText('Keep walking');
}

test('one milestone', async ({ app, page }) => {
  await openCelebration(app, {
    pastMeters: [40_000, 40_000],
    todayMeters: 6_200,
    pledgedCents: 47_400,
  });
  await app.captureState('celebration-one');

  await app.pressButton('Share');
  await app.expectText('Send your link too');
  await app.captureState('celebration-shared');

  // The shared image is laid out off screen, where a screenshot cannot reach it.
  const image = page.getByTestId('postcard-share-image');
  await page.setViewportSize({ width: 430, height: 844 });
  await image.evaluate((element) => {
    Object.assign(element.style, { position: 'fixed', top: 0, left: 0 });
    document.body.append(element);
  });
  await image.screenshot({ path: 'screenshots/celebration-shared-image.light.png' });
});

test('sharing while offline', async ({ app, page }) => {
  await openCelebration(app, { pastMeters: [30_000], todayMeters: 5_000 });
  await app.setDeviceState({ isOffline: true });
  // Repeated presses keep the toast on screen for every variant.
  await page
    .getByRole('button', { name: 'Share' })
    .evaluate((button: HTMLElement) => setInterval(() => button.click(), 50));
  await app.expectText(/^You're offline$/);
  await app.captureState('celebration-offline');
});

test('several milestones', async ({ app }) => {
  await openCelebration(app, { pastMeters: [20_000], todayMeters: 80_000, pledgedCents: 47_400 });
  await app.captureState('celebration-several');
});

test('the finish', async ({ app }) => {
  const pastMeters = [52_000, 51_000, 51_000];
  await openCelebration(app, { pastMeters, todayMeters: 4_300, pledgedCents: 86_000 });
  await app.captureState('celebration-finish');
});

test('the finish with every other milestone', async ({ app }) => {
  const walker = await createWalkerWithDays([1_000]);
  const pledge = buildPledge({ walkerId: walker.userId, amountCents: 1_248_050 });
  await writeDocument('pledges/pledge-1', pledge);
  await app.open();
  await app.addWalks(
    ...[2, 4, 6, 8].map((daysAgo) => ({ steps: 52_000, meters: 40_000, daysAgo })),
  );
  await app.signIn(walker);
  await app.pressButton(/^Connect /);
  await app.expectText('You finished the walk!');
  await app.captureState('celebration-finish-several');
});

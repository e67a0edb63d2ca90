import { test } from '../support/browser/previewApp';
import { mergeDocument, setEvent } from '../support/emulators';
import { createWalkerWithDays, writePledges } from '../support/walkerHistory';

const PLEDGES = [
  { supporterName: 'Mary N.', type: 'perKm', amountCents: 200 },
  { supporterName: 'James O.', amountCents: 10_000, status: 'paid' },
  { supporterName: 'Ruth H.', type: 'perKm', amountCents: 100, capCents: 10_000 },
  { supporterName: 'Sam C.', amountCents: 5_000, status: 'paid' },
  { supporterName: 'Eve A.', amountCents: 2_500, status: 'paid' },
  { supporterName: 'Peter G.', type: 'perKm', amountCents: 100, capCents: 6_000 },
  { supporterName: 'Zoë L.', type: 'perKm', amountCents: 50 },
];

test('Fundraising', async ({ app, page }) => {
  await setEvent({ schoolDayCostCents: 300 });
  const walker = await createWalkerWithDays();
  await app.open();
  await app.addWalks({ steps: 12_000, meters: 9_100 });
  await app.signInAndConnect(walker);
  await app.openTab('Fundraising');
  await app.captureState('fundraising-no-supporters');

  await writePledges(walker, PLEDGES);
  await app.enterForeground();
  await app.expectText('7 supporters');
  await app.captureState('fundraising-supporters');

  await mergeDocument(`users/${walker.userId}`, { goalAmountCents: 0 });
  await app.enterForeground();
  await app.expectText('No goal yet');
  await app.captureState('fundraising-no-goal');

  await setEvent({ currency: 'KES', schoolDayCostCents: 40_000 });
  await mergeDocument(`users/${walker.userId}`, { goalAmountCents: 5_000_000 });
  await writePledges(walker, [
    {
      supporterName: 'The Kamau-Richardson Family Foundation',
      amountCents: 6_234_550,
      status: 'paid',
    },
  ]);
  await app.enterForeground();
  await app.expectText('You reached your goal!');
  await app.captureState('fundraising-goal-reached');

  await app.setDeviceState({ isOffline: true });
  await app.pressButton('Share link');
  await app.captureState('fundraising-share-offline');

  await page.evaluate(
    (key) => localStorage.removeItem(key),
    `twende/users/${walker.userId}/pledges`,
  );
  await page.reload();
  await app.openTab('Fundraising');
  await app.captureState('fundraising-load-failed');

  await app.setDeviceState({ isOffline: false, serverMode: 'hanging' });
  await page.reload();
  await app.openTab('Fundraising');
  await app.captureState('fundraising-first-load');
});

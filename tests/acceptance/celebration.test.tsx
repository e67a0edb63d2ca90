import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTE } from '@twende/core';

import {
  dismissCelebration,
  findCelebrationTitle,
  listPostcardOptions,
  queryCelebrationTitle,
  syncAndRender,
  WALK_PAST_LIMURU,
  walkAndSync,
} from '../support/app/celebration';
import { createEmulatorPhone } from '../support/app/emulatorPhone';
import { launchApp, launchHome, pressButton } from '../support/app/renderApp';
import { createAccount, listDocuments, listRecordedPushes, setEvent } from '../support/emulators';

async function launchNewWalker() {
  const account = await createAccount();
  const phone = createEmulatorPhone();
  await launchHome(phone, account);
  return { phone, account };
}

/** Home offers notifications after the first walk. */
async function acceptNotificationPrompt(phone) {
  await walkAndSync(phone, { steps: 1_000, daysAgo: 1 });
  await pressButton('Notify me');
  await waitFor(async () => expect(await listDocuments('deviceTokens')).toHaveLength(1));
}

test('check 5: passing the first milestone shows its celebration once', async () => {
  const [first, ...others] = ROUTE.milestones;
  await setEvent({ milestones: [{ ...first, kmMark: 40 }, ...others] });
  const { phone } = await launchNewWalker();
  await walkAndSync(phone, { steps: 51_000, meters: 39_000, daysAgo: 1 });
  expect(queryCelebrationTitle()).toBeNull();

  await walkAndSync(phone, { steps: 2_600, meters: 2_000 });
  expect(await findCelebrationTitle()).toHaveTextContent('You reached Limuru!');

  await dismissCelebration();
  await syncAndRender(phone);
  expect(queryCelebrationTitle()).toBeNull();
});

test.each([
  ['in one day of 100,000 steps', [{ steps: 100_000, meters: 100_000 }]],
  ['over four days', [0, 1, 2, 3].map((daysAgo) => ({ steps: 33_000, meters: 25_000, daysAgo }))],
])('check 6: 100 km %s shows one celebration that lists both milestones', async (_, walks) => {
  const { phone } = await launchNewWalker();

  await walkAndSync(phone, ...walks);
  expect(await findCelebrationTitle()).toHaveTextContent('2 milestones reached!');
  expect(listPostcardOptions()).toEqual(['Limuru', 'Naivasha']);

  await dismissCelebration();
  await syncAndRender(phone);
  expect(queryCelebrationTitle()).toBeNull();
});

test('does not repeat a celebration after a reinstall', async () => {
  const { phone, account } = await launchNewWalker();
  await walkAndSync(phone, WALK_PAST_LIMURU);
  await dismissCelebration();
  await waitFor(async () =>
    expect(await listDocuments('milestonesReached')).toMatchObject([{ seen: true }]),
  );
  screen.unmount();

  const reinstalledPhone = createEmulatorPhone();
  reinstalledPhone.addWalk(WALK_PAST_LIMURU);
  await launchHome(reinstalledPhone, account);
  await syncAndRender(reinstalledPhone);

  expect(queryCelebrationTitle()).toBeNull();
});

test("opens the celebration from the server's own notification", async () => {
  const { phone } = await launchNewWalker();
  await acceptNotificationPrompt(phone);
  await walkAndSync(phone, { steps: 100_000, meters: 100_000 });
  await dismissCelebration();
  screen.unmount();

  const [{ data }] = await listRecordedPushes();
  phone.emitPush({ data, wasTapped: true });
  await launchApp(phone);

  expect(await findCelebrationTitle()).toHaveTextContent('2 milestones reached!');
});

test("stores the device token when Home's prompt is accepted", async () => {
  const { phone, account } = await launchNewWalker();

  await acceptNotificationPrompt(phone);

  expect(await listDocuments('deviceTokens')).toMatchObject([
    {
      userId: account.userId,
      token: phone.getState().pushToken,
      platform: phone.services.platform,
    },
  ]);
});

test('deletes the device token when notifications are turned off in Settings', async () => {
  const { phone } = await launchNewWalker();
  await acceptNotificationPrompt(phone);

  await pressButton('Settings');
  fireEvent.press(await screen.findByRole('switch', { name: /Notifications/, checked: true }));

  await waitFor(async () => expect(await listDocuments('deviceTokens')).toEqual([]));
});

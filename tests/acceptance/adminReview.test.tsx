import { screen, waitFor } from '@testing-library/react-native';

import { EMULATOR_PROJECT_ID } from '../../dev/emulators/addresses';
import { createEmulatorPhone } from '../support/app/emulatorPhone';
import { launchHome, pressButton } from '../support/app/renderApp';
import { createAccount, getRelativeDate } from '../support/emulators';
import { spawnAdmin } from '../support/spawnAdmin';

const REVIEW_NOTICE = '1 day is in review';

/** Uploads a flagged 70 km day, decides on it with the organiser's tool, and reopens the app. */
async function reviewFlaggedDay(command: 'clear' | 'reject') {
  const account = await createAccount();
  const phone = createEmulatorPhone();
  phone.addWalk({ steps: 110_000, meters: 70_000, daysAgo: 1 });
  phone.addWalk({ steps: 4_000, meters: 3_000 });
  await launchHome(phone, account);
  await screen.findByText(REVIEW_NOTICE);

  const args = ['days', command, account.email, getRelativeDate(-1)];
  expect(await spawnAdmin([`--project=${EMULATOR_PROJECT_ID}`, ...args])).toMatchObject({
    exitCode: 0,
  });
  phone.enterForeground();
  await phone.runSync();
}

test('a cleared day celebrates its milestone, then counts on Home', async () => {
  await reviewFlaggedDay('clear');

  await screen.findByRole('heading', { name: 'You reached Limuru!' });
  await pressButton('Keep walking');

  expect(await screen.findByLabelText('73.0 of 156.6 km')).toBeOnTheScreen();
});

test('a rejected day leaves review without counting on Home', async () => {
  await reviewFlaggedDay('reject');

  await waitFor(() => expect(screen.queryByText(REVIEW_NOTICE)).not.toBeOnTheScreen());

  expect(screen.getByLabelText('3.0 of 156.6 km')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createMemoryPhone } from '../support/app/memoryPhone';
import { launchHome, pressButton } from '../support/app/renderApp';
import { buildActivityDay } from '../support/builders';

let phone;
let server;

beforeEach(() => {
  ({ phone, server } = createMemoryPhone());
});

async function openDays() {
  await launchHome(phone);
  await pressButton('Last 7 days');
}

/** A status appears in its day's row and in the legend. */
async function expectStatusBadge(label) {
  expect(await screen.findAllByText(label)).toHaveLength(2);
}

test('shows an empty state before the first step', async () => {
  await openDays();

  expect(await screen.findByText('No days yet')).toBeOnTheScreen();
});

test('summarises only the counted days', async () => {
  phone.addWalk({ steps: 12_000, meters: 9_000 });
  phone.addWalk({ steps: 8_000, meters: 6_000, daysAgo: 1 });
  phone.addWalk({ steps: 104_210, daysAgo: 2 });

  await openDays();

  for (const figure of ['20,000 steps', '1.0 km a day', '9.0 km best day']) {
    expect(await screen.findByLabelText(figure)).toBeOnTheScreen();
  }
});

test.each([
  [{ source: 'estimated' }, 'Estimated'],
  [{ reviewStatus: 'flagged' }, 'In review'],
  [{ reviewStatus: 'rejected' }, 'Not counted'],
])('marks a day with %j as "%s"', async (fields, expectedLabel) => {
  server.progress = {
    ...server.progress,
    activityByDate: { '2027-01-14': buildActivityDay(fields) },
  };

  await openDays();

  await expectStatusBadge(expectedLabel);
});

test('marks a day walked offline as waiting', async () => {
  await openDays();

  phone.addWalk({ steps: 4_000, meters: 3_000 });
  phone.setState({ isOffline: true });

  await expectStatusBadge('Waiting to sync');
});

test('marks a refused day as not saved', async () => {
  await openDays();
  server.isDateRefused = () => true;

  phone.addWalk({ steps: 4_000, meters: 3_000 });
  phone.enterForeground();

  await expectStatusBadge('Not saved');
});

test('"Check all my days again" finds steps that reached the health store 12 days late', async () => {
  phone.addWalk({ steps: 1_000, meters: 700 });
  await launchHome(phone);
  phone.addWalk({ steps: 4_000, meters: 3_000, daysAgo: 12 });

  await pressButton('Steps not showing?');
  await pressButton('Check all my days again');
  await screen.findByText("We've read every day of the walk again.");

  expect(server.progress.totalMeters).toBe(3_700);
});

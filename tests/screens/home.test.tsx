import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createMemoryPhone } from '../support/app/memoryPhone';
import { launchApp, launchHome, pressButton } from '../support/app/renderApp';
import { buildPledge } from '../support/builders';

let phone;
let server;
let setTime;

beforeEach(() => {
  ({ phone, server, setTime } = createMemoryPhone({ time: '2027-01-15T09:00:00' }));
});

function walkLastWeek(metersPerDay) {
  for (let daysAgo = 1; daysAgo <= 7; daysAgo += 1) {
    phone.addWalk({ steps: metersPerDay, meters: metersPerDay, daysAgo });
  }
}

test('invites a walker with zero steps to go for a walk', async () => {
  await launchHome(phone);

  expect(screen.getByText('Go for a walk — your steps appear here')).toBeOnTheScreen();
});

test('shows the distance to the next milestone', async () => {
  walkLastWeek(4_000);

  await launchHome(phone);

  expect(screen.getByRole('button', { name: '5.7 km to Limuru' })).toBeOnTheScreen();
});

test.each([
  [4_500, 'At your pace, you arrive today'],
  [4_000, 'At your pace, you arrive tomorrow'],
  [3_200, 'At your pace, you arrive on Monday'],
  [2_000, 'At your pace, you arrive on Jan 24'],
  [500, 'A stretch before the walk ends, but every km counts'],
])('at %i m a day forecasts "%s"', async (metersPerDay, expectedText) => {
  walkLastWeek(metersPerDay);

  await launchHome(phone);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('values the pledges at the total distance', async () => {
  server.pledges = [buildPledge({ type: 'perKm', amountCents: 200 })];
  phone.addWalk({ steps: 12_000, meters: 9_100 });

  await launchHome(phone);

  expect(screen.getByLabelText('$18.20 pledged')).toBeOnTheScreen();
});

test('gives each bar of the chart a spoken value', async () => {
  phone.addWalk({ steps: 12_000, meters: 9_100, daysAgo: 2 });

  await launchHome(phone);

  expect(screen.getByRole('img', { name: 'Wednesday: 9.1 km' })).toBeOnTheScreen();
});

test('gives the route bar a spoken value', async () => {
  phone.addWalk({ steps: 12_000, meters: 9_100 });

  await launchHome(phone);

  expect(screen.getByRole('progressbar', { name: 'Route progress' })).toHaveAccessibilityValue({
    text: '9.1 of 156.6 km',
  });
});

test('pulling down syncs', async () => {
  await launchHome(phone);
  phone.addWalk({ steps: 4_000 });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByLabelText('4,000 steps today')).toBeOnTheScreen();
});

test("resets today's steps after midnight", async () => {
  phone.addWalk({ steps: 4_000 });
  await launchHome(phone);

  setTime('2027-01-16T00:05:00');
  phone.enterForeground();

  expect(await screen.findByLabelText('0 steps today')).toBeOnTheScreen();
});

test.each([
  ['2027-01-15T09:03:30', "You're offline · Last synced 2 minutes ago"],
  ['2027-01-15T15:00:00', "You're offline · Last synced 9:00 AM"],
  ['2027-01-17T15:00:00', "You're offline · Last synced Jan 15, 9:00 AM"],
])('offline at %s shows "%s"', async (time, expectedText) => {
  await launchHome(phone);

  setTime(time);
  phone.setState({ isOffline: true });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('counts down before the event starts', async () => {
  setTime('2026-12-27T09:00:00');

  await launchHome(phone);

  expect(screen.getByText('Starts in 5 days')).toBeOnTheScreen();
});

test('summarises the walk after the event ends', async () => {
  walkLastWeek(4_000);
  setTime('2027-02-12T09:00:00');

  await launchHome(phone);

  expect(screen.getByText(/^The walk ended on February 11. Your 28.0 km/)).toBeOnTheScreen();
});

test.each([
  ['2026-12-27T09:00:00', 'Find supporters'],
  ['2027-02-12T09:00:00', 'See what you raised'],
])('at %s, "%s" opens Fundraising', async (time, buttonName) => {
  setTime(time);
  await launchHome(phone);

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: 'Share link' })).toBeOnTheScreen();
});

test('keeps counting past the finish', async () => {
  walkLastWeek(25_000);
  await launchHome(phone);

  expect(
    screen.getByLabelText('175.0 of 156.6 km', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Finished', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('excludes a day in review from the total, and says so', async () => {
  phone.addWalk({ steps: 104_210, daysAgo: 1 });

  await launchHome(phone);

  expect(screen.getByLabelText('0.0 of 156.6 km')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 day is in review' })).toBeOnTheScreen();
});

test.each([
  [{ healthStatus: 'denied' }, "We can't read your steps"],
  [{ healthMode: 'failing' }, "Your latest steps didn't load"],
])('with %j, "%s" opens the help', async (state, noticeTitle) => {
  await launchHome(phone);
  phone.setState(state);
  phone.enterForeground();

  await pressButton(noticeTitle);

  expect(await screen.findByRole('button', { name: 'Open health settings' })).toBeOnTheScreen();
});

test.each([
  ['reports a clock that is 3 days behind the uploaded steps', '2027-01-12T09:00:00', 1],
  ['accepts a date that travel has moved back by a day', '2027-01-14T23:00:00', 0],
])('%s', async (_, time, expectedNoticeCount) => {
  phone.addWalk({ steps: 4_000 });
  await phone.signInAndConnect();
  setTime(time);

  await launchHome(phone);

  expect(screen.queryAllByText("Your phone's date is wrong")).toHaveLength(expectedNoticeCount);
});

test('reports a clock that was reset to 2000 before the first upload', async () => {
  setTime('2000-01-01T09:00:00');

  await launchHome(phone);

  expect(screen.getByText("Your phone's date is wrong")).toBeOnTheScreen();
});

test('reports full storage until space is freed', async () => {
  await launchHome(phone);
  phone.setState({ isStorageFull: true });
  phone.addWalk({ steps: 4_000 });
  await phone.runSync();
  expect(await screen.findByText("Your phone's storage is full")).toBeOnTheScreen();

  phone.setState({ isStorageFull: false });
  phone.enterForeground();

  await waitForElementToBeRemoved(() => screen.queryByText("Your phone's storage is full"));
});

test('Retry loads Home when the cache is missing and the first load failed', async () => {
  await phone.signInAndConnect();
  phone.storage.entries.delete('twende/users/walker-1/progress');
  const { handleRequest } = server;
  server.handleRequest = () => Promise.reject(new Error('Request failed'));
  await launchApp(phone);
  await screen.findByText("We couldn't load this");
  server.handleRequest = handleRequest;

  await pressButton('Retry');

  expect(await screen.findByLabelText('0.0 of 156.6 km')).toBeOnTheScreen();
});

test('Restart recovers from a render error', async () => {
  await launchHome(phone);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const pledgeStore = phone.getSession().stores.pledges;
  pledgeStore.setState({ pledges: [null] });
  await screen.findByText('Twende stumbled');
  consoleError.mockRestore();
  pledgeStore.setState({ pledges: [] });

  await pressButton('Restart');

  expect(await screen.findByLabelText('0.0 of 156.6 km')).toBeOnTheScreen();
});

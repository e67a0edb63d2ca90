import { screen } from '@testing-library/react-native';

import { createMemoryPhone } from '../support/app/memoryPhone';
import { launchHome, openTab, pressButton } from '../support/app/renderApp';
import { buildEvent, buildPledge, buildProfile } from '../support/builders';

const PAGE_URL = 'http://127.0.0.1:8082/walkers/amina-otieno';

let phone;
let server;

beforeEach(() => {
  ({ phone, server } = createMemoryPhone());
  phone.addWalk({ steps: 13_000, meters: 10_000 });
});

async function openFundraising(pledges = []) {
  server.pledges = pledges.map((fields, index) =>
    buildPledge({ id: `pledge-${index}`, ...fields }),
  );
  await launchHome(phone);
  await openTab('Fundraising');
  await phone.runSync();
}

test('asks a walker without supporters to share their link', async () => {
  await openFundraising();

  expect(screen.getByText('Share your link to get your first pledge')).toBeOnTheScreen();
});

test("Share link shares a message that ends with the walker's page", async () => {
  await openFundraising();

  await pressButton('Share link');

  expect(phone.getState().sharedMessages).toEqual([
    expect.stringMatching(`sponsor me\\? ${PAGE_URL}$`),
  ]);
});

test('Share link shares nothing while offline, and says why', async () => {
  await openFundraising();
  phone.setState({ isOffline: true });

  await pressButton('Share link');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(phone.getState().sharedMessages).toEqual([]);
});

test("View on website opens the walker's page", async () => {
  await openFundraising();

  await pressButton('View on website');

  expect(phone.getState().openedUrls).toEqual([PAGE_URL]);
});

test('shows a new pledge on return from the website', async () => {
  await openFundraising();
  server.pledges = [buildPledge({ supporterName: 'Ruth H.' })];

  await pressButton('View on website');

  expect(await screen.findByText('Ruth H.')).toBeOnTheScreen();
});

test('pledged grows with offline steps past the finish', async () => {
  server.event = buildEvent({ lengthKm: 5, milestones: [] });
  await openFundraising([{ type: 'perKm', amountCents: 200 }]);

  phone.addWalk({ steps: 4_000, meters: 3_005 });
  phone.setState({ isOffline: true });

  expect(await screen.findByText('$26.01 pledged')).toBeOnTheScreen();
});

test('the rate per km omits capped, paid and cancelled pledges', async () => {
  await openFundraising([
    { type: 'perKm', amountCents: 200 },
    { type: 'perKm', amountCents: 150, capCents: 10_000 },
    { type: 'perKm', amountCents: 500, capCents: 2_000 },
    { type: 'perKm', amountCents: 500, status: 'paid', finalAmountCents: 1_000 },
    { type: 'perKm', amountCents: 500, status: 'cancelled' },
  ]);

  expect(screen.getByText('$3.50 per km')).toBeOnTheScreen();
});

test.each([
  [{ type: 'fixed' }, 'Fixed amount'],
  [{ type: 'perKm', amountCents: 100, capCents: 10_000 }, '$1.00 per km, up to $100'],
  [{ type: 'perKm', amountCents: 500, capCents: 2_000 }, '$5.00 per km · Limit reached'],
  [{ status: 'paid' }, 'Paid'],
  [{ supporterName: '<script>alert(1)</script>' }, '<script>alert(1)</script>'],
  [{ supporterName: ' ' }, 'Anonymous'],
])('lists %j with "%s"', async (pledge, expectedText) => {
  await openFundraising([pledge]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('omits a cancelled pledge from the supporters', async () => {
  await openFundraising([{}, { status: 'cancelled' }]);

  expect(screen.getByRole('heading', { name: '1 supporter' })).toBeOnTheScreen();
});

test("formats amounts in the event's currency", async () => {
  server.event = buildEvent({ currency: 'KES' });

  await openFundraising([{ type: 'perKm', amountCents: 12_345 }]);

  expect(screen.getByText('KES 1,234.50 pledged')).toBeOnTheScreen();
});

test('converts the money into whole school days', async () => {
  server.event = buildEvent({ schoolDayCostCents: 300 });

  await openFundraising([{ amountCents: 17_500, status: 'paid' }, { amountCents: 23_700 }]);

  expect(screen.getByText('That pays for 58 school days')).toBeOnTheScreen();
  expect(screen.getByText('137 days once every pledge is paid')).toBeOnTheScreen();
});

test('congratulates a walker whose paid pledges reach the goal', async () => {
  await openFundraising([{ amountCents: 60_000, status: 'paid' }]);

  expect(screen.getByText('You reached your goal!')).toBeOnTheScreen();
});

test('says where to set a missing goal', async () => {
  server.profile = buildProfile({ goalAmountCents: 0 });

  await openFundraising();

  expect(screen.getByText('No goal yet. You can set one on the website.')).toBeOnTheScreen();
});

test('renders only the first rows of 1,000 supporters', async () => {
  await openFundraising(Array.from({ length: 1_000 }, () => ({})));

  expect(screen.getByRole('heading', { name: '1,000 supporters' })).toBeOnTheScreen();
  expect(screen.getAllByText('Mary N.').length).toBeLessThan(50);
});

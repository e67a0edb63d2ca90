import { screen } from '@testing-library/react-native';

import { createEmulatorPhone } from '../support/app/emulatorPhone';
import { launchHome, openTab } from '../support/app/renderApp';
import { createWalkerWithDays, writePledges } from '../support/walkerHistory';

async function openFundraising(pledges) {
  const walker = await createWalkerWithDays([40_000, 40_000]);
  await writePledges(walker, pledges);
  await launchHome(createEmulatorPhone(), walker);
  await openTab('Fundraising');
}

test('check 7: a paid $50 and $2 per km capped at $100 give $50 raised and $150 pledged at 80 km', async () => {
  await openFundraising([
    { type: 'fixed', amountCents: 5_000, status: 'paid', finalAmountCents: 5_000 },
    { type: 'perKm', amountCents: 200, capCents: 10_000, status: 'promised' },
  ]);

  expect(await screen.findByLabelText('$50 raised of your $600 goal')).toBeOnTheScreen();
  expect(screen.getByText('$150 pledged')).toBeOnTheScreen();
});

test('lists the valid pledges beside a notice when one document is malformed', async () => {
  await openFundraising([{ supporterName: 'Ruth H.' }, { amountCents: 'fifty' }]);

  expect(await screen.findByText('Ruth H.')).toBeOnTheScreen();
  expect(screen.getByText(/^1 pledge couldn't be read/)).toBeOnTheScreen();
});

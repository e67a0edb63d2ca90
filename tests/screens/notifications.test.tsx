import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  dismissCelebration,
  findCelebrationTitle,
  queryCelebrationTitle,
  syncAndRender,
  WALK_PAST_LIMURU,
  walkAndSync,
} from '../support/app/celebration';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { fillField, launchApp, launchHome, pressButton } from '../support/app/renderApp';
import { buildPledge } from '../support/builders';

const LIMURU_TAP = { data: { type: 'milestone', milestoneIds: 'limuru' }, wasTapped: true };
const PLEDGE_TAP = { data: { type: 'pledge' }, wasTapped: true };

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = createMemoryPhone());
  // Home offers notifications after the first walk.
  phone.addWalk({ steps: 1_000 });
  await launchHome(phone);
});

function findSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: /Notifications/, checked });
}

async function turnOnInSettings() {
  await pressButton('Settings');
  fireEvent.press(await findSwitch(false));
  await findSwitch(true);
}

function expectServerTokens(tokens: string[]) {
  return waitFor(() => expect(Object.values(server.tokensByInstallationId)).toEqual(tokens));
}

describe('the permission', () => {
  test('is not requested at launch', async () => {
    await screen.findByRole('button', { name: 'Notify me' });

    expect(phone.getState().pushPermission).toBe('undetermined');
  });

  test('is not offered again after Not now', async () => {
    await pressButton('Not now');

    await launchApp(phone);
    await screen.findByText(/^Last synced/);
    await syncAndRender(phone);

    expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
  });

  test('is not offered while the system blocks it', async () => {
    phone.setState({ pushPermission: 'blocked' });

    await syncAndRender(phone);

    expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
  });

  test('shows as on when it was granted but no token was issued', async () => {
    jest.spyOn(phone.services.push, 'register').mockImplementation(async () => {
      phone.setState({ pushPermission: 'granted' });
      throw new Error('SERVICE_NOT_AVAILABLE');
    });
    await pressButton('Settings');

    fireEvent.press(await findSwitch(false));

    expect(await findSwitch(true)).toBeOnTheScreen();
  });
});

describe('the device token', () => {
  test('is stored by the switch in Settings', async () => {
    await turnOnInSettings();

    await expectServerTokens([phone.getState().pushToken]);
  });

  test('is not stored when the system prompt is refused', async () => {
    phone.setState({ pushPromptAnswer: 'blocked' });

    await pressButton('Notify me');
    await syncAndRender(phone);

    await expectServerTokens([]);
  });

  test('is stored after a reconnect when it was turned on offline', async () => {
    phone.setState({ isOffline: true });
    await turnOnInSettings();
    await expectServerTokens([]);

    phone.setState({ isOffline: false });

    await expectServerTokens([phone.getState().pushToken]);
  });

  test('is deleted after a reconnect when it was turned off offline', async () => {
    await turnOnInSettings();
    await expectServerTokens([phone.getState().pushToken]);
    phone.setState({ isOffline: true });
    fireEvent.press(await findSwitch(true));
    await syncAndRender(phone);

    phone.setState({ isOffline: false });

    await expectServerTokens([]);
  });

  test.each([
    ['is deleted when the system blocks notifications', { pushPermission: 'blocked' }, []],
    ['is replaced when the system rotates it', { pushToken: 'rotated' }, ['rotated']],
  ])('%s', async (_, systemChange, expectedTokens) => {
    await pressButton('Notify me');
    await expectServerTokens([expect.any(String)]);

    phone.setState(systemChange);
    phone.enterForeground();

    await expectServerTokens(expectedTokens);
  });
});

describe('tapping the notification of a seen milestone', () => {
  beforeEach(async () => {
    await walkAndSync(phone, WALK_PAST_LIMURU);
    await dismissCelebration();
  });

  test('opens its celebration', async () => {
    phone.emitPush(LIMURU_TAP);

    expect(await findCelebrationTitle()).toHaveTextContent('You reached Limuru!');
  });

  test('opens its celebration only once', async () => {
    phone.emitPush(LIMURU_TAP);

    await dismissCelebration();
    await syncAndRender(phone);

    expect(queryCelebrationTitle()).toBeNull();
  });

  test('opens its celebration from a cold start without a network', async () => {
    screen.unmount();
    phone.setState({ isOffline: true });

    phone.emitPush(LIMURU_TAP);
    await launchApp(phone);

    expect(await findCelebrationTitle()).toHaveTextContent('You reached Limuru!');
  });

  test('keeps the text of the form that it covers', async () => {
    await pressButton('Settings');
    await pressButton(/^Delete account/);
    await fillField('Type DELETE to confirm', 'DEL');

    phone.emitPush(LIMURU_TAP);
    await dismissCelebration();

    expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue('DEL');
  });

  test('waits until an open dialog is closed', async () => {
    phone.setState({ isOffline: true });
    phone.addWalk({ steps: 1_000 });
    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });

    phone.emitPush(LIMURU_TAP);
    await syncAndRender(phone);
    expect(queryCelebrationTitle()).toBeNull();

    await pressButton('Cancel');
    expect(await findCelebrationTitle()).toBeOnTheScreen();
  });
});

test('ignores a tap for a milestone that this account has not reached', async () => {
  phone.emitPush(LIMURU_TAP);

  await syncAndRender(phone);

  expect(queryCelebrationTitle()).toBeNull();
});

describe('a pledge notification', () => {
  beforeEach(() => {
    server.pledges = [buildPledge({ supporterName: 'Mary N.', amountCents: 5_000 })];
  });

  test('updates Home when it arrives in the foreground', async () => {
    phone.emitPush({ ...PLEDGE_TAP, wasTapped: false });

    expect(await screen.findByLabelText('$50 pledged')).toBeOnTheScreen();
  });

  test('opens Fundraising from another screen', async () => {
    await pressButton('Settings');

    phone.emitPush(PLEDGE_TAP);

    expect(await screen.findByText('Mary N.')).toBeOnTheScreen();
  });

  test('opens Fundraising from a cold start', async () => {
    screen.unmount();

    phone.emitPush(PLEDGE_TAP);
    await launchApp(phone);

    expect(await screen.findByText('Mary N.')).toBeOnTheScreen();
  });

  test('opens Fundraising beneath an open celebration', async () => {
    await walkAndSync(phone, WALK_PAST_LIMURU);
    await findCelebrationTitle();

    phone.emitPush(PLEDGE_TAP);
    await syncAndRender(phone);
    await dismissCelebration();

    expect(await screen.findByText('Mary N.')).toBeOnTheScreen();
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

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
import { createTestPhone } from '../support/app/testPhone';
import { buildEvent } from '../support/builders';

async function launchWalker() {
  const fixture = createMemoryPhone();
  await launchHome(fixture.phone);
  return fixture;
}

async function celebrateLimuru(phone) {
  await walkAndSync(phone, WALK_PAST_LIMURU);
  await dismissCelebration();
}

async function restartApp(phone) {
  await launchApp(phone);
  await screen.findByText(/Last synced/, { includeHiddenElements: true });
  await syncAndRender(phone);
}

function listReachedIds(phone) {
  return Object.keys(phone.getSession().stores.milestones.getState().reachedById);
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('a dismissed celebration', () => {
  test('is marked seen on the server', async () => {
    const { phone, server } = await launchWalker();

    await celebrateLimuru(phone);

    await waitFor(() => expect(server.reachedById.limuru.seen).toBe(true));
  });

  test("is marked seen after Android's back button", async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const { phone, server } = await launchWalker();
    await walkAndSync(phone, WALK_PAST_LIMURU);
    await findCelebrationTitle();

    act(() => void listenerSpy.mock.calls.findLast(([, handleBackPress]) => handleBackPress()));

    await waitFor(() => expect(server.reachedById.limuru.seen).toBe(true));
  });

  test.each([false, true])('stays closed after a restart (isOffline: %s)', async (isOffline) => {
    const { phone } = await launchWalker();
    phone.setState({ isOffline });
    await celebrateLimuru(phone);

    await restartApp(phone);

    expect(queryCelebrationTitle()).toBeNull();
  });

  test('is marked seen, and not repeated, when an offline phone reconnects', async () => {
    const { phone, server } = await launchWalker();
    phone.setState({ isOffline: true });
    await celebrateLimuru(phone);

    phone.setState({ isOffline: false });
    await syncAndRender(phone);

    expect(server.reachedById.limuru.seen).toBe(true);
    expect(queryCelebrationTitle()).toBeNull();
  });

  test('is not repeated on a second phone that reads the same steps', async () => {
    const { phone, server } = await launchWalker();
    const secondPhone = createTestPhone(() => server.createBackend());
    secondPhone.setState(phone.getState());
    await secondPhone.signInAndConnect();
    await celebrateLimuru(phone);
    await syncAndRender(phone);
    screen.unmount();

    secondPhone.addWalk(WALK_PAST_LIMURU);
    await secondPhone.runtime.runBackgroundSync();
    await restartApp(secondPhone);

    expect(queryCelebrationTitle()).toBeNull();
  });
});

describe('a pending celebration', () => {
  test('opens again when the app was closed before it was dismissed', async () => {
    const { phone } = await launchWalker();
    await walkAndSync(phone, WALK_PAST_LIMURU);
    await findCelebrationTitle();

    await launchApp(phone);

    expect(await findCelebrationTitle()).toHaveTextContent('You reached Limuru!');
  });

  test('opens at only the first launch after a background sync', async () => {
    const { phone } = createMemoryPhone();
    await phone.signInAndConnect();
    phone.addWalk(WALK_PAST_LIMURU);
    await phone.runtime.runBackgroundSync();

    await launchApp(phone);
    await dismissCelebration();
    await restartApp(phone);

    expect(phone.getState().hapticCount).toBe(1);
  });

  test('waits until the app returns to the foreground', async () => {
    const { phone } = await launchWalker();
    AppState.currentState = 'background';
    await walkAndSync(phone, WALK_PAST_LIMURU);
    expect(queryCelebrationTitle()).toBeNull();

    AppState.currentState = 'active';
    phone.enterForeground();

    expect(await findCelebrationTitle()).toBeOnTheScreen();
  });

  test('waits until the user leaves a form', async () => {
    const { phone } = await launchWalker();
    await pressButton('Settings');
    await pressButton(/^Delete account/);
    await fillField('Type DELETE to confirm', 'DEL');
    await walkAndSync(phone, WALK_PAST_LIMURU);
    expect(queryCelebrationTitle()).toBeNull();

    await pressButton('Back');
    await pressButton('Back');

    expect(await findCelebrationTitle()).toBeOnTheScreen();
  });

  test('opens when the server does not answer', async () => {
    const { phone, server } = await launchWalker();
    server.handleRequest = () => new Promise(() => {});

    phone.addWalk(WALK_PAST_LIMURU);
    phone.enterForeground();

    expect(await findCelebrationTitle()).toBeOnTheScreen();
  });
});

describe('a milestone', () => {
  test('is not reached by a flagged day', async () => {
    const { phone } = await launchWalker();

    await walkAndSync(phone, { steps: 100_001, meters: 76_000 });

    expect(listReachedIds(phone)).toEqual([]);
  });

  test('stays reached when the total is lowered before the server saw it', async () => {
    const { phone, server } = await launchWalker();
    phone.setState({ isOffline: true });
    await celebrateLimuru(phone);

    phone.setState({ walks: [] });
    await walkAndSync(phone, { steps: 4_000, meters: 3_000 });
    phone.setState({ isOffline: false });
    await syncAndRender(phone);

    expect(server.progress.totalMeters).toBe(3_000);
    expect(listReachedIds(phone)).toEqual(['limuru']);
  });

  test('of an earlier event is dropped once the server has deleted it', async () => {
    const { phone, server, setTime } = await launchWalker();
    await celebrateLimuru(phone);
    await syncAndRender(phone);

    server.event = buildEvent({ startDate: '2028-01-01', endDate: '2028-02-11' });
    server.reachedById = {};
    setTime('2028-01-02T12:00:00');
    await syncAndRender(phone);

    expect(listReachedIds(phone)).toEqual([]);
  });
});

import { formatLocalDate } from '@twende/core';
import fc from 'fast-check';

import { getLocalActivity } from '../../../src/session/syncStages';
import { createMemoryServer } from '../../support/app/memoryServer';
import { buildEvent } from '../../support/builders';
import { createFaultyPhone, FAULTS } from './faultyPhone';

const SEED = 20_270_101;
const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 200);
const HOUR_MS = 60 * 60 * 1000;
const CORRECTION_WINDOW_MS = 7 * 24 * HOUR_MS;
const event = buildEvent({ startDate: '2027-01-01', endDate: '2027-02-11' });

const phoneIndex = fc.constantFrom(0, 1);
const walkValues = {
  steps: fc.integer({ min: 1, max: 45_000 }),
  meters: fc.integer({ min: 1, max: 35_000 }),
};
const fault = fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, fc.constantFrom(...FAULTS));
const syncPlan = fc.record({
  mode: fc.constantFrom('foreground', 'background'),
  faults: fc.array(fault, { maxLength: 20, size: 'max' }),
});

function buildAction(type, fields, weight = 1) {
  return { arbitrary: fc.record({ type: fc.constant(type), ...fields }), weight };
}

const action = fc.oneof(
  buildAction('addWalk', { phoneIndex, ...walkValues }, 4),
  buildAction('addWalk', { phoneIndex, ...walkValues, daysAgo: fc.integer({ min: 1, max: 7 }) }),
  buildAction('correctLastWalk', { phoneIndex, ...walkValues }, 2),
  buildAction('advanceTime', { hours: fc.integer({ min: 1, max: 30 }) }, 3),
  buildAction('advanceTime', { hours: fc.integer({ min: 8 * 24, max: 15 * 24 }) }),
  buildAction('setOffline', { phoneIndex, isOffline: fc.boolean() }),
  buildAction('setHealthMode', { phoneIndex, healthMode: fc.constantFrom('working', 'failing') }),
  buildAction('restartProcess', { phoneIndex }),
  buildAction(
    'syncPhones',
    { plans: fc.tuple(fc.option(syncPlan), fc.option(syncPlan, { freq: 2 })) },
    6,
  ),
);

const actionHandlers = {
  addWalk: (phones, { phoneIndex, ...walk }) => phones[phoneIndex].addWalk(walk),
  correctLastWalk(phones, { phoneIndex, steps, meters }) {
    const walk = phones[phoneIndex].getState().walks.at(-1);
    if (walk && Date.now() - walk.timeMs <= CORRECTION_WINDOW_MS)
      Object.assign(walk, { steps, meters });
  },
  advanceTime: (_, { hours }) => jest.setSystemTime(Date.now() + hours * HOUR_MS),
  setOffline: (phones, { phoneIndex, isOffline }) => phones[phoneIndex].setState({ isOffline }),
  setHealthMode: (phones, { phoneIndex, healthMode }) =>
    phones[phoneIndex].setState({ healthMode }),
  restartProcess: (phones, { phoneIndex }) => phones[phoneIndex].startProcess(),
  syncPhones: (phones, { plans }) =>
    Promise.all(
      plans.map((plan, index) => plan && phones[index].syncWithFaults(plan.mode, plan.faults)),
    ),
};

/** An independent model: each event day counts the phone with more steps, unless it is flagged. */
function calculateExpectedMeters(phones) {
  const totalsByDate = {};
  phones.forEach((phone, index) => {
    for (const { timeMs, steps, meters } of phone.getState().walks) {
      const date = formatLocalDate(new Date(timeMs));
      totalsByDate[date] ??= phones.map(() => ({ steps: 0, meters: 0 }));
      totalsByDate[date][index].steps += steps;
      totalsByDate[date][index].meters += meters;
    }
  });
  return Object.entries(totalsByDate)
    .filter(([date]) => event.startDate <= date && date <= event.endDate)
    .map(
      ([, totals]) =>
        totals.sort(
          (first, second) => second.steps - first.steps || second.meters - first.meters,
        )[0],
    )
    .filter(({ steps, meters }) => steps <= 100_000 && meters <= 100_000)
    .reduce((sum, { meters }) => sum + meters, 0);
}

async function expectConvergence(actions) {
  jest.useFakeTimers({ now: new Date('2026-12-31T20:00:00') });
  const server = createMemoryServer(event);
  const phones = [createFaultyPhone(server), createFaultyPhone(server)];
  await Promise.all(phones.map((phone) => phone.startProcess()));

  for (const { type, ...fields } of actions) await actionHandlers[type](phones, fields);

  // One phone's downward correction can make the other's reading the best, so each syncs twice.
  for (const phone of [...phones, ...phones]) {
    phone.setState({ isOffline: false, healthMode: 'working' });
    await phone.openApp();
  }

  const totalMeters = calculateExpectedMeters(phones);
  expect(server.progress.totalMeters).toBe(totalMeters);
  for (const phone of phones) {
    const activity = getLocalActivity(phone.getSession().stores, phone.services.clock);
    expect([activity.totalMeters, activity.uploadQueue]).toEqual([totalMeters, {}]);
    phone.stopProcess();
  }
}

afterEach(() => jest.useRealTimers());

test(
  'two phones and the server converge on the expected total after any sequence of faults',
  async () => {
    const actions = fc.array(action, { minLength: 5, maxLength: 60, size: 'max' });

    await fc.assert(fc.asyncProperty(actions, expectConvergence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    });
  },
  SEQUENCE_COUNT * 1000,
);

import { ROUTE } from '@twende/core';

import { readDocument, resetEmulators, setEvent } from '../../support/emulators';
import { writePledges } from '../support/pledges';
import { expectFailure, runAdmin } from './runAdmin';

const SETTINGS = {
  startDate: '2027-02-01',
  endDate: '2027-03-14',
  currency: 'KES',
  defaultGoalCents: 150_000,
  schoolDayCostCents: 150_050,
};
const EVENT = { ...ROUTE, ...SETTINGS };

const readEvent = () => readDocument('routes/current');
const runEventSet = (...options: string[]) => runAdmin('event', 'set', ...options);

async function expectRefusal(options: string[], message: string) {
  const previousEvent = await readEvent();
  expectFailure(await runEventSet(...options), message);
  expect(await readEvent()).toEqual(previousEvent);
}

beforeEach(resetEmulators);

describe('with no event', () => {
  test('show says so', async () => {
    expect((await runAdmin('event', 'show')).stdout).toContain('No event is set up.');
  });

  test.each([
    ['clean', '2027-02-01', '2027-03-14', 'KES', '1500', '1500.50'],
    ['loosely typed', '2027-2-1', ' 2027/3/14', ' kes ', '1,500', '1 500.50'],
  ])('set creates the event from %s input', async (_, start, end, currency, goal, cost) => {
    await runEventSet(
      `--start=${start}`,
      `--end=${end}`,
      `--currency=${currency}`,
      `--goal=${goal}`,
      `--school-day-cost=${cost}`,
    );

    expect(await readEvent()).toEqual(EVENT);
  });

  test('set names the required options', async () => {
    await expectRefusal(['--start=2027-02-01'], 'all of --start, --end, --currency and --goal');
  });
});

describe('with an event', () => {
  beforeEach(() => setEvent(SETTINGS));

  test('show prints its settings', async () => {
    const { stdout } = await runAdmin('event', 'show');

    expect(stdout.trim().split('\n')).toEqual([
      'Route:           Nairobi to Lake Nakuru, 156.6 km',
      'First day:       2027-02-01 (Monday 1 February)',
      'Last day:        2027-03-14 (Sunday 14 March)',
      'Duration:        42 days',
      'Currency:        KES (Kenyan Shilling)',
      'Default goal:    KES 1,500.00',
      'School-day cost: KES 1,500.50',
    ]);
  });

  test('set changes only the given setting', async () => {
    await runEventSet('--goal=0');

    expect(await readEvent()).toEqual({ ...EVENT, defaultGoalCents: 0 });
  });

  test('set removes the school-day cost', async () => {
    await runEventSet('--no-school-day-cost');

    expect(await readEvent()).toEqual({ ...EVENT, schoolDayCostCents: undefined });
  });

  test.each([
    [1, '2027-02-01'],
    [400, '2028-03-06'],
  ])('set accepts a duration of %i days', async (_, endDate) => {
    await runEventSet(`--end=${endDate}`);

    expect(await readEvent()).toMatchObject({ endDate });
  });

  test.each([
    ['--end=2027-01-31', '(--end 2027-01-31) is before the start (--start 2027-02-01)'],
    ['--end=2028-03-07', 'is 401 days. The maximum is 400.'],
    ['--currency=KSH', "'--currency <code>' argument 'KSH' is invalid. Unknown currency."],
    ['--start=01/02/2027', "'--start <date>' argument '01/02/2027' is invalid"],
    ['--school-day-cost=1.500', "'--school-day-cost <amount>' argument '1.500' is invalid"],
  ])('set refuses the whole command for %s', async (option, message) => {
    await expectRefusal(['--goal=900', option], message);
  });

  test('set refuses an unquoted amount that the shell split in two', async () => {
    await expectRefusal(['--goal', '1', '500'], 'too many arguments');
  });

  test('set refuses a call without a setting', async () => {
    await expectRefusal([], 'no setting was given');
  });

  test('set refuses a new currency without a new goal', async () => {
    await expectRefusal(['--currency=USD'], 'from KES to USD needs --goal');
  });

  test('set refuses a new currency without a new school-day cost', async () => {
    await expectRefusal(['--currency=USD', '--goal=600'], 'needs --school-day-cost');
  });
});

describe('with an event and a pledge', () => {
  const LATER_DATES = ['--start=2028-02-01', '--end=2028-03-14'];

  beforeEach(() => Promise.all([setEvent(SETTINGS), writePledges('walker-1', [{}])]));

  test('set refuses a new currency', async () => {
    await expectRefusal(
      ['--currency=USD', '--goal=600', '--school-day-cost=3'],
      '--currency cannot change from KES to USD, because pledges exist.',
    );
  });

  test('set accepts the unchanged currency', async () => {
    expect(await runEventSet('--currency=kes')).toMatchObject({ exitCode: 0 });
  });

  test('set refuses dates that would carry the pledge into a later walk', async () => {
    await expectRefusal(LATER_DATES, 'add --keep-pledges');
  });

  test('set postpones the event with --keep-pledges', async () => {
    await runEventSet(...LATER_DATES, '--keep-pledges');

    expect(await readEvent()).toMatchObject({ startDate: '2028-02-01' });
  });
});

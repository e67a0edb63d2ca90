import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Pledge } from '@twende/core';
import { parse } from 'csv-parse/sync';

import { deleteAccount } from '../../../functions/src/accounts/deletion.service';
import { saveEvent } from '../../../functions/src/admin/event/event.service';
import { PAGE_SIZE } from '../../../functions/src/admin/shared/documents';
import {
  deleteDocument,
  getRelativeDate,
  mergeDocument,
  resetEmulators,
  setEvent,
  writeDocument,
} from '../../support/emulators';
import { writePledges } from '../support/pledges';
import { context, createUserIds, database, uploadDistance } from '../support/server';
import { expectFailure, runAdmin } from './runAdmin';

const PER_KM_PLEDGE = { type: 'perKm', amountCents: 200 } as const;
let filePath: string;
let userId: string;

const runExport = () => runAdmin('pledges', 'export', filePath);

async function exportRows(): Promise<Record<string, string>[]> {
  await runExport();
  return parse(readFileSync(filePath), { bom: true, columns: true });
}

beforeEach(async () => {
  filePath = path.join(mkdtempSync(path.join(tmpdir(), 'twende-export-')), 'pledges.csv');
  await resetEmulators();
  await setEvent({ endDate: getRelativeDate(-1) });
  [userId] = await createUserIds(1);
  await uploadDistance(userId, 80_126, -1);
});

afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

test('writes a pledge with its walker and the figures behind the amount', async () => {
  await mergeDocument(`users/${userId}`, { email: 'amina@example.org' });
  await writePledges(userId, [{ ...PER_KM_PLEDGE, capCents: 50_000 }]);

  expect(await exportRows()).toEqual([
    {
      'Pledge id': 'pledge-1',
      Supporter: 'Mary N.',
      Owed: '160.25',
      Paid: '0',
      Currency: 'USD',
      Status: 'promised',
      Type: 'per km',
      Amount: '2',
      Cap: '500',
      Km: '80.126',
      Walker: 'Amina Otieno',
      'Walker e-mail': 'amina@example.org',
      Created: '2027-01-01T08:00:00.000Z',
      Note: '',
    },
  ]);
});

test.each<[string, string, string, Partial<Pledge>]>([
  ['fixed', '50', '0', { amountCents: 5_000 }],
  ['capped', '100', '0', { ...PER_KM_PLEDGE, capCents: 10_000 }],
  ['paid', '0', '120.5', { ...PER_KM_PLEDGE, status: 'paid', finalAmountCents: 12_050 }],
  ['cancelled', '0', '0', { status: 'cancelled' }],
])('a %s pledge has %s owed and %s paid', async (_, owed, paid, fields) => {
  await writePledges(userId, [fields]);

  expect(await exportRows()).toMatchObject([{ Owed: owed, Paid: paid }]);
});

test('bills nothing per km for a walker who never uploaded a day', async () => {
  const [idleUserId] = await createUserIds(1);
  await writePledges(idleUserId, [PER_KM_PLEDGE]);

  expect(await exportRows()).toMatchObject([{ Owed: '0', Km: '0', Walker: 'Amina Otieno' }]);
});

test("keeps the amount of a deleted walker's pledge", async () => {
  await writePledges(userId, [PER_KM_PLEDGE]);
  await deleteAccount(context, userId);

  expect(await exportRows()).toMatchObject([
    { Owed: '160.25', Walker: '', Note: "The walker's account is deleted." },
  ]);
});

test('gives no amount for a pledge that was read just before its walker was deleted', async () => {
  // A real deletion would run the Auth trigger, which could anonymize the pledge first.
  await writeDocument(`users/${userId}`, { id: userId, deletedAt: new Date() });
  await deleteDocument(`progress/${userId}`);
  await writePledges(userId, [PER_KM_PLEDGE]);

  expect(await exportRows()).toMatchObject([
    { Owed: '', Note: expect.stringContaining('export again') },
  ]);
});

test.each(['Wanjikũ Zoë Ñúñez 王', 'Otieno, Mary', 'Mary "Mama" N.', 'Mary\nand\r\nJohn'])(
  'preserves the supporter name %j',
  async (supporterName) => {
    await writePledges(userId, [{ supporterName }]);

    expect(await exportRows()).toMatchObject([{ Supporter: supporterName, Owed: '50' }]);
  },
);

test.each(['=1+1', '+1+1', '-1+1', '@SUM(1,1)'])(
  'marks the supporter name %s as text',
  async (supporterName) => {
    await writePledges(userId, [{ supporterName }]);

    expect(await exportRows()).toMatchObject([{ Supporter: `'${supporterName}` }]);
  },
);

test('writes each pledge once when they span two pages', async () => {
  await writePledges(userId, new Array(PAGE_SIZE + 1).fill(PER_KM_PLEDGE));

  const owedAmounts = (await exportRows()).map((row) => row.Owed);

  expect(owedAmounts).toEqual(new Array(PAGE_SIZE + 1).fill('160.25'));
});

test('prints the totals', async () => {
  await writePledges(userId, [PER_KM_PLEDGE, {}, { status: 'paid', finalAmountCents: 150_000 }]);

  expect((await runExport()).stdout).toBe(
    `Wrote 3 pledges to ${filePath}\nOwed: USD 210.25\nPaid: USD 1,500.00\n`,
  );
});

test('gives no warning once the event has ended with no flagged day', async () => {
  expect(await runExport()).toMatchObject({ exitCode: 0, stderr: 'Project: demo-twende\n' });
});

test('warns while the event is running', async () => {
  await setEvent();

  expect((await runExport()).stderr).toContain('the amounts are not final');
});

test('writes no file while a recount is pending', async () => {
  await saveEvent(database, { start: getRelativeDate(-5) });

  expectFailure(await runExport(), 'Run "event recount".');
  expect(existsSync(filePath)).toBe(false);
});

describe('with flagged days', () => {
  beforeEach(async () => {
    await writePledges(userId, [PER_KM_PLEDGE]);
    await uploadDistance(userId, 110_000, -2);
    await uploadDistance(userId, 110_000, -3);
  });

  test('warns with their count', async () => {
    expect((await runExport()).stderr).toContain('warning: The amounts exclude 2 flagged days.');
  });

  test("notes them in the walker's rows", async () => {
    expect(await exportRows()).toMatchObject([
      { Owed: '160.25', Note: 'Km excludes 2 flagged days.' },
    ]);
  });
});

describe('with a malformed document', () => {
  beforeEach(() => writePledges(userId, [{}, {}]));

  test.each([
    ['amountCents', '50'],
    ['walkerId', ''],
    ['walkerId', 'users/walker-1'],
  ])('fails with the id of a pledge whose %s is %j', async (field, value) => {
    await mergeDocument('pledges/pledge-1', { [field]: value });

    expectFailure(await runExport(), `pledges/pledge-1 is malformed: missing or invalid ${field}.`);
  });

  test('writes a row without an amount beside the valid rows', async () => {
    await mergeDocument('pledges/pledge-1', { amountCents: '50' });

    expect(await exportRows()).toMatchObject([
      { 'Pledge id': 'pledge-1', Owed: '', Note: expect.stringContaining('malformed') },
      { 'Pledge id': 'pledge-2', Owed: '50' },
    ]);
  });

  test("fails with the id of a pledge whose walker's total is invalid", async () => {
    await mergeDocument(`progress/${userId}`, { totalMeters: -1 });

    expectFailure(await runExport(), `pledge-1: progress/${userId} is malformed`);
  });
});

import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

import { updateProgress } from '../../functions/src/progress/progress.service';
import {
  createWalker,
  getRelativeDate,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';
import { context, createTeamWithMembers } from './support/server';

const today = getRelativeDate(0);
let walker: Walker;

async function countOperations(runRequest: () => Promise<unknown>) {
  const readSpies = [
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
    jest.spyOn(Firestore.prototype, 'getAll'),
  ];
  const querySpy = jest.spyOn(Query.prototype, 'get');
  // Transactions and single writes both go through a WriteBatch.
  const writeSpies = (['create', 'set', 'update', 'delete'] as const).map((method) =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  await runRequest();
  return {
    readCount: readSpies.flatMap((spy) => spy.mock.calls.flat()).length,
    queryCount: querySpy.mock.calls.length,
    writeCount: writeSpies.flatMap((spy) => spy.mock.calls).length,
  };
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  walker = await createWalker();
  await createTeamWithMembers([walker.userId]);
  await walker.uploadDays({ [getRelativeDate(-1)]: { distanceMeters: 40_000 }, [today]: {} });
});

afterEach(() => jest.restoreAllMocks());

test("a team member's changed day costs the function 4 reads and 3 writes", async () => {
  await walker.writeDays({ [today]: { steps: 12_000, distanceMeters: 9_100 } });

  const counts = await countOperations(() => updateProgress(context, walker.userId, [today]));

  expect(counts).toEqual({ readCount: 4, queryCount: 0, writeCount: 3 });
});

test('an unchanged day writes nothing', async () => {
  const counts = await countOperations(() => updateProgress(context, walker.userId, [today]));

  expect(counts.writeCount).toBe(0);
});

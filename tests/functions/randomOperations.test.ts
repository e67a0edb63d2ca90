import fc from 'fast-check';

import { deleteAccount } from '../../functions/src/accounts/deletion.service';
import {
  createTeam,
  renameTeam,
  transferCaptaincy,
} from '../../functions/src/teams/captain.service';
import { joinTeam, leaveTeam } from '../../functions/src/teams/membership.service';
import { readDocument, resetEmulators, setEvent } from '../support/emulators';
import { expectTeamsToMatchRecount } from './support/assertions';
import {
  context,
  createTeamWithMembers,
  createUserIds,
  database,
  runWithRetries,
  uploadDistance,
} from './support/server';

const SEED = 156_600;
const RUN_COUNT = Number(process.env.SERVER_PROPERTY_RUN_COUNT ?? 5);
const TIMEOUT_PER_RUN_MS = 60_000;
const USER_COUNT = 6;

const userIndexArbitrary = fc.nat(USER_COUNT - 1);
const teamNameArbitrary = fc.constantFrom('First', 'Second', 'Third', 'THIRD', 'Fourth');

const operationArbitrary = fc.record({
  // Repeated entries raise a type's frequency.
  type: fc.constantFrom(
    'upload',
    'upload',
    'upload',
    'join',
    'join',
    'leave',
    'leave',
    'create',
    'rename',
    'transfer',
    'delete',
  ),
  actorIndex: userIndexArbitrary,
  targetIndex: userIndexArbitrary,
  name: teamNameArbitrary,
  distanceMeters: fc.nat(120_000),
  dayOffset: fc.integer({ min: -2, max: 0 }),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The operations within a round run concurrently. */
const roundsArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 3, maxLength: 6 }), {
  minLength: 2,
  maxLength: 4,
});

async function runOperation(operation: Operation, userIds: string[]) {
  const userId = userIds[operation.actorIndex];
  const targetId = userIds[operation.targetIndex];
  switch (operation.type) {
    case 'upload':
      return uploadDistance(userId, operation.distanceMeters, operation.dayOffset);
    case 'join':
      return joinTeam(
        database,
        userId,
        (await readDocument(`users/${targetId}`))?.teamId ?? 'missing',
      );
    case 'leave':
      return leaveTeam(database, userId);
    case 'create':
      return createTeam(database, userId, operation.name);
    case 'rename':
      return renameTeam(database, userId, operation.name);
    case 'transfer':
      return transferCaptaincy(database, userId, targetId);
    case 'delete':
      return deleteAccount(context, userId);
  }
}

test(
  'teams match a recount after random concurrent uploads, team actions and deletions',
  async () => {
    const property = fc.asyncProperty(roundsArbitrary, async (rounds) => {
      await resetEmulators();
      await setEvent();
      const userIds = await createUserIds(USER_COUNT);
      await Promise.all(userIds.map((userId, index) => uploadDistance(userId, 1_000 * 2 ** index)));
      await createTeamWithMembers(userIds.slice(0, 3), 'First');
      await createTeamWithMembers(userIds.slice(3, 4), 'Second');

      for (const operations of rounds) {
        await Promise.all(
          operations.map((operation) => runWithRetries(() => runOperation(operation, userIds))),
        );
        await expectTeamsToMatchRecount();
      }
    });

    // Shrinking is off, because the interleaving differs between attempts.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

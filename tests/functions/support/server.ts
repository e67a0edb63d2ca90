// The Functions emulator starts a process per concurrent call. Tests that need many concurrent
// calls, or that inject faults, call the services in this process instead.
import type { ErrorReason } from '@twende/core';

import { createEmulatorContext } from '../../../dev/functions/emulatorContext';
import { ensureProfile } from '../../../functions/src/profiles/profile.service';
import {
  buildDayDocument,
  getDayReference,
} from '../../../functions/src/progress/progress.repository';
import { updateProgress } from '../../../functions/src/progress/progress.service';
import { convertToRequestError } from '../../../functions/src/shared/errors';
import { createTeam } from '../../../functions/src/teams/captain.service';
import { joinTeam } from '../../../functions/src/teams/membership.service';
import { buildActivityDay } from '../../support/builders';
import { createAccount, getRelativeDate } from '../../support/emulators';

/** The app's limit for a team action. */
const MAX_ATTEMPT_COUNT = 5;

export const context = createEmulatorContext();
export const { database } = context;

afterAll(() => database.firestore.terminate());

async function createUserId() {
  const { userId } = await createAccount();
  await ensureProfile(context, userId);
  return userId;
}

export function createUserIds(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, createUserId));
}

/** The first user becomes the captain, and the others join in order. */
export async function createTeamWithMembers(
  [captainId, ...memberIds]: string[],
  name = 'Morning Striders',
) {
  const { teamId } = await createTeam(database, captainId, name);
  for (const memberId of memberIds) await joinTeam(database, memberId, teamId);
  return teamId;
}

export async function uploadDistance(userId: string, distanceMeters: number, dayOffset = 0) {
  const date = getRelativeDate(dayOffset);
  const day = buildDayDocument(userId, date, buildActivityDay({ distanceMeters }));
  await getDayReference(database, userId, date).set(day);
  return updateProgress(context, userId, [date]);
}

/** Retries what a callable reports as `serverBusy`, as the app does, and returns the outcome. */
export async function runWithRetries(
  sendRequest: () => Promise<unknown>,
): Promise<ErrorReason | 'succeeded'> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      await sendRequest();
      return 'succeeded';
    } catch (error) {
      const requestError = convertToRequestError(error);
      if (!requestError) throw error;
      if (requestError.reason !== 'serverBusy') return requestError.reason;
    }
  }
  throw new Error(`sendRequest failed with serverBusy ${MAX_ATTEMPT_COUNT} times.`);
}

import type { Pledge } from '@twende/core';

import { buildPledge } from './builders';
import {
  createWalker,
  getRelativeDate,
  listDocuments,
  mergeDocument,
  type Walker,
  writeDocument,
} from './emulators';

/** 59.3 km over the ten days before today, most recent first. */
const PAST_LIMURU_METERS = [8_200, 4_600, 6_400, 3_100, 7_900, 5_200, 6_800, 5_500, 7_300, 4_300];
const METERS_PER_STEP = 0.762;

/** Uploads one day per entry, from yesterday backward, and marks the milestones as celebrated. */
async function uploadPastDays(walker: Walker, dailyMeters: number[]) {
  const entries = dailyMeters.map((distanceMeters, index) => [
    getRelativeDate(-1 - index),
    { distanceMeters, steps: Math.round(distanceMeters / METERS_PER_STEP) },
  ]);
  await walker.uploadDays(Object.fromEntries(entries));
  for (const { milestoneId } of await listDocuments('milestonesReached', {
    userId: walker.userId,
  })) {
    await mergeDocument(`milestonesReached/${walker.userId}_${milestoneId}`, { seen: true });
  }
}

export async function createWalkerWithDays(dailyMeters = PAST_LIMURU_METERS) {
  const walker = await createWalker({ email: 'amina@example.org' });
  await uploadPastDays(walker, dailyMeters);
  return walker;
}

export async function writePledges({ userId }: { userId: string }, pledges: Partial<Pledge>[]) {
  for (const [index, fields] of pledges.entries()) {
    const pledge = buildPledge({ id: `pledge-${index}`, walkerId: userId, ...fields });
    await writeDocument(`pledges/${pledge.id}`, { ...pledge, createdAt: new Date() });
  }
}

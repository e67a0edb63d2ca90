import { buildUserDocumentId, type Milestone, type PassedMilestone } from '@twende/core';
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Database } from '../shared/database';

export function getMilestoneReference(
  database: Database,
  userId: string,
  { milestone }: PassedMilestone,
): DocumentReference {
  return database.milestonesReached.doc(buildUserDocumentId(userId, milestone.id));
}

export function buildMilestoneDocument(
  userId: string,
  { milestone, reachedDate }: PassedMilestone,
): DocumentData {
  const reachedAt = FieldValue.serverTimestamp();
  return { userId, milestoneId: milestone.id, reachedAt, reachedDate, seen: false };
}

/** Creates the documents that `passedMilestones` still lack, and returns those milestones. */
export async function createMissingMilestones(
  transaction: Transaction,
  database: Database,
  userId: string,
  passedMilestones: PassedMilestone[],
): Promise<Milestone[]> {
  const candidates = await Promise.all(
    passedMilestones.map(async (passed) => ({
      passed,
      snapshot: await transaction.get(getMilestoneReference(database, userId, passed)),
    })),
  );
  const missingCandidates = candidates.filter(({ snapshot }) => !snapshot.exists);
  for (const { passed, snapshot } of missingCandidates) {
    transaction.create(snapshot.ref, buildMilestoneDocument(userId, passed));
  }
  return missingCandidates.map(({ passed }) => passed.milestone);
}

import { CURRENT_ROUTE_ID, serializeTimestamps } from '@twende/core';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

export interface Database {
  firestore: Firestore;
  event: DocumentReference;
  users: CollectionReference;
  slugs: CollectionReference;
  dailyActivity: CollectionReference;
  progress: CollectionReference;
  milestonesReached: CollectionReference;
  teams: CollectionReference;
  teamNames: CollectionReference;
  teamStandings: CollectionReference;
  pledges: CollectionReference;
  deviceTokens: CollectionReference;
}

export function createDatabase(firestore: Firestore): Database {
  return {
    firestore,
    event: firestore.collection('routes').doc(CURRENT_ROUTE_ID),
    users: firestore.collection('users'),
    slugs: firestore.collection('slugs'),
    dailyActivity: firestore.collection('dailyActivity'),
    progress: firestore.collection('progress'),
    milestonesReached: firestore.collection('milestonesReached'),
    teams: firestore.collection('teams'),
    teamNames: firestore.collection('teamNames'),
    teamStandings: firestore.collection('teamStandings'),
    pledges: firestore.collection('pledges'),
    deviceTokens: firestore.collection('deviceTokens'),
  };
}

/** Returns null for a missing document, and throws for one that does not match `schema`. */
export function parseSnapshot<Value>(
  snapshot: DocumentSnapshot | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  return snapshot?.exists ? schema.parse(serializeTimestamps(snapshot.data())) : null;
}

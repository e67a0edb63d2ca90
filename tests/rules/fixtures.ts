import { buildPledge, buildProfile } from '../support/builders';
import {
  connectFirestore,
  mergeDocument,
  resetEmulators,
  setEvent,
  writeDocument,
} from '../support/emulators';

export const OWNER_ID = 'amina';
export const OTHER_USER_ID = 'brian';

export const ownerFirestore = connectFirestore({ sub: OWNER_ID });
export const otherUserFirestore = connectFirestore({ sub: OTHER_USER_ID });
export const signedOutFirestore = connectFirestore();

/** One document of the owner's in each collection. */
export const PATHS = {
  user: `users/${OWNER_ID}`,
  day: `dailyActivity/${OWNER_ID}_2024-05-01`,
  progress: `progress/${OWNER_ID}`,
  event: 'routes/current',
  milestone: `milestonesReached/${OWNER_ID}_limuru`,
  team: 'teams/striders',
  standing: 'teamStandings/striders',
  pledge: 'pledges/pledge-1',
  device: `deviceTokens/${OWNER_ID}_installation-1`,
  slug: 'slugs/amina-otieno',
  teamName: 'teamNames/striders',
  recountMarker: 'adminTasks/recount',
};

export async function resetDocuments() {
  await resetEmulators();
  await Promise.all([
    setEvent(),
    writeDocument(PATHS.user, buildProfile({ id: OWNER_ID, teamId: 'striders' })),
    writeDocument(`users/${OTHER_USER_ID}`, buildProfile({ id: OTHER_USER_ID })),
    writeDocument(PATHS.day, { userId: OWNER_ID }),
    writeDocument(PATHS.progress, { totalMeters: 0 }),
    writeDocument(PATHS.milestone, { userId: OWNER_ID, reachedDate: '2024-05-01', seen: false }),
    writeDocument(PATHS.team, { captainId: OWNER_ID, membersById: { [OWNER_ID]: {} } }),
    writeDocument(PATHS.standing, { combinedMeters: 0 }),
    writeDocument(PATHS.pledge, buildPledge({ walkerId: OWNER_ID })),
    writeDocument(PATHS.slug, { userId: OWNER_ID }),
    writeDocument(PATHS.teamName, { teamId: 'striders' }),
    writeDocument(PATHS.recountMarker, { requestedAt: new Date() }),
  ]);
}

export function markOwnerDeleted() {
  return mergeDocument(PATHS.user, { deletedAt: new Date() });
}

/** The callers who must not reach the owner's documents. */
export const NON_OWNERS = [
  { role: 'another user', getFirestore: async () => otherUserFirestore },
  { role: 'a signed-out client', getFirestore: async () => signedOutFirestore },
  { role: 'the deleted owner', getFirestore: () => markOwnerDeleted().then(() => ownerFirestore) },
];

export function omitField(data: object, fieldName: string) {
  return Object.fromEntries(Object.entries(data).filter(([name]) => name !== fieldName));
}

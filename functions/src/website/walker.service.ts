import {
  addPledgeValue,
  type PledgeTotals,
  type Profile,
  roundToDisplayKm,
  summarizePledges,
  type TeamStanding,
  teamStandingSchema,
  type ValuedPledge,
  walkEventSchema,
  type WalkEvent,
} from '@twende/core';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { listPledges } from '../pledges/pledge.repository';
import { requireActiveProfile } from '../profiles/profile.repository';
import { ensureProfile } from '../profiles/profile.service';
import { getCurrencyUpdate } from '../profiles/profileDefaults';
import { parseProgress } from '../progress/progress.repository';
import { type Database, parseSnapshot } from '../shared/database';
import { RequestError } from '../shared/errors';
import type { ServerContext } from '../shared/serverContext';
import type { ProfileRequest } from './requests';

const slugReservationSchema = z.object({ userId: z.string() });
const teamSummarySchema = teamStandingSchema.pick({ teamId: true, name: true });

export interface PublicProfile {
  walkerId: string;
  slug: string;
  displayName: string;
  goalAmountCents: number;
  currency: string;
}

type PublicEvent = Pick<
  WalkEvent,
  'name' | 'lengthKm' | 'startDate' | 'endDate' | 'schoolDayCostCents'
>;

export interface WalkerPage extends PublicProfile, PledgeTotals {
  totalMeters: number;
  totalKm: number;
  team: Pick<TeamStanding, 'teamId' | 'name'> | null;
  event: PublicEvent | null;
  pledges: ValuedPledge[];
}

function buildPublicProfile(profile: Profile): PublicProfile {
  const { id, fundraisingSlug, displayName, goalAmountCents, currency } = profile;
  return { walkerId: id, slug: fundraisingSlug, displayName, goalAmountCents, currency };
}

function buildPublicEvent(event: WalkEvent): PublicEvent {
  const { name, lengthKm, startDate, endDate, schoolDayCostCents } = event;
  return { name, lengthKm, startDate, endDate, schoolDayCostCents };
}

/** Creates the profile if necessary. A rename keeps the slug, so that shared links stay valid. */
export async function saveProfile(
  context: ServerContext,
  walkerId: string,
  changes: ProfileRequest,
): Promise<PublicProfile> {
  const { database } = context;
  await ensureProfile(context, walkerId);

  return database.firestore.runTransaction(async (transaction) => {
    const reference = database.users.doc(walkerId);
    const storedProfile = requireActiveProfile(await transaction.get(reference));
    const profile = { ...storedProfile, ...changes };
    const { displayName, goalAmountCents, teamId } = profile;

    transaction.update(reference, { displayName, goalAmountCents });
    if (teamId && displayName !== storedProfile.displayName) {
      const memberNamePath = new FieldPath('membersById', walkerId, 'displayName');
      transaction.update(database.teams.doc(teamId), memberNamePath, displayName);
    }
    return buildPublicProfile(profile);
  });
}

export async function readWalkerPage(database: Database, slug: string): Promise<WalkerPage> {
  const reservation = parseSnapshot(await database.slugs.doc(slug).get(), slugReservationSchema);
  if (!reservation) throw new RequestError('profileMissing', `No walker has the slug ${slug}.`);

  const { userId } = reservation;
  const [[profileSnapshot, progressSnapshot, eventSnapshot], pledges] = await Promise.all([
    database.firestore.getAll(
      database.users.doc(userId),
      database.progress.doc(userId),
      database.event,
    ),
    listPledges(database, userId),
  ]);
  const profile = requireActiveProfile(profileSnapshot);
  const { totalMeters } = parseProgress(progressSnapshot);
  const event = parseSnapshot(eventSnapshot, walkEventSchema);
  const team = profile.teamId
    ? parseSnapshot(await database.teamStandings.doc(profile.teamId).get(), teamSummarySchema)
    : null;

  return {
    // The stored currency is out of date until the walker's first sync after a change of event.
    ...buildPublicProfile({ ...profile, ...getCurrencyUpdate(profile, event) }),
    totalMeters,
    totalKm: roundToDisplayKm(totalMeters),
    ...summarizePledges(pledges, totalMeters),
    team,
    event: event && buildPublicEvent(event),
    pledges: pledges
      .filter((pledge) => pledge.status !== 'cancelled')
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
      .map((pledge) => addPledgeValue(pledge, totalMeters)),
  };
}

import { type ActivityDay, type Pledge, type Profile, ROUTE, type WalkEvent } from '@twende/core';

export function buildEvent(fields: Partial<WalkEvent> = {}): WalkEvent {
  return {
    ...ROUTE,
    startDate: '2027-01-01',
    endDate: '2027-02-11',
    currency: 'USD',
    defaultGoalCents: 60_000,
    ...fields,
  };
}

export function buildActivityDay(fields: Partial<ActivityDay> = {}): ActivityDay {
  return {
    steps: 10_000,
    distanceMeters: 7_500,
    source: 'device',
    installationId: 'installation-1',
    reviewStatus: 'none',
    ...fields,
  };
}

export function buildPledge(fields: Partial<Pledge> = {}): Pledge {
  return {
    id: 'pledge-1',
    walkerId: 'walker-1',
    supporterName: 'Mary N.',
    type: 'fixed',
    amountCents: 5_000,
    capCents: null,
    status: 'promised',
    finalAmountCents: null,
    createdAt: '2027-01-01T08:00:00.000Z',
    ...fields,
  };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: 'walker-1',
    email: 'amina@example.org',
    displayName: 'Amina Otieno',
    teamId: null,
    fundraisingSlug: 'amina-otieno',
    goalAmountCents: 60_000,
    currency: 'USD',
    stepsConnected: false,
    createdAt: '2027-01-01T08:00:00.000Z',
    deletedAt: null,
    ...fields,
  };
}

import { createHealthStore, createProgressStore } from '../features/activity';
import { createProfileStore } from '../features/auth';
import { createEventStore } from '../features/event';
import { createPledgeStore } from '../features/fundraising';
import { createMilestoneStore } from '../features/milestones';
import { createNotificationStore } from '../features/notifications';
import { createTeamStore } from '../features/teams';
import type { DeviceServices } from '../shared/services';
import type { SessionStores } from '../shared/session';
import type { StorageScope } from '../shared/storage';
import type { Backend } from './backend';

export type FeatureStores = Omit<SessionStores, 'sync' | 'storage'>;

interface FeatureStoreDependencies {
  services: DeviceServices;
  backend: Backend;
  scope: StorageScope;
  userId: string;
  installationId: string;
}

/** Loads one user's stores from local storage, without a network request. */
export async function createFeatureStores(
  dependencies: FeatureStoreDependencies,
): Promise<FeatureStores> {
  const { services, backend, scope, userId, installationId } = dependencies;
  const owner = { userId, installationId };

  const [profile, notifications, event, health, progress, pledges, milestones, teams] =
    await Promise.all([
      createProfileStore({ scope, userId, repository: backend.profiles }),
      createNotificationStore({ scope, owner, services, repository: backend.deviceTokens }),
      createEventStore({ scope, repository: backend.events }),
      createHealthStore({ scope, installationId, services }),
      createProgressStore({ scope, userId, repository: backend.activity }),
      createPledgeStore({ scope, userId, repository: backend.pledges }),
      createMilestoneStore({ scope, userId, repository: backend.milestones }),
      createTeamStore({ scope, userId, clock: services.clock, repositories: backend }),
    ]);
  return { profile, notifications, event, health, progress, pledges, milestones, teams };
}

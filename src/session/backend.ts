import { type ActivityRepository, createActivityRepository } from '../features/activity';
import {
  type AuthService,
  createAuthService,
  createProfileRepository,
  type ProfileRepository,
} from '../features/auth';
import { createEventRepository, type EventRepository } from '../features/event';
import { createPledgeRepository, type PledgeRepository } from '../features/fundraising';
import { createMilestoneRepository, type MilestoneRepository } from '../features/milestones';
import { createDeviceTokenRepository, type DeviceTokenRepository } from '../features/notifications';
import {
  createStandingRepository,
  createTeamRepository,
  type StandingRepository,
  type TeamRepository,
} from '../features/teams';
import { createServerConnection } from '../shared/server';
import type { FirebaseClients } from '../shared/services';

/** Every request that the app sends to the server. */
export interface Backend {
  auth: AuthService;
  profiles: ProfileRepository;
  deviceTokens: DeviceTokenRepository;
  events: EventRepository;
  activity: ActivityRepository;
  pledges: PledgeRepository;
  milestones: MilestoneRepository;
  teams: TeamRepository;
  standings: StandingRepository;
}

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const server = createServerConnection(clients);
  return {
    auth: createAuthService(clients.auth),
    profiles: createProfileRepository(server),
    deviceTokens: createDeviceTokenRepository(server),
    events: createEventRepository(server),
    activity: createActivityRepository(server),
    pledges: createPledgeRepository(server),
    milestones: createMilestoneRepository(server),
    teams: createTeamRepository(server),
    standings: createStandingRepository(server),
  };
}

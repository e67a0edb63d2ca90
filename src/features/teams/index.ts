export { useTeammates } from './hooks/useTeammates';
export { TeamScreen } from './screens/TeamScreen';
export { createStandingRepository, type StandingRepository } from './services/standing.repository';
export { createTeamRepository, type TeamRepository } from './services/team.repository';
export { createTeamStore } from './store/teamStore';

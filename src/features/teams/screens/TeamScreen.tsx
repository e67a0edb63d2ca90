import type { ReactNode } from 'react';

import { SoloView } from '../components/SoloView';
import { TeamView } from '../components/TeamView';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { useOwnTeam } from '../hooks/useOwnTeam';

export function TeamScreen(): ReactNode {
  const team = useOwnTeam();
  const leaderboard = useLeaderboard(team?.standing ?? null);

  return team ? (
    <TeamView team={team} leaderboard={leaderboard} />
  ) : (
    <SoloView leaderboard={leaderboard} />
  );
}

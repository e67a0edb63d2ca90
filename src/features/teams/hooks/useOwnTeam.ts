import { calculateTeamStanding, type TeamStanding } from '@twende/core';
import { useMemo } from 'react';

import { useSession, useSessionStore } from '../../../shared/session';
import { useActivity } from '../../activity';
import { listMembers, type Member, replaceMemberDistance } from '../utils/members';

export interface OwnTeam {
  standing: TeamStanding;
  members: Member[];
  captainId: string;
}

/** Returns the cached team with the phone's own total, so that Team always agrees with Home. */
export function useOwnTeam(): OwnTeam | null {
  const { userId } = useSession().account;
  const { totalMeters } = useActivity();
  const cachedTeam = useSessionStore('teams', (state) => state.team);

  return useMemo(() => {
    if (!cachedTeam) return null;
    const team = replaceMemberDistance(cachedTeam, userId, totalMeters);
    return {
      standing: calculateTeamStanding(team),
      members: listMembers(team),
      captainId: team.captainId,
    };
  }, [cachedTeam, userId, totalMeters]);
}

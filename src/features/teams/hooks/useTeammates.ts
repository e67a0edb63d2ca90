import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { useDeviceServices } from '../../../shared/services';
import { useSession, useSessionStore } from '../../../shared/session';
import { listTeammates, type Member } from '../utils/members';

/** Lists the team's other members, and refreshes them on focus. A failure keeps the cached ones. */
export function useTeammates(): Member[] {
  const { logger } = useDeviceServices();
  const { userId } = useSession().account;
  const team = useSessionStore('teams', (state) => state.team);
  const refreshTeam = useSessionStore('teams', (state) => state.refreshTeam);

  useFocusEffect(
    useCallback(() => {
      refreshTeam().catch((error) => logger.logError('refreshTeam failed', error));
    }, [logger, refreshTeam]),
  );

  return useMemo(() => (team ? listTeammates(team, userId) : []), [team, userId]);
}

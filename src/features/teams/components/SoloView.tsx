import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BandList, ListCell, QueryPlaceholder, SectionTitle } from '../../../shared/components';
import { useSessionStore } from '../../../shared/session';
import type { LeaderboardQuery } from '../hooks/useLeaderboard';
import { CacheNotice } from './CacheNotice';
import { LeaderboardFooter } from './LeaderboardFooter';
import { SoloBand } from './SoloBand';
import { SoloPanel } from './SoloPanel';
import { StandingRow } from './StandingRow';
import { TeamNameDialog } from './TeamNameDialog';

/** The Team tab of a user without a team, and of any user during the first load. */
export function SoloView({ leaderboard }: { leaderboard: LeaderboardQuery }): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useSessionStore('teams', (state) => state.isLoaded);
  const [isCreating, setIsCreating] = useState(false);
  const { ranking, errorCode, syncAndReload } = leaderboard;
  const rows = ranking?.rows ?? [];

  return (
    <>
      <BandList
        band={<SoloBand isLoaded={isLoaded} />}
        header={
          <>
            <CacheNotice leaderboard={leaderboard} />
            {isLoaded && <SoloPanel onCreate={() => setIsCreating(true)} />}
            {rows.length > 0 && <SectionTitle title={t('teams.leaderboard')} />}
            {!ranking && <QueryPlaceholder errorCode={errorCode} onRetry={syncAndReload} />}
          </>
        }
        data={rows}
        keyExtractor={(standing) => standing.teamId}
        renderRow={(standing, index) => (
          <ListCell index={index} rowCount={rows.length}>
            <StandingRow standing={standing} variant="other" />
          </ListCell>
        )}
        footer={<LeaderboardFooter leaderboard={leaderboard} />}
        onEndReached={leaderboard.loadMoreRows}
        onRefresh={syncAndReload}
      />
      {isCreating && <TeamNameDialog mode="create" onClose={() => setIsCreating(false)} />}
    </>
  );
}

import type { RankedStanding } from '@twende/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BandList, ListCell, QueryPlaceholder } from '../../../shared/components';
import type { LeaderboardQuery } from '../hooks/useLeaderboard';
import type { OwnTeam } from '../hooks/useOwnTeam';
import { useViewableKeys } from '../hooks/useViewableKeys';
import type { Member } from '../utils/members';
import { CacheNotice } from './CacheNotice';
import { InviteButton } from './InviteButton';
import { LeaderboardFooter } from './LeaderboardFooter';
import { MemberRow } from './MemberRow';
import { PinnedStanding } from './PinnedStanding';
import { SegmentedControl } from './SegmentedControl';
import { StandingRow } from './StandingRow';
import { TeamBand } from './TeamBand';

const SECTIONS = ['leaderboard', 'members'] as const;

interface TeamViewProps {
  team: OwnTeam;
  leaderboard: LeaderboardQuery;
}

/** The Team tab of a member. Both sections share one list, so that switching keeps the band still. */
export function TeamView({ team, leaderboard }: TeamViewProps): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('leaderboard');
  const { standing, members, captainId } = team;
  const { ranking, errorCode, syncAndReload } = leaderboard;
  const showsLeaderboard = section === 'leaderboard';
  const rows: (RankedStanding | Member)[] = showsLeaderboard ? (ranking?.rows ?? []) : members;
  const [viewableKeys, handleViewabilityChange] = useViewableKeys();
  const isOwnRowViewable =
    ranking?.own?.isInRows && (viewableKeys?.includes(standing.teamId) ?? true);

  return (
    <>
      <BandList
        band={<TeamBand standing={standing} ranking={ranking} />}
        header={
          <>
            <CacheNotice leaderboard={leaderboard} />
            <SegmentedControl
              segments={SECTIONS.map((value) => ({ value, label: t(`teams.${value}`) }))}
              selectedValue={section}
              onSelect={setSection}
            />
            {(!showsLeaderboard || members.length === 1) && <InviteButton standing={standing} />}
            {showsLeaderboard && !ranking && (
              <QueryPlaceholder errorCode={errorCode} onRetry={syncAndReload} />
            )}
          </>
        }
        data={rows}
        keyExtractor={(row) => ('teamId' in row ? row.teamId : row.userId)}
        renderRow={(row, index) => (
          <ListCell index={index} rowCount={rows.length}>
            {'teamId' in row ? (
              <StandingRow
                standing={row}
                variant={row.teamId === standing.teamId ? 'own' : 'other'}
              />
            ) : (
              <MemberRow member={row} isCaptain={row.userId === captainId} />
            )}
          </ListCell>
        )}
        footer={showsLeaderboard && <LeaderboardFooter leaderboard={leaderboard} />}
        onEndReached={showsLeaderboard ? leaderboard.loadMoreRows : undefined}
        onViewableItemsChanged={handleViewabilityChange}
        onRefresh={syncAndReload}
      />
      {showsLeaderboard && ranking?.own && !isOwnRowViewable && (
        <PinnedStanding standing={ranking.own.standing} />
      )}
    </>
  );
}
